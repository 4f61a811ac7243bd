import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { version } from '../../package.json';
import { storagePrefix } from './host';
import { useSession } from './session';

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_PREFIX = `${storagePrefix}cache.`;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // 'always' tries the call and fails with "You're offline". The default would hold it back behind a spinner,
      // and send a held write later, when the user no longer expects it.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 2000,
        gcTime: DAY_MS,
        retry: (failures, error) => failures < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** What the server has since withdrawn, such as a job that was taken back, is not kept. */
const isKeptOffline = ({ meta, state }) =>
  Boolean(meta?.offline) && state.data !== undefined && ![403, 404].includes(state.error?.status);

/** An admin reads other people's bookings, often at a shared desk, so nothing of theirs is stored. */
function mayStore(accountId) {
  const { user } = useSession.getState();
  return Boolean(user) && user.id === accountId && user.role !== 'admin';
}

export function persistOptionsFor(accountId) {
  return {
    buster: version,
    maxAge: 30 * DAY_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: DAY_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: isKeptOffline,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: CACHE_PREFIX + accountId,
      serialize: (stored) => JSON.stringify(withoutErrors(stored)),
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // Writes are throttled, so one can fall due after its account has signed out.
        setItem: (key, value) => mayStore(accountId) && AsyncStorage.setItem(key, value),
      },
    }),
  };
}

/** A failed refresh keeps its last answer, and that answer is what the next start should show. */
function withoutErrors(stored) {
  const queries = stored.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return { ...stored, clientState: { ...stored.clientState, queries } };
}

export async function eraseOtherCaches(accountId) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(CACHE_PREFIX) && key !== CACHE_PREFIX + accountId);
  if (others.length > 0) await AsyncStorage.multiRemove(others);
}
