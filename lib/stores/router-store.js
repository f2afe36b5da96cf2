import {createStore} from 'zustand';

import {createId} from '../runtime';

function createRoute(name, params = {}) {
  return {key: createId(), name, params};
}

/** A stack of routes. The last one is visible. */
export function createRouterStore() {
  return createStore((set) => ({
    routes: [createRoute('home')],
    pushRoute: (name, params) =>
      set(({routes}) => ({routes: [...routes, createRoute(name, params)]})),
    replaceRoute: (name, params) =>
      set(({routes}) => ({
        routes: [...routes.slice(0, -1), createRoute(name, params)],
      })),
    popRoute: () =>
      set(({routes}) => ({
        routes: routes.length > 1 ? routes.slice(0, -1) : routes,
      })),
  }));
}
