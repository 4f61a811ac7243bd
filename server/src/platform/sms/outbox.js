import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@doorstep/core/city-time';
import { insertRow } from '../database/rows.js';
import { refuseOverLimit } from '../rate-limits.js';
import { keyedHash } from '../secrets.js';
import { fillTemplate, SIGN_IN_CODE } from './templates.js';

const CIPHER = 'aes-256-gcm';
const sealingKey = (ctx) => Buffer.from(keyedHash(ctx, 'sms outbox'), 'base64url');

// Keeps a waiting sign-in code out of a dump of this table and out of the database's own logs.
function seal(ctx, params) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, sealingKey(ctx), nonce);
  const body = Buffer.concat([cipher.update(JSON.stringify(params)), cipher.final()]);
  return [nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64url')).join('.');
}

function unseal(ctx, sealed) {
  const [nonce, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, sealingKey(ctx), nonce).setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
}

/** An outbox row with its `params`, and its `text` in the operator's wording. */
export function openSms(ctx, { sealedParams, ...row }) {
  const params = unseal(ctx, sealedParams);
  const { id: templateId, text } = ctx.settings.sms.templates[row.template];
  return { ...row, params, templateId, text: fillTemplate(text, params) };
}

/** Other messages stop at half the cap, so that telling a whole waiting list never blocks sign-in. */
export function hourlyCap(ctx, template) {
  const { perHour } = ctx.settings.sms;
  return { name: 'SMS', max: template === SIGN_IN_CODE ? perHour : Math.ceil(perHour / 2), window: HOUR };
}

/** The message commits with the transaction that caused it, and is never sent after `expiresAt`. */
export async function queueSms(ctx, { phone, template, params, expiresAt = ctx.now + DAY }) {
  // Someone is waiting for a code, so they are told at once. Other messages wait their turn.
  if (template === SIGN_IN_CODE) await refuseOverLimit(ctx, hourlyCap(ctx, template));
  await insertRow(ctx, 'smsOutbox', {
    phone,
    template,
    sealedParams: seal(ctx, params),
    expiresAt,
    nextAttemptAt: ctx.now,
    createdAt: ctx.now,
  });
}

/** What waits for a number, newest first, for tests and the demo's inbox. */
export async function queuedSms(ctx, phone) {
  const rows = await ctx.db
    .selectFrom('smsOutbox')
    .selectAll()
    .where('phone', '=', phone)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => openSms(ctx, row));
}
