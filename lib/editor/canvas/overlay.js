import {CANVAS_COLORS} from '../../components/canvas-colors';
import {getDistance} from '../../geometry';
import {PointMode, createPaint, runInScope} from '../../render';

// Overlays are drawn in points on the screen, so they keep their size at every zoom.

export const HANDLE_HIT_RADIUS = 22;
/** A pointer that moves less than this many points has tapped. */
export const DRAG_THRESHOLD = 6;

const HANDLE_RADIUS = 5.5;

/** Returns the member of `handles`, with `x` and `y` in the spread, that a ToolEvent hits. */
export function findHandleAt(handles, event) {
  let nearestHandle = null;
  let nearestDistance = HANDLE_HIT_RADIUS / event.zoom;
  handles.forEach((handle) => {
    if (getDistance(handle, event) < nearestDistance) {
      nearestHandle = handle;
      nearestDistance = getDistance(handle, event);
    }
  });
  return nearestHandle;
}

export function drawPolyline(
  Skia,
  canvas,
  points,
  {
    isClosed = false,
    isDashed = false,
    color = CANVAS_COLORS.selection,
    width = 1,
  } = {},
) {
  runInScope((scope) => {
    const paint = scope.add(createPaint(Skia, {color, strokeWidth: width}));
    if (isDashed)
      paint.setPathEffect(scope.add(Skia.PathEffect.MakeDash([5, 3], 0)));
    canvas.drawPoints(
      PointMode.Polygon,
      isClosed ? [...points, points[0]] : points,
      paint,
    );
  });
}

export function drawHandles(
  Skia,
  canvas,
  points,
  {isSquare = false, isSelected = false, radius = HANDLE_RADIUS} = {},
) {
  runInScope((scope) => {
    const paints = [
      scope.add(
        createPaint(Skia, {
          color: isSelected ? CANVAS_COLORS.selection : CANVAS_COLORS.handle,
        }),
      ),
      scope.add(
        createPaint(Skia, {color: CANVAS_COLORS.selection, strokeWidth: 1.5}),
      ),
    ];
    points.forEach(({x, y}) =>
      paints.forEach((paint) => {
        if (isSquare)
          canvas.drawRect(
            {
              x: x - radius,
              y: y - radius,
              width: 2 * radius,
              height: 2 * radius,
            },
            paint,
          );
        else canvas.drawCircle(x, y, radius, paint);
      }),
    );
  });
}
