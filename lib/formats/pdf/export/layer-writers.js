import {isImageFrame} from '../../../document';
import {
  IDENTITY_MATRIX,
  getDeterminant,
  getSubpathsBounds,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  transformBounds,
} from '../../../geometry';
import {
  getImageFrameFill,
  getItemMatrix,
  getVectorSubpaths,
} from '../../../render';
import {clipContent, transformContent} from './syntax';
import {writeImageAsset} from './write-image';
import {writeShape} from './write-paint';
import {writeInvisibleText, writeText} from './write-text';

async function writeImage(
  {assetId, transform = IDENTITY_MATRIX},
  item,
  bounds,
  exporter,
) {
  if (!assetId || !bounds || getDeterminant(transform) === 0) return '';
  const placement = {
    matrix: multiplyMatrices(getItemMatrix(item), transform),
    bounds: transformBounds(invertMatrix(transform), bounds),
  };
  return transformContent(
    transform,
    await writeImageAsset(assetId, placement, exporter),
  );
}

async function writeImageFrame(item, bounds, exporter) {
  const {assetId, contentTransform, stroke, fillRule} = item.layer.params;
  const {subpaths} = item.layer.payload;
  const imageBounds = intersectBounds(bounds, getSubpathsBounds(subpaths));
  const image = await writeImage(
    {assetId, transform: contentTransform},
    item,
    imageBounds,
    exporter,
  );
  return (
    writeShape(
      {subpaths, fillRule, fill: getImageFrameFill(item.layer)},
      bounds,
      exporter,
    ) +
    clipContent(subpaths, fillRule, image) +
    writeShape({subpaths, fillRule, stroke}, bounds, exporter)
  );
}

async function writeTextLayer(item, bounds, exporter) {
  const {fallbackAssetId: assetId, fallbackTransform} = item.layer.params;
  if (!assetId) return writeText(item, bounds, exporter);
  const image = await writeImage(
    {assetId, transform: fallbackTransform ?? IDENTITY_MATRIX},
    item,
    bounds,
    exporter,
  );
  return image + (await writeInvisibleText(item, bounds, exporter));
}

function writeVectorLayer({layer}, bounds, exporter) {
  return writeShape(
    {...layer.params, subpaths: getVectorSubpaths(layer, exporter.context)},
    bounds,
    exporter,
  );
}

function writeGroupLayer(item, bounds, exporter) {
  return exporter.writeItems(exporter.getChildItems(item));
}

/** Returns the asset of a layer that draws one image and nothing else, or null. */
function findSoleAssetId({type, params, payload}) {
  if (type === 'image' && !params.kind) return params.assetId;
  if (type === 'pixel' && payload.operations.size === 0)
    return params.baseAssetId;
  if (type !== 'ai-result') return null;
  if (!params.resultAssetId || params.strength === 0)
    return params.originalAssetId;
  return params.strength === 100 ? params.resultAssetId : null;
}

function writeSoleImage(item, bounds, exporter) {
  return writeImage(
    {assetId: findSoleAssetId(item.layer)},
    item,
    bounds,
    exporter,
  );
}

const WRITERS = {
  group: writeGroupLayer,
  text: writeTextLayer,
  vector: writeVectorLayer,
};

/**
 * Returns the function `(item, bounds, exporter)` that resolves to the operators of a layer within
 * `bounds`, in its own coordinates. A layer without one is rasterized.
 */
export function findLayerWriter(layer) {
  if (isImageFrame(layer)) return writeImageFrame;
  return findSoleAssetId(layer) ? writeSoleImage : WRITERS[layer.type];
}
