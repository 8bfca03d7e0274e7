import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Rows3 from 'lucide-react-native/icons/rows-3';

const routeFiles = require.context('./routes', false, /\.js$/);

/** Every screen behind the sign-in. docs/app.md describes a route's keys. */
export const ROUTES = routeFiles.keys().flatMap((file) => routeFiles(file).default);

export const routeNamed = (name) => ROUTES.find((route) => route.name === name);

export const isAllowed = (route, membership, user) => route.allow?.(membership.role, user) ?? true;

const ICONS = {
  Timeline: Rows3,
  News: Newspaper,
  Tasks: ListChecks,
  Chat: MessageSquareMore,
  More: LayoutGrid,
};

/** A tab is a stack that starts at the screen of its name. A route without a tab is in every stack. */
export const TABS = Object.entries(ICONS)
  .filter(([root]) => routeNamed(root))
  .map(([root, icon]) => ({
    name: `${root}Tab`,
    root,
    icon,
    routes: ROUTES.filter((route) => (route.tab ?? root) === root),
  }));

/** The entry of a stack that fills the page: its last, unless that is a sheet. */
export const pageOf = (stackState) => stackState.routes.findLast(({ name }) => !routeNamed(name).sheet);
