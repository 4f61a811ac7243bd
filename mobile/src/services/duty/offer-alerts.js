import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { i18n, restoreLanguage } from '../../i18n';
import { api } from '../api';

const CHANNEL = 'offers';

const announced = new Set();

/** Android asks for permission only once a channel exists. */
export async function allowOfferAlerts() {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('duty.alert.channel'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.requestPermissionsAsync();
}

export const areOfferAlertsBlocked = async () => (await Notifications.getPermissionsAsync()).status === 'denied';

/** Rings once for each new offer while the app is out of sight. In front, the Job queue announces them. */
export async function announceOffers() {
  if (AppState.currentState === 'active') return;
  const [{ items }] = await Promise.all([api.get('/jobs'), restoreLanguage()]);
  for (const { offer, service } of items.filter((job) => job.offer && !announced.has(job.offer.id))) {
    announced.add(offer.id);
    await Notifications.scheduleNotificationAsync({
      identifier: offer.id,
      content: { title: i18n.t('duty.alert.title'), body: i18n.t('duty.alert.body', service), sound: true },
      trigger: { channelId: CHANNEL },
    });
  }
}
