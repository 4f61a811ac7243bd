import { awaitsOwner, choicesIn } from '@doorstep/core/items';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { ApprovalCard } from './ApprovalCard';
import { useSteady } from './useSteady';

/** A card for each decision that the mechanic is waiting on. */
export function OwnerApprovals({ booking }) {
  const { t } = useTranslation();
  const waiting = booking.items.filter(awaitsOwner);
  const choices = choicesIn(waiting);
  const steady = useSteady(String(waiting.map(({ id, version }) => [id, version])));
  if (choices.length === 0) return null;
  return (
    <Section title={t('approvals.waiting.title', { count: choices.length })} note={t('approvals.waiting.note')}>
      {choices.map((options) => (
        <ApprovalCard key={options[0].choiceId} booking={booking} options={options} steady={steady} />
      ))}
    </Section>
  );
}
