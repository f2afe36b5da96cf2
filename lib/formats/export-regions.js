import {
  getAncestorIds,
  getPageBounds,
  getSubtreeIds,
  locatePage,
} from '../document';
import {roundBoundsOut, uniteBounds} from '../geometry';
import {buildStackIndex, getVisibleLayerBounds} from '../render';
import {UserError, createRange} from '../runtime';
import {measureDrawnBounds} from './common/drawn-bounds';

/**
 * What one page of an exported file shows: a page, a spread or the selection. `bounds` is in spread
 * coordinates, without bleed. `pageIndex` is its first page.
 * @typedef {{spread: Spread, pageIndex: number, bounds: Bounds}} ExportRegion
 */

/** Returns the ids of the layers that an export of the selection `layerIds` draws. */
export function getExportedLayerIds(document, layerIds) {
  const getMaskIds = (id) => {
    const {maskId} = document.layers.get(id);
    return maskId ? getSubtreeIds(document, maskId) : [];
  };
  return new Set(
    layerIds.flatMap((id) => [
      ...getSubtreeIds(document, id),
      ...getAncestorIds(document, id).flatMap((ancestorId) => [
        ancestorId,
        ...getMaskIds(ancestorId),
      ]),
    ]),
  );
}

/** Returns `document` with only the selection drawn. The other layers stay visible, so that text still wraps around them. */
export function omitUnselectedLayers(document, layerIds) {
  const exportedIds = getExportedLayerIds(document, layerIds);
  const {clipBaseIds} = buildStackIndex(document);
  function getExportedLayer(layer) {
    if (!exportedIds.has(layer.id))
      return {...layer, opacity: 0, isOmitted: true};
    const losesBase =
      clipBaseIds.has(layer.id) && !exportedIds.has(clipBaseIds.get(layer.id));
    return losesBase ? {...layer, isClipped: false} : layer;
  }
  return {
    ...document,
    layers: new Map(
      [...document.layers].map(([id, layer]) => [id, getExportedLayer(layer)]),
    ),
  };
}

/** The scene's bounds allow for miters and overhangs, so the selection is measured in pixels. */
async function findSelectionRegion(context, layerIds, signal) {
  const {document} = context;
  const {spread, pageIndex} = locatePage(
    document,
    document.layers.get(layerIds[0]).pageId,
  );
  const looseBounds = layerIds.reduce(
    (union, id) => uniteBounds(union, getVisibleLayerBounds(context, id)),
    null,
  );
  const exportedIds = getExportedLayerIds(document, layerIds);
  const bounds =
    looseBounds &&
    (await measureDrawnBounds(context, {
      spread,
      bounds: roundBoundsOut(looseBounds),
      getDisplayOpacity: ({id}) => Number(exportedIds.has(id)),
      signal,
    }));
  if (!bounds)
    throw new UserError(
      'The selection shows nothing on the page. Select something visible.',
    );
  return {spread, pageIndex: Math.max(0, pageIndex), bounds};
}

export function getPageIndexes({pages}, {pageFrom, pageTo}) {
  return createRange(pageFrom - 1, pageTo ?? pages.length);
}

export function listPageRegions(document, options) {
  const regions = [];
  getPageIndexes(document, options).forEach((pageIndex) => {
    const location = locatePage(document, document.pages[pageIndex].id);
    const bounds = getPageBounds(location);
    const previous = regions[regions.length - 1];
    if (options.asSpreads && previous?.spread === location.spread)
      previous.bounds = uniteBounds(previous.bounds, bounds);
    else regions.push({spread: location.spread, pageIndex, bounds});
  });
  return regions;
}

/** Resolves to the ExportRegions of resolved options. */
export async function listExportRegions(context, options, signal) {
  return options.layerIds
    ? [await findSelectionRegion(context, options.layerIds, signal)]
    : listPageRegions(context.document, options);
}
