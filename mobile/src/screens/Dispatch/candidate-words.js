import { endOfCityDay, toMillis } from '@doorstep/core/city-time';
import { useTranslation } from 'react-i18next';
import { useCityTime } from '../../i18n/times';
import { serverNow } from '../../services/server-clock';

/** The matcher's reasons as sentences. */
export function useCandidateWords() {
  const { t } = useTranslation();
  const { time } = useCityTime();

  function freeTime(from, until) {
    const shape = from ? (until ? 'freeBetween' : 'freeFrom') : until ? 'freeUntil' : 'free';
    return t(`dispatch.why.${shape}`, { from: from && time(from), until: until && time(until) });
  }

  return {
    /** 2.1 km, free until 2:00 pm, 2 jobs today */
    why: ({ distanceKm, busyUntil, freeUntil, jobsThatDay, arriveAt }) =>
      [
        distanceKm === null ? t('dispatch.why.noPosition') : t('dispatch.why.km', { km: distanceKm.toFixed(1) }),
        freeTime(busyUntil, freeUntil),
        t(toMillis(arriveAt) <= endOfCityDay(serverNow()) ? 'dispatch.why.jobsToday' : 'dispatch.why.jobs', {
          count: jobsThatDay,
        }),
      ].join(', '),

    whyNot({ reason, until, arriveAt }) {
      const at = until ?? arriveAt;
      return t(`dispatch.whyNot.${reason}`, { time: at && time(at) });
    },
  };
}
