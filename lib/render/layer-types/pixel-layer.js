import {createBounds, expandBounds, uniteBounds} from '../../geometry';
import {drawOperationTiles} from '../operations/operation-tiles';
import {
  getOperationBounds,
  getOperationIndex,
  replayOperations,
} from '../operations/replay';
import {beginLayer} from '../skia';

// A layer with more operations is drawn from its own tile cache.
const MAX_REPLAYED_OPERATION_COUNT = 8;

function getBounds(layer, context) {
  const baseAsset = context.document.assets.get(layer.params.baseAssetId);
  const baseBounds = baseAsset
    ? createBounds(0, 0, baseAsset.width, baseAsset.height)
    : null;
  return uniteBounds(baseBounds, getOperationIndex(context, layer).getBounds());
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
    if (operationCount > MAX_REPLAYED_OPERATION_COUNT) {
      yield* drawOperationTiles(canvas, layer, view, getBounds(layer, context));
    } else {
      yield* replayOperations(canvas, layer, view);
    }
    if (liveDrawing) yield* liveDrawing.draw(canvas, view);
  },
};
