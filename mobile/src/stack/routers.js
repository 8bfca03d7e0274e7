import { routeNamed, TABS } from './registry';

/** Lets `navigate('Task', { id })` work from any tab, by handing it to the stack that has the screen. */
export const tabRouter = (router) => ({
  getStateForAction(state, action, options) {
    const route = action.type === 'NAVIGATE' && routeNamed(action.payload.name);
    if (!route) return router.getStateForAction(state, action, options);
    const tab = TABS.find(({ root }) => root === route.tab) ?? state.routes[state.index];
    const params = { screen: route.name, params: action.payload.params, initial: route.name === tab.root };
    return router.getStateForAction(state, { ...action, payload: { name: tab.name, params } }, options);
  },
});

export const stackRouter = (router) => ({
  getStateForAction(state, action, options) {
    if (action.type !== 'NAVIGATE') return router.getStateForAction(state, action, options);
    const [root] = state.routes;
    const { name } = action.payload;
    // At a desk the list stays in reach, and what it opens takes the place of what was open.
    const fromList = action.source === root.key && !routeNamed(name)?.sheet;
    const from = fromList || name === root.name ? { ...state, index: 0, routes: [root] } : state;
    return router.getStateForAction(from, action, options);
  },
});
