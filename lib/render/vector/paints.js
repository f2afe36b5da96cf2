import {IDENTITY_MATRIX} from '../../geometry';
import {
  StrokeCap,
  StrokeJoin,
  TileMode,
  createPaint,
  toSkiaMatrix,
} from '../skia';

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

function createGradientShader(context, scope, gradient) {
  const {Skia} = context;
  const colors = gradient.stops.map(({color}) => context.getSkiaColor(color));
  const offsets = gradient.stops.map(({offset}) => offset);
  const tileMode = TILE_MODES[gradient.spread ?? 'pad'];
  const matrix = scope.add(
    Skia.Matrix(toSkiaMatrix(gradient.transform ?? IDENTITY_MATRIX)),
  );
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

/** Returns the createPaint options of a document Paint. `scope` owns their Skia objects. */
export function getPaintOptions(context, scope, paint) {
  return paint.type === 'solid'
    ? {color: context.getSkiaColor(paint.color)}
    : {shader: scope.add(createGradientShader(context, scope, paint))};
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
