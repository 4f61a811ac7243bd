import { FUELS } from '@doorstep/core/cars';
import { DEFAULT_TAX_RATE, PART_TAX_CODE } from '@doorstep/core/gst';
import { PART_GRADES, PART_UNITS, partForm } from '@doorstep/core/inputs/catalogue';
import { useTranslation } from 'react-i18next';
import { FormChips, FormField, FormSwitch, Row, Sheet } from '../../components';
import { useForm } from '../../forms/useForm';
import { useSavePart } from '../../queries/catalogue';
import { CategoryField, changedPrices, FuelsField, PriceFields, pricesAsText, SaveFooter } from './editor-fields';

const BLANK = {
  category: null,
  name: '',
  brand: '',
  grade: 'aftermarket',
  unit: 'piece',
  warrantyMonths: 0,
  taxCode: PART_TAX_CODE,
  taxRate: DEFAULT_TAX_RATE,
  fuels: FUELS,
  prices: {},
  active: true,
};

export function PartSheet({ part = BLANK, onClose }) {
  const { t } = useTranslation();
  const saving = useSavePart();
  const form = useForm(partForm, {
    defaultValues: {
      ...part,
      warrantyMonths: String(part.warrantyMonths),
      taxRate: String(part.taxRate),
      prices: pricesAsText(part.prices),
    },
  });
  const { control } = form;
  const save = form.submit(async (values) => {
    await saving.mutateAsync({ ...values, id: part.id, prices: changedPrices(part.prices, values.prices) });
    onClose();
  });

  return (
    <Sheet
      title={t(part.id ? 'catalogue.parts.edit' : 'catalogue.parts.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveFooter form={form} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('catalogue.name')} />
      <FormField control={control} name="brand" label={t('catalogue.parts.brand')} keypad="name" />
      <PriceFields control={control} title={t('catalogue.parts.prices')} />
      <FormChips
        control={control}
        name="unit"
        label={t('catalogue.parts.unit')}
        options={PART_UNITS.map((value) => ({ value, label: t(`services.units.${value}`, { count: 1 }) }))}
      />
      <FormChips
        control={control}
        name="grade"
        label={t('catalogue.parts.grade')}
        options={PART_GRADES.map((value) => ({ value, label: t(`services.grades.${value}`) }))}
      />
      <FuelsField control={control} />
      <CategoryField control={control} />
      <FormField control={control} name="warrantyMonths" label={t('catalogue.parts.warranty')} keypad="number" />
      <Row align="start" gap="md">
        <FormField control={control} name="taxCode" label={t('catalogue.parts.taxCode')} keypad="number" flex />
        <FormField
          control={control}
          name="taxRate"
          label={t('catalogue.parts.taxRate')}
          keypad="number"
          suffix="%"
          flex
        />
      </Row>
      <FormSwitch
        control={control}
        name="active"
        label={t('catalogue.parts.active')}
        note={t('catalogue.parts.activeNote')}
      />
    </Sheet>
  );
}
