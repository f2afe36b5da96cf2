import {getChildIds, isLayerShown} from '../../../document';
import {getItemMatrix, isPassThroughGroup} from '../../../render';
import {concatenateBytes, createRange} from '../../../runtime';
import {
  CHANNEL_IDS,
  COLOR_MODES,
  COMPRESSIONS,
  writeBlendMode,
  writeBox,
} from '../records';
import {isPlaneOpaque} from './encode-planes';
import {MESSAGES} from './messages';
import {renderItemPixels, renderStackPixels} from './render-pixels';
import {writeAdjustment} from './write-adjustment';
import {writeArtboard} from './write-artboard';
import {writeEffects} from './write-effects';
import {writeMasks} from './write-masks';
import {writeShape} from './write-shape';
import {writeText} from './write-text';

/**
 * What a layer draws. `fields` go into its record, and with `includesMasks` it needs no masks there.
 * @typedef {{fields?: object, pixels?: LayerPixels, includesMasks?: boolean, replacesBackdrop?: boolean}} Content
 */

function listBlurEffects({effects}) {
  return effects.filter(({type, isEnabled}) => type === 'blur' && isEnabled);
}

function renderContent(
  exporter,
  item,
  overrides = {maskId: null, effects: []},
) {
  return renderItemPixels(exporter, {
    ...item,
    layer: {...item.layer, blendMode: 'normal', fillOpacity: 1, ...overrides},
  });
}

/** A blur follows the masks of its layer, so they go into the pixels too. */
function* writeBlurredContent(exporter, item) {
  exporter.addReportEntry(MESSAGES.blur, item.layer.id);
  return {
    pixels: yield* renderContent(exporter, item, {
      effects: listBlurEffects(item.layer),
    }),
    includesMasks: true,
  };
}

/** Effects and clipped layers isolate a pass-through group in Deckle, and a reduced fill does so in Photoshop. */
function writeGroupBlending(context, layer) {
  if (isPassThroughGroup(context, layer))
    return {opacity: layer.opacity * layer.fillOpacity, fillOpacity: 1};
  const hasBlendingChildren = context.scene
    .getStackIndex()
    .readerAncestorIds.has(layer.id);
  return layer.blendMode === 'passThrough' && hasBlendingChildren
    ? {blendMode: 'normal'}
    : {};
}

function* writeGroupContent(exporter, item, backdropItems) {
  const {context} = exporter;
  if (context.scene.getStackIndex().clipBaseIds.has(item.layer.id)) {
    exporter.addReportEntry(MESSAGES.clippedGroup, item.layer.id);
    return {pixels: yield* renderContent(exporter, item)};
  }
  const {artboard, backgroundId} = writeArtboard(exporter, item) ?? {};
  const childItems = getChildIds(context.document, item.layer.id).map((id) => ({
    ...item,
    layer: context.document.layers.get(id),
    parentMatrix: getItemMatrix(item),
  }));
  const backgroundItems = childItems.splice(0, backgroundId ? 1 : 0);
  const children = yield* writeLayers(exporter, childItems, [
    ...(isPassThroughGroup(context, item.layer) ? backdropItems : []),
    ...backgroundItems,
  ]);
  return {
    fields: {
      children,
      artboard,
      opened: true,
      ...writeGroupBlending(context, item.layer),
    },
    includesMasks: Boolean(artboard),
  };
}

/** A clipped adjustment changes only its base and the layers between them. */
function renderAdjustmentResult(exporter, item, backdropItems) {
  const {document, scene} = exporter.context;
  const {clipBaseIds, clippedIds} = scene.getStackIndex();
  const baseId = clipBaseIds.get(item.layer.id);
  if (!baseId) return renderStackPixels(exporter, [...backdropItems, item], []);
  const layer = {
    ...document.layers.get(baseId),
    opacity: 1,
    fillOpacity: 1,
    blendMode: 'normal',
    effects: [],
  };
  const upperIds = clippedIds
    .get(baseId)
    .slice(clippedIds.get(baseId).indexOf(item.layer.id) + 1);
  return renderStackPixels(exporter, [{...item, layer}], upperIds);
}

function* writeAdjustmentContent(exporter, item, backdropItems) {
  const {id, params, visible} = item.layer;
  const adjustment = writeAdjustment(exporter, params);
  if (adjustment) {
    if (params.kind === 'whiteBalance')
      exporter.addReportEntry(MESSAGES.convertedAdjustment, id);
    if (exporter.isCmyk) exporter.addReportEntry(MESSAGES.inkBlending, id);
    return {fields: {adjustment}};
  }
  exporter.addReportEntry(
    visible ? MESSAGES.rasterizedAdjustment : MESSAGES.hiddenAdjustment,
    id,
  );
  const pixels = visible
    ? yield* renderAdjustmentResult(exporter, item, backdropItems)
    : null;
  return {
    pixels,
    fields: {opacity: 1, fillOpacity: 1, blendMode: 'normal'},
    includesMasks: true,
    replacesBackdrop:
      visible && !item.layer.isClipped && !isPlaneOpaque(pixels.alpha),
  };
}

