import { setImmediate } from 'node:timers/promises';

/** Gives a long list a few items at a time, and lets other requests run in between. */
export async function* inChunks(list, size) {
  for (let start = 0; start < list.length; start += size) {
    if (start > 0) await setImmediate();
    yield list.slice(start, start + size);
  }
}
