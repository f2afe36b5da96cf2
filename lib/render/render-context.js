import {LRUCache} from 'lru-cache';

import {
  convertColor,
  createColorTransforms,
  loadPressProfile,
  resolveColor,
} from '../color';
import {getAncestorIds, getReplacedLayerIds} from '../document';
import {areArraysEqual, createResourceRegistry} from '../runtime';
import {SurfacePool} from './compositor/surface-pool';
import {LAYER_TYPES, getLayerType} from './layer-types';
import {DirtyRegions} from './scene/dirty-regions';
import {Scene} from './scene/scene';
import {hasSameStackIndex, hasSameStacking} from './scene/stack-index';
import {recordPicture} from './skia';

const MEGABYTE = 1024 ** 2;
const IMAGE_CACHE_BYTE_SIZE = 112 * MEGABYTE;
const PICTURE_CACHE_BYTE_SIZE = 24 * MEGABYTE;
const DEFAULT_PICTURE_BYTE_SIZE = 1024;

const PRESS_FIELDS = [
  'iccProfile',
  'renderingIntent',
  'blackPointCompensation',
];
// A change to one of these document fields can change any pixel.
const COLOR_FIELDS = ['swatches', 'colorMode', 'iccProfile'];
const GLOBAL_FIELDS = [...COLOR_FIELDS, 'pages', 'masterPages', 'facingPages'];

/**
 * @typedef {object} Invalidation
 * @property {Set<string>} layerIds
 * @property {Map<string, Bounds> | null} boundsBySpreadId Null when everything is stale.
 * @property {boolean} changesStacking
 */

function groupPatchesByLayer(patches) {
  const patchesByLayerId = new Map();
  patches.forEach((patch) => {
    if (patch.path[0] !== 'layers') return;
    if (!patchesByLayerId.has(patch.path[1]))
      patchesByLayerId.set(patch.path[1], []);
    patchesByLayerId.get(patch.path[1]).push(patch);
  });
  return patchesByLayerId;
}

/** A layer is redrawn when an ai-result layer starts or stops replacing it, although its record is the same. */
function createReplacementPatches(previousDocument, document) {
  const previousIds = getReplacedLayerIds(previousDocument);
  const ids = getReplacedLayerIds(document);
  return [...previousIds, ...ids]
    .filter((id) => previousIds.has(id) !== ids.has(id))
    .map((id) => ({path: ['layers', id, 'visible']}));
}

/**
 * One document with everything that is needed to draw it. The caches own their Skia objects, so
 * draw a cached object at once, and never keep it across a yield.
 */
export class RenderContext {
  constructor({services, document, assetStore, colorTransforms}) {
    const {graphics, fileSystem, loadBundledAsset} = services;
    Object.assign(this, {
      graphics,
      fileSystem,
      loadBundledAsset,
      services,
      document,
      assetStore,
      colorTransforms,
    });
    this.Skia = graphics.Skia;
    this.isPreview = false;
    /** By `iccProfile`. A profile is loaded before a command chooses it, so that undo and redo need not wait. */
    this.pressProfiles = new Map([
      [document.iccProfile, colorTransforms.pressProfile],
    ]);
    this.scene = new Scene(this);
    this.surfacePool = new SurfacePool(graphics);
    this.resources = createResourceRegistry(this);
    this.runtimeEffects = new Map();
    this.listeners = new Set();
    /** Values are `{image}`, with any other fields. */
    this.imageCache = new LRUCache({
      maxSize: IMAGE_CACHE_BYTE_SIZE,
      sizeCalculation: ({image, bytesPerPixel = 4}) =>
        image.width() * image.height() * bytesPerPixel,
      dispose: ({image}) => image.dispose(),
    });
    this.pictureCache = new LRUCache({
      maxSize: PICTURE_CACHE_BYTE_SIZE,
      dispose: ({picture}) => picture.dispose(),
    });
  }

  /** Returns the result of `createResource(context)`, which is called once and disposed with the context. */
  getResource(createResource) {
    return this.resources.getResource(createResource);
  }

  getRuntimeEffect(key, getSource) {
    if (!this.runtimeEffects.has(key)) {
      const effect = this.Skia.RuntimeEffect.Make(getSource());
      if (!effect)
        throw new Error(`could not compile the runtime effect "${key}"`);
      this.runtimeEffects.set(key, effect);
    }
    return this.runtimeEffects.get(key);
  }

  /** Returns the picture of `draw(canvas)`, recorded again when one of `dependencies` changes. */
  getPicture({key, dependencies, byteSize = DEFAULT_PICTURE_BYTE_SIZE}, draw) {
    let entry = this.pictureCache.get(key);
    if (!entry || !areArraysEqual(entry.dependencies, dependencies)) {
      entry = {dependencies, picture: recordPicture(this.Skia, draw)};
      this.pictureCache.set(key, entry, {
        size: Math.min(Math.ceil(byteSize), PICTURE_CACHE_BYTE_SIZE),
      });
    }
    return entry.picture;
  }

