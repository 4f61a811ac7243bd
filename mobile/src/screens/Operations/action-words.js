import { startOfCityDate } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';

/** An admin's action as `{title, facts}`. The facts are those that a person reads for; the API has all that was sent. */
export function useActionWords() {
  const { t } = useTranslation();
  const when = useCityTime();
  const worded = (key) => (value) => t(`audit.facts.${key}`, { value });
  const onOrOff = (key) => (value) => t(`audit.facts.${key}.${value}`);
  const price = ([carClass, paise]) =>
    `${t(`garage.classes.${carClass}`)} ${paise === null ? t('catalogue.notOffered') : formatMoney(paise)}`;

  const wordings = {
    amount: formatMoney,
    bankReference: String,
    reference: String,
    file: String,
    upiId: String,
    gstin: String,
    date: (date) => when.date(startOfCityDate(date)),
    until: (date) => worded('until')(when.date(startOfCityDate(date))),
    slotStart: when.dayTime,
    capacity: worded('capacity'),
    radiusKm: worded('radiusKm'),
    changes: worded('changes'),
    licenceExpiresAt: (time) => worded('licenceExpiresAt')(when.date(time)),
    prices: (prices) => Object.entries(prices).map(price).join(', '),
    active: onOrOff('active'),
    autoDispatch: onOrOff('autoDispatch'),
    overrule: (did) => did && t('audit.facts.overrule'),
    noShow: (did) => did && t('audit.facts.noShow'),
  };

  return ({ action, detail, mechanicName }) => ({
    title: t(`audit.actions.${action}`, { defaultValue: action }),
    facts: dotted(
      mechanicName,
      ...Object.entries(wordings).map(([key, word]) => detail[key] != null && word(detail[key])),
    ),
  });
}
