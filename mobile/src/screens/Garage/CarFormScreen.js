import { carForm } from '@doorstep/core/inputs/garage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormField, Row, Screen, useToast } from '../../components';
import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSaveCar } from '../../queries/cars';
import { ModelFields } from './ModelFields';
import { useCorrection } from './useCorrection';
import { WithCar } from './WithCar';

export default function CarFormScreen({ route }) {
  const carId = route.params?.carId;
  return carId ? <WithCar carId={carId}>{(car) => <CarForm car={car} />}</WithCar> : <CarForm />;
}

const formValues = ({ make = '', model = '', carClass = null, fuel = null, regNo = '', year, odometerKm } = {}) => ({
  make,
  model,
  carClass,
  fuel,
  regNo,
  year: String(year ?? ''),
  odometerKm: String(odometerKm ?? ''),
});

function CarForm({ car }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [source, setSource] = useState(!car ? 'search' : car.carModelId ? 'listed' : 'unlisted');
  const form = useForm(carForm, { defaultValues: formValues(car) });
  const leave = useLeaveGuard(form.formState.isDirty);
  const send = useCorrection(useSaveCar(car?.id).mutateAsync);

  const save = form.submit(async (values) => {
    const saved = await send(values);
    if (!saved) return;
    toast(t('garage.form.saved', { car: saved.model }));
    leave();
  });

  return (
    <Screen
      title={t(car ? 'garage.form.editTitle' : 'garage.addYours')}
      footer={
        source === 'search' ? null : (
          <>
            <ErrorBanner error={form.failure} />
            <Button large title={t('garage.form.save')} busy={form.busy} onPress={save} />
          </>
        )
      }
    >
      <ModelFields form={form} source={source} onSourceChange={setSource}>
        <FormField
          control={form.control}
          name="regNo"
          label={t('garage.form.regNo')}
          placeholder={t('garage.form.regNoExample')}
          keypad="code"
        />
        <Row align="start" gap="md">
          <FormField
            control={form.control}
            name="year"
            label={t('garage.form.year')}
            keypad="number"
            maxLength={4}
            flex
          />
          <FormField
            control={form.control}
            name="odometerKm"
            label={t('garage.odometer.title')}
            suffix={t('garage.kmUnit')}
            keypad="number"
            onSubmitEditing={save}
            flex={1.5}
          />
        </Row>
      </ModelFields>
    </Screen>
  );
}
