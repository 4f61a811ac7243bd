import { isBeforeHandover } from '@doorstep/core/booking-status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, ReasonSheet, useToast } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useMoveBooking } from '../../queries/operations';
import { useSlots } from '../../queries/slots';
import { SlotPicker } from '../Booking/SlotPicker';

export function ReschedulePanel({ booking }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (!isBeforeHandover(booking)) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-clock-outline"
        title={t('operations.reschedule.title')}
        onPress={() => setAsking(true)}
      />
      {asking ? <RescheduleSheet booking={booking} onClose={() => setAsking(false)} /> : null}
    </>
  );
}

function RescheduleSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const when = useCityTime();
  const slots = useSlots(booking.cityId);
  const move = useMoveBooking(booking.id);
  const [slotId, setSlotId] = useState();

  async function submit(reason) {
    const { slotStart, slotEnd } = await move.mutateAsync({ slotId, reason });
    toast(t('changes.move.done', { when: when.slot(slotStart, slotEnd) }));
  }

  return (
    <ReasonSheet
      title={t('operations.reschedule.title')}
      message={t('operations.reschedule.message')}
      onSubmit={submit}
      onClose={onClose}
    >
      <QueryState compact query={slots}>
        {({ items }) => <SlotPicker slots={items} value={slotId} onChange={setSlotId} />}
      </QueryState>
    </ReasonSheet>
  );
}
