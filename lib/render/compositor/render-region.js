import {getSpreadBounds} from '../../document';
import {
  createScale,
  expandBounds,
  getMatrixScale,
  intersectBounds,
  multiplyMatrices,
  roundBoundsOut,
  scaleBounds,
  transformBounds,
  uniteBounds,
} from '../../geometry';
import {applyProof} from '../color/press-shaders';
import {FilterMode, fillBounds} from '../skia';
import {drawItems} from './compositor';
import {findSpreadItems, selectItems} from './items';
import {SurfaceTarget} from './render-targets';

const MAX_PADDING_PX = 512;

/** Returns the distance in device pixels over which the filters of a spread read their backdrop. */
function getFilterPadding(context, spread, matrix) {
  return Math.ceil(
    context.scene.getFilterMargin(spread) * getMatrixScale(matrix),
  );
}

/** Extends device `bounds` by the filter padding, up to the edge of the spread. */
export function getPaddedBounds(context, spread, {matrix, bounds}) {
  const spreadBounds = uniteBounds(
    bounds,
    roundBoundsOut(transformBounds(matrix, getSpreadBounds(spread))),
  );
  const padding = Math.min(
    MAX_PADDING_PX,
    getFilterPadding(context, spread, matrix),
  );
  return intersectBounds(expandBounds(bounds, padding), spreadBounds);
}

/**
 * Composites a region of a spread, and returns a SurfaceTarget with exactly `bounds`, or null if
 * the region is empty. `matrix` maps the spread to device space. `layerIds` limits the layers.
 * `proof` is an optional Proof. The remaining options are those of a Pass.
 */
export function* compositeRegion(
  context,
  {
    spread,
    matrix,
    bounds,
    layerIds = null,
    includesMasters = true,
    proof = null,
    ...passOptions
  },
) {
  // A filter that would need a larger surface runs at a reduced resolution.
  const reduction =
    2 **
    Math.max(
      0,
      Math.ceil(
        Math.log2(getFilterPadding(context, spread, matrix) / MAX_PADDING_PX),
      ),
    );
  const reducedMatrix = multiplyMatrices(createScale(1 / reduction), matrix);
  const reducedBounds = roundBoundsOut(scaleBounds(bounds, 1 / reduction));
  const paddedBounds = getPaddedBounds(context, spread, {
    matrix: reducedMatrix,
    bounds: reducedBounds,
  });

  const {masterItems, pageItems} = findSpreadItems(context, spread, {
    matrix: reducedMatrix,
    bounds: paddedBounds,
  });
  const items = (includesMasters ? masterItems : []).concat(
    layerIds
      ? selectItems(context, pageItems, {layerIds, bounds: paddedBounds})
      : pageItems,
  );
  if (items.length === 0) {
    return null;
  }
  const createTarget = (targetBounds) =>
    new SurfaceTarget(context, targetBounds);
  const paddedTarget = createTarget(paddedBounds);
  let result = null;
  try {
    yield;
    yield* drawItems(
      {...passOptions, context, createTarget},
      paddedTarget,
      items,
    );
    applyProof(context, paddedTarget, proof);
    if (getFilterPadding(context, spread, matrix) === 0) {
      result = paddedTarget;
    } else {
      result = createTarget(bounds);
      const canvas = result.getCanvas();
      canvas.save();
      canvas.scale(reduction, reduction);
      fillBounds(context.Skia, canvas, paddedBounds, {
        shader: paddedTarget.takeSnapshot(FilterMode.Linear),
      });
      canvas.restore();
    }
    return result;
  } finally {
    if (result !== paddedTarget) paddedTarget.dispose();
  }
}

/** Like compositeRegion, but returns a raster image or null. */
export function* renderRegion(context, options) {
  const target = yield* compositeRegion(context, options);
  try {
    return target && target.readImage();
  } finally {
    target?.dispose();
  }
}
