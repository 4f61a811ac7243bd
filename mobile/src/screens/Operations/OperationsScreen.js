import { useTranslation } from 'react-i18next';
import { Badge, Card, Grid, ListRow, QueryState, Screen, Section } from '../../components';
import { useToday } from '../../queries/operations';
import { useWaiting } from '../../queries/waiting';
import { SetupAlerts } from '../Setup/SetupAlerts';
import { DayFigures, totalOf } from './DayFigures';
import { TOOLS } from './tools';

export default function OperationsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const cities = today.data?.cities ?? [];
  const open = useWaiting().requests;
  return (
    <Screen wide title={t('operations.title')} onRefresh={today.refetch}>
      <SetupAlerts />
      <QueryState query={today} compact>
        {() =>
          cities.length > 0 ? (
            <DayFigures
              name={t('operations.today.overall', { count: cities.length, name: cities[0].name })}
              figures={totalOf(cities)}
            />
          ) : null
        }
      </QueryState>
      <Grid minWidth={300} gap="sm">
        {TOOLS.map(({ screen, icon }) => (
          <Card key={screen} flex pad="md" onPress={() => navigation.navigate(screen)}>
            <ListRow
              bare
              icon={icon}
              {...t(`operations.tools.${screen}`, { returnObjects: true })}
              trailing={
                screen === 'Requests' && open ? (
                  <Badge tone="warning" label={t('operations.requests.count', { count: open })} />
                ) : null
              }
            />
          </Card>
        ))}
      </Grid>
      {cities.length > 1 ? (
        <Section title={t('operations.today.title')} note={t('operations.today.note')}>
          <Grid minWidth={320}>
            {cities.map((city) => (
              <DayFigures
                key={city.id}
                flex
                name={city.name}
                figures={city}
                onOpen={() => navigation.navigate('DispatchBoard', { cityId: city.id })}
              />
            ))}
          </Grid>
        </Section>
      ) : null}
    </Screen>
  );
}
