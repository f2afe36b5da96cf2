import {
  getLayerMatrix,
  getOutermostLayerIds,
  isLayerLocked,
  transformLayers,
} from '../../document';
import {
  IDENTITY_MATRIX,
  applyAboutPivot,
  createScale,
  getBoundsCenter,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  uniteBounds,
} from '../../geometry';
import {getLayerFrame, getSpreadFrame} from '../../render';

/**
 * The box around the unlocked selected layers. `matrix` maps its `bounds` to the spread, so the
 * box of a single layer turns with that layer.
 * @typedef {{layerIds: string[], bounds: Bounds, matrix: Matrix}} SelectionBox
 */

/** Returns the selected layers that can be changed, without those inside another, bottom to top. */
export function getEditableLayerIds(editor) {
  const document = editor.getDocument();
  return getOutermostLayerIds(
    document,
    editor.store.getState().selectedLayerIds,
  ).filter((id) => !isLayerLocked(document, id));
}

function computeSelectionBox(editor) {
  const {context} = editor;
  const layerIds = getEditableLayerIds(editor).filter((id) =>
    context.document.layers.has(id),
  );
  if (layerIds.length === 1) {
    const bounds = getLayerFrame(
      context,
      context.document.layers.get(layerIds[0]),
    );
    return (
      bounds && {
        layerIds,
        bounds,
        matrix: getLayerMatrix(context.document, layerIds[0]),
      }
    );
  }
  const bounds = layerIds.reduce(
    (union, id) => uniteBounds(union, getSpreadFrame(context, id)),
    null,
  );
  return bounds && {layerIds, bounds, matrix: IDENTITY_MATRIX};
}

/** The box is drawn in every frame, and is slow to compute for a large group. */
function createSelectionBoxCache(editor) {
  const cache = {selectedLayerIds: null, box: null};
  cache.dispose = editor.context.subscribe(() => {
    cache.selectedLayerIds = null;
  });
  return cache;
}

/** Returns the SelectionBox, or null if nothing with an extent is selected. */
export function getSelectionBox(editor) {
  const cache = editor.getResource(createSelectionBoxCache);
  const {selectedLayerIds} = editor.store.getState();
  if (cache.selectedLayerIds !== selectedLayerIds) {
    Object.assign(cache, {selectedLayerIds, box: computeSelectionBox(editor)});
  }
  return cache.box;
}

export function getBoxCenter({bounds, matrix}) {
  return transformPoint(matrix, getBoundsCenter(bounds));
}

/** Returns the matrix, in spread coordinates, that scales a box along its own axes about `pivot`. */
export function getBoxScaleMatrix({matrix}, {scaleX, scaleY, pivot}) {
  return multiplyMatrices(
    matrix,
    applyAboutPivot(createScale(scaleX, scaleY), pivot),
    invertMatrix(matrix),
  );
}

/** Scales the layers of a box. A studio can resize a single layer's geometry instead, as for text. */
export function scaleSelection(draft, {studios, box, scaleX, scaleY, pivot}) {
  const layer = draft.layers.get(box.layerIds[0]);
  const isResized =
    box.layerIds.length === 1 &&
    studios.some(({resizeLayer}) =>
      resizeLayer?.(draft, {
        layer,
        scaleX: Math.abs(scaleX),
        scaleY: Math.abs(scaleY),
      }),
    );
  if (isResized) {
    layer.transform = multiplyMatrices(layer.transform, [
      Math.sign(scaleX),
      0,
      0,
      Math.sign(scaleY),
      pivot.x * (1 - scaleX),
      pivot.y * (1 - scaleY),
    ]);
  } else {
    transformLayers(draft, {
      layerIds: box.layerIds,
      matrix: getBoxScaleMatrix(box, {scaleX, scaleY, pivot}),
    });
  }
}
