import {getLayerMatrix, locatePage} from '../../document';
import {
  clampNumber,
  createBounds,
  getDistance,
  getMatrixScale,
  getPointsBounds,
  interpolatePoint,
  multiplyMatrices,
  transformPoint,
} from '../../geometry';
import {getTextEngine} from '../../render';
import {findLine, getCaretSegment} from '../../text';

// These are points on the screen.
const CARET_MARGIN = 12;
const CARET_BOTTOM_MARGIN = 64;
const MIN_LEGIBLE_HEIGHT = 12;
const LEGIBLE_HEIGHT = 18;

/** A task that returns `{frameId, layout}` for the frame that shows `position`, or null if it is overset. */
export function* findPositionFrame(context, {storyId, position, nearFrameId}) {
  const engine = getTextEngine(context);
  const {frameIds} = context.document.stories.get(storyId);
  for (const frameId of frameIds.includes(nearFrameId)
    ? [nearFrameId, ...frameIds]
    : frameIds) {
    const layout = yield* engine.layOutFrame(frameId);
    if (layout && findLine(layout, position)) return {frameId, layout};
  }
  return null;
}

/** Zooms in on text that is too small to edit. If it stays legible, its whole column is kept in view. */
function zoomToLegibleSize({viewport}, {spread, matrix, line, segment}) {
  const scale = getMatrixScale(matrix);
  const height = getDistance(segment.top, segment.bottom) * scale;
  if (height * viewport.getZoom() >= MIN_LEGIBLE_HEIGHT - 1) return;
  const {minX, maxX} = line.span;
  const columnZoom =
    (viewport.size.width - 2 * CARET_MARGIN) / ((maxX - minX) * scale);
  const caretCenter = interpolatePoint(segment.top, segment.bottom, 0.5);
  const {x, y} = transformPoint(matrix, {
    x: (minX + maxX) / 2,
    y: caretCenter.y,
  });
  viewport.showBounds(
    spread,
    createBounds(x, y, 0, 0),
    clampNumber(
      columnZoom,
      MIN_LEGIBLE_HEIGHT / height,
      LEGIBLE_HEIGHT / height,
    ),
  );
}

/** Pans as little as it takes to show `position` in a frame. With `zoomsIn`, small text is enlarged first. */
export function revealPosition(editor, {frameId, layout, position, zoomsIn}) {
  const {
    viewport,
    context: {document},
  } = editor;
  const {pageId} = document.layers.get(frameId);
  const {spread} = locatePage(document, pageId);
  if (spread.isMaster === editor.getActiveSpread().isMaster)
    editor.setActivePage(pageId);
  else viewport.showPage(pageId);
  if (!viewport.size) return;
  const matrix = getLayerMatrix(document, frameId);
  const segment = getCaretSegment(layout, position);
  if (zoomsIn)
    zoomToLegibleSize(editor, {
      spread,
      matrix,
      segment,
      line: findLine(layout, position),
    });

  const screenMatrix = multiplyMatrices(
    viewport.getSpreadMatrix(spread),
    matrix,
  );
  const {minX, minY, maxX, maxY} = getPointsBounds(
    [segment.top, segment.bottom].map((point) =>
      transformPoint(screenMatrix, point),
    ),
  );
  const x = clampNumber(
    0,
    CARET_MARGIN - minX,
    viewport.size.width - CARET_MARGIN - maxX,
  );
  const y = clampNumber(
    0,
    CARET_MARGIN - minY,
    viewport.size.height - CARET_BOTTOM_MARGIN - maxY,
  );
  if (x !== 0 || y !== 0) viewport.panBy(x, y);
}
