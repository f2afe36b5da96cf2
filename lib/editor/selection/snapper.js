import {CANVAS_COLORS} from '../../components/canvas-colors';
import {
  getAncestorIds,
  getChildIds,
  getContainerMatrix,
  getPageAtPoint,
  getSpreadBounds,
} from '../../document';
import {
  UNBOUNDED,
  createBounds,
  expandBounds,
  findAxisSnap,
  findNearestValue,
  getDistance,
  invertMatrix,
  transformBounds,
  transformPoint,
} from '../../geometry';
import {getSpreadFrame} from '../../render';
import {createRange} from '../../runtime';
import {drawPolyline} from '../canvas/overlay';

const SNAP_DISTANCE = 7;
// In a container with more layers, only this many near the moving content are targets.
const MAX_LAYER_TARGET_COUNT = 24;

function getPageLines(
  {
    page: {id, masterPageId, width, height, margins, columnCount, columnGutter},
    x,
  },
  guides,
) {
  const columnPitch =
    (width - margins.left - margins.right + columnGutter) / columnCount;
  const columnEdges = createRange(0, columnCount).flatMap((index) => [
    index * columnPitch,
    (index + 1) * columnPitch - columnGutter,
  ]);
  const getGuidePositions = (axis) =>
    guides
      .filter(
        (guide) =>
          [id, masterPageId].includes(guide.pageId) && guide.axis === axis,
      )
      .map(({position}) => position);
  return {
    x: [
      0,
      width / 2,
      width,
      ...columnEdges.map((edge) => margins.left + edge),
      ...getGuidePositions('x'),
    ].map((value) => value + x),
    y: [
      0,
      height / 2,
      height,
      margins.top,
      height - margins.bottom,
      ...getGuidePositions('y'),
    ],
  };
}

function getSpreadLines(document, spread, alignmentPoints) {
  const pageLines = spread.pages
    .map((spreadPage) =>
      getPageLines(spreadPage, [...document.guides.values()]),
    )
    .concat(alignmentPoints);
  const {minX, minY, maxX, maxY} = getSpreadBounds(spread);
  return {
    x: Float64Array.from([minX, maxX, ...pageLines.flatMap(({x}) => x)]).sort(),
    y: Float64Array.from([minY, maxY, ...pageLines.flatMap(({y}) => y)]).sort(),
  };
}

function getAxisValues({minX, minY, maxX, maxY}, axis) {
  return axis === 'x'
    ? [minX, (minX + maxX) / 2, maxX]
    : [minY, (minY + maxY) / 2, maxY];
}

/** Returns a function that gives the frames of the layers that content at `bounds` can snap to. */
function createFrameFinder({context}, spread, excludedLayerIds) {
  const ancestorIds = new Set(
    excludedLayerIds.flatMap((id) => getAncestorIds(context.document, id)),
  );
  const skippedIds = new Set([...excludedLayerIds, ...ancestorIds]);
  const containers = [
    ...spread.pages.map(({page}) => ({pageId: page.id})),
    ...[...ancestorIds].map((parentId) => ({parentId})),
  ];
  const frames = new Map();
  function getFrame({id}) {
    if (!frames.has(id)) frames.set(id, getSpreadFrame(context, id));
    return frames.get(id);
  }
  return (bounds, committedLayers) =>
    containers.flatMap((container) => {
      const containerId = container.parentId ?? container.pageId;
      const isCrowded =
        getChildIds(context.document, containerId).length >
        MAX_LAYER_TARGET_COUNT;
      const searchBounds = isCrowded
        ? transformBounds(
            invertMatrix(getContainerMatrix(context.document, container)),
            bounds,
          )
        : UNBOUNDED;
      return context.scene
        .findChildren(containerId, searchBounds)
        .slice(-MAX_LAYER_TARGET_COUNT)
        .filter(({id}) => !skippedIds.has(id) && committedLayers.has(id))
        .map(getFrame)
        .filter(Boolean);
    });
}

/**
 * Returns the snapping for one gesture on the active spread, in spread coordinates. Its targets are
 * page edges and centers, bleed, margins, columns, guides, the visible grid, and the frames of layers
 * other than `excludedLayerIds`. `findPoints(bounds)` can return further points for snapPoint.
 * Each of `alignmentPoints` adds a horizontal and a vertical line.
 */
export function createSnapper(
  editor,
  {excludedLayerIds = [], findPoints = () => [], alignmentPoints = []} = {},
) {
  const document = editor.getDocument();
  const spread = editor.getActiveSpread();
  const spreadLines = getSpreadLines(document, spread, alignmentPoints);
  const findFrames = createFrameFinder(
    editor,
    spread,
    excludedLayerIds.filter((id) => editor.context.document.layers.has(id)),
  );
  const getTolerance = () =>
    editor.app.settingsStore.getState().isSnappingEnabled
      ? SNAP_DISTANCE / editor.viewport.getZoom()
      : 0;
  let activeLines = {};

  /** Returns the offset `{x, y}` that snaps an edge or the center of `bounds` along `axes`. */
  function snapBounds(bounds, axes = ['x', 'y']) {
    const tolerance = getTolerance();
    const frames = findFrames(expandBounds(bounds, tolerance), document.layers);
    const {isVisible, spacing} = document.grid;
    const offset = {x: 0, y: 0};
    activeLines = {};
    axes.forEach((axis) => {
      const frameLines = Float64Array.from(
        frames.flatMap((frame) => getAxisValues(frame, axis)),
      ).sort();
      function getTargets(value) {
        const gridOrigin =
          axis === 'x' ? getPageAtPoint(spread, {x: value}).x : 0;
        const gridLine = isVisible
          ? gridOrigin + Math.round((value - gridOrigin) / spacing) * spacing
          : undefined;
        return [
          findNearestValue(spreadLines[axis], value),
          findNearestValue(frameLines, value),
          gridLine,
        ];
      }
      const snap = findAxisSnap(
        getAxisValues(bounds, axis),
        getTargets,
        tolerance,
      );
      offset[axis] = snap?.offset ?? 0;
      activeLines[axis] = snap?.target;
    });
    return offset;
  }

  /** Returns the snapped position of a point. A target point takes precedence over lines. */
  function snapPoint(point, axes) {
    const bounds = createBounds(point.x, point.y, 0, 0);
    const [target] = findPoints(expandBounds(bounds, getTolerance()))
      .filter((candidate) => getDistance(candidate, point) < getTolerance())
      .sort(
        (first, second) =>
          getDistance(first, point) - getDistance(second, point),
      );
    if (target) {
      activeLines = {x: target.x, y: target.y};
      return {x: target.x, y: target.y};
    }
    const offset = snapBounds(bounds, axes);
    return {x: point.x + offset.x, y: point.y + offset.y};
  }

  /** Draws the lines of the last snap. */
  function drawOverlay(canvas, {Skia, matrix}) {
    const {minX, minY, maxX, maxY} = getSpreadBounds(spread);
    const {x, y} = activeLines;
    [
      x !== undefined && [
        {x, y: minY},
        {x, y: maxY},
      ],
      y !== undefined && [
        {x: minX, y},
        {x: maxX, y},
      ],
    ]
      .filter(Boolean)
      .forEach((line) =>
        drawPolyline(
          Skia,
          canvas,
          line.map((point) => transformPoint(matrix, point)),
          {color: CANVAS_COLORS.snapLine, isDashed: true},
        ),
      );
  }

  return {snapBounds, snapPoint, drawOverlay};
}
