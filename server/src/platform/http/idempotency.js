import { createHash } from 'node:crypto';
import { DAY, MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { runCompiled } from '../database/compiled.js';
import { plainHash } from '../secrets.js';

class AlreadyAnswered extends Error {}

const fingerprintOf = (request, file) =>
  createHash('sha256')
    .update(`${request.method} ${request.url}`)
    .update(file?.bytes ?? JSON.stringify(request.body ?? {}))
    .digest('base64url');

/**
 * Runs `attempt(keepAnswer)`, which stores its answer under the request's Idempotency-Key within its transaction.
 * A repeat runs too, and is rolled back when it meets the stored key, so a first request pays for one query only.
 */
export async function onceOnly(ctx, { request, file }, attempt) {
  const identity = { userId: ctx.user?.id ?? '', key: plainHash(request.headers['idempotency-key']) };
  const fingerprint = fingerprintOf(request, file);

  async function keepAnswer(ctx, answer) {
    const row = { ...identity, fingerprint, answer: JSON.stringify(answer), createdAt: ctx.now };
    const [stored] = await runCompiled(ctx, 'store an answer', row, (db, $) =>
      db
        .insertInto('idempotencyKeys')
        .values({ userId: $.userId, key: $.key, fingerprint: $.fingerprint, answer: $.answer, createdAt: $.createdAt })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key'),
    );
    if (!stored) throw new AlreadyAnswered();
  }

  try {
    return await attempt(keepAnswer);
  } catch (error) {
    if (!(error instanceof AlreadyAnswered || error instanceof Refusal)) throw error;
    const first = await ctx.db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer'])
      .where((where) => where.and(identity))
      .executeTakeFirst();
    if (!first) throw error;
    if (first.fingerprint !== fingerprint) throw new Refusal('idempotency_mismatch');
    return JSON.parse(first.answer);
  }
}

export const idempotencySweep = {
  name: 'forget old idempotency keys',
  every: MINUTE,
  run: (ctx) =>
    ctx.db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', ctx.now - DAY)
      .execute(),
};
