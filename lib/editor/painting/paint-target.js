import {
  addBrush,
  appendOperation,
  createPixelLayer,
  getContainerMatrix,
  getLayerMatrix,
  getPixelSelection,
  insertLayers,
  isLayerLocked,
  isLayerVisible,
  shareSelectionAsset,
} from '../../document';
import {invertMatrix, multiplyMatrices} from '../../geometry';

/**
 * Where a paint operation goes. `recipes` prepare it, `matrix` maps the spread to its layer, and
 * `operationFields` belong in each operation.
 * @typedef {{layerId: string, matrix: Matrix, recipes: Function[], operationFields: object}} PaintTarget
 */

/** Returns a PaintTarget, which the selection limits. `layerMatrix` maps its layer to the spread. */
export function createPaintTarget(editor, {layer, layerMatrix, recipes = []}) {
  const matrix = invertMatrix(layerMatrix);
  const selection = getPixelSelection(
    editor.getDocument(),
    editor.getActiveSpread(),
  );
  return {
    layerId: layer.id,
    matrix,
    recipes: selection ? [...recipes, shareSelectionAsset] : recipes,
    operationFields: {
      ...(layer.params.isAlphaLocked && {compositeMode: 'sourceAtop'}),
      ...(selection && {
        selectionMaskAssetId: selection.asset.id,
        selectionMaskTransform: multiplyMatrices(matrix, selection.matrix),
      }),
    },
  };
}

function createNewLayerTarget(editor, layerFields) {
  const layer = createPixelLayer(layerFields);
  const position = editor.getInsertionPosition();
  return createPaintTarget(editor, {
    layer,
    layerMatrix: getContainerMatrix(editor.getDocument(), position),
    recipes: [(draft) => insertLayers(draft, {layers: [layer], position})],
  });
}

function findPaintProblem(document, layer, operationType) {
  if (layer?.type !== 'pixel') {
    return ['erase', 'smudge'].includes(operationType)
      ? `Choose a paint layer to ${operationType}. To hide part of another layer, add a mask.`
      : null;
  }
  if (isLayerLocked(document, layer.id))
    return 'This layer is locked. Unlock it or choose another layer.';
  if (!isLayerVisible(document, layer.id))
    return 'This layer is hidden. Show it or choose another layer.';
  return layer.params.isAlphaLocked && operationType === 'erase'
    ? 'Turn off alpha lock to erase on this layer.'
    : null;
}

/**
 * Returns the PaintTarget of the selected pixel layer or painted mask, or else of a new layer.
 * Returns null, with a message, if an operation of `operationType` is not possible there.
 */
export function resolvePaintTarget(editor, operationType, newLayerFields) {
  const document = editor.getDocument();
  const [layer] = editor.getSelectedLayers();
  const problem = findPaintProblem(document, layer, operationType);
  if (problem) {
    editor.showMessage(problem);
    return null;
  }
  if (layer?.type !== 'pixel')
    return createNewLayerTarget(editor, newLayerFields);
  return createPaintTarget(editor, {
    layer,
    layerMatrix: getLayerMatrix(document, layer.id),
  });
}

/** Like resolvePaintTarget. A new layer exists as a preview, until a commit or cancelPreview. */
export function preparePaintTarget(editor, operationType) {
  const target = resolvePaintTarget(editor, operationType);
  return target && editor.preview(...target.recipes) ? target : null;
}

/** Appends `operations` to a PaintTarget in one undo step, with the `brush` or `asset` that they use. */
export function commitOperations(
  editor,
  action,
  {target, operations, brush, asset},
) {
  const {layerId} = target;
  const isCommitted = editor.execute(action, ...target.recipes, (draft) => {
    if (brush) addBrush(draft, {brush});
    if (asset) draft.assets.set(asset.id, asset);
    operations.forEach((operation) =>
      appendOperation(draft, {layerId, operation}),
    );
  });
  if (isCommitted) editor.selectLayers([layerId]);
}
