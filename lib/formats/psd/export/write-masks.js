import {createBounds, getMatrixScale, transformBounds} from '../../../geometry';
import {applyMask, drawMaskedContent, getItemMatrix} from '../../../render';
import {writeBox} from '../records';
import {encodePlanes} from './encode-planes';
import {MESSAGES} from './messages';
import {getStoredBounds, renderTile} from './render-pixels';
import {getCanvasOutline, writePaths} from './write-shape';

const OPAQUE_COLOR = Float32Array.of(0, 0, 0, 1);

/** Returns all masks of an item, including those that are turned off. */
function listMaskItems(document, item) {
  const layer = document.layers.get(item.layer.maskId);
  if (!layer) return [];
  const maskItem = {...item, layer, parentMatrix: getItemMatrix(item)};
  return [maskItem, ...listMaskItems(document, maskItem)];
}

function getFeather({layer, parentMatrix}) {
  return layer.maskSettings.feather * getMatrixScale(parentMatrix);
}

/** Returns whether a mask shows everything inside its outline and nothing outside. */
function isOutlineMask(exporter, item) {
  const {
    type,
    params: {fill, stroke},
    maskSettings: {mode, background},
  } = item.layer;
  if (type !== 'vector' || stroke || fill?.color?.alpha !== 1) return false;
  const isWhiteOnBlack =
    background === 0 &&
    exporter.context
      .getDisplayColor(fill.color)
      .components.every((value) => value === 1);
  return (
    (mode === 'alpha' || isWhiteOnBlack) &&
    Boolean(getCanvasOutline(exporter, item))
  );
}

/** Returns the density and feather of a mask under the names that start with `prefix`, unless they are neutral. */
function writeMaskParameters(prefix, item) {
  return {
    ...(item.layer.opacity < 1 && {[`${prefix}Density`]: item.layer.opacity}),
    ...(getFeather(item) > 0 && {[`${prefix}Feather`]: getFeather(item)}),
  };
}

/** A task that returns the EncodedPlane of the product of `maskItems`. */
function* encodeCoverage({context}, maskItems, bounds) {
  function* drawCoverage(pass, target) {
    const canvas = target.getCanvas();
    canvas.drawColor(OPAQUE_COLOR);
    for (const maskItem of maskItems) {
      const contentItem = {
        ...maskItem,
        layer: {...maskItem.layer, maskId: null},
      };
      yield* applyMask(
        pass,
        {canvas, bounds: target.bounds, maskItem},
        (contentBounds) =>
          drawMaskedContent(pass, canvas, contentItem, contentBounds),
      );
    }
  }
  const planes = yield* encodePlanes(
    bounds,
    function* renderImages(tileBounds) {
      return [yield* renderTile(context, {bounds: tileBounds}, drawCoverage)];
    },
  );
  return planes[3];
}

/** One mask keeps its density, feather and switch as settings. */
function* writeSingleMask(exporter, item) {
  const {layer} = item;
  const {mode, background, isInverted} = layer.maskSettings;
  const outerCoverage = Math.abs(
    Number(isInverted) - (mode === 'luminance' ? background : 0),
  );
  const contentBounds =
    exporter.context.scene.getContentBounds(layer) ?? createBounds(0, 0, 0, 0);
  const bounds = Number.isInteger(outerCoverage)
    ? getStoredBounds(
        exporter,
        transformBounds(getItemMatrix(item), contentBounds),
      )
    : exporter.canvasBounds;
  const plainLayer = {
    ...layer,
    opacity: 1,
    maskSettings: {...layer.maskSettings, feather: 0},
  };
  return {
    mask: {
      ...writeBox(bounds),
      ...writeMaskParameters('userMask', item),
      defaultColor: 255 * Math.round(outerCoverage),
      disabled: !layer.visible,
    },
    maskPlane:
      bounds &&
      (yield* encodeCoverage(exporter, [{...item, layer: plainLayer}], bounds)),
  };
}

function* writePixelMask(exporter, layerId, maskItems) {
  if (maskItems.length === 0) return {};
  if (maskItems.length > 1 || maskItems[0].layer.type !== 'pixel')
    exporter.addReportEntry(MESSAGES.mask, layerId);
  if (maskItems.length === 1)
    return yield* writeSingleMask(exporter, maskItems[0]);
  const enabledItems = maskItems.filter(({layer}) => layer.visible);
  if (enabledItems.length < maskItems.length)
    exporter.addReportEntry(MESSAGES.disabledMask, layerId);
  return {
    mask: {...writeBox(exporter.canvasBounds), defaultColor: 0},
    maskPlane: yield* encodeCoverage(
      exporter,
      enabledItems,
      exporter.canvasBounds,
    ),
  };
}

/** The pixel mask also holds the settings of the vector mask. If it is free, it gets that mask's pixels, for readers without paths. */
function* addVectorMaskData(exporter, vectorItem, pixelMask) {
  const parameters = writeMaskParameters('vectorMask', vectorItem);
  if (pixelMask.mask || Object.keys(parameters).length > 0)
    return {
      ...pixelMask,
      mask: {defaultColor: 255, ...pixelMask.mask, ...parameters},
    };
  const {mask, maskPlane} = yield* writeSingleMask(exporter, vectorItem);
  return {mask: {...mask, fromVectorData: true}, maskPlane};
}

/**
 * A task that returns `{mask, vectorMask, maskPlane}` for the masks of an item, each only if needed.
 * A layer has at most one of each kind, and the outline of a shape layer takes the vector mask.
 */
export function* writeMasks(exporter, item, {isVectorMaskFree}) {
  const maskItems = listMaskItems(exporter.context.document, item);
  const vectorItem =
    isVectorMaskFree &&
    maskItems.find((maskItem) => isOutlineMask(exporter, maskItem));
  const pixelMask = yield* writePixelMask(
    exporter,
    item.layer.id,
    maskItems.filter((maskItem) => maskItem !== vectorItem),
  );
  if (!vectorItem) return pixelMask;
  const {params, maskSettings, visible} = vectorItem.layer;
  return {
    ...(yield* addVectorMaskData(exporter, vectorItem, pixelMask)),
    vectorMask: {
      paths: writePaths(
        getCanvasOutline(exporter, vectorItem),
        params.fillRule,
      ),
      invert: maskSettings.isInverted,
      disable: !visible,
    },
  };
}
