import {
  createFragment,
  getPageBounds,
  getSpreadLayerIds,
  locatePage,
} from '../../../document';
import {
  convertFromPixels,
  intersectBounds,
  toRect,
  uniteBounds,
} from '../../../geometry';
import {createRenderContext} from '../../../render';
import {storePageImage} from '../../common/page-image';
import {MESSAGES} from '../messages';

/**
 * A placed file as the document holds it: an image `asset`, or the `fragment` of a drawing.
 * @typedef {object} PlacedFile
 * @property {Asset} [asset]
 * @property {boolean} [isRendered] The asset was rendered from the file's layers.
 * @property {Fragment} [fragment]
 * @property {Bounds} [bounds] The part of the fragment that is placed.
 */

const MAX_DRAWING_LAYER_COUNT = 200;
const RENDERING_DPI = 300;
// In points.
const SIZE_TOLERANCE = 1;

/** InDesign crops a placed PDF or drawing either to its page or to its artwork. The placed size tells which. */
async function findPlacedBounds(
  {services, assetStore},
  document,
  location,
  placedSize,
) {
  const getSizeError = (bounds) =>
    ['width', 'height']
      .map((side) =>
        Math.abs(
          convertFromPixels(toRect(bounds)[side], 'pt', document.dpi) -
            placedSize[side],
        ),
      )
      .reduce((first, second) => Math.max(first, second));
  const pageBounds = getPageBounds(location);
  if (getSizeError(pageBounds) < SIZE_TOLERANCE) return pageBounds;
  const context = await createRenderContext({services, document, assetStore});
  const artBounds = getSpreadLayerIds(document, location.spread)
    .map((id) => context.scene.getBounds(id))
    .reduce(uniteBounds, null);
  context.dispose();
  const visibleBounds = artBounds && intersectBounds(artBounds, pageBounds);
  const isCroppedToArt =
    visibleBounds &&
    getSizeError(visibleBounds) < 0.05 * placedSize.width + SIZE_TOLERANCE;
  return isCroppedToArt ? visibleBounds : pageBounds;
}

async function placeDocument({request}, {document, format}, graphic) {
  const pageIndex = graphic.pageIndex in document.pages ? graphic.pageIndex : 0;
  if (!format.isScalable) return storePageImage(request, document, {pageIndex});
  const location = locatePage(document, document.pages[pageIndex].id);
  const placedSize = toRect(graphic.bounds);
  const bounds = await findPlacedBounds(
    request,
    document,
    location,
    placedSize,
  );
  const fragment = createFragment(
    document,
    getSpreadLayerIds(document, location.spread),
  );
  // The fonts of a PDF are subsets, which must not stand in for the fonts of the layout.
  const isDrawing =
    fragment.layers.length <= MAX_DRAWING_LAYER_COUNT &&
    fragment.resources.stories.size === 0 &&
    !location.page.masterPageId;
  if (isDrawing)
    return {fragment, bounds, assets: [...fragment.resources.assets.values()]};
  const enlargement = Math.max(
    1,
    Math.hypot(graphic.transform[0], graphic.transform[1]),
  );
  const scale =
    (placedSize.width * enlargement * RENDERING_DPI) /
    (72 * toRect(bounds).width);
  return storePageImage(request, document, {pageIndex, bounds, scale});
}

/**
 * Imports a stored file of any supported format, and resolves to its PlacedFile. The assets that it
 * needs are added to the document, and all others are removed.
 */
export async function importPlacedFile(conversion, fileAsset, graphic) {
  const {document, request} = conversion;
  let storedAssets = [fileAsset];
  try {
    const imported = await request.importAsset(fileAsset);
    storedAssets = [fileAsset, ...imported.document.assets.values()];
    const {assets, ...placedFile} = await placeDocument(
      conversion,
      imported,
      graphic,
    );
    assets.forEach((asset) => document.assets.set(asset.id, asset));
    imported.report.forEach(({message}) =>
      conversion.addReportEntry(
        MESSAGES.placedFileChange(fileAsset.originalFilename, message),
      ),
    );
    return placedFile;
  } finally {
    for (const asset of storedAssets) {
      if (!document.assets.has(asset.id))
        await request.assetStore.removeAsset(asset);
    }
  }
}
