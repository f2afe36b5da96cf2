import {getAncestorIds, getChildIds, getSpreadLayerIds} from '../../document';
import {createId} from '../../runtime';
import {isPlainGroup} from '../compositor';

const MAX_CACHED_SEGMENT_COUNT = 4;

/**
 * Consecutive layers of a spread, which are either cached as tiles or drawn in every frame.
 * @typedef {{id: string, layerIds: Set<string>, isCached: boolean, includesMasters: boolean}} Segment
 */

/** Returns the layers whose drawing includes an active layer: its ancestors and clip bases. */
function findDependentIds({document, scene}, activeIds) {
  const {clipBaseIds} = scene.getStackIndex();
  const pathIds = [...activeIds].flatMap((id) => [
    id,
    ...getAncestorIds(document, id),
  ]);
  return new Set([...pathIds, ...pathIds.map((id) => clipBaseIds.get(id))]);
}

/**
 * Splits a spread around the layers of an interaction. Everything below them is cached. Above
 * them, a layer that reads its backdrop is live too, and the longest runs of others are cached.
 */
export function splitIntoSegments(context, spread, activeIds) {
  const {document, scene} = context;
  const {clipBaseIds} = scene.getStackIndex();
  const dependentIds = findDependentIds(context, activeIds);
  const createSegment = (isCached, includesMasters) => ({
    id: createId(),
    layerIds: new Set(),
    isCached,
    includesMasters,
  });
  const segments = [createSegment(true, true)];

  function visitLayer(id) {
    if (clipBaseIds.has(id)) return;
    const isLive =
      dependentIds.has(id) || (segments.length > 1 && scene.readsBackdrop(id));
    if (isLive && !activeIds.has(id)) {
      const layer = document.layers.get(id);
      if (!layer.visible) return;
      if (isPlainGroup(context, layer)) {
        getChildIds(document, id).forEach(visitLayer);
        return;
      }
    }
    if (segments[segments.length - 1].isCached === isLive) {
      segments.push(createSegment(!isLive, false));
    }
    segments[segments.length - 1].layerIds.add(id);
  }
  getSpreadLayerIds(document, spread).forEach(visitLayer);

  segments
    .slice(1)
    .filter(({isCached}) => isCached)
    .sort((first, second) => second.layerIds.size - first.layerIds.size)
    .slice(MAX_CACHED_SEGMENT_COUNT - 1)
    .forEach((segment) => {
      segment.isCached = false;
    });
  return segments;
}
