import {
  enableMapSet,
  enablePatches,
  isDraft,
  original,
  setAutoFreeze,
} from 'immer';

enableMapSet();
enablePatches();
// Freezing traverses every new value, which is too slow for large payloads.
setAutoFreeze(false);

/**
 * Returns the state of a draft at the start of its command, or `value` if it is not a draft.
 * Queries read this state, because iterating a draft creates a proxy for every element.
 */
export function getBaseState(value) {
  return isDraft(value) ? original(value) : value;
}
