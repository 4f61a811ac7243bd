import { completionForm } from '@doorstep/core/inputs/approvals';
import { MAX_PHOTOS } from '@doorstep/core/items';
import { inclusionsLeft } from '@doorstep/core/job-sheet';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormField, FormPhotoPicker, Sheet, Text } from '../../components';
import { useDraftForm } from '../../forms/useDraftForm';
import { Inclusion } from './Inclusion';
import { SendButton } from './SendButton';

const BLANK = { odometerKm: '', photoIds: [], notes: '' };

/** The last look before the bill is issued, which can't be undone. */
export function CompleteSheet({ booking, onSend, onClose }) {
  const { t } = useTranslation();
  const form = useDraftForm(`${booking.id} completed`, completionForm, BLANK);
  const { control } = form;
  const left = inclusionsLeft(booking).length;
  // A line that is ticked here stays in place, so that a slip can be undone.
  const [openedWith] = useState(booking.checklist);
  const hasReading = [booking.atHandover, booking.atReturn].some((report) => report?.odometerKm != null);
  const send = form.submit(({ odometerKm, ...report }) => onSend({ odometerKm, report }));

  return (
    <Sheet
      title={t('jobRun.complete.title')}
      note={t('jobRun.complete.note', { total: formatMoney(booking.total) })}
      onClose={onClose}
      footer={<SendButton form={form} title={t('jobRun.complete.confirm')} onPress={send} />}
    >
      {openedWith.some((line) => !line.doneAt) ? (
        <Card tone={left > 0 ? 'warning' : 'success'} gap="xs" pad="md">
          <Text variant="strong" color={left > 0 ? 'warning' : 'success'}>
            {left > 0 ? t('jobRun.complete.unticked', { count: left }) : t('jobRun.complete.allTicked')}
          </Text>
          {booking.checklist.map((line, position) =>
            openedWith[position].doneAt ? null : (
              <Inclusion key={position} bookingId={booking.id} position={position} {...line} />
            ),
          )}
        </Card>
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
