import { focusManager } from '@tanstack/react-query';
import { api } from './api';

const POLL_MS = 5000;
const RESTING_POLL_MS = 60_000;

/**
 * @typedef {object} PushChannel
 * @property {() => () => void} register Starts delivery for the signed-in account, and returns how to stop it.
 * @property {(handler: (notice: object) => void) => () => void} onMessage Returns how to unsubscribe.
 * @property {(isQuiet: boolean) => void} hint What another poll just learnt: whether the job on screen is unchanged.
 */

/** @returns {PushChannel} One that needs no vendor: it polls the inbox while the app is in front. */
export function createPollingChannel() {
  const handlers = new Set();
  let quietUntil = 0;
  let hasNews = false;

  function register() {
    let stopped = false;
    let timer;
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

    // While the track poll vouches for the job, the inbox is read only for news of anything else.
    const isResting = () => !hasNews && Date.now() < Math.min(quietUntil, askedAt + RESTING_POLL_MS);

    async function poll() {
      // A failed poll loses nothing: the next one asks from the same notice.
      if (focusManager.isFocused() && !isResting()) await deliverNew().catch(() => {});
      if (!stopped) timer = setTimeout(poll, POLL_MS);
    }

    poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }

  function onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  function hint(isQuiet) {
    if (!isQuiet) hasNews = true;
    quietUntil = Date.now() + 2 * POLL_MS;
  }

  return { register, onMessage, hint };
}

export const pushChannel = createPollingChannel();
