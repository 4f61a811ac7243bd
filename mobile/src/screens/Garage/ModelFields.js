import { CAR_CLASSES, FUELS } from '@doorstep/core/cars';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormChips, FormChoices, FormField, ListRow } from '../../components';
import { carIcon } from './car-look';
import { ModelSearch } from './ModelSearch';

/** Which car it is and what it runs on: found in the list, or described by hand. `children` show once that is known. */
export function ModelFields({ form, source, onSourceChange, children }) {
  const { t } = useTranslation();
  const { control } = form;
  const [make, model, carClass] = useWatch({ control, name: ['make', 'model', 'carClass'] });
  const [likelyFuels, setLikelyFuels] = useState(FUELS);

  function fill(values, nextSource, fuels) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
    form.clearErrors();
    setLikelyFuels(fuels);
    onSourceChange(nextSource);
  }
  function pick({ make, model, carClass, fuels }, typed) {
    const named = fuels.filter((fuel) => typed.toLowerCase().split(/\W+/).includes(fuel));
    const likely = named.length > 0 ? named : fuels;
    fill({ make, model, carClass, fuel: likely.length === 1 ? likely[0] : null }, 'listed', fuels);
  }
  function describe(typed) {
    const [first, ...rest] = typed.split(/\s+/);
    fill({ make: first, model: rest.join(' '), carClass: null }, 'unlisted', FUELS);
  }

  if (source === 'search') {
    return (
      <ModelSearch onPick={pick}>
        {(typed) =>
          typed ? <Button variant="ghost" title={t('garage.form.notListed')} onPress={() => describe(typed)} /> : null
        }
      </ModelSearch>
    );
  }

  const searchAgain = () => onSourceChange('search');
  // A car may have been converted, so the fuels that its maker never sold stay one tap away.
  const otherFuels = {
    value: 'other',
    role: 'button',
    label: t('garage.form.otherFuel'),
    onPress: () => setLikelyFuels(FUELS),
  };
  const fuelOptions = likelyFuels.map((value) => ({ value, label: t(`garage.fuels.${value}`) }));
  return (
    <>
      {source === 'listed' ? (
        <Card list>
          <ListRow
            icon={carIcon({ carClass })}
            title={`${make} ${model}`}
            note={t('garage.form.pricedAs', { carClass: t(`garage.classes.${carClass}`) })}
            trailing={<Button small variant="tinted" title={t('garage.form.change')} onPress={searchAgain} />}
          />
        </Card>
      ) : (
        <>
          <Button small variant="tinted" icon="magnify" title={t('garage.form.searchAgain')} onPress={searchAgain} />
          <FormField control={control} name="make" label={t('garage.form.make')} keypad="name" />
          <FormField control={control} name="model" label={t('garage.form.model')} keypad="name" />
          <FormChoices
            control={control}
            name="carClass"
            label={t('garage.form.carClass')}
            hint={t('garage.form.classHint')}
            options={CAR_CLASSES.map((value) => ({
              value,
              icon: carIcon({ carClass: value }),
              title: t(`garage.classes.${value}`),
              note: t(`garage.form.classExamples.${value}`),
            }))}
          />
        </>
      )}
      <FormChips
        control={control}
        name="fuel"
        label={t('garage.form.fuel')}
        options={likelyFuels.length < FUELS.length ? [...fuelOptions, otherFuels] : fuelOptions}
      />
      {children}
    </>
  );
}
