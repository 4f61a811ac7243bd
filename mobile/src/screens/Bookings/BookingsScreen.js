import { isCancellable, isFinished, isOpen, isUnderWay } from '@doorstep/core/booking-status';
import { isReschedulable } from '@doorstep/core/cancellation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, ListScreen, Row } from '../../components';
import { useBookings } from '../../queries/bookings';
import { useMe } from '../../queries/me';
import { byUrgency, decisionsWaiting, isPaymentDue } from './attention';
import { BookingCard } from './BookingCard';

export default function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { cityId } = useMe();
  const [group, setGroup] = useState('upcoming');
  const query = useBookings({ group });

  return (
    <ListScreen
      title={t('bookings.title')}
      query={query}
      items={group === 'upcoming' && query.items ? [...query.items].sort(byUrgency) : undefined}
      top={
        <ChipGroup
          name={t('bookings.show')}
          value={group}
          onChange={setGroup}
          options={['upcoming', 'past'].map((value) => ({ value, label: t(`bookings.${value}.title`) }))}
        />
      }
      renderItem={(booking) => (
        <BookingCard booking={booking}>
          <Actions booking={booking} navigation={navigation} />
        </BookingCard>
      )}
      empty={{
        icon: 'clipboard-text-outline',
        title: t(`bookings.${group}.none`),
        message: t(`bookings.${group}.noneNote`),
        action: { title: t('bookings.book'), onPress: () => navigation.navigate(cityId ? 'Services' : 'CityCheck') },
      }}
    />
  );
}

function Actions({ booking, navigation }) {
  const { t } = useTranslation();
  const { id: bookingId, serviceId, carId } = booking;
  const isLive = isOpen(booking) || isUnderWay(booking);
  const offersMove = !isUnderWay(booking) && isReschedulable(booking, booking.cancellationFee);
  const actions = [
    offersMove && ['reschedule', 'Reschedule', { bookingId }],
    isLive && !offersMove && decisionsWaiting(booking) === 0 && ['track', 'LiveTracking', { bookingId }],
    isCancellable(booking) && ['cancel', 'CancelBooking', { bookingId }],
    isFinished(booking) && booking.due <= 0 && ['invoice', 'Invoice', { bookingId }],
    !isLive && ['again', 'ServiceDetail', { serviceId, carId }],
  ].filter(Boolean);
  if (actions.length === 0) return null;
  const looks = { track: isPaymentDue(booking) ? 'secondary' : 'primary', cancel: 'danger' };

  return (
    <Row>
      {actions.map(([name, screen, params]) => (
        <Button
          key={name}
          small
          flex
          variant={looks[name] ?? 'secondary'}
          title={t(`bookings.actions.${name}`)}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </Row>
  );
}
