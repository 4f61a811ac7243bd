import OffersScreen from './OffersScreen';

export default [{ name: 'Offers', path: 'offers', roles: ['customer'], screen: OffersScreen }];
