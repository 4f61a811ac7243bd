import { MINUTE, SECOND } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { updateRow } from '../database/rows.js';
import { transact } from '../database/transact.js';
import { readFact, writeFact } from '../facts.js';
import { countTowardsLimit, refuseOverLimit } from '../rate-limits.js';
import { sendThroughKannel } from './kannel.js';
import { hourlyCap, openSms } from './outbox.js';
import { SIGN_IN_CODE } from './templates.js';

const BATCH = 25;
// Longer than a send can take. If this process dies mid-send, another takes the message over after it.
const LEASE = 10 * SECOND;
const retryDelay = (attempts) => Math.min(2 ** (attempts - 1), 15) * SECOND;

const newerCode = (query) =>
  query
    .selectFrom('smsOutbox as newer')
    .select('newer.id')
    .where('newer.template', '=', SIGN_IN_CODE)
    .whereRef('newer.template', '=', 'smsOutbox.template')
    .whereRef('newer.phone', '=', 'smsOutbox.phone')
    .whereRef('newer.id', '>', 'smsOutbox.id');

// After an outage only a number's newest code works, so the older ones are passed over.
// Kannel counts a message's life in whole minutes, so one with less than that left could arrive dead.
const dueMessages = (ctx) =>
  ctx.db
    .selectFrom('smsOutbox')
    .selectAll()
    .where('nextAttemptAt', '<=', ctx.now)
    .where('expiresAt', '>=', ctx.now + MINUTE)
    .where((where) => where.not(where.exists(newerCode)))
    .orderBy('expiresAt')
    .limit(BATCH);

async function isUnderCap(ctx, template) {
  try {
    await refuseOverLimit(ctx, hourlyCap(ctx, template));
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** Takes due messages for this process to send. Each counts towards the hourly cap once, however often it is tried. */
async function claimBatch(ctx) {
  // One process claims at a time, which keeps the cap exact and gives each message one sender.
  await writeFact(ctx.db, 'smsClaim', { at: ctx.now });
  const claimed = [];
  for (const { id, template, attempts } of await dueMessages(ctx).execute()) {
    if (attempts === 0 && !(await isUnderCap(ctx, template))) {
      await updateRow(ctx, 'smsOutbox', id, { nextAttemptAt: ctx.now + MINUTE });
    } else {
      if (attempts === 0) await countTowardsLimit(ctx, hourlyCap(ctx, template));
      claimed.push(await updateRow(ctx, 'smsOutbox', id, { attempts: attempts + 1, nextAttemptAt: ctx.now + LEASE }));
    }
  }
  return claimed.filter(Boolean);
}

async function deliver(ctx, row) {
  const { id, phone, template } = row;
  const validMinutes = Math.floor((row.expiresAt - ctx.now) / MINUTE);
  const { accepted, problem } = await sendThroughKannel(ctx.settings.sms, { ...openSms(ctx, row), validMinutes });
  if (accepted) {
    await ctx.db
      .deleteFrom('smsOutbox')
      .where((where) => where.and({ phone, template }))
      .where('id', template === SIGN_IN_CODE ? '<=' : '=', id)
      .execute();
  } else {
    await updateRow(ctx, 'smsOutbox', id, { nextAttemptAt: ctx.now + retryDelay(row.attempts) });
  }
  return problem;
}

async function recordGatewayState(ctx, problem) {
  if ((await readFact(ctx.db, 'smsGateway'))?.problem === problem) return;
  await writeFact(ctx.db, 'smsGateway', { problem, since: ctx.now });
  if (problem) ctx.log.error({ problem }, 'the SMS gateway is failing');
  else ctx.log.info('the SMS gateway works');
}

async function sendDueMessages(ctx) {
  if (!ctx.settings.sms.gatewayUrl || !(await dueMessages(ctx).executeTakeFirst())) return;
  const claimed = await transact(ctx, claimBatch);
  const problems = await Promise.all(claimed.map((row) => deliver(ctx, row)));
  if (problems.length > 0) await recordGatewayState(ctx, problems.includes(null) ? null : problems[0]);
}

/** How the last send went (`problem` is null if well), since when, and how many messages wait. */
export async function gatewayState(ctx) {
  const [last, { waiting }, hasRoom] = await Promise.all([
    readFact(ctx.db, 'smsGateway'),
    ctx.db
      .selectFrom('smsOutbox')
      .select(({ fn }) => fn.countAll().as('waiting'))
      .where('expiresAt', '>', ctx.now)
      .executeTakeFirst(),
    isUnderCap(ctx, SIGN_IN_CODE),
  ]);
  return { problem: null, since: null, ...(hasRoom ? last : { problem: 'hourly_cap' }), waiting };
}

export const smsTasks = [
  { name: 'send SMS', every: SECOND / 4, run: sendDueMessages },
  {
    name: 'forget expired SMS',
    every: MINUTE,
    run: (ctx) => ctx.db.deleteFrom('smsOutbox').where('expiresAt', '<=', ctx.now).execute(),
  },
];
