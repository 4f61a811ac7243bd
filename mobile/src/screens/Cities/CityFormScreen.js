import { parseCoordinates, parseRadius, typedCity } from '@doorstep/core/inputs/operations';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CityMap,
  ErrorBanner,
  FormField,
  FormSwitch,
  QueryState,
  Screen,
  useToast,
} from '../../components';
import { preloadMap } from '../../components/map/MapCanvas';
import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useAdminCity, useSaveCity } from '../../queries/city-admin';
import { BackdropSection } from './BackdropSection';

const NEW_CITY = { name: '', radiusKm: 20, active: false, autoDispatch: true };

const coordinatesText = ({ lat, lng }) => `${lat}, ${lng}`;

const asTyped = ({ name, center, radiusKm, active, autoDispatch, gstin, backdropCredit }) => ({
  name,
  center: center ? coordinatesText(center) : '',
  radiusKm: String(radiusKm),
  active,
  autoDispatch,
  gstin: gstin ?? '',
  backdropCredit: backdropCredit ?? '',
});

export default function CityFormScreen({ route: { params: { cityId, name = '' } = {} } }) {
  const { t } = useTranslation();
  const city = useAdminCity(cityId);
  useEffect(() => preloadMap(), []);
  if (!cityId || city.data) return <CityForm city={city.data ?? { ...NEW_CITY, name }} />;
  return (
    <Screen title={t('operations.tools.Cities.title')}>
      <QueryState query={city} />
    </Screen>
  );
}

function CityForm({ city }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saveCity = useSaveCity(city.id);
  const form = useForm(typedCity, { defaultValues: asTyped(city) });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const [typedCenter, typedRadius] = useWatch({ control, name: ['center', 'radiusKm'] });
  const [center, radiusKm] = [parseCoordinates(typedCenter), parseRadius(typedRadius)];

  const save = form.submit(async (values) => {
    await saveCity.mutateAsync(values);
    toast(t('cities.saved', { name: values.name }));
    leave();
  });

  return (
    <Screen
      title={city.id ? city.name : t('cities.add')}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button large title={t('kit.save')} busy={form.busy} onPress={save} />
        </>
      }
    >
      <FormField control={control} name="name" label={t('cities.name')} keypad="name" />
      <FormField
        control={control}
        name="center"
        label={t('cities.center')}
        placeholder="12.9716, 77.5946"
        hint={t('cities.centerHint')}
      />
      <FormField
        control={control}
        name="radiusKm"
        label={t('cities.radius')}
        keypad="decimal"
        suffix={t('cities.km')}
      />
      <CityMap
        cityId={city.id}
        height={300}
        circle={center && radiusKm ? { center, radiusKm } : undefined}
        spanKm={radiusKm ? radiusKm * 2 : undefined}
        pin={center}
        onPinChange={(pin) =>
          form.setValue('center', coordinatesText(pin), { shouldDirty: true, shouldValidate: true })
        }
      />
      <Card>
        <FormSwitch control={control} name="active" {...t('cities.active', { returnObjects: true })} />
        <FormSwitch control={control} name="autoDispatch" {...t('cities.autoDispatch', { returnObjects: true })} />
      </Card>
      <FormField control={control} name="gstin" keypad="code" {...t('cities.gstin', { returnObjects: true })} />
      {city.id ? <BackdropSection city={city} control={control} /> : null}
    </Screen>
  );
}
