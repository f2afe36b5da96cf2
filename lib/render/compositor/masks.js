import {expandBounds, getMatrixScale} from '../../geometry';
import {BLUR_EXTENT, BlendMode, DisposalScope, TileMode} from '../skia';
import {drawInLayer} from './isolation';
import {getItemMatrix} from './items';

const CHANNEL_WEIGHTS = {
  luminance: [0.2126, 0.7152, 0.0722, 0],
  alpha: [0, 0, 0, 1],
};

/** Returns the enabled masks of an item. A mask can have a mask, and their coverages multiply. */
export function getMaskItems(document, item) {
  const layer = document.layers.get(item.layer.maskId);
  if (!layer) {
    return [];
  }
  const maskItem = {
    layer,
    parentMatrix: getItemMatrix(item),
    pageIndex: item.pageIndex,
  };
  return [
    ...(layer.visible ? [maskItem] : []),
    ...getMaskItems(document, maskItem),
  ];
}

/** Maps a color to coverage in alpha. The opacity of a mask is its density: at 0 it hides nothing. */
export function createCoverageMatrix({
  maskSettings: {mode, isInverted},
  opacity,
}) {
  const gain = isInverted ? -opacity : opacity;
  return [
    ...new Array(15).fill(0),
    ...CHANNEL_WEIGHTS[mode].map((weight) => weight * gain),
    isInverted ? 1 : 1 - opacity,
  ];
}

/** Multiplies the current layer of `canvas` by the mask that the task `drawContent(bounds)` draws. */
export function* applyMask(pass, {canvas, bounds, maskItem}, drawContent) {
  const {Skia} = pass.context;
  const {mode, background, feather} = maskItem.layer.maskSettings;
  const sigma = feather * getMatrixScale(maskItem.parentMatrix);
  const contentBounds = expandBounds(bounds, Math.ceil(BLUR_EXTENT * sigma));
  const scope = new DisposalScope();

  function drawOverBackground() {
    if (mode === 'luminance') {
      canvas.drawColor(Float32Array.of(background, background, background, 1));
    }
    return drawContent(contentBounds);
  }
  function drawFeathered() {
    const imageFilter = scope.add(
      Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null),
    );
    return drawInLayer(pass, {canvas, bounds, imageFilter}, drawOverBackground);
  }
  try {
    const colorFilter = scope.add(
      Skia.ColorFilter.MakeMatrix(createCoverageMatrix(maskItem.layer)),
    );
    yield* drawInLayer(
      pass,
      {canvas, bounds, colorFilter, blendMode: BlendMode.DstIn},
      sigma > 0 ? drawFeathered : drawOverBackground,
    );
  } finally {
    scope.dispose();
  }
}
