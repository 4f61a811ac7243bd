import { optionalText } from '@doorstep/core/fields';
import { itemChange, newItem } from '@doorstep/core/inputs/approvals';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { MECHANIC, SIGNED_IN } from '../../platform/http/access.js';
import { lockBooking, partIn } from '../bookings/records.js';
import { itemAnswer, viewItem } from './booking-section.js';
import { decide } from './decide.js';
import { lockItem } from './items.js';
import { markNotFitted, propose, revise, withdraw } from './propose.js';

// Who may ask for what. An admin may read an item and never change it.
const CHANGES = {
  owner: { approved: decide, declined: decide },
  mechanic: { withdrawn: withdraw, revised: revise },
};

export default [
  {
    method: 'POST',
    url: '/bookings/:id/items',
    summary: 'Propose a part or extra work',
    access: MECHANIC,
    body: newItem,
    answer: itemAnswer,
    handle: async (ctx, { params, body }) =>
      viewItem(await propose(ctx, await lockBooking(ctx, params.id, ['mechanic']), body)),
  },
  {
    method: 'PATCH',
    url: '/items/:id',
    summary: 'Decide an item as its owner, or confirm, revise or withdraw it as the mechanic',
    access: SIGNED_IN,
    body: itemChange,
    answer: itemAnswer,
    async handle(ctx, { params, body }) {
      const held = await lockItem(ctx, params.id, ['owner', 'mechanic']);
      const change = CHANGES[partIn(held.booking, ctx.user)][body.approval ?? 'revised'];
      if (!change) throw new Refusal('wrong_role');
      return viewItem(await change(ctx, held, body));
    },
  },
  {
    method: 'POST',
    url: '/items/:id/not-fitted',
    summary: 'Take an approved item off the bill',
    access: MECHANIC,
    body: z.object({ reason: optionalText(300) }),
    answer: itemAnswer,
    handle: async (ctx, { params, body }) =>
      viewItem(await markNotFitted(ctx, await lockItem(ctx, params.id, ['mechanic']), body.reason)),
  },
];
