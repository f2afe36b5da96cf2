import {compareByOrder, locatePage} from '../../document';
import {
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformBounds,
  expandBounds,
  getDeterminant,
} from '../../geometry';

/**
 * A layer as it appears on a page. `parentMatrix` maps its container's coordinates to device
 * space. For a layer of a master page, `pageIndex` is that of the page that shows it.
 * @typedef {{layer: object, parentMatrix: Matrix, pageIndex: number}} Item
 */

export function getItemMatrix({layer, parentMatrix}) {
  return multiplyMatrices(parentMatrix, layer.transform);
}

/** Returns the visible children of a container within device `bounds`, except clipped layers. */
function findItems(context, containerId, {parentMatrix, pageIndex, bounds}) {
  if (getDeterminant(parentMatrix) === 0) {
    return [];
  }
  // The margin covers anti-aliased edges.
  const localBounds = transformBounds(
    invertMatrix(parentMatrix),
    expandBounds(bounds, 1),
  );
  const {clipBaseIds} = context.scene.getStackIndex();
  return context.scene
    .findChildren(containerId, localBounds)
    .filter((layer) => !clipBaseIds.has(layer.id))
    .map((layer) => ({layer, parentMatrix, pageIndex}));
}

export function findChildItems(context, item, bounds) {
  return findItems(context, item.layer.id, {
    parentMatrix: getItemMatrix(item),
    pageIndex: item.pageIndex,
    bounds,
  });
}

function findMasterItems(context, page, query) {
  const masterPage = locatePage(context.document, page.masterPageId)?.page;
  if (!masterPage) {
    return [];
  }
  return [
    ...findMasterItems(context, masterPage, query),
    ...findItems(context, masterPage.id, query),
  ].filter(({layer}) => !page.hiddenMasterLayerIds.includes(layer.id));
}

/** Returns the top-level items of a spread within device `bounds`, bottom to top. */
export function findSpreadItems(context, spread, {matrix, bounds}) {
  const getQuery = ({x, pageIndex}) => ({
    parentMatrix: multiplyMatrices(matrix, createTranslation(x, 0)),
    pageIndex,
    bounds,
  });
  const pageItems = spread.pages.flatMap((spreadPage) =>
    findItems(context, spreadPage.page.id, getQuery(spreadPage)),
  );
  if (spread.pages.length > 1) {
    pageItems.sort((first, second) =>
      compareByOrder(first.layer, second.layer),
    );
  }
  return {
    masterItems: spread.pages.flatMap((spreadPage) =>
      findMasterItems(context, spreadPage.page, getQuery(spreadPage)),
    ),
    pageItems,
  };
}

/** Returns whether the children of `layer` are composited directly onto its backdrop. */
export function isPassThroughGroup(context, layer) {
  return (
    layer.blendMode === 'passThrough' &&
    layer.effects.length === 0 &&
    !context.scene.getStackIndex().clippedIds.has(layer.id)
  );
}

/** Returns whether drawing `layer` is the same as drawing its children in its place. */
export function isPlainGroup(context, layer) {
  return (
    isPassThroughGroup(context, layer) &&
    layer.opacity * layer.fillOpacity === 1 &&
    !layer.maskId
  );
}

/** Returns the items among `items` and inside their plain groups whose layer is in `layerIds`. */
export function selectItems(context, items, {layerIds, bounds}) {
  return items.flatMap((item) => {
    if (layerIds.has(item.layer.id)) return [item];
    return isPlainGroup(context, item.layer)
      ? selectItems(context, findChildItems(context, item, bounds), {
          layerIds,
          bounds,
        })
      : [];
  });
}
