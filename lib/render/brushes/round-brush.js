import {getStrokePoints} from '../../document';
import {expandBounds, getPointsBounds} from '../../geometry';
import {StrokeCap, createPaint} from '../skia';

const MIN_WIDTH_RATIO = 0.1;

/** Draws line segments through `points`, with a width that follows their pressure. */
export function drawBrushSegments(canvas, {size, color}, points, context) {
  const paint = createPaint(context.Skia, {
    color: context.getSkiaColor(color),
    strokeWidth: size,
  });
  paint.setStrokeCap(StrokeCap.Round);
  points.forEach((point, index) => {
    const previous = points[Math.max(0, index - 1)];
    paint.setStrokeWidth(size * Math.max(MIN_WIDTH_RATIO, point.pressure));
    canvas.drawLine(previous.x, previous.y, point.x, point.y, paint);
  });
  paint.dispose();
}

export const brushOperationType = {
  getBounds: (stroke) =>
    expandBounds(getPointsBounds(getStrokePoints(stroke)), stroke.size / 2),
  record: (canvas, stroke, context) =>
    drawBrushSegments(canvas, stroke, getStrokePoints(stroke), context),
};
