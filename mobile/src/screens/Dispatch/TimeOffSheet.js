import { cityDate } from '@doorstep/core/city-time';
import { timeOff } from '@doorstep/core/inputs/operations';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormDateField, FormField, Sheet, Text, useToast } from '../../components';
import { useForm } from '../../forms/useForm';
import { useGiveDayOff } from '../../queries/mechanics';
import { serverNow } from '../../services/server-clock';

export function TimeOffSheet({ id, name, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const dayOff = useGiveDayOff(id);
  const today = cityDate(serverNow());
  const form = useForm(timeOff, { defaultValues: { until: today, reason: '' } });
  const title = t('dispatch.dayOff.title');

  const save = form.submit(async (values) => {
    const { returned } = await dayOff.mutateAsync(values);
    onClose();
    toast(t('dispatch.dayOff.done', { name, count: returned }));
  });

  return (
    <Sheet
      title={title}
      note={name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={title} busy={form.busy} onPress={save} />}
    >
      <Text color="muted">{t('dispatch.dayOff.message')}</Text>
      <FormDateField control={form.control} name="until" label={t('dispatch.dayOff.until')} min={today} />
      <FormField control={form.control} name="reason" label={t('kit.reason')} hint={t('dispatch.dayOff.reasonHint')} />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}
