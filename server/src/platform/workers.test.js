import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInWorker } from './workers.js';

const MONEY = import.meta.resolve('@doorstep/core/money');

test('work past the queue’s limit is refused at once, and the rest is done', async () => {
  const results = await Promise.allSettled(Array.from({ length: 150 }, () => runInWorker(MONEY, 'sum', [1, 2])));
  assert.deepEqual([results[99].value, results[149].reason.code], [3, 'too_many_requests']);
});
