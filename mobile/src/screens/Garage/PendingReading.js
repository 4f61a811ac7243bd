import { formatKilometres } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Row } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useDecideReading } from '../../queries/cars';

/** A mechanic's reading that is lower than the log's, and counts only if the owner agrees. */
export function PendingReading({ car }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const reading = car.pendingReading;
  const decision = useDecideReading(reading);
  const answer = (correct) => ({
    small: true,
    busy: decision.isPending && decision.variables === correct,
    disabled: decision.isPending,
    onPress: () => decision.mutate(correct),
  });

  return (
    <Banner
      tone="warning"
      icon="speedometer"
      title={t('garage.odometer.pending.title', { km: formatKilometres(reading.km) })}
      message={t('garage.odometer.pending.message', { date: date(reading.recordedAt) })}
    >
      <ErrorBanner error={decision.error} />
      <Row wrap>
        <Button variant="secondary" title={t('garage.odometer.pending.reject')} {...answer(false)} />
        <Button title={t('garage.odometer.pending.accept')} {...answer(true)} />
      </Row>
    </Banner>
  );
}
