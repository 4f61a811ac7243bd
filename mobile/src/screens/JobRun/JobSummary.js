import { isOngoing, isOpen, statusPath } from '@doorstep/core/booking-status';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Divider, Fact, Row, Stack, StatusChip, Text } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { radius, useTheme } from '../../theme';
import { NavigateButton } from '../Duty/NavigateButton';
import { CallButton } from '../Support/CallButton';

// The address leads while the mechanic has somewhere to drive to, and makes way for the work at a doorstep.
const hasTripAhead = ({ status, mode, returnPending }) =>
  returnPending || ['assigned', 'en_route'].includes(status) || (mode === 'pickup' && status === 'in_progress');

export function JobSummary({ booking }) {
  const { t } = useTranslation();
  const { slot } = useCityTime();
  const { car, address, notes, slotStart, slotEnd } = booking;
  const isLive = isOngoing(booking);
  return (
    <Card>
      <Row justify="between" wrap>
        <StatusChip status={booking.status} large />
        <Badge label={t(`jobRun.mode.${booking.mode}`)} />
      </Row>
      {isOpen(booking) ? <Progress booking={booking} /> : null}
      <Row>
        <Stack gap="xxs" flex>
          <Text variant="heading">{car.regNo}</Text>
          <Text>{`${carName(car)} · ${car.year} · ${t(`garage.fuels.${car.fuel}`)}`}</Text>
          <Text color="muted">{booking.customerName}</Text>
        </Stack>
        {isLive ? <CallButton compact bookingId={booking.id} /> : null}
      </Row>
      {notes ? <Fact icon="comment-text-outline" label={t('jobRun.facts.notes')} value={notes} /> : null}
      {hasTripAhead(booking) ? (
        <>
          <Divider />
          {['assigned', 'en_route'].includes(booking.status) ? (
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
