import {expandBounds, multiplyMatrices, transformBounds} from '../../geometry';
import {createImageShader, fillBounds, runInScope} from '../skia';

const OUTLINE_SOURCE = `
uniform shader mask;
uniform float4 limits;
float isSelected(float2 position) {
  return step(0.5, mask.eval(position).a) * float(clamp(position, limits.xy, limits.zw) == position);
}
half4 main(float2 position) {
  float count = isSelected(position - 0.6) + isSelected(position + 0.6)
    + isSelected(position + float2(0.6, -0.6)) + isSelected(position + float2(-0.6, 0.6));
  return half4(half3(step(0.5, fract((position.x + position.y) / 10))), 1) * half(count > 0 && count < 4);
}`;

/** Draws a dashed line where a mask crosses half coverage. `screenMatrix` maps the spread to points. */
export function drawMaskOutline(
  context,
  canvas,
  {image, matrix, bounds},
  screenMatrix,
) {
  const screenBounds = transformBounds(screenMatrix, bounds);
  const {minX, minY, maxX, maxY} = screenBounds;
  runInScope((scope) => {
    const mask = scope.add(
      createImageShader(context.Skia, image, {
        matrix: multiplyMatrices(screenMatrix, matrix),
      }),
    );
    const shader = context
      .getRuntimeEffect('outline', () => OUTLINE_SOURCE)
      .makeShaderWithChildren([minX, minY, maxX, maxY], [mask]);
    fillBounds(context.Skia, canvas, expandBounds(screenBounds, 1), {
      shader: scope.add(shader),
    });
  });
}
