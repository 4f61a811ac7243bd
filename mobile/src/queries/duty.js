import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { askForAccess, readAccess } from '../services/duty/access';

const accessKey = ['location-access'];

/** What the phone allows. It is read again whenever the app comes to the front, as after a visit to Settings. */
export const useLocationAccess = () => useQuery({ queryKey: accessKey, queryFn: readAccess, staleTime: 0 }).data;

export function useAskForAccess() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: askForAccess, onSuccess: (access) => queryClient.setQueryData(accessKey, access) });
}
