import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `isDirty`, a browser asks before it reloads, closes the tab or goes back out of the app. */
export function useUnloadGuard(isDirty) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return undefined;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [isDirty]);
}
