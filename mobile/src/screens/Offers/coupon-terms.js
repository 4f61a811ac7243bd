import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { useCityTime } from '../../i18n/times';

/** Puts a coupon into words: `{saving: '10% off, up to ₹100', conditions: 'On orders of ₹999 or more · Until …'}`. */
export function useCouponTerms() {
  const { t } = useTranslation();
  const times = useCityTime();

  function saving({ type, value, maxDiscount }) {
    if (type === 'flat') return t('offers.terms.flat', { amount: formatMoney(value) });
    if (maxDiscount === null) return t('offers.terms.percent', { value });
    return t('offers.terms.capped', { value, amount: formatMoney(maxDiscount) });
  }

  return (coupon) => ({
    saving: saving(coupon),
    conditions: [
      coupon.minOrder > 0 && t('offers.terms.minOrder', { amount: formatMoney(coupon.minOrder) }),
      t('offers.terms.uses', { count: coupon.perUserLimit }),
      t('offers.terms.until', { date: times.date(coupon.validTo) }),
    ]
      .filter(Boolean)
      .join(' · '),
  });
}
