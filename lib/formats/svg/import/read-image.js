import {fromBase64} from '@exodus/bytes/base64.js';

import {createImageLayer} from '../../../document';
import {createBounds} from '../../../geometry';
import {CorruptFileError, waitForResult} from '../../../runtime';
import {prepareRasterAsset} from '../../raster/raster-asset';
import {decodeXml, parseXml} from '../../common/xml';
import {
  clipNodeToRect,
  createGroupNode,
  createLayerNode,
  transformNode,
} from '../../common/layer-nodes';
import {isStyleVisible} from './read-structure';
import {EXTERNAL_REFERENCE_MESSAGE, getHref} from './svg-source';
import {getViewBoxMatrix, resolveLength, resolveRect} from './values';

function decodeDataUrl(url) {
  const commaIndex = url.indexOf(',');
  const header = url.slice(0, commaIndex);
  try {
    const text = url
      .slice(commaIndex + 1)
      .replace(/(%[\da-f]{2})+/gi, decodeURIComponent);
    return {
      format: header.match(/image\/(\w+)/)?.[1].replace('jpg', 'jpeg') ?? 'png',
      bytes: header.endsWith('base64')
        ? fromBase64(text.replace(/\s+/g, ''))
        : new TextEncoder().encode(text),
    };
  } catch (error) {
    throw new CorruptFileError(`data URL is invalid: ${error.message}`);
  }
}

/** An importer resource: image assets by data URL, so that a repeated image is stored once. */
function createAssetCache() {
  return new Map();
}

async function storeImageAsset(
  {document, services, assetStore, signal},
  {bytes, format},
) {
  const storedAsset = await assetStore.writeBytes(bytes, {format});
  try {
    const {asset, assets} = await prepareRasterAsset(
      {services, assetStore, signal},
      storedAsset,
    );
    assets.forEach((record) => document.assets.set(record.id, record));
    return asset;
  } catch (error) {
    await assetStore.removeAsset(storedAsset);
    throw error;
  }
}

/** Returns `{node, width, height}` for the image or SVG file in a data URL. */
function* readDataUrl(url, {importer, ancestors}) {
  if (url.startsWith('data:image/svg')) {
    const root = yield* waitForResult(
      parseXml(decodeXml(decodeDataUrl(url).bytes), {signal: importer.signal}),
    );
    const {nodes, ...size} = yield* importer.readRoot(root, ancestors);
    return {
      node: clipNodeToRect(createGroupNode(nodes, {name: 'Image'}), size),
      ...size,
    };
  }
  const assets = importer.resources.getResource(createAssetCache);
  if (!assets.has(url))
    assets.set(
      url,
      yield* waitForResult(storeImageAsset(importer, decodeDataUrl(url))),
    );
  const {id, width, height} = assets.get(url);
  return {
    node: createLayerNode(createImageLayer({assetId: id}), {
      bounds: createBounds(0, 0, width, height),
    }),
    width,
    height,
  };
}

function fitImage({node, width, height}, {attributes}, scope) {
  const declaredWidth = resolveLength(attributes.width, scope, 'width');
  const declaredHeight = resolveLength(attributes.height, scope, 'height');
  const scale = declaredWidth / width || declaredHeight / height || 1;
  const rect = {
    ...resolveRect(attributes, scope),
    width: declaredWidth ?? width * scale,
    height: declaredHeight ?? height * scale,
  };
  if (rect.width <= 0 || rect.height <= 0) return null;
  node.layer.visible = isStyleVisible(scope.style);
  transformNode(
    getViewBoxMatrix(
      {x: 0, y: 0, width, height},
      rect,
      attributes.preserveAspectRatio,
    ),
    node,
  );
  return attributes.preserveAspectRatio?.includes('slice')
    ? clipNodeToRect(node, rect)
    : node;
}

export function* readImage(element, scope) {
  const url = getHref(element);
  if (!url || scope.isClip) return null;
  if (!url.startsWith('data:')) {
    scope.importer.addReportEntry(EXTERNAL_REFERENCE_MESSAGE);
    return null;
  }
  try {
    return fitImage(yield* readDataUrl(url, scope), element, scope);
  } catch (error) {
    if (!(error instanceof CorruptFileError)) throw error;
    scope.importer.addReportEntry(
      'An embedded image could not be read and was left out.',
    );
    return null;
  }
}
