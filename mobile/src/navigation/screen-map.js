import { preloaderOf } from './lazy-screen';
import { routeFiles } from './route-files';
import { TABS } from './tabs';
import { visitorLinking } from './visitor-linking';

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

  // A deep link gets the tabs behind it, so that Back has somewhere to go.
  const screens = { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) };
  const links =
    role === 'visitor'
      ? visitorLinking(pathsOf(stack))
      : { config: { path: 'app', initialRouteName: 'Tabs', screens } };
  return { tabs, stack, companions, linking: { prefixes: ['doorstep://'], ...links } };
}

const pathsOf = (screens) =>
  Object.fromEntries(screens.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]));
