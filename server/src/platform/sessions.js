import { sharedRead } from './database/shared-queries.js';
import { plainHash, randomToken } from './secrets.js';

export async function openSession(ctx, userId) {
  const token = randomToken();
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: plainHash(token), userId, createdAt: ctx.now })
    .execute();
  return token;
}

const readSessionUser = sharedRead('users of sessions', 'tokenHash', (db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'users.id', 'users.role', 'users.name'])
    .where('tokenHash', 'in', tokenHashes),
);

/** Read on every request, so that a revoked token or a changed role bites at once. */
export const userOfSession = (ctx, token) => readSessionUser(ctx, plainHash(token));

export const closeSession = (ctx, token) =>
  ctx.db.deleteFrom('sessions').where('tokenHash', '=', plainHash(token)).execute();

export const closeAllSessions = (ctx, userId) => ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
