import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { startLocalServer } from '../../../test/local-server';
import { Providers } from '../../../test/providers';
import SignInScreen from './SignInScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({}),
}));

startLocalServer();

test('Android’s Back returns from the code to the number, and from there is left to the system', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  render(<SignInScreen />, { wrapper: Providers });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '98765 43210');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('6-digit code', {}, { timeout: 30_000 });

  const [back] = handlers;
  act(() => expect(back()).toBe(true));
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(/43210/);
  expect(handlers.size).toBe(0);
});
