import { formatKilometres } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Icon, IconTile, ListScreen, Row, Stack, Text } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCars } from '../../queries/cars';
import { useMe } from '../../queries/me';
import { carIcon, SERVICE_DUE_TONES } from './car-look';
import { Plate } from './Plate';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const { defaultCarId } = useMe();
  const cars = useCars();
  const add = () => navigation.navigate('CarForm');

  return (
    <ListScreen
      title={t('garage.title')}
      actions={
        cars.data?.items.length > 0 && (
          <Button small variant="tinted" icon="plus" title={t('garage.add')} onPress={add} />
        )
      }
      query={cars}
      renderItem={(car) => (
        <CarCard
          car={car}
          isDefault={car.id === defaultCarId}
          onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
        />
      )}
      empty={{
        icon: 'garage-variant',
        title: t('garage.empty.title'),
        message: t('garage.empty.message'),
        action: { title: t('garage.addYours'), icon: 'plus', onPress: add },
      }}
    />
  );
}

function CarCard({ car, isDefault, onPress }) {
  const { t } = useTranslation();
  const dueState = car.nextService?.state;
  const facts = [
    car.year,
    t(`garage.fuels.${car.fuel}`),
    car.odometerKm !== null && t('garage.km', { km: formatKilometres(car.odometerKm) }),
  ];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={carIcon(car)} size={64} />
        <Stack gap="xs" flex>
          <Text variant="subheading">{carName(car)}</Text>
          <Text variant="caption" color="muted">
            {dotted(...facts)}
          </Text>
          <Row wrap>
            <Plate regNo={car.regNo} />
            {isDefault ? <Badge tone="brand" icon="star" label={t('garage.default')} /> : null}
            {dueState && dueState !== 'ok' ? (
              <Badge tone={SERVICE_DUE_TONES[dueState]} icon="wrench" label={t(`garage.due.${dueState}`)} />
            ) : null}
            {car.pendingReading ? (
              <Badge tone="warning" icon="speedometer" label={t('garage.odometer.toConfirm')} />
            ) : null}
          </Row>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
