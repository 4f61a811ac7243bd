import { isPending } from '@doorstep/core/items';
import { announce, rebill, recordChange, refuseUnlessCurrent } from './items.js';

/** The owner's decision on the version that they saw. It is the only thing that can raise a total. */
export async function decide(ctx, { booking, item, items }, { approval, version }) {
  refuseUnlessCurrent(item, version);
  const decided = await recordChange(ctx, item, approval, { approval, decidedAt: ctx.now });
  if (booking.mechanicId) await announce(ctx, booking, booking.mechanicId, approval, item);
  if (approval === 'declined') return decided;

  const alternatives = items.filter((other) => other !== item && other.choiceId === item.choiceId && isPending(other));
  for (const other of alternatives) await recordChange(ctx, other, 'passed_over', { approval: 'withdrawn' });
  await rebill(ctx, booking);
  return decided;
}
