import {createBounds, expandBounds} from '../../geometry';
import {drawImageAsset} from '../images';
import {BlendMode, beginLayer} from '../skia';

export const aiResultLayerType = {
  getBounds(layer, {document}) {
    const {width, height} = document.assets.get(layer.params.originalAssetId);
    return createBounds(0, 0, width, height);
  },

  /** Draws original · (1 − strength) + result · strength. A cutout has only its original. */
  *draw(canvas, {params: {originalAssetId, resultAssetId, strength}}, view) {
    const {Skia, document} = view.context;
    const drawAsset = (assetId) =>
      drawImageAsset(canvas, document.assets.get(assetId), view);
    const resultWeight = resultAssetId ? strength / 100 : 0;
    if (resultWeight === 0 || resultWeight === 1) {
      yield* drawAsset(resultWeight === 0 ? originalAssetId : resultAssetId);
      return;
    }
    const bounds = expandBounds(view.bounds, 1 / view.scale);
    beginLayer(Skia, canvas, bounds);
    yield* drawAsset(originalAssetId);
    canvas.drawColor(Float32Array.of(0, 0, 0, resultWeight), BlendMode.DstOut);
    beginLayer(Skia, canvas, bounds, {
      alpha: resultWeight,
      blendMode: BlendMode.Plus,
    });
    yield* drawAsset(resultAssetId);
  },
};
