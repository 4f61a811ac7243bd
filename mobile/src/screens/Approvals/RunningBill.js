import { isFinished } from '@doorstep/core/booking-status';
import { isPending, mostStillToAdd } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider, Section, Text } from '../../components';
import { useCityTime } from '../../i18n/times';

/** The quote, then each approved item with the time of its approval. */
export function RunningBill({ booking }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  if (booking.status === 'cancelled') return null;
  const { labour, pickupFee, discount, couponCode, rewardUsed, items, total, credit, received, refunded, due } =
    booking;
  const paid = received - refunded;
  return (
    <Section title={t(isFinished(booking) ? 'approvals.bill.final' : 'approvals.bill.title')}>
      <Card>
        <AmountRow label={t('approvals.bill.labour')} amount={labour} />
        {pickupFee ? <AmountRow label={t('approvals.bill.pickup')} amount={pickupFee} /> : null}
        {discount ? <AmountRow label={t('approvals.bill.coupon', { code: couponCode })} amount={-discount} /> : null}
        {rewardUsed ? <AmountRow label={t('approvals.bill.rewards')} amount={-rewardUsed} /> : null}
        {items
          .filter((item) => item.approval === 'approved')
          .map(({ id, name, price, notFitted, decidedAt }) => (
            <AmountRow
              key={id}
              label={name}
              note={t(notFitted ? 'approvals.bill.notFitted' : 'approvals.bill.approved', { at: dayTime(decidedAt) })}
              amount={price}
              strike={notFitted}
              color={notFitted ? 'muted' : undefined}
            />
          ))}
        <Divider />
        <AmountRow total label={t('approvals.bill.total')} amount={total} />
        {credit ? <AmountRow label={t('approvals.bill.credit')} amount={-credit} /> : null}
        {paid ? <AmountRow label={t('approvals.bill.paid')} amount={paid} /> : null}
        {due && due !== total ? <AmountRow label={t('approvals.bill.due')} amount={due} /> : null}
        {items.some(isPending) ? (
          <Text variant="caption" color="muted">
            {t('approvals.bill.pending', { most: formatMoney(mostStillToAdd(items)) })}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
