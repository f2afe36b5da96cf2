import {
  getBoundsCorners,
  getDistance,
  getPointsBounds,
  transformPoint,
} from '../../geometry';
import {
  DRAG_THRESHOLD,
  HANDLE_HIT_RADIUS,
  drawPolyline,
} from '../canvas/overlay';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * @typedef {object} Drag
 * @property {(event: ToolEvent) => void} update
 * @property {(event: ToolEvent) => void} finish
 * @property {(canvas, view) => void} [drawOverlay]
 */

/**
 * Returns a tool that tells taps from drags. It calls `onTap(event, {isDoubleTap})`, or
 * `startDrag(startEvent)`, which returns a Drag or null. `drawOverlay` also receives the current Drag.
 */
export function createDragTool(editor, {startDrag, onTap, drawOverlay}) {
  let startEvent = null;
  let previousTap = null;
  let hasMoved = false;
  let drag = null;

  return {
    onPointerDown(event) {
      startEvent = event;
      hasMoved = false;
    },
    onPointerMove(event) {
      if (
        !hasMoved &&
        getDistance(startEvent.screenPoint, event.screenPoint) >= DRAG_THRESHOLD
      ) {
        hasMoved = true;
        drag = startDrag(startEvent);
      }
      drag?.update(event);
    },
    onPointerUp(event) {
      const isDoubleTap =
        previousTap !== null &&
        event.time - previousTap.time < DOUBLE_TAP_INTERVAL_MS &&
        getDistance(previousTap.screenPoint, event.screenPoint) <
          HANDLE_HIT_RADIUS;
      previousTap = hasMoved || isDoubleTap ? null : event;
      if (hasMoved) drag?.finish(event);
      else onTap(event, {isDoubleTap});
      drag = null;
    },
    onCancel() {
      drag = null;
      editor.cancelPreview();
    },
    drawOverlay(canvas, view) {
      drag?.drawOverlay?.(canvas, view);
      drawOverlay?.(canvas, view, drag);
    },
  };
}

/** Returns a Drag that draws a dashed rectangle, and calls `onSelect(bounds)` at its end. */
export function createMarqueeDrag(startEvent, onSelect) {
  let bounds = getPointsBounds([startEvent]);
  return {
    update(event) {
      bounds = getPointsBounds([startEvent, event]);
    },
    finish: () => onSelect(bounds),
    drawOverlay(canvas, {Skia, matrix}) {
      drawPolyline(
        Skia,
        canvas,
        getBoundsCorners(bounds).map((corner) =>
          transformPoint(matrix, corner),
        ),
        {isClosed: true, isDashed: true},
      );
    },
  };
}
