import { getStateFromPath } from '@react-navigation/native';
import { findInSources } from '../../test/sources';
import { screenMapFor } from './screen-map';
import { TABS } from './tabs';

const ROLES = Object.keys(TABS);
const namesFor = (role) => {
  const { tabs, stack } = screenMapFor(role);
  return [...tabs, ...stack].map(({ name }) => name);
};
const opened = (role, path) => getStateFromPath(path, screenMapFor(role).linking.config)?.routes;

test.each(ROLES)('a %s has every tab, and no two screens share a name', (role) => {
  const names = namesFor(role);
  expect(names.slice(0, TABS[role].length)).toEqual(TABS[role].map(({ name }) => name));
  expect(names).toEqual([...new Set(names)]);
});

test('every screen that the source navigates to exists', () => {
  const known = ['Tabs', ...[...ROLES, 'visitor'].flatMap(namesFor)];
  const targets = findInSources(/\bnavigation\.(?:navigate|push|replace|popTo)\(\s*'(\w+)'/g);
  expect(targets).toContain('Checkout');
  expect(targets.filter((name) => !known.includes(name))).toEqual([]);
});

test('a link opens above the tabs, and only for a role that has the screen', () => {
  expect(opened('customer', '/app/book/s1?carId=c1')).toMatchObject([
    { name: 'Tabs' },
    { name: 'BookingSetup', params: { serviceId: 's1', carId: 'c1' } },
  ]);
  expect(opened('admin', '/app/admin/slots')).toMatchObject([{ name: 'Tabs' }, { name: 'Slots' }]);
  expect(opened('customer', '/app/admin/slots')).toBeUndefined();
});
