import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { i18n } from '../../i18n';

const TASK = 'mechanic-location';
// Offers are looked for whenever a fix wakes the app, and one lasts two minutes.
const DUTY_WAKE_MS = 20_000;

const MODES = {
  duty: { accuracy: Location.Accuracy.Low, timeInterval: DUTY_WAKE_MS },
  job: {
    accuracy: Location.Accuracy.High,
    timeInterval: 2000,
    activityType: Location.ActivityType.AutomotiveNavigation,
  },
};

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  at: Math.round(timestamp),
});

/** Call it at the top level of a module that index.js imports: the system may start the task with no screen. */
export function createWatcher(onFix) {
  let timer;

  TaskManager.defineTask(TASK, async ({ data }) => {
    const [newest] = (data?.locations ?? []).map(toFix).sort((a, b) => b.at - a.at);
    if (newest) await onFix(newest);
  });

  // iOS ignores `timeInterval` and says nothing while the phone lies still, but it keeps timers running.
  async function repeatLastFix() {
    const location = await Location.getLastKnownPositionAsync().catch(() => null);
    if (location) await onFix(toFix(location));
  }

  async function start(mode) {
    const foregroundService = {
      notificationTitle: i18n.t('duty.service.title'),
      notificationBody: i18n.t('duty.service.body'),
    };
    await Location.startLocationUpdatesAsync(TASK, {
      ...MODES[mode],
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // Android throws if asked for this from the background. Left out there, a running service stays up.
      ...(AppState.currentState === 'active' && { foregroundService }),
    });
    clearInterval(timer);
    if (mode === 'duty') timer = setInterval(repeatLastFix, DUTY_WAKE_MS);
  }

  async function stop() {
    clearInterval(timer);
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  }

  return { start, stop };
}

export const worksInBackground = true;
