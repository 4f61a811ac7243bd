import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { AmountRow, Banner, Card, Divider } from '../../components';

/** What the owner agrees to by confirming. Parts are never among these lines. */
export function QuoteLines({ lines, couponCode, labourSeen, isSample }) {
  const { t } = useTranslation();
  const { labour, pickupFee, discount, rewardUsed, total } = lines;
  return (
    <Card>
      {labourSeen !== null && labourSeen !== labour ? (
        <Banner
          tone="warning"
          message={t('checkout.labourChanged', { was: formatMoney(labourSeen), now: formatMoney(labour) })}
        />
      ) : null}
      <AmountRow
        label={t('checkout.labour')}
        note={t(isSample ? 'services.samplePrice' : 'services.fixedPrice')}
        amount={labour}
      />
      {pickupFee > 0 ? <AmountRow label={t('checkout.pickup')} amount={pickupFee} /> : null}
      {discount > 0 ? <AmountRow label={t('checkout.discount')} note={couponCode} amount={-discount} /> : null}
      {rewardUsed > 0 ? <AmountRow label={t('checkout.rewards')} amount={-rewardUsed} /> : null}
      <Divider />
      <AmountRow total label={t('checkout.total')} note={t('checkout.totalNote')} amount={total} />
    </Card>
  );
}
