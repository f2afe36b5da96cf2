import {createStore} from 'zustand';

/** An editor resource with the toggles of the Move tool. */
export function createMoveOptionsStore() {
  return createStore(() => ({
    addsToSelection: false,
    keepsProportions: true,
    rotatesInSteps: false,
  }));
}
