import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { pushChannel } from '../../services/push-channel';

// A browser refuses, with an error, to buzz for a page that no one has touched yet.
const mayBuzz = () => globalThis.navigator?.userActivation?.hasBeenActive ?? true;

/** Buzzes for each new offer, whichever screen is in front. */
export function OfferHaptics() {
  useEffect(
    () =>
      pushChannel.onMessage(({ kind }) => {
        if (kind === 'offer' && mayBuzz()) notificationAsync(NotificationFeedbackType.Warning);
      }),
    [],
  );
  return null;
}
