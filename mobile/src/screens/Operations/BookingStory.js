import { toMillis } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { statusLook } from '../../theme';
import { useActionWords } from './action-words';

const DECISIONS = { approved: 'success', declined: 'danger', withdrawn: 'neutral' };
const PAYMENT_TONES = { success: 'success', failed: 'danger' };

function eventsOf({ steps, items, payments }, { offers, actions }, t, wordsFor) {
  const item = (kind, { name, price }) => ({
    title: t(`operations.story.${kind}`),
    note: dotted(name, formatMoney(price)),
    icon: 'cog-outline',
  });
  // An admin's offer is recorded both as an offer and as an action, and is told once.
  const isOffer = ({ action }) => action === 'job_offered';
  function offeredBy(at) {
    const action = actions.find((candidate) => isOffer(candidate) && candidate.at === at);
    return action && dotted(action.adminName, action.detail.overrule && t('audit.facts.overrule'));
  }
  const stepTitle = (name, index) =>
    t(name === 'requested' && index > 0 ? 'operations.story.returned' : `kit.status.${name}`);
  return [
    ...steps.map(({ name, at, reason }, index) => ({
      at,
      title: stepTitle(name, index),
      note: reason,
      ...statusLook[name],
    })),
    ...offers.map(({ createdAt, mechanicName, state }) => ({
      at: createdAt,
      title: t('operations.story.offered', { name: mechanicName || t('operations.deletedAccount') }),
      note: dotted(offeredBy(createdAt), t(`operations.story.offers.${state}`)),
      icon: 'send-outline',
      tone: 'accent',
    })),
    ...items
      .filter(({ askedAt }) => askedAt)
      .map((line) => ({ ...item('asked', line), at: line.askedAt, tone: 'accent' })),
    ...items
      .filter(({ decidedAt }) => decidedAt)
      .map((line) => ({ ...item(line.approval, line), at: line.decidedAt, tone: DECISIONS[line.approval] })),
    ...payments.map(({ createdAt, method, amount, status, disputeReason }) => ({
      at: createdAt,
      title: t(`pay.method.${method}`),
      note: dotted(
        formatMoney(amount),
        t(`operations.story.payments.${status}`),
        disputeReason && t('operations.story.disputed', { disputeReason }),
      ),
      icon: 'currency-inr',
      tone: PAYMENT_TONES[status] ?? 'warning',
    })),
    ...actions
      .filter((action) => !isOffer(action))
      .map((action) => ({
        at: action.at,
        title: wordsFor(action).title,
        note: dotted(action.adminName, wordsFor(action).facts, action.reason),
        icon: 'shield-account-outline',
        tone: 'neutral',
      })),
  ].sort((a, b) => toMillis(a.at) - toMillis(b.at));
}

/** Steps, offers, approvals, payments and admins' actions, in the order that they happened. */
export function BookingStory({ booking, records }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const steps = eventsOf(booking, records, t, useActionWords()).map(({ at, note, ...event }) => ({
    ...event,
    note: dotted(when.dayTime(at), note),
  }));
  return (
    <Card>
      <Timeline label={t('operations.story.title')} steps={steps} />
    </Card>
  );
}
