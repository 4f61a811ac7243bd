import { aboveList } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/phrases';
import { usePartFacts } from '../Services/wording';

export const standingLook = {
  estimated: { tone: 'neutral', icon: 'clipboard-text-outline' },
  waiting: { tone: 'accent', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-circle-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  passed_over: { tone: 'neutral', icon: 'swap-horizontal' },
  not_fitted: { tone: 'warning', icon: 'minus-circle-outline' },
};

export const urgencyLook = {
  safety: { tone: 'danger', icon: 'alert-outline' },
  soon: { tone: 'warning', icon: 'clock-outline' },
  optional: { tone: 'neutral', icon: 'information-outline' },
};

/** Short phrases about an item, or about a part in the price book. */
export function useItemWords() {
  const { t } = useTranslation();
  const amount = ({ quantity, unit }) => t(`approvals.unit.${unit ?? 'piece'}`, { count: quantity });
  const partFacts = usePartFacts();
  return {
    /** 3.5 litres · Castrol · Aftermarket · 6-month warranty. It is empty for one piece of a typed item. */
    summary: (item) => dotted(item.quantity && item.quantity !== 1 && amount(item), item.grade && partFacts(item)),
    /** The price against the book's, as a badge's props. Null for extra work, which has no list price. */
    againstList(item) {
      const excess = aboveList(item);
      if (excess === null) return item.kind === 'part' ? { label: t('approvals.list.none'), tone: 'neutral' } : null;
      const gap = formatMoney(Math.abs(excess));
      if (excess > 0) return { label: t('approvals.list.above', { gap }), tone: 'warning', icon: 'arrow-up' };
      return { label: t(excess < 0 ? 'approvals.list.below' : 'approvals.list.at', { gap }), tone: 'success' };
    },
  };
}
