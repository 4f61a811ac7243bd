import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components';

/** Asks before a screen with unsaved input is left. Gives `leave()`, which goes back without asking. */
export function useLeaveGuard(dirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave = isSaved.current || (await confirm({ ...t('kit.discard', { returnObjects: true }), danger: true }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leave() {
    isSaved.current = true;
    navigation.goBack();
  };
}
