/**
 * The timing to show as chosen: the customer's own `choice`, else the earliest on offer.
 * A choice that is no longer on offer is `lost`. It is never swapped for another behind their back.
 */
export function resolveTiming({ choice, instant, slots }) {
  const open = slots.filter((slot) => slot.selectable);
  const timing = choice?.timing ?? (instant.available && !instant.allBusy ? 'instant' : 'slot');
  if (timing === 'instant') return instant.available ? { timing } : { timing: 'slot', lost: 'instant' };
  if (!choice?.slotId) return { timing, slotId: open[0]?.id };
  return open.some(({ id }) => id === choice.slotId) ? { timing, slotId: choice.slotId } : { timing, lost: 'slot' };
}
