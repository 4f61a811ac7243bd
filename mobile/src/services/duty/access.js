import * as Location from 'expo-location';
import { allowOfferAlerts, areOfferAlertsBlocked } from './offer-alerts';

/** `location` is 'always', 'in_use' (only with the app open), 'denied', 'unasked' or 'switched_off'. */
export async function readAccess() {
  const [enabled, inUse, always, alertsBlocked] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    areOfferAlertsBlocked(),
  ]);
  if (!inUse.granted) return { location: inUse.status === 'denied' ? 'denied' : 'unasked', alertsBlocked };
  if (!enabled) return { location: 'switched_off', alertsBlocked };
  const isApproximate = inUse.android?.accuracy === 'coarse' || inUse.ios?.accuracy === 'reduced';
  return { location: always.granted ? 'always' : 'in_use', isApproximate, alertsBlocked };
}

/** Shows the system's prompts. Both systems offer "always" only after "while in use" is given. */
export async function askForAccess() {
  const inUse = await Location.requestForegroundPermissionsAsync();
  if (inUse.granted) {
    await Location.requestBackgroundPermissionsAsync();
    await allowOfferAlerts();
  }
  return readAccess();
}
