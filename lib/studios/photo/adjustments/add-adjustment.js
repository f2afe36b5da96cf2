import {createAdjustmentLayer} from '../../../document';
import {getLengthScale} from '../../../editor';
import {ADJUSTMENTS, getDefaultValues} from '../../../render';
import {createSelectionMaskRecipes} from '../selection/selection-layers';

/** Adds an adjustment or filter, which the selection masks if there is one. Returns whether it did. */
export function addAdjustment(editor, kind) {
  const {label, parameters} = ADJUSTMENTS[kind];
  const layer = createAdjustmentLayer({
    kind,
    name: label,
    values: getDefaultValues(parameters, getLengthScale(editor.getDocument())),
  });
  return editor.addLayer(
    `Add ${label}`,
    layer,
    ...createSelectionMaskRecipes(editor, layer.id),
  );
}
