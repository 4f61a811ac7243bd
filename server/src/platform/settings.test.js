import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readSettings, VARIABLES } from './settings.js';
import { SMS_TEMPLATES } from './sms/templates.js';

const projectFile = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

test('by default it listens on loopback, trusts no proxy and serves no metrics', () => {
  const { host, port, trustedProxies, metrics, webOrigin } = readSettings({ PORT: '', HOST: ' ' });
  assert.deepEqual(
    [host, port, trustedProxies, metrics, webOrigin],
    ['127.0.0.1', 3000, undefined, undefined, undefined],
  );
});

test('every fault is named at once, and no value is repeated', () => {
  const env = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://root:hunter2@db/x',
    TRUST_PROXY: 'true',
    BANK_NOTICE_SECRET: 'hunter2',
    CALL_BRIDGE_NUMBER: '080 4000 1234',
    SMS_SIGN_IN_CODE_TEXT: '{#var#} is your code',
    MAP_TILE_URL: 'https://tiles.example.com/',
  };
  assert.throws(
    () => readSettings(env, { needed: ['SMS_GATEWAY_URL'] }),
    ({ message }) => {
      const named = message.match(/(?<=^ {2})\w+/gm);
      const faulty = Object.keys(env).filter((name) => name !== 'CALL_BRIDGE_NUMBER');
      assert.deepEqual(named.sort(), [...faulty, 'SMS_GATEWAY_URL', 'CALL_BRIDGE_SECRET'].sort());
      return !message.includes('hunter2');
    },
  );
});

test('the manual and .env.example cover every setting and every SMS, and the example’s values are valid', () => {
  const manual = projectFile('docs/operations.md');
  const example = parseEnv(projectFile('.env.example').replace(/^# (?=[A-Z_]+=)/gm, ''));
  const names = Object.keys(VARIABLES.shape);
  assert.deepEqual(Object.keys(example).sort(), [...names].sort());
  assert.deepEqual(
    [...names, ...Object.values(SMS_TEMPLATES)].filter((text) => !manual.includes(text)),
    [],
  );
  assert.doesNotThrow(() => readSettings({ ...example, CALL_BRIDGE_SECRET: 'x'.repeat(32) }));
});
