import {CANVAS_COLORS} from '../../components/canvas-colors';
import {
  IDENTITY_MATRIX,
  findNodesInBounds,
  getAngle,
  getDistance,
  interpolatePoint,
  invertMatrix,
  snapAngle,
  transformBounds,
  transformPoint,
} from '../../geometry';
import {
  findChildItems,
  findSpreadItems,
  getItemMatrix,
  getVectorSubpaths,
} from '../../render';
import {drawPolyline} from '../canvas/overlay';
import {createSnapper} from '../selection/snapper';
import {createDrawingOptionsStore} from './drawing-options';

// The line that shows a 15° step extends this many points past both of its ends.
const ANGLE_LINE_EXTENSION = 80;

/** Returns the committed nodes of an item and its descendants that are within `bounds` of the spread. */
function findItemNodes(editor, item, bounds, excludedNodes) {
  const {context} = editor;
  const layer = editor.getDocument().layers.get(item.layer.id);
  if (layer?.type === 'group') {
    return findChildItems(context, item, bounds).flatMap((child) =>
      findItemNodes(editor, child, bounds, excludedNodes),
    );
  }
  if (layer?.type !== 'vector') return [];
  const matrix = getItemMatrix(item);
  const subpaths = getVectorSubpaths(layer, {
    Skia: context.Skia,
    document: editor.getDocument(),
  });
  return findNodesInBounds(
    subpaths,
    transformBounds(invertMatrix(matrix), bounds),
  )
    .filter((node) => !excludedNodes.has(node))
    .map((node) => transformPoint(matrix, node));
}

/**
 * Returns a snapper whose targets include the nodes of vector layers, except `excludedNodes`.
 * While 15° steps are on, `snapPoint(point, origin)` constrains the direction from `origin` instead.
 * Other options go to createSnapper.
 */
export function createNodeSnapper(
  editor,
  {excludedNodes = new Set(), ...options} = {},
) {
  const {usesAngleSteps} = editor
    .getResource(createDrawingOptionsStore)
    .getState();
  const snapper = createSnapper(editor, {
    ...options,
    findPoints: (bounds) =>
      findSpreadItems(editor.context, editor.getActiveSpread(), {
        matrix: IDENTITY_MATRIX,
        bounds,
      }).pageItems.flatMap((item) =>
        findItemNodes(editor, item, bounds, excludedNodes),
      ),
  });
  let angleLine = null;

  /** Applies only the 15° steps. */
  function snapDirection(point, origin) {
    if (!usesAngleSteps) return {x: point.x, y: point.y};
    const angle = snapAngle(getAngle(origin, point));
    const distance = getDistance(origin, point);
    const end = {
      x: origin.x + distance * Math.cos(angle),
      y: origin.y + distance * Math.sin(angle),
    };
    angleLine = distance > 0 ? [origin, end] : null;
    return end;
  }

  return {
    snapDirection,
    snapPoint: (point, origin) =>
      usesAngleSteps && origin
        ? snapDirection(point, origin)
        : snapper.snapPoint(point),
    drawOverlay(canvas, view) {
      if (!angleLine) {
        snapper.drawOverlay(canvas, view);
        return;
      }
      const [start, end] = angleLine.map((point) =>
        transformPoint(view.matrix, point),
      );
      const extension = ANGLE_LINE_EXTENSION / getDistance(start, end);
      drawPolyline(
        view.Skia,
        canvas,
        [-extension, 1 + extension].map((ratio) =>
          interpolatePoint(start, end, ratio),
        ),
        {color: CANVAS_COLORS.snapLine, isDashed: true},
      );
    },
  };
}
