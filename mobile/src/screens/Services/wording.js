import { useTranslation } from 'react-i18next';

/** 150 → 2 h 30 min */
export function useDuration() {
  const { t } = useTranslation();
  return (total) => {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return [hours && t('services.hours', { count: hours }), minutes && t('services.minutes', { minutes })]
      .filter(Boolean)
      .join(' ');
  };
}

/** Bosch · Aftermarket · 6-month warranty */
export function usePartFacts() {
  const { t } = useTranslation();
  return ({ brand, grade, warrantyMonths }) =>
    [brand, t(`services.grades.${grade}`), warrantyMonths && t('services.warranty', { months: warrantyMonths })]
      .filter(Boolean)
      .join(' · ');
}

/** What a service costs at least, for someone who has not added a car. */
export const lowestPrice = (service) => Math.min(...Object.values(service.prices));
