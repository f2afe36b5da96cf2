import RBush from 'rbush';

import {
  compareByOrder,
  getChildIds,
  getContainerId,
  getLayerMatrix,
  locatePage,
  isLayerShown,
} from '../../document';
import {
  UNBOUNDED,
  createTranslation,
  expandBounds,
  getMatrixScale,
  hasOverlap,
  transformBounds,
  uniteBounds,
} from '../../geometry';
import {getEffectMargin} from '../effects/effect-margin';
import {getLayerType} from '../layer-types';
import {BLUR_EXTENT} from '../skia';
import {buildStackIndex, isBackdropReader} from './stack-index';

// Containers with fewer children are searched linearly.
const MIN_INDEXED_CHILD_COUNT = 32;

/** Maps bounds in a layer's coordinates to all that they affect in its container. */
function mapToContainer(layer, localBounds) {
  const effectMargin =
    layer.effects.length > 0 ? getEffectMargin(layer.effects) : 0;
  const margin =
    effectMargin + BLUR_EXTENT * (layer.maskSettings?.feather ?? 0);
  const bounds = transformBounds(layer.transform, localBounds);
  return margin > 0 ? expandBounds(bounds, margin) : bounds;
}

/** A layer whose bounds fail is never culled, so that drawing it reports the error. */
function getLeafBounds(layer, context) {
  try {
    return getLayerType(layer).getBounds(layer, context);
  } catch {
    return UNBOUNDED;
  }
}

/** The bounds and spatial indexes of `context.document`, computed on demand. */
export class Scene {
  constructor(context) {
    this.context = context;
    this.unboundedLayerId = null;
    this.invalidateAll();
  }

  invalidateAll() {
    /** Layer id to `{minX, minY, maxX, maxY, id}` in container coordinates, or null. */
    this.entries = new Map();
    /** Container id to `{tree, staleIds}`. */
    this.spatialIndexes = new Map();
    this.invalidateStackIndex();
  }

  invalidateStackIndex() {
    this.stackIndex = null;
  }

  /** Discards the bounds of a layer and its ancestors. */
  invalidateBounds(layerId) {
    const {layers} = this.context.document;
    for (
      let layer = layers.get(layerId);
      layer;
      layer = layers.get(layer.parentId)
    ) {
      const spatialIndex =
        !layer.maskSettings && this.spatialIndexes.get(getContainerId(layer));
      if (spatialIndex && !spatialIndex.staleIds.has(layer.id)) {
        spatialIndex.tree.remove(this.entries.get(layer.id));
        spatialIndex.staleIds.add(layer.id);
      }
      this.entries.delete(layer.id);
    }
  }

  /** Exempts one layer from culling, while a paint operation is in progress on it. */
  setUnboundedLayer(layerId) {
    this.invalidateBounds(this.unboundedLayerId);
    this.invalidateBounds(layerId);
    this.unboundedLayerId = layerId;
  }

  getStackIndex() {
    this.stackIndex ??= buildStackIndex(this.context.document);
    return this.stackIndex;
  }

  /** Returns whether the layer, or a layer inside it, reads its backdrop. */
  readsBackdrop(layerId) {
    return (
      isBackdropReader(this.context.document.layers.get(layerId)) ||
      this.getStackIndex().readerAncestorIds.has(layerId)
    );
  }

  /** Returns the distance in document pixels over which a spread's filters read their backdrop. */
  getFilterMargin(spread) {
    const {document} = this.context;
    return this.getStackIndex().adjustmentIds.reduce((sum, id) => {
      const layer = document.layers.get(id);
      const margin = layer.visible
        ? getLayerType(layer).getBackdropMargin(layer)
        : 0;
      const layerSpread = locatePage(document, layer.pageId).spread;
      const isApplied =
        margin > 0 && (layerSpread.id === spread.id || layerSpread.isMaster);
      return isApplied
        ? sum + margin * getMatrixScale(getLayerMatrix(document, id))
        : sum;
    }, 0);
  }

  /** Returns the bounds of all that a layer draws, in its own coordinates, or null. */
  getContentBounds(layer) {
    if (layer.id === this.unboundedLayerId) {
      return UNBOUNDED;
    }
    if (layer.type !== 'group') {
      return getLeafBounds(layer, this.context);
    }
    const childIds = getChildIds(this.context.document, layer.id);
    if (childIds.length < MIN_INDEXED_CHILD_COUNT) {
      return childIds.reduce(
        (bounds, id) => uniteBounds(bounds, this.getBounds(id)),
        null,
      );
    }
    const {minX, minY, maxX, maxY} = this.getSpatialIndex(layer.id).toJSON();
    return minX <= maxX ? {minX, minY, maxX, maxY} : null;
  }

  /** Returns the bounds of a layer in its container, or null if it is empty or hidden. */
  getBounds(layerId) {
    let entry = this.entries.get(layerId);
    if (entry === undefined) {
      const layer = this.context.document.layers.get(layerId);
      const contentBounds = isLayerShown(this.context.document, layer)
        ? this.getContentBounds(layer)
        : null;
      entry =
        contentBounds &&
        Object.assign(mapToContainer(layer, contentBounds), {id: layerId});
      this.entries.set(layerId, entry);
    }
    return entry;
  }

  /** Maps bounds in a layer's coordinates to all that they affect, in spread coordinates. */
  mapToSpread(layer, localBounds) {
    const {document} = this.context;
    const bounds = mapToContainer(layer, localBounds);
    return layer.parentId
      ? this.mapToSpread(document.layers.get(layer.parentId), bounds)
      : transformBounds(
          createTranslation(locatePage(document, layer.pageId).x, 0),
          bounds,
        );
  }

  getSpatialIndex(containerId) {
    const {document} = this.context;
    if (!this.spatialIndexes.has(containerId)) {
      this.spatialIndexes.set(containerId, {
        tree: new RBush(),
        staleIds: new Set(getChildIds(document, containerId)),
      });
    }
    const {tree, staleIds} = this.spatialIndexes.get(containerId);
    if (staleIds.size > 0) {
      const isChild = (id) =>
        document.layers.has(id) &&
        getContainerId(document.layers.get(id)) === containerId &&
        !document.layers.get(id).maskSettings;
      tree.load(
        [...staleIds]
          .filter(isChild)
          .map((id) => this.getBounds(id))
          .filter(Boolean),
      );
      staleIds.clear();
    }
    return tree;
  }

  /** Returns the visible children that overlap `bounds` in container coordinates, bottom to top. */
  findChildren(containerId, bounds) {
    const {document} = this.context;
    const childIds = getChildIds(document, containerId);
    if (childIds.length < MIN_INDEXED_CHILD_COUNT) {
      return childIds
        .filter(
          (id) => this.getBounds(id) && hasOverlap(this.getBounds(id), bounds),
        )
        .map((id) => document.layers.get(id));
    }
    return this.getSpatialIndex(containerId)
      .search(bounds)
      .map(({id}) => document.layers.get(id))
      .sort(compareByOrder);
  }
}
