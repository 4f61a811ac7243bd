import { CATEGORIES } from '@doorstep/core/categories';
import { formatMoney } from '@doorstep/core/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  Grid,
  Icon,
  IconTile,
  ListRow,
  QueryState,
  Row,
  Section,
  Text,
  Touchable,
  useIsTablet,
} from '../../components';
import { useServices } from '../../queries/services';
import { space } from '../../theme';
import { CATEGORY_LOOK } from '../Services/category-look';
import { ServiceCard } from '../Services/ServiceCard';
import { lowestPrice } from '../Services/wording';

/** What each chip searches for. The catalogue's symptoms are in English, whatever the chip's label. */
const SYMPTOMS = { start: 'won’t start', cooling: 'AC not cooling', brakes: 'brake noise', tyre: 'flat tyre' };

/** The categories that have something for this car, each with its lowest price. The first gets a row to itself. */
export function Categories({ services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  if (services.length === 0) return <EmptyState compact {...t('services.empty.none', { returnObjects: true })} />;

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
      <Card list tone="brand">
        <ListRow
          leading={<Icon name={CATEGORY_LOOK[lead.category].icon} size={44} color="brand" />}
          title={lead.name}
          note={lead.offered.map(({ name }) => name).join(' · ')}
          onPress={lead.open}
        >
          <Text variant="label" color="brand">
            {lead.from}
          </Text>
        </ListRow>
      </Card>
      <Grid columns={isTablet ? 6 : 4} gap="xs">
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
