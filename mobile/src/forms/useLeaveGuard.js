import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard, useUnloadGuard } from '../components';

/** Asks before a screen with unsaved input is left. Gives `leave()`, which goes back without asking. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  useUnloadGuard(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave = isSaved.current || (await confirmDiscard());
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leave() {
    isSaved.current = true;
    navigation.goBack();
  };
}
