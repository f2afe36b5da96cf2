import {DEFAULT_PRESS_PROFILE} from '../color';
import {IDENTITY_MATRIX} from '../geometry';
import {createId, createRange} from '../runtime';
import {assertLayerCount, assertPageCount} from './limits';

// docs/document-format.md describes every field.

export const FORMAT_VERSION = 1;

export function createPage({width, height, ...fields}) {
  return {
    id: createId(),
    width,
    height,
    bleed: 0,
    margins: {top: 0, right: 0, bottom: 0, left: 0},
    columnCount: 1,
    columnGutter: 0,
    masterPageId: null,
    hiddenMasterLayerIds: [],
    ...fields,
  };
}

/** `width`, `height`, `bleed` and `margin` are in document pixels. */
export function createDocument({
  name = 'Untitled',
  width,
  height,
  unit = 'px',
  dpi = 72,
  colorMode = 'RGB',
  pageCount = 1,
  bleed = 0,
  margin = 0,
  ...fields
}) {
  assertPageCount(pageCount);
  const createdAt = new Date().toISOString();
  return {
    formatVersion: FORMAT_VERSION,
    id: createId(),
    name,
    kind: 'sketch',
    width,
    height,
    unit,
    dpi,
    colorMode,
    iccProfile: DEFAULT_PRESS_PROFILE,
    renderingIntent: 'relative',
    blackPointCompensation: true,
    facingPages: false,
    startsOnLeftPage: false,
    createdAt,
    updatedAt: createdAt,
    thumbnailPath: 'thumbnail.png',
    sourceAssetId: null,
    pages: createRange(0, pageCount).map(() =>
      createPage({
        width,
        height,
        bleed,
        margins: {top: margin, right: margin, bottom: margin, left: margin},
      }),
    ),
    masterPages: [],
    layers: new Map(),
    assets: new Map(),
    brushes: new Map(),
    stories: new Map(),
    paragraphStyles: new Map(),
    characterStyles: new Map(),
    fontSubstitutes: new Map(),
    swatches: new Map(),
    guides: new Map(),
    grid: {
      isVisible: false,
      spacing: unit === 'px' ? 50 : dpi / (unit === 'mm' ? 2.54 : 2),
    },
    baselineGrid: {isVisible: false, start: 0, spacing: dpi / 5},
    selection: null,
    importReport: [],
    ...fields,
  };
}

export function createLayer(fields) {
  return {
    id: createId(),
    pageId: null,
    parentId: null,
    type: fields.type,
    name: fields.name,
    visible: true,
    locked: false,
    opacity: 1,
    fillOpacity: 1,
    blendMode: 'normal',
    order: 0,
    maskId: null,
    maskSettings: null,
    transform: IDENTITY_MATRIX,
    isClipped: false,
    effects: [],
    params: {},
    payload: null,
    ...fields,
  };
}

export function createGroupLayer(fields) {
  return createLayer({
    type: 'group',
    name: 'Group',
    blendMode: 'passThrough',
    ...fields,
  });
}

/** Returns a group that only organizes its children, as a named layer of a layout does. A tap selects a child. */
export function createContainerLayer(fields) {
  return createGroupLayer({...fields, params: {kind: 'container'}});
}

export function isContainerLayer({type, params}) {
  return type === 'group' && params.kind === 'container';
}

/** `baseAssetId` is an image drawn at the layer's origin, below its operations. */
export function createPixelLayer({baseAssetId = null, ...fields} = {}) {
  return createLayer({
    type: 'pixel',
    name: 'Paint',
    params: {baseAssetId},
    payload: {operations: new Map()},
    ...fields,
  });
}

/** One unit of the layer's coordinates is one pixel of the image. */
export function createImageLayer({assetId, ...fields}) {
  return createLayer({
    type: 'image',
    name: 'Image',
    params: {assetId},
    ...fields,
  });
}

export function createAdjustmentLayer({kind, values, ...fields}) {
  return createLayer({
    type: 'adjustment',
    name: 'Adjustment',
    params: {kind, values},
    ...fields,
  });
}

/**
 * In 'luminance' mode, coverage is the luminance of the mask layer drawn over the gray level
 * `background`. In 'alpha' mode it is the alpha of the mask layer. `feather` is a blur sigma.
 */
export function createMaskSettings(fields) {
  return {
    mode: 'luminance',
    background: 1,
    isInverted: false,
    feather: 0,
    ...fields,
  };
}

/**
 * Adds `layer` above its siblings to a document that is under construction, as importers do.
 * A layer with `maskSettings` becomes the mask of its parent. Returns `layer`.
 */
export function appendLayer(document, layer) {
  assertLayerCount(document.layers.size + 1);
  const parent = document.layers.get(layer.parentId);
  layer.pageId = parent?.pageId ?? layer.pageId ?? document.pages[0].id;
  layer.order = document.layers.size;
  if (layer.maskSettings) {
    parent.maskId = layer.id;
  }
  document.layers.set(layer.id, layer);
  return layer;
}
