import {UNBOUNDED, toRect} from '../../geometry';
import {ClipOp, PaintStyle} from './enums';

/** A Gaussian blur reaches this many times its sigma. */
export const BLUR_EXTENT = 3;

export const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** Returns the row-major 3 × 3 form that canvas.concat and Skia.Matrix take. */
export function toSkiaMatrix(m) {
  return [m[0], m[2], m[4], m[1], m[3], m[5], 0, 0, 1];
}

/** `color` is a CSS string or a Skia color. A `strokeWidth` makes a stroking paint. */
export function createPaint(
  Skia,
  {
    color,
    alpha,
    blendMode,
    shader,
    colorFilter,
    imageFilter,
    strokeWidth,
    isAntiAliased = true,
  } = {},
) {
  const paint = Skia.Paint();
  if (!isAntiAliased) paint.setAntiAlias(false);
  if (color) paint.setColor(Skia.Color(color));
  if (alpha !== undefined) paint.setAlphaf(alpha);
  if (blendMode !== undefined) paint.setBlendMode(blendMode);
  if (shader) paint.setShader(shader);
  if (colorFilter) paint.setColorFilter(colorFilter);
  if (imageFilter) paint.setImageFilter(imageFilter);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

/** Fills `bounds` without anti-aliasing, so that adjacent fills leave no seam. */
export function fillBounds(Skia, canvas, bounds, paintOptions) {
  const paint = createPaint(Skia, {isAntiAliased: false, ...paintOptions});
  canvas.drawRect(toRect(bounds), paint);
  paint.dispose();
}

export function clipToBounds(canvas, bounds) {
  canvas.clipRect(toRect(bounds), ClipOp.Intersect, false);
}

/** Opens a layer that is composited with `paintOptions`. Returns the count for restoreToCount. */
export function beginLayer(Skia, canvas, bounds, paintOptions) {
  const saveCount = canvas.save();
  // A clip limits the layer, because the native saveLayer frees a plain rectangle before its use.
  if (bounds) clipToBounds(canvas, bounds);
  const paint = createPaint(Skia, paintOptions);
  canvas.saveLayer(paint);
  paint.dispose();
  return saveCount;
}

export function recordPicture(Skia, draw, bounds = UNBOUNDED) {
  const recorder = Skia.PictureRecorder();
  try {
    draw(recorder.beginRecording(toRect(bounds)));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

/** Like recordPicture, for a `draw` that returns a task. */
export function* recordPictureTask(Skia, draw, bounds = UNBOUNDED) {
  const recorder = Skia.PictureRecorder();
  try {
    yield* draw(recorder.beginRecording(toRect(bounds)));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}
