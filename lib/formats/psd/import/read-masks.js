import {createPathLayer} from '../../../document';
import {clampNumber, containsBounds} from '../../../geometry';
import {
  CLIP_PAINT,
  attachMask,
  createLayerNode,
} from '../../common/layer-nodes';
import {createRowReader} from './channels';
import {readOutline} from './paths';
import {findMaskImage, findPixelMask} from './planar-images';
import {storePixelNode} from './store-image';

const MAX_FEATHER = 1000;

function addMask(
  node,
  maskNode,
  {name, isDisabled, density = 1, feather = 0, mode, ...settings},
) {
  attachMask(node, maskNode, mode);
  Object.assign(maskNode.layer, {name, visible: !isDisabled, opacity: density});
  Object.assign(maskNode.layer.maskSettings, settings, {
    feather: clampNumber(feather, 0, MAX_FEATHER),
  });
}

export function attachVectorMask(conversion, {vectorMask, mask}, node) {
  const layer = createPathLayer({
    ...readOutline(conversion, vectorMask),
    fill: CLIP_PAINT,
  });
  addMask(node, createLayerNode(layer), {
    name: 'Vector mask',
    mode: 'alpha',
    isDisabled: vectorMask.disable,
    isInverted: vectorMask.invert,
    density: mask?.vectorMaskDensity,
    feather: mask?.vectorMaskFeather,
  });
}

/** Returns the level around a mask's pixels. Photoshop's feather repeats the edge of the canvas instead of reading past it. */
function getOuterLevel({pageBounds}, record, image) {
  return record.mask.userMaskFeather > 0 &&
    image &&
    containsBounds(image.bounds, pageBounds)
    ? createRowReader(image.channels[0], {isColor: false})()[0]
    : findPixelMask(record).defaultColor;
}

/** Photoshop gives each adjustment and fill a blank white mask, which is left out. */
export async function attachPixelMask(conversion, record, node) {
  const mask = findPixelMask(record);
  const image = findMaskImage(record);
  if (!mask || (!image && mask.defaultColor === 255)) return;
  addMask(node, await storePixelNode(conversion, image), {
    name: 'Mask',
    mode: 'luminance',
    background: getOuterLevel(conversion, record, image) / 255,
    isDisabled: mask.disabled,
    density: record.mask.userMaskDensity,
    feather: record.mask.userMaskFeather,
  });
}
