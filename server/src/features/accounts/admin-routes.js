import { reason } from '@doorstep/core/fields';
import { newAdmin } from '@doorstep/core/inputs/operations';
import * as z from 'zod';
import { ADMIN } from '../../platform/http/access.js';
import { listOf } from '../../platform/http/answers.js';
import { allAdmins, makeAdmin, removeAdmin } from './admins.js';
import { userAnswer } from './users.js';

const adminAnswer = userAnswer.pick({ id: true, name: true, phone: true, role: true });

export default [
  {
    method: 'GET',
    url: '/admin/admins',
    summary: 'List admins',
    access: ADMIN,
    answer: listOf(adminAnswer),
    handle: async (ctx) => ({ items: await allAdmins(ctx).execute() }),
  },
  {
    method: 'POST',
    url: '/admin/admins',
    summary: 'Add an admin',
    access: ADMIN,
    body: newAdmin,
    answer: adminAnswer,
    handle: (ctx, { body }) => makeAdmin(ctx, body),
  },
  {
    method: 'POST',
    url: '/admin/admins/:id/remove',
    summary: 'Remove an admin',
    access: ADMIN,
    body: z.object({ reason }),
    answer: adminAnswer,
    handle: (ctx, { params }) => removeAdmin(ctx, params.id),
  },
];
