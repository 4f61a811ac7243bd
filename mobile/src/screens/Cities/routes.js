import { lazy } from 'react';

const roles = ['admin'];

export default [
  { name: 'Cities', path: 'admin/cities', roles, screen: lazy(() => import('./CitiesScreen')) },
  { name: 'CityForm', path: 'admin/city', roles, screen: lazy(() => import('./CityFormScreen')) },
  { name: 'Slots', path: 'admin/slots', roles, screen: lazy(() => import('./SlotsScreen')) },
];
