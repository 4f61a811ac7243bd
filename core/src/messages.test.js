import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_AREAS, messageFor } from './messages.js';

const entries = MESSAGE_AREAS.flatMap(Object.entries);
const blanksIn = (sentence) => [...new Set(sentence.match(/{{.*?}}/g))].sort();

test('no two areas define one message', () => {
  const codes = entries.map(([code]) => code);
  assert.deepEqual(
    codes.filter((code, index) => codes.indexOf(code) !== index),
    [],
  );
});

test('each message has Hindi, with the same blanks as its English', () => {
  for (const [code, { en, hi }] of entries) assert.deepEqual(blanksIn(hi), blanksIn(en), code);
});

test('a user’s text stays text in a message', () => {
  const service = '$t(slot_full) {{fee}} <b>$&';
  assert.equal(messageFor('notice_cancelled', { service, fee: 1 }, 'en'), `The booking for ${service} was cancelled.`);
});
