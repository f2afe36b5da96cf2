import {expandBounds, intersectBounds} from '../../geometry';
import {renderShader} from '../compositor/isolation';
import {BLUR_EXTENT, FilterMode, TileMode, fillBounds} from '../skia';

const CLAMP_SOURCE = `
uniform shader image;
uniform float4 limits;
half4 main(float2 position) { return image.eval(clamp(position, limits.xy, limits.zw)); }`;

/** Repeats the last whole pixels of the spread, so that a filter does not fade at its edges. */
function extendEdges(context, target, spreadBounds) {
  const {minX, minY, maxX, maxY} =
    intersectBounds(spreadBounds, target.bounds) ?? target.bounds;
  const [left, top] = [minX, minY].map((value) => Math.ceil(value - 0.01));
  const [right, bottom] = [maxX, maxY].map((value) => Math.floor(value + 0.01));
  const snapshot = target.takeSnapshot(FilterMode.Linear);
  const {bounds} = target;
  if (
    left === bounds.minX &&
    top === bounds.minY &&
    right === bounds.maxX &&
    bottom === bounds.maxY
  ) {
    return {snapshot, extended: snapshot};
  }
  const limits = [
    left + 0.5,
    top + 0.5,
    Math.max(left + 0.5, right - 0.5),
    Math.max(top + 0.5, bottom - 0.5),
  ];
  const extended = context
    .getRuntimeEffect('clamp', () => CLAMP_SOURCE)
    .makeShaderWithChildren(limits, [snapshot]);
  return {snapshot, extended: target.scope.add(extended)};
}

/** A task that returns the shaders `[backdrop, neighbors]` of a filter, which `target` owns. */
export function* renderNeighbors(pass, target, {kind, filter, values, frame}) {
  const {context} = pass;
  const {Skia} = context;
  const {snapshot, extended} = extendEdges(
    context,
    target,
    frame.deviceSpreadBounds,
  );
  const sigma = (filter.getBlurSigma?.(values) ?? 0) * frame.scale;
  const paintOptions = {shader: extended};
  if (filter.firstPass) {
    const effect = context.getRuntimeEffect(
      `firstPass/${kind}`,
      () => `uniform shader neighbors;${filter.firstPass.source}`,
    );
    paintOptions.shader = target.scope.add(
      effect.makeShaderWithChildren(
        filter.firstPass.getUniforms(values, frame),
        [extended],
      ),
    );
  } else if (sigma > 0.1) {
    paintOptions.imageFilter = target.scope.add(
      Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null),
    );
  } else {
    return [snapshot, extended];
  }
  const neighbors = yield* renderShader(
    pass,
    target,
    function* drawNeighbors(canvas) {
      fillBounds(
        Skia,
        canvas,
        expandBounds(target.bounds, Math.ceil(BLUR_EXTENT * sigma) + 1),
        paintOptions,
      );
      yield;
    },
    FilterMode.Linear,
  );
  return [snapshot, neighbors];
}
