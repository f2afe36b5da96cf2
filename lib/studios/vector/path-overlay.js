import {CANVAS_COLORS} from '../../components/canvas-colors';
import {drawHandles, drawPolyline} from '../../editor/canvas/overlay';
import {getDistance, getMatrixScale, transformPoint} from '../../geometry';
import {
  PointMode,
  StrokeCap,
  createPaint,
  getCachedSkiaPath,
  runInScope,
  toSkiaMatrix,
} from '../../render';

// In these functions, `matrix` maps the coordinates of a path to points on the screen.

const OUTLINE_WIDTH = 1.5;
const NODE_MARKER_SIZE = 12;
const CONTROL_HANDLE_RADIUS = 4.5;

export function drawPathOutline(
  canvas,
  {editor, Skia},
  {subpaths, fillRule},
  matrix,
) {
  runInScope((scope) => {
    canvas.save();
    canvas.concat(toSkiaMatrix(matrix));
    canvas.drawPath(
      getCachedSkiaPath(editor.context, scope, {subpaths, fillRule}),
      scope.add(
        createPaint(Skia, {
          color: CANVAS_COLORS.selection,
          strokeWidth: OUTLINE_WIDTH / getMatrixScale(matrix),
        }),
      ),
    );
    canvas.restore();
  });
}

/** Draws sharp nodes as squares and the others as circles. A node that the previous one would cover is skipped. */
export function drawNodeMarkers(
  canvas,
  {editor, Skia},
  nodes,
  matrix,
  {isSelected = false} = {},
) {
  const {width, height} = editor.viewport.size;
  const squares = [];
  const circles = [];
  let previousPoint = null;
  nodes.forEach((node) => {
    const point = transformPoint(matrix, node);
    const isVisible =
      point.x >= 0 && point.y >= 0 && point.x <= width && point.y <= height;
    if (
      isVisible &&
      !(
        previousPoint &&
        getDistance(previousPoint, point) < NODE_MARKER_SIZE / 2
      )
    ) {
      (node.type === 'sharp' ? squares : circles).push(point);
      previousPoint = point;
    }
  });
  function drawMarkers(points, cap, color, strokeWidth) {
    if (points.length === 0) return;
    const paint = createPaint(Skia, {color, strokeWidth});
    paint.setStrokeCap(cap);
    canvas.drawPoints(PointMode.Points, points, paint);
    paint.dispose();
  }
  [
    [squares, StrokeCap.Square],
    [circles, StrokeCap.Round],
  ].forEach(([points, cap]) => {
    drawMarkers(points, cap, CANVAS_COLORS.selection, NODE_MARKER_SIZE);
    if (!isSelected)
      drawMarkers(
        points,
        cap,
        CANVAS_COLORS.handle,
        NODE_MARKER_SIZE - 2 * OUTLINE_WIDTH,
      );
  });
}

export function drawControlHandles(canvas, {Skia}, nodes, matrix) {
  const toScreen = (point) => transformPoint(matrix, point);
  nodes.forEach((node) => {
    const {inHandle, outHandle} = node;
    const handles = [inHandle, outHandle].filter(
      (handle) => getDistance(node, handle) > 0,
    );
    if (handles.length === 0) return;
    drawPolyline(Skia, canvas, [inHandle, node, outHandle].map(toScreen));
    drawHandles(Skia, canvas, handles.map(toScreen), {
      radius: CONTROL_HANDLE_RADIUS,
    });
  });
}
