import { cityServing } from '@doorstep/core/geo';
import { ADDRESS_LABELS, newAddress } from '@doorstep/core/inputs/bookings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, CityMap, ErrorBanner, FormChips, FormField, Labelled, Sheet } from '../../components';
import { useForm } from '../../forms/useForm';
import { useAddresses, useSaveAddress } from '../../queries/addresses';
import { useCities } from '../../queries/cities';
import { useMe } from '../../queries/me';
import { useLocate } from '../../queries/position';
import { ADDRESS_ICONS } from './address-icons';

/** A new or given address: a pin, typed text and access notes. Mount it to open it. `onSaved` gets the address. */
export function AddressSheet({ address, onSaved, onClose }) {
  const { t } = useTranslation();
  const { cityId } = useMe();
  const cities = useCities().data?.items;
  const saving = useSaveAddress(address?.id);
  const others = useAddresses().data?.items ?? [];
  const freeLabel = ADDRESS_LABELS.find((name) => !others.some((other) => other.label === name)) ?? 'other';
  const { label = freeLabel, text = '', notes, lat: savedLat = null, lng: savedLng = null } = address ?? {};
  const form = useForm(newAddress, {
    defaultValues: { label, text, notes: notes ?? '', lat: savedLat, lng: savedLng },
  });
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const pin = lat === null ? null : { lat, lng };
  const pinCity = pin && cities && cityServing(cities, pin);
  const isOutside = Boolean(pin && cities && !pinCity);

  function placePin(point) {
    form.setValue('lat', point.lat, { shouldDirty: true, shouldValidate: true });
    form.setValue('lng', point.lng);
  }
  const locate = useLocate(placePin);
  const save = form.submit(async (values) => onSaved(await saving.mutateAsync(values)));

  function pinProblem() {
    if (isOutside) return t('booking.address.outside');
    if (pin) return undefined;
    return form.formState.errors.lat && t('booking.address.pinNeeded');
  }

  return (
    <Sheet
      title={t(address ? 'garage.addresses.editTitle' : 'booking.address.new')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button large title={t('booking.address.save')} busy={form.busy} disabled={isOutside} onPress={save} />
        </>
      }
    >
      <Labelled hint={t(pin ? 'booking.address.pinPlaced' : 'booking.address.pinHint')} error={pinProblem()}>
        {/* A tap on the whole city is only roughly right, so the first pin opens a closer map around it. */}
        <CityMap
          key={pin ? 'street' : 'city'}
          spanKm={pin ? 3 : 14}
          cityId={pinCity?.id ?? cityId}
          label={t('booking.address.map')}
          height={220}
          pin={pin}
          onPinChange={placePin}
        />
      </Labelled>
      <Labelled error={!pin && locate.error?.message}>
        <Button
          small
          variant="tinted"
          icon="crosshairs-gps"
          title={t('common.position.use')}
          busy={locate.isPending}
          onPress={() => locate.mutate()}
        />
      </Labelled>
      <FormField
        control={form.control}
        name="text"
        label={t('booking.address.text')}
        placeholder={t('booking.address.textExample')}
        autoComplete="street-address"
        multiline
      />
      <FormField
        control={form.control}
        name="notes"
        label={t('booking.address.notes')}
        placeholder={t('booking.address.notesExample')}
      />
      <FormChips
        control={form.control}
        name="label"
        label={t('booking.address.saveAs')}
        options={ADDRESS_LABELS.map((value) => ({
          value,
          label: t(`booking.address.labels.${value}`),
          icon: ADDRESS_ICONS[value],
        }))}
      />
    </Sheet>
  );
}
