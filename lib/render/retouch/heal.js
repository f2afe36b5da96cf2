import {
  IDENTITY_MATRIX,
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  multiplyMatrices,
  roundBoundsOut,
  scaleBounds,
  toRect,
} from '../../geometry';
import {fitPixelGrid, takeSampledPixels} from '../operations/sampling';
import {
  BlendMode,
  beginLayer,
  createImageFromPixels,
  createImageShader,
  drawRasterImage,
  fillBounds,
  runInScope,
} from '../skia';
import {solveToneOffsets} from './membrane';
import {findSourceOffset} from './source-search';

/**
 * A region to heal, in the coordinates of its layer. `drawShape(canvas)` covers it. The task
 * `sampleImage({scale, pixelBounds, offset})` returns the pixels at `offset` from there, or null.
 * @typedef {{bounds: Bounds, drawShape: Function, sampleImage: Function}} HealedRegion
 */

// Tone varies smoothly, so it is solved on a grid with at most this many cells.
const TONE_CELL_COUNT = 3000;
const SEARCH_CELL_COUNT = 9000;
const MAX_PIXEL_COUNT = 4e6;

const ADD_OFFSETS_SOURCE = `
uniform shader source;
uniform shader offsets;
uniform float range;
half4 main(float2 position) {
  float4 color = source.eval(position);
  float3 offset = (offsets.eval(position).rgb * 255 - 128) / 127 * range;
  return half4(clamp(color.rgb + offset * color.a, 0, color.a), color.a);
}`;

/** A task that returns the pixels around a region on a coarse grid, and the cells that it touches. */
function* sampleGrid(context, region, {margin, cellCount}) {
  const bounds = expandBounds(region.bounds, margin);
  const scale = Math.min(
    1,
    Math.sqrt(cellCount / (toRect(bounds).width * toRect(bounds).height)),
  );
  const pixelBounds = expandBounds(
    roundBoundsOut(scaleBounds(bounds, scale)),
    3,
  );
  const {x, y, width, height} = toRect(pixelBounds);
  const shapeImage = drawRasterImage(
    context.graphics,
    {width, height},
    (canvas) => {
      canvas.translate(-x, -y);
      canvas.scale(scale, scale);
      region.drawShape(canvas);
    },
  );
  const shape = takeSampledPixels(shapeImage, pixelBounds);
  const isCovered = new Uint8Array(width * height).map((value, index) =>
    Number(shape[4 * index + 3] > 0),
  );
  const pixels = takeSampledPixels(
    yield* region.sampleImage({scale, pixelBounds}),
    pixelBounds,
  );
  return {scale, pixelBounds, width, height, pixels, isCovered};
}

/** A task that finds where to take the texture of a HealedRegion that is `thickness` wide. */
export function* findHealOffset(context, region, thickness) {
  const maxDistance = 2.4 * thickness;
  const grid = yield* sampleGrid(context, region, {
    margin: maxDistance,
    cellCount: SEARCH_CELL_COUNT,
  });
  const {x, y} = yield* findSourceOffset(grid, maxDistance * grid.scale);
  return {x: Math.round(x / grid.scale), y: Math.round(y / grid.scale)};
}

function encodeOffsets(channels) {
  const range = channels.reduce(
    (max, values) =>
      values.reduce(
        (channelMax, value) => Math.max(channelMax, Math.abs(value)),
        max,
      ),
    1,
  );
  const pixels = new Uint8Array(4 * channels[0].length).fill(255);
  channels.forEach((values, channel) =>
    values.forEach((value, index) => {
      pixels[4 * index + channel] = Math.round(128 + (127 * value) / range);
    }),
  );
  return {pixels, range: range / 255};
}

/**
 * A task that returns `{image, scale, pixelBounds}`: the texture at `offset` from a HealedRegion,
 * with the tone of the region's surroundings. `drawAlpha(canvas)` limits the image.
 */
export function* healRegion(context, region, {offset, drawAlpha}) {
  const {Skia, graphics} = context;
  const grid = yield* sampleGrid(context, region, {
    margin: 0,
    cellCount: TONE_CELL_COUNT,
  });
  const source = takeSampledPixels(
    yield* region.sampleImage({
      scale: grid.scale,
      pixelBounds: grid.pixelBounds,
      offset,
    }),
    grid.pixelBounds,
  );
  const {pixels, range} = encodeOffsets(
    yield* solveToneOffsets({...grid, target: grid.pixels, source}),
  );

  const {scale, pixelBounds} = fitPixelGrid(region.bounds, MAX_PIXEL_COUNT);
  const {x, y, width, height} = toRect(pixelBounds);
  const texture = yield* region.sampleImage({scale, pixelBounds, offset});
  const gridMatrix = multiplyMatrices(
    createTranslation(-x, -y),
    createScale(scale / grid.scale),
    createTranslation(grid.pixelBounds.minX, grid.pixelBounds.minY),
  );
  const image = drawRasterImage(graphics, {width, height}, (canvas) =>
    runInScope((scope) => {
      if (!texture) return;
      const offsetImage = scope.add(
        createImageFromPixels(Skia, {...grid, pixels}),
      );
      const shader = context
        .getRuntimeEffect('heal', () => ADD_OFFSETS_SOURCE)
        .makeShaderWithChildren(
          [range],
          [
            scope.add(
              createImageShader(Skia, scope.add(texture), {
                matrix: IDENTITY_MATRIX,
              }),
            ),
            scope.add(
              createImageShader(Skia, offsetImage, {matrix: gridMatrix}),
            ),
          ],
        );
      fillBounds(Skia, canvas, createBounds(0, 0, width, height), {
        shader: scope.add(shader),
      });
      if (!drawAlpha) return;
      const saveCount = beginLayer(Skia, canvas, null, {
        blendMode: BlendMode.DstIn,
      });
      canvas.translate(-x, -y);
      canvas.scale(scale, scale);
      drawAlpha(canvas);
      canvas.restoreToCount(saveCount);
    }),
  );
  return {image, scale, pixelBounds};
}
