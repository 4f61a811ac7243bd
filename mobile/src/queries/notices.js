import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInFront } from '../navigation/useIsInFront';
import { api } from '../services/api';
import { useAction, usePagedQuery } from './base';

const noticesKey = ['notices'];
export const unreadKey = [...noticesKey, 'unread'];

export const useNotices = () =>
  usePagedQuery({ queryKey: [...noticesKey, 'inbox'], url: '/notices', meta: { offline: true } });

/** Not polled: each message on the PushChannel refreshes it. */
export const useUnreadCount = () =>
  useQuery({ queryKey: unreadKey, queryFn: () => api.get('/notices/unread') }).data?.count ?? 0;

/** `mutate(id)` marks that notice and all older ones. The inbox keeps showing them as new until it is next opened. */
export const useMarkRead = () =>
  useAction({
    request: (upTo) => ({ method: 'post', url: '/notices/read', data: { upTo } }),
    invalidates: [unreadKey],
  });

/** What the owner watched happen on a booking's page is no longer news for the bell. */
export function useReadWhileInView(bookingId) {
  const unread = useUnreadCount();
  const isInView = useIsInFront();
  const { mutate: markRead } = useAction({
    request: (id) => ({ method: 'post', url: '/notices/read', data: { bookingId: id } }),
    invalidates: [unreadKey],
  });
  useEffect(() => {
    if (isInView && unread > 0) markRead(bookingId);
  }, [bookingId, isInView, unread, markRead]);
}
