import {CANVAS_COLORS} from '../../../components';
import {getPixelSelection} from '../../../document';
import {
  DRAG_THRESHOLD,
  createColorSampler,
  drawPolyline,
} from '../../../editor';
import {
  containsBounds,
  createBounds,
  createPolygonSubpath,
  getBoundsCenter,
  getBoundsCorners,
  getDistance,
  getPointsBounds,
  invertMatrix,
  toRect,
  transformPoint,
} from '../../../geometry';
import {
  combineCoverages,
  createImageCoverage,
  createPaint,
  createSkiaPath,
  decodeImageAsset,
  readImagePixels,
  runInScope,
} from '../../../render';
import {createRange} from '../../../runtime';
import {getPhotoStore} from '../photo-store';
import {combineSelection, editSelection} from './edit-selection';
import {PhotoAnalysis} from './photo-selection';
import {getLoadedSelection} from './selection-images';

const ELLIPSE_POINT_COUNT = 256;
// How far a region extends from the pointer: in brush radii, and in points for a tap.
const BRUSH_REACH = 3;
const TAP_REACH = 130;
const TAP_RADIUS = 6;

/** Returns a tool that collects the events of a drag, and passes them to `onRelease(events)`. */
function createTraceTool({onRelease, drawTrace}) {
  let events = [];
  return {
    onPointerDown(event) {
      events = [event];
    },
    onPointerMove(event) {
      if (
        getDistance(events[events.length - 1].screenPoint, event.screenPoint) >=
        DRAG_THRESHOLD / 2
      )
        events.push(event);
    },
    onPointerUp(event) {
      onRelease([...events.splice(0), event]);
    },
    onCancel() {
      events = [];
    },
    drawOverlay(canvas, view) {
      if (events.length > 0) drawTrace?.(canvas, view, events);
    },
  };
}

function createPolygonCoverage(Skia, points) {
  return {
    bounds: getPointsBounds(points),
    draw: (canvas) =>
      runInScope((scope) =>
        canvas.drawPath(
          scope.add(createSkiaPath(Skia, [createPolygonSubpath(points)])),
          scope.add(createPaint(Skia, {color: 'white'})),
        ),
      ),
  };
}

/** `getPolygon(events)` returns the outline. Without `mode`, the user's choice applies. */
export function createOutlineTool(editor, getPolygon, mode) {
  return createTraceTool({
    onRelease(events) {
      const {width, height} = toRect(
        getPointsBounds(events.map(({screenPoint}) => screenPoint)),
      );
      if (Math.max(width, height) < DRAG_THRESHOLD) return;
      combineSelection(
        editor,
        {
          action: 'Select',
          mode: mode ?? getPhotoStore(editor).getState().selectionMode,
        },
        () => createPolygonCoverage(editor.context.Skia, getPolygon(events)),
      );
    },
    drawTrace: (canvas, {Skia, matrix}, events) =>
      drawPolyline(
        Skia,
        canvas,
        getPolygon(events).map((point) => transformPoint(matrix, point)),
        {isClosed: true, isDashed: true, width: 2},
      ),
  });
}

function getDraggedBounds(events) {
  return getPointsBounds(
    [events[0], events[events.length - 1]].map(({x, y}) => ({
      x: Math.round(x),
      y: Math.round(y),
    })),
  );
}

function getEllipsePolygon(events) {
  const bounds = getDraggedBounds(events);
  const {x, y} = getBoundsCenter(bounds);
  return createRange(0, ELLIPSE_POINT_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
    return {
      x: x + (bounds.maxX - x) * Math.cos(angle),
      y: y + (bounds.maxY - y) * Math.sin(angle),
    };
  });
}

