import { fork } from 'node:child_process';
import { once } from 'node:events';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DialogProvider } from './src/components';
import { AppNavigator } from './src/navigation/AppNavigator';
import { screenMapFor } from './src/navigation/screen-map';
import { client } from './src/services/api';
import { restoreSession, startSession } from './src/services/session';
import { ThemeProvider } from './src/theme';
import { createTestQueryClient } from './test/providers';

// The browser tests run the `.web.js` twins. This opens every screen from its phone files, on the real routes.
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ status: 'granted' }) }));
jest.mock('./src/services/duty/watcher', () => ({
  createWatcher: () => ({ start() {}, stop() {} }),
  worksInBackground: true,
}));

// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete Intl[name];

let standIn;
let scene;

beforeAll(async () => {
  standIn = fork(`${__dirname}/../server/test/serve-scene.js`, { execArgv: [] });
  [scene] = await once(standIn, 'message');
  Object.assign(client.defaults, { baseURL: scene.url, proxy: false });
  await restoreSession();
});
afterAll(() => standIn.disconnect());

/** A link for each screen, and for a booking's screens one for each state that the scene holds. */
function linksTo({ path }) {
  const { booking, car, service, address, slot, user } = scene.ids;
  const params = { carId: car[0], serviceId: service[0], userId: user[0] };
  const order = { ...params, addressId: address[0], slotId: slot[0], mode: 'doorstep', timing: 'slot' };
  const query = path === 'checkout' ? `?${new URLSearchParams(order)}` : '';
  const fill = (bookingId) => path.replace(/:(\w+)/g, (_, name) => ({ ...params, bookingId })[name]);
  return [...new Set(booking.map(fill))].map((filled) => `doorstep://app/${filled}${query}`);
}

/** A phone throws on text that is outside a Text, where a browser just draws it. */
const bareText = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) => (typeof child === 'string' ? child : bareText(child)));

async function open(link) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const queries = createTestQueryClient();
  render(
    <ThemeProvider>
      <QueryClientProvider client={queries}>
        <DialogProvider>
          <AppNavigator />
        </DialogProvider>
      </QueryClientProvider>
    </ThemeProvider>,
  );
  await waitFor(
    () => {
      expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
      expect(screen.queryAllByLabelText('Loading').length + queries.isFetching()).toBe(0);
    },
    { timeout: 30_000 },
  );
  await act(async () => {});
  const crashed = queries.getQueryCache().findAll({ predicate: ({ state }) => state.error?.unanswered ?? false });
  expect(crashed.map(({ queryKey }) => queryKey)).toEqual([]);
}

describe.each(['customer', 'mechanic', 'admin'])('as a %s', (role) => {
  const { tabs, stack } = screenMapFor(role);

  test.each([...tabs, ...stack].filter((route) => route.screen))('$name opens', async (route) => {
    const logged = jest.spyOn(console, 'error').mockClear().mockReturnValue();
    startSession(scene.sessions[role]);
    for (const link of linksTo(route)) {
      await open(link);
      const mounted = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === route.name);
      expect(mounted.length).toBeGreaterThan(0);
      expect(bareText({ children: [screen.toJSON()].flat() })).toEqual([]);
      screen.unmount();
    }
    // Answers from a real server arrive outside `act`.
    expect(logged.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
  });
});
