import {LRUCache} from 'lru-cache';

import {getStrokeAlignment} from '../../document';
import {
  IDENTITY_MATRIX,
  containsBounds,
  createBounds,
  getCachedPathBounds,
  toRect,
} from '../../geometry';
import {
  ClipOp,
  FilterMode,
  StrokeCap,
  StrokeJoin,
  TileMode,
  beginLayer,
  createPaint,
  recordPicture,
  runInScope,
  toSkiaMatrix,
} from '../skia';
import {getCachedSkiaPath} from './path-cache';

const MAX_CACHED_PAINT_COUNT = 1024;

const TILE_MODES = {
  pad: TileMode.Clamp,
  repeat: TileMode.Repeat,
  reflect: TileMode.Mirror,
};

export const STROKE_CAPS = {
  butt: StrokeCap.Butt,
  round: StrokeCap.Round,
  square: StrokeCap.Square,
};
export const STROKE_JOINS = {
  miter: StrokeJoin.Miter,
  round: StrokeJoin.Round,
  bevel: StrokeJoin.Bevel,
};

function createGradientShader(context, gradient, matrix) {
  const {Skia} = context;
  const colors = gradient.stops.map(({color}) => context.getSkiaColor(color));
  const offsets = gradient.stops.map(({offset}) => offset);
  const tileMode = TILE_MODES[gradient.spread ?? 'pad'];
  if (gradient.type === 'linear') {
    return Skia.Shader.MakeLinearGradient(
      gradient.start,
      gradient.end,
      colors,
      offsets,
      tileMode,
      matrix,
    );
  }
  const {center, radius, focus = center, focusRadius = 0} = gradient;
  return Skia.Shader.MakeTwoPointConicalGradient(
    focus,
    focusRadius,
    center,
    radius,
    colors,
    offsets,
    tileMode,
    matrix,
  );
}

function drawPatternShapes(canvas, context, shapes) {
  shapes.forEach((shape) => {
    const saveCount =
      shape.opacity < 1
        ? beginLayer(context.Skia, canvas, null, {alpha: shape.opacity})
        : canvas.save();
    canvas.concat(toSkiaMatrix(shape.transform));
    drawSubpaths(canvas, context, shape.subpaths, shape);
    canvas.restoreToCount(saveCount);
  });
}

/** Returns whether a fill shows only the first tile of a pattern, whose shapes then need no tile image. */
function showsOneTile(fill, subpaths) {
  if (fill?.type !== 'pattern' || fill.transform || fill.opacity < 1)
    return false;
  const bounds = getCachedPathBounds(subpaths);
  return (
    bounds !== null &&
    containsBounds(createBounds(0, 0, fill.width, fill.height), bounds)
  );
}

function drawOneTile(canvas, context, {subpaths, fillRule}, {shapes}) {
  const saveCount = canvas.save();
  runInScope((scope) =>
    canvas.clipPath(
      getCachedSkiaPath(context, scope, {subpaths, fillRule}),
      ClipOp.Intersect,
      true,
    ),
  );
  drawPatternShapes(canvas, context, shapes);
  canvas.restoreToCount(saveCount);
}

function createPatternShader(context, scope, {width, height, shapes}, matrix) {
  const {Skia} = context;
  const tileBounds = createBounds(0, 0, width, height);
  const drawShapes = (canvas) => drawPatternShapes(canvas, context, shapes);
  return scope
    .add(recordPicture(Skia, drawShapes, tileBounds))
    .makeShader(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Linear,
      matrix,
      toRect(tileBounds),
    );
}

/** Returns the createPaint options of a document Paint. `scope` owns their Skia objects. */
export function getPaintOptions(context, scope, paint) {
  if (paint.type === 'solid') return {color: context.getSkiaColor(paint.color)};
  const matrix = scope.add(
    context.Skia.Matrix(toSkiaMatrix(paint.transform ?? IDENTITY_MATRIX)),
  );
  return paint.type === 'pattern'
    ? {
        shader: scope.add(createPatternShader(context, scope, paint, matrix)),
        alpha: paint.opacity,
      }
    : {shader: scope.add(createGradientShader(context, paint, matrix))};
}

