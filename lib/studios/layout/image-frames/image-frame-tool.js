import {
  createImageFrameLayer,
  getImageMatrix,
  getLayerMatrix,
  isImageFrame,
  isLayerLocked,
  transformFrameImage,
} from '../../../document';
import {
  HANDLE_HIT_RADIUS,
  createDragTool,
  drawHandles,
  drawPolyline,
  findHandleAt,
  findLayerAt,
} from '../../../editor';
import {addSpreadLayer, startFrameDrag} from '../../../editor/text';
import {
  SHAPES,
  applyAboutPivot,
  createBounds,
  createRectangleSubpath,
  createScale,
  createTranslation,
  fitSubpath,
  getBoundsCorners,
  getDistance,
  getPointsBounds,
  invertMatrix,
  multiplyMatrices,
  toRect,
  transformPoint,
} from '../../../geometry';
import ImageFrameOptions from './ImageFrameOptions';
import {createFrameShapeStore} from './image-frame-actions';

const CORNER_RADIUS_RATIO = 0.12;
// These are points on the screen.
const FREEHAND_TOLERANCE = 2;
const MIN_IMAGE_DIAGONAL = 8;

function getSelectedImageFrame(editor) {
  return editor
    .getSelectedLayers()
    .find(
      (layer) =>
        isImageFrame(layer) &&
        layer.params.assetId &&
        !isLayerLocked(editor.getDocument(), layer.id),
    );
}

/** Returns the corners of the whole image of a frame, in spread coordinates. */
function getImageCorners(document, {id, params}) {
  const {width, height} = document.assets.get(params.assetId);
  return getBoundsCorners(createBounds(0, 0, width, height)).map((corner) =>
    transformPoint(getImageMatrix(document, id), corner),
  );
}

/** Returns a drag that scales the selected image by a corner or moves it in its frame, or else null. */
function startImageDrag(editor, startEvent) {
  const frame = getSelectedImageFrame(editor);
  if (!frame) return null;
  const corners = getImageCorners(editor.getDocument(), frame);
  const corner = findHandleAt(corners, startEvent);
  if (!corner && findLayerAt(editor, startEvent)?.id !== frame.id) return null;
  const frameMatrix = getLayerMatrix(editor.getDocument(), frame.id);
  const pivot = corners[(corners.indexOf(corner) + 2) % corners.length];

  function createRecipe(event) {
    const scale =
      Math.max(MIN_IMAGE_DIAGONAL / event.zoom, getDistance(pivot, event)) /
      getDistance(pivot, startEvent);
    const change = corner
      ? applyAboutPivot(createScale(scale), pivot)
      : createTranslation(event.x - startEvent.x, event.y - startEvent.y);
    return (draft) =>
      transformFrameImage(draft, {
        layerId: frame.id,
        matrix: multiplyMatrices(
          invertMatrix(frameMatrix),
          change,
          frameMatrix,
        ),
      });
  }

  return {
    update: (event) => editor.preview(createRecipe(event)),
    finish: (event) =>
      editor.execute(
        corner ? 'Scale image' : 'Move image',
        createRecipe(event),
      ),
  };
}

function addImageFrame(editor, subpath, fields) {
  addSpreadLayer(
    editor,
    'Add image frame',
    createImageFrameLayer({subpaths: [subpath], ...fields}),
  );
}

function startFreehandDrag(editor, startEvent) {
  const points = [{x: startEvent.x, y: startEvent.y}];
  return {
    update: ({x, y}) => points.push({x, y}),
    finish({zoom}) {
      const {width, height} = toRect(getPointsBounds(points));
      if (Math.min(width, height) * zoom < HANDLE_HIT_RADIUS)
        editor.showMessage('Draw around an area to make a frame.');
      else
        addImageFrame(
          editor,
          fitSubpath(points, {
            tolerance: FREEHAND_TOLERANCE / zoom,
            isClosed: true,
          }),
        );
    },
    drawOverlay: (canvas, {Skia, matrix}) =>
      drawPolyline(
        Skia,
        canvas,
        points.map((point) => transformPoint(matrix, point)),
        {isClosed: true},
      ),
  };
}

function createFrameSubpath(shape, {width, height}) {
  return shape === 'rounded'
    ? createRectangleSubpath(
        width,
        height,
        CORNER_RADIUS_RATIO * Math.min(width, height),
      )
    : SHAPES[shape].createSubpath({
        ...SHAPES[shape].defaults,
        kind: shape,
        width,
        height,
      });
}

function startNewFrameDrag(editor, startEvent) {
  const {shape} = editor.getResource(createFrameShapeStore).getState();
  return shape === 'freehand'
    ? startFreehandDrag(editor, startEvent)
    : startFrameDrag(editor, startEvent, ({transform, ...size}) =>
        addImageFrame(editor, createFrameSubpath(shape, size), {transform}),
      );
}

function drawImageHandles(canvas, {editor, Skia, matrix}) {
  const frame = getSelectedImageFrame(editor);
  if (!frame) return;
  const corners = getImageCorners(editor.context.document, frame).map(
    (corner) => transformPoint(matrix, corner),
  );
  drawPolyline(Skia, canvas, corners, {isClosed: true, isDashed: true});
  drawHandles(Skia, canvas, corners, {isSquare: true});
}

export const imageFrameTool = {
  id: 'imageFrame',
  label: 'Image frame',
  icon: 'image-size-select-large',
  acceptsFingerTap: true,
  Options: ImageFrameOptions,
  createTool: (editor) =>
    createDragTool(editor, {
      onTap(event) {
        const layer = findLayerAt(editor, event);
        editor.selectLayers(layer && isImageFrame(layer) ? [layer.id] : []);
      },
      startDrag: (event) =>
        startImageDrag(editor, event) ?? startNewFrameDrag(editor, event),
      drawOverlay: drawImageHandles,
    }),
};
