import {
  getChildIds,
  getContainerMatrix,
  getPageBounds,
  locatePage,
  isLayerShown,
} from '../../document';
import {
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  invertMatrix,
  multiplyMatrices,
  toRect,
} from '../../geometry';
import {
  findSpreadItems,
  getLayerType,
  isPassThroughGroup,
  renderLayerImage,
  renderSpreadImage,
} from '../../render';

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

/** Finds the layers that an export format cannot express, rasterizes them, and reports them. */
export class LayerRasterizer {
  /**
   * `supportsLayer(layer)` judges the type, masks and effects of one layer, but not its children.
   * `supportsBlendMode(blendMode)` is not asked about 'passThrough'. `scale` is pixels per unit.
   */
  constructor({context, supportsLayer, supportsBlendMode, scale, signal}) {
    Object.assign(this, {
      context,
      supportsLayer,
      supportsBlendMode,
      scale,
      signal,
    });
    this.report = [];
  }

  getVisibleLayers(layerIds = []) {
    return layerIds
      .map((id) => this.context.document.layers.get(id))
      .filter((layer) => isLayerShown(this.context.document, layer));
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

  /** Returns whether `layer` changes the layers below it in a way that the format cannot express. */
  needsBackdrop(layer) {
    if (
      layer.blendMode !== 'passThrough' &&
      !this.supportsBlendMode(layer.blendMode)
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

  /**
   * Resolves to the Raster of a layer in its container, or to null if it shows nothing. That holds
   * its masks, effects and clipped layers, but not its opacity and blend mode.
   */
  async rasterizeLayer(layer, overrides) {
    const {context, scale, signal} = this;
    const result = await renderLayerImage(context, layer.id, {
      scale,
      signal,
      overrides,
    });
    if (!result) return null;
    if (layer.type !== 'pixel' || this.getClippedLayers(layer).length > 0) {
      this.report.push({
        message:
          'This format cannot hold a layer as it is, so it was converted to pixels.',
        layerId: layer.id,
      });
    }
    return createRaster(
      result.image,
      result.bounds,
      invertMatrix(getContainerMatrix(context.document, layer)),
    );
  }

  /**
   * Resolves to `{backdrop, items}` in page coordinates. `backdrop` is the Raster of all layers up to
   * the last that needs its backdrop, or null. `items` are the compositor Items above it.
   */
  async splitPage(pageIndex, {bleed = 0} = {}) {
    const {context, scale, signal} = this;
    const location = locatePage(
      context.document,
      context.document.pages[pageIndex].id,
    );
    const {spread, page} = location;
    const matrix = createTranslation(-location.x, 0);
    const {masterItems, pageItems} = findSpreadItems(context, spread, {
      matrix,
      bounds: expandBounds(createBounds(0, 0, page.width, page.height), bleed),
    });
    const items = [...masterItems, ...pageItems];
    const lastIndex = items
      .map(({layer}) => this.needsBackdrop(layer))
      .lastIndexOf(true);
    if (lastIndex < 0) return {backdrop: null, items};

    const mergedCount = Math.max(lastIndex + 1, masterItems.length);
    const bounds = expandBounds(getPageBounds(location), bleed);
    const layerIds = new Set(
      items.slice(0, mergedCount).map(({layer}) => layer.id),
    );
    const image = await renderSpreadImage(context, {
      spread,
      bounds,
      scale,
      signal,
      layerIds,
    });
    this.report.push({
      message:
        'This format lacks an adjustment or blend mode, so that layer and those below it were merged into pixels.',
      layerId: items[lastIndex].layer.id,
    });
    return {
      backdrop: createRaster(image, bounds, matrix),
      items: items.slice(mergedCount),
    };
  }
}
