import ServiceDetailScreen from './ServiceDetailScreen';
import ServicesScreen from './ServicesScreen';

export default [
  { name: 'Services', path: 'services', roles: ['customer'], screen: ServicesScreen },
  { name: 'ServiceDetail', path: 'services/:serviceId', roles: ['customer'], screen: ServiceDetailScreen },
];
