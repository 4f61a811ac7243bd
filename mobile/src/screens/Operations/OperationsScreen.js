import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  EmptyState,
  Grid,
  IconButton,
  ListRow,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useToday } from '../../queries/operations';
import { useWaiting } from '../../queries/waiting';
import { SetupAlerts } from '../Setup/SetupAlerts';
import { TOOLS } from './tools';

const STAGES = { waiting: 'warning', assigned: 'accent', underWay: 'info', finished: 'success', cancelled: 'danger' };

export default function OperationsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const open = useWaiting().requests;
  return (
    <Screen wide title={t('operations.title')} onRefresh={today.refetch}>
      <SetupAlerts />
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
      <Section title={t('operations.today.title')} note={t('operations.today.note')}>
        <QueryState query={today} compact>
          {({ cities }) =>
            cities.length > 0 ? (
              <Grid minWidth={320}>
                {cities.map((city) => (
                  <CityToday
                    key={city.id}
                    city={city}
                    onOpen={() => navigation.navigate('DispatchBoard', { cityId: city.id })}
                  />
                ))}
              </Grid>
            ) : (
              <EmptyState
                compact
                icon="city-variant-outline"
                title={t('operations.today.noCity')}
                action={{ title: t('operations.tools.Cities.title'), onPress: () => navigation.navigate('Cities') }}
              />
            )
          }
        </QueryState>
      </Section>
    </Screen>
  );
}

function CityToday({ city, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card flex role="group" aria-label={city.name}>
      <Row align="start">
        <Stack gap="none" flex>
          <Text variant="subheading">{city.name}</Text>
          <Text variant="caption" color="muted">
            {t('operations.today.onDuty', { count: city.onDuty })}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="subheading">{formatMoney(city.billed)}</Text>
          <Text variant="caption" color="muted">
            {t('operations.today.billed')}
          </Text>
        </Stack>
        <IconButton icon="chevron-right" label={t('operations.today.board', { name: city.name })} onPress={onOpen} />
      </Row>
      <Row justify="between" align="start" gap="xs" wrap>
        {Object.entries(STAGES).map(([stage, tone]) => (
          <Stack key={stage} gap="none">
            <Text variant="heading" color={city[stage] > 0 ? tone : 'muted'}>
              {city[stage]}
            </Text>
            <Text variant="tiny" color="muted">
              {t(`operations.today.${stage}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
