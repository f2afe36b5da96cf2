import {getChildIds, getContainerMatrix, isLayerShown} from '../../document';
import {
  createScale,
  createTranslation,
  hasOverlap,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  toRect,
  transformBounds,
  uniteBounds,
} from '../../geometry';
import {
  findChildItems,
  findSpreadItems,
  getLayerType,
  getVisibleLayerBounds,
  isPassThroughGroup,
  isPlainGroup,
  listOutsideEffects,
  renderLayerImage,
  renderSpreadImage,
} from '../../render';

// A larger area is rasterized at a lower scale, but never below the document's own resolution.
const MAX_ENLARGED_PIXEL_COUNT = 80e6;

/**
 * The caller owns `image`. `matrix` maps its pixels to the coordinates that it is placed in.
 * @typedef {{image: SkImage, matrix: Matrix}} Raster
 */

function createRaster(image, bounds, spreadToContainer) {
  const {x, y, width, height} = toRect(bounds);
  return {
    image,
    matrix: multiplyMatrices(
      spreadToContainer,
      createTranslation(x, y),
      createScale(width / image.width(), height / image.height()),
    ),
  };
}

/** Returns the pass option under which a composite leaves out `items`. */
export function createItemFilter(hiddenItems) {
  const hiddenIds = new Set(hiddenItems.map(({layer}) => layer.id));
  return ({id}) => (hiddenIds.has(id) ? 0 : 1);
}

/** Finds the layers that an export format cannot express, rasterizes them, and reports them. */
export class LayerRasterizer {
  /**
   * `supportsLayer(layer)` judges the type, masks and effects of one layer, but not its children.
   * `supportsBlendMode(blendMode)` is not asked about 'passThrough'. `scale` is pixels per unit.
   * With `flattensGroups`, a group that only organizes layers is replaced by its children.
   */
  constructor({
    context,
    supportsLayer,
    supportsBlendMode,
    scale,
    flattensGroups = false,
    signal,
  }) {
    Object.assign(this, {
      context,
      supportsLayer,
      supportsBlendMode,
      scale,
      flattensGroups,
      signal,
    });
    this.report = [];
  }

  getVisibleLayers(layerIds = []) {
    return layerIds
      .map((id) => this.context.document.layers.get(id))
      .filter(
        (layer) =>
          isLayerShown(this.context.document, layer) && !layer.isOmitted,
      );
  }

  /** Returns the visible children of a group, bottom to top, without those that are clipped to another. */
  getChildLayers(layer) {
    const {document, scene} = this.context;
    const childIds =
      layer.type === 'group' ? getChildIds(document, layer.id) : [];
    return this.getVisibleLayers(
      childIds.filter((id) => !scene.getStackIndex().clipBaseIds.has(id)),
    );
  }

  /** Returns the visible layers that are clipped to `layer`, bottom to top. */
  getClippedLayers(layer) {
    return this.getVisibleLayers(
      this.context.scene.getStackIndex().clippedIds.get(layer.id),
    );
  }

  /** Returns `layer`, and every visible layer that is inside it or clipped to it. */
  listDrawnLayers(layer) {
    const innerLayers = [
      ...this.getChildLayers(layer),
      ...this.getClippedLayers(layer),
    ];
    return [
      layer,
      ...innerLayers.flatMap((innerLayer) => this.listDrawnLayers(innerLayer)),
    ];
  }

  /** Returns whether `layer` changes the layers below it in a way that the format cannot express. */
  needsBackdrop(layer) {
    const blendModes = [layer, ...listOutsideEffects(layer)].map(
      ({blendMode}) => blendMode,
    );
    if (
      blendModes.some(
        (mode) => mode !== 'passThrough' && !this.supportsBlendMode(mode),
      )
    )
      return true;
    if (getLayerType(layer).applyToBackdrop) return !this.supportsLayer(layer);
    return (
      isPassThroughGroup(this.context, layer) &&
      this.getChildLayers(layer).some((child) => this.needsBackdrop(child))
    );
  }

  needsRasterization(layer) {
    return (
      !this.supportsLayer(layer) ||
      [...this.getChildLayers(layer), ...this.getClippedLayers(layer)].some(
        (innerLayer) => this.needsBackdrop(innerLayer),
      )
    );
  }

  getRasterScale(bounds, layer) {
    const {width, height} = toRect(bounds);
    const maxScale = Math.max(
      1,
      Math.sqrt(MAX_ENLARGED_PIXEL_COUNT / (width * height)),
    );
    if (this.scale <= maxScale) return this.scale;
    this.report.push({
      message: `A very large layer was converted to pixels at only ${Math.floor(maxScale * this.context.document.dpi)} ppi.`,
      layerId: layer.id,
    });
    return maxScale;
  }

