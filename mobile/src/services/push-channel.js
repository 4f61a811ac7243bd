import { focusManager } from '@tanstack/react-query';
import { api } from './api';

const POLL_MS = 5000;

/**
 * @typedef {object} PushChannel
 * @property {() => () => void} register Starts delivery for the signed-in account, and returns how to stop it.
 * @property {(handler: (notice: object) => void) => () => void} onMessage Returns how to unsubscribe.
 */

/** @returns {PushChannel} One that needs no vendor: it polls the inbox while the app is in front. */
export function createPollingChannel() {
  const handlers = new Set();

  function register() {
    let stopped = false;
    let timer;
    let newestId;
    let caughtUp = false;

    async function deliverNew() {
      const { items } = await api.get('/notices', { after: newestId });
      if (stopped) return;
      // The inbox is newest first. What it held before this registration is history, not news.
      newestId = items[0]?.id ?? newestId;
      if (caughtUp) [...items].reverse().forEach((notice) => handlers.forEach((handler) => handler(notice)));
      caughtUp = true;
    }

    async function poll() {
      // A failed poll loses nothing: the next one asks from the same notice.
      if (focusManager.isFocused()) await deliverNew().catch(() => {});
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

  return { register, onMessage };
}

export const pushChannel = createPollingChannel();
