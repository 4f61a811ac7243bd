import { useTranslation } from 'react-i18next';
import {
  Card,
  Columns,
  Fact,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  StatusChip,
  useIsTablet,
} from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBooking } from '../../queries/bookings';
import { useBookingStory } from '../../queries/operations';
import { BOOKING_PANELS } from './booking-panels';
import { BookingStory } from './BookingStory';
import { DialButton } from './DialButton';
import { RequestCard } from './RequestCard';

export default function AdminBookingScreen({
  route: {
    params: { bookingId },
  },
}) {
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  const story = useBookingStory(bookingId);
  const tablet = useIsTablet();

  return (
    <Screen
      wide
      title={query.data?.reference ?? t('operations.booking.title')}
      subtitle={query.data?.service.name}
      onRefresh={() => Promise.all([query.refetch(), story.refetch()])}
    >
      <QueryState query={query}>
        {(booking) => (
          <Columns>
            <Stack gap="lg" flex={tablet}>
              <Particulars booking={booking} phones={story.data} />
              {story.data?.requests.map((request) => (
                <RequestCard key={request.id} request={request} />
              ))}
              {BOOKING_PANELS.map((Panel, index) => (
                <Panel key={index} booking={booking} />
              ))}
            </Stack>
            <Stack gap="lg" flex={tablet}>
              <Section title={t('operations.story.title')}>
                <QueryState query={story} compact>
                  {(records) => <BookingStory booking={booking} records={records} />}
                </QueryState>
              </Section>
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

/** The number drops under the name where both don't fit, in line with it. */
function Person({ name, phone, ...fact }) {
  return (
    <Row wrap gap="xs">
      <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        <Fact {...fact} value={name} />
      </Stack>
      {phone ? (
        <Row style={{ marginLeft: 52 }}>
          <DialButton name={name} phone={phone} />
        </Row>
      ) : null}
    </Row>
  );
}

function Particulars({ booking, phones }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const { car, address, mechanic, slotStart, slotEnd } = booking;
  const label = (key) => t(`operations.booking.${key}`);
  return (
    <Card gap="lg">
      <StatusChip large status={booking.status} />
      <Person
        icon="account-outline"
        label={label('customer')}
        name={booking.customerName || t('operations.deletedAccount')}
        phone={phones?.customerPhone}
      />
      <Person
        icon="account-wrench-outline"
        label={label('mechanic')}
        name={mechanic ? mechanic.name || t('operations.deletedAccount') : label('noMechanic')}
        phone={phones?.mechanicPhone}
      />
      <Fact icon="car-outline" label={label('car')} value={carName(car)} note={car.regNo} />
      <Fact
        icon="clock-outline"
        label={label(booking.mode)}
        value={slotStart ? when.slot(slotStart, slotEnd) : label('instant')}
        note={booking.notes}
      />
      <Fact
        icon="map-marker-outline"
        label={address.area}
        value={address.text ?? t('operations.deletedAccount')}
        note={address.notes}
      />
    </Card>
  );
}
