import { lazyScreen } from '../../navigation/lazy-screen';

const roles = ['admin'];

export default [
  { name: 'Cities', path: 'admin/cities', roles, screen: lazyScreen(() => import('./CitiesScreen')) },
  { name: 'CityForm', path: 'admin/city', roles, screen: lazyScreen(() => import('./CityFormScreen')) },
  { name: 'Slots', path: 'admin/slots', roles, screen: lazyScreen(() => import('./SlotsScreen')) },
];
