import { useTranslation } from 'react-i18next';
import { useCityTime } from '../../i18n/times';

/** Gives a function from a job to its slot, or to when an Instant job was booked. */
export function useJobTime() {
  const { t } = useTranslation();
  const { slot, ago } = useCityTime();
  return (job) =>
    job.timing === 'slot' ? slot(job.slotStart, job.slotEnd) : t('jobQueue.instantBooked', { ago: ago(job.createdAt) });
}
