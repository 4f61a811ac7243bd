import { lazy } from 'react';
import AccountScreen from './AccountScreen';

const roles = ['customer', 'mechanic', 'admin'];

export default [
  { name: 'Account', path: 'account', roles, screen: AccountScreen },
  { name: 'Privacy', path: 'privacy', roles: [...roles, 'visitor'], screen: lazy(() => import('./PrivacyScreen')) },
  { name: 'DeleteAccount', path: 'account/delete', roles, screen: lazy(() => import('./DeleteAccountScreen')) },
];