function createSelectionBrush(editor) {
  const {getState} = getPhotoStore(editor);
  return createTraceTool({
    onRelease(points) {
      const radius = getState().selectionBrushSize / 2 / points[0].zoom;
      combineSelection(
        editor,
        {action: 'Selection brush', mode: getState().selectionMode},
        (edit) =>
          new PhotoAnalysis(editor, edit).findRegion({
            points,
            radius,
            reach: BRUSH_REACH * radius,
          }),
      );
    },
    drawTrace: (canvas, {Skia}, events) =>
      runInScope((scope) => {
        const paint = scope.add(
          createPaint(Skia, {color: CANVAS_COLORS.selection, alpha: 0.15}),
        );
        events.forEach(({screenPoint: {x, y}}) =>
          canvas.drawCircle(x, y, getState().selectionBrushSize / 2, paint),
        );
      }),
  });
}

export function isPointSelected(editor, {spread, x, y}) {
  const selection = getLoadedSelection(editor, spread);
  if (!selection?.image) return false;
  const point = transformPoint(invertMatrix(selection.matrix), {x, y});
  const pixelBounds = createBounds(
    Math.floor(point.x),
    Math.floor(point.y),
    1,
    1,
  );
  return (
    containsBounds(
      createBounds(0, 0, selection.asset.width, selection.asset.height),
      pixelBounds,
    ) && readImagePixels(selection.image, toRect(pixelBounds))[3] > 127
  );
}

/** A tap adds the region around it to the selection, or removes it if it is selected. */
function createCorrectionTool(editor) {
  return createTraceTool({
    onRelease(points) {
      const [{zoom}] = points;
      combineSelection(
        editor,
        {
          action: 'Correct selection',
          mode: isPointSelected(editor, points[0]) ? 'subtract' : 'add',
        },
        (edit) =>
          new PhotoAnalysis(editor, edit).findRegion({
            points,
            radius: TAP_RADIUS / zoom,
            reach: TAP_REACH / zoom,
          }),
      );
    },
  });
}

/** After a pick, `repeatPick()` computes the same range again with the current tolerance. */
function createColorRangeTool(editor) {
  let lastPick = null;

  async function selectColorRange(pick) {
    const {colorTolerance: tolerance, selectionMode} =
      getPhotoStore(editor).getState();
    const {context} = editor;
    await editSelection(editor, 'Select color range', async (edit) => {
      const image =
        pick.base &&
        edit.scope.add(await decodeImageAsset(context, pick.base.asset));
      const range = await new PhotoAnalysis(editor, edit).findColorRange({
        color: pick.color,
        tolerance,
      });
      return combineCoverages(
        context.Skia,
        image && createImageCoverage(context.Skia, {...pick.base, image}),
        range,
        selectionMode,
      );
    });
    lastPick = {...pick, result: editor.getDocument().selection};
  }

  return {
    ...createColorSampler(editor, {
      onPick: (color, {spread}) =>
        selectColorRange({
          color,
          base: getPixelSelection(editor.getDocument(), spread),
        }),
    }),
    repeatPick: () =>
      lastPick?.result === editor.getDocument().selection &&
      selectColorRange(lastPick),
  };
}

export const SELECTION_METHODS = [
  {
    value: 'subject',
    label: 'Subject',
    icon: 'account-box-outline',
    createTool: createCorrectionTool,
  },
  {
    value: 'brush',
    label: 'Brush',
    icon: 'brush',
    createTool: createSelectionBrush,
  },
  {
    value: 'colorRange',
    label: 'Color',
    icon: 'eyedropper',
    createTool: createColorRangeTool,
  },
  {
    value: 'rectangle',
    label: 'Rectangle',
    icon: 'select',
    createTool: (editor) =>
      createOutlineTool(editor, (events) =>
        getBoundsCorners(getDraggedBounds(events)),
      ),
  },
  {
    value: 'ellipse',
    label: 'Ellipse',
    icon: 'selection-ellipse',
    createTool: (editor) => createOutlineTool(editor, getEllipsePolygon),
  },
  {
    value: 'lasso',
    label: 'Lasso',
    icon: 'lasso',
    createTool: (editor) => createOutlineTool(editor, (events) => events),
  },
];
