import {
  getPageAtPoint,
  getPositionAbove,
  moveLayers,
  transformLayers,
} from '../../document';
import {
  applyAboutPivot,
  createRotation,
  createTranslation,
  getAngle,
  invertMatrix,
  snapAngle,
  toRadians,
  transformBounds,
  transformPoint,
} from '../../geometry';
import {
  getBoxCenter,
  getBoxScaleMatrix,
  scaleSelection,
} from '../selection/selection-box';
import {getBoxPoint} from './box-handles';

// Each gesture has an `action` name and `getChange(event)`, which returns the `recipes` for the
// pointer's position and their `matrix` in spread coordinates.

const MIN_SCALE = 0.01;
const RIGHT_ANGLE_TOLERANCE = toRadians(3);

/** Moves the top-level layers among `layerIds` to a page. Within a spread they keep their stacking. */
function createPageRecipes(document, layerIds, {pageId, changesSpread}) {
  const movedIds = layerIds.filter(
    (id) =>
      !document.layers.get(id).parentId &&
      document.layers.get(id).pageId !== pageId,
  );
  return movedIds.map(
    (id) => (draft) =>
      moveLayers(draft, {
        layerIds: [id],
        position: changesSpread
          ? {pageId}
          : {...getPositionAbove(draft, id), pageId},
      }),
  );
}

export function createMoveGesture({editor, box, startEvent, snapper}) {
  const {layerIds} = box;
  const startBounds = transformBounds(box.matrix, box.bounds);
  const createChange = (matrix) => ({
    matrix,
    recipes: [(draft) => transformLayers(draft, {layerIds, matrix})],
  });

  function getChange(event) {
    const x = event.x - startEvent.x;
    const y = event.y - startEvent.y;
    const offset = snapper.snapBounds(
      transformBounds(createTranslation(x, y), startBounds),
    );
    return createChange(createTranslation(x + offset.x, y + offset.y));
  }

  /** On release, top-level layers go to the page on which they were dropped. */
  function getFinalChange(event) {
    const document = editor.getDocument();
    const isTopLevel = layerIds.every(
      (id) => !document.layers.get(id).parentId,
    );
    const spread = isTopLevel
      ? editor.viewport.findSpreadAt(event.screenPoint)
      : event.spread;
    const {matrix: dragMatrix} = getChange(event);
    const {matrix, recipes} = createChange(
      createTranslation(
        dragMatrix[4] + event.spread.x - spread.x,
        dragMatrix[5] + event.spread.y - spread.y,
      ),
    );
    const pageId = getPageAtPoint(
      spread,
      transformPoint(matrix, getBoxCenter(box)),
    ).page.id;
    return {
      pageId,
      recipes: [
        ...recipes,
        ...createPageRecipes(document, layerIds, {
          pageId,
          changesSpread: spread.id !== event.spread.id,
        }),
      ],
    };
  }

  return {action: 'Move', getChange, getFinalChange};
}

function limitScale(scale) {
  return Math.abs(scale) < MIN_SCALE ? MIN_SCALE : scale;
}

export function createScaleGesture({
  editor,
  box,
  startEvent,
  snapper,
  handle,
  options,
}) {
  const pivot = getBoxPoint(box, 1 - handle.u, 1 - handle.v);
  const start = getBoxPoint(box, handle.u, handle.v);
  const span = {x: start.x - pivot.x, y: start.y - pivot.y};
  const isUpright = box.matrix[1] === 0 && box.matrix[2] === 0;
  const snapAxes = ['x', 'y'].filter((axis) => !isUpright || span[axis] !== 0);
  const keepsProportions =
    options.keepsProportions && span.x !== 0 && span.y !== 0;

  function getChange(event) {
    const position = snapper.snapPoint(
      {
        x: handle.x + event.x - startEvent.x,
        y: handle.y + event.y - startEvent.y,
      },
      snapAxes,
    );
    const local = transformPoint(invertMatrix(box.matrix), position);
    const [freeX, freeY] = ['x', 'y'].map((axis) =>
      span[axis] === 0
        ? 1
        : limitScale((local[axis] - pivot[axis]) / span[axis]),
    );
    const uniformScale = Math.max(Math.abs(freeX), Math.abs(freeY));
    const scaling = keepsProportions
      ? {
          scaleX: Math.sign(freeX) * uniformScale,
          scaleY: Math.sign(freeY) * uniformScale,
          pivot,
        }
      : {scaleX: freeX, scaleY: freeY, pivot};
    return {
      matrix: getBoxScaleMatrix(box, scaling),
      recipes: [
        (draft) =>
          scaleSelection(draft, {studios: editor.studios, box, ...scaling}),
      ],
    };
  }

  return {action: 'Resize', getChange};
}

export function createRotateGesture({box, startEvent, options}) {
  const center = getBoxCenter(box);
  const startAngle = Math.atan2(box.matrix[1], box.matrix[0]);

  function getChange(event) {
    const angle =
      startAngle + getAngle(center, event) - getAngle(center, startEvent);
    const isNearRightAngle =
      Math.abs(Math.sin(2 * angle)) < 2 * RIGHT_ANGLE_TOLERANCE;
    const matrix = applyAboutPivot(
      createRotation(
        (options.rotatesInSteps || isNearRightAngle
          ? snapAngle(angle)
          : angle) - startAngle,
      ),
      center,
    );
    return {
      matrix,
      recipes: [
        (draft) => transformLayers(draft, {layerIds: box.layerIds, matrix}),
      ],
    };
  }

  return {action: 'Rotate', getChange};
}
