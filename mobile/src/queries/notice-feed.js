import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pushChannel } from '../services/push-channel';
import { bookingsKey } from './bookings';
import { meKey } from './me';

const NEWSWORTHY = [['notices'], ['jobs'], ['rewards'], ['cars'], ['support'], bookingsKey, meKey];

/** Runs the PushChannel for the signed-in account. A notice means that something changed, so it refreshes the lists. */
export function useNoticeFeed() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const unsubscribe = pushChannel.onMessage(() => {
      for (const queryKey of NEWSWORTHY) queryClient.invalidateQueries({ queryKey });
    });
    const unregister = pushChannel.register();
    return () => {
      unsubscribe();
      unregister();
    };
  }, [queryClient]);
}
