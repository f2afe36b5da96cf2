import {
  applyAboutPivot,
  createScale,
  createTranslation,
  getBoundsCenter,
  getSubpathsBounds,
  multiplyMatrices,
  transformSubpaths,
} from '../../geometry';
import {getBaseState} from '../drafts';
import {getFittedTransform} from '../image-frame-schema';
import {addAsset} from './document';

const MATRIX_TOLERANCE = 1e-6;
// A small preview has the proportions of its image only to within a pixel.
const ASPECT_RATIO_TOLERANCE = 0.05;

function getFrame(draft, layerId) {
  const {layers, assets} = getBaseState(draft);
  const {
    params,
    payload: {subpaths},
  } = layers.get(layerId);
  return {
    subpaths,
    asset: assets.get(params.assetId),
    contentTransform: params.contentTransform,
    center: getBoundsCenter(getSubpathsBounds(subpaths)),
  };
}

/** Fills a frame with the image `asset`, in place of any earlier one. */
export function setFrameImage(draft, {layerId, asset}) {
  addAsset(draft, {asset});
  Object.assign(draft.layers.get(layerId).params, {
    assetId: asset.id,
    missingLinkName: null,
    missingLinkSize: null,
    contentTransform: getFittedTransform(
      getFrame(draft, layerId).subpaths,
      asset,
      'fill',
    ),
  });
}

/**
 * Gives `asset` to a frame with a missing link, and to all others that miss the same file. An image
 * with the proportions of that file keeps its position and crop, and another fills the frame.
 */
export function relinkFrameImages(draft, {layerId, asset}) {
  const {layers} = getBaseState(draft);
  const {missingLinkName} = layers.get(layerId).params;
  layers.forEach(({id, params}) => {
    if (params.missingLinkName !== missingLinkName) return;
    setFrameImage(draft, {layerId: id, asset});
    if (!params.missingLinkSize) return;
    const scaleX = params.missingLinkSize.width / asset.width;
    const scaleY = params.missingLinkSize.height / asset.height;
    if (Math.abs(scaleX / scaleY - 1) < ASPECT_RATIO_TOLERANCE)
      draft.layers.get(id).params.contentTransform = multiplyMatrices(
        params.contentTransform,
        createScale(scaleX, scaleY),
      );
  });
}

/** `mode` is 'fill' or 'fit'. */
export function fitFrameImage(draft, {layerId, mode}) {
  const {subpaths, asset} = getFrame(draft, layerId);
  draft.layers.get(layerId).params.contentTransform = getFittedTransform(
    subpaths,
    asset,
    mode,
  );
}

/** Applies `matrix`, in the coordinates of the frame, to its image. */
export function transformFrameImage(draft, {layerId, matrix}) {
  draft.layers.get(layerId).params.contentTransform = multiplyMatrices(
    matrix,
    getFrame(draft, layerId).contentTransform,
  );
}

/** Scales the image of a frame by `factor` about the center of the frame. */
export function scaleFrameImage(draft, {layerId, factor}) {
  transformFrameImage(draft, {
    layerId,
    matrix: applyAboutPivot(
      createScale(factor),
      getFrame(draft, layerId).center,
    ),
  });
}

/** Scales a frame about its origin. Its image keeps its proportions, and stays fitted if it was. */
export function resizeImageFrame(draft, {layerId, scaleX, scaleY}) {
  const {subpaths, asset, contentTransform, center} = getFrame(draft, layerId);
  const resizedSubpaths = transformSubpaths(
    createScale(scaleX, scaleY),
    subpaths,
  );
  const isFitted = (mode) =>
    getFittedTransform(subpaths, asset, mode).every(
      (value, index) =>
        Math.abs(value - contentTransform[index]) < MATRIX_TOLERANCE,
    );
  const mode = asset && ['fill', 'fit'].find(isFitted);
  const layer = draft.layers.get(layerId);
  layer.payload.subpaths = resizedSubpaths;
  layer.params.contentTransform = mode
    ? getFittedTransform(resizedSubpaths, asset, mode)
    : multiplyMatrices(
        createTranslation(center.x * scaleX, center.y * scaleY),
        createScale(Math.max(scaleX, scaleY)),
        createTranslation(-center.x, -center.y),
        contentTransform,
      );
}
