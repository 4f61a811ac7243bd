import { amountOwed } from '@doorstep/core/balance';
import { isOpen } from '@doorstep/core/booking-status';
import { formatMoney } from '@doorstep/core/money';
import { amountKept, awaitsConfirmation } from '@doorstep/core/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Icon, IconTile, Row, Stack, StatusChip, Text, Touchable } from '../../components';
import { CATEGORY_LOOK } from '../Services/category-look';
import { decisionsWaiting, isPaymentDue } from './attention';
import { useWhen } from './useWhen';

/** A booking at a glance, with a button for whatever it needs from its owner. `children` are further actions. */
export function BookingCard({ booking, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useWhen();
  const { id: bookingId, car, service, status } = booking;
  const waiting = decisionsWaiting(booking);
  const isDue = isPaymentDue(booking);
  const recorded = booking.payments.find(awaitsConfirmation);
  const amount = amountOwed(booking);
  const track = () => navigation.navigate('LiveTracking', { bookingId });

  return (
    <Card tone={waiting ? 'accent' : isDue ? 'warning' : undefined}>
      <Touchable onPress={track}>
        <Stack>
          <Row gap="md" align="start">
            <IconTile {...CATEGORY_LOOK[service.category]} size={48} />
            <Stack gap="xxs" flex>
              <Text variant="subheading">{service.name}</Text>
              <Text variant="caption" color="muted">{`${car.model} · ${car.regNo}`}</Text>
              <Text variant="caption">{when(booking)}</Text>
            </Stack>
            <Icon name="chevron-right" color="muted" />
          </Row>
          <Row justify="between" wrap>
            <StatusChip status={status} />
            {status === 'cancelled' && amount === 0 ? null : (
              <Text variant="subheading">
                {status === 'cancelled' ? t('bookings.fee', { fee: formatMoney(amount) }) : formatMoney(amount)}
              </Text>
            )}
          </Row>
          {booking.returnPending ? (
            <Badge icon="car-arrow-left" tone="info" label={t('tracking.headline.returning.title')} />
          ) : null}
          <MoneyBadge booking={booking} />
        </Stack>
      </Touchable>
      {waiting ? (
        <Button icon="alert-decagram" title={t('bookings.review', { count: waiting })} onPress={track} />
      ) : null}
      {isDue ? (
        <Button
          icon="wallet-outline"
          title={
            recorded
              ? t('bookings.confirmPaid', { amount: formatMoney(recorded.amount) })
              : t('bookings.payDue', { due: formatMoney(booking.due) })
          }
          onPress={() => navigation.navigate('Invoice', { bookingId })}
        />
      ) : null}
      {children}
    </Card>
  );
}

/** Money that has moved, which the status and the total don't tell. */
function MoneyBadge({ booking }) {
  const { t } = useTranslation();
  if (booking.refunded > 0) {
    const isSent = booking.refunds.every((refund) => refund.transferredAt);
    const label = t(isSent ? 'bookings.refundSent' : 'bookings.refundOwed', { amount: formatMoney(booking.refunded) });
    return <Badge icon="cash-refund" tone={isSent ? 'success' : 'info'} label={label} />;
  }
  if (!isOpen(booking) || amountKept(booking) === 0) return null;
  return (
    <Badge icon="check" tone="success" label={t('bookings.prepaid', { amount: formatMoney(amountKept(booking)) })} />
  );
}
