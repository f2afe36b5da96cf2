import {createBounds, expandBounds, uniteBounds} from '../../geometry';
import {runTaskSync} from '../../runtime';
import {drawOperationTiles} from '../operations/operation-tiles';
import {
  getOperationBounds,
  getOperationIndex,
  replayOperations,
} from '../operations/replay';
import {beginLayer} from '../skia';

// A layer with more operations is drawn from its own tile cache.
const MAX_REPLAYED_OPERATION_COUNT = 8;
const PAINTED_LAYER_KEY = 'paintedLayer';

function getBounds(layer, context) {
  const baseAsset = context.document.assets.get(layer.params.baseAssetId);
  const baseBounds = baseAsset
    ? createBounds(0, 0, baseAsset.width, baseAsset.height)
    : null;
  return uniteBounds(baseBounds, getOperationIndex(context, layer).getBounds());
}

function drawPixels(canvas, layer, view) {
  return layer.payload.operations.size > MAX_REPLAYED_OPERATION_COUNT
    ? drawOperationTiles(canvas, layer, view, getBounds(layer, view.context))
    : replayOperations(canvas, layer, view);
}

/** Every frame of a stroke has the same pixels below it, so they are recorded once. */
function* drawRecordedPixels(canvas, layer, view) {
  const {context, scale, bounds} = view;
  const promises = [];
  canvas.drawPicture(
    context.getPicture(
      {
        key: PAINTED_LAYER_KEY,
        dependencies: [layer, scale, ...Object.values(bounds)],
      },
      (pictureCanvas) =>
        runTaskSync(drawPixels(pictureCanvas, layer, view), (promise) =>
          promises.push(promise),
        ),
    ),
  );
  if (promises.length > 0) {
    context.pictureCache.delete(PAINTED_LAYER_KEY);
    yield Promise.all(promises);
  }
}

export const pixelLayerType = {
  getBounds,

  getPayloadPatchBounds(layer, [field, operationId], context) {
    if (field !== 'operations') return null;
    if (!operationId) return getBounds(layer, context);
    const operation = layer.payload.operations.get(operationId);
    return operation ? getOperationBounds(operation, context) : null;
  },

  *draw(canvas, layer, view) {
    const {context, liveDrawing} = view;
    const operationCount = layer.payload.operations.size;
    // Operations such as erasing must not reach the layers below.
    if (operationCount > 0 || liveDrawing) {
      beginLayer(
        context.Skia,
        canvas,
        expandBounds(view.bounds, 1 / view.scale),
      );
    }
    if (liveDrawing) {
      yield* drawRecordedPixels(canvas, layer, view);
      yield* liveDrawing.draw(canvas, view);
    } else {
      yield* drawPixels(canvas, layer, view);
    }
  },
};
