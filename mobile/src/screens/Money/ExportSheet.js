import { cityDate } from '@doorstep/core/city-time';
import { exportRange } from '@doorstep/core/inputs/payments';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components';
import { useForm } from '../../forms/useForm';
import { useDownload } from '../../queries/base';
import { serverNow } from '../../services/server-clock';
import { FormSheet } from './FormSheet';

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const download = useDownload();
  const today = cityDate(serverNow());
  const form = useForm(exportRange, { defaultValues: { from: `${today.slice(0, 8)}01`, to: today } });

  function send(range) {
    const [from, to] = [cityDate(range.from), cityDate(range.to)];
    const file = { name: `invoices-${from}-to-${to}.csv`, type: 'text/csv' };
    return download.mutateAsync({ url: '/admin/invoices.csv', params: { from, to }, ...file });
  }

  return (
    <FormSheet
      form={form}
      send={send}
      title={t('money.export.title')}
      note={t('money.export.note')}
      action={t('money.export.download')}
      done={t('money.export.done')}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="from" label={t('money.firstDay')} max={today} />
      <FormDateField control={form.control} name="to" label={t('money.lastDay')} max={today} />
    </FormSheet>
  );
}
