import {
  containsPoint,
  getBoundsCorners,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  invertMatrix,
  transformPoint,
} from '../../geometry';
import {
  HANDLE_HIT_RADIUS,
  drawHandles,
  drawPolyline,
  findHandleAt,
} from '../canvas/overlay';

const ROTATION_HANDLE_DISTANCE = 34;
// On a shorter side, handles would leave no room to drag the box itself.
const MIN_SIDE_LENGTH = 3 * HANDLE_HIT_RADIUS;

/** `u` and `v` run from 0 to 1 across the box. The result is in the box's own coordinates. */
export function getBoxPoint({bounds}, u, v) {
  return {
    x: interpolateNumber(bounds.minX, bounds.maxX, u),
    y: interpolateNumber(bounds.minY, bounds.maxY, v),
  };
}

function createHandle(box, u, v) {
  return {u, v, ...transformPoint(box.matrix, getBoxPoint(box, u, v))};
}

/** Returns the on-screen lengths of the box's sides. */
function getSideLengths(box, zoom) {
  const origin = createHandle(box, 0, 0);
  return {
    width: getDistance(origin, createHandle(box, 1, 0)) * zoom,
    height: getDistance(origin, createHandle(box, 0, 1)) * zoom,
  };
}

function getScaleHandles(box, zoom) {
  const {width, height} = getSideLengths(box, zoom);
  const getStops = (length) =>
    length >= MIN_SIDE_LENGTH ? [0, 0.5, 1] : [0, 1];
  return getStops(width).flatMap((u) =>
    getStops(height)
      .filter((v) => u !== 0.5 || v !== 0.5)
      .map((v) => createHandle(box, u, v)),
  );
}

function getRotationHandle(box, zoom) {
  const top = createHandle(box, 0.5, 0);
  const above = {x: top.x - box.matrix[2], y: top.y - box.matrix[3]};
  return {
    isRotation: true,
    ...interpolatePoint(
      top,
      above,
      ROTATION_HANDLE_DISTANCE / zoom / getDistance(top, above),
    ),
  };
}

export function isInsideBox(box, point) {
  return containsPoint(
    box.bounds,
    transformPoint(invertMatrix(box.matrix), point),
  );
}

/** Returns the scale handle `{u, v}` or the rotation handle under a ToolEvent, or null. */
export function findBoxHandle(box, event) {
  const {width, height} = getSideLengths(box, event.zoom);
  if (Math.min(width, height) < MIN_SIDE_LENGTH && isInsideBox(box, event)) {
    return null;
  }
  return findHandleAt(
    [...getScaleHandles(box, event.zoom), getRotationHandle(box, event.zoom)],
    event,
  );
}

export function drawSelectionBox(
  canvas,
  {Skia, matrix, zoom},
  box,
  {showsHandles},
) {
  const toScreen = (point) => transformPoint(matrix, point);
  drawPolyline(
    Skia,
    canvas,
    getBoundsCorners(box.bounds).map((corner) =>
      toScreen(transformPoint(box.matrix, corner)),
    ),
    {isClosed: true},
  );
  if (showsHandles) {
    const rotationPoint = toScreen(getRotationHandle(box, zoom));
    drawPolyline(Skia, canvas, [
      toScreen(createHandle(box, 0.5, 0)),
      rotationPoint,
    ]);
    drawHandles(Skia, canvas, getScaleHandles(box, zoom).map(toScreen));
    drawHandles(Skia, canvas, [rotationPoint], {isSelected: true});
  }
}
