import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useDuration } from '../Services/wording';
import { useJobTime } from './job-words';

function FactLine({ icon, children }) {
  return (
    <Row align="start">
      <Icon name={icon} size={20} color="muted" />
      <Text flex>{children}</Text>
    </Row>
  );
}

/** When, where, which car and for how long. */
export function JobFacts({ job }) {
  const { t } = useTranslation();
  const jobTime = useJobTime();
  const duration = useDuration();
  const { car, address, offer, service } = job;
  const distance = offer?.distanceKm != null && t('jobQueue.away', { km: offer.distanceKm.toFixed(1) });
  const whereAndWhich = (
    <>
      <FactLine icon="map-marker-outline">{dotted(address.text ?? address.area, distance)}</FactLine>
      <FactLine icon="car-outline">
        {dotted(carName(car), t(`garage.fuels.${car.fuel}`), car.regNo ?? car.year)}
      </FactLine>
    </>
  );
  if (job.returnPending) return <Stack gap="sm">{whereAndWhich}</Stack>;
  return (
    <Stack gap="sm">
      <FactLine icon={job.timing === 'slot' ? 'calendar-clock-outline' : 'lightning-bolt-outline'}>
        {jobTime(job)}
      </FactLine>
      {whereAndWhich}
      <FactLine icon="timer-outline">
        {dotted(
          t('jobQueue.takes', { time: duration(service.durationMin) }),
          job.mode === 'pickup' && t('jobQueue.pickup'),
        )}
      </FactLine>
    </Stack>
  );
}

export function PartsToBring({ job: { parts } }) {
  const { t } = useTranslation();
  if (parts.length === 0) return null;
  const names = parts.map(({ name, quantity }) => (quantity === 1 ? name : `${name} × ${quantity}`));
  return <FactLine icon="toolbox-outline">{t('jobQueue.bring', { parts: names.join(', ') })}</FactLine>;
}
