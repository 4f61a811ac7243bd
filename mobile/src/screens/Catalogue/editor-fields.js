// Fields that the service, part and model editors share.
import { CAR_CLASSES, FUELS } from '@doorstep/core/cars';
import { CATEGORIES } from '@doorstep/core/categories';
import { rupeesText } from '@doorstep/core/money';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormChips, FormField, Grid, Section, useIsTablet } from '../../components';

export const byClass = (valueOf) => Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, valueOf(carClass)]));

export const pricesAsText = (prices) => byClass((carClass) => (carClass in prices ? rupeesText(prices[carClass]) : ''));

/** Only what this admin changed is sent, so that it can't undo another's change to a different class. */
export const changedPrices = (before, typed) =>
  byClass((carClass) => (typed[carClass] === (before[carClass] ?? null) ? undefined : typed[carClass]));

export function PriceFields({ control, title }) {
  const { t } = useTranslation();
  return (
    <Section title={title} note={t('catalogue.priceHint')}>
      <Grid columns={useIsTablet() ? 4 : 2}>
        {CAR_CLASSES.map((carClass) => (
          <FormField
            key={carClass}
            control={control}
            name={`prices.${carClass}`}
            label={t('catalogue.priceOf', { carClass: t(`garage.classes.${carClass}`) })}
            prefix="₹"
            keypad="decimal"
          />
        ))}
      </Grid>
    </Section>
  );
}

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((value) => ({ value, label: t(`services.categories.${value}`) }));
  return <FormChips control={control} name="category" label={t('services.category')} options={options} />;
}

export function FuelsField({ control, label }) {
  const { t } = useTranslation();
  const options = FUELS.map((value) => ({ value, label: t(`garage.fuels.${value}`) }));
  return <FormChips multiple control={control} name="fuels" label={label ?? t('catalogue.fuels')} options={options} />;
}

export function LinesField(props) {
  const { t } = useTranslation();
  return <FormField multiline hint={t('catalogue.onePerLine')} {...props} />;
}

/** The editors are long, so a field in error may be out of view. */
export function SaveFooter({ form, onPress }) {
  const { t } = useTranslation();
  const hasErrors = Object.keys(useFormState({ control: form.control }).errors).length > 0;
  return (
    <>
      <ErrorBanner error={form.failure ?? (hasErrors && { message: t('catalogue.fixFields') })} />
      <Button large title={t('catalogue.save')} busy={form.busy} onPress={onPress} />
    </>
  );
}
