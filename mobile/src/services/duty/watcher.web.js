import * as Location from 'expo-location';

const MODES = {
  duty: { accuracy: Location.Accuracy.Low, gapMs: 30_000 },
  job: { accuracy: Location.Accuracy.High, gapMs: 1000 },
};

/** A browser's own watcher is silent at rest, which looks the same as a lost signal. So this one keeps asking. */
export function createWatcher(onFix) {
  let current;

  async function ask(run) {
    const { accuracy, gapMs } = MODES[run.mode];
    const found = await Location.getCurrentPositionAsync({ accuracy, maximumAge: 0, timeout: 15_000 }).catch(() => {});
    if (run !== current) return;
    if (found) {
      const { latitude: lat, longitude: lng, accuracy: metres } = found.coords;
      onFix({ lat, lng, accuracy: metres, at: Date.now() });
    }
    run.timer = setTimeout(() => ask(run), gapMs);
  }

  async function stop() {
    clearTimeout(current?.timer);
    current = undefined;
  }

  async function start(mode) {
    // Asking for a position would bring up the browser's prompt before our explanation.
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) throw new Error('Location is not allowed');
    stop();
    current = { mode };
    ask(current);
  }

  return { start, stop };
}

export const worksInBackground = false;
