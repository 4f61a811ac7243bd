// The phone's side of duty, with stand-ins for the native modules and for the API client.
const ON_DUTY = { onDuty: true, activeJobId: null };
const ON_JOB = { onDuty: true, activeJobId: 'job-1' };
const OFFER = { offer: { id: 'offer-1' }, service: { name: 'Jump start' } };

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn() }));
jest.mock('../api', () => ({ api: { get: jest.fn(), post: jest.fn() } }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

/** Loads the module afresh, as when the system starts a killed app for its task. */
function launch({ profile, appState = 'background', jobs = [] }) {
  jest.resetModules();
  require('react-native').AppState.currentState = appState;
  const server = { profile, jobs, newestNoticeId: null };
  const { api } = require('../api');
  api.get.mockImplementation(async (url) => {
    if (url === '/jobs') return { items: server.jobs };
    if (server.profile.status) throw server.profile;
    return server.profile;
  });
  api.post.mockImplementation(async () => ({ newestNoticeId: server.newestNoticeId }));
  const sharing = require('./sharing');
  const [[, task]] = require('expo-task-manager').defineTask.mock.calls;
  const located = (latitude, { ageMs = 0, accuracy = 8 } = {}) => ({
    coords: { latitude, longitude: 77.59456, accuracy },
    timestamp: Date.now() - ageMs,
  });
  return {
    ...sharing,
    api,
    server,
    located,
    Location: require('expo-location'),
    Notifications: require('expo-notifications'),
    wake: (...locations) => task({ data: { locations } }),
    posted: () => api.post.mock.calls.map(([url, { lat }]) => [url, lat]),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('started after a kill, it asks the server and sends only a coarse position on duty', async () => {
  const { api, wake, located } = launch({ profile: ON_DUTY });
  await wake(located(12.97163));
  jest.advanceTimersByTime(60_000);
  await wake(located(12.99163));
  expect(api.post.mock.calls).toEqual([['/mechanic/position', { lat: 12.97, lng: 77.59 }]]);
});

test('on a job it sends the newest of a batch, at most every 5 s, and waits out a rough fix', async () => {
  const { wake, located, posted } = launch({ profile: ON_JOB });
  await wake(located(12.971), located(12.96, { ageMs: 9000 }));
  for (const fix of [[12.972], [12.973], [13.1, { accuracy: 900 }], [13.1, { accuracy: 900 }]]) {
    jest.advanceTimersByTime(3000);
    await wake(located(...fix));
  }
  expect(posted()).toEqual([12.971, 12.973].map((lat) => ['/jobs/job-1/location', lat]));
});

test('a job that ends while the phone is locked drops to coarse, without asking for a foreground service', async () => {
  const { api, server, wake, located, posted, Location } = launch({ profile: ON_JOB });
  api.post.mockRejectedValueOnce({ status: 409 });
  await wake(located(12.971));
  server.profile = ON_DUTY;
  await wake(located(12.971));
  expect(posted().at(-1)).toEqual(['/mechanic/position', 12.97]);
  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect([options.accuracy, options.foregroundService]).toEqual([Location.Accuracy.Low, undefined]);
});

test('a refused position has the inbox read at once, since it says why the job ended', async () => {
  const { api, wake, located } = launch({ profile: ON_JOB, appState: 'active' });
  const hint = jest.spyOn(require('../push-channel').pushChannel, 'hint');
  api.post.mockRejectedValueOnce({ status: 409 });
  await wake(located(12.971));
  expect(hint.mock.calls).toEqual([[false]]);
});

test('in front it starts the foreground service, and off duty it stops', async () => {
  const { followDuty, OFF_DUTY, wake, located, posted, Location } = launch({ profile: ON_DUTY, appState: 'active' });
  await followDuty(ON_DUTY);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    foregroundService: { notificationTitle: 'You are on duty' },
    pausesUpdatesAutomatically: false,
  });
  await followDuty(OFF_DUTY);
  await wake(located(12.971));
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(posted()).toEqual([]);
});

test.each([
  [401, 1],
  [429, 0],
  [503, 0],
])('after a %i it stops %i times', async (status, stops) => {
  const { wake, located, posted, Location } = launch({ profile: { status } });
  await wake(located(12.971));
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stops);
  expect(posted()).toEqual([]);
});

test('an offer rings once on a locked phone', async () => {
  const { wake, located, Notifications } = launch({ profile: ON_DUTY, jobs: [OFFER, { offer: null }] });
  await wake(located(12.971));
  jest.advanceTimersByTime(20_000);
  await wake(located(12.971));
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.body).toMatch(/^Jump start/);
});

test('on a job a locked phone only posts positions, until an answer tells of a notice', async () => {
  const { api, server, wake, located, Notifications } = launch({ profile: ON_JOB });
  async function rest() {
    jest.advanceTimersByTime(10_000);
    await wake(located(12.971));
  }
  await rest();
  api.get.mockClear();
  for (let post = 0; post < 12; post += 1) await rest();
  expect(api.get).not.toHaveBeenCalled();

  Object.assign(server, { jobs: [OFFER], newestNoticeId: 'notice-1' });
  api.get.mockRejectedValueOnce({ status: 0 });
  await rest();
  await rest();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
