import {packStrokePoints} from '../../document';
import {createRange} from '../../runtime';
import {BlendMode, drawRasterImage} from '../skia';
import {drawStroke} from './strokes';

const POINT_COUNT = 80;

/** Returns an image of one wavy stroke whose pressure rises and falls. The caller owns it. */
export function renderBrushSample(context, brush, {width, height, color}) {
  const size = Math.min(brush.size, 0.55 * height);
  const margin = 0.35 * height;
  const points = createRange(0, POINT_COUNT + 1).map((index) => {
    const ratio = index / POINT_COUNT;
    return {
      x: margin + ratio * (width - 2 * margin),
      y: height * (0.5 - 0.2 * Math.sin(2 * Math.PI * ratio)),
      pressure: Math.sin(Math.PI * ratio) ** 0.8,
      tiltDeg: 0,
      azimuthDeg: 0,
      rollDeg: 0,
      t: index,
    };
  });
  const stroke = {
    size,
    color,
    opacity: brush.opacity,
    smoothing: 0,
    samples: packStrokePoints(points),
  };
  return drawRasterImage(context.graphics, {width, height}, (canvas) =>
    drawStroke(canvas, stroke, {
      context,
      brush,
      scale: 1,
      blendMode: BlendMode.SrcOver,
    }),
  );
}
