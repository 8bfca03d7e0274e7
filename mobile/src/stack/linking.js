import { TABS } from './registry';

const pathOf = (route, tab) => {
  const path = route.path ?? route.name.toLowerCase();
  return route.tab ? path : `${tab.root.toLowerCase()}/${path}`;
};

/** The address of each screen, on the web and after `crewline://`. A link opens above its tab's first screen. */
export const signedInScreens = Object.fromEntries(
  TABS.map((tab) => [
    tab.name,
    {
      initialRouteName: tab.root,
      screens: Object.fromEntries(tab.routes.map((route) => [route.name, pathOf(route, tab)])),
    },
  ]),
);
