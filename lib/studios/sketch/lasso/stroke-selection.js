import {createStore} from 'zustand';

import {
  addBrush,
  compareByOrder,
  getLayerMatrix,
  getStrokePoints,
  replaceOperations,
} from '../../../document';
import {
  IDENTITY_MATRIX,
  containsBounds,
  expandBounds,
  getBoundsCenter,
  getDistanceToPolyline,
  getPointsBounds,
  isInsidePolygon,
  multiplyMatrices,
  uniteBounds,
} from '../../../geometry';
import {getOperationBounds, getOperationIndex} from '../../../render';
import {createId} from '../../../runtime';

const MAX_TESTED_POINT_COUNT = 40;
const MIN_ENCLOSED_RATIO = 0.4;

/** An editor resource with the ids of the lassoed operations of the selected layer. */
export function createStrokeSelectionStore() {
  return createStore(() => ({operationIds: []}));
}

export function selectOperations(editor, operations) {
  editor
    .getResource(createStrokeSelectionStore)
    .setState({operationIds: operations.map(({id}) => id)});
  editor.requestFrame();
}

/** Returns `{layer, operations, box}`, or null if no operation is selected. */
export function getStrokeSelection(editor) {
  const [layer] = editor.getSelectedLayers();
  const {operationIds} = editor
    .getResource(createStrokeSelectionStore)
    .getState();
  const operations = operationIds
    .map((id) => layer?.payload?.operations?.get(id))
    .filter(Boolean);
  if (operations.length === 0) return null;
  const bounds = operations
    .map((operation) => getOperationBounds(operation, editor.context))
    .reduce(uniteBounds);
  return {
    layer,
    operations: operations.sort(compareByOrder),
    box: {bounds, matrix: getLayerMatrix(editor.getDocument(), layer.id)},
  };
}

/** Returns the strokes that lie largely inside `polygon`, and the fills that it surrounds. */
export function findEnclosedOperations(context, layer, polygon) {
  const polygonBounds = getPointsBounds(polygon);
  return getOperationIndex(context, layer)
    .findOperations(polygonBounds)
    .filter((operation) => {
      if (!operation.samples) {
        const bounds = getOperationBounds(operation, context);
        return (
          containsBounds(polygonBounds, bounds) &&
          isInsidePolygon(polygon, getBoundsCenter(bounds))
        );
      }
      const points = getStrokePoints(operation);
      const stride = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
      const testedPoints = points.filter(
        (point, index) => index % stride === 0,
      );
      return (
        testedPoints.filter((point) => isInsidePolygon(polygon, point))
          .length >=
        MIN_ENCLOSED_RATIO * testedPoints.length
      );
    });
}

/** Returns a list with the topmost brush stroke within `tolerance` of `point`, or an empty one. */
export function findOperationsAt(context, layer, point, tolerance) {
  return getOperationIndex(context, layer)
    .findOperations(expandBounds(getPointsBounds([point]), tolerance))
    .filter(
      (operation) =>
        operation.type === 'brush' &&
        getDistanceToPolyline(getStrokePoints(operation), point) <=
          tolerance + operation.size / 2,
    )
    .slice(-1);
}

/** Changes the selected operations by the fields from `getFields(operation)`. They stay selected. */
function updateSelectedOperations(editor, action, getFields, ...recipes) {
  const selection = getStrokeSelection(editor);
  const operations = selection.operations.map((operation) => ({
    ...operation,
    ...getFields(operation),
    id: createId(),
  }));
  const removedIds = selection.operations.map(({id}) => id);
  if (
    editor.execute(action, ...recipes, (draft) =>
      replaceOperations(draft, {
        layerId: selection.layer.id,
        removedIds,
        operations,
      }),
    )
  ) {
    // The earlier ids select the same strokes after an undo.
    editor
      .getResource(createStrokeSelectionStore)
      .setState(({operationIds}) => ({
        operationIds: [...operationIds, ...operations.map(({id}) => id)],
      }));
  }
}

/** `matrix` is in the coordinates of the layer. */
export function transformSelectedStrokes(editor, action, matrix) {
  updateSelectedOperations(editor, action, ({transform = IDENTITY_MATRIX}) => ({
    transform: multiplyMatrices(matrix, transform),
  }));
}

export function recolorSelectedStrokes(editor, color) {
  updateSelectedOperations(
    editor,
    'Recolor strokes',
    (operation) => operation.color && {color},
  );
}

/** `brush` is a result of getDocumentBrush. The strokes take its size and opacity too. */
export function setSelectedStrokesBrush(editor, brush) {
  updateSelectedOperations(
    editor,
    'Change brush',
    ({type}) =>
      type === 'brush' && {
        brushId: brush.id,
        size: brush.size,
        opacity: brush.opacity,
      },
    (draft) => addBrush(draft, {brush}),
  );
}

export function createStrokeRemoval({layer, operations}) {
  return (draft) =>
    replaceOperations(draft, {
      layerId: layer.id,
      removedIds: operations.map(({id}) => id),
    });
}

export function deleteSelectedStrokes(editor) {
  editor.execute(
    'Delete strokes',
    createStrokeRemoval(getStrokeSelection(editor)),
  );
}
