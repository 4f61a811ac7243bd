import { id, reason } from '@doorstep/core/fields';
import { rescheduling, statusChange } from '@doorstep/core/inputs/bookings';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { ADMIN, CUSTOMER, SIGNED_IN } from '../../platform/http/access.js';
import { lockBooking, partIn } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { advance } from './advance.js';
import { cancelAsAdmin, cancelAsOwner } from './cancel.js';
import { waiveHandover } from './handover.js';
import { reschedule, rescheduleAsAdmin } from './reschedule.js';

const MECHANIC_STEPS = ['en_route', 'arrived', 'picked_up', 'in_progress', 'dropped', 'completed'];

// Who may ask for which status. Only the server sets `paid`, and only an accepted offer sets `assigned`.
const MOVES = {
  owner: { cancelled: cancelAsOwner },
  admin: { cancelled: cancelAsAdmin },
  mechanic: Object.fromEntries(MECHANIC_STEPS.map((status) => [status, advance])),
};

export default [
  {
    method: 'PATCH',
    url: '/bookings/:id/status',
    summary: 'Change a booking’s status',
    access: SIGNED_IN,
    audited: true,
    body: statusChange,
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id);
      const move = MOVES[partIn(booking, ctx.user)][body.status];
      if (!move) throw new Refusal('wrong_role');
      const outcome = await move(ctx, booking, body);
      return outcome instanceof Refusal ? outcome : viewBooking(ctx, outcome);
    },
  },
  {
    method: 'POST',
    url: '/bookings/:id/reschedule',
    summary: 'Move a booking to another slot',
    access: CUSTOMER,
    body: rescheduling,
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id, ['owner']);
      return viewBooking(ctx, await reschedule(ctx, booking, body.slotId));
    },
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/reschedule',
    summary: 'Move a booking to another slot for its customer',
    access: ADMIN,
    body: z.object({ slotId: id.optional(), reason }),
    answer: bookingAnswer,
    recordAs: ({ slotStart }) => ({ slotStart }),
    async handle(ctx, { params, body }) {
      return viewBooking(ctx, await rescheduleAsAdmin(ctx, await lockBooking(ctx, params.id), body.slotId));
    },
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/waive-handover',
    summary: 'Waive the handover code',
    access: ADMIN,
    body: z.object({ reason }),
    answer: bookingAnswer,
    handle: async (ctx, { params }) => viewBooking(ctx, await waiveHandover(ctx, await lockBooking(ctx, params.id))),
  },
];
