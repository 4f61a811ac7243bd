import { useTranslation } from 'react-i18next';
import { useCityTime } from '../../i18n/times';

/** A booking's slot, or the time at which an Instant one was made. */
export function useWhen() {
  const { t } = useTranslation();
  const times = useCityTime();
  return ({ slotStart, slotEnd, createdAt }) =>
    slotStart ? times.slot(slotStart, slotEnd) : t('bookings.instantAt', { time: times.dayTime(createdAt) });
}
