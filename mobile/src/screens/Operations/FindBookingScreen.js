import { startOfCityDate } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Row, SearchField, StatusChip, Text } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBookingSearch } from '../../queries/operations';

/** Given `cityId` and `date`, it starts from that day's open bookings instead of the latest. */
export default function FindBookingScreen({ navigation, route: { params: { cityId, date } = {} } }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const [typed, setTyped] = useState('');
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
      renderItem={({
        id,
        reference,
        status,
        service,
        customerName,
        car,
        slotStart,
        slotEnd,
        createdAt,
        total,
        fee,
      }) => (
        <Card gap="xs" onPress={() => navigation.navigate('AdminBooking', { bookingId: id })}>
          <Row wrap justify="between">
            <Text variant="overline" color="muted">
              {reference}
            </Text>
            <StatusChip status={status} />
          </Row>
          <Row>
            <Text variant="strong" flex>
              {service.name}
            </Text>
            <Text variant="strong">{formatMoney(status === 'cancelled' ? fee : total)}</Text>
          </Row>
          <Text variant="caption">{slotStart ? when.slot(slotStart, slotEnd) : when.dayTime(createdAt)}</Text>
          <Text variant="caption" color="muted">
            {dotted(customerName, car.regNo)}
          </Text>
        </Card>
      )}
    />
  );
}
