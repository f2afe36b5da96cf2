import {CANVAS_COLORS} from '../../components/canvas-colors';
import {
  getFrameStory,
  getLayerMatrix,
  getSpreadLayerIds,
  getSubtreeIds,
  hasImportedAppearance,
  isRangeEmpty,
} from '../../document';
import {
  getBoundsCorners,
  getDistance,
  interpolatePoint,
  multiplyMatrices,
  transformPoint,
} from '../../geometry';
import {
  buildSkiaPath,
  createPaint,
  getTextEngine,
  getTextLayouts,
  runInScope,
  runTaskWithin,
} from '../../render';
import {
  getCaretSegment,
  getFontProblems,
  getSelectionPolygons,
} from '../../text';
import {drawHandles, drawPolyline} from '../canvas/overlay';

const HANDLE_RADIUS = 7;
const BADGE_RADIUS = 8;
const HIGHLIGHT_OPACITY = 0.28;
// A badge is skipped while its frame is being laid out, and appears with the frame's text.
const BADGE_LAYOUT_TIMEOUT_MS = 2;
const PLUS_STROKES = [
  [-4, 0, 4, 0],
  [0, -4, 0, 4],
];
const EXCLAMATION_STROKES = [
  [0, -5, 0, 1],
  [0, 3, 0, 5],
];
const ARROW_STROKES = [
  [-2, -4, 2, 0],
  [2, 0, -2, 4],
];

/** Returns `{frameId, layout, matrix}` for each frame of a story on `spread` that is laid out. */
export function listSpreadFrames({context}, spread, storyId) {
  const {document} = context;
  const {frameIds} = document.stories.get(storyId);
  const layerIds =
    frameIds.length === 1
      ? frameIds
      : getSpreadLayerIds(document, spread).flatMap((id) =>
          getSubtreeIds(document, id),
        );
  return layerIds
    .map((id) => document.layers.get(id))
    .filter(
      ({pageId, params}) =>
        params.storyId === storyId &&
        spread.pages.some(({page}) => page.id === pageId),
    )
    .map((layer) => ({
      frameId: layer.id,
      layout: getTextLayouts(context).getLayoutNow(layer),
      matrix: getLayerMatrix(document, layer.id),
    }))
    .filter(({layout}) => layout);
}

/**
 * Returns the handles of a TextRange in spread coordinates. Each has the `edge` of the range that it
 * moves, and the `top` and `bottom` of its caret.
 */
export function getSelectionHandles(frames, range, zoom) {
  return (isRangeEmpty(range) ? ['end'] : ['start', 'end']).flatMap((edge) =>
    frames.flatMap(({layout, matrix}) => {
      const segment = getCaretSegment(layout, range[edge]);
      if (!segment) return [];
      const top = transformPoint(matrix, segment.top);
      const bottom = transformPoint(matrix, segment.bottom);
      const ratio = HANDLE_RADIUS / zoom / getDistance(top, bottom);
      return [
        {
          edge,
          top,
          bottom,
          ...interpolatePoint(
            top,
            bottom,
            edge === 'start' ? -ratio : 1 + ratio,
          ),
        },
      ];
    }),
  );
}

export function drawTextSelection(
  canvas,
  {editor, Skia, spread, matrix, zoom},
  {storyId, range},
) {
  const story = editor.context.document.stories.get(storyId);
  const frames = listSpreadFrames(editor, spread, storyId);
  const polygons = frames.flatMap((frame) => {
    const screenMatrix = multiplyMatrices(matrix, frame.matrix);
    const toScreen = (points) =>
      points.map((point) => transformPoint(screenMatrix, point));
    if (!frame.layout.path)
      drawPolyline(Skia, canvas, toScreen(getBoundsCorners(frame.layout.box)), {
        isClosed: true,
      });
    return isRangeEmpty(range)
      ? []
      : getSelectionPolygons(frame.layout, story, range).map(toScreen);
  });
  runInScope((scope) =>
    canvas.drawPath(
      scope.add(
        buildSkiaPath(Skia, 'nonzero', (builder) =>
          polygons.forEach((points) => builder.addPoly(points, true)),
        ),
      ),
      scope.add(
        createPaint(Skia, {
          color: CANVAS_COLORS.selection,
          alpha: HIGHLIGHT_OPACITY,
        }),
      ),
    ),
  );
  getSelectionHandles(frames, range, zoom).forEach((handle) => {
    const [center, ...segment] = [handle, handle.top, handle.bottom].map(
      (point) => transformPoint(matrix, point),
    );
    drawPolyline(Skia, canvas, segment, {width: 2});
    drawHandles(Skia, canvas, [center], {
      isSelected: true,
      radius: HANDLE_RADIUS - 1,
    });
  });
}

function drawBadge(Skia, canvas, {x, y}, color, strokes) {
  runInScope((scope) => {
    canvas.drawRect(
      {
        x: x - BADGE_RADIUS,
        y: y - BADGE_RADIUS,
        width: 2 * BADGE_RADIUS,
        height: 2 * BADGE_RADIUS,
      },
      scope.add(createPaint(Skia, {color})),
    );
    const paint = scope.add(
      createPaint(Skia, {color: CANVAS_COLORS.handle, strokeWidth: 2}),
    );
    strokes.forEach(([x0, y0, x1, y1]) =>
      canvas.drawLine(x + x0, y + y0, x + x1, y + y1, paint),
    );
  });
}

/** Marks a text frame that is overset, that uses a substitute, or that is selected and continues elsewhere. */
export function drawFrameBadges(canvas, {editor, Skia, matrix}, layer) {
  const {context} = editor;
  const layout =
    !hasImportedAppearance(layer) &&
    runTaskWithin(
      getTextEngine(context).layOutFrame(layer.id),
      BADGE_LAYOUT_TIMEOUT_MS,
    );
  if (!layout) return;
  const screenMatrix = multiplyMatrices(
    matrix,
    getLayerMatrix(context.document, layer.id),
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = getBoundsCorners(
    layout.box,
  ).map((corner) => transformPoint(screenMatrix, corner));
  const outlet = interpolatePoint(bottomLeft, bottomRight, 0.78);
  if (getFrameStory(context.document, layer.id).frameIds.at(-1) === layer.id) {
    if (layout.hasOverflow)
      drawBadge(Skia, canvas, outlet, CANVAS_COLORS.snapLine, PLUS_STROKES);
  } else if (editor.store.getState().selectedLayerIds.includes(layer.id)) {
    drawBadge(Skia, canvas, outlet, CANVAS_COLORS.selection, ARROW_STROKES);
  }
  const {missingFonts, missingCharacters} = getFontProblems(layout);
  if (missingFonts.length + missingCharacters.length > 0) {
    const {x, y} = interpolatePoint(topLeft, topRight, 0.78);
    drawBadge(
      Skia,
      canvas,
      {x, y: y - BADGE_RADIUS},
      CANVAS_COLORS.warning,
      EXCLAMATION_STROKES,
    );
  }
}
