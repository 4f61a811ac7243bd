import { useTranslation } from 'react-i18next';
import { Card, Columns, Fact, QueryState, Screen, Section, Stack, StatusChip, useIsTablet } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBooking } from '../../queries/bookings';
import { useBookingStory } from '../../queries/operations';
import { BOOKING_PANELS } from './booking-panels';
import { BookingStory } from './BookingStory';
import { Contact } from './Contact';
import { RequestCard } from './RequestCard';
import { usePlaceName } from './usePlaceName';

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

function Particulars({ booking, phones }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const placeOf = usePlaceName();
  const { car, address, mechanic, slotStart, slotEnd } = booking;
  const label = (key) => t(`operations.booking.${key}`);
  return (
    <Card gap="lg">
      <StatusChip large status={booking.status} />
      <Contact part="customer" name={booking.customerName} phone={phones?.customerPhone} />
      <Contact part="mechanic" name={mechanic ? mechanic.name : label('noMechanic')} phone={phones?.mechanicPhone} />
      <Fact icon="car-outline" label={label('car')} value={carName(car)} note={car.regNo} />
      <Fact
        icon="clock-outline"
        label={label(booking.mode)}
        value={slotStart ? when.slot(slotStart, slotEnd) : label('instant')}
        note={booking.notes}
      />
      <Fact
        icon="map-marker-outline"
        label={placeOf(booking)}
        value={address.text ?? t('operations.deletedAccount')}
        note={address.notes}
      />
    </Card>
  );
}
