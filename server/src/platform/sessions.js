import { runCompiled } from './database/compiled.js';
import { plainHash, randomToken } from './secrets.js';

export async function openSession(ctx, userId) {
  const token = randomToken();
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: plainHash(token), userId, createdAt: ctx.now })
    .execute();
  return token;
}

/** Read on every request, so that a revoked token or a changed role bites at once. */
export async function userOfSession(ctx, token) {
  const [user] = await runCompiled(ctx, 'user of a session', { tokenHash: plainHash(token) }, (db, $) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'users.role', 'users.name'])
      .where('tokenHash', '=', $.tokenHash),
  );
  return user;
}

export const closeSession = (ctx, token) =>
  ctx.db.deleteFrom('sessions').where('tokenHash', '=', plainHash(token)).execute();

export const closeAllSessions = (ctx, userId) => ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
