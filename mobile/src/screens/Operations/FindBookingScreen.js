import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Row, SearchField, StatusChip, Text } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useCityTime } from '../../i18n/times';
import { useBookingSearch } from '../../queries/operations';

export default function FindBookingScreen({ navigation }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const [typed, setTyped] = useState('');
  const sought = useDebounced(typed.trim());
  const bookings = useBookingSearch(sought);
  const empty = sought
    ? {
        ...t('operations.find.noMatch', { returnObjects: true }),
        action: { title: t('operations.find.showAll'), onPress: () => setTyped('') },
      }
    : {
        title: t('operations.find.none'),
        action: { title: t('operations.refresh'), onPress: () => bookings.refetch() },
      };

  return (
    <ListScreen
      title={t('operations.tools.FindBooking.title')}
      query={bookings}
      top={<SearchField label={t('operations.find.search')} value={typed} onChange={setTyped} maxLength={60} />}
      empty={{ icon: 'magnify', ...empty }}
      renderItem={({ id, reference, status, service, customerName, car, slotStart, slotEnd, createdAt, total }) => (
        <Card gap="xs" onPress={() => navigation.navigate('AdminBooking', { bookingId: id })}>
          <Row>
            <Text variant="overline" color="muted" flex>
              {reference}
            </Text>
            <StatusChip status={status} />
          </Row>
          <Row>
            <Text variant="strong" flex>
              {service.name}
            </Text>
            <Text variant="strong">{formatMoney(total)}</Text>
          </Row>
          <Text variant="caption" color="muted">
            {[customerName, car.regNo, slotStart ? when.slot(slotStart, slotEnd) : when.dayTime(createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Card>
      )}
    />
  );
}
