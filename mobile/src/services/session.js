import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onChangedElsewhere, storagePrefix } from './host';
import { secretStore } from './secret-store';

const STORAGE_KEY = `${storagePrefix}session`;

/** `expired` is true after the server ended the session, so that Sign in can say why it is showing. */
export const useSession = create(
  persist(() => ({ token: null, user: null, expired: false }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => secretStore),
    partialize: ({ token, user }) => ({ token, user }),
    skipHydration: true,
  }),
);

// Signing out in one tab must not leave the account open in another.
onChangedElsewhere(STORAGE_KEY, () => useSession.persist.rehydrate());

let restoring;

/** Reads the stored session, once. A background task starts without the app, so the API client waits for it too. */
export function restoreSession() {
  restoring ??= useSession.persist.rehydrate();
  return restoring;
}

export const startSession = ({ token, user }) => useSession.setState({ token, user, expired: false });

export const endSession = ({ expired = false } = {}) => useSession.setState({ token: null, user: null, expired });

/** A user who has not changed stays the same object, since a new one renders every screen again. */
export function updateSessionUser(user) {
  const known = useSession.getState().user;
  if (known?.id === user.id) useSession.setState({ user: replaceEqualDeep(known, user) });
}
