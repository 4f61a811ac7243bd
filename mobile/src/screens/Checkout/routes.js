import CheckoutScreen from './CheckoutScreen';

export default [{ name: 'Checkout', path: 'checkout', roles: ['customer'], screen: CheckoutScreen }];
