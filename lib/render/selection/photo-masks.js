import {
  createBounds,
  createScale,
  expandBounds,
  invertMatrix,
  multiplyMatrices,
} from '../../geometry';
import {
  BlendMode,
  TileMode,
  beginLayer,
  createImageShader,
  drawRasterImage,
  fillBounds,
  runInScope,
  toSkiaMatrix,
} from '../skia';

// A `photo` here is `{image, matrix, bounds}`, where `matrix` maps its pixels to the spread.

const COLOR_RANGE_SOURCE = `
uniform shader photo;
uniform float3 color;
uniform float tolerance;
half4 main(float2 position) {
  float3 difference = photo.eval(position).rgb - color;
  float light = dot(difference, float3(0.3, 0.59, 0.11));
  return half4(1 - smoothstep(0.5 * tolerance, tolerance, length(float4(difference - light, 0.6 * light))));
}`;

/** Returns the Coverage of the colors within `tolerance`, from 0 to 1, of an sRGB `color`. */
export function createColorRangeCoverage(
  context,
  {image, matrix, bounds},
  {color, tolerance},
) {
  const draw = (canvas) =>
    runInScope((scope) => {
      const shader = context
        .getRuntimeEffect('colorRange', () => COLOR_RANGE_SOURCE)
        .makeShaderWithChildren(
          [...color.components, 0.004 + 0.7 * tolerance],
          [scope.add(createImageShader(context.Skia, image, {matrix}))],
        );
      fillBounds(context.Skia, canvas, bounds, {shader: scope.add(shader)});
    });
  return {bounds, draw};
}

// `inside` and `outside` hold the local mean color of each side, premultiplied by its nearness.
// A pixel near the edge gets its position between those two colors, if they differ enough.
const MATTING_SOURCE = `
uniform shader photo;
uniform shader inside;
uniform shader outside;
uniform shader mask;
half4 main(float2 position) {
  float4 insideSum = inside.eval(position);
  float4 outsideSum = outside.eval(position);
  float3 background = outsideSum.rgb / max(outsideSum.a, 0.001);
  float3 direction = insideSum.rgb / max(insideSum.a, 0.001) - background;
  float share = dot(photo.eval(position).rgb - background, direction) / max(dot(direction, direction), 0.0001);
  float confidence = smoothstep(0.03, 0.15, length(direction)) * smoothstep(0.01, 0.05, min(insideSum.a, outsideSum.a));
  float side = 2 * mask.eval(position).a - 1;
  float estimate = 1.7 * (clamp(share, 0, 1) - 0.5) + 0.25 * side + 1.2 * pow(side * side, 3) * side;
  return half4(saturate(0.5 + mix(2.5 * side, estimate, confidence)));
}`;

// The local means are smooth, so they are computed with this many pixels per band radius.
const REDUCED_RADIUS = 2;

/** Returns a shader of what `draw(canvas)` draws in spread coordinates, blurred at low resolution. */
function renderBlurred(
  {graphics, Skia},
  scope,
  {photo, radius, sigmaRatio},
  draw,
) {
  const reduction = Math.max(1, radius / photo.matrix[0] / REDUCED_RADIUS);
  const [width, height] = [photo.image.width(), photo.image.height()].map(
    (length) => Math.ceil(length / reduction),
  );
  const matrix = multiplyMatrices(photo.matrix, createScale(reduction));
  const image = drawRasterImage(graphics, {width, height}, (canvas) => {
    const sigma = (sigmaRatio * radius) / matrix[0];
    const imageFilter = scope.add(
      Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null),
    );
    const saveCount = beginLayer(
      Skia,
      canvas,
      createBounds(0, 0, width, height),
      {imageFilter},
    );
    canvas.concat(toSkiaMatrix(invertMatrix(matrix)));
    draw(canvas);
    canvas.restoreToCount(saveCount);
  });
  return scope.add(createImageShader(Skia, scope.add(image), {matrix}));
}

/** Moves the edge of a Coverage onto the edge in the photo, within about `radius`, with soft detail. */
export function refineCoverage(context, coverage, {photo, radius}) {
  const {Skia} = context;
  const paddedBounds = expandBounds(photo.bounds, 8 * radius);
  const draw = (canvas) =>
    runInScope((scope) => {
      const photoShader = scope.add(
        createImageShader(Skia, photo.image, photo),
      );
      const mask = renderBlurred(
        context,
        scope,
        {photo, radius, sigmaRatio: 0.7},
        coverage.draw,
      );
      // Each side is sampled where the blurred mask is nearly 1 or nearly 0, away from the edge.
      const sides = [
        [10, -8.8],
        [-10, 1.2],
      ].map(([gain, offset]) =>
        renderBlurred(
          context,
          scope,
          {photo, radius, sigmaRatio: 1.4},
          (sideCanvas) => {
            const colorFilter = scope.add(
              Skia.ColorFilter.MakeMatrix([
                ...new Array(18).fill(0),
                gain,
                offset,
              ]),
            );
            fillBounds(Skia, sideCanvas, paddedBounds, {
              shader: mask,
              colorFilter,
            });
            fillBounds(Skia, sideCanvas, paddedBounds, {
              shader: photoShader,
              blendMode: BlendMode.SrcIn,
            });
          },
        ),
      );
      const shader = context
        .getRuntimeEffect('matting', () => MATTING_SOURCE)
        .makeShaderWithChildren([], [photoShader, ...sides, mask]);
      fillBounds(Skia, canvas, photo.bounds, {shader: scope.add(shader)});
    });
  return {bounds: photo.bounds, draw};
}
