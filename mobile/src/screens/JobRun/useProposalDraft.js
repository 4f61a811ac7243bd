import { parseRupees } from '@doorstep/core/typed-numbers';
import { useEffect } from 'react';
import { useDraft } from '../../queries/drafts';

const isMadeFrom = (draft) => (item) =>
  !draft.earlierIds?.includes(item.id) && item.name === draft.name.trim() && item.price === parseRupees(draft.price);

/**
 * The unsent proposal, or the unsent alternative to `rival`. One that reached the server, though its answer was lost,
 * is dropped: after a restart it would be sent as new, and the owner asked to pay for it twice.
 */
export function useProposalDraft(booking, rival) {
  const draftName = `${booking.id} proposal ${rival?.id ?? 'new'}`;
  const [draft, setDraft] = useDraft(draftName);
  const hasArrived = Boolean(draft) && booking.items.some(isMadeFrom(draft));
  useEffect(() => {
    if (hasArrived) setDraft(null);
  }, [hasArrived, setDraft]);
  return { draftName, draft: hasArrived ? null : draft, setDraft };
}
