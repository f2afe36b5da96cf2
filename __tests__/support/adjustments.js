import {createAdjustmentLayer} from '../../lib/document';
import {ADJUSTMENTS, getDefaultValues} from '../../lib/render';

/** `changes` replace default values, also inside a group. */
export function createTestAdjustment(kind, changes = {}, fields = {}) {
  const {parameters, groups = {}} = ADJUSTMENTS[kind];
  const values = getDefaultValues(parameters);
  Object.entries(changes).forEach(([key, value]) => {
    values[key] = groups[key] ? {...values[key], ...value} : value;
  });
  return createAdjustmentLayer({kind, values, ...fields});
}
