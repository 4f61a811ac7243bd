import CityCheckScreen from './CityCheckScreen';

export default [{ name: 'CityCheck', path: 'city', roles: ['customer'], screen: CityCheckScreen }];
