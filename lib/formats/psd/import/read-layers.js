import {createColor} from '../../../color';
import {
  MAX_NAME_LENGTH,
  createImageLayer,
  createShapeLayer,
  createSolidPaint,
} from '../../../document';
import {createBounds, createTranslation, toRect} from '../../../geometry';
import {CorruptFileError, createId} from '../../../runtime';
import {
  clipNodeToRect,
  createGroupNode,
  createLayerNode,
} from '../../common/layer-nodes';
import {
  ARTBOARD_BACKGROUNDS,
  CHANNEL_IDS,
  readBlendMode,
  readBox,
} from '../records';
import {MESSAGES} from './messages';
import {findLayerImage} from './planar-images';
import {rasterizeEffects} from './rasterize-effects';
import {readAdjustment} from './read-adjustment';
import {readEffects} from './read-effects';
import {attachPixelMask, attachVectorMask} from './read-masks';
import {readShape} from './read-shape';
import {readText} from './read-text';
import {reportBlending} from './report-blending';
import {storePixelNode} from './store-image';

function readArtboardColor({readColor}, {backgroundType, color}) {
  if (backgroundType === ARTBOARD_BACKGROUNDS.custom) return readColor(color);
  return createColor('gray', [
    backgroundType === ARTBOARD_BACKGROUNDS.black ? 0 : 1,
  ]);
}

/** An artboard is a group that is cropped to its rectangle, with its background as the lowest child. */
function createArtboardNode(conversion, artboard, children) {
  const rect = toRect(readBox(artboard.rect) ?? createBounds(0, 0, 0, 0));
  const background = createShapeLayer({
    kind: 'rectangle',
    name: 'Artboard background',
    width: rect.width,
    height: rect.height,
    transform: createTranslation(rect.x, rect.y),
    fill: createSolidPaint(readArtboardColor(conversion, artboard)),
  });
  const isTransparent =
    artboard.backgroundType === ARTBOARD_BACKGROUNDS.transparent;
  return clipNodeToRect(
    createGroupNode(
      isTransparent ? children : [createLayerNode(background), ...children],
      {
        params: {kind: 'container', isArtboard: true},
      },
    ),
    rect,
  );
}

async function readGroup(conversion, {children: records, artboard}) {
  const children = await readLayers(conversion, records);
  return artboard
    ? createArtboardNode(conversion, artboard, children)
    : createGroupNode(children);
}

async function readPixels(conversion, record) {
  const node = await storePixelNode(
    conversion,
    findLayerImage(conversion.psd, record),
  );
  const {params, transform} = node.layer;
  if (record.placedLayer && params.baseAssetId) {
    conversion.addReportEntry(MESSAGES.smartObject);
    return {
      ...node,
      layer: createImageLayer({assetId: params.baseAssetId, transform}),
    };
  }
  params.isAlphaLocked = record.transparencyProtected;
  return node;
}

/** Resolves to the LayerNode of what a layer draws, within its vector mask. */
async function readContent(conversion, record) {
  if (record.vectorFill && !record.children)
    return readShape(conversion, record);
  const readNode =
    (record.children && readGroup) ||
    (record.adjustment && readAdjustment) ||
    (record.text && readText) ||
    readPixels;
  const node = await readNode(conversion, record);
  if (record.vectorMask) attachVectorMask(conversion, record, node);
  return node;
}

/** The position of the background, which is the layer without alpha, is always locked, but it can be painted on. */
function isRecordLocked({protected: locks = {}, rawData}) {
  const hasAlpha = rawData.channels.some(({id}) => id === CHANNEL_IDS.alpha);
  return Boolean(locks.all || locks.composite || (locks.position && hasAlpha));
}

/** Photoshop isolates an artboard, and a group with a reduced fill opacity. */
function isPassThrough({children, artboard, blendMode, fillOpacity = 1}) {
  return (
    children && !artboard && blendMode === 'pass through' && fillOpacity === 1
  );
}

/** A damaged descriptor gives NaN or an infinity, which could be neither drawn nor stored. */
function assertFiniteNumbers(value) {
  if (typeof value === 'number' && !Number.isFinite(value))
    throw new CorruptFileError(`a layer has the value ${value}`);
  if (value && typeof value === 'object' && !ArrayBuffer.isView(value))
    Object.values(value).forEach(assertFiniteNumbers);
}

/** Resolves to the LayerNode of a layer, followed by those of its rasterized effects. */
async function readLayer(parentConversion, record) {
  const id = createId();
  const conversion = {
    ...parentConversion,
    defersPyramid: parentConversion.defersPyramid || record.hidden,
    addReportEntry: (message, layerId = id) =>
      parentConversion.addReportEntry(message, layerId),
  };
  const node = await readContent(conversion, record);
  await attachPixelMask(conversion, record, node);

  Object.assign(node.layer, {
    id,
    name: record.name?.slice(0, MAX_NAME_LENGTH) || 'Layer',
    visible: !record.hidden,
    locked: isRecordLocked(record),
    opacity: record.opacity,
    fillOpacity: record.fillOpacity ?? 1,
    blendMode: isPassThrough(record)
      ? 'passThrough'
      : readBlendMode(record.blendMode),
    isClipped: record.clipping,
    effects: readEffects(conversion, record),
  });
  assertFiniteNumbers([node.layer, node.mask]);
  reportBlending(conversion, record);
  return [node, ...(await rasterizeEffects(conversion, record, node))];
}

/** An adjustment has no shape in Deckle, so the layers that are clipped to one stand alone. */
function releaseFromAdjustment(conversion, nodes, baseNode) {
  nodes.forEach(({layer}) => {
    Object.assign(layer, {
      isClipped: false,
      visible: layer.visible && baseNode.layer.visible,
    });
    conversion.addReportEntry(MESSAGES.clippedToAdjustment, layer.id);
  });
}

/** Resolves to the LayerNodes of sibling layers, bottom to top. Only one layer is decoded at a time. */
export async function readLayers(conversion, records) {
  const nodes = [];
  let baseNode = null;
  // The effects of a base cover the layers that are clipped to it.
  let baseEffectNodes = [];
  for (const record of records) {
    const [node, ...effectNodes] = await readLayer(conversion, record);
    if (record.clipping) {
      if (baseNode?.layer.type === 'adjustment')
        releaseFromAdjustment(conversion, [node, ...effectNodes], baseNode);
      nodes.push(node, ...effectNodes);
    } else {
      nodes.push(...baseEffectNodes, node);
      baseNode = node;
      baseEffectNodes = effectNodes;
    }
    await conversion.finishLayer();
  }
  return [...nodes, ...baseEffectNodes];
}
