import {MAX_PAGE_SIZE_PX} from '../../../document';
import {formatByteSize} from '../../../runtime';

/** What the import report and errors tell the user. */
export const MESSAGES = {
  pageSize: (width, height) =>
    `This file is ${width} × ${height} pixels. The limit is ${MAX_PAGE_SIZE_PX.toLocaleString('en-US')} on each side.`,
  memory: (fileByteSize, requiredByteSize) =>
    `This file is ${formatByteSize(fileByteSize)} and needs ${formatByteSize(requiredByteSize)} of memory, which is more than this device has free. Save a smaller copy and import that.`,

  bitDepth: (bitDepth) =>
    `The file has ${bitDepth} bits per channel, and is edited with 8.`,
  colorMode: (label) =>
    `The ${label} colors of this file were converted to RGB.`,
  duotone:
    'The duotone inks of this file were left out, so it is shown in gray.',
  profile: (name) => `Colors were converted from “${name}” to sRGB.`,
  extraChannels: 'Spot color channels and saved selections were left out.',
  savedPaths: 'The paths of the Paths panel were left out.',
  layerComps:
    'Layer comps were left out. The layers are as they were last saved.',

  smartObject:
    'A smart object became an image, with any smart filters applied.',
  blendingOption: (label) => `The blending option “${label}” was left out.`,
  blendingSpace:
    'Blend modes and adjustments work on sRGB colors here, so they can look different than in this file’s own color space.',
  fillBlending:
    'With this blend mode, a reduced fill looks different than in Photoshop.',
  clippedToAdjustment:
    'A layer was clipped to an adjustment, and is no longer limited by that adjustment’s mask and opacity.',
  rasterizedFill: (label) => `A layer with ${label} was converted to pixels.`,
  approximateNoise: 'A noise gradient was replaced by its average color.',
  shapeBurst: 'A stroke with a shape burst gradient now has a linear one.',
  missingPattern: 'A pattern is not stored in the file, so it was left out.',

  rasterizedEffect: (label) =>
    `The ${label} effect became a separate pixel layer. It does not follow changes to its layer.`,
  effectDetails: 'The contour, texture or noise of an effect was left out.',
  translucentOutline:
    'An outline fades where the fill of its shape is see-through.',
  effectBlending:
    'An effect now blends with its own layer only, so it can look different over the layers below.',

  convertedAdjustment: (label) =>
    `An adjustment became ${label} with the same effect.`,
  unknownAdjustment: 'An adjustment could not be read, so its layer is empty.',

  missingFont: ({fontFamily, substituteFamily}) =>
    `The font “${fontFamily}” is missing. The text keeps its look until you edit it, and then ${substituteFamily} takes its place.`,
  textFeature: (label) =>
    `${label} keeps its look until you edit it, and then becomes ordinary text.`,
};