export function createFillPaint(context, scope, fill) {
  return scope.add(
    createPaint(context.Skia, getPaintOptions(context, scope, fill)),
  );
}

export function createStrokePaint(context, scope, stroke) {
  const paint = scope.add(
    createPaint(context.Skia, {
      ...getPaintOptions(context, scope, stroke.paint),
      strokeWidth: stroke.width,
    }),
  );
  paint.setStrokeCap(STROKE_CAPS[stroke.cap]);
  paint.setStrokeJoin(STROKE_JOINS[stroke.join]);
  paint.setStrokeMiter(stroke.miterLimit);
  if (stroke.dashes.length > 0) {
    paint.setPathEffect(
      scope.add(
        context.Skia.PathEffect.MakeDash(stroke.dashes, stroke.dashOffset),
      ),
    );
  }
  return paint;
}

function drawStroke(canvas, path, {paint, alignment}) {
  if (alignment === 'center') {
    canvas.drawPath(path, paint);
    return;
  }
  canvas.save();
  canvas.clipPath(
    path,
    alignment === 'inside' ? ClipOp.Intersect : ClipOp.Difference,
    true,
  );
  canvas.drawPath(path, paint);
  canvas.restore();
}

/** A context resource. A drawing has many more shapes than solid styles. */
function createPaintCache() {
  const paints = new LRUCache({
    max: MAX_CACHED_PAINT_COUNT,
    dispose: (paint) => paint.dispose(),
  });
  const scope = {add: (paint) => paint};
  return {
    getPaint(key, create) {
      if (!paints.has(key)) paints.set(key, create(scope));
      return paints.get(key);
    },
    dispose: () => paints.clear(),
  };
}

/** Returns `[fillPaint, strokePaint]`, which are valid until the next call or the end of `scope`. */
function getSkiaPaints(context, scope, fill, stroke) {
  const isSolid =
    (!fill || fill.type === 'solid') &&
    (!stroke || (stroke.paint.type === 'solid' && stroke.dashes.length === 0));
  function getPaint({color}, keySuffix, create) {
    if (!isSolid) return create(scope);
    const {
      components: [red, green, blue],
      alpha,
    } = context.getDisplayColor(color);
    return context
      .getResource(createPaintCache)
      .getPaint(`${red} ${green} ${blue} ${alpha} ${keySuffix}`, create);
  }
  return [
    fill &&
      getPaint(fill, 'fill', (owner) => createFillPaint(context, owner, fill)),
    stroke &&
      getPaint(
        stroke.paint,
        `${stroke.width} ${stroke.cap} ${stroke.join} ${stroke.miterLimit}`,
        (owner) => createStrokePaint(context, owner, stroke),
      ),
  ];
}

/** Draws `subpaths` in a VectorStyle. */
export function drawSubpaths(
  canvas,
  context,
  subpaths,
  {fill, stroke, fillRule},
) {
  const isOneTile = showsOneTile(fill, subpaths) && !stroke?.isBehindFill;
  if (isOneTile) drawOneTile(canvas, context, {subpaths, fillRule}, fill);
  // Skia would draw a width of 0 as a hairline.
  const alignment = stroke?.width > 0 && getStrokeAlignment(stroke, subpaths);
  // An inside or outside stroke is drawn at twice its width, and clipped.
  const drawnStroke =
    alignment &&
    (alignment === 'center' ? stroke : {...stroke, width: 2 * stroke.width});
  runInScope((scope) => {
    const [fillPaint, paint] = getSkiaPaints(
      context,
      scope,
      !isOneTile && fill,
      drawnStroke,
    );
    // The path comes after the paints, because a pattern takes paths from the same cache.
    const path = getCachedSkiaPath(context, scope, {subpaths, fillRule});
    if (paint && stroke.isBehindFill)
      drawStroke(canvas, path, {paint, alignment});
    if (fillPaint) canvas.drawPath(path, fillPaint);
    if (paint && !stroke.isBehindFill)
      drawStroke(canvas, path, {paint, alignment});
  });
}
