import { useNavigation } from '@react-navigation/native';
import { lastStepAt } from '@doorstep/core/booking-status';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, QueryState, Section, ShowMore } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useBookings } from '../../queries/bookings';
import { CATEGORY_LOOK } from '../Services/category-look';

export function ServiceHistory({ car }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = useCityTime();
  const history = useBookings({ carId: car.id, group: 'finished' });
  const browse = () => navigation.navigate('Services', { carId: car.id });

  const rowFor = (booking) => (
    <ListRow
      key={booking.id}
      {...CATEGORY_LOOK[booking.service.category]}
      title={booking.service.name}
      note={date(lastStepAt(booking, 'completed'))}
      value={formatMoney(booking.total)}
      onPress={() => navigation.navigate('LiveTracking', { bookingId: booking.id })}
    />
  );

  return (
    <Section title={t('garage.history.title')}>
      <QueryState query={history} compact>
        {() => (
          <Card list>
            {history.items.length > 0 ? (
              history.items.map(rowFor)
            ) : (
              <EmptyState
                compact
                icon="history"
                title={t('garage.history.empty')}
                message={t('garage.history.emptyNote')}
                action={{ title: t('garage.history.browse'), onPress: browse }}
              />
            )}
          </Card>
        )}
      </QueryState>
      <ShowMore query={history} />
    </Section>
  );
}
