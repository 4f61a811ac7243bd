require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Circle: 'Circle' }));
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => require('node:crypto').randomFillSync(array) }));
jest.mock('./src/services/secret-store', () => require('./src/services/secret-store.web'));

// `require.context` exists only in Metro.
jest.mock('./src/i18n/locale-files', () => ({ localeFiles: mockContext('src/i18n/locales', /\.json$/) }));
jest.mock('./src/navigation/route-files', () => ({ routeFiles: mockContext('src/screens', /\/routes\.js$/) }));

function mockContext(folder, pattern) {
  const paths = require('node:fs').readdirSync(`${__dirname}/${folder}`, { recursive: true });
  const load = (path) => require(`./${folder}/${path}`);
  return Object.assign(load, { keys: () => paths.filter((path) => pattern.test(path)) });
}
