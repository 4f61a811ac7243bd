import { focusManager } from '@tanstack/react-query';
import { api } from './api';

const POLL_MS = 5000;
const RESTING_POLL_MS = 60_000;
// A mechanic at rest posts a position every 10 s, and the next fix may take a moment.
const HINT_LASTS_MS = 15_000;

/**
 * @typedef {object} PushChannel
 * @property {() => () => void} register Starts delivery for the signed-in account, and returns how to stop it.
 * @property {(handler: (notice: object) => void) => () => void} onMessage Returns how to unsubscribe.
 * @property {(isQuiet: boolean) => void} hint What a job's own track poll or position post just learnt.
 */

/** @returns {PushChannel} One that needs no vendor: it polls the inbox while the app is in front. */
export function createPollingChannel() {
  const handlers = new Set();
  let quietUntil = 0;
  let hasNews = false;
  let pollNow;

  function register() {
    let stopped = false;
    let isAsking = false;
    let newestId;
    let caughtUp = false;
    let askedAt = 0;

    async function deliverNew() {
      hasNews = false;
      const { items } = await api.get('/notices', { after: newestId });
      if (stopped) return;
      // The inbox is newest first. What it held before this registration is history, not news.
      newestId = items[0]?.id ?? newestId;
      if (caughtUp) [...items].reverse().forEach((notice) => handlers.forEach((handler) => handler(notice)));
      caughtUp = true;
      askedAt = Date.now();
    }

    // While hints say that nothing has changed, the inbox is read only for what they can't know.
    const isResting = () => !hasNews && Date.now() < Math.min(quietUntil, askedAt + RESTING_POLL_MS);

    async function poll() {
      if (stopped || isAsking || !focusManager.isFocused() || isResting()) return;
      isAsking = true;
      // A failed poll loses nothing: the next one asks from the same notice.
      await deliverNew().catch(() => (hasNews = true));
      isAsking = false;
    }

    const timer = setInterval(poll, POLL_MS);
    pollNow = poll;
    poll();
    return () => {
      stopped = true;
      clearInterval(timer);
    };
  }

  function onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  function hint(isQuiet) {
    quietUntil = Date.now() + HINT_LASTS_MS;
    if (isQuiet) return;
    hasNews = true;
    pollNow?.();
  }

  return { register, onMessage, hint };
}

export const pushChannel = createPollingChannel();
