import {
  convertToPixels,
  expandBounds,
  hasOverlap,
  intersectBounds,
  transformBounds,
} from '../../geometry';
import {getItemMatrix, getLayerFrame, getMaskItems} from '../../render';

// Artwork this close to the trim edge was meant to reach it.
const EDGE_DISTANCE_MM = 0.5;
const TOLERANCE_MM = 0.1;

function getItemFrame(context, item) {
  const frame = getLayerFrame(context, item.layer);
  const strokeReach = (item.layer.params.stroke?.width ?? 0) / 2;
  return (
    frame &&
    transformBounds(getItemMatrix(item), expandBounds(frame, strokeReach))
  );
}

/** Limits `bounds` to the clipping paths of `item` and its ancestors. */
function clipToMasks(context, item, bounds) {
  if (!item || !bounds) return bounds;
  const clippedBounds = getMaskItems(context.document, item)
    .filter(
      ({layer: {maskSettings}}) =>
        maskSettings.mode === 'alpha' && !maskSettings.isInverted,
    )
    .map((maskItem) => getItemFrame(context, maskItem))
    .reduce(
      (result, frame) => result && frame && intersectBounds(result, frame),
      bounds,
    );
  return clipToMasks(context, item.parentItem, clippedBounds);
}

/** Finds artwork that touches a cut side of the page, but ends before the edge of the bleed. */
export function checkBleed(context, item, {bleed, trimBounds, cutSides}) {
  const {type, isClipped, params} = item.layer;
  const isBlank =
    ['vector', 'image'].includes(type) &&
    !params.fill &&
    !params.stroke &&
    !params.assetId;
  if (
    bleed === 0 ||
    isClipped ||
    isBlank ||
    ['group', 'text', 'adjustment'].includes(type)
  )
    return [];
  const {dpi} = context.document;
  const tolerance = convertToPixels(TOLERANCE_MM, 'mm', dpi);
  const bounds = clipToMasks(context, item, getItemFrame(context, item));
  if (!bounds || !hasOverlap(bounds, expandBounds(trimBounds, -tolerance)))
    return [];
  const stopsShort = cutSides.some((side) => {
    const overhang =
      (bounds[side] - trimBounds[side]) * (side.startsWith('max') ? 1 : -1);
    return (
      overhang > -convertToPixels(EDGE_DISTANCE_MM, 'mm', dpi) &&
      overhang < bleed - tolerance
    );
  });
  return stopsShort
    ? [
        'Artwork reaches the edge of the page but stops short of the bleed, so trimming can leave a white line. Extend it to the bleed.',
      ]
    : [];
}
