import {createShapeLayer, insertLayers} from '../../document';
import {
  createTranslation,
  getPointsBounds,
  getRegularAspectRatio,
  multiplyMatrices,
  toRect,
} from '../../geometry';
import {createId} from '../../runtime';
import {createDragTool} from '../input/drag-tool';
import {drawSelectionBox} from '../move-tool/box-handles';
import {findLayerAt} from '../selection/hit-test';
import {getSelectionBox} from '../selection/selection-box';
import {
  createDrawingOptionsStore,
  getNewLayerStyle,
  getNewLayerTransform,
} from './drawing-options';
import {createNodeSnapper} from './node-snapper';

/** Returns the corner opposite `start` of the smallest box with `aspectRatio` that reaches `end`. */
function constrainCorner(start, end, aspectRatio) {
  const height = Math.max(
    Math.abs(end.x - start.x) / aspectRatio,
    Math.abs(end.y - start.y),
  );
  return {
    x: start.x + (end.x < start.x ? -1 : 1) * height * aspectRatio,
    y: start.y + (end.y < start.y ? -1 : 1) * height,
  };
}

function startShapeDrag(editor, startEvent) {
  const {
    shapeKind: kind,
    shapeParams,
    keepsProportions,
  } = editor.getResource(createDrawingOptionsStore).getState();
  const params = {kind, ...shapeParams[kind]};
  const isLine = kind === 'line';
  const id = createId();
  const position = editor.getInsertionPosition();
  const snapper = createNodeSnapper(editor);
  const start = snapper.snapPoint(startEvent);

  function getShapeRect(event) {
    if (isLine) {
      const end = snapper.snapPoint(event, start);
      return {...start, width: end.x - start.x, height: end.y - start.y};
    }
    const end = snapper.snapPoint(event);
    return toRect(
      getPointsBounds([
        start,
        keepsProportions
          ? constrainCorner(start, end, getRegularAspectRatio(params))
          : end,
      ]),
    );
  }

  /** Returns null while the shape is empty. */
  function createLayerTo(event) {
    const {x, y, width, height} = getShapeRect(event);
    if (isLine ? width === 0 && height === 0 : width * height === 0)
      return null;
    return createShapeLayer({
      ...params,
      ...getNewLayerStyle(editor, {isFilled: !isLine}),
      id,
      width,
      height,
      transform: multiplyMatrices(
        getNewLayerTransform(editor),
        createTranslation(x, y),
      ),
    });
  }

  return {
    update(event) {
      const layer = createLayerTo(event);
      if (layer)
        editor.preview((draft) =>
          insertLayers(draft, {layers: [layer], position}),
        );
      else editor.cancelPreview();
    },
    finish(event) {
      const layer = createLayerTo(event);
      if (layer) editor.addLayer(layer.name, layer);
      else editor.cancelPreview();
    },
    drawOverlay: snapper.drawOverlay,
  };
}

export function createShapeTool(editor) {
  return createDragTool(editor, {
    startDrag: (startEvent) => startShapeDrag(editor, startEvent),
    onTap(event) {
      const layer = findLayerAt(editor, event);
      if (!layer && editor.getSelectedLayers().length === 0)
        editor.showMessage('Drag to draw a shape.');
      editor.selectLayers(layer ? [layer.id] : []);
    },
    drawOverlay(canvas, view, drag) {
      const box = !drag && getSelectionBox(editor);
      if (box) drawSelectionBox(canvas, view, box, {showsHandles: false});
    },
  });
}
