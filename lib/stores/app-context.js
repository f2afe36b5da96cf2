import {createContext, useContext} from 'react';

import {createResourceRegistry} from '../runtime';
import {DocumentRepository} from '../storage';
import {createMessageStore} from './message-store';
import {createRouterStore} from './router-store';
import {createSettingsStore} from './settings-store';

export const AppContext = createContext(null);

/** Returns the state that lives as long as the app. A feature adds its store with getResource. */
export function createApp(services) {
  const app = {
    services,
    repository: new DocumentRepository(services),
    routerStore: createRouterStore(),
    settingsStore: createSettingsStore(services.keyValueStore),
    messageStore: createMessageStore(),
  };
  return Object.assign(app, {
    getResource: createResourceRegistry(app).getResource,
  });
}

export function useApp() {
  return useContext(AppContext);
}
