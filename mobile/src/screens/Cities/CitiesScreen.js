import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, EmptyState, ListRow, QueryState, Screen, Section } from '../../components';
import { useAdminCities, useWaitlist } from '../../queries/city-admin';

export default function CitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const cities = useAdminCities();
  const waitlist = useWaitlist();
  const edit = (params) => navigation.navigate('CityForm', params);
  const add = { icon: 'plus', title: t('cities.add'), onPress: () => edit() };
  return (
    <Screen
      title={t('operations.tools.Cities.title')}
      onRefresh={() => Promise.all([cities.refetch(), waitlist.refetch()])}
      footer={cities.data?.items.length ? <Button {...add} /> : null}
    >
      <QueryState query={cities}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="city-variant-outline" {...t('cities.empty', { returnObjects: true })} action={add} />
          ) : (
            <Card list>
              {items.map(({ id, name, active, radiusKm, autoDispatch }) => (
                <ListRow
                  key={id}
                  icon="city-variant-outline"
                  tone={active ? 'brand' : 'neutral'}
                  title={name}
                  note={t(autoDispatch ? 'cities.summaryAuto' : 'cities.summaryManual', { radiusKm })}
                  onPress={() => edit({ cityId: id })}
                >
                  <Badge tone={active ? 'success' : 'neutral'} label={t(active ? 'cities.open' : 'cities.notOpen')} />
                </ListRow>
              ))}
            </Card>
          )
        }
      </QueryState>
      <Section title={t('cities.waitlist.title')} note={t('cities.waitlist.note')}>
        <QueryState query={waitlist} compact>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                compact
                icon="bell-outline"
                {...t('cities.waitlist.none', { returnObjects: true })}
                action={{ title: t('operations.refresh'), variant: 'secondary', onPress: () => waitlist.refetch() }}
              />
            ) : (
              <Card list>
                {items.map(({ name, waiting, cityId }) => (
                  <ListRow
                    key={name}
                    title={name}
                    value={t('cities.waitlist.waiting', { count: waiting })}
                    onPress={() => edit(cityId ? { cityId } : { name })}
                  />
                ))}
              </Card>
            )
          }
        </QueryState>
      </Section>
    </Screen>
  );
}
