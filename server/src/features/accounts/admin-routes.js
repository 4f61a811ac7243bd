import { reason } from '@doorstep/core/fields';
import { newAdmin } from '@doorstep/core/inputs/operations';
import * as z from 'zod';
import { pageOf } from '../../platform/database/rows.js';
import { ADMIN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { allAdmins, makeAdmin, removeAdmin } from './admins.js';
import { userAnswer } from './users.js';

const adminAnswer = userAnswer.pick({ id: true, name: true, phone: true, role: true });

export default [
  {
    method: 'GET',
    url: '/admin/admins',
    summary: 'List admins',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(adminAnswer),
    handle: (ctx, { query }) => pageOf(allAdmins(ctx), query.cursor),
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
