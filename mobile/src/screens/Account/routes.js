import AccountScreen from './AccountScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import PrivacyScreen from './PrivacyScreen';

const roles = ['customer', 'mechanic', 'admin'];

export default [
  { name: 'Account', path: 'account', roles, screen: AccountScreen },
  { name: 'Privacy', path: 'privacy', roles: [...roles, 'visitor'], screen: PrivacyScreen },
  { name: 'DeleteAccount', path: 'account/delete', roles, screen: DeleteAccountScreen },
];
