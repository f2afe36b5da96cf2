import {
  getLayerMatrix,
  getPageBounds,
  getSpreadBounds,
  locatePage,
} from '../../document';
import {
  UNBOUNDED,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformBounds,
} from '../../geometry';
import {ADJUSTMENTS, FILTERS} from '../adjustments';
import {
  createTableShader,
  getAdjustmentTableSource,
} from '../adjustments/tone-table';
import {getBlendSource} from '../blend-modes';
import {renderNeighbors} from '../filters/neighbors';
import {BLUR_EXTENT} from '../skia';

function readsNeighbors({getMargin, getBlurSigma}) {
  return Boolean(getMargin || getBlurSigma);
}

function getFilterSource(filter) {
  return `
${readsNeighbors(filter) ? 'uniform shader neighbors;' : ''}
uniform float2 inverseMatrix[3];
float2 getLayerPosition(float2 p) { return p.x * inverseMatrix[0] + p.y * inverseMatrix[1] + inverseMatrix[2]; }
${filter.source}`;
}

function getColorAdjustmentSource(adjustment) {
  return `
${adjustment.createTable ? getAdjustmentTableSource(adjustment) : ''}
${adjustment.source}
float4 filterPixel(float3 color, float alpha, float2 position) { return float4(adjustColor(color), 1) * alpha; }`;
}

function getLayerSource(kind, blendMode) {
  return `
uniform shader coverage;
uniform shader backdrop;
${getBlendSource(blendMode)}
${FILTERS[kind] ? getFilterSource(FILTERS[kind]) : getColorAdjustmentSource(ADJUSTMENTS[kind])}
half4 main(float2 position) {
  float4 original = backdrop.eval(position);
  float3 color = saturate(getStraightColor(original));
  float4 filtered = filterPixel(color, original.a, position);
  float3 blended = blendColors(color, saturate(getStraightColor(filtered)));
  return half4(mix(original, float4(blended, 1) * filtered.a, blendAlpha(coverage.eval(position).a, position)));
}`;
}

/** Returns the geometry that a filter needs. `matrix` maps its layer to device space. */
function getFilterFrame({document}, layer, matrix) {
  const location = locatePage(document, layer.pageId);
  const spreadToLayer = invertMatrix(getLayerMatrix(document, layer.id));
  return {
    matrix,
    scale: getMatrixScale(matrix),
    pageBounds: transformBounds(spreadToLayer, getPageBounds(location)),
    deviceSpreadBounds: transformBounds(
      multiplyMatrices(matrix, spreadToLayer),
      getSpreadBounds(location.spread),
    ),
  };
}

function* getFilterInputs(target, layer, {pass, matrix}) {
  const {kind, values} = layer.params;
  const filter = FILTERS[kind];
  const frame = getFilterFrame(pass.context, layer, matrix);
  return {
    uniforms: [
      ...invertMatrix(matrix),
      ...(filter.getUniforms?.(values, frame) ?? []),
    ],
    shaders: readsNeighbors(filter)
      ? yield* renderNeighbors(pass, target, {kind, filter, values, frame})
      : [target.getShader()],
  };
}

function getColorAdjustmentInputs(target, layer, context) {
  const adjustment = ADJUSTMENTS[layer.params.kind];
  const tableShaders = adjustment.createTable
    ? [target.scope.add(createTableShader(context, layer, adjustment))]
    : [];
  return {
    uniforms: adjustment.getUniforms?.(layer.params.values, {context}) ?? [],
    shaders: [target.getShader(), ...tableShaders],
  };
}

export const adjustmentLayerType = {
  getBounds: () => UNBOUNDED,
  getBackdropMargin({params: {kind, values}}) {
    const {getMargin, getBlurSigma} = ADJUSTMENTS[kind];
    return (
      (getMargin?.(values) ?? 0) + BLUR_EXTENT * (getBlurSigma?.(values) ?? 0)
    );
  },
  *applyToBackdrop(target, layer, {pass, coverage, matrix}) {
    const {context} = pass;
    const {params, blendMode} = layer;
    const effect = context.getRuntimeEffect(
      `adjustment/${params.kind}/${blendMode}`,
      () => getLayerSource(params.kind, blendMode),
    );
    const {uniforms, shaders} = FILTERS[params.kind]
      ? yield* getFilterInputs(target, layer, {pass, matrix})
      : getColorAdjustmentInputs(target, layer, context);
    target.setShader(
      effect.makeShaderWithChildren(uniforms, [coverage, ...shaders]),
    );
  },
};
