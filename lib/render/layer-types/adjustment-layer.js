import {UNBOUNDED} from '../../geometry';
import {ADJUSTMENTS} from '../adjustments';
import {getBlendSource} from '../blend-modes';

function getAdjustmentSource(adjustment, blendMode) {
  return `
uniform shader backdrop;
uniform shader coverage;
${getBlendSource(blendMode)}
${adjustment.source}
half4 main(float2 position) {
  float4 original = backdrop.eval(position);
  float3 color = getStraightColor(original);
  float3 adjusted = blendColors(color, saturate(adjustColor(color)));
  float amount = blendAlpha(coverage.eval(position).a, position);
  return half4(mix(color, adjusted, amount) * original.a, original.a);
}`;
}

export const adjustmentLayerType = {
  getBounds: () => UNBOUNDED,
  getBackdropMargin: ({params}) =>
    ADJUSTMENTS[params.kind].getMargin?.(params.values) ?? 0,
  applyToBackdrop(target, {params, blendMode}, {pass, coverage}) {
    const adjustment = ADJUSTMENTS[params.kind];
    const effect = pass.context.getRuntimeEffect(
      `adjustment/${params.kind}/${blendMode}`,
      () => getAdjustmentSource(adjustment, blendMode),
    );
    target.setShader(
      effect.makeShaderWithChildren(adjustment.getUniforms(params.values), [
        target.getShader(),
        coverage,
      ]),
    );
  },
};
