import {
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  toRect,
  transformBounds,
} from '../../geometry';
import {
  TileMode,
  createImageShader,
  drawRasterImage,
  fillBounds,
  getVectorSubpaths,
  runInScope,
} from '../../render';
import {createId} from '../../runtime';
import {
  attachMask,
  clipNodeToRect,
  createGroupNode,
  createLayerNode,
  getNodeBounds,
} from './layer-nodes';
import {createRasterFrame, renderNode, storeRasterNode} from './rasterize-node';

/**
 * A pattern whose content a Paint cannot hold, such as an image. It is imported as layers.
 * @typedef {{type: 'layerPattern', tile: LayerNode, width: number, height: number, transform: Matrix, opacity: number, scope: {importer: object, matrix: Matrix, pageSize: number}}} LayerPattern
 */

function holdsOnlyShapes({layer, children, mask}) {
  return (
    ['vector', 'group'].includes(layer.type) &&
    !mask &&
    layer.effects.length === 0 &&
    children.every(holdsOnlyShapes)
  );
}

function listPatternShapes({layer, children}) {
  const {visible, transform, opacity, params} = layer;
  if (!visible) return [];
  if (layer.type === 'vector') {
    return [
      {
        subpaths: getVectorSubpaths(layer),
        fill: params.fill,
        stroke: params.stroke,
        fillRule: params.fillRule,
        transform,
        opacity,
      },
    ];
  }
  return children.flatMap(listPatternShapes).map((shape) => ({
    ...shape,
    transform: multiplyMatrices(transform, shape.transform),
    opacity: opacity * shape.opacity,
  }));
}

/** Returns a pattern Paint that repeats the node `tile`, or a LayerPattern if a Paint cannot hold it. */
export function createPattern(tile, fields, scope) {
  return holdsOnlyShapes(tile)
    ? {type: 'pattern', ...fields, shapes: listPatternShapes(tile)}
    : {type: 'layerPattern', ...fields, tile, scope};
}

function* rasterizePattern({tile, width, height, transform, scope}, bounds) {
  const {importer} = scope;
  const {graphics} = importer.services;
  const frame = createRasterFrame(scope, bounds);
  const tileFrame = createRasterFrame(
    {...scope, matrix: multiplyMatrices(scope.matrix, transform)},
    createBounds(0, 0, width, height),
  );
  const tileImage = yield* renderNode(importer, tile, tileFrame);
  const image = runInScope((disposalScope) => {
    const matrix = multiplyMatrices(
      frame.matrix,
      transform,
      invertMatrix(tileFrame.matrix),
    );
    const shader = disposalScope.add(
      createImageShader(graphics.Skia, disposalScope.add(tileImage), {
        matrix,
        tileMode: TileMode.Repeat,
      }),
    );
    return drawRasterImage(graphics, frame, (canvas) =>
      fillBounds(graphics.Skia, canvas, frame.pixelBounds, {shader}),
    );
  });
  const node = yield* storeRasterNode(importer, image, frame);
  importer.addReportEntry(
    'A repeating pattern with images or effects was converted to pixels.',
    node.layer.id,
  );
  return node;
}

/** Returns a node that shows a LayerPattern where `layer` would draw in `maskStyle`. */
export function* expandPattern(pattern, layer, maskStyle) {
  const {tile, width, height, transform, opacity} = pattern;
  const maskNode = createLayerNode({
    ...layer,
    id: createId(),
    name: 'Clip',
    visible: true,
    params: {...layer.params, ...maskStyle},
  });
  const bounds = expandBounds(
    getNodeBounds(maskNode),
    2 * (maskStyle.stroke?.width ?? 0),
  );
  const cellBounds = roundBoundsOut(
    transformBounds(
      invertMatrix(multiplyMatrices(transform, createScale(width, height))),
      bounds,
    ),
  );
  const cells = toRect(cellBounds);
  const node =
    cells.width * cells.height <= 1
      ? createGroupNode([clipNodeToRect(tile, {width, height})], {
          transform: multiplyMatrices(
            transform,
            createTranslation(cells.x * width, cells.y * height),
          ),
        })
      : yield* rasterizePattern(pattern, bounds);
  Object.assign(node.layer, {name: 'Pattern', opacity, blendMode: 'normal'});
  return attachMask(node, maskNode);
}
