import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useToast } from '../../components';
import { pushChannel } from '../../services/push-channel';
import { isShownBy } from './notice-kinds';

/** Shows each notice as it arrives, unless the screen in front is already showing that news. */
export function NoticeToasts() {
  const toast = useToast();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      pushChannel.onMessage((notice) => {
        if (!isShownBy(navigation.getCurrentRoute(), notice)) toast(notice.text, { tone: 'info' });
      }),
    [navigation, toast],
  );
  return null;
}
