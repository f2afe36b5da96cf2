import {CANVAS_COLORS} from '../../../components/canvas-colors';
import {getPageBounds, getSpreadBounds} from '../../../document';
import {drawPolyline} from '../../../editor';
import {
  createBounds,
  getBoundsCorners,
  intersectBounds,
  invertMatrix,
  transformBounds,
  transformPoint,
} from '../../../geometry';
import {PointMode, createPaint} from '../../../render';
import {createRange} from '../../../runtime';
import {getTextColumns} from '../../../text';
import {createGuideStore, createLayoutViewStore} from './guide-store';

// A grid whose lines would be closer than this many points is not drawn.
const MIN_LINE_DISTANCE = 3;

/** Draws lines across `bounds`. Those of the axis 'x' are vertical. */
function drawLines(
  canvas,
  {Skia, matrix},
  {bounds, axis, positions, color, strokeWidth = 1},
) {
  if (positions.length === 0) return;
  const points = positions.flatMap((position) => [
    transformPoint(matrix, {x: bounds.minX, y: bounds.minY, [axis]: position}),
    transformPoint(matrix, {x: bounds.maxX, y: bounds.maxY, [axis]: position}),
  ]);
  const paint = createPaint(Skia, {color, strokeWidth});
  canvas.drawPoints(PointMode.Lines, points, paint);
  paint.dispose();
}

/** Draws the lines from `start` on that are on both a page and the screen. */
function drawGridLines(
  canvas,
  view,
  spreadPage,
  {axis, start, spacing, color},
) {
  const {width, height} = view.editor.viewport.size;
  const bounds = intersectBounds(
    getPageBounds(spreadPage),
    transformBounds(
      invertMatrix(view.matrix),
      createBounds(0, 0, width, height),
    ),
  );
  if (!bounds || spacing * view.zoom < MIN_LINE_DISTANCE) return;
  const [firstIndex, endIndex] = (
    axis === 'x' ? [bounds.minX, bounds.maxX] : [bounds.minY, bounds.maxY]
  ).map((edge) => Math.max(0, Math.ceil((edge - start) / spacing)));
  const positions = createRange(firstIndex, endIndex).map(
    (index) => start + index * spacing,
  );
  drawLines(canvas, view, {bounds, axis, positions, color, strokeWidth: 0.5});
}

/** Draws the baseline grid, margins, columns, spine and bleed of a spread. */
export function drawPageGrids(canvas, view) {
  const {editor, Skia, spread, matrix} = view;
  const {baselineGrid} = editor.context.document;
  const {showsMargins} = editor.app
    .getResource(createLayoutViewStore)
    .getState();
  const drawBox = (bounds, offsetX, color) =>
    drawPolyline(
      Skia,
      canvas,
      getBoundsCorners(bounds).map(({x, y}) =>
        transformPoint(matrix, {x: x + offsetX, y}),
      ),
      {isClosed: true, color, width: 0.75},
    );
  spread.pages.forEach((spreadPage) => {
    const {page, x} = spreadPage;
    if (baselineGrid.isVisible)
      drawGridLines(canvas, view, spreadPage, {
        ...baselineGrid,
        axis: 'y',
        color: CANVAS_COLORS.baselineGrid,
      });
    if (
      showsMargins &&
      (page.columnCount > 1 || Object.values(page.margins).some(Boolean))
    ) {
      getTextColumns({...page, insets: page.margins}).forEach((column) =>
        drawBox(column, x, CANVAS_COLORS.margin),
      );
    }
    if (x > 0)
      drawLines(canvas, view, {
        bounds: getPageBounds(spreadPage),
        axis: 'x',
        positions: [x],
        color: CANVAS_COLORS.frameEdge,
      });
  });
  if (showsMargins && spread.bleed > 0) {
    drawBox(getSpreadBounds(spread), 0, CANVAS_COLORS.snapLine);
    drawBox(
      createBounds(0, 0, spread.width, spread.height),
      0,
      CANVAS_COLORS.frameEdge,
    );
  }
}

/** Draws the document grid, and the guides of each page of a spread and of its master. */
export function drawGuides(canvas, view) {
  const {editor, spread} = view;
  const {grid, guides} = editor.context.document;
  const {draggedGuide, selectedGuideId} = editor
    .getResource(createGuideStore)
    .getState();
  const shownGuides = draggedGuide
    ? new Map(guides).set(draggedGuide.id, draggedGuide)
    : guides;
  const emphasizedId =
    draggedGuide?.id ??
    (editor.store.getState().toolDefinition?.id === 'guide' && selectedGuideId);
  spread.pages.forEach((spreadPage) => {
    const {page, x} = spreadPage;
    const origin = {x, y: 0};
    if (grid.isVisible) {
      ['x', 'y'].forEach((axis) =>
        drawGridLines(canvas, view, spreadPage, {
          axis,
          start: origin[axis],
          spacing: grid.spacing,
          color: CANVAS_COLORS.frameEdge,
        }),
      );
    }
    shownGuides.forEach(({id, pageId, axis, position}) => {
      if (pageId !== page.id && pageId !== page.masterPageId) return;
      drawLines(canvas, view, {
        bounds: getPageBounds(spreadPage),
        axis,
        positions: [origin[axis] + position],
        color: CANVAS_COLORS.guide,
        strokeWidth: id === emphasizedId ? 2.5 : 1,
      });
    });
  });
}
