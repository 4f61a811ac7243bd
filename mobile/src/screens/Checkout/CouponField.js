import { bestCoupons } from '@doorstep/core/quote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, ListRow } from '../../components';
import { useCoupons } from '../../queries/coupons';
import { useCouponCheck } from '../../queries/quotes';
import { useCouponTerms } from '../Offers/coupon-terms';

const OFFERS_SHOWN = 3;

/** `problem` is why a coupon that had been applied came off again. */
export function CouponField({ order, lines, problem, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const check = useCouponCheck(order);
  const offers = bestCoupons(lines.labour + lines.pickupFee, useCoupons().items ?? []);
  const termsOf = useCouponTerms();

  function type(text) {
    check.reset();
    setTyped(text);
  }
  function apply(text) {
    const code = text.trim().toUpperCase();
    setTyped(code);
    if (code) check.mutate(code, { onSuccess: () => onChange(code) });
  }
  function remove() {
    type('');
    onChange(null);
  }

  if (order.couponCode) {
    return (
      <ListRow
        bare
        icon="ticket-confirmation-outline"
        tone="success"
        title={t('checkout.coupon.applied', { code: order.couponCode })}
        trailing={<Button small variant="ghost" title={t('checkout.coupon.remove')} onPress={remove} />}
      />
    );
  }
  return (
    <>
      <Field
        label={t('checkout.coupon.label')}
        icon="ticket-percent-outline"
        keypad="code"
        maxLength={40}
        value={typed}
        onChange={type}
        onSubmitEditing={() => apply(typed)}
        error={(check.error ?? problem)?.message}
        trailing={
          <Button
            small
            variant="ghost"
            title={t('checkout.coupon.apply')}
            busy={check.isPending}
            disabled={!typed.trim()}
            onPress={() => apply(typed)}
          />
        }
      />
      {offers.slice(0, OFFERS_SHOWN).map((coupon) => (
        <ListRow
          key={coupon.id}
          bare
          title={`${coupon.code} · ${termsOf(coupon).saving}`}
          note={termsOf(coupon).conditions}
          trailing={
            <Button
              small
              variant="tinted"
              title={t('checkout.coupon.use')}
              label={t('checkout.coupon.useNamed', { code: coupon.code })}
              disabled={check.isPending}
              onPress={() => apply(coupon.code)}
            />
          }
        />
      ))}
    </>
  );
}
