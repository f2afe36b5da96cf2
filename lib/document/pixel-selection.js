import {
  createBounds,
  createTranslation,
  multiplyMatrices,
  transformBounds,
} from '../geometry';
import {locatePage} from './spreads';

/** Returns `{asset, matrix, bounds}` in the coordinates of `spread`, or null if it has no selection. */
export function getPixelSelection(document, spread) {
  const {selection} = document;
  const location = selection && locatePage(document, selection.pageId);
  if (location?.spread.id !== spread.id) return null;
  const asset = document.assets.get(selection.assetId);
  const matrix = multiplyMatrices(
    createTranslation(location.x, 0),
    selection.transform,
  );
  return {
    asset,
    matrix,
    bounds: transformBounds(
      matrix,
      createBounds(0, 0, asset.width, asset.height),
    ),
  };
}

export function clearPixelSelection(draft) {
  if (draft.selection && !draft.selection.isAssetShared)
    draft.assets.delete(draft.selection.assetId);
  draft.selection = null;
}

/** The alpha of the image `asset` is the coverage. `matrix` maps it to `spread`. */
export function setPixelSelection(draft, {asset, spread, matrix}) {
  clearPixelSelection(draft);
  const [{page, x}] = spread.pages;
  draft.assets.set(asset.id, asset);
  draft.selection = {
    assetId: asset.id,
    pageId: page.id,
    transform: multiplyMatrices(createTranslation(-x, 0), matrix),
    isAssetShared: false,
  };
}

/** Keeps the selection's asset after the selection ends, because a layer now refers to it. */
export function shareSelectionAsset(draft) {
  if (draft.selection) draft.selection.isAssetShared = true;
}
