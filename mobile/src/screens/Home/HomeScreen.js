import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GradientHeader, QueryState, Screen, SearchField, Section } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useBookings } from '../../queries/bookings';
import { useChosenCar } from '../../queries/cars';
import { useCities } from '../../queries/cities';
import { useMe } from '../../queries/me';
import { useServices } from '../../queries/services';
import { byUrgency } from '../Bookings/attention';
import { BookingCard } from '../Bookings/BookingCard';
import CityCheckScreen from '../CityCheck/CityCheckScreen';
import { NoticeBell } from '../Notices/NoticeBell';
import { CityLink } from './CityLink';
import { Categories, SearchResults, Symptoms } from './FindService';
import { MyCar } from './MyCar';
import { RewardsCard } from './RewardsCard';

const BOOKINGS_SHOWN = 2;

export default function HomeScreen(props) {
  return useMe().cityId ? <Home {...props} /> : <CityCheckScreen {...props} />;
}

function Home({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const city = useCities().data?.items.find(({ id }) => id === me.cityId);
  const { cars, car } = useChosenCar();
  // The default car's id is known before the garage loads, so prices need not wait for it.
  const carId = car?.id ?? me.defaultCarId ?? undefined;
  const services = useServices(carId);
  const active = useBookings({ group: 'active' });
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const bookings = [...(active.items ?? [])].sort(byUrgency);

  const header = (
    <GradientHeader title={t('home.hello', { name: me.name.split(' ')[0] })} actions={<NoticeBell />}>
      <CityLink name={city?.name ?? t('city.title')} onPress={() => navigation.navigate('CityCheck')} />
      <SearchField label={t('services.search')} value={typed} onChange={setTyped} maxLength={200} />
    </GradientHeader>
  );

  if (typed.trim() && q) {
    return (
      <Screen header={header} gap="sm">
        <SearchResults q={q} carId={carId} />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={() => Promise.all([cars, services, active].map((query) => query.refetch()))}>
      {bookings.slice(0, BOOKINGS_SHOWN).map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {bookings.length > BOOKINGS_SHOWN ? (
        <Button small variant="ghost" title={t('home.allBookings')} onPress={() => navigation.navigate('Bookings')} />
      ) : null}
      {cars.data ? <MyCar car={car} /> : null}
      <Section
        title={t('home.services')}
        action={{ title: t('home.seeAll'), onPress: () => navigation.navigate('Services') }}
      >
        <QueryState query={services} compact>
          {({ items }) => <Categories services={items} onRetry={() => services.refetch()} />}
        </QueryState>
      </Section>
      <Symptoms onPick={setTyped} />
      <RewardsCard />
    </Screen>
  );
}
