import {createBounds} from '../geometry';
import {renderSpreadImage} from './render-image';
import {readImagePixels} from './skia';

const SAMPLED_SIZE = 160;
const BIN_COUNT = 64;

/**
 * Resolves to `{red, green, blue, rgb}`, each with 64 heights from 0 to 1. `rgb` is luminosity.
 * `options` are those of renderSpreadImage.
 */
export async function computeHistogram(context, spread, options) {
  const image = await renderSpreadImage(context, {
    ...options,
    spread,
    bounds: createBounds(0, 0, spread.width, spread.height),
    scale: Math.min(1, SAMPLED_SIZE / Math.max(spread.width, spread.height)),
  });
  const pixels = readImagePixels(image);
  image.dispose();
  const [red, green, blue, rgb] = [0, 1, 2, 3].map(() =>
    new Array(BIN_COUNT).fill(0),
  );
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    red[pixels[offset] >> 2] += alpha;
    green[pixels[offset + 1] >> 2] += alpha;
    blue[pixels[offset + 2] >> 2] += alpha;
    rgb[
      (77 * pixels[offset] +
        151 * pixels[offset + 1] +
        28 * pixels[offset + 2]) >>
        10
    ] += alpha;
  }
  // Clipped pixels pile up in the two end bins, which would flatten all others.
  const peak = Math.max(
    1,
    ...[red, green, blue].flatMap((counts) => counts.slice(1, -1)),
  );
  return Object.fromEntries(
    Object.entries({red, green, blue, rgb}).map(([name, counts]) => [
      name,
      counts.map((count) => Math.min(1, count / peak)),
    ]),
  );
}
