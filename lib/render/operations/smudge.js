import {
  createBounds,
  expandBounds,
  getPointsBounds,
  roundBoundsOut,
  toRect,
} from '../../geometry';
import {TIP_PADDING, getTipImage} from '../brushes/brush-textures';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  TRANSPARENT,
  beginLayer,
  createPaint,
  runInScope,
} from '../skia';

const TIP = {tip: 'round', hardness: 0.2, roundness: 1};
const TIP_DIAMETER = 64;
const TIP_RECT = {
  x: TIP_PADDING,
  y: TIP_PADDING,
  width: TIP_DIAMETER,
  height: TIP_DIAMETER,
};
const BATCH_POINT_COUNT = 8;

function getDabBounds({x, y}, radius) {
  return createBounds(x - radius, y - radius, 2 * radius, 2 * radius);
}

/** Mixes the pixels around each of `points` into those around the next, on a CPU surface. */
function dragPixels(context, source, {points, radius, strength}) {
  const {Skia, graphics} = context;
  return runInScope((scope) => {
    const surface = scope.add(
      graphics.createRasterSurface(source.width(), source.height()),
    );
    const canvas = surface.getCanvas();
    const drawTip = (bounds, paintOptions) =>
      canvas.drawImageRectOptions(
        getTipImage(context, TIP, TIP_DIAMETER),
        TIP_RECT,
        toRect(bounds),
        FilterMode.Linear,
        MipmapMode.None,
        scope.add(createPaint(Skia, paintOptions)),
      );
    canvas.clear(TRANSPARENT);
    canvas.drawImage(source, 0, 0);
    points.slice(1).forEach((point, index) => {
      const carried = scope.add(
        surface.makeImageSnapshot(toRect(getDabBounds(points[index], radius))),
      );
      const bounds = getDabBounds(point, radius);
      const alpha = strength * (0.5 + point.pressure / 2);
      drawTip(bounds, {alpha, blendMode: BlendMode.DstOut});
      const saveCount = beginLayer(Skia, canvas, bounds, {
        blendMode: BlendMode.Plus,
      });
      canvas.drawImage(carried, bounds.minX, bounds.minY);
      drawTip(bounds, {alpha, blendMode: BlendMode.DstIn});
      canvas.restoreToCount(saveCount);
    });
    return surface.makeImageSnapshot();
  });
}

/** A task that smudges a CellImage along `points`, which are `{x, y, pressure}` in whole pixels. */
export function* smudgeCells(context, cellImage, {points, radius, strength}) {
  for (let index = 0; index < points.length - 1; index += BATCH_POINT_COUNT) {
    const batch = points.slice(index, index + BATCH_POINT_COUNT + 1);
    const bounds = roundBoundsOut(
      expandBounds(getPointsBounds(batch), radius + 1),
    );
    const source = yield* cellImage.readImage(bounds);
    const localPoints = batch.map(({x, y, pressure}) => ({
      x: x - bounds.minX,
      y: y - bounds.minY,
      pressure,
    }));
    const result = dragPixels(context, source, {
      points: localPoints,
      radius,
      strength,
    });
    source.dispose();
    yield* cellImage.writeImage(result, bounds);
    result.dispose();
    yield;
  }
}
