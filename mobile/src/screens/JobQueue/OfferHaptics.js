import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { pushChannel } from '../../services/push-channel';

/** Buzzes for each new offer, whichever screen is in front. */
export function OfferHaptics() {
  useEffect(
    () =>
      pushChannel.onMessage(({ kind }) => {
        if (kind === 'offer') notificationAsync(NotificationFeedbackType.Warning);
      }),
    [],
  );
  return null;
}
