import { isCancellable, isFinished } from '@doorstep/core/booking-status';
import { isReschedulable } from '@doorstep/core/cancellation';
import { formatMoney } from '@doorstep/core/money';
import { awaitsConfirmation, isInvoiced } from '@doorstep/core/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Fact, ListRow } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';

function useOpen(booking) {
  const navigation = useNavigation();
  return (screen) => () => navigation.navigate(screen, { bookingId: booking.id });
}

export function BookingDetails({ booking }) {
  const { t } = useTranslation();
  const { slot } = useCityTime();
  const { car, address, slotStart, slotEnd } = booking;
  return (
    <Card gap="lg">
      <Fact
        icon="calendar-clock-outline"
        label={t('tracking.when')}
        value={slotStart ? slot(slotStart, slotEnd) : t('tracking.instant')}
        note={t(`tracking.mode.${booking.mode}`)}
      />
      <Fact
        icon="map-marker-outline"
        label={t(`tracking.place.${address.label}`)}
        value={address.text}
        note={[address.notes, booking.notes].filter(Boolean).join('\n')}
      />
      <Fact icon="car-outline" label={t('tracking.car')} value={carName(car)} note={car.regNo} />
    </Card>
  );
}

/** Money is due now, or the owner chose to pay online and has yet to. */
export const wantsPayButton = (booking) =>
  booking.due > 0 && (isInvoiced(booking) || (booking.payMethod === 'online' && booking.received === 0));

export function PayButton({ booking }) {
  const { t } = useTranslation();
  const open = useOpen(booking);
  const title = booking.payments.some(awaitsConfirmation) ? 'tracking.confirmPayment' : 'tracking.pay';
  return <Button large title={t(title, { amount: formatMoney(booking.due) })} onPress={open('Invoice')} />;
}

export function BookingLinks({ booking }) {
  const { t } = useTranslation();
  const open = useOpen(booking);
  const hasBill = booking.status !== 'cancelled' || isInvoiced(booking) || booking.received > 0;
  const billTitle = isFinished(booking) ? (booking.rating ? 'invoice' : 'invoiceAndRate') : 'payments';
  return (
    <Card list>
      {hasBill ? (
        <ListRow icon="receipt-text-outline" title={t(`tracking.links.${billTitle}`)} onPress={open('Invoice')} />
      ) : null}
      {isFinished(booking) ? (
        <ListRow icon="clipboard-check-outline" title={t('tracking.links.report')} onPress={open('JobReport')} />
      ) : null}
      <ListRow icon="message-alert-outline" title={t('tracking.links.problem')} onPress={open('ReportProblem')} />
    </Card>
  );
}

export function BookingChanges({ booking }) {
  const { t } = useTranslation();
  const open = useOpen(booking);
  const fee = booking.cancellationFee;
  if (!isCancellable(booking)) return null;
  return (
    <Card list>
      {isReschedulable(booking, fee) ? (
        <ListRow icon="calendar-edit" title={t('tracking.links.reschedule')} onPress={open('Reschedule')} />
      ) : null}
      <ListRow
        icon="close-circle-outline"
        tone="danger"
        title={t('tracking.links.cancel')}
        note={fee > 0 ? t('tracking.links.fee', { fee: formatMoney(fee) }) : t('tracking.links.free')}
        onPress={open('CancelBooking')}
      />
    </Card>
  );
}
