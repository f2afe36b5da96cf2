import {createLayer} from './schema';

/** `whiteBalance` is `{temperature, tint}`, or null for the camera's own. docs/raw.md gives the ranges. */
export const DEFAULT_DEVELOP_SETTINGS = {
  exposure: 0,
  whiteBalance: null,
  highlights: 0,
  shadows: 0,
  whites: 0,
  blacks: 0,
  contrast: 0,
  vibrance: 0,
  sharpening: 40,
  luminanceNoise: 0,
  colorNoise: 25,
  distortion: 0,
  vignetting: 0,
  redFringe: 0,
  blueFringe: 0,
};

/** The asset is the camera's file. One unit of the layer is one pixel of the upright photo. */
export function createRawLayer({assetId, ...fields}) {
  return createLayer({
    type: 'image',
    name: 'RAW photo',
    params: {kind: 'raw', assetId, settings: DEFAULT_DEVELOP_SETTINGS},
    ...fields,
  });
}

export function isRawLayer({type, params}) {
  return type === 'image' && params.kind === 'raw';
}
