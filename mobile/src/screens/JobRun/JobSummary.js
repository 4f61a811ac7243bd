import { isOngoing, isOpen, statusPath } from '@doorstep/core/booking-status';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Divider, Fact, Row, Stack, StatusChip, Text } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { radius, statusLook, useTheme } from '../../theme';
import { NavigateButton } from '../Duty/NavigateButton';
import { CallButton } from '../Support/CallButton';

// The address leads while the mechanic has somewhere to drive to. Otherwise it shrinks to a line, which is still needed
// by one who takes the job over.
const hasTripAhead = ({ status, mode, returnPending }) =>
  returnPending || ['assigned', 'en_route'].includes(status) || (mode === 'pickup' && status === 'in_progress');

export function JobSummary({ booking }) {
  const { t } = useTranslation();
  const { slot } = useCityTime();
  const { status, car, address, notes, slotStart, slotEnd } = booking;
  const isLive = isOngoing(booking);
  const hasShortAddress = isLive && !hasTripAhead(booking);
  return (
    <Card>
      <Row justify="between" wrap>
        {status === 'assigned' ? (
          <Badge large {...statusLook.assigned} label={t('jobRun.accepted')} />
        ) : (
          <StatusChip status={status} large />
        )}
        <Badge label={t(`jobRun.mode.${booking.mode}`)} />
      </Row>
      {isOpen(booking) ? <Progress booking={booking} /> : null}
      <Stack gap="xxs">
        <Text variant="heading">{car.regNo}</Text>
        <Text>{dotted(carName(car), t(`garage.fuels.${car.fuel}`), car.year)}</Text>
      </Stack>
      <Stack gap="xxs">
        <Row>
          <Text variant="strong" flex>
            {booking.customerName}
          </Text>
          {hasShortAddress ? <NavigateButton compact to={address} /> : null}
          {isLive ? <CallButton compact bookingId={booking.id} /> : null}
        </Row>
        {hasShortAddress ? (
          <Text variant="caption" color="muted">
            {dotted(address.text, address.notes)}
          </Text>
        ) : null}
      </Stack>
      {notes ? <Fact icon="comment-text-outline" label={t('jobRun.facts.notes')} value={notes} /> : null}
      {hasTripAhead(booking) ? (
        <>
          <Divider />
          {['assigned', 'en_route'].includes(status) ? (
            <Fact
              icon="clock-outline"
              label={t('jobRun.facts.when')}
              value={slotStart ? slot(slotStart, slotEnd) : t('jobRun.facts.instant')}
            />
          ) : null}
          <Fact icon="map-marker-outline" label={t('jobRun.facts.where')} value={address.text} note={address.notes} />
          <NavigateButton to={address} />
        </>
      ) : null}
    </Card>
  );
}

/** One bar for each of the mechanic's steps. */
function Progress({ booking }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const path = statusPath(booking.mode);
  const steps = path.slice(path.indexOf('en_route'), path.indexOf('paid'));
  const done = steps.indexOf(booking.status) + 1;
  return (
    <Row gap="xs" accessible role="img" aria-label={t('jobRun.facts.progress', { done, all: steps.length })}>
      {steps.map((step, index) => (
        <View key={step} style={[styles.bar, { backgroundColor: index < done ? colors.brand : colors.border }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: 6, borderRadius: radius.round } });
