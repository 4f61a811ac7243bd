import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * `[draft, setDraft]` for something typed and not yet sent; null clears it.
 * It lives in the account's offline cache, so it outlasts a restart and is erased on signing out.
 */
export function useDraft(name) {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: ['drafts', name], queryFn: skipToken, meta: { offline: true } });
  return [data, useCallback((draft) => queryClient.setQueryData(['drafts', name], draft), [queryClient, name])];
}
