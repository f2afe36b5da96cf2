import {createColor} from '../../lib/color';
import {
  createBrush,
  createPixelLayer,
  packStrokePoints,
} from '../../lib/document';
import {createId, createRange} from '../../lib/runtime';
import {createTestDocument} from './documents';
import {renderPage} from './rendering';

const DEFAULT_SAMPLE = {
  pressure: 1,
  tiltDeg: 0,
  azimuthDeg: 0,
  rollDeg: 0,
  t: 0,
};

/** Returns 21 evenly spaced points for each side of a polyline through `[x, y]` corners. */
export function createPolylinePoints(...corners) {
  return corners.slice(1).flatMap(([endX, endY], index) => {
    const [x, y] = corners[index];
    return createRange(0, 21).map((step) => ({
      x: x + ((endX - x) * step) / 20,
      y: y + ((endY - y) * step) / 20,
    }));
  });
}

export function createStrokeOperation(brush, points, fields) {
  return {
    id: createId(),
    type: 'brush',
    order: 0,
    brushId: brush.id,
    size: brush.size,
    opacity: brush.opacity,
    smoothing: 0,
    color: createColor('rgb', [0, 0, 0]),
    samples: packStrokePoints(
      points.map((point) => ({...DEFAULT_SAMPLE, ...point})),
    ),
    ...fields,
  };
}

export function createSketchDocument(brush, operations, fields) {
  const layer = createPixelLayer();
  operations.forEach((operation, order) =>
    layer.payload.operations.set(operation.id, {...operation, order}),
  );
  return createTestDocument([layer], {
    brushes: new Map([[brush.id, brush]]),
    ...fields,
  });
}

/** Renders a stroke of size 20, by default along y = 50, in which every point has `sample`. */
export async function renderStroke(
  brushFields,
  {sample, points = createPolylinePoints([10, 50], [90, 50]), ...fields} = {},
) {
  const brush = createBrush({size: 20, ...brushFields});
  const operation = createStrokeOperation(
    brush,
    points.map((point) => ({...sample, ...point})),
    fields,
  );
  const image = await renderPage(createSketchDocument(brush, [operation]));
  const getAlpha = (x, y) => image.getPixel(x, y)[3];
  return {
    ...image,
    getAlpha,
    /** The summed coverage of the column at x = 50. */
    thickness: createRange(0, 100).reduce(
      (sum, y) => sum + getAlpha(50, y) / 255,
      0,
    ),
  };
}
