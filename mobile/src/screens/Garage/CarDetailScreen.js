import { formatKilometres } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, HeroCard, IconButton, Screen, useConfirm, useToast } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCars, useDeleteCar } from '../../queries/cars';
import { useMe, useUpdateMe } from '../../queries/me';
import { CarAdvice } from '../Approvals/CarAdvice';
import { carIcon } from './car-look';
import { NextService } from './NextService';
import { OdometerLog } from './OdometerLog';
import { PendingReading } from './PendingReading';
import { ServiceHistory } from './ServiceHistory';
import { WithCar } from './WithCar';

export default function CarDetailScreen({ navigation, route }) {
  return <WithCar carId={route.params.carId}>{(car) => <CarDetail car={car} navigation={navigation} />}</WithCar>;
}

function CarDetail({ car, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { defaultCarId } = useMe();
  const { refetch } = useCars();
  const updateMe = useUpdateMe();
  const deletion = useDeleteCar(car.id);
  const carClass = t(`garage.classes.${car.carClass}`);

  async function remove() {
    const question = t('garage.delete.question', { car: car.model, returnObjects: true });
    if (!(await confirm({ ...question, danger: true }))) return;
    deletion.mutate(undefined, {
      onSuccess() {
        toast(t('garage.delete.done', { car: car.model }));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={carName(car)}
      subtitle={dotted(car.year, t(`garage.fuels.${car.fuel}`), carClass)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('garage.form.editTitle')}
          onPress={() => navigation.navigate('CarForm', { carId: car.id })}
        />
      }
      onRefresh={refetch}
      footer={
        <>
          <ErrorBanner error={updateMe.error ?? deletion.error} />
          <Button large title={t('garage.book')} onPress={() => navigation.navigate('Services', { carId: car.id })} />
        </>
      }
    >
      <HeroCard
        icon={carIcon(car)}
        label={car.regNo}
        value={
          car.odometerKm === null ? t('garage.odometer.none') : t('garage.km', { km: formatKilometres(car.odometerKm) })
        }
        note={car.id === defaultCarId ? t('garage.isDefault') : undefined}
      />
      {car.pendingReading ? <PendingReading car={car} /> : null}
      {car.needsReview ? <Banner message={t('garage.underReview', { carClass })} /> : null}
      <NextService car={car} />
      <CarAdvice carId={car.id} />
      <OdometerLog car={car} />
      <ServiceHistory car={car} />
      {car.id === defaultCarId ? null : (
        <Button
          variant="secondary"
          icon="star-outline"
          title={t('garage.makeDefault')}
          busy={updateMe.isPending}
          onPress={() => updateMe.mutate({ defaultCarId: car.id })}
        />
      )}
      <Button
        variant="danger"
        icon="trash-can-outline"
        title={t('garage.delete.action')}
        busy={deletion.isPending}
        onPress={remove}
      />
    </Screen>
  );
}
