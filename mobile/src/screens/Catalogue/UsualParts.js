import { CAR_CLASSES } from '@doorstep/core/cars';
import { MAX_LINES } from '@doorstep/core/inputs/catalogue';
import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  Grid,
  IconButton,
  ListRow,
  QueryState,
  SearchField,
  Section,
  Sheet,
  ShowMore,
  Text,
  useIsTablet,
} from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { dotted } from '../../i18n/phrases';
import { useAdminParts } from '../../queries/catalogue';
import { usePartFacts } from '../Services/wording';
import { byClass } from './editor-fields';

/** The parts that a service usually needs, with a quantity for each class. */
export function UsualParts({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  const [isChoosing, setChoosing] = useState(false);

  function add(part) {
    append({ partId: part.id, part, quantities: byClass(() => '1') }, { shouldFocus: false });
    setChoosing(false);
  }

  return (
    <Section title={t('catalogue.usualParts.title')} note={t('catalogue.usualParts.note')}>
      {fields.map(({ id, part }, index) => (
        <UsualPart key={id} control={control} index={index} part={part} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_LINES ? (
        <Button variant="tinted" icon="plus" title={t('catalogue.usualParts.add')} onPress={() => setChoosing(true)} />
      ) : null}
      {isChoosing ? (
        <PartChooser listed={fields.map(({ partId }) => partId)} onChoose={add} onClose={() => setChoosing(false)} />
      ) : null}
    </Section>
  );
}

function UsualPart({ control, index, part, onRemove }) {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  const label = t('catalogue.usualParts.remove', { name: part.name });
  return (
    <Card pad="md">
      <ListRow
        bare
        title={part.name}
        note={dotted(
          part.brand,
          part.fuels.map((fuel) => t(`garage.fuels.${fuel}`)).join(', '),
          t(`catalogue.usualParts.units.${part.unit}`),
        )}
        trailing={
          <IconButton variant="plain" icon="trash-can-outline" color="danger" label={label} onPress={onRemove} />
        }
      />
      <Grid columns={tablet ? 4 : 2}>
        {CAR_CLASSES.map((carClass) => (
          <Quantity key={carClass} control={control} index={index} part={part} carClass={carClass} />
        ))}
      </Grid>
    </Card>
  );
}

function Quantity({ control, index, part, carClass }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `parts.${index}.quantities.${carClass}` });
  const label = t(`garage.classes.${carClass}`);
  return (
    <Field
      label={label}
      name={t('catalogue.usualParts.quantity', { name: part.name, carClass: label })}
      keypad="decimal"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function PartChooser({ listed, onChoose, onClose }) {
  const { t } = useTranslation();
  const factsOf = usePartFacts();
  const [typed, setTyped] = useState('');
  const book = useAdminParts(useDebounced(typed.trim()));
  const choices = book.items?.filter(({ id, active }) => active && !listed.includes(id));
  return (
    <Sheet title={t('catalogue.usualParts.add')} onClose={onClose}>
      <SearchField label={t('catalogue.parts.search')} maxLength={200} value={typed} onChange={setTyped} />
      <QueryState query={book} compact>
        {() => (
          <>
            {choices.map((part) => (
              <ListRow key={part.id} bare title={part.name} note={factsOf(part)} onPress={() => onChoose(part)} />
            ))}
            {choices.length === 0 && !book.hasNextPage ? (
              <Text color="muted">{t('catalogue.usualParts.none')}</Text>
            ) : null}
            <ShowMore query={book} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
