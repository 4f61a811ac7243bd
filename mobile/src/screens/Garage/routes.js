import AddressesScreen from './AddressesScreen';
import CarDetailScreen from './CarDetailScreen';
import CarFormScreen from './CarFormScreen';
import GarageScreen from './GarageScreen';

const roles = ['customer'];

export default [
  { name: 'Garage', path: 'garage', roles, screen: GarageScreen },
  { name: 'CarForm', path: 'car-form', roles, screen: CarFormScreen },
  { name: 'CarDetail', path: 'garage/:carId', roles, screen: CarDetailScreen },
  { name: 'Addresses', path: 'addresses', roles, screen: AddressesScreen },
];
