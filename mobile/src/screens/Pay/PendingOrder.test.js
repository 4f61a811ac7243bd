import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import '../../i18n';
import { PendingOrder } from './PendingOrder';

jest.mock('../../queries/config', () => ({ useConfig: () => ({ data: { demo: false } }) }));
jest.mock('../../queries/payments', () => ({ useWatchOrder() {} }));

const order = { id: 'order', orderRef: 'REF', amount: 1500_00, upiLink: 'upi://pay?pa=sample@invalid&am=1500.00' };

test('a phone with no UPI app is told so, and keeps the QR code', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  render(<PendingOrder order={order} due={1500_00} />);
  fireEvent.press(screen.getByRole('button', { name: 'Pay ₹1,500 in a UPI app' }));

  expect(openURL).toHaveBeenCalledWith(order.upiLink);
  expect(await screen.findByText(/No UPI app opened/)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code to pay ₹1,500 by UPI')).toBeOnTheScreen();
});

test('a part approved since the order is named as still due, and a real server shows no simulated bank', () => {
  render(<PendingOrder order={order} due={2300_00} />);
  expect(screen.getByText(/₹800 will still be due/)).toBeOnTheScreen();
  expect(screen.queryByText('Simulated bank')).toBeNull();
});
