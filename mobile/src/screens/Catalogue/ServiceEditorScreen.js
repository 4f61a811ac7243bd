import { SERVICE_DEFAULTS, serviceForm } from '@doorstep/core/inputs/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSwitch, QueryState, Screen, Section, useToast } from '../../components';
import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useAdminService, useSaveService } from '../../queries/catalogue';
import {
  byClass,
  CategoryField,
  changedPrices,
  FuelsField,
  LinesField,
  PriceFields,
  pricesAsText,
  SaveFooter,
} from './editor-fields';
import { UsualParts } from './UsualParts';

const BLANK = { ...SERVICE_DEFAULTS, category: null, name: '' };

const formValues = (service) => ({
  ...service,
  durationMin: String(service.durationMin),
  inclusions: service.inclusions.join('\n'),
  symptoms: service.symptoms.join('\n'),
  parts: service.parts.map(({ quantities, ...usual }) => ({
    ...usual,
    quantities: byClass((carClass) => String(quantities[carClass])),
  })),
  prices: pricesAsText(service.prices),
});

export default function ServiceEditorScreen({ route }) {
  const { t } = useTranslation();
  const serviceId = route.params?.serviceId;
  const query = useAdminService(serviceId);
  if (!serviceId || query.data) return <Editor opened={query.data ?? BLANK} />;
  return (
    <Screen title={t('catalogue.services.edit')}>
      <QueryState query={query} />
    </Screen>
  );
}

function Editor({ opened }) {
  const { t } = useTranslation();
  const toast = useToast();
  // A refresh behind the form must not change what its edits are compared with.
  const [service] = useState(opened);
  const saving = useSaveService();
  const form = useForm(serviceForm, { defaultValues: formValues(service) });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = form.submit(async (values) => {
    await saving.mutateAsync({ ...values, id: service.id, prices: changedPrices(service.prices, values.prices) });
    toast(t('catalogue.saved', { name: values.name }));
    leave();
  });

  return (
    <Screen
      title={t(service.id ? 'catalogue.services.edit' : 'catalogue.services.add')}
      footer={<SaveFooter form={form} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('catalogue.name')} />
      <FormSwitch
        control={control}
        name="active"
        label={t('catalogue.services.active')}
        note={t('catalogue.services.activeNote')}
      />
      <PriceFields control={control} title={t('catalogue.services.labour')} />
      <Section title={t('catalogue.services.details')} gap="lg">
        <CategoryField control={control} />
        <FuelsField control={control} />
        <FormField control={control} name="summary" label={t('catalogue.services.summary')} />
        <FormField control={control} name="durationMin" label={t('catalogue.services.duration')} keypad="number" />
        <FormSwitch control={control} name="pickupAllowed" label={t('catalogue.services.pickup')} />
        <LinesField control={control} name="inclusions" rows={10} label={t('catalogue.services.inclusions')} />
        <LinesField control={control} name="symptoms" rows={6} label={t('catalogue.services.symptoms')} />
      </Section>
      <UsualParts control={control} />
    </Screen>
  );
}
