import {createRange} from '../../../../runtime';
import {forEachPixelRange} from '../../../common/pixel-ranges';
import {normalizeLabComponent} from '../color/color-spaces';

const MAX_CACHED_COLOR_COUNT = 2 ** 18;

/** Returns the space in which an image of `space` is stored. */
export function getStoredSpace(space) {
  return space.sampleSpace ? space : getStoredSpace(space.base);
}

/** Returns the 8-bit samples of a color, in the stored space. */
export function convertToLevels(space, components) {
  if (!space.sampleSpace)
    return convertToLevels(space.base, space.toBase(components));
  const ratios =
    space.sampleSpace === 'lab'
      ? components.map(normalizeLabComponent)
      : components;
  return Uint8ClampedArray.from(ratios, (ratio) => 255 * ratio);
}

/** Returns the components of the stored `values` of a pixel. */
export function decodeValues({decode, maxValue}, values) {
  return values.map(
    (value, channel) =>
      decode[2 * channel] +
      (value * (decode[2 * channel + 1] - decode[2 * channel])) / maxValue,
  );
}

/** A task that fills each output channel from its own table. A single input channel serves them all. */
function* applyTables(samples, inputCount, tables) {
  const outputCount = tables.length;
  if (
    inputCount === outputCount &&
    tables.every((table) => table.every((level, value) => level === value))
  )
    return samples;
  const output = new Uint8Array((samples.length / inputCount) * outputCount);
  yield* forEachPixelRange(samples.length / inputCount, (start, end) =>
    tables.forEach((table, channel) => {
      const inputChannel = channel % inputCount;
      for (let index = start; index < end; index += 1)
        output[index * outputCount + channel] =
          table[samples[index * inputCount + inputChannel]];
    }),
  );
  return output;
}

function* convertEachPixel(samples, {inputCount, outputCount}, convertPixel) {
  const cache = new Map();
  const output = new Uint8Array((samples.length / inputCount) * outputCount);
  for (let index = 0; index * inputCount < samples.length; index += 1) {
    let key = '';
    for (let channel = 0; channel < inputCount; channel += 1)
      key += String.fromCharCode(samples[index * inputCount + channel]);
    if (!cache.has(key)) {
      if (cache.size === MAX_CACHED_COLOR_COUNT) cache.clear();
      cache.set(
        key,
        convertPixel([
          ...samples.subarray(index * inputCount, (index + 1) * inputCount),
        ]),
      );
    }
    output.set(cache.get(key), index * outputCount);
    if (index % 256 === 0) yield;
  }
  return output;
}

/** A task that converts unpacked samples with the `{space, decode, maxValue}` of `coding` to 8-bit samples in the stored space. */
export function* convertSamples(samples, coding) {
  const {space} = coding;
  const inputCount = space.initialComponents.length;
  const outputCount = getStoredSpace(space).initialComponents.length;
  const convertPixel = (values) =>
    convertToLevels(space, decodeValues(coding, values));
  if (inputCount > 1 && !space.sampleSpace)
    return yield* convertEachPixel(
      samples,
      {inputCount, outputCount},
      convertPixel,
    );
  const levels = createRange(0, coding.maxValue + 1).map((value) =>
    convertPixel(new Array(inputCount).fill(value)),
  );
  const tables = createRange(0, outputCount).map((channel) =>
    Uint8Array.from(levels, (pixel) => pixel[channel]),
  );
  return yield* applyTables(samples, inputCount, tables);
}

/** A task that returns the alpha of an image whose pixels are transparent within `ranges`, a minimum and maximum for each channel. */
export function* createColorKeyAlpha(samples, ranges, channelCount) {
  const alpha = new Uint8Array(samples.length / channelCount);
  yield* forEachPixelRange(alpha.length, (start, end) => {
    for (let channel = 0; channel < channelCount; channel += 1) {
      const [min, max] = ranges.slice(2 * channel);
      for (let index = start; index < end; index += 1) {
        const value = samples[index * channelCount + channel];
        if (value < min || value > max) alpha[index] = 255;
      }
    }
  });
  return alpha;
}

/** A task that adds `alpha` as the last channel. `matteLevels` is a color that the samples were blended with. */
export function* appendAlpha(samples, alpha, matteLevels) {
  const channelCount = samples.length / alpha.length;
  const stride = channelCount + 1;
  const output = new Uint8ClampedArray(alpha.length * stride);
  yield* forEachPixelRange(alpha.length, (start, end) => {
    for (let channel = 0; channel < channelCount; channel += 1) {
      const matte = matteLevels?.[channel];
      for (let index = start; index < end; index += 1) {
        const value = samples[index * channelCount + channel];
        output[index * stride + channel] = matteLevels
          ? matte + ((value - matte) * 255) / alpha[index]
          : value;
      }
    }
    for (let index = start; index < end; index += 1)
      output[index * stride + channelCount] = alpha[index];
  });
  return new Uint8Array(output.buffer);
}

/** Repeats each pixel of a sampled image `factor` times along both axes. */
export function enlargePixels(image, factor) {
  const {samples, width, height} = image;
  const channelCount = samples.length / (width * height);
  const rowLength = width * factor * channelCount;
  const output = new Uint8Array(rowLength * height * factor);
  for (let y = 0; y < height; y += 1) {
    const rowStart = y * factor * rowLength;
    for (let x = 0; x < width; x += 1) {
      const start = (y * width + x) * channelCount;
      const pixel = samples.subarray(start, start + channelCount);
      for (let copy = 0; copy < factor; copy += 1)
        output.set(pixel, rowStart + (x * factor + copy) * channelCount);
    }
    for (let copy = 1; copy < factor; copy += 1)
      output.copyWithin(
        rowStart + copy * rowLength,
        rowStart,
        rowStart + rowLength,
      );
  }
  return {
    ...image,
    samples: output,
    width: width * factor,
    height: height * factor,
  };
}