function* writeVectorContent(exporter, item) {
  const fields = writeShape(exporter, item);
  if (!fields) exporter.addReportEntry(MESSAGES.shape, item.layer.id);
  return {fields, pixels: yield* renderContent(exporter, item)};
}

function* writeTextContent(exporter, item) {
  const fields = yield* writeText(exporter, item);
  if (!fields) exporter.addReportEntry(MESSAGES.rasterizedText, item.layer.id);
  return {fields, pixels: yield* renderContent(exporter, item)};
}

function* writePixelContent(exporter, item) {
  const {id, type, payload} = item.layer;
  if (type !== 'pixel') exporter.addReportEntry(MESSAGES.image, id);
  else if (payload.operations.size > 0)
    exporter.addReportEntry(MESSAGES.strokes, id);
  return {pixels: yield* renderContent(exporter, item)};
}

// By layer type. Each is a task that takes `(exporter, item, backdropItems)` and returns a Content.
const CONTENT_WRITERS = {
  group: writeGroupContent,
  adjustment: writeAdjustmentContent,
  vector: writeVectorContent,
  text: writeTextContent,
};

function writeChannels(exporter, {pixels, maskPlane, hasMask}) {
  const {isCmyk} = exporter;
  function writeChannel(id, plane) {
    if (!plane) return {id, compression: COMPRESSIONS.raw};
    const data = concatenateBytes([plane.rowLengths, ...plane.bands]);
    exporter.reserveMemory(data.length);
    return {id, compression: COMPRESSIONS.packBits, data};
  }
  return {
    colorMode: isCmyk ? COLOR_MODES.cmyk : COLOR_MODES.rgb,
    bitsPerChannel: 8,
    large: false,
    channels: [
      writeChannel(CHANNEL_IDS.alpha, pixels?.alpha),
      ...createRange(0, isCmyk ? 4 : 3).map((id) =>
        writeChannel(id, pixels?.colors[id]),
      ),
      ...(hasMask ? [writeChannel(CHANNEL_IDS.mask, maskPlane)] : []),
    ],
  };
}

function* writeRecord(exporter, item, {fields, pixels, includesMasks}) {
  const {document, scene} = exporter.context;
  const {layer} = item;
  const {maskPlane, ...masks} = includesMasks
    ? {}
    : yield* writeMasks(exporter, item, {
        isVectorMaskFree: !fields?.vectorMask,
      });
  const hasBlendMode = !['normal', 'passThrough'].includes(layer.blendMode);
  if (exporter.isCmyk && hasBlendMode)
    exporter.addReportEntry(MESSAGES.inkBlending, layer.id);
  const isAlphaLocked = Boolean(layer.params.isAlphaLocked);
  return {
    name: layer.name,
    hidden: !isLayerShown(document, layer),
    opacity: layer.opacity,
    fillOpacity: layer.fillOpacity,
    blendMode: writeBlendMode(
      hasBlendMode || fields?.children ? layer.blendMode : 'normal',
    ),
    clipping: scene.getStackIndex().clipBaseIds.has(layer.id),
    // Deckle applies the blend mode to a layer together with its clipped layers and interior effects.
    blendClippendElements: true,
    blendInteriorElements: hasBlendMode && layer.fillOpacity === 1,
    transparencyProtected: isAlphaLocked,
    protected: {transparency: isAlphaLocked, all: layer.locked},
    effects: writeEffects(exporter, item),
    ...writeBox(pixels?.bounds),
    ...masks,
    ...fields,
    rawData: writeChannels(exporter, {
      pixels,
      maskPlane,
      hasMask: Boolean(masks.mask),
    }),
  };
}

/** A task that returns the records of sibling items. `outerItems` are those below them that they blend with. */
export function* writeLayers(exporter, items, outerItems = []) {
  const backdropItems = [...outerItems];
  const records = [];
  for (const item of items) {
    const {layer} = item;
    const isBlurred =
      layer.type !== 'adjustment' && listBlurEffects(layer).length > 0;
    const writeContent = isBlurred
      ? writeBlurredContent
      : (CONTENT_WRITERS[layer.type] ?? writePixelContent);
    const content = yield* writeContent(exporter, item, backdropItems);
    if (content.replacesBackdrop && records.length > 0) {
      exporter.addReportEntry(MESSAGES.hiddenOriginals, layer.id);
      records.forEach((record) => Object.assign(record, {hidden: true}));
    }
    const record = yield* writeRecord(exporter, item, content);
    records.push(record);
    if (!record.clipping) backdropItems.push(item);
    exporter.finishLayer();
    yield;
  }
  return records;
}
