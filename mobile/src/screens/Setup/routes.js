import { lazy } from 'react';

export default [{ name: 'Setup', path: 'admin/setup', roles: ['admin'], screen: lazy(() => import('./SetupScreen')) }];
