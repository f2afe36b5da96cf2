import {createStore} from 'zustand';

import {createId} from '../runtime';

/** The short message that is shown over every screen. */
export function createMessageStore() {
  return createStore((set) => ({
    message: null,
    showMessage: (text) => set({message: {key: createId(), text}}),
    dismissMessage: () => set({message: null}),
  }));
}
