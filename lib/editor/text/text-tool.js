import {
  comparePositions,
  getFrameStory,
  getLayerMatrix,
  getStoryRange,
  getWordRange,
  isRangeEmpty,
} from '../../document';
import {
  clampNumber,
  createTranslation,
  getDistance,
  interpolatePoint,
  invertMatrix,
  transformPoint,
} from '../../geometry';
import {getTextLayouts} from '../../render';
import {findTextPosition} from '../../text';
import {DRAG_THRESHOLD, findHandleAt} from '../canvas/overlay';
import {createDragTool} from '../input/drag-tool';
import {findLayerAt} from '../selection/hit-test';
import {createSnapper} from '../selection/snapper';
import {startFrameDrag} from './frame-drag';
import {addTextLayer} from './text-layers';
import {
  drawTextSelection,
  getSelectionHandles,
  listSpreadFrames,
} from './text-overlay';
import {getTextSession} from './text-session';

/** Puts the caret in a text layer, at `point` of the spread or else at the end of its story. */
export function placeCaret(editor, frameId, point) {
  const document = editor.getDocument();
  const layout =
    point &&
    getTextLayouts(editor.context).getLayoutNow(document.layers.get(frameId));
  const position =
    (layout &&
      findTextPosition(
        layout,
        transformPoint(invertMatrix(getLayerMatrix(document, frameId)), point),
      )) ??
    getStoryRange(getFrameStory(document, frameId)).end;
  const session = getTextSession(editor);
  const isStarting =
    session.store.getState().storyId !==
    document.layers.get(frameId).params.storyId;
  session.selectRange(
    frameId,
    {start: position, end: position},
    {reveals: isStarting},
  );
  session.requestKeyboard();
}

/** Returns the member of `frames` nearest to a point of the spread, with its `distance` and the `position` there. */
function findNearestFrame(frames, point) {
  return frames
    .map((frame) => {
      const {minX, minY, maxX, maxY} = frame.layout.box;
      const local = transformPoint(invertMatrix(frame.matrix), point);
      const nearestPoint = {
        x: clampNumber(local.x, minX, maxX),
        y: clampNumber(local.y, minY, maxY),
      };
      return {
        ...frame,
        position: findTextPosition(frame.layout, local),
        distance: getDistance(
          transformPoint(frame.matrix, nearestPoint),
          point,
        ),
      };
    })
    .filter(({position}) => position)
    .sort((first, second) => first.distance - second.distance)[0];
}

/** Returns a drag that moves a handle or selects text, or null if `startEvent` is not on the edited story. */
function startSelectionDrag(editor, startEvent) {
  const session = getTextSession(editor);
  const {storyId, range} = session.store.getState();
  if (!storyId) return null;
  const frames = listSpreadFrames(editor, startEvent.spread, storyId);
  const handle = findHandleAt(
    getSelectionHandles(frames, range, startEvent.zoom),
    startEvent,
  );
  const startFrame = findNearestFrame(frames, startEvent);
  if (
    !handle &&
    !(startFrame && startFrame.distance * startEvent.zoom < DRAG_THRESHOLD)
  )
    return null;
  // A handle is beside its line, so the drag acts at the caret that it belongs to.
  const origin = handle
    ? interpolatePoint(handle.top, handle.bottom, 0.5)
    : startEvent;
  const anchor = handle
    ? range[handle.edge === 'start' ? 'end' : 'start']
    : startFrame.position;
  const movesCaret = handle && isRangeEmpty(range);
  return {
    update({x, y}) {
      const {frameId, position} = findNearestFrame(frames, {
        x: origin.x + x - startEvent.x,
        y: origin.y + y - startEvent.y,
      });
      const [start, end] = [movesCaret ? position : anchor, position].sort(
        (first, second) => comparePositions(session.story, first, second),
      );
      session.selectRange(frameId, {start, end});
    },
    finish: () => session.requestKeyboard(),
  };
}

function addAndEditLayer(editor, fields) {
  getTextSession(editor).endEditing();
  const frameId = addTextLayer(editor, fields);
  if (frameId) placeCaret(editor, frameId);
}

/** One tap places the caret or starts a headline. A double tap selects a word. */
function handleTap(editor, event, {isDoubleTap}) {
  const session = getTextSession(editor);
  const {frameId, range} = session.store.getState();
  const layer = findLayerAt(editor, event);
  if (frameId && isDoubleTap) {
    session.selectRange(frameId, getWordRange(session.story, range.start));
  } else if (layer?.type === 'text') {
    placeCaret(editor, layer.id, event);
  } else if (frameId) {
    session.endEditing({restoresView: true});
  } else {
    const {x, y} = createSnapper(editor).snapPoint(event);
    addAndEditLayer(editor, {
      sizing: 'auto',
      transform: createTranslation(x, y),
    });
  }
}

export function createTextTool(editor) {
  const session = getTextSession(editor);
  const tool = createDragTool(editor, {
    onTap: (event, tap) => handleTap(editor, event, tap),
    startDrag: (event) =>
      startSelectionDrag(editor, event) ??
      startFrameDrag(editor, event, (fields) =>
        addAndEditLayer(editor, fields),
      ),
    drawOverlay(canvas, view) {
      const state = session.store.getState();
      if (state.storyId) drawTextSelection(canvas, view, state);
    },
  });
  return {...tool, dispose: () => session.endEditing({restoresView: true})};
}
