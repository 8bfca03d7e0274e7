import { TABS } from './registry';

/** A screen that is in every tab has an address in each. Its bare path opens it in the first. */
function addressOf(route, tab) {
  const path = route.path ?? route.name.toLowerCase();
  if (route.tab) return path;
  return { path: `${tab.root.toLowerCase()}/${path}`, alias: tab === TABS[0] ? [path] : [] };
}

/** The address of each screen, on the web and after `crewline://`. A link opens above its tab's first screen. */
export const signedInScreens = Object.fromEntries(
  TABS.map((tab) => [
    tab.name,
    {
      initialRouteName: tab.root,
      screens: Object.fromEntries(tab.routes.map((route) => [route.name, addressOf(route, tab)])),
    },
  ]),
);
