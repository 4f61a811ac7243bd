import { fireEvent, render, screen } from '@testing-library/react-native';
import App from './App';
import { refusal, startLocalServer } from './test/local-server';

// The browser tests run the `.web.js` twins. This one starts the app from its phone files.
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: class {} }));
jest.mock('./src/services/cache', () => ({
  ...jest.requireActual('./src/services/cache'),
  createQueryClient: require('./test/providers').createTestQueryClient,
}));

const server = startLocalServer();
const user = { id: 'asha', name: 'Asha Rao', role: 'customer', cityId: 'pune' };
const ANSWERS = {
  '/config': { demo: false, support: {} },
  '/auth/verify': { token: 'token', user },
  '/me': user,
  '/cities': { items: [{ id: 'pune', name: 'Pune', active: true }] },
};
const patiently = { timeout: 30_000 };

test('signs in to Home, and returns to Sign in on a 401', async () => {
  server.answer = ({ url }) => ({ body: ANSWERS[url] ?? { items: [] } });
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Mobile number', {}, patiently), '98765 43210');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code', {}, patiently), '123456');
  expect(await screen.findByText('Add your car', {}, patiently)).toBeOnTheScreen();

  server.answer = ({ url }) => (url === '/config' ? { body: ANSWERS[url] } : refusal(401, 'signed_out'));
  fireEvent.changeText(screen.getByLabelText('Search a service or a problem'), 'battery');
  expect(await screen.findByText(/You have been signed out/, {}, patiently)).toBeOnTheScreen();
});
