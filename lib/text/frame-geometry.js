import {
  getLayerMatrix,
  getPageLabel,
  isLayerVisible,
  locatePage,
} from '../document';
import {
  createBounds,
  createPolygonSubpath,
  createTranslation,
  expandBounds,
  getBoundsCorners,
  getDeterminant,
  getMatrixScale,
  getPointsBounds,
  getSubpathsBounds,
  hasOverlap,
  invertMatrix,
  multiplyMatrices,
  transformSubpaths,
} from '../geometry';
import {createRange} from '../runtime';
import {getTextPathLength, sampleSubpath} from './text-path';

const OUTLINE_STEP_COUNT = 12;

/** Returns the bounds of the columns of a text layer. Point text has one column without a width. */
export function getTextColumns({
  sizing,
  width,
  height,
  insets,
  columnCount,
  columnGutter,
  path,
}) {
  if (path)
    return [createBounds(0, 0, getTextPathLength(path.subpath), Infinity)];
  if (sizing === 'auto')
    return [{...createBounds(0, 0, 0, Infinity), isPoint: true}];
  const columnWidth =
    (width - insets.left - insets.right - (columnCount - 1) * columnGutter) /
    columnCount;
  const columnHeight =
    sizing === 'autoHeight' ? Infinity : height - insets.top - insets.bottom;
  return createRange(0, columnCount).map((index) =>
    createBounds(
      insets.left + index * (columnWidth + columnGutter),
      insets.top,
      columnWidth,
      columnHeight,
    ),
  );
}

/**
 * Returns `{id, offsetX}` for each wrapping layer that `spread` shows, those of its master pages
 * included. `offsetX` moves the layer from its own spread to this one.
 */
export function findWrapLayers(document, spread, wrapIdsByPageId) {
  if (wrapIdsByPageId.size === 0) return [];
  return spread.pages.flatMap(({page, x}) => {
    const masterIds = (wrapIdsByPageId.get(page.masterPageId) ?? []).filter(
      (id) => !page.hiddenMasterLayerIds.includes(id),
    );
    return [
      ...(wrapIdsByPageId.get(page.id) ?? []).map((id) => ({id, offsetX: 0})),
      ...masterIds.map((id) => ({
        id,
        offsetX: x - locatePage(document, page.masterPageId).x,
      })),
    ];
  });
}

function expandSides(
  {minX, minY, maxX, maxY},
  {top = 0, right = 0, bottom = 0, left = 0} = {},
) {
  return {
    minX: minX - left,
    minY: minY - top,
    maxX: maxX + right,
    maxY: maxY + bottom,
  };
}

function createObstacle(
  document,
  {id, offsetX},
  {spreadToFrame, getLayerOutline},
) {
  const layer = document.layers.get(id);
  const {mode, offset, sideOffsets} = layer.textWrap;
  const outline = isLayerVisible(document, id) ? getLayerOutline(layer) : [];
  const outlineBounds = getSubpathsBounds(outline);
  if (!outlineBounds) return null;
  const polygons = transformSubpaths(
    multiplyMatrices(
      spreadToFrame,
      createTranslation(offsetX, 0),
      getLayerMatrix(document, id),
    ),
    mode === 'shape'
      ? outline
      : [
          createPolygonSubpath(
            getBoundsCorners(expandSides(outlineBounds, sideOffsets)),
          ),
        ],
  ).map((subpath) => sampleSubpath(subpath, OUTLINE_STEP_COUNT));
  return {
    polygons,
    bounds: getPointsBounds(polygons.flat()),
    offset: offset * getMatrixScale(spreadToFrame),
    blocksLine: mode === 'jump',
  };
}

/** Returns the baseline grid in frame coordinates, or null if the frame is not upright. */
function getFrameBaselineGrid({start, spacing}, matrix) {
  const isUpright = Math.abs(matrix[1]) < 1e-6 && matrix[3] > 0;
  return isUpright
    ? {start: (start - matrix[5]) / matrix[3], spacing: spacing / matrix[3]}
    : null;
}

/** Returns all that the layout of a frame depends on, apart from its text. It is plain JSON data. */
export function createFrameGeometry(
  document,
  layer,
  {pageIndex, isLastFrame, wrapLayers, getLayerOutline},
) {
  const {sizing, width, height, insets, verticalAlignment, path, ignoresWrap} =
    layer.params;
  const matrix = getLayerMatrix(document, layer.id);
  const columns = getTextColumns(layer.params);
  const wraps =
    !ignoresWrap && !path && sizing !== 'auto' && getDeterminant(matrix) !== 0;
  const obstacles = (wraps ? wrapLayers : [])
    .map((wrapLayer) =>
      createObstacle(document, wrapLayer, {
        spreadToFrame: invertMatrix(matrix),
        getLayerOutline,
      }),
    )
    .filter(
      (obstacle) =>
        obstacle &&
        columns.some((column) =>
          hasOverlap(column, expandBounds(obstacle.bounds, obstacle.offset)),
        ),
    );
  return {
    sizing,
    width,
    height,
    insets,
    verticalAlignment,
    path,
    columns,
    obstacles,
    isLastFrame,
    baselineGrid: getFrameBaselineGrid(document.baselineGrid, matrix),
    pageLabel: getPageLabel(document, pageIndex),
  };
}
