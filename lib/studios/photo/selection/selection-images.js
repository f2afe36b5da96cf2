import {getPixelSelection} from '../../../document';
import {decodeImageAsset} from '../../../render';

/** An editor resource that removes, on close, the files of selections that were replaced. */
function createSelectionAssetList(editor) {
  const assets = [];
  return {
    assets,
    dispose() {
      if (editor.store.getState().hasSaveError) return;
      assets
        .filter(({id}) => !editor.getDocument().assets.has(id))
        .forEach((asset) =>
          editor.assetStore.removeAsset(asset).catch(console.error),
        );
    },
  };
}

function getCacheKey(asset) {
  return `selection/${asset.id}`;
}

/** Stores the image of a selection, and takes ownership of it. Resolves to its asset. */
export async function storeSelectionImage(editor, image) {
  const asset = await editor.assetStore.writeImage(image);
  editor.context.imageCache.set(getCacheKey(asset), {image});
  editor.getResource(createSelectionAssetList).assets.push(asset);
  return asset;
}

/** Returns the selection of `spread` with its `image`, which is missing until it is loaded. */
export function getLoadedSelection({context}, spread) {
  const selection = getPixelSelection(context.document, spread);
  return (
    selection && {
      ...selection,
      image: context.imageCache.get(getCacheKey(selection.asset))?.image,
    }
  );
}

export async function loadSelectionImage({context}, asset) {
  const image = await decodeImageAsset(context, asset);
  if (context.isDisposed) image.dispose();
  else context.imageCache.set(getCacheKey(asset), {image});
}
