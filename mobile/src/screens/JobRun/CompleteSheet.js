import { completionForm } from '@doorstep/core/inputs/approvals';
import { MAX_PHOTOS } from '@doorstep/core/items';
import { inclusionsLeft } from '@doorstep/core/job-sheet';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Banner, FormField, FormPhotoPicker, Sheet } from '../../components';
import { useDraftForm } from '../../forms/useDraftForm';
import { SendButton } from './SendButton';

const BLANK = { odometerKm: '', photoIds: [], notes: '' };

/** The last look before the bill is issued, which can't be undone. */
export function CompleteSheet({ booking, onSend, onClose }) {
  const { t } = useTranslation();
  const form = useDraftForm(`${booking.id} completed`, completionForm, BLANK);
  const { control } = form;
  const unticked = inclusionsLeft(booking).map((line) => line.name);
  const hasReading = [booking.atHandover, booking.atReturn].some((report) => report?.odometerKm != null);
  const send = form.submit(({ odometerKm, ...report }) => onSend({ odometerKm, report }));

  return (
    <Sheet
      title={t('jobRun.complete.title')}
      note={t('jobRun.complete.note', { total: formatMoney(booking.total) })}
      onClose={onClose}
      footer={<SendButton form={form} title={t('jobRun.complete.confirm')} onPress={send} />}
    >
      {unticked.length > 0 ? (
        <Banner
          tone="warning"
          title={t('jobRun.complete.unticked', { count: unticked.length })}
          message={unticked.join('\n')}
        />
      ) : null}
      {hasReading ? null : (
        <FormField
          control={control}
          name="odometerKm"
          label={t('jobRun.complete.odometer')}
          icon="speedometer"
          suffix={t('jobRun.car.km')}
          keypad="number"
        />
      )}
      <FormPhotoPicker control={control} name="photoIds" label={t('jobRun.complete.photos')} max={MAX_PHOTOS} />
      <FormField control={control} name="notes" label={t('jobRun.complete.notes')} multiline />
    </Sheet>
  );
}
