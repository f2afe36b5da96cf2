import {decodeChunks} from '../../../codecs/raw/sensor-samples';
import {TAGS} from '../../../codecs/tiff/directory';
import {CorruptFileError, UserError} from '../../../runtime';
import {JPEG_COMPRESSION, decodeTiffChunk} from './decode-chunk';

const PHOTOMETRICS = {whiteIsZero: 0, palette: 3, yCbCr: 6, signedLab: 8};
const SPACES = {
  0: 'gray',
  1: 'gray',
  2: 'rgb',
  3: 'gray',
  5: 'cmyk',
  6: 'rgb',
  8: 'lab',
  9: 'lab',
};
const CHANNEL_COUNTS = {gray: 1, rgb: 3, lab: 3, cmyk: 4};
const EXTRA_SAMPLES = {premultipliedAlpha: 1, straightAlpha: 2};

/** A task that calls `visitPixel(offset, pixelIndex)` for each pixel of interleaved samples. */
function* forEachPixel(samples, stride, visitPixel) {
  for (
    let offset = 0, index = 0;
    offset < samples.length;
    offset += stride, index += 1
  ) {
    visitPixel(offset, index);
    if (index % 4096 === 0) yield;
  }
}

function* applyPalette(indexes, colorMap, hasAlpha) {
  const colorCount = colorMap.length / 3;
  // Some programs write 8-bit values into the 16-bit table.
  const shift = colorMap.some((value) => value > 255) ? 8 : 0;
  const [stride, targetStride] = hasAlpha ? [2, 4] : [1, 3];
  const samples = new Uint8Array((indexes.length / stride) * targetStride);
  yield* forEachPixel(indexes, stride, (offset, pixelIndex) => {
    for (let channel = 0; channel < 3; channel += 1)
      samples[pixelIndex * targetStride + channel] =
        colorMap[channel * colorCount + indexes[offset]] >> shift;
    if (hasAlpha)
      samples[pixelIndex * targetStride + 3] =
        (255 * indexes[offset + 1]) / (colorCount - 1);
  });
  return samples;
}

/** A task that returns `{space, samples, hasAlpha}` for storeSampledImage. `options` go to decodeChunks. */
export function* readTiffSamples(directory, layout, options) {
  const {width, height, samplesPerPixel, compression} = layout;
  const photometric =
    directory.getNumber(TAGS.photometric) ?? (samplesPerPixel < 3 ? 1 : 2);
  const space = SPACES[photometric];
  if (
    !space ||
    (photometric === PHOTOMETRICS.yCbCr && compression !== JPEG_COMPRESSION)
  ) {
    throw new UserError(
      'This TIFF uses a color mode that Deckle cannot open. Save it as RGB, CMYK, Lab or grayscale.',
    );
  }
  const colorCount = CHANNEL_COUNTS[space];
  if (samplesPerPixel < colorCount)
    throw new CorruptFileError(
      `${space} TIFF has ${samplesPerPixel} samples a pixel`,
    );
  const extraSample =
    samplesPerPixel > colorCount &&
    (directory.getNumber(TAGS.extraSamples) ?? EXTRA_SAMPLES.straightAlpha);
  const hasAlpha = Object.values(EXTRA_SAMPLES).includes(extraSample);
  const stride = colorCount + Number(hasAlpha);
  const isIndexed = photometric === PHOTOMETRICS.palette;

  const samples = new (isIndexed ? Uint16Array : Uint8Array)(
    width * height * stride,
  );
  yield* decodeChunks(
    samples,
    {...layout, samplesPerPixel: stride},
    decodeTiffChunk,
    {...layout, ...options, directory, isIndexed},
  );
  if (isIndexed)
    return {
      space: 'rgb',
      hasAlpha,
      samples: yield* applyPalette(
        samples,
        directory.getNumbers(TAGS.colorMap),
        hasAlpha,
      ),
    };

  if (extraSample === EXTRA_SAMPLES.premultipliedAlpha) {
    yield* forEachPixel(samples, stride, (offset) => {
      const alpha = samples[offset + colorCount];
      for (
        let index = offset;
        alpha > 0 && alpha < 255 && index < offset + colorCount;
        index += 1
      ) {
        samples[index] = Math.min(
          255,
          Math.round((samples[index] * 255) / alpha),
        );
      }
    });
  }
  if (photometric === PHOTOMETRICS.whiteIsZero) {
    yield* forEachPixel(samples, stride, (offset) => {
      samples[offset] ^= 255;
    });
  }
  if (photometric === PHOTOMETRICS.signedLab) {
    yield* forEachPixel(samples, stride, (offset) => {
      samples[offset + 1] ^= 128;
      samples[offset + 2] ^= 128;
    });
  }
  return {space, hasAlpha, samples};
}
