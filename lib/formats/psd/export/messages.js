/** What the export report and errors tell the user. */
export const MESSAGES = {
  size: (maxSize) =>
    `A PSD holds up to ${maxSize.toLocaleString('en-US')} pixels on each side. Choose a smaller size.`,
  memory:
    'This PSD needs more memory than this device has free. Choose a smaller size, or merge some layers.',

  strokes:
    'Brush strokes and retouching were merged into the pixels of their layer.',
  image: 'A photo became a pixel layer at the size that it has on the page.',
  blur: 'Photoshop has no blur effect, so a blurred layer was converted to pixels.',
  clippedGroup:
    'Photoshop cannot clip a group to a layer, so a group was converted to pixels.',
  extraGlow:
    'Photoshop has one outer glow per layer, so another became a drop shadow.',
  shape:
    'Photoshop cannot draw the fill or stroke of a shape, so it was converted to pixels.',
  combinedShape: 'Combined shapes became one path.',
  translucentFill: 'A see-through fill color became a gradient of one color.',
  mask: 'A mask was converted to pixels.',
  disabledMask:
    'A layer has several masks, so one that is turned off was left out.',
  masterLayer: 'Objects of the master page became layers of this page.',
  spotColors:
    'Spot colors were converted to process colors. A print PDF keeps them.',

  rasterizedText: 'Text on a path or with a gradient was converted to pixels.',
  textLayout:
    'Photoshop has no columns, lists, tab stops or text wrap. Such text looks the same until it is edited there.',
  linkedText: 'Linked text frames became separate text layers.',

  rasterizedAdjustment:
    'Photoshop has no layer for an adjustment or filter, so its result became a pixel layer above the originals.',
  hiddenOriginals:
    'Layers under a see-through filter result were hidden, so that they do not show twice.',
  hiddenAdjustment:
    'A hidden adjustment or filter that Photoshop lacks was left out.',
  convertedAdjustment: 'White balance became curves with the same effect.',
  inkBlending:
    'In a CMYK file, Photoshop applies blend modes and adjustments to inks, so they can look different.',
};
