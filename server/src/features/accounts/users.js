import * as z from 'zod';
import { insertRow } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';
import { readableCode } from '../../platform/ids.js';
import { keyedHash } from '../../platform/secrets.js';

export const userAnswer = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  role: z.enum(['customer', 'mechanic', 'admin']),
  language: z.string(),
  cityId: z.string().nullable(),
  defaultCarId: z.string().nullable(),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  rewardBalance: z.int(),
  createdAt: isoTime,
});

export const hashPhone = (ctx, phone) => keyedHash(ctx, `phone:${phone}`);

export const findUserByPhone = (ctx, phone) =>
  ctx.db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();

export const createUser = (ctx, details) =>
  insertRow(ctx, 'users', {
    role: 'customer',
    language: ctx.language,
    phoneHash: hashPhone(ctx, details.phone),
    referralCode: readableCode(8),
    createdAt: ctx.now,
    ...details,
  });
