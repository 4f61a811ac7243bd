import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createQueryClient, eraseOtherCaches, persistOptionsFor } from '../services/cache';
import { eraseFiles } from '../services/files';

/** Gives one account its own query client and stored cache, so that no other account's data can reach it. */
export function AccountCache({ accountId, children }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(accountId));

  useEffect(() => {
    eraseOtherCaches(accountId);
    if (!accountId) eraseFiles();
  }, [accountId]);

  // What was stored is shown at once but always asked for again, however recent the phone's clock thinks it is.
  const markStale = () => client.invalidateQueries({ refetchType: 'none' });

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions} onSuccess={markStale}>
      {children}
    </PersistQueryClientProvider>
  );
}
