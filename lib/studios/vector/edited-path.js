import {
  getLayerMatrix,
  getSubtreeIds,
  isLayerLocked,
  isLayerVisible,
} from '../../document';
import {HANDLE_HIT_RADIUS} from '../../editor/canvas/overlay';
import {findLayerAt} from '../../editor/selection/hit-test';
import {
  findNearestSegment,
  getMatrixScale,
  invertMatrix,
  transformPoint,
} from '../../geometry';
import {createSkiaPath, getVectorSubpaths, runInScope} from '../../render';

// Smaller than the radius of a handle, so that a marquee can start near a path.
const SEGMENT_HIT_RADIUS = 0.6 * HANDLE_HIT_RADIUS;

/**
 * A committed vector layer with its outline, and the conversions between its coordinates and the spread's.
 * @typedef {{layer: object, subpaths: Subpath[], matrix: Matrix, toSpread: Function, toLayer: Function}} EditedPath
 */

export function createEditedPath(editor, layer) {
  const document = editor.getDocument();
  const matrix = getLayerMatrix(document, layer.id);
  const inverseMatrix = invertMatrix(matrix);
  return {
    layer,
    subpaths: getVectorSubpaths(layer, {document, Skia: editor.context.Skia}),
    matrix,
    toSpread: (point) => transformPoint(matrix, point),
    toLayer: (point) => transformPoint(inverseMatrix, point),
  };
}

/** Returns the EditedPath of the selection if that is one unlocked vector layer, or else null. */
export function getSelectedPath(editor) {
  const layers = editor.getSelectedLayers();
  return layers.length === 1 &&
    layers[0].type === 'vector' &&
    !isLayerLocked(editor.getDocument(), layers[0].id)
    ? createEditedPath(editor, layers[0])
    : null;
}

export function findSegmentAt({subpaths, matrix, toLayer}, event) {
  return findNearestSegment(
    subpaths,
    toLayer(event),
    SEGMENT_HIT_RADIUS / event.zoom / getMatrixScale(matrix),
  );
}

function isPathAt(editor, path, event) {
  const {x, y} = path.toLayer(event);
  return (
    findSegmentAt(path, event) !== null ||
    runInScope((scope) =>
      scope
        .add(
          createSkiaPath(
            editor.context.Skia,
            path.subpaths,
            path.layer.params.fillRule,
          ),
        )
        .contains(x, y),
    )
  );
}

/** Returns the topmost operand of a live boolean at a ToolEvent, or else `layer` itself. */
export function findOperandAt(editor, layer, event) {
  const document = editor.getDocument();
  return (
    getSubtreeIds(document, layer.id)
      .slice(1)
      .reverse()
      .filter(
        (id) => isLayerVisible(document, id) && !isLayerLocked(document, id),
      )
      .map((id) => document.layers.get(id))
      .find(
        (operand) =>
          operand.type === 'vector' &&
          !operand.maskSettings &&
          isPathAt(editor, createEditedPath(editor, operand), event),
      ) ?? layer
  );
}

/** Returns the path or shape at a ToolEvent, also inside a live boolean, or null. */
export function findVectorLayerAt(editor, event) {
  const layer = findLayerAt(editor, event);
  return layer?.type === 'vector' ? findOperandAt(editor, layer, event) : null;
}
