import { isReschedulable } from '@doorstep/core/cancellation';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, ErrorBanner, QueryState, Screen, Section, useToast } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useBooking } from '../../queries/bookings';
import { useReschedule } from '../../queries/reschedule';
import { useSlots } from '../../queries/slots';
import { SlotPicker } from '../Booking/SlotPicker';
import { BookingSummary } from './BookingSummary';

function NewTime({ booking, navigation }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const toast = useToast();
  const slots = useSlots(booking.cityId);
  const reschedule = useReschedule(booking);
  const [slotId, setSlotId] = useState(booking.slotId);

  const chosen = slots.data?.items.find(({ id, selectable }) => id === slotId && id !== booking.slotId && selectable);
  const when = chosen && times.slot(chosen.start, chosen.end);
  function onSuccess() {
    toast(t('changes.move.done', { when }));
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={reschedule.error} />
      <Button
        large
        title={chosen ? t('changes.move.confirm', { when }) : t('changes.move.choose')}
        disabled={!chosen}
        busy={reschedule.isPending}
        onPress={() => reschedule.mutate({ slotId }, { onSuccess })}
      />
    </>
  );
  return (
    <Screen title={t('changes.move.title')} footer={footer}>
      <BookingSummary booking={booking} />
      <Section title={t('changes.move.newTime')}>
        <QueryState compact query={slots}>
          {({ items }) => <SlotPicker slots={items} value={slotId} heldId={booking.slotId} onChange={setSlotId} />}
        </QueryState>
      </Section>
      <Banner
        title={t('changes.move.samePrice', { amount: formatMoney(booking.total) })}
        message={booking.mechanicId ? t('changes.move.newMechanic') : null}
      />
    </Screen>
  );
}

export default function RescheduleScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useBooking(params.bookingId);
  const booking = query.data;
  if (booking && isReschedulable(booking, booking.cancellationFee)) {
    return <NewTime booking={booking} navigation={navigation} />;
  }
  return (
    <Screen title={t('changes.move.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="calendar-lock-outline"
            tone="warning"
            title={t('changes.move.tooLate')}
            message={t('changes.move.tooLateNote')}
            action={{ title: t('changes.view'), onPress: () => navigation.popTo('LiveTracking', params) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
