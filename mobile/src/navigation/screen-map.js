import { preloaderOf } from './lazy-screen';
import { routeFiles } from './route-files';
import { TABS } from './tabs';

const areas = routeFiles.keys().map((path) => routeFiles(path));

/** A role's tabs, stack screens, their URLs, and what runs beside them. 'visitor' is someone signed out. */
export function screenMapFor(role) {
  const forRole = ({ roles }) => roles.includes(role);
  const reachable = areas.flatMap((area) => area.default).filter(forRole);
  const companions = areas.flatMap((area) => area.companions ?? []).filter(forRole);
  companions.push({ component: preloaderOf(reachable) });
  const tabs = (TABS[role] ?? [])
    .map((tab) => ({ ...tab, ...reachable.find((route) => route.name === tab.name) }))
    .filter((tab) => tab.screen || tab.opens);
  const stack = reachable.filter((route) => !tabs.some((tab) => tab.name === route.name));

  const linking = {
    prefixes: ['doorstep://'],
    config: {
      path: 'app',
      // A deep link gets the tabs behind it, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
    },
  };
  return { tabs, stack, companions, linking };
}

const pathsOf = (screens) =>
  Object.fromEntries(screens.filter(({ screen }) => screen).map(({ name, path }) => [name, path]));
