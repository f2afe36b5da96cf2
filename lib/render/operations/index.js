import {createBounds, transformBounds} from '../../geometry';
import {drawStroke, getDabScale, getStrokeBounds} from '../brushes';
import {drawImageAsset} from '../images';
import {runInScope} from '../skia';
import {createFillPaint} from '../vector/paints';
import {drawTransformed} from '../views';

const PICTURE_BYTES_PER_SAMPLE_BYTE = 6;

function getBrush({brushId}, context) {
  return context.document.brushes.get(brushId);
}

const STROKE_SHAPE = {
  getBounds: (stroke, context) =>
    getStrokeBounds(stroke, getBrush(stroke, context)),
  drawStroke(canvas, stroke, {context, scale: viewScale}, blendMode) {
    const scale = getDabScale(viewScale);
    const picture = context.getPicture(
      {
        key: stroke,
        dependencies: [scale],
        byteSize: PICTURE_BYTES_PER_SAMPLE_BYTE * stroke.samples.byteLength,
      },
      (pictureCanvas) =>
        drawStroke(pictureCanvas, stroke, {
          context,
          brush: getBrush(stroke, context),
          scale,
          blendMode,
        }),
    );
    canvas.drawPicture(picture);
  },
};

function drawOperationImage(canvas, {assetId, assetTransform}, view) {
  return drawTransformed(canvas, view, assetTransform, (assetView) =>
    drawImageAsset(
      canvas,
      view.context.document.assets.get(assetId),
      assetView,
    ),
  );
}

const IMAGE_SHAPE = {
  getBounds({assetId, assetTransform}, context) {
    const {width, height} = context.document.assets.get(assetId);
    return transformBounds(assetTransform, createBounds(0, 0, width, height));
  },
  drawShape: drawOperationImage,
};

/**
 * By `operation.type`, in the coordinates inside `operation.transform`.
 * @typedef {object} OperationType
 * @property {(operation, context) => Bounds} getBounds
 * @property {(canvas, operation, view, blendMode) => void} [drawStroke] Draws its shape.
 * @property {(canvas, operation, view) => Generator} [drawShape] A task, in place of drawStroke.
 * @property {(canvas, operation, view) => Generator} [drawSource] The pixels inside its shape.
 * @property {boolean} [replacesPixels] Its source replaces the layer, transparency included.
 */
export const OPERATION_TYPES = {
  brush: STROKE_SHAPE,
  erase: STROKE_SHAPE,
  smudge: {
    ...STROKE_SHAPE,
    drawSource: drawOperationImage,
    replacesPixels: true,
  },
  clone: {...STROKE_SHAPE, drawSource: drawOperationImage},
  heal: {...STROKE_SHAPE, drawSource: drawOperationImage},
  patch: IMAGE_SHAPE,
  gradient: {
    getBounds: ({bounds}) => bounds,
    *drawShape(canvas, {paint}, {context}) {
      runInScope((scope) =>
        canvas.drawPaint(createFillPaint(context, scope, paint)),
      );
      yield;
    },
  },
  fill: {
    ...IMAGE_SHAPE,
    *drawSource(canvas, {color}, {context}) {
      canvas.drawColor(context.getSkiaColor(color));
      yield;
    },
  },
};
