import {getDistance, recognizeShape} from '../../geometry';
import {preparePaintTarget} from './paint-target';
import {StrokeSession} from './stroke-session';

export const SHAPE_HOLD_MS = 600;

// In points on the screen.
const HOLD_RADIUS = 5;
const MIN_SHAPE_LENGTH = 30;

/** Gives each position of a shape the pressure and angles of the stroke's sample of median pressure. */
function applyTypicalSample(positions, points) {
  const typicalPoint = [...points].sort(
    (first, second) => first.pressure - second.pressure,
  )[points.length >> 1];
  return positions.map(({x, y}) => ({...typicalPoint, x, y}));
}

/**
 * Returns a tool that paints with the StrokeStyle from `getStyle(event)`. Holding still at the end
 * of a stroke makes it a line or an ellipse, and the end of a line then follows the pointer.
 */
export function createStrokeTool(
  editor,
  {action, getStyle, prepareTarget = preparePaintTarget},
) {
  let stroke = null;

  function convertToShape() {
    const {session} = stroke;
    const shape =
      stroke.length >= MIN_SHAPE_LENGTH && recognizeShape(session.points);
    if (!shape) return;
    stroke.shapeKind = shape.kind;
    stroke.freehand = {
      points: session.points,
      smoothing: session.operations[0].smoothing,
    };
    session.replacePoints(applyTypicalSample(shape.points, session.points));
    editor.requestFrame();
  }

  function restartHoldIfMoved({screenPoint, time}) {
    const distance = getDistance(stroke.holdPoint, screenPoint);
    if (distance < HOLD_RADIUS) return;
    clearTimeout(stroke.holdTimeoutId);
    stroke.length += distance;
    stroke.holdPoint = screenPoint;
    stroke.holdTime = time;
    stroke.holdTimeoutId = setTimeout(convertToShape, SHAPE_HOLD_MS);
  }

  /** After a long task the timer fires before the samples that show that the pointer went on. */
  function revertEarlyShape(events) {
    const isEarly = ({time, phase, screenPoint}) =>
      time - stroke.holdTime < SHAPE_HOLD_MS &&
      (phase === 'up' ||
        getDistance(stroke.holdPoint, screenPoint) >= HOLD_RADIUS);
    if (stroke.shapeKind && events.some(isEarly)) {
      stroke.shapeKind = null;
      stroke.session.replacePoints(
        stroke.freehand.points,
        stroke.freehand.smoothing,
      );
    }
  }

  function addEvents(events) {
    revertEarlyShape(events);
    const {session, shapeKind} = stroke;
    const lastEvent = events[events.length - 1];
    if (shapeKind === 'line') {
      const [start] = session.points;
      session.replacePoints(
        applyTypicalSample([start, session.getLayerPoint(lastEvent)], [start]),
      );
    } else if (!shapeKind) {
      session.addEvents(events);
      restartHoldIfMoved(lastEvent);
    }
  }

  function takeSession() {
    const {session, holdTimeoutId} = stroke;
    clearTimeout(holdTimeoutId);
    stroke = null;
    return session;
  }

  return {
    onPointerDown(event) {
      const style = getStyle(event);
      const target = prepareTarget(editor, style.type);
      stroke = target && {
        session: new StrokeSession(editor, {target, style, event}),
        shapeKind: null,
        length: 0,
        holdPoint: event.screenPoint,
      };
    },
    onPointerMove(event, events) {
      if (stroke) addEvents(events);
    },
    onPointerUp(event) {
      if (!stroke) return;
      addEvents([event]);
      takeSession().commitStroke(action);
    },
    onCancel() {
      if (stroke) takeSession().cancelStroke();
    },
  };
}
