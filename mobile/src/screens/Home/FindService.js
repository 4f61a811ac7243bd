import { CATEGORIES } from '@doorstep/core/categories';
import { formatMoney } from '@doorstep/core/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  Grid,
  Icon,
  IconTile,
  QueryState,
  Row,
  Section,
  Text,
  Touchable,
} from '../../components';
import { useServices } from '../../queries/services';
import { size, space } from '../../theme';
import { CATEGORY_LOOK } from '../Services/category-look';
import { ServiceCard } from '../Services/ServiceCard';
import { lowestPrice } from '../Services/wording';

const LEAD_SERVICES = 3;
const TILE_WIDTH = 80;

/** What each chip searches for. The catalogue's symptoms are in English, whatever the chip's label. */
const SYMPTOMS = { start: 'won’t start', cooling: 'AC not cooling', brakes: 'brake noise', tyre: 'flat tyre' };

/** Fewer across as the phone's text grows, so that no name runs into the next. */
function useTileColumns() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, size.column) - 2 * space.lg;
  return [6, 4, 3].find((count) => count * TILE_WIDTH * fontScale <= room) ?? 2;
}

/** The categories that have something for this car, each with its lowest price. The first gets a row to itself. */
export function Categories({ services, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columns = useTileColumns();
  if (services.length === 0) {
    const action = { title: t('kit.retry'), onPress: onRetry };
    return <EmptyState compact {...t('services.empty.none', { returnObjects: true })} action={action} />;
  }

  const shelves = CATEGORIES.map((category) => {
    const offered = services.filter((service) => service.category === category);
    const price = Math.min(...offered.map((service) => service.price ?? lowestPrice(service)));
    return {
      category,
      offered,
      name: t(`services.categories.${category}`),
      from: offered.length > 0 && t('home.from', { price: formatMoney(price) }),
      open: () => navigation.navigate('Services', { category }),
    };
  });
  const [lead, ...others] = shelves.filter(({ offered }) => offered.length > 0);

  return (
    <>
      <LeadCategory {...lead} />
      <Grid columns={columns} gap="xs">
        {others.map(({ category, name, from, open }) => (
          <Touchable key={category} onPress={open} style={styles.tile}>
            <IconTile {...CATEGORY_LOOK[category]} size={56} />
            <Text variant="label" align="center" style={styles.name}>
              {name}
            </Text>
            <Text variant="tiny" color="muted" align="center">
              {from}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

/** Each service has its own price here, so that an oil change's is never taken for a full service's. */
function LeadCategory({ category, name, offered, open }) {
  const { t } = useTranslation();
  const priceOf = (service) =>
    service.price == null ? t('home.from', { price: formatMoney(lowestPrice(service)) }) : formatMoney(service.price);
  return (
    <Card tone="brand" gap="sm" onPress={open}>
      <Row gap="md">
        <Icon name={CATEGORY_LOOK[category].icon} size={32} color="brand" />
        <Text variant="subheading" flex>
          {name}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Row>
      {offered.slice(0, LEAD_SERVICES).map((service) => (
        <Row key={service.id} align="start" gap="md">
          <Text variant="caption" flex>
            {service.name}
          </Text>
          <Text variant="label" color="brand">
            {priceOf(service)}
          </Text>
        </Row>
      ))}
      <Text variant="tiny" color="muted">
        {t('home.labourOnly')}
      </Text>
    </Card>
  );
}

export function Symptoms({ onPick }) {
  const { t } = useTranslation();
  return (
    <Section title={t('home.symptoms.title')}>
      <Row wrap>
        {Object.entries(SYMPTOMS).map(([name, words]) => (
          <Chip key={name} label={t(`home.symptoms.${name}`)} onPress={() => onPick(words)} />
        ))}
      </Row>
    </Section>
  );
}

export function SearchResults({ q, carId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = useServices(carId, { q });
  const noMatch = (
    <EmptyState
      icon="magnify"
      {...t('services.empty.noMatch', { returnObjects: true })}
      action={{ title: t('services.showAll'), onPress: () => navigation.navigate('Services') }}
    />
  );
  const card = (service) => (
    <ServiceCard
      key={service.id}
      service={service}
      onPress={() => navigation.navigate('ServiceDetail', { serviceId: service.id, carId })}
    />
  );
  return <QueryState query={results}>{({ items }) => (items.length > 0 ? items.map(card) : noMatch)}</QueryState>;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: space.xs },
  name: { marginTop: space.xs },
});
