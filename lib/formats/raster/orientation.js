import {orientImage} from '../../geometry';

/** A task that returns `{width, height, samples}` of an image with 4 bytes per pixel, turned upright. */
export function* turnUpright({width, height, samples}, orientation) {
  if (orientation === 1) return {width, height, samples};
  const {
    matrix: [a, b, c, d, e, f],
    ...size
  } = orientImage({width, height}, orientation);
  const source = new Int32Array(samples.buffer);
  const target = new Int32Array(source.length);
  for (let y = 0.5, index = 0; y < height; y += 1) {
    for (let x = 0.5; x < width; x += 1, index += 1) {
      target[(b * x + d * y + f - 0.5) * size.width + a * x + c * y + e - 0.5] =
        source[index];
    }
    yield;
  }
  return {...size, samples: new Uint8Array(target.buffer)};
}
