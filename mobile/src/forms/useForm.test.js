import { codeRequest } from '@doorstep/core/inputs/accounts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, ErrorBanner, FormField } from '../components';
import { ApiError } from '../services/api';
import { useForm } from './useForm';

function PhoneForm({ send }) {
  const form = useForm(codeRequest, { defaultValues: { phone: '' } });
  return (
    <>
      <FormField control={form.control} name="phone" label="Phone" />
      <ErrorBanner error={form.failure} />
      <Button title="Send" onPress={form.submit(send)} />
    </>
  );
}

async function submit(typed, send) {
  render(<PhoneForm send={send} />);
  fireEvent.changeText(screen.getByLabelText('Phone'), typed);
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  return screen.getByLabelText('Phone');
}

const refuse = (details) => () => Promise.reject(new ApiError({ status: 422, code: 'no', message: 'No.', ...details }));

test('sends the cleaned value', async () => {
  const send = jest.fn();
  await submit('0 98765-43210', send);
  expect(send).toHaveBeenCalledWith({ phone: '+919876543210' });
});

test('refuses bad input in the server’s words, without calling it', async () => {
  const send = jest.fn();
  await submit('12345', send);
  expect(screen.getByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['phone', true],
  ['code', false],
  [undefined, false],
])('a refusal naming %s is shown, and what was typed stays', async (field, isBesideField) => {
  const input = await submit('98765 43210', refuse({ field }));
  expect(screen.getByText('No.')).toBeOnTheScreen();
  expect(input.props).toMatchObject({ value: '98765 43210', 'aria-invalid': isBesideField });
});
