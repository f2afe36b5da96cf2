import {decodeImageAsset} from '../../../render';
import {createElement, createImageElement} from './markup';
import {writeTextLayer} from './write-text';
import {writeVectorLayer} from './write-vector';

async function writeGroupLayer(layer, exporter) {
  return createElement(
    'g',
    {},
    await exporter.writeLayers(exporter.rasterizer.getChildLayers(layer)),
  );
}

/** The image is encoded again, which applies its orientation and drops metadata such as its location. */
async function writeImageLayer({params}, {context}) {
  const asset = context.document.assets.get(params.assetId);
  return createImageElement({
    image: await decodeImageAsset(context, asset),
    format: asset.format === 'jpeg' ? 'jpeg' : 'png',
  });
}

function isPlainImage({params: {assetId, ...settings}}) {
  return Boolean(assetId) && !Object.values(settings).some(Boolean);
}

/**
 * `write(layer, exporter)` gives the SvgElement of a layer in its own coordinates. The exporter adds
 * its name, transform, masks, effects and opacity. A layer is rasterized if its type has no writer,
 * or if the optional `supportsLayer(layer)` returns false.
 */
export const LAYER_WRITERS = {
  group: {write: writeGroupLayer},
  image: {write: writeImageLayer, supportsLayer: isPlainImage},
  text: {
    write: writeTextLayer,
    supportsLayer: ({params}) => !params.fallbackAssetId,
  },
  vector: {write: writeVectorLayer},
};
