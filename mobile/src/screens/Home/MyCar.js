import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, IconTile, ListRow, Row } from '../../components';
import { carName } from '../../i18n/phrases';
import { carIcon, SERVICE_DUE_TONES } from '../Garage/car-look';
import { Plate } from '../Garage/Plate';

/** The car that Home's prices are for, or the prompt to add one. */
export function MyCar({ car }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!car) {
    return (
      <Card>
        <ListRow
          bare
          leading={<IconTile icon="car-side" size={52} />}
          title={t('home.noCar')}
          note={t('home.noCarNote')}
        />
        <Button icon="plus" title={t('garage.addYours')} onPress={() => navigation.navigate('CarForm')} />
      </Card>
    );
  }

  const serviceState = car.nextService?.state;
  return (
    <Card list>
      <ListRow
        leading={<IconTile icon={carIcon(car)} size={48} />}
        title={carName(car)}
        onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
      >
        <Row wrap>
          <Plate regNo={car.regNo} />
          {['soon', 'due'].includes(serviceState) ? (
            <Badge tone={SERVICE_DUE_TONES[serviceState]} label={t(`garage.due.${serviceState}`)} />
          ) : null}
        </Row>
      </ListRow>
    </Card>
  );
}
