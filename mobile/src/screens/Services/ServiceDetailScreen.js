import { likelyTotal } from '@doorstep/core/estimate';
import { formatMoney } from '@doorstep/core/money';
import { labourFor, PICKUP_FEE } from '@doorstep/core/quote';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Fact,
  HeroCard,
  Icon,
  Loading,
  QueryState,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAddresses } from '../../queries/addresses';
import { useChosenCar } from '../../queries/cars';
import { useMe } from '../../queries/me';
import { useService } from '../../queries/services';
import { useTimesAhead } from '../../queries/slots';
import { CarPicker } from '../Garage/CarPicker';
import { CATEGORY_LOOK } from './category-look';
import { EstimatedParts } from './EstimatedParts';
import { lowestPrice, useDuration } from './wording';

export default function ServiceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { serviceId, carId } = route.params;
  const { cityId } = useMe();
  const { cars, car } = useChosenCar(carId);
  const query = useService(serviceId, car?.id, { enabled: Boolean(cars.data) });
  const service = query.data;
  // Worked out here, so that switching car reprices at once. The parts follow from the server.
  const labour = service && car ? labourFor(service, car) : null;

  function mainAction() {
    if (!car) return { title: t('services.addCarToBook'), onPress: () => navigation.navigate('CarForm') };
    if (labour === null) {
      return { title: t('services.seeOthers'), onPress: () => navigation.popTo('Services', { carId: car.id }) };
    }
    const onPress = () =>
      cityId ? navigation.navigate('BookingSetup', { serviceId, carId: car.id }) : navigation.navigate('CityCheck');
    return { title: t('services.book', { price: formatMoney(labour) }), onPress };
  }

  return (
    <Screen
      title={service?.name ?? t('services.service')}
      onRefresh={query.refetch}
      footer={service && <Button large {...mainAction()} />}
    >
      <QueryState query={cars.data ? query : cars}>
        {() => (
          <>
            {car ? (
              <CarPicker cars={cars.data.items} value={car.id} onChange={(id) => navigation.setParams({ carId: id })} />
            ) : null}
            <Price
              service={service}
              car={car}
              labour={labour}
              parts={query.isPlaceholderData ? [] : service.estimatedParts}
            />
            <Details service={service} />
            {query.isPlaceholderData ? (
              <Loading compact />
            ) : (
              <EstimatedParts parts={service.estimatedParts} total={labour} />
            )}
            <Banner
              tone="accent"
              icon="shield-check-outline"
              title={t('services.separate.title')}
              message={t('services.separate.message')}
            />
          </>
        )}
      </QueryState>
      <SetupAhead cityId={cityId} />
    </Screen>
  );
}

/** Fetches what Booking setup needs while this page is read. It stands apart, so that the answers redraw nothing. */
function SetupAhead({ cityId }) {
  useAddresses();
  useTimesAhead(cityId);
  return null;
}

function Price({ service, car, labour, parts }) {
  const { t } = useTranslation();
  if (car && labour === null) {
    const suitsFuel = service.fuels.includes(car.fuel);
    const names = { fuel: t(`garage.fuels.${car.fuel}`), carClass: t(`garage.classes.${car.carClass}`) };
    return (
      <Banner
        tone="warning"
        title={t('services.notOffered.title', { car: car.model })}
        message={t(suitsFuel ? 'services.notOffered.class' : 'services.notOffered.fuel', names)}
      />
    );
  }
  if (Object.keys(service.prices).length === 0) return null;
  return (
    <HeroCard
      icon={CATEGORY_LOOK[service.category].icon}
      label={car ? t('services.labourFor', { car: car.model }) : t('services.labourFrom')}
      value={formatMoney(labour ?? lowestPrice(service))}
      note={t(service.sample ? 'services.samplePrice' : 'services.fixedPrice')}
    >
      {parts.length > 0 ? (
        <Text variant="strong">
          {t('services.parts.likelyShort', { total: formatMoney(likelyTotal(labour, parts)) })}
        </Text>
      ) : null}
    </HeroCard>
  );
}

function Details({ service }) {
  const { t } = useTranslation();
  const duration = useDuration();
  return (
    <>
      <Card>
        {service.summary ? <Text>{service.summary}</Text> : null}
        <Fact icon="clock-outline" label={t('services.takes')} value={duration(service.durationMin)} />
        <Fact
          icon="home-map-marker"
          label={t('services.where')}
          value={t('services.atDoorstep')}
          note={service.pickupAllowed ? t('services.orPickup', { fee: formatMoney(PICKUP_FEE) }) : undefined}
        />
      </Card>
      {service.inclusions.length > 0 ? (
        <Section title={t('services.included')} gap="sm">
          {service.inclusions.map((inclusion, index) => (
            <Row key={index} align="start">
              <Icon name="check-circle" size={20} color="success" />
              <Text flex>{inclusion}</Text>
            </Row>
          ))}
        </Section>
      ) : null}
    </>
  );
}
