import {CANVAS_COLORS} from '../../../components';
import {
  drawHandles,
  drawPolyline,
  findHandleAt,
  getBoxPoint,
} from '../../../editor';
import {
  clampNumber,
  createBounds,
  createTranslation,
  getBoundsCorners,
  multiplyMatrices,
  toRect,
  transformPoint,
} from '../../../geometry';
import {ClipOp, toSkiaMatrix} from '../../../render';
import {resizeCropBounds} from './crop-geometry';
import {getCrop, resetCrop, updateCrop} from './crop-store';

const HANDLE_STOPS = [0, 0.5, 1];
// In points. A handle or the frame stays on the page's edge until it is pulled this far past it.
const EDGE_RESISTANCE = 24;

function getHandles(bounds) {
  return HANDLE_STOPS.flatMap((u) =>
    HANDLE_STOPS.filter((v) => u !== 0.5 || v !== 0.5).map((v) => ({
      u,
      v,
      ...getBoxPoint({bounds}, u, v),
    })),
  );
}

function resistOutside(value, max, zoom) {
  const limited = clampNumber(value, Math.min(0, max), Math.max(0, max));
  return Math.abs(value - limited) * zoom < EDGE_RESISTANCE ? limited : value;
}

function getDraggedBounds(
  {crop: {page, bounds, aspect}, handle, start},
  event,
) {
  const [deltaX, deltaY] = [event.x - start.x, event.y - start.y];
  const {x, y, width, height} = toRect(bounds);
  if (!handle) {
    const limitPosition = (position, room) =>
      clampNumber(position, Math.min(0, room), Math.max(0, room));
    return createBounds(
      limitPosition(x + deltaX, page.width - width),
      limitPosition(y + deltaY, page.height - height),
      width,
      height,
    );
  }
  const point = {
    x: resistOutside(handle.x + deltaX, page.width, event.zoom),
    y: resistOutside(handle.y + deltaY, page.height, event.zoom),
  };
  return resizeCropBounds(bounds, handle, point, aspect);
}

function drawCropFrame(canvas, {Skia, matrix: spreadMatrix}, {bounds, pageX}) {
  const matrix = multiplyMatrices(spreadMatrix, createTranslation(pageX, 0));
  const toScreen = (point) => transformPoint(matrix, point);
  const color = CANVAS_COLORS.handle;
  canvas.save();
  canvas.concat(toSkiaMatrix(matrix));
  canvas.clipRect(toRect(bounds), ClipOp.Difference, true);
  canvas.drawColor(Skia.Color(CANVAS_COLORS.cropShade));
  canvas.restore();
  [1 / 3, 2 / 3].forEach((ratio) => {
    drawPolyline(
      Skia,
      canvas,
      [0, 1].map((end) => toScreen(getBoxPoint({bounds}, ratio, end))),
      {color, width: 0.5},
    );
    drawPolyline(
      Skia,
      canvas,
      [0, 1].map((end) => toScreen(getBoxPoint({bounds}, end, ratio))),
      {color, width: 0.5},
    );
  });
  drawPolyline(Skia, canvas, getBoundsCorners(bounds).map(toScreen), {
    color,
    isClosed: true,
    width: 1.5,
  });
  drawHandles(Skia, canvas, getHandles(bounds).map(toScreen), {isSquare: true});
}

export function createCropTool(editor) {
  let drag = null;
  return {
    onPointerDown(event) {
      const crop = getCrop(editor);
      drag = {
        crop,
        start: event,
        handle: findHandleAt(getHandles(crop.bounds), {
          ...event,
          x: event.x - crop.pageX,
        }),
      };
    },
    onPointerMove: (event) =>
      updateCrop(editor, {chosenBounds: getDraggedBounds(drag, event)}),
    onCancel: () => updateCrop(editor, {chosenBounds: drag.crop.chosenBounds}),
    drawOverlay: (canvas, view) => drawCropFrame(canvas, view, getCrop(editor)),
    dispose: () => resetCrop(editor),
  };
}
