import {
  addMask,
  clearPixelSelection,
  createFragment,
  createMaskSettings,
  createPixelLayer,
  getFragmentRootIds,
  getLayerMatrix,
  getPixelSelection,
  getPositionAbove,
  insertFragment,
  renewFragmentIds,
  shareSelectionAsset,
  updateLayer,
} from '../../../document';
import {invertMatrix, multiplyMatrices} from '../../../geometry';
import {findPhotoLayer} from '../photo-layer';

/** Returns the recipes that turn the selection into a mask of a layer. Empty without a selection. */
export function createSelectionMaskRecipes(editor, layerId) {
  const selection = getPixelSelection(
    editor.getDocument(),
    editor.getActiveSpread(),
  );
  if (!selection) return [];
  function addSelectionMask(draft) {
    const mask = createPixelLayer({
      name: 'Mask',
      baseAssetId: selection.asset.id,
      maskSettings: createMaskSettings({background: 0}),
      transform: multiplyMatrices(
        invertMatrix(getLayerMatrix(draft, layerId)),
        selection.matrix,
      ),
    });
    addMask(draft, {layerId, mask});
  }
  return [addSelectionMask, shareSelectionAsset, clearPixelSelection];
}

export function maskWithSelection(editor) {
  const layer = findPhotoLayer(editor, {acceptsAdjustment: true});
  if (!layer) editor.showMessage('Add a layer to mask first.');
  else if (
    editor.execute(
      'Mask with selection',
      ...createSelectionMaskRecipes(editor, layer.id),
    )
  )
    editor.selectLayers([layer.id]);
}

/** Adds a masked copy of the photo layer, so that the cutout's edge stays editable. */
export function copySelectionToLayer(editor) {
  const layer = findPhotoLayer(editor);
  if (!layer) {
    editor.showMessage('Add a layer to copy from first.');
    return;
  }
  const document = editor.getDocument();
  const fragment = renewFragmentIds(createFragment(document, [layer.id]));
  const [layerId] = getFragmentRootIds(fragment);
  const isAdded = editor.execute(
    'New layer from selection',
    (draft) =>
      insertFragment(draft, {
        fragment,
        position: getPositionAbove(document, layer.id),
      }),
    (draft) => updateLayer(draft, {layerId, name: 'Cutout', locked: false}),
    ...createSelectionMaskRecipes(editor, layerId),
  );
  if (isAdded) editor.selectLayers([layerId]);
}
