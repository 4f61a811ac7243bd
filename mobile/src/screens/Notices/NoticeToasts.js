import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useToast } from '../../components';
import { pushChannel } from '../../services/push-channel';

const SHOW_OFFERS = ['JobQueue', 'Availability', 'JobRun'];

/** Shows each notice as it arrives, unless the screen in front is already showing that news. */
export function NoticeToasts() {
  const toast = useToast();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      pushChannel.onMessage(({ kind, text, bookingId }) => {
        const { name, params } = navigation.getCurrentRoute() ?? {};
        const inView =
          name === 'Notices' || (kind === 'offer' ? SHOW_OFFERS.includes(name) : params?.bookingId === bookingId);
        // A part's card may be far down the screen, and someone is waiting on it.
        if (!inView || kind.startsWith('item_')) toast(text, { tone: 'info' });
      }),
    [navigation, toast],
  );
  return null;
}
