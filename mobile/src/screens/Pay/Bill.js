import { isBilled } from '@doorstep/core/balance';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider } from '../../components';
import { useCityTime } from '../../i18n/times';

function Charges({ booking }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const { labour, pickupFee, discount, rewardUsed, couponCode } = booking;
  return (
    <>
      <AmountRow label={t('pay.bill.labour')} note={booking.service.name} amount={labour} />
      {pickupFee > 0 ? <AmountRow label={t('pay.bill.pickup')} amount={pickupFee} /> : null}
      {booking.items.filter(isBilled).map(({ id, name, price, decidedAt }) => (
        <AmountRow
          key={id}
          label={name}
          note={t('pay.bill.approved', { at: times.dayTime(decidedAt) })}
          amount={price}
        />
      ))}
      {discount > 0 ? <AmountRow label={t('pay.bill.coupon', { code: couponCode })} amount={-discount} /> : null}
      {rewardUsed > 0 ? <AmountRow label={t('pay.bill.rewards')} amount={-rewardUsed} /> : null}
      <Divider />
      <AmountRow total label={t('pay.bill.total')} amount={booking.total} />
    </>
  );
}

/** What was charged, then each thing that stands between that and what is due. */
export function Bill({ booking }) {
  const { t } = useTranslation();
  const { status, fee, total, received, refunded, due } = booking;
  const cancelled = status === 'cancelled';
  const credit = Math.min(booking.credit, cancelled ? fee : total);
  return (
    <Card>
      {cancelled ? <AmountRow label={t('pay.bill.fee')} amount={fee} /> : <Charges booking={booking} />}
      {credit > 0 ? <AmountRow label={t('pay.bill.credit')} amount={-credit} /> : null}
      {received > 0 ? <AmountRow label={t('pay.bill.paid')} amount={-received} /> : null}
      {refunded > 0 ? <AmountRow label={t('pay.bill.refunded')} amount={refunded} /> : null}
      {credit > 0 || received > 0 ? (
        <>
          <Divider />
          <AmountRow total label={t('pay.bill.due')} amount={due} />
        </>
      ) : null}
    </Card>
  );
}
