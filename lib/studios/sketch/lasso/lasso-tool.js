import {
  DRAG_THRESHOLD,
  HANDLE_HIT_RADIUS,
  createMoveGesture,
  createRotateGesture,
  createScaleGesture,
  drawPolyline,
  drawSelectionBox,
  findBoxHandle,
  isInsideBox,
  resolvePaintTarget,
} from '../../../editor';
import {
  IDENTITY_MATRIX,
  UNBOUNDED,
  getDistance,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry';
import {drawOperations, drawTransformed} from '../../../render';
import {
  createStrokeRemoval,
  findEnclosedOperations,
  findOperationsAt,
  getStrokeSelection,
  selectOperations,
  transformSelectedStrokes,
} from './stroke-selection';

const NO_SNAPPING = {
  snapPoint: (point) => point,
  snapBounds: () => ({x: 0, y: 0}),
};

function getGestureFactory(handle) {
  if (!handle) return createMoveGesture;
  return handle.isRotation ? createRotateGesture : createScaleGesture;
}

/** Lifts the strokes out of their layer's tiles, and draws them in each frame until the release. */
function startTransformDrag(editor, {selection, startEvent, handle}) {
  const {layer, operations, box} = selection;
  const gesture = getGestureFactory(handle)({
    editor,
    box,
    startEvent,
    handle,
    snapper: NO_SNAPPING,
    options: {keepsProportions: true},
  });
  let layerMatrix = IDENTITY_MATRIX;
  const drawing = {
    layerId: layer.id,
    getBounds: () => UNBOUNDED,
    draw: (canvas, view) =>
      drawTransformed(canvas, view, layerMatrix, (movedView) =>
        drawOperations(canvas, operations, movedView),
      ),
    dispose() {},
  };
  editor.preview(createStrokeRemoval(selection));
  editor.renderer.beginLiveDrawing(drawing);
  return {
    update(event) {
      layerMatrix = multiplyMatrices(
        invertMatrix(box.matrix),
        gesture.getChange(event).matrix,
        box.matrix,
      );
    },
    finish() {
      editor.renderer.endLiveDrawing(drawing, {isCommitted: true});
      transformSelectedStrokes(
        editor,
        `${gesture.action} strokes`,
        layerMatrix,
      );
    },
    cancel() {
      editor.renderer.endLiveDrawing(drawing, {isCommitted: false});
      editor.cancelPreview();
    },
    drawOverlay: (canvas, view) =>
      drawSelectionBox(
        canvas,
        view,
        {...box, matrix: multiplyMatrices(box.matrix, layerMatrix)},
        {showsHandles: false},
      ),
  };
}

/** Selects the result of `findOperations(layer, matrix)`, where `matrix` maps the spread to the layer. */
function selectInPaintLayer(editor, findOperations) {
  const [layer] = editor.getSelectedLayers();
  if (layer?.type !== 'pixel') {
    editor.showMessage('Choose a paint layer to select its strokes.');
    return;
  }
  const target = resolvePaintTarget(editor, 'brush');
  if (target) selectOperations(editor, findOperations(layer, target.matrix));
}

function startLassoDrag(editor, startEvent) {
  const points = [startEvent];
  return {
    update(event) {
      if (
        getDistance(points[points.length - 1].screenPoint, event.screenPoint) >=
        DRAG_THRESHOLD
      )
        points.push(event);
    },
    finish: () =>
      selectInPaintLayer(editor, (layer, matrix) =>
        findEnclosedOperations(
          editor.context,
          layer,
          points.map((point) => transformPoint(matrix, point)),
        ),
      ),
    drawOverlay: (canvas, {Skia, matrix}) =>
      drawPolyline(
        Skia,
        canvas,
        points.map((point) => transformPoint(matrix, point)),
        {isClosed: true, isDashed: true, width: 1.5},
      ),
  };
}

function startDrag(editor, startEvent) {
  const selection = getStrokeSelection(editor);
  const handle = selection && findBoxHandle(selection.box, startEvent);
  return handle || (selection && isInsideBox(selection.box, startEvent))
    ? startTransformDrag(editor, {selection, startEvent, handle})
    : startLassoDrag(editor, startEvent);
}

export function createLassoTool(editor) {
  let startEvent = null;
  let drag = null;
  return {
    onPointerDown(event) {
      startEvent = event;
    },
    onPointerMove(event, events) {
      if (
        !drag &&
        getDistance(startEvent.screenPoint, event.screenPoint) >= DRAG_THRESHOLD
      )
        drag = startDrag(editor, startEvent);
      events.forEach((movedEvent) => drag?.update(movedEvent));
    },
    onPointerUp(event) {
      if (drag) {
        drag.finish();
      } else {
        selectInPaintLayer(editor, (layer, matrix) =>
          findOperationsAt(
            editor.context,
            layer,
            transformPoint(matrix, event),
            ((HANDLE_HIT_RADIUS / 2) * getMatrixScale(matrix)) / event.zoom,
          ),
        );
      }
      drag = null;
    },
    onCancel() {
      drag?.cancel?.();
      drag = null;
    },
    drawOverlay(canvas, view) {
      const selection = !drag && getStrokeSelection(editor);
      if (selection)
        drawSelectionBox(canvas, view, selection.box, {showsHandles: true});
      drag?.drawOverlay(canvas, view);
    },
    dispose: () => selectOperations(editor, []),
  };
}
