import {createStore} from 'zustand';

import {CANVAS_COLORS} from '../../../components/canvas-colors';
import {updateLayerParams} from '../../../document';
import {
  createDragTool,
  createEditHandlers,
  createNodeSnapper,
  drawHandles,
  drawPolyline,
  drawSelectionBox,
  findHandleAt,
  findLayerAt,
  getSelectionBox,
  insertStop,
  updateStop,
} from '../../../editor';
import {
  clampNumber,
  getDistance,
  getOffset,
  interpolatePoint,
  transformPoint,
} from '../../../geometry';
import {createPaint} from '../../../render';
import {createEditedPath, getSelectedPath} from '../edited-path';
import {
  getGradientAxis,
  getTargetPaint,
  isGradient,
  setGradientAxis,
} from '../gradients';
import {
  convertStylePaint,
  getPaintFields,
  getStyleOwner,
} from '../vector-style';

const STOP_RADIUS = 7;

/** An editor resource. `target` is 'fill' or 'stroke', and `type` is that of a new gradient. */
export function createGradientToolStore() {
  return createStore(() => ({target: 'fill', type: 'linear', stopIndex: 0}));
}

/** Returns the EditedPath that the tool works on, with its `paint` and the handlers that replace that, or null. */
export function getGradientTarget(editor) {
  const selectedPath = getSelectedPath(editor);
  if (!selectedPath) return null;
  const layer = getStyleOwner(editor.getDocument(), selectedPath.layer);
  const {target} = editor.getResource(createGradientToolStore).getState();
  return {
    ...createEditedPath(editor, layer),
    paint: getTargetPaint(layer.params, target),
    ...createEditHandlers(editor, 'Gradient', (draft, paint) =>
      updateLayerParams(draft, {
        layerId: layer.id,
        ...getPaintFields(editor, layer.params, target, paint),
      }),
    ),
  };
}

/** Returns the offset of the point of an axis that is nearest to `point`. */
function projectOntoAxis([start, end], point) {
  const axisVector = getOffset(start, end);
  const {x, y} = getOffset(start, point);
  return clampNumber(
    (x * axisVector.x + y * axisVector.y) / getDistance(start, end) ** 2 || 0,
    0,
    1,
  );
}

function getStopHandles(gradient, axis) {
  return gradient.stops.map(({offset}, stopIndex) => ({
    stopIndex,
    offset,
    ...interpolatePoint(...axis, offset),
  }));
}

function startStopDrag({paint, toLayer, onPreview, onCommit}, stopIndex) {
  const getGradient = (event) =>
    updateStop(paint, stopIndex, {
      offset: projectOntoAxis(getGradientAxis(paint), toLayer(event)),
    });
  return {
    update: (event) => onPreview(getGradient(event)),
    finish: (event) => onCommit(getGradient(event)),
  };
}

/** Drags one end of the axis of `gradient`, while the other stays at `fixedPoint` in the spread. */
function startAxisDrag(
  {toLayer, onPreview, onCommit},
  {gradient, snapper, fixedPoint, movesStart = false},
) {
  function getGradient(event) {
    const axis = [fixedPoint, snapper.snapPoint(event, fixedPoint)].map(
      toLayer,
    );
    return getDistance(...axis) > 0
      ? setGradientAxis(gradient, movesStart ? axis.reverse() : axis)
      : gradient;
  }
  return {
    update: (event) => onPreview(getGradient(event)),
    finish: (event) => onCommit(getGradient(event)),
    drawOverlay: snapper.drawOverlay,
  };
}

function selectLayerAt(editor, event) {
  const layer = findLayerAt(editor, event);
  editor.selectLayers(layer?.type === 'vector' ? [layer.id] : []);
}

function startDrag(editor, startEvent) {
  if (!getGradientTarget(editor)) selectLayerAt(editor, startEvent);
  const target = getGradientTarget(editor);
  if (!target) return null;
  const store = editor.getResource(createGradientToolStore);
  const snapper = createNodeSnapper(editor);
  const {layer, paint, toSpread} = target;
  if (isGradient(paint)) {
    const axis = getGradientAxis(paint).map(toSpread);
    const innerStops = getStopHandles(paint, axis).filter(
      ({offset}) => offset > 0 && offset < 1,
    );
    const handle = findHandleAt([...axis, ...innerStops], startEvent);
    if (axis.includes(handle)) {
      const movesStart = handle === axis[0];
      return startAxisDrag(target, {
        gradient: paint,
        snapper,
        fixedPoint: axis[movesStart ? 1 : 0],
        movesStart,
      });
    }
    if (handle) {
      store.setState({stopIndex: handle.stopIndex});
      return startStopDrag(target, handle.stopIndex);
    }
  }
  const gradient = isGradient(paint)
    ? paint
    : convertStylePaint(editor, {layer, ...store.getState()});
  return startAxisDrag(target, {
    gradient,
    snapper,
    fixedPoint: snapper.snapPoint(startEvent),
  });
}

/** A tap selects a stop, adds one on the axis, or else selects a layer. */
function handleTap(editor, event) {
  const store = editor.getResource(createGradientToolStore);
  const {paint, toSpread, onCommit} = getGradientTarget(editor) ?? {};
  const axis = isGradient(paint) && getGradientAxis(paint).map(toSpread);
  const handle = axis && findHandleAt(getStopHandles(paint, axis), event);
  if (handle) {
    store.setState({stopIndex: handle.stopIndex});
  } else if (
    axis &&
    findHandleAt(
      [interpolatePoint(...axis, projectOntoAxis(axis, event))],
      event,
    )
  ) {
    const {gradient, stopIndex} = insertStop(
      editor.context,
      paint,
      projectOntoAxis(axis, event),
    );
    onCommit(gradient);
    store.setState({stopIndex});
  } else {
    selectLayerAt(editor, event);
  }
}

function drawGradientHandles(
  canvas,
  {editor, Skia, matrix},
  {layer, toSpread},
) {
  const {context} = editor;
  const {target, stopIndex} = editor
    .getResource(createGradientToolStore)
    .getState();
  const paint = getTargetPaint(
    context.document.layers.get(layer.id).params,
    target,
  );
  if (!isGradient(paint)) return;
  const axis = getGradientAxis(paint).map((point) =>
    transformPoint(matrix, toSpread(point)),
  );
  drawPolyline(Skia, canvas, axis, {color: CANVAS_COLORS.handle, width: 3.5});
  drawPolyline(Skia, canvas, axis, {width: 1.5});
  drawHandles(Skia, canvas, axis, {isSquare: true});
  getStopHandles(paint, axis).forEach((handle) => {
    drawHandles(Skia, canvas, [handle], {
      radius: STOP_RADIUS + 3,
      isSelected: handle.stopIndex === stopIndex,
    });
    const stopPaint = createPaint(Skia, {
      color: context.getSkiaColor(paint.stops[handle.stopIndex].color),
    });
    canvas.drawCircle(handle.x, handle.y, STOP_RADIUS, stopPaint);
    stopPaint.dispose();
  });
}

export function createGradientTool(editor) {
  return createDragTool(editor, {
    startDrag: (startEvent) => startDrag(editor, startEvent),
    onTap: (event) => handleTap(editor, event),
    drawOverlay(canvas, view) {
      const target = getGradientTarget(editor);
      if (!target) return;
      const box = getSelectionBox(editor);
      if (box) drawSelectionBox(canvas, view, box, {showsHandles: false});
      drawGradientHandles(canvas, view, target);
    },
  });
}
