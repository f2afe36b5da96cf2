import {
  createFragment,
  getPageBounds,
  getSpreadLayerIds,
  locatePage,
} from '../../document';
import {isIdentityMatrix, toRect} from '../../geometry';
import {
  createRenderContext,
  needsStoredPyramid,
  prepareImageAsset,
  renderSpreadImage,
} from '../../render';

const MAX_PIXEL_COUNT = 36e6;

function findSingleImageAsset(document, {page, spread}) {
  const layerIds = getSpreadLayerIds(document, spread);
  if (layerIds.length !== 1) return null;
  const {type, params, transform, opacity, maskId, effects} =
    document.layers.get(layerIds[0]);
  const asset =
    type === 'image' && !params.kind && document.assets.get(params.assetId);
  const isUnchanged =
    isIdentityMatrix(transform) &&
    opacity === 1 &&
    !maskId &&
    effects.length === 0;
  return asset &&
    isUnchanged &&
    asset.width === page.width &&
    asset.height === page.height
    ? asset
    : null;
}

/**
 * Resolves to `{asset, assets, isRendered}`: one image that shows a page of an imported document,
 * and every record to add for it. A page that is just an image keeps that image with its profile and inks.
 * Another is rendered within `bounds` at `scale`, or lower if that would be very large.
 */
export async function storePageImage(
  {services, assetStore, signal},
  document,
  {pageIndex = 0, bounds, scale = 1} = {},
) {
  const location = locatePage(document, document.pages[pageIndex].id);
  const singleAsset = findSingleImageAsset(document, location);
  if (singleAsset) {
    const {resources} = createFragment(
      document,
      getSpreadLayerIds(document, location.spread),
    );
    const assets = [...resources.assets.values()];
    return {asset: singleAsset, assets, isRendered: false};
  }
  const region = bounds ?? getPageBounds(location);
  const {width, height} = toRect(region);
  const context = await createRenderContext({services, document, assetStore});
  const image = await renderSpreadImage(context, {
    spread: location.spread,
    bounds: region,
    scale: Math.min(scale, Math.sqrt(MAX_PIXEL_COUNT / (width * height))),
    signal,
  }).finally(() => context.dispose());
  const asset = await assetStore
    .writeImage(image)
    .finally(() => image.dispose());
  if (needsStoredPyramid(asset))
    await prepareImageAsset({...services, assetStore}, asset, {signal});
  return {asset, assets: [asset], isRendered: true};
}
