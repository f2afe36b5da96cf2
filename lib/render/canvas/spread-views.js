import {
  createBounds,
  createScale,
  createTranslation,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  transformBounds,
} from '../../geometry';
import {getSpreadPixelBounds} from './tiles';

/**
 * @typedef {{matrix: Matrix, width: number, height: number, pixelRatio: number, isMoving?: boolean}} Viewport
 *   `matrix` maps workspace coordinates to points on the screen.
 * @typedef {{spread: Spread, scale: number, bounds: Bounds, screenMatrix: Matrix}} SpreadView
 *   The visible part of a spread in device space. `screenMatrix` maps that space to the screen.
 */

/** Returns the SpreadView of each of `spreads` that a Viewport shows, for tiles at `scale`. */
export function listSpreadViews(
  spreads,
  {matrix, width, height, pixelRatio},
  scale,
) {
  const screenBounds = createBounds(0, 0, width, height);
  const {minY, maxY} = transformBounds(invertMatrix(matrix), screenBounds);
  const alignToPixel = (value, index) =>
    index < 4 ? value : Math.round(value * pixelRatio) / pixelRatio;
  return spreads
    .filter(
      (spread) =>
        spread.y - spread.bleed < maxY &&
        spread.y + spread.height + spread.bleed > minY,
    )
    .map((spread) => {
      const screenMatrix = multiplyMatrices(
        matrix,
        createTranslation(spread.x, spread.y),
        createScale(1 / scale),
      ).map(alignToPixel);
      const visibleBounds = roundBoundsOut(
        transformBounds(invertMatrix(screenMatrix), screenBounds),
      );
      return {
        spread,
        scale,
        screenMatrix,
        bounds: intersectBounds(
          visibleBounds,
          getSpreadPixelBounds(spread, scale),
        ),
      };
    })
    .filter(({bounds}) => bounds);
}
