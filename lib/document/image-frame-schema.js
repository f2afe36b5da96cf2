import {
  IDENTITY_MATRIX,
  createBounds,
  createPolygonSubpath,
  getBoundsCenter,
  getBoundsCorners,
  getMatrixScale,
  getSubpathsBounds,
  multiplyMatrices,
  toRect,
} from '../geometry';
import {createLayer} from './schema';
import {getLayerMatrix} from './spreads';

/**
 * Returns an image layer that is cropped to `subpaths`, or to a rectangle of `width` × `height`.
 * `contentTransform` maps image pixels to layer coordinates. A null `assetId` is an empty frame.
 * `missingLinkName` names a linked file that was not found; `assetId` is then its preview, if any.
 * `missingLinkSize` is the size of that file in the coordinates that `contentTransform` maps from.
 */
export function createImageFrameLayer({
  width,
  height,
  subpaths = [
    createPolygonSubpath(getBoundsCorners(createBounds(0, 0, width, height))),
  ],
  assetId = null,
  contentTransform = IDENTITY_MATRIX,
  missingLinkName = null,
  missingLinkSize = null,
  fill = null,
  stroke = null,
  fillRule = 'nonzero',
  ...fields
}) {
  return createLayer({
    type: 'image',
    name: 'Image frame',
    params: {
      kind: 'frame',
      assetId,
      contentTransform,
      missingLinkName,
      missingLinkSize,
      fill,
      stroke,
      fillRule,
    },
    payload: {subpaths},
    ...fields,
  });
}

export function isImageFrame({type, params}) {
  return type === 'image' && params.kind === 'frame';
}

/** Returns the contentTransform that centers `asset` to cover (`fill`) or fit inside (`fit`) a frame. */
export function getFittedTransform(subpaths, asset, mode) {
  const bounds = getSubpathsBounds(subpaths);
  const {width, height} = toRect(bounds);
  const center = getBoundsCenter(bounds);
  const scale = (mode === 'fill' ? Math.max : Math.min)(
    width / asset.width,
    height / asset.height,
  );
  return [
    scale,
    0,
    0,
    scale,
    center.x - (asset.width * scale) / 2,
    center.y - (asset.height * scale) / 2,
  ];
}

/** Returns the matrix from the pixels of an image layer or image frame to its spread. */
export function getImageMatrix(document, layerId) {
  const {contentTransform = IDENTITY_MATRIX} =
    document.layers.get(layerId).params;
  return multiplyMatrices(getLayerMatrix(document, layerId), contentTransform);
}

/** Returns the resolution at which an image layer or image frame prints, along its coarser axis. */
export function getEffectivePpi(document, layerId) {
  return document.dpi / getMatrixScale(getImageMatrix(document, layerId));
}
