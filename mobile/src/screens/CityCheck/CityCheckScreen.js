import { cityServing, isWithinCity } from '@doorstep/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Card, EmptyState, ErrorBanner, ListRow, QueryState, Screen, Section } from '../../components';
import { useCities } from '../../queries/cities';
import { useMe, useUpdateMe } from '../../queries/me';
import { useLocate } from '../../queries/position';
import { NotServed } from './NotServed';

/** Home shows it until a served city is chosen. After that it is pushed, to change the city. */
export default function CityCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cityId } = useMe();
  const cities = useCities();
  const save = useUpdateMe();
  const [unserved, setUnserved] = useState(null);

  function choose(city) {
    if (!city.active) setUnserved(city);
    else save.mutate({ cityId: city.id }, { onSuccess: () => route.name === 'CityCheck' && navigation.goBack() });
  }

  const locate = useLocate((here) => {
    const { items } = cities.data;
    choose(cityServing(items, here) ?? items.find((city) => isWithinCity(city, here)) ?? { name: '' });
  });

  if (unserved) return <NotServed cityName={unserved.name} onBack={() => setUnserved(null)} />;

  const row = (city) => (
    <ListRow
      key={city.id}
      icon={city.active ? 'city-variant-outline' : 'clock-outline'}
      tone={city.active ? 'brand' : 'neutral'}
      title={city.name}
      trailing={city.id === cityId ? <Badge tone="brand" icon="check" label={t('city.current')} /> : null}
      onPress={() => save.isPending || choose(city)}
    />
  );

  return (
    <Screen title={t('city.title')} onRefresh={cities.refetch}>
      <QueryState query={cities}>
        {({ items }) => (
          <>
            <Card pad="none">
              <EmptyState
                compact
                icon="map-marker-radius-outline"
                title={t('city.ask')}
                message={t('city.why')}
                action={{
                  variant: 'primary',
                  icon: 'crosshairs-gps',
                  title: t('common.position.use'),
                  busy: locate.isPending || save.isPending,
                  onPress: () => locate.mutate(),
                }}
              />
            </Card>
            {locate.error ? <Banner tone="warning" title={locate.error.message} message={t('city.byHand')} /> : null}
            <ErrorBanner error={save.error} />
            {items.some((city) => city.active) ? (
              <Section title={t('city.served')}>
                <Card list>{items.filter((city) => city.active).map(row)}</Card>
              </Section>
            ) : null}
            <Section title={t('city.elsewhere')}>
              <Card list>
                {items.filter((city) => !city.active).map(row)}
                <ListRow
                  icon="map-search-outline"
                  tone="neutral"
                  title={t('city.unlisted')}
                  onPress={() => setUnserved({ name: '' })}
                />
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
