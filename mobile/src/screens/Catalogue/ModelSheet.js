import { CAR_CLASSES } from '@doorstep/core/cars';
import { carModelForm } from '@doorstep/core/inputs/catalogue';
import { useTranslation } from 'react-i18next';
import { FormChips, FormField, Sheet } from '../../components';
import { useForm } from '../../forms/useForm';
import { useSaveModel } from '../../queries/catalogue';
import { FuelsField, LinesField, SaveFooter } from './editor-fields';

/** Corrects a `model` that has an id, or adds one that starts from its fields. */
export function ModelSheet({ model: start = {}, onSaved, onClose }) {
  const { t } = useTranslation();
  const { id, make = '', model = '', carClass = null, fuels = [], aliases = [] } = start;
  const saving = useSaveModel();
  const form = useForm(carModelForm, { defaultValues: { make, model, carClass, fuels, aliases: aliases.join('\n') } });
  const { control } = form;
  const save = form.submit(async (values) => onSaved(await saving.mutateAsync({ ...values, id })));

  return (
    <Sheet
      title={t(id ? 'catalogue.models.edit' : 'catalogue.models.add')}
      note={id && t('catalogue.models.editNote')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveFooter form={form} onPress={save} />}
    >
      <FormField control={control} name="make" label={t('garage.form.make')} keypad="name" />
      <FormField control={control} name="model" label={t('garage.form.model')} keypad="name" />
      <FormChips
        control={control}
        name="carClass"
        label={t('catalogue.models.carClass')}
        hint={t('catalogue.models.classRule')}
        options={CAR_CLASSES.map((value) => ({ value, label: t(`garage.classes.${value}`) }))}
      />
      <FuelsField control={control} label={t('catalogue.models.fuels')} />
      <LinesField control={control} name="aliases" label={t('catalogue.models.aliases')} />
    </Sheet>
  );
}
