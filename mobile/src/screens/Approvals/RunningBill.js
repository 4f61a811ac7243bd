import { isFinished } from '@doorstep/core/booking-status';
import { isPending, mostStillToAdd } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { Bill } from '../Pay/Bill';

/** The bill while it can still grow, with the most that the undecided items could add. */
export function RunningBill({ booking }) {
  const { t } = useTranslation();
  if (booking.status === 'cancelled') return null;
  const { items } = booking;
  return (
    <Section
      title={t(isFinished(booking) ? 'approvals.bill.final' : 'approvals.bill.title')}
      note={items.some(isPending) && t('approvals.bill.pending', { most: formatMoney(mostStillToAdd(items)) })}
    >
      <Bill booking={booking} />
    </Section>
  );
}
