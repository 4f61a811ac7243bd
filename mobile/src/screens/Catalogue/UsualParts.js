import { CAR_CLASSES } from '@doorstep/core/cars';
import { MAX_LINES } from '@doorstep/core/inputs/catalogue';
import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  IconButton,
  ListRow,
  QueryState,
  Row,
  SearchField,
  Section,
  Sheet,
  Text,
} from '../../components';
import { useAdminParts } from '../../queries/catalogue';
import { usePartFacts } from '../Services/wording';
import { byClass } from './editor-fields';
import { partsMatching } from './part-search';

const CHOICES_SHOWN = 30;

/** The parts that a service usually needs, with a quantity for each class. */
export function UsualParts({ control }) {
  const { t } = useTranslation();
  const book = useAdminParts();
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  const [isChoosing, setChoosing] = useState(false);

  function add(part) {
    append({ partId: part.id, quantities: byClass(() => '1') }, { shouldFocus: false });
    setChoosing(false);
  }

  return (
    <Section title={t('catalogue.usualParts.title')} note={t('catalogue.usualParts.note')}>
      <QueryState query={book} compact>
        {({ items }) => (
          <>
            {fields.map((field, index) => {
              const part = items.find(({ id }) => id === field.partId);
              return (
                part && (
                  <UsualPart
                    key={field.id}
                    control={control}
                    index={index}
                    part={part}
                    onRemove={() => remove(index)}
                  />
                )
              );
            })}
            {fields.length < MAX_LINES ? (
              <Button
                variant="tinted"
                icon="plus"
                title={t('catalogue.usualParts.add')}
                onPress={() => setChoosing(true)}
              />
            ) : null}
            {isChoosing ? (
              <PartChooser
                parts={items.filter((part) => part.active && !fields.some((field) => field.partId === part.id))}
                onChoose={add}
                onClose={() => setChoosing(false)}
              />
            ) : null}
          </>
        )}
      </QueryState>
    </Section>
  );
}

function UsualPart({ control, index, part, onRemove }) {
  const { t } = useTranslation();
  const label = t('catalogue.usualParts.remove', { name: part.name });
  return (
    <Card pad="md">
      <ListRow
        bare
        title={part.name}
        note={`${part.brand} · ${part.fuels.map((fuel) => t(`garage.fuels.${fuel}`)).join(', ')}`}
        trailing={
          <IconButton variant="plain" icon="trash-can-outline" color="danger" label={label} onPress={onRemove} />
        }
      />
      <Row align="start">
        {CAR_CLASSES.map((carClass) => (
          <Quantity key={carClass} control={control} index={index} part={part} carClass={carClass} />
        ))}
      </Row>
    </Card>
  );
}

function Quantity({ control, index, part, carClass }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `parts.${index}.quantities.${carClass}` });
  const label = t(`garage.classes.${carClass}`);
  return (
    <Field
      flex
      label={label}
      name={t('catalogue.usualParts.quantity', { name: part.name, carClass: label })}
      keypad="decimal"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function PartChooser({ parts, onChoose, onClose }) {
  const { t } = useTranslation();
  const factsOf = usePartFacts();
  const [typed, setTyped] = useState('');
  const matches = partsMatching(parts, typed).slice(0, CHOICES_SHOWN);
  return (
    <Sheet title={t('catalogue.usualParts.add')} onClose={onClose}>
      <SearchField label={t('catalogue.parts.search')} value={typed} onChange={setTyped} />
      {matches.map((part) => (
        <ListRow key={part.id} bare title={part.name} note={factsOf(part)} onPress={() => onChoose(part)} />
      ))}
      {matches.length === 0 ? <Text color="muted">{t('catalogue.usualParts.none')}</Text> : null}
    </Sheet>
  );
}
