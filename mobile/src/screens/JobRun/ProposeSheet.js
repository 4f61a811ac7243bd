import { priceOfQuantity } from '@doorstep/core/items';
import { rupeesText } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirmDiscard } from '../../components';
import { useProposeItem } from '../../queries/items';
import { ItemSheet } from './ItemSheet';
import { PartPicker } from './PartPicker';
import { useProposalDraft } from './useProposalDraft';

/** A form's first values. `subject` says what is being proposed, and is kept with the draft. */
function startWith({ kind, part, name = '' }, rival) {
  const quantity = rival && rival.unit === part?.unit ? rival.quantity : 1;
  return {
    subject: { kind, partId: part?.id, ...(part && { ...part, listUnitPrice: part.unitPrice }) },
    name: part?.name ?? name,
    price: part ? rupeesText(priceOfQuantity(part.unitPrice, quantity)) : '',
    quantity,
    priceReason: '',
    // An alternative answers the same need, so it starts with the same evidence.
    reason: rival?.reason ?? '',
    urgency: rival?.urgency ?? null,
    essential: rival?.essential ?? false,
    photoIds: rival?.photoIds ?? [],
  };
}

/** Picks a part or names the work, then asks for its terms. With a `rival`, it is offered as that item's alternative. */
export function ProposeSheet({ booking, book, rival, onClose }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const propose = useProposeItem(booking.id);
  const { draftName, draft, setDraft } = useProposalDraft(booking, rival);
  const [start, setStart] = useState(draft);
  const title = rival ? t('jobRun.propose.insteadOf', { name: rival.name }) : t('jobRun.items.add');

  if (!start) {
    const pick = (picked) => setStart({ ...startWith(picked, rival), earlierIds: booking.items.map(({ id }) => id) });
    return <PartPicker title={title} booking={booking} book={book} rival={rival} onPick={pick} onClose={onClose} />;
  }

  async function discard() {
    if (draft && !(await confirmDiscard())) return;
    setDraft(null);
    onClose();
  }

  const { kind, partId } = start.subject;
  return (
    <ItemSheet
      title={title}
      subject={start.subject}
      draftName={draftName}
      defaults={start}
      onSend={(terms) => propose.mutateAsync({ ...terms, kind, partId, alternativeTo: rival?.id })}
      onClose={onClose}
    >
      <Button variant="ghost" icon="delete-outline" title={t('jobRun.propose.discard')} onPress={discard} />
    </ItemSheet>
  );
}
