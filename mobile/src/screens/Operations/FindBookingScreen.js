import { startOfCityDate } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Row, SearchField, StatusChip, Text } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBookingSearch } from '../../queries/operations';
import { usePlaceName } from './usePlaceName';

/** It starts from the latest bookings, from a search for `q`, or from the open ones of a `cityId` and `date`. */
export default function FindBookingScreen({ navigation, route: { params: { q = '', cityId, date } = {} } }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const placeOf = usePlaceName();
  const [typed, setTyped] = useState(q);
  const sought = useDebounced(typed.trim());
  const bookings = useBookingSearch({ q: sought, cityId, date });
  const empty = sought
    ? {
        ...t('operations.find.noMatch', { returnObjects: true }),
        action: { title: t('operations.find.showAll'), onPress: () => setTyped('') },
      }
    : {
        title: t(date ? 'operations.find.noneOpen' : 'operations.find.none'),
        action: { title: t('operations.refresh'), onPress: () => bookings.refetch() },
      };

  return (
    <ListScreen
      title={t('operations.tools.FindBooking.title')}
      subtitle={date && !sought ? t('operations.find.openOn', { day: when.date(startOfCityDate(date)) }) : undefined}
      query={bookings}
      top={<SearchField label={t('operations.find.search')} value={typed} onChange={setTyped} maxLength={60} />}
      empty={{ icon: 'magnify', ...empty }}
      renderItem={(booking) => (
        <Found
          booking={booking}
          place={placeOf(booking)}
          onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}
        />
      )}
    />
  );
}

function Found({ booking, place, onPress }) {
  const when = useCityTime();
  const { reference, status, service, customerName, car, slotStart, slotEnd, createdAt, total, fee } = booking;
  return (
    <Card gap="xs" onPress={onPress}>
      <Row wrap justify="between">
        <Text variant="overline" color="muted">
          {reference}
        </Text>
        <StatusChip status={status} />
      </Row>
      <Row align="start">
        <Text variant="strong" flex>
          {service.name}
        </Text>
        <Text variant="strong">{formatMoney(status === 'cancelled' ? fee : total)}</Text>
      </Row>
      <Text variant="caption">{slotStart ? when.slot(slotStart, slotEnd) : when.dayTime(createdAt)}</Text>
      <Text variant="caption" color="muted">
        {dotted(customerName, car.regNo, place)}
      </Text>
    </Card>
  );
}
