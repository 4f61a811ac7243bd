import { amountOwed } from '@doorstep/core/balance';
import { isFinished, isOpen } from '@doorstep/core/booking-status';
import { formatMoney } from '@doorstep/core/money';
import { awaitsConfirmation, isHeld, isInvoiced, isReceived } from '@doorstep/core/payments';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ErrorBanner, HeroCard, QueryState, Screen, Section } from '../../components';
import { useBooking } from '../../queries/bookings';
import { useConfig } from '../../queries/config';
import { useStartPayment } from '../../queries/payments';
import { Bill } from './Bill';
import { CashConfirmation } from './CashConfirmation';
import { DocumentRow, PaymentRow, RefundRow } from './history';
import { PendingOrder } from './PendingOrder';
import { RatingCard } from './RatingCard';

const needsAnswer = ({ payments }) => payments.some((payment) => awaitsConfirmation(payment) && !payment.disputeReason);

/** The figure at the top, and the keys of the words around it. */
function headline(booking, takesOnline) {
  if (booking.due > 0) {
    const kind = booking.status === 'cancelled' ? 'fee' : isOpen(booking) ? 'soFar' : 'due';
    const ways = takesOnline ? 'either' : 'mechanic';
    return { kind, amount: booking.due, note: needsAnswer(booking) ? 'confirm' : ways };
  }
  if (booking.paymentStatus === 'refunded') {
    const sent = booking.refunds.every((refund) => refund.transferredAt);
    return { kind: 'refund', amount: booking.refunded, note: sent ? 'sent' : 'note' };
  }
  if (booking.received === 0) return { kind: 'nothing', amount: 0, note: 'note' };
  return { kind: isOpen(booking) ? 'prepaid' : 'paid', amount: amountOwed(booking), note: 'note' };
}

/** Where the latest attempt to pay online stands: `pending`, `held`, `failed` or null. */
function attemptOn(booking) {
  const order = booking.payments.findLast(({ method }) => method === 'online');
  if (!order || isReceived(order)) return { state: null };
  if (isHeld(order)) return { state: 'held', order };
  if (order.amount > booking.due || needsAnswer(booking)) return { state: null };
  return { state: order.status === 'failed' ? 'failed' : 'pending', order };
}

function Invoice({ booking, onRefresh, navigation }) {
  const { t } = useTranslation();
  const takesOnline = Boolean(useConfig().data?.onlinePayments);
  const start = useStartPayment();
  const pay = (retry) => start.mutate({ bookingId: booking.id, retry });

  const { kind, amount, note } = headline(booking, takesOnline);
  const { state, order } = attemptOn(booking);
  const cash = booking.payments.find(awaitsConfirmation);
  const received = booking.payments.filter(isReceived);
  const mayPay = takesOnline && booking.due > 0 && state !== 'pending' && !needsAnswer(booking);
  const rating = isFinished(booking) ? <RatingCard booking={booking} /> : null;

  const footer = (
    <>
      <ErrorBanner error={start.error} />
      {mayPay ? (
        <Button
          large
          icon="qrcode"
          title={t(state === 'failed' ? 'pay.online.retry' : 'pay.online.start', { amount: formatMoney(booking.due) })}
          busy={start.isPending}
          onPress={() => pay(false)}
        />
      ) : null}
      {isOpen(booking) ? (
        <Button
          variant={booking.due > 0 ? 'ghost' : 'primary'}
          title={t(booking.due > 0 && state !== 'pending' ? 'pay.later' : 'pay.track')}
          onPress={() => navigation.popTo('LiveTracking', { bookingId: booking.id })}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      onRefresh={onRefresh}
      title={t(isInvoiced(booking) ? 'pay.title' : 'pay.billTitle')}
      subtitle={`${booking.car.model} · ${booking.reference}`}
      footer={mayPay || start.error || isOpen(booking) ? footer : null}
    >
      <HeroCard
        icon={booking.due > 0 ? 'receipt-text-outline' : 'check-decagram-outline'}
        label={t(`pay.headline.${kind}.label`)}
        value={formatMoney(amount)}
        note={t(`pay.headline.${kind}.${note}`)}
      />
      {cash ? <CashConfirmation payment={cash} /> : null}
      {state === 'pending' ? (
        <PendingOrder
          key={order.id}
          order={order}
          due={booking.due}
          retrying={start.isPending}
          onRetry={() => pay(true)}
        />
      ) : null}
      {state === 'failed' ? (
        <Banner tone="danger" title={t('pay.online.failed')} message={t('pay.online.failedNote')} />
      ) : null}
      {state === 'held' ? (
        <Banner tone="warning" message={t('pay.online.held', { amount: formatMoney(order.amount) })} />
      ) : null}
      {booking.due > 0 ? null : rating}
      <Bill booking={booking} />
      {received.length > 0 ? (
        <Section title={t('pay.payments')}>
          <Card list>
            {received.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
            {booking.refunds.map((refund) => (
              <RefundRow key={refund.id} refund={refund} />
            ))}
          </Card>
        </Section>
      ) : null}
      {booking.invoices.length > 0 ? (
        <Card list>
          {booking.invoices.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Card>
      ) : null}
      {booking.due > 0 ? rating : null}
      <Button
        variant="ghost"
        icon="message-alert-outline"
        title={t('pay.report')}
        onPress={() => navigation.navigate('ReportProblem', { bookingId: booking.id })}
      />
    </Screen>
  );
}

export default function InvoiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  if (query.data) return <Invoice booking={query.data} onRefresh={query.refetch} navigation={navigation} />;
  return (
    <Screen title={t('pay.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
