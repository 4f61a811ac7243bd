import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Makes the browser's Back button call `onBack` instead of leaving the screen, as Android's does over a modal. */
export function useBrowserBack(onBack) {
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (removal) => {
        // The app may itself leave a screen whose sheet is still open, as after a save.
        if (globalThis.event?.type !== 'popstate') return;
        removal.preventDefault();
        onBack();
      }),
    [navigation, onBack],
  );
}
