import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import '../src/i18n';

// With no timers of its own left running, Jest can exit.
const defaults = { networkMode: 'always', gcTime: Infinity, retry: false };

export const createTestQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });

export function Providers({ children }) {
  const [client] = useState(createTestQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
