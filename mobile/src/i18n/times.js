import { cityWallClock, DAY, HOUR, MINUTE, SECOND, startOfCityDay, toMillis } from '@doorstep/core/city-time';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../services/server-clock';

const LOCALES = { en: enIN, hi };
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const AGE_UNITS = { days: DAY, hours: HOUR, minutes: MINUTE, seconds: SECOND };

/** Formatters for ISO text or epoch ms. They show the city's clock, whatever the phone's zone. */
export function useCityTime() {
  const { t, i18n } = useTranslation();
  const locale = LOCALES[i18n.language];

  return useMemo(() => {
    const show = (at, pattern) => format(cityWallClock(at), pattern, { locale });
    // Hindi speakers write am and pm too. The locale's own words for them are bookish.
    const clock = (at, pattern) => format(cityWallClock(at), pattern);
    // The space before am or pm never breaks a line.
    const time = (at) => clock(at, 'h:mm\u00a0aaa');
    const day = (at) => {
      const near = NEAR_DAYS[(startOfCityDay(toMillis(at)) - startOfCityDay(serverNow())) / DAY];
      return near ? t(`common.time.${near}`) : show(at, 'EEE, d MMM');
    };
    const hour = (at) => clock(at, 'h\u00a0aaa');
    const hours = (start, end) => `${hour(start)} – ${hour(end)}`;
    return {
      /** Any date-fns pattern. */
      show,
      /** 10:05 am */
      time,
      /** Today, or Wed, 9 Jan */
      day,
      /** 9 Jan 2030 */
      date: (at) => show(at, 'd MMM yyyy'),
      /** Today, 10:05 am */
      dayTime: (at) => `${day(at)}, ${time(at)}`,
      /** 10 am */
      hour,
      /** 10 am – 12 pm */
      hours,
      /** Today, 10 am – 12 pm */
      slot: (start, end) => `${day(start)}, ${hours(start, end)}`,
      /** 4 min ago */
      ago(at, now = serverNow()) {
        const age = now - toMillis(at);
        const unit = Object.keys(AGE_UNITS).find((name) => age >= AGE_UNITS[name]);
        return unit ? t(`common.time.${unit}Ago`, { count: Math.floor(age / AGE_UNITS[unit]) }) : t('common.time.now');
      },
    };
  }, [t, locale]);
}
