import { isCancellable } from '@doorstep/core/booking-status';
import { CANCELLATION_FEE, isReschedulable } from '@doorstep/core/cancellation';
import { formatMoney } from '@doorstep/core/money';
import { amountKept, cancellationOutcome } from '@doorstep/core/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Banner,
  Button,
  Card,
  ChipGroup,
  Divider,
  EmptyState,
  ErrorBanner,
  QueryState,
  Screen,
  useConfirm,
} from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useBooking, useChangeStatus } from '../../queries/bookings';
import { BookingSummary } from './BookingSummary';

const REASONS = ['plans', 'mistake', 'waiting', 'elsewhere'];

function Terms({ booking }) {
  const { t } = useTranslation();
  const { cancellationFee: fee, cancellationWaiver: waiver, timing, rewardUsed, couponCode } = booking;
  const { refund, due } = cancellationOutcome(booking, fee);
  const amount = formatMoney(CANCELLATION_FEE);
  return (
    <>
      <Banner
        tone={fee > 0 ? 'warning' : 'success'}
        title={t(fee > 0 ? 'changes.cancel.fee' : 'changes.cancel.free', { amount })}
        message={t(`changes.cancel.why.${waiver ?? `${timing}_${fee > 0 ? 'late' : 'early'}`}`, { amount })}
      />
      {fee > 0 || refund > 0 ? (
        <Card>
          {amountKept(booking) > 0 ? <AmountRow label={t('changes.cancel.paid')} amount={amountKept(booking)} /> : null}
          <AmountRow label={t('pay.bill.fee')} amount={fee} />
          <Divider />
          <AmountRow
            total
            label={t(refund > 0 ? 'changes.cancel.refund' : 'changes.cancel.due')}
            amount={refund || due}
          />
        </Card>
      ) : null}
      {rewardUsed > 0 || couponCode ? (
        <Card>
          {rewardUsed > 0 ? <AmountRow label={t('changes.cancel.rewards')} amount={rewardUsed} /> : null}
          {couponCode ? <AmountRow label={t('changes.cancel.coupon')} value={couponCode} /> : null}
        </Card>
      ) : null}
      {booking.status === 'picked_up' ? <Banner icon="car-arrow-left" message={t('changes.cancel.carReturn')} /> : null}
    </>
  );
}

function Cancellation({ booking, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useChangeStatus(booking.id);
  const [reason, setReason] = useState(null);

  const fee = booking.cancellationFee;
  const amount = formatMoney(fee);

  // A refresh can bring in the fee just as the button is pressed, so a fee always takes a second, separate yes.
  async function cancel() {
    const { refund } = cancellationOutcome(booking, fee);
    const question = {
      title: t('changes.cancel.askFee', { amount }),
      message: refund > 0 && t('changes.cancel.fromPrepayment', { refund: formatMoney(refund) }),
      confirmLabel: t('changes.cancel.acceptFee', { amount }),
      cancelLabel: t('changes.cancel.keep'),
    };
    if (fee > 0 && !(await confirm({ ...question, danger: true }))) return;
    change.mutate({ status: 'cancelled', expectedFee: fee, reason: reason && t(`changes.cancel.reasons.${reason}`) });
  }

  const footer = (
    <>
      <ErrorBanner error={change.error} />
      <Button
        large
        variant="destructive"
        title={t(fee > 0 ? 'changes.cancel.confirmFee' : 'changes.cancel.confirm', { amount })}
        busy={change.isPending || change.isSuccess}
        onPress={cancel}
      />
    </>
  );
  return (
    <Screen title={t('changes.cancel.title')} footer={footer}>
      <BookingSummary booking={booking} />
      <Terms booking={booking} />
      <ChipGroup
        label={t('changes.cancel.reason')}
        options={REASONS.map((value) => ({ value, label: t(`changes.cancel.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      {isReschedulable(booking, fee) ? (
        <Button
          variant="tinted"
          icon="calendar-edit"
          title={t('changes.cancel.instead')}
          onPress={() => navigation.replace('Reschedule', { bookingId: booking.id })}
        />
      ) : null}
    </Screen>
  );
}

function Outcome({ booking, navigation }) {
  const { t } = useTranslation();
  const open = (name) => () => navigation.popTo(name, { bookingId: booking.id });
  if (booking.status !== 'cancelled') {
    return (
      <EmptyState
        icon="wrench-clock"
        tone="warning"
        title={t('changes.cancel.tooLate')}
        message={t('changes.cancel.tooLateNote')}
        action={{ title: t('changes.view'), onPress: open('LiveTracking') }}
      />
    );
  }
  const { due, refunded } = booking;
  const result = due > 0 ? 'due' : refunded > 0 ? 'refund' : 'nothing';
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('changes.cancel.done')}
      message={t(`changes.cancel.result.${result}`, { amount: formatMoney(due || refunded) })}
      action={{ title: t('changes.cancel.toBookings'), onPress: () => goToTab(navigation, 'Bookings') }}
    >
      {result === 'nothing' ? null : (
        <Button variant="ghost" title={t(`changes.cancel.see.${result}`)} onPress={open('Invoice')} />
      )}
    </EmptyState>
  );
}

export default function CancelBookingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  if (query.data && isCancellable(query.data)) return <Cancellation booking={query.data} navigation={navigation} />;
  return (
    <Screen title={t('changes.cancel.title')}>
      <QueryState query={query}>{(booking) => <Outcome booking={booking} navigation={navigation} />}</QueryState>
    </Screen>
  );
}