  getLayerPicture(layer) {
    return this.getPicture(
      {key: layer.id, dependencies: [layer.params, layer.payload]},
      (canvas) => getLayerType(layer).record(canvas, layer, this),
    );
  }

  /** Returns any document color as an sRGB process color. */
  getDisplayColor(color) {
    return convertColor(
      resolveColor(color, this.document.swatches),
      'rgb',
      this.colorTransforms,
    );
  }

  getSkiaColor(color) {
    const {components, alpha} = this.getDisplayColor(color);
    return Float32Array.of(components[0], components[1], components[2], alpha);
  }

  /** Calls `listener(invalidation)` when pixels become stale. Returns a function that unsubscribes. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Follows a DocumentChange. */
  applyChange({document, patches, isPreview}) {
    const previousDocument = this.document;
    const patchesByLayerId = groupPatchesByLayer(
      patches.concat(createReplacementPatches(previousDocument, document)),
    );
    const layerIds = new Set(patchesByLayerId.keys());
    const findChangedIds = (isSame) =>
      [...layerIds].filter(
        (id) =>
          !isSame(previousDocument.layers.get(id), document.layers.get(id)),
      );
    const restackedIds = new Set(findChangedIds(hasSameStacking));
    const changesField = (fields) =>
      patches.some(({path}) => fields.includes(path[0]));

    const regions = new DirtyRegions(this);
    const addChangedRegions = () =>
      patchesByLayerId.forEach((layerPatches, id) => {
        const layer = this.document.layers.get(id);
        if (!layer) return;
        regions.addPatches(layer, layerPatches);
        if (restackedIds.has(id)) regions.addClippedLayersAbove(layer);
      });
    addChangedRegions();
    this.discardDerivedData(layerIds);
    Object.assign(this, {document, isPreview});
    if (findChangedIds(hasSameStackIndex).length > 0)
      this.scene.invalidateStackIndex();
    if (changesField(PRESS_FIELDS)) {
      this.colorTransforms = createColorTransforms(
        this.pressProfiles.get(document.iccProfile),
        document,
      );
    }
    if (changesField(COLOR_FIELDS)) this.clearCaches();
    this.discardDerivedData(layerIds);
    Object.values(LAYER_TYPES).forEach((layerType) =>
      layerType.onDocumentChange?.(this, {previousDocument, patches}),
    );
    addChangedRegions();

    this.emitInvalidation({
      layerIds,
      boundsBySpreadId: changesField(GLOBAL_FIELDS)
        ? null
        : regions.boundsBySpreadId,
      changesStacking: restackedIds.size > 0,
    });
  }

  /**
   * Redraws layers whose appearance changed although their records did not, as on text reflow.
   * `changedBounds`, in layer coordinates, limits what is redrawn.
   */
  invalidateLayers(ids, changedBounds = null) {
    const layerIds = new Set(
      [...ids].filter((id) => this.document.layers.has(id)),
    );
    const regions = new DirtyRegions(this);
    this.discardDerivedData(layerIds);
    layerIds.forEach((id) => {
      this.pictureCache.delete(id);
      const layer = this.document.layers.get(id);
      if (changedBounds) regions.addLocalBounds(layer, changedBounds);
      else regions.addLayer(layer);
    });
    this.emitInvalidation({
      layerIds,
      boundsBySpreadId: regions.boundsBySpreadId,
      changesStacking: false,
    });
  }

  /** The picture of an ancestor can depend on its children, as that of a live boolean does. */
  discardDerivedData(layerIds) {
    layerIds.forEach((id) => {
      if (!this.document.layers.has(id)) return;
      this.scene.invalidateBounds(id);
      getAncestorIds(this.document, id).forEach((ancestorId) =>
        this.pictureCache.delete(ancestorId),
      );
    });
  }

  emitInvalidation(invalidation) {
    this.listeners.forEach((listener) => listener(invalidation));
  }

  clearCaches() {
    this.imageCache.clear();
    this.pictureCache.clear();
  }

  dispose() {
    this.isDisposed = true;
    this.resources.dispose();
    this.clearCaches();
    this.runtimeEffects.forEach((effect) => effect.dispose());
    this.runtimeEffects.clear();
    this.surfacePool.dispose();
  }
}

export async function createRenderContext({services, document, assetStore}) {
  const colorTransforms = createColorTransforms(
    await loadPressProfile({services, assetStore}, document),
    document,
  );
  return new RenderContext({services, document, assetStore, colorTransforms});
}
