import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../components';
import '../i18n';
import { ErrorBoundary } from './ErrorBoundary';

function showFailing(fault) {
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function Garage() {
    if (fault.error) throw fault.error;
    return <Text>Garage</Text>;
  }
  render(
    <ErrorBoundary>
      <Garage />
    </ErrorBoundary>,
  );
}

afterEach(() => jest.restoreAllMocks());

test('a crash offers a retry, which brings the screen back', () => {
  const fault = { error: new TypeError('no such field') };
  showFailing(fault);
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  fault.error = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Garage')).toBeOnTheScreen();
});

test('code that could not be downloaded offers a reload', () => {
  showFailing({ error: Object.assign(new Error('Loading failed'), { name: 'AsyncRequireError' }) });
  expect(screen.getByRole('button', { name: 'Reload the app' })).toBeEnabled();
});
