import {createColor, formatHexColor} from '../../../color';
import {
  IDENTITY_MATRIX,
  expandBounds,
  getMatrixScale,
  multiplyMatrices,
} from '../../../geometry';
import {BLUR_EXTENT, createCoverageMatrix, getMaskItems} from '../../../render';
import {
  addAttributes,
  createElement,
  formatMatrix,
  formatNumber,
  formatRect,
  omitDefault,
} from './markup';
import {defineFilter} from './write-effects';
import {createGeometryElement} from './write-vector';

function isPlainLayer({opacity, fillOpacity, effects}) {
  return opacity * fillOpacity === 1 && effects.length === 0;
}

function isOpaqueShape({type, params: {fill, stroke}}) {
  return (
    type === 'vector' &&
    !stroke &&
    fill?.type === 'solid' &&
    fill.color.alpha === 1
  );
}

/** Returns the children of a clipPath that equals a mask, or null if there is none. */
function writeClipShapes({layer, parentMatrix}, {context, rasterizer}) {
  const {mode, isInverted, feather} = layer.maskSettings;
  if (mode !== 'alpha' || isInverted || feather > 0 || !isPlainLayer(layer))
    return null;
  const writeShape = (shape, matrix) =>
    addAttributes(createGeometryElement(shape, context), {
      transform: formatMatrix(multiplyMatrices(matrix, shape.transform)),
      'clip-rule': omitDefault(shape.params.fillRule, 'nonzero'),
    });
  if (layer.type !== 'group')
    return isOpaqueShape(layer) ? [writeShape(layer, parentMatrix)] : null;
  const children = rasterizer.getChildLayers(layer);
  return children.every(
    (child) => isOpaqueShape(child) && isPlainLayer(child) && !child.maskId,
  )
    ? children.map((child) =>
        writeShape(child, multiplyMatrices(parentMatrix, layer.transform)),
      )
    : null;
}

function defineMask(exporter, {bounds, isAlpha}, content) {
  return exporter.addDefinition(
    'mask',
    {
      maskUnits: 'userSpaceOnUse',
      ...formatRect(bounds),
      style: isAlpha ? 'mask-type:alpha' : null,
    },
    content,
  );
}

async function writeMask({layer, parentMatrix}, maskedBounds, exporter) {
  const {mode, background, isInverted, feather} = layer.maskSettings;
  const sigma = feather * getMatrixScale(parentMatrix);
  const bounds = expandBounds(maskedBounds, 1 + BLUR_EXTENT * sigma);
  const element = await exporter.writeContent(layer);
  const content = [
    mode === 'luminance' &&
      createElement('rect', {
        ...formatRect(bounds),
        fill: formatHexColor(
          createColor('rgb', [background, background, background]),
        ),
      }),
    element && addAttributes(element, {transform: formatMatrix(parentMatrix)}),
  ].filter(Boolean);
  if (!isInverted && sigma === 0 && layer.opacity === 1)
    return defineMask(exporter, {bounds, isAlpha: mode === 'alpha'}, content);
  const filter = defineFilter(exporter, bounds, [
    ...(sigma > 0
      ? [createElement('feGaussianBlur', {stdDeviation: formatNumber(sigma)})]
      : []),
    createElement('feColorMatrix', {
      values: createCoverageMatrix(layer).map(formatNumber).join(' '),
    }),
  ]);
  return defineMask(exporter, {bounds, isAlpha: true}, [
    createElement('g', {filter}, content),
  ]);
}

/** Resolves to `element`, which is in the coordinates of `layer`, with the masks of that layer. */
export async function writeMasks(element, layer, exporter) {
  const {document, scene} = exporter.context;
  let result = element;
  for (const maskItem of getMaskItems(document, {
    layer: {...layer, transform: IDENTITY_MATRIX},
    parentMatrix: IDENTITY_MATRIX,
  })) {
    const clipShapes = writeClipShapes(maskItem, exporter);
    const attributes = clipShapes
      ? {'clip-path': exporter.addDefinition('clipPath', {}, clipShapes)}
      : {
          mask: await writeMask(
            maskItem,
            scene.getContentBounds(layer),
            exporter,
          ),
        };
    result = addAttributes(result, attributes, ['transform']);
  }
  return result;
}

/** Resolves to `element`, which is in the container of `layer`, with the layers that are clipped to it. */
export async function writeClippedLayers(element, layer, exporter) {
  const clippedLayers = exporter.rasterizer.getClippedLayers(layer);
  if (clippedLayers.length === 0) return element;
  const id = exporter.createElementId('base');
  const mask = defineMask(
    exporter,
    {bounds: exporter.context.scene.getBounds(layer.id), isAlpha: true},
    [createElement('use', {'xlink:href': `#${id}`})],
  );
  // Each layer has its own mask, because a masked group would keep it from blending with the base.
  const clippedElements = (await exporter.writeLayers(clippedLayers)).map(
    ({attributes: {style, ...attributes}, ...fields}) =>
      createElement('g', {mask, style}, [{...fields, attributes}]),
  );
  return createElement('g', {style: 'isolation:isolate'}, [
    addAttributes(element, {id}),
    ...clippedElements,
  ]);
}
