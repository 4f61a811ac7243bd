import { usePagedQuery } from './base';

/** The ledger's `items`, newest first, and the `balance`. */
export function useRewards() {
  const query = usePagedQuery({ queryKey: ['rewards'], url: '/rewards', staleTime: 0 });
  return { ...query, balance: query.data?.pages[0].balance };
}
