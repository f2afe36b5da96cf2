import {getChildIds} from '../../document';
import {SHAPES, multiplyMatrices, transformSubpaths} from '../../geometry';
import {areArraysEqual} from '../../runtime';
import {combineSubpaths} from './path-operations';

// Both are keyed by `layer.params`.
const shapeSubpaths = new WeakMap();
const booleanResults = new WeakMap();

/** Returns the visible vector layers in a container, through any groups, with their matrices to it. */
function listOperands(document, containerId) {
  return getChildIds(document, containerId)
    .map((id) => document.layers.get(id))
    .filter(({visible}) => visible)
    .flatMap((child) =>
      child.type === 'vector'
        ? [{layer: child, matrix: child.transform}]
        : listOperands(document, child.id).map(({layer, matrix}) => ({
            layer,
            matrix: multiplyMatrices(child.transform, matrix),
          })),
    );
}

function getBooleanSubpaths({id, params}, context) {
  const operands = listOperands(context.document, id).map(
    ({layer, matrix}) => ({
      matrix,
      subpaths: getVectorSubpaths(layer, context),
      fillRule: layer.params.fillRule,
    }),
  );
  const dependencies = operands.flatMap(({matrix, subpaths, fillRule}) => [
    subpaths,
    fillRule,
    ...matrix,
  ]);
  const cachedResult = booleanResults.get(params);
  if (cachedResult && areArraysEqual(cachedResult.dependencies, dependencies))
    return cachedResult.subpaths;
  const subpaths = combineSubpaths(
    context.Skia,
    params.operation,
    operands.map((operand) => ({
      ...operand,
      subpaths: transformSubpaths(operand.matrix, operand.subpaths),
    })),
  );
  booleanResults.set(params, {dependencies, subpaths});
  return subpaths;
}

/**
 * Returns the outline of a vector layer of any kind, in its own coordinates. Only a live boolean
 * needs `context`, of which it reads `document` and `Skia`.
 */
export function getVectorSubpaths(layer, context) {
  const {params} = layer;
  if (params.kind === 'path') return layer.payload.subpaths;
  if (params.kind === 'boolean') return getBooleanSubpaths(layer, context);
  if (!shapeSubpaths.has(params))
    shapeSubpaths.set(params, [SHAPES[params.kind].createSubpath(params)]);
  return shapeSubpaths.get(params);
}
