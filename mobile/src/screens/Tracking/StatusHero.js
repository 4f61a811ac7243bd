import { lastStepAt, statusPath } from '@doorstep/core/booking-status';
import { toMillis } from '@doorstep/core/city-time';
import { estimateArrival } from '@doorstep/core/eta';
import { roadKm } from '@doorstep/core/geo';
import { formatMoney } from '@doorstep/core/money';
import { awaitsConfirmation } from '@doorstep/core/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Row, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useServerNow } from '../../services/server-clock';
import { radius, space, statusLook, useTheme } from '../../theme';

/** Which entry under `tracking.headline` says where the booking stands. */
function headlineKey(booking, { arrival, hasPosition, isAsking, isPastSlotStart }) {
  const { status, timing } = booking;
  if (booking.returnPending) return 'returning';
  if (isAsking) return 'asking';
  if (status === 'requested' && isPastSlotStart) return 'requested_late';
  if (status === 'requested' || status === 'assigned') return `${status}_${timing}`;
  if (status === 'en_route') return hasPosition ? `eta_${arrival.kind}` : 'en_route';
  if (status === 'arrived' && booking.handoverWaived) return 'arrived_waived';
  if (status === 'completed' && booking.payments.some(awaitsConfirmation)) return 'confirming';
  if (status === 'cancelled' && booking.due > 0) return 'cancelled_fee';
  if (status === 'cancelled' && booking.refunded > 0) return 'cancelled_refund';
  return status;
}

export function StatusHero({ booking, position, isAsking }) {
  const { t } = useTranslation();
  const { slot, dayTime } = useCityTime();
  const now = useServerNow(5000);
  const arrival = estimateArrival(position, booking.address, now);
  const isPastSlotStart = Boolean(booking.slotStart) && now >= toMillis(booking.slotStart);
  const key = headlineKey(booking, { arrival, hasPosition: Boolean(position), isAsking, isPastSlotStart });
  const facts = {
    ...arrival,
    name: booking.mechanic?.name,
    km: position && roadKm(position, booking.address).toFixed(1),
    slot: booking.slotStart && slot(booking.slotStart, booking.slotEnd),
    since: dayTime(lastStepAt(booking, booking.status)),
    due: formatMoney(booking.due),
    refund: formatMoney(booking.refunded),
  };
  return (
    <HeroCard label={t(`kit.status.${booking.status}`)} icon={statusLook[booking.status].icon}>
      <Text variant="title" role="heading" aria-level={2} aria-live="polite">
        {t(`tracking.headline.${key}.title`, { replace: facts })}
      </Text>
      <Text color="muted">{t(`tracking.headline.${key}.note`, { replace: facts })}</Text>
      {booking.status === 'cancelled' ? null : <Progress booking={booking} />}
    </HeroCard>
  );
}

function Progress({ booking }) {
  const { colors } = useTheme();
  const path = statusPath(booking.mode);
  const reached = path.indexOf(booking.status);
  return (
    <Row aria-hidden gap="xs" style={styles.progress}>
      {path.map((status, index) => (
        <View
          key={status}
          style={[styles.segment, { backgroundColor: index <= reached ? colors.brand : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: space.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.round },
});
