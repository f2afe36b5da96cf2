import {
  getAncestorIds,
  getSiblingIds,
  hasSameTreePosition,
} from '../../document';

/** Returns whether the result of `layer` depends on the colors below it. */
export function isBackdropReader({type, blendMode, effects}) {
  return (
    type === 'adjustment' ||
    (blendMode !== 'normal' && blendMode !== 'passThrough') ||
    (effects.length > 0 &&
      effects.some((effect) => effect.blendMode !== 'normal'))
  );
}

/** Returns whether a change leaves the stacking and clipping of layers as they were. */
export function hasSameStacking(previous, next) {
  return (
    hasSameTreePosition(previous, next) &&
    previous?.isClipped === next?.isClipped
  );
}

export function hasSameStackIndex(previous, next) {
  return (
    hasSameStacking(previous, next) &&
    (!next || isBackdropReader(previous) === isBackdropReader(next))
  );
}

function indexClipping(document, siblingIds, {clipBaseIds, clippedIds}) {
  let baseId = siblingIds[0];
  siblingIds.slice(1).forEach((id) => {
    if (!document.layers.get(id).isClipped) {
      baseId = id;
      return;
    }
    // An adjustment has no shape, so the layers that are clipped to it are drawn whole.
    if (document.layers.get(baseId).type === 'adjustment') return;
    clipBaseIds.set(id, baseId);
    if (!clippedIds.has(baseId)) clippedIds.set(baseId, []);
    clippedIds.get(baseId).push(id);
  });
}

/**
 * Finds the layers whose compositing depends on other layers.
 * `clipBaseIds` maps a clipped layer to its base, and `clippedIds` a base to its clipped layers.
 * `readerAncestorIds` holds each layer that contains a backdrop reader.
 */
export function buildStackIndex(document) {
  const index = {
    clipBaseIds: new Map(),
    clippedIds: new Map(),
    readerAncestorIds: new Set(),
    adjustmentIds: [],
  };
  const indexedBottomIds = new Set();
  document.layers.forEach((layer) => {
    if (layer.isClipped && !index.clipBaseIds.has(layer.id)) {
      const siblingIds = getSiblingIds(document, layer);
      if (!indexedBottomIds.has(siblingIds[0])) {
        indexedBottomIds.add(siblingIds[0]);
        indexClipping(document, siblingIds, index);
      }
    }
    if (isBackdropReader(layer)) {
      getAncestorIds(document, layer.id).forEach((id) =>
        index.readerAncestorIds.add(id),
      );
    }
    if (layer.type === 'adjustment') {
      index.adjustmentIds.push(layer.id);
    }
  });
  return index;
}
