import {assertImageSize} from '../../../document';
import {
  createBounds,
  createRotation,
  createScale,
  createTranslation,
  getGridCells,
  multiplyMatrices,
  toRadians,
  toRect,
} from '../../../geometry';
import {
  DisposalScope,
  RenderContext,
  TRANSPARENT,
  TileMode,
  createImageFromPixels,
  createImageShader,
  fillBounds,
  getPaintOptions,
  toSkiaMatrix,
} from '../../../render';
import {runTask} from '../../../runtime';
import {storeRasterNode} from '../../common/rasterize-node';
import {readGradientStops} from './gradient-stops';
import {MESSAGES} from './messages';
import {getGradientFrame, getGradientLine, readPaint} from './paints';

/**
 * A Conversion that can draw: `context` compiles shaders, and `scope` owns every Skia object.
 * All shaders are in page coordinates.
 * @typedef {Conversion & {context: RenderContext, scope: DisposalScope}} Painter
 */

const CELL_SIZE = 256;

// `p` is in lengths of the gradient's radius, along its line and across it.
const RAMP_FORMULAS = {
  angle: 'fract(atan(p.y, p.x) / 6.2831853)',
  diamond: 'abs(p.x) + abs(p.y)',
};

/** Resolves to the result of the task `paint(painter)`. */
export function runWithPainter(conversion, paint) {
  const scope = new DisposalScope();
  const context = scope.add(new RenderContext(conversion));
  return runTask(
    paint({...conversion, context, scope}),
    conversion.signal,
  ).finally(() => scope.dispose());
}

/** Returns the RasterFrame with one pixel for each pixel of the page within `bounds`. */
export function createPixelFrame(bounds) {
  const {x, y, width, height} = toRect(bounds);
  assertImageSize(width, height);
  return {
    width,
    height,
    pixelBounds: createBounds(0, 0, width, height),
    matrix: createTranslation(-x, -y),
  };
}

export function createRuntimeShader(
  {context, scope},
  source,
  {uniforms = [], children},
) {
  return scope.add(
    context
      .getRuntimeEffect(source, () => source)
      .makeShaderWithChildren(uniforms, children),
  );
}

export function createColorShader({context, scope, readColor}, color) {
  return scope.add(
    context.Skia.Shader.MakeColor(context.getSkiaColor(readColor(color))),
  );
}

/** Returns a shader with the colors of `gradient` from x = 0 to x = 1. */
export function createRampShader(painter, gradient) {
  return getPaintOptions(painter.context, painter.scope, {
    type: 'linear',
    stops: readGradientStops(painter, gradient),
    start: {x: 0, y: 0},
    end: {x: 1, y: 0},
  }).shader;
}

function createGradientShader(painter, gradient, layerFrame) {
  if (!RAMP_FORMULAS[gradient.style])
    return getPaintOptions(
      painter.context,
      painter.scope,
      readPaint(painter, gradient, layerFrame),
    ).shader;
  const {center, end} = getGradientLine(
    gradient,
    getGradientFrame(painter, gradient, layerFrame),
  );
  return createRuntimeShader(
    painter,
    `uniform shader ramp;
    uniform float2 center;
    uniform float2 axis;
    half4 main(float2 position) {
      float2 offset = position - center;
      float2 p = float2(dot(offset, axis), offset.y * axis.x - offset.x * axis.y) / dot(axis, axis);
      return ramp.eval(float2(${RAMP_FORMULAS[gradient.style]}, 0));
    }`,
    {
      uniforms: [center.x, center.y, end.x - center.x, end.y - center.y],
      children: [createRampShader(painter, gradient)],
    },
  );
}

function createPatternShader(
  painter,
  record,
  {id, scale = 1, angle = 0, phase = {x: 0, y: 0}, align, linked},
) {
  const {
    psd,
    context: {Skia},
    scope,
  } = painter;
  const pattern = psd.patterns?.find((candidate) => candidate.id === id);
  if (!pattern) {
    painter.addReportEntry(MESSAGES.missingPattern);
    return scope.add(Skia.Shader.MakeColor(TRANSPARENT));
  }
  const origin = ((align ?? linked ?? true) && record.referencePoint) || {
    x: 0,
    y: 0,
  };
  const image = createImageFromPixels(Skia, {
    pixels: pattern.data,
    width: pattern.bounds.w,
    height: pattern.bounds.h,
  });
  const matrix = multiplyMatrices(
    createTranslation(origin.x + phase.x, origin.y + phase.y),
    createRotation(toRadians(-angle)),
    createScale(scale),
  );
  return scope.add(
    createImageShader(Skia, scope.add(image), {
      matrix,
      tileMode: TileMode.Repeat,
    }),
  );
}

/** Returns the shader of any content of a layer whose shape has the bounds `layerFrame`. */
export function createContentShader(painter, record, content, layerFrame) {
  if (content.type === 'color')
    return createColorShader(painter, content.color);
  return content.type === 'pattern'
    ? createPatternShader(painter, record, content)
    : createGradientShader(painter, content, layerFrame);
}

/** A task that stores `shader` within `bounds`, and returns the LayerNode of that pixel layer. */
export function* storeShader(painter, shader, bounds) {
  const {context, scope} = painter;
  const frame = createPixelFrame(bounds);
  const surface = scope.add(
    context.graphics.createRasterSurface(frame.width, frame.height),
  );
  const canvas = surface.getCanvas();
  canvas.clear(TRANSPARENT);
  canvas.concat(toSkiaMatrix(frame.matrix));
  for (const cell of getGridCells(bounds, CELL_SIZE)) {
    fillBounds(context.Skia, canvas, cell.bounds, {shader});
    yield;
  }
  return yield* storeRasterNode(painter, surface.makeImageSnapshot(), frame);
}
