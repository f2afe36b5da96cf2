import {
  getBoundsCenter,
  getMatrixScale,
  toRadians,
  toRect,
  transformPoint,
  translatePoint,
} from '../../geometry';
import {fillBounds, runInScope} from '../skia';
import {getPaintOptions} from '../vector/paints';
import {drawSilhouette} from './silhouette';

const OUTSIDE_RATIOS = {outside: 1, center: 0.5, inside: 0};

function createShadowDrawer(isInverted) {
  return (
    canvas,
    {color, offsetX = 0, offsetY = 0, blur, spread, intensity},
    {pass, content, bounds, matrix},
  ) => {
    const scale = getMatrixScale(matrix);
    const offset = transformPoint([...matrix.slice(0, 4), 0, 0], {
      x: offsetX,
      y: offsetY,
    });
    drawSilhouette(pass, canvas, {
      content,
      bounds,
      color,
      offset,
      sigma: blur * scale,
      intensity,
      growth: (isInverted ? -spread : spread) * scale,
      isInverted,
    });
  };
}

function createOutlineDrawer(isInverted) {
  return (
    canvas,
    {color, width, position},
    {pass, content, bounds, matrix},
  ) => {
    const growth =
      (OUTSIDE_RATIOS[position] - (isInverted ? 1 : 0)) *
      width *
      getMatrixScale(matrix);
    if (growth !== 0)
      drawSilhouette(pass, canvas, {
        content,
        bounds,
        color,
        growth,
        isInverted,
      });
  };
}

/** Returns a gradient Paint across `frame`, in the same coordinates. */
export function getOverlayGradient(
  {stops, shape, angleDeg, scale, centerOffset = {x: 0, y: 0}},
  frame,
) {
  const {width, height} = toRect(frame);
  const center = translatePoint(getBoundsCenter(frame), {
    x: centerOffset.x * width,
    y: centerOffset.y * height,
  });
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  const radius =
    (scale * Math.min(width / Math.abs(cosine), height / Math.abs(sine))) / 2 ||
    1;
  const getPoint = (distance) => ({
    x: center.x + distance * cosine,
    y: center.y + distance * sine,
  });
  return shape === 'linear'
    ? {type: 'linear', stops, start: getPoint(-radius), end: getPoint(radius)}
    : {type: 'radial', stops, center, radius};
}

function drawGradientOverlay(
  canvas,
  effect,
  {pass: {context}, bounds, matrix, getFrame},
) {
  const frame = getFrame();
  if (frame)
    runInScope((scope) =>
      fillBounds(
        context.Skia,
        canvas,
        bounds,
        getPaintOptions(context, scope, {
          ...getOverlayGradient(effect, frame),
          transform: matrix,
        }),
      ),
    );
}

/**
 * The effects in their stacking order, bottom to top. `drawOutside` draws behind the layer, and
 * `drawInside` over it, limited to its shape. Both take `(canvas, effect, {pass, content, bounds,
 * matrix, getFrame})` and draw in device space. `matrix` maps the layer's container to that space.
 */
export const EFFECT_TYPES = {
  dropShadow: {drawOutside: createShadowDrawer(false)},
  outerGlow: {drawOutside: createShadowDrawer(false)},
  gradientOverlay: {drawInside: drawGradientOverlay},
  colorOverlay: {
    drawInside: (canvas, {color}, {pass: {context}, bounds}) =>
      fillBounds(context.Skia, canvas, bounds, {
        color: context.getSkiaColor(color),
      }),
  },
  innerShadow: {drawInside: createShadowDrawer(true)},
  outline: {
    drawOutside: createOutlineDrawer(false),
    drawInside: createOutlineDrawer(true),
  },
};
