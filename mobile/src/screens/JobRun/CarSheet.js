import { carForm } from '@doorstep/core/inputs/approvals';
import { MAX_PHOTOS } from '@doorstep/core/items';
import { FUEL_LEVELS, readingDoubt } from '@doorstep/core/job-sheet';
import { formatKilometres } from '@doorstep/core/odometer';
import { parseKilometres } from '@doorstep/core/typed-numbers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormCheckbox, FormChips, FormField, FormPhotoPicker, Sheet } from '../../components';
import { useDraftForm } from '../../forms/useDraftForm';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { isHandover } from './next-step';
import { SendButton } from './SendButton';

const BLANK = { handoverCode: '', odometerKm: '', dashboardDead: false, fuelLevel: null, photoIds: [], notes: '' };

/** Takes the car from its owner, or gives it back, with a note of its state. */
export function CarSheet({ booking, step, onSend, onClose }) {
  const { t } = useTranslation();
  const isTaking = isHandover(booking, step);
  const isPickup = booking.mode === 'pickup';
  const needsCode = isTaking && !booking.handoverWaived;
  const form = useDraftForm(`${booking.id} ${step}`, carForm({ needsCode, needsFuel: isPickup }), BLANK);
  const { control } = form;
  const [dashboardDead, photoIds] = useWatch({ control, name: ['dashboardDead', 'photoIds'] });
  const lacksPhotos = isPickup && photoIds.length === 0;

  const send = form.submit(({ handoverCode, odometerKm, fuelLevel, notes }) =>
    onSend({ handoverCode, odometerKm, report: { fuelLevel, photoIds, notes } }),
  );

  return (
    <Sheet
      title={t(`jobRun.step.${step}`)}
      note={`${carName(booking.car)} · ${booking.car.regNo}`}
      onClose={onClose}
      footer={<SendButton form={form} title={t(isTaking ? 'jobRun.car.take' : 'jobRun.car.give')} onPress={send} />}
    >
      {needsCode ? (
        <FormField
          control={control}
          name="handoverCode"
          label={t('jobRun.car.code')}
          hint={t('jobRun.car.codeHint')}
          icon="key-outline"
          keypad="number"
          autoComplete="off"
        />
      ) : null}
      {isTaking && !needsCode ? <Banner message={t('jobRun.car.waived')} /> : null}
      {dashboardDead ? null : <Dials booking={booking} control={control} isTaking={isTaking} />}
      <FormCheckbox
        control={control}
        name="dashboardDead"
        label={t('jobRun.car.dead')}
        note={t('jobRun.car.deadNote')}
      />
      <FormPhotoPicker
        control={control}
        name="photoIds"
        label={t('jobRun.car.photos')}
        hint={t(lacksPhotos ? 'jobRun.car.photosNeeded' : 'jobRun.car.photosHint')}
        max={MAX_PHOTOS}
      />
      <FormField control={control} name="notes" label={t('jobRun.car.notes')} />
    </Sheet>
  );
}

function Dials({ booking, control, isTaking }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const typedKm = parseKilometres(useWatch({ control, name: 'odometerKm' }));
  const { lastOdometer, atHandover } = booking;
  const lastKm = (isTaking ? lastOdometer?.km : atHandover?.odometerKm) ?? null;

  const doubt = readingDoubt(typedKm, lastKm);

  function lastReading() {
    if (lastKm === null) return undefined;
    const km = formatKilometres(lastKm);
    return isTaking
      ? t('jobRun.car.last', { km, date: date(lastOdometer.recordedAt) })
      : t('jobRun.car.atPickup', { km });
  }

  return (
    <>
      <FormField
        control={control}
        name="odometerKm"
        label={t('jobReport.condition.odometer')}
        hint={lastReading()}
        icon="speedometer"
        suffix={t('jobRun.car.km')}
        keypad="number"
      />
      {doubt ? <Banner tone="warning" message={t(`jobRun.car.${doubt}`)} /> : null}
      {booking.mode === 'pickup' ? (
        <FormChips
          control={control}
          name="fuelLevel"
          label={t(booking.car.fuel === 'ev' ? 'jobReport.condition.charge' : 'jobReport.condition.fuel')}
          options={FUEL_LEVELS.map((value) => ({ value, label: t(`jobReport.level.${value}`) }))}
        />
      ) : null}
    </>
  );
}
