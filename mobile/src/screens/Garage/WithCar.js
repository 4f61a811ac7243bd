import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useCars } from '../../queries/cars';

/** Calls `children(car)` with a car from the garage's list, which is there offline too. Until then it is the screen. */
export function WithCar({ carId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cars = useCars();
  const car = cars.data?.items.find(({ id }) => id === carId);
  if (car) return children(car);

  const action = { title: t('garage.open'), onPress: () => goToTab(navigation, 'Garage') };
  return (
    <Screen title={t('garage.title')}>
      <QueryState query={cars}>
        {() => <EmptyState icon="car-off" title={t('garage.gone')} action={action} />}
      </QueryState>
    </Screen>
  );
}
