import {expandBounds} from '../../geometry';
import {drawInLayer} from '../compositor/isolation';
import {drawImageAsset} from '../images';
import {BlendMode} from '../skia';
import {drawTransformed} from '../views';
import {OPERATION_TYPES} from '.';

const COMPOSITE_MODES = {
  sourceOver: BlendMode.SrcOver,
  sourceAtop: BlendMode.SrcATop,
  destinationOver: BlendMode.DstOver,
};

function getBlendMode({type, compositeMode = 'sourceOver'}) {
  return type === 'erase' ? BlendMode.DstOut : COMPOSITE_MODES[compositeMode];
}

function isPlainStroke(operation) {
  const {drawStroke, drawSource} = OPERATION_TYPES[operation.type];
  return drawStroke && !drawSource && !operation.selectionMaskAssetId;
}

/** Returns the blend mode with which drawOperation draws the stroke of `operation`. */
export function getStrokeBlendMode(operation) {
  return isPlainStroke(operation) ? getBlendMode(operation) : BlendMode.SrcOver;
}

function* drawComposite(canvas, operation, view, type) {
  const {context} = view;
  const bounds = expandBounds(
    type.getBounds(operation, context),
    2 / view.scale,
  );
  const selectionMask = context.document.assets.get(
    operation.selectionMaskAssetId,
  );
  const drawWith = (blendMode, draw) =>
    drawInLayer(view, {canvas, bounds, blendMode}, draw);

  function* drawCoverage() {
    if (type.drawStroke)
      type.drawStroke(canvas, operation, view, BlendMode.SrcOver);
    else yield* type.drawShape(canvas, operation, view);
    if (selectionMask) {
      yield* drawWith(BlendMode.DstIn, () =>
        drawTransformed(
          canvas,
          view,
          operation.selectionMaskTransform,
          (maskView) => drawImageAsset(canvas, selectionMask, maskView),
        ),
      );
    }
  }
  function* drawPaint() {
    yield* drawCoverage();
    if (type.drawSource)
      yield* drawWith(BlendMode.SrcIn, () =>
        type.drawSource(canvas, operation, view),
      );
  }

  const blendMode = getBlendMode(operation);
  if (type.replacesPixels && blendMode === BlendMode.SrcOver) {
    yield* drawWith(BlendMode.DstOut, drawCoverage);
    yield* drawWith(BlendMode.Plus, drawPaint);
  } else {
    yield* drawWith(blendMode, drawPaint);
  }
}

/** Draws one operation onto its layer. An operation in progress passes its own `type`. */
export function drawOperation(
  canvas,
  operation,
  layerView,
  type = OPERATION_TYPES[operation.type],
) {
  return drawTransformed(
    canvas,
    layerView,
    operation.transform,
    function* drawContent(view) {
      if (isPlainStroke(operation))
        type.drawStroke(canvas, operation, view, getBlendMode(operation));
      else yield* drawComposite(canvas, operation, view, type);
    },
  );
}
