import {useStore} from 'zustand';

import {useApp} from './app-context';

/** Returns `{pushRoute, replaceRoute, popRoute}`. */
export function useRouter() {
  return useApp().routerStore.getState();
}

export function useSettings(selector) {
  return useStore(useApp().settingsStore, selector);
}

export function useShowMessage() {
  return useApp().messageStore.getState().showMessage;
}
