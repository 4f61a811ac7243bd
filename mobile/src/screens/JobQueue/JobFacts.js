import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../components';
import { carName, dotted, useJobTime } from './job-words';

export function FactLine({ icon, color, children }) {
  return (
    <Row align="start">
      <Icon name={icon} size={20} color={color ?? 'muted'} />
      <Text color={color} flex>
        {children}
      </Text>
    </Row>
  );
}

/** When, where, which car and what to bring. */
export function JobFacts({ job }) {
  const { t } = useTranslation();
  const jobTime = useJobTime();
  const { car, address, offer, parts, service } = job;
  const distance = offer?.distanceKm != null && t('jobQueue.away', { km: offer.distanceKm.toFixed(1) });
  const toBring = parts.map(({ name, quantity }) => (quantity === 1 ? name : `${name} × ${quantity}`));
  return (
    <Stack gap="sm">
      <FactLine icon={job.timing === 'slot' ? 'calendar-clock-outline' : 'lightning-bolt-outline'}>
        {dotted(jobTime(job), t('jobQueue.takes', { count: service.durationMin }))}
      </FactLine>
      <FactLine icon="map-marker-outline">{dotted(address.text ?? address.area, distance)}</FactLine>
      <FactLine icon="car-outline">
        {dotted(`${carName(car)} ${car.year}`, t(`garage.fuels.${car.fuel}`), car.regNo)}
      </FactLine>
      {job.mode === 'pickup' ? <FactLine icon="car-arrow-right">{t('jobQueue.pickup')}</FactLine> : null}
      {toBring.length > 0 ? (
        <FactLine icon="toolbox-outline">{t('jobQueue.bring', { parts: toBring.join(', ') })}</FactLine>
      ) : null}
    </Stack>
  );
}
