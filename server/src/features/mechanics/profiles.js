import { startOfCityDay } from '@doorstep/core/city-time';
import { coarsen } from '@doorstep/core/positions';
import * as z from 'zod';
import { found, pageOf } from '../../platform/database/rows.js';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { activeJobIdOf } from './duty.js';
import { averageRating } from './ratings.js';
import { mayWork, standingOf, STANDINGS } from './standing.js';

const text = z.string();

export const profileAnswer = z.object({
  userId: text,
  name: text,
  phone: orNull(text),
  cityId: text,
  cityName: text,
  skills: z.array(text),
  photoId: orNull(text),
  idDocumentId: orNull(text),
  idDocumentType: orNull(text),
  licenceId: orNull(text),
  licenceType: orNull(text),
  docs: z.array(text),
  appliedAt: orNull(isoTime),
  verified: z.enum(['pending', 'verified', 'rejected']),
  standing: z.enum(STANDINGS),
  verifiedAt: orNull(isoTime),
  licenceExpiresAt: orNull(isoTime),
  rejectionReason: orNull(text),
  suspended: z.boolean(),
  suspensionReason: orNull(text),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  onDuty: z.boolean(),
  lastLoc: z.object({ lat: z.number(), lng: z.number(), at: isoTime }).nullable(),
  activeJobId: text.nullish(),
});

const profiles = (ctx) =>
  ctx.db
    .selectFrom('mechanics')
    .innerJoin('users', 'users.id', 'mechanics.id')
    .innerJoin('cities', 'cities.id', 'mechanics.cityId')
    .leftJoin('uploads as idDocument', 'idDocument.id', 'mechanics.idDocumentId')
    .leftJoin('uploads as licence', 'licence.id', 'mechanics.licenceId')
    .selectAll('mechanics')
    .select(['users.name', 'users.phone', 'cities.name as cityName'])
    .select(['idDocument.contentType as idDocumentType', 'licence.contentType as licenceType'])
    .where('users.deletedAt', 'is', null);

const toProfile = (mechanic, now) => ({
  ...mechanic,
  userId: mechanic.id,
  docs: [mechanic.idDocumentId, mechanic.licenceId].filter(Boolean),
  standing: standingOf(mechanic, now),
  rating: averageRating(mechanic),
  onDuty: mechanic.onDuty && mayWork(mechanic, now),
  lastLoc: mechanic.onDuty && mechanic.locatedAt ? { ...coarsen(mechanic), at: mechanic.locatedAt } : null,
});

export async function readProfile(ctx, userId) {
  const [mechanic, activeJobId] = await Promise.all([
    profiles(ctx).where('mechanics.id', '=', userId).executeTakeFirst(),
    activeJobIdOf(ctx, userId),
  ]);
  return { ...toProfile(found(mechanic), ctx.now), activeJobId };
}

const isStopped = (where, now) =>
  where.or([
    where('suspended', '=', true),
    where(where.fn.coalesce('licenceExpiresAt', where.val(now)), '<', startOfCityDay(now)),
  ]);

const GROUP_FILTERS = {
  pending: (where) => where('verified', '=', 'pending'),
  working: (where, now) => where('verified', '=', 'verified').and(where.not(isStopped(where, now))),
  stopped: (where, now) => where('verified', '=', 'verified').and(isStopped(where, now)),
  rejected: (where) => where('verified', '=', 'rejected'),
};
export const GROUPS = Object.keys(GROUP_FILTERS);

export async function listProfiles(ctx, { group, q, cursor }) {
  let query = profiles(ctx);
  if (group) query = query.where((where) => GROUP_FILTERS[group](where, ctx.now));
  if (q) {
    const typed = q.toLowerCase().replace(/[%_\\]/g, '');
    const digits = /\p{L}/u.test(typed) ? '' : typed.replace(/\D/g, '').slice(-10);
    query = query.where((where) =>
      digits
        ? where('users.phone', 'like', `%${digits}%`)
        : where(where.fn('lower', ['users.name']), 'like', `%${typed}%`),
    );
  }
  const { items, next } = await pageOf(query, cursor, 'mechanics.id');
  return { items: items.map((mechanic) => toProfile(mechanic, ctx.now)), next };
}
