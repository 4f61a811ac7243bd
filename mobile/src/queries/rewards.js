import { usePagedQuery } from './base';

/** The ledger's `items`, newest first, the `balance`, and whether a friend's referral has yet to pay. */
export function useRewards(options) {
  const query = usePagedQuery({ queryKey: ['rewards'], url: '/rewards', staleTime: 0, ...options });
  const { balance, isReferralAwaited } = query.data?.pages[0] ?? {};
  return { ...query, balance, isReferralAwaited };
}
