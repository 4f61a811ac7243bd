import HomeScreen from './HomeScreen';

export default [{ name: 'Home', path: '', roles: ['customer'], screen: HomeScreen }];
