import {
  createBounds,
  expandBounds,
  getDeterminant,
  intersectBounds,
  invertMatrix,
  toRect,
  transformBounds,
} from '../../../geometry';
import {getItemMatrix, isPassThroughGroup} from '../../../render';
import {createTimeSlicer} from '../../../runtime';
import {LayerRasterizer} from '../../common/layer-rasterizer';
import {getBlendModeNames} from './blend-modes';
import {findLayerWriter} from './layer-writers';
import {PdfColors} from './pdf-colors';
import {PdfFont, canEmbedFont} from './pdf-font';
import {formatReference, transformContent, wrapInState} from './syntax';
import {listContentEffects, writeBackgroundEffects} from './write-effects';
import {applyMasks} from './write-masks';
import {formatOpacity} from './write-paint';
import {writeBackdrop, writeRasterizedItem} from './write-raster';

const MIN_PRINT_PPI = 300;

function supportsLayer(layer, {isPrint}) {
  // A digital file is passed around, and whatever a mask hides of a photo could be extracted from it.
  const hidesPixels =
    !isPrint &&
    layer.maskId &&
    ['image', 'pixel', 'ai-result'].includes(layer.type);
  return (
    Boolean(findLayerWriter(layer)) &&
    !hidesPixels &&
    listContentEffects(layer).length === 0
  );
}

/** Turns layers into content streams, and holds what the pages of one file share. */
export class PdfExporter {
  constructor({context, options, writer, signal}) {
    Object.assign(this, {context, options, writer, signal});
    const {dpi} = context.document;
    this.blendModeNames = getBlendModeNames(options);
    this.colors = new PdfColors({writer, context, isPrint: options.isPrint});
    this.rasterizer = new LayerRasterizer({
      context,
      signal,
      supportsLayer: (layer) => supportsLayer(layer, options),
      supportsBlendMode: (blendMode) => blendMode in this.blendModeNames,
      scale:
        (options.isPrint ? Math.max(MIN_PRINT_PPI, dpi) : options.imagePpi) /
        dpi,
      flattensGroups: true,
    });
    this.yieldIfDue = createTimeSlicer(signal);
    this.pdfFonts = new Map();
    this.writtenContent = new Map();
    this.pageBounds = null;
  }

  /** Returns the PdfFont of a Font, or null if its text must be written as outlines. */
  getPdfFont(font) {
    if (!this.pdfFonts.has(font)) {
      const isEmbedded = canEmbedFont(font);
      this.pdfFonts.set(
        font,
        isEmbedded ? new PdfFont(this.writer, font) : null,
      );
      if (!isEmbedded) {
        this.rasterizer.report.push({
          message: `The font “${font.face.family}” cannot be embedded, so its text was converted to outlines.`,
        });
      }
    }
    return this.pdfFonts.get(font);
  }

  /** Resolves to the result of `write()`, which is called once for each `key`. */
  async writeOnce(key, write) {
    if (!this.writtenContent.has(key)) {
      this.writtenContent.set(key, await write());
      await this.writer.flushChunks();
    }
    return this.writtenContent.get(key);
  }

  /** Returns `bounds` of the page in the coordinates that `matrix` maps to it, or null if that has no inverse. */
  getLocalBounds(matrix, bounds = this.pageBounds) {
    return getDeterminant(matrix) === 0
      ? null
      : transformBounds(invertMatrix(matrix), bounds);
  }

  getChildItems(item) {
    const parentMatrix = getItemMatrix(item);
    return this.rasterizer
      .getChildLayers(item.layer)
      .map((layer) => ({...item, layer, parentMatrix}));
  }

  getClippedItems(item) {
    return this.rasterizer
      .getClippedLayers(item.layer)
      .map((layer) => ({...item, layer}));
  }

  formatBlending(blendMode, opacity) {
    return blendMode === 'normal'
      ? formatOpacity(opacity, this)
      : this.writer.formatState({
          BM: `/${this.blendModeNames[blendMode]}`,
          ca: opacity,
          CA: opacity,
        });
  }

  /** Resolves to a layer with its masks and clipped layers, in its container. */
  async writeVectorItem(item, visibleBounds) {
    const {layer} = item;
    const bounds = this.getLocalBounds(item.parentMatrix, visibleBounds);
    const ownContent = await findLayerWriter(layer)(
      item,
      this.getLocalBounds(getItemMatrix(item), visibleBounds),
      this,
    );
    const content = await applyMasks(
      transformContent(layer.transform, ownContent),
      item,
      bounds,
      this,
    );
    const clippedContent =
      content && (await this.writeItems(this.getClippedItems(item)));
    if (!clippedContent) return content;
    const baseId = this.writer.addGroup(content, bounds, {I: true});
    const mask = this.writer.formatState({
      SMask: {S: '/Alpha', G: formatReference(baseId)},
    });
    return `/X${baseId} Do\n${wrapInState(mask, clippedContent)}`;
  }

  /** Returns whether the content of a layer must be composited apart from its backdrop, whatever its opacity. */
  needsGroup(layer) {
    const {clipBaseIds, clippedIds, readerAncestorIds} =
      this.context.scene.getStackIndex();
    return (
      clipBaseIds.has(layer.id) ||
      clippedIds.has(layer.id) ||
      (readerAncestorIds.has(layer.id) &&
        !isPassThroughGroup(this.context, layer))
    );
  }

  /** Resolves to the operators of a compositor Item, in its container. */
  async writeItem(item) {
    const {context, rasterizer, writer} = this;
    const {layer} = item;
    const isDrawn =
      layer.opacity > 0 &&
      context.scene.getBounds(layer.id) &&
      getDeterminant(getItemMatrix(item)) !== 0;
    const visibleBounds =
      isDrawn &&
      intersectBounds(
        this.pageBounds,
        expandBounds(rasterizer.getItemBounds(item), 1),
      );
    if (!visibleBounds) return '';
    await this.yieldIfDue();
    const bounds = this.getLocalBounds(item.parentMatrix, visibleBounds);
    const effects = await writeBackgroundEffects(item, bounds, this);
    const isRaster = rasterizer.needsRasterization(layer);
    const content = await (isRaster
      ? writeRasterizedItem(item, {effects: listContentEffects(layer)}, this)
      : this.writeVectorItem(item, visibleBounds));
    const blending = this.formatBlending(
      layer.blendMode === 'passThrough' ? 'normal' : layer.blendMode,
      layer.opacity * (isRaster ? 1 : layer.fillOpacity),
    );
    if (!blending && !this.needsGroup(layer)) return effects + content;
    const isIsolated = !isPassThroughGroup(context, layer);
    return (
      effects +
      wrapInState(blending, writer.wrapInGroup(content, bounds, {isIsolated}))
    );
  }

  async writeItems(items) {
    let content = '';
    for (const item of items) content += await this.writeItem(item);
    return content;
  }

  /** Resolves to the operators of `{spread, bounds}`, in document pixels from its top left corner. */
  async writeRegion(region) {
    const {width, height} = toRect(region.bounds);
    this.pageBounds = createBounds(0, 0, width, height);
    const {items, ...merged} = await this.rasterizer.splitRegion(region);
    let content = await writeBackdrop(merged, this);
    for (const item of items)
      content += transformContent(
        item.parentMatrix,
        await this.writeItem(item),
      );
    return content;
  }

  async writeFonts() {
    for (const pdfFont of this.pdfFonts.values()) {
      await this.yieldIfDue();
      pdfFont?.writeObjects();
    }
  }
}
