import { setTimeout } from 'node:timers/promises';

/** Resolves to the first truthy answer of `probe`. A throw counts as "not yet". */
export async function until(what, probe, timeoutMs = 45_000) {
  const deadline = performance.now() + timeoutMs;
  let cause;
  while (performance.now() < deadline) {
    try {
      const answer = await probe();
      if (answer) return answer;
    } catch (error) {
      cause = error;
    }
    await setTimeout(50);
  }
  throw new Error(`Gave up waiting until ${what}`, { cause });
}
