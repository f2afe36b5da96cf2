import {
  createScale,
  createTranslation,
  expandBounds,
  intersectBounds,
  multiplyMatrices,
  roundBoundsOut,
  toRect,
  uniteBounds,
} from '../../geometry';
import {SurfaceTarget} from '../compositor';
import {
  BLUR_EXTENT,
  BlendMode,
  TileMode,
  beginLayer,
  clipToBounds,
  createImageShader,
  fillBounds,
  runInScope,
  toSkiaMatrix,
} from '../skia';

/**
 * Coverage in spread coordinates. `draw(canvas)` draws it as white with alpha, and whatever it
 * draws outside `bounds` counts only as the neighborhood of a blur.
 * @typedef {{bounds: Bounds, draw: (canvas) => void}} Coverage
 */

const MAX_MASK_PIXEL_COUNT = 6e6;
const MAX_MASK_SIDE = 4096;
const WHITE = Float32Array.of(1, 1, 1, 1);

/** Returns the pixels `{width, height, matrix, bounds}` of a mask that covers `bounds`. */
export function getMaskGrid(spreadBounds) {
  const bounds = roundBoundsOut(spreadBounds);
  const rect = toRect(bounds);
  const scale = Math.min(
    1,
    Math.sqrt(MAX_MASK_PIXEL_COUNT / (rect.width * rect.height)),
    MAX_MASK_SIDE / Math.max(rect.width, rect.height),
  );
  const [width, height] = [rect.width, rect.height].map((length) =>
    Math.max(1, Math.round(length * scale)),
  );
  return {
    width,
    height,
    bounds,
    scale,
    matrix: multiplyMatrices(
      createTranslation(rect.x, rect.y),
      createScale(rect.width / width, rect.height / height),
    ),
  };
}

/** Returns the image of a Coverage on a grid from getMaskGrid. The caller owns it. */
export function rasterizeCoverage(context, coverage, {width, height, matrix}) {
  const target = new SurfaceTarget(context, {
    minX: 0,
    minY: 0,
    maxX: width,
    maxY: height,
  });
  try {
    const canvas = target.getCanvas();
    canvas.concat(
      toSkiaMatrix([
        1 / matrix[0],
        0,
        0,
        1 / matrix[3],
        -matrix[4] / matrix[0],
        -matrix[5] / matrix[3],
      ]),
    );
    coverage.draw(canvas);
    return target.readImage();
  } finally {
    target.dispose();
  }
}

/** `matrix` maps the image to the spread. Where it touches its border, it continues outwards. */
export function createImageCoverage(Skia, {image, matrix, bounds}) {
  return {
    bounds,
    draw: (canvas) =>
      runInScope((scope) =>
        fillBounds(Skia, canvas, expandBounds(bounds, 1e4), {
          shader: scope.add(createImageShader(Skia, image, {matrix})),
        }),
      ),
  };
}

function drawCoverageWith(Skia, canvas, coverage, paintOptions) {
  const saveCount = beginLayer(Skia, canvas, null, paintOptions);
  clipToBounds(canvas, expandBounds(coverage.bounds, 0.5));
  coverage.draw(canvas);
  canvas.restoreToCount(saveCount);
}

export function invertCoverage(Skia, coverage, bounds) {
  return {
    bounds,
    draw(canvas) {
      canvas.drawColor(WHITE);
      if (coverage)
        drawCoverageWith(Skia, canvas, coverage, {blendMode: BlendMode.DstOut});
    },
  };
}

/** `mode` is 'new', 'add', 'subtract' or 'intersect'. `base` and the result can be null. */
export function combineCoverages(Skia, base, coverage, mode) {
  if (mode === 'new' || !base) return mode === 'subtract' ? null : coverage;
  const bounds = {
    add: uniteBounds(base.bounds, coverage.bounds),
    subtract: base.bounds,
    intersect: intersectBounds(base.bounds, coverage.bounds),
  }[mode];
  // Sums leave no seam where two soft edges meet. A difference is the inverse of a sum.
  function draw(canvas) {
    drawCoverageWith(Skia, canvas, base);
    if (mode === 'subtract') canvas.drawColor(WHITE, BlendMode.Xor);
    drawCoverageWith(Skia, canvas, coverage, {
      blendMode: mode === 'intersect' ? BlendMode.DstIn : BlendMode.Plus,
    });
    if (mode === 'subtract') canvas.drawColor(WHITE, BlendMode.Xor);
  }
  return bounds && {bounds, draw};
}

export function featherCoverage(Skia, coverage, sigma) {
  return {
    bounds: expandBounds(coverage.bounds, BLUR_EXTENT * sigma),
    draw: (canvas) =>
      runInScope((scope) => {
        const saveCount = beginLayer(Skia, canvas, null, {
          imageFilter: scope.add(
            Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null),
          ),
        });
        coverage.draw(canvas);
        canvas.restoreToCount(saveCount);
      }),
  };
}

/** A negative `distance` shrinks. Two squares at 45° to each other make an octagon, which is nearly round. */
export function growCoverage(Skia, coverage, distance) {
  const radius = Math.abs(distance);
  const diagonalRadius = Math.floor(radius / (1 + Math.SQRT2));
  const steps = [
    {angleDeg: 0, stepRadius: radius - Math.SQRT2 * diagonalRadius},
    {angleDeg: 45, stepRadius: diagonalRadius},
  ].filter(({stepRadius}) => stepRadius > 0);
  return {
    bounds: expandBounds(coverage.bounds, Math.max(0, 1.1 * distance)),
    draw: (canvas) =>
      runInScope((scope) => {
        const saveCount = canvas.save();
        steps.forEach(({angleDeg, stepRadius}) => {
          const imageFilter = Skia.ImageFilter[
            distance > 0 ? 'MakeDilate' : 'MakeErode'
          ](stepRadius, stepRadius, null);
          canvas.rotate(angleDeg, 0, 0);
          beginLayer(Skia, canvas, null, {imageFilter: scope.add(imageFilter)});
          canvas.rotate(-angleDeg, 0, 0);
        });
        coverage.draw(canvas);
        canvas.restoreToCount(saveCount);
      }),
  };
}
