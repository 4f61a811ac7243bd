import { cityDate } from '@doorstep/core/city-time';
import { readingForm } from '@doorstep/core/inputs/garage';
import { formatKilometres } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormDateField, FormField, Sheet } from '../../components';
import { useForm } from '../../forms/useForm';
import { useLogReading } from '../../queries/cars';
import { serverNow } from '../../services/server-clock';
import { useCorrection } from './useCorrection';

export function ReadingSheet({ car, onClose }) {
  const { t } = useTranslation();
  const today = cityDate(serverNow());
  const form = useForm(readingForm, { defaultValues: { km: '', recordedAt: today } });
  return (
    <Sheet
      title={t('garage.odometer.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Save form={form} car={car} onSaved={onClose} />}
    >
      <FormField
        autoFocus
        control={form.control}
        name="km"
        label={t('garage.odometer.reading')}
        hint={car.odometerKm === null ? undefined : t('garage.odometer.last', { km: formatKilometres(car.odometerKm) })}
        suffix={t('garage.kmUnit')}
        keypad="number"
      />
      <FormDateField control={form.control} name="recordedAt" label={t('garage.odometer.date')} max={today} />
    </Sheet>
  );
}

// Inside the sheet, so that its question opens above it.
function Save({ form, car, onSaved }) {
  const { t } = useTranslation();
  const send = useCorrection(useLogReading(car.id).mutateAsync);
  const save = form.submit(async (values) => (await send(values)) && onSaved());
  return (
    <>
      <ErrorBanner error={form.failure} />
      <Button large title={t('garage.odometer.save')} busy={form.busy} onPress={save} />
    </>
  );
}
