import { CATEGORIES } from '@doorstep/core/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ChipGroup, ListScreen, SearchField, Stack, Text, useIsTablet } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useChosenCar } from '../../queries/cars';
import { useServices } from '../../queries/services';
import { space } from '../../theme';
import { CarPicker } from '../Garage/CarPicker';
import { ServiceCard } from './ServiceCard';

const ALL = 'all';

export default function ServicesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  const { cars, car } = useChosenCar(route.params?.carId);
  const [opening] = useState(route.params?.category);
  const [category, setCategory] = useState(opening ?? ALL);
  const [typed, setTyped] = useState(route.params?.q ?? '');
  const q = useDebounced(typed.trim());
  const services = useServices(car?.id, { q, enabled: Boolean(cars.data) });

  const offered = services.data?.items ?? [];
  const isFiltered = !q && category !== ALL;
  const shown = isFiltered ? offered.filter((service) => service.category === category) : offered;
  // The category that the screen opened on leads the chips, so that it is in view.
  const categories = CATEGORIES.filter((name) => name === category || offered.some((s) => s.category === name)).sort(
    (a, b) => (b === opening) - (a === opening),
  );

  function showAll() {
    setTyped('');
    setCategory(ALL);
  }

  function emptyState() {
    if (!q && !isFiltered) return { action: { title: t('kit.retry'), onPress: () => services.refetch() } };
    return { action: { title: t('services.showAll'), onPress: showAll } };
  }
  const emptyKind = q ? 'noMatch' : isFiltered ? 'noneInCategory' : 'none';

  return (
    <ListScreen
      title={t('services.title')}
      query={cars.data ? services : cars}
      items={shown}
      gap="sm"
      top={
        <>
          <SearchField label={t('services.search')} value={typed} onChange={setTyped} maxLength={200} />
          {car ? (
            <CarPicker cars={cars.data.items} value={car.id} onChange={(carId) => navigation.setParams({ carId })} />
          ) : null}
          {cars.data && !car ? (
            <Banner
              tone="brand"
              icon="car-outline"
              message={t('services.addCarNote')}
              action={{ title: t('garage.addYours'), onPress: () => navigation.navigate('CarForm') }}
            />
          ) : null}
          {q || offered.length === 0 ? null : (
            <ChipGroup
              scroll={!tablet}
              name={t('services.category')}
              value={category}
              onChange={setCategory}
              options={[ALL, ...categories].map((value) => ({ value, label: t(`services.categories.${value}`) }))}
            />
          )}
          {shown.length > 0 ? (
            <Text variant="caption" color="muted">
              {t(shown.some((service) => service.sample) ? 'services.sampleListNote' : 'services.listNote')}
            </Text>
          ) : null}
        </>
      }
      renderItem={(service, index) => (
        <Stack gap="sm">
          {!q && !isFiltered && service.category !== shown[index - 1]?.category ? (
            <Text variant="heading" role="heading" aria-level={2} style={{ marginTop: space.sm }}>
              {t(`services.categories.${service.category}`)}
            </Text>
          ) : null}
          <ServiceCard
            service={service}
            onPress={() => navigation.navigate('ServiceDetail', { serviceId: service.id, carId: car?.id })}
          />
        </Stack>
      )}
      empty={{
        icon: 'magnify',
        title: t(`services.empty.${emptyKind}.title`),
        message: t(`services.empty.${emptyKind}.message`),
        ...emptyState(),
      }}
    />
  );
}
