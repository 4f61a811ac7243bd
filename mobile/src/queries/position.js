import { useMutation } from '@tanstack/react-query';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { i18n } from '../i18n';

const TIMEOUT_MS = 15_000;

/** `maximumAge` is for browsers, which would otherwise answer with a position from any time in the past. */
function readPosition() {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(i18n.t('common.position.unknown')));
    const timer = setTimeout(fail, TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0 })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), fail)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission when pressed, never before, and gives `{lat, lng}`. Its error's message is fit to show. */
export function useLocate(onSuccess) {
  return useMutation({
    async mutationFn() {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) throw new Error(i18n.t('common.position.denied'));
      return readPosition();
    },
    onSuccess,
  });
}