  /**
   * Resolves to the Raster of a layer in its container, or to null if it shows nothing. That holds
   * its masks, effects and clipped layers, but not its opacity and blend mode. The options are those
   * of renderLayerImage, and another `context` of the same document.
   */
  async renderLayer(layer, {context = this.context, ...options} = {}) {
    const bounds = getVisibleLayerBounds(context, layer.id);
    const result =
      bounds &&
      (await renderLayerImage(context, layer.id, {
        ...options,
        scale: this.getRasterScale(bounds, layer),
        signal: this.signal,
      }));
    return (
      result &&
      createRaster(
        result.image,
        result.bounds,
        invertMatrix(getContainerMatrix(context.document, layer)),
      )
    );
  }

  /** A layer that is made of pixels loses nothing, unless others are clipped to it. */
  reportRasterization(layer) {
    const isPixels =
      ['pixel', 'ai-result', 'image'].includes(layer.type) &&
      !layer.params.stroke &&
      layer.effects.length === 0;
    if (!isPixels || this.getClippedLayers(layer).length > 0) {
      this.report.push({
        message:
          'This format cannot hold a layer as it is, so it was converted to pixels.',
        layerId: layer.id,
      });
    }
  }

  /** Like renderLayer, and adds the layer to the report. */
  async rasterizeLayer(layer, overrides) {
    const raster = await this.renderLayer(layer, {overrides});
    if (raster) this.reportRasterization(layer);
    return raster;
  }

  /** Returns the compositor Items of a region, bottom to top, with its top left corner as the origin. */
  findItems({spread, bounds: spreadBounds}) {
    const {context} = this;
    const matrix = createTranslation(-spreadBounds.minX, -spreadBounds.minY);
    const bounds = transformBounds(matrix, spreadBounds);
    const flattenItem = (item) =>
      this.flattensGroups && isPlainGroup(context, item.layer)
        ? findChildItems(context, item, bounds).flatMap(flattenItem)
        : [item];
    const {masterItems, pageItems} = findSpreadItems(context, spread, {
      matrix,
      bounds,
    });
    return [...masterItems, ...pageItems]
      .flatMap(flattenItem)
      .filter(({layer}) => !layer.isOmitted);
  }

  getItemBounds({layer, parentMatrix}) {
    return transformBounds(
      parentMatrix,
      this.context.scene.getBounds(layer.id),
    );
  }

  /**
   * Returns `{mergedItems, items}`. An item is merged if it needs its backdrop, or lies
   * under one that is merged. The other `items` can be drawn over the merged ones.
   */
  partitionItems(allItems) {
    const mergedIds = new Set();
    let mergedBounds = null;
    [...allItems].reverse().forEach((item) => {
      const needsBackdrop = this.needsBackdrop(item.layer);
      if (needsBackdrop) {
        this.report.push({
          message:
            'This format lacks an adjustment or blend mode, so that layer and those below it were merged into pixels.',
          layerId: item.layer.id,
        });
      }
      if (
        needsBackdrop ||
        (mergedBounds && hasOverlap(mergedBounds, this.getItemBounds(item)))
      ) {
        mergedIds.add(item.layer.id);
        mergedBounds = uniteBounds(mergedBounds, this.getItemBounds(item));
      }
    });
    const mergedItems = allItems.filter(({layer}) => mergedIds.has(layer.id));
    return {
      mergedItems,
      items: allItems.filter(({layer}) => !mergedIds.has(layer.id)),
    };
  }

  /**
   * Resolves to `{backdrop, mergedItems, items}` for `{spread, bounds}`, in the coordinates of
   * findItems. `backdrop` is the Raster of `mergedItems`, or null. `items` go above it.
   */
  async splitRegion(region) {
    const {mergedItems, items} = this.partitionItems(this.findItems(region));
    const origin = createTranslation(region.bounds.minX, region.bounds.minY);
    const mergedBounds = mergedItems.reduce(
      (union, item) => uniteBounds(union, this.getItemBounds(item)),
      null,
    );
    const bounds =
      mergedBounds &&
      intersectBounds(
        region.bounds,
        roundBoundsOut(transformBounds(origin, mergedBounds)),
      );
    if (!bounds) return {backdrop: null, mergedItems, items};
    const image = await renderSpreadImage(this.context, {
      spread: region.spread,
      bounds,
      scale: this.getRasterScale(bounds, mergedItems[0].layer),
      signal: this.signal,
      getDisplayOpacity: createItemFilter(items),
    });
    return {
      backdrop: createRaster(image, bounds, invertMatrix(origin)),
      mergedItems,
      items,
    };
  }
}
