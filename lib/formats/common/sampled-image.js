import {
  GRAY_PROFILE,
  LAB_PROFILE,
  createColorTransform,
  loadBundledProfile,
} from '../../color';
import {assertImageSize} from '../../document';
import {
  convertPixelsToSrgb,
  createImageFromPixels,
  needsStoredPyramid,
  prepareImageAsset,
} from '../../render';
import {CorruptFileError, createRange, runTask} from '../../runtime';
import {isSrgbEquivalent, readEmbeddedProfile} from './embedded-profile';
import {forEachPixelRange} from './pixel-ranges';

export const COLOR_CHANNEL_COUNTS = {gray: 1, rgb: 3, lab: 3, cmyk: 4};
const INK_PROBE_COUNT = 4999;

function getChannelCount({space, hasAlpha}) {
  return COLOR_CHANNEL_COUNTS[space] + (hasAlpha ? 1 : 0);
}

/** Returns the percentage of ink that the darkest half percent of a CMYK image reaches, from a sample of its pixels. */
function measureInkCoverage(image) {
  const {width, height, samples} = image;
  const probeCount = Math.min(width * height, INK_PROBE_COUNT);
  const sums = Uint16Array.from(createRange(0, probeCount), (probe) => {
    const offset =
      Math.floor((probe * width * height) / probeCount) *
      getChannelCount(image);
    return (
      samples[offset] +
      samples[offset + 1] +
      samples[offset + 2] +
      samples[offset + 3]
    );
  });
  return Math.floor(sums.sort()[Math.floor(0.995 * probeCount)] / 2.55);
}

/** A task that returns the first four channels of each pixel. A missing fourth is 255. */
function* packPixels(image) {
  const {width, height, samples} = image;
  const stride = getChannelCount(image);
  if (stride === 4)
    return new Uint8Array(samples.subarray(0, 4 * width * height));
  const words = new Int32Array(width * height);
  yield* forEachPixelRange(words.length, (start, end) => {
    for (let index = start; index < end; index += 1) {
      const offset = index * stride;
      words[index] =
        samples[offset] |
        (samples[offset + 1] << 8) |
        (samples[offset + 2] << 16) |
        ((stride === 3 ? 255 : samples[offset + 3]) << 24);
    }
  });
  return new Uint8Array(words.buffer);
}

function* convertGraySamples({width, height, samples, hasAlpha}, profile) {
  const convert = createColorTransform(profile ?? GRAY_PROFILE, GRAY_PROFILE);
  const colors = Int32Array.from(
    createRange(0, 256),
    (level) => Math.round(255 * convert([level / 255])[0]) * 0x010101,
  );
  const words = new Int32Array(width * height);
  yield* forEachPixelRange(words.length, (start, end) => {
    for (let index = start; index < end; index += 1) {
      words[index] = hasAlpha
        ? colors[samples[2 * index]] | (samples[2 * index + 1] << 24)
        : colors[samples[index]] | 0xff000000;
    }
  });
  return new Uint8Array(words.buffer);
}

function copyCmykAlpha(samples, pixels) {
  return forEachPixelRange(pixels.length / 4, (start, end) => {
    for (let index = start; index < end; index += 1) {
      pixels[4 * index + 3] = samples[5 * index + 4];
    }
  });
}

async function getSourceProfile(services, {space, profileBytes, pressProfile}) {
  if (space === 'lab') return LAB_PROFILE;
  const profile = readEmbeddedProfile(profileBytes, space);
  if (space !== 'cmyk')
    return profile && !isSrgbEquivalent(profile) ? profile : null;
  return (
    profile ?? pressProfile ?? loadBundledProfile(services.loadBundledAsset)
  );
}

/** Resolves to the straight sRGB and alpha bytes of a sampled image. See storeSampledImage. */
export async function convertSampledImage({services, signal}, image) {
  const {width, height, space, samples, hasAlpha} = image;
  assertImageSize(width, height);
  const sampleCount = width * height * getChannelCount(image);
  if (!(sampleCount > 0 && samples.length >= sampleCount)) {
    throw new CorruptFileError(
      `${space} image of ${width} × ${height} pixels has ${samples.length} samples`,
    );
  }
  const profile = await getSourceProfile(services, image);
  if (space === 'gray')
    return runTask(convertGraySamples(image, profile), signal);
  const pixels = await runTask(packPixels(image), signal);
  if (profile)
    await runTask(
      convertPixelsToSrgb(services.graphics, pixels, profile),
      signal,
    );
  if (space === 'cmyk' && hasAlpha)
    await runTask(copyCmykAlpha(samples, pixels), signal);
  return pixels;
}

function writePixels({services, assetStore}, {width, height}, pixels, fields) {
  const image = createImageFromPixels(services.graphics.Skia, {
    pixels,
    width,
    height,
  });
  return assetStore.writeImage(image, fields).finally(() => image.dispose());
}

/**
 * Stores decoded samples as an sRGB image asset, and resolves to `{asset, assets}`: the image, and
 * every record to add to the document.
 * @param {object} image
 * @param {'rgb' | 'gray' | 'cmyk' | 'lab'} image.space
 * @param {Uint8Array} image.samples Interleaved, with straight alpha last if `hasAlpha`. CMYK 0 is no ink, and Lab's a and b are offset by 128.
 * @param {Uint8Array} [image.profileBytes] Pass one array for all images with that profile, so that its table is baked once.
 * @param {ColorProfile} [image.pressProfile] For CMYK without `profileBytes`. The default is the default press profile.
 * @param {Asset} [image.inkAsset] A stored CMYK JPEG that already holds the ink values.
 */
export async function storeSampledImage(environment, image) {
  const {services, assetStore, signal, defersPyramid} = environment;
  let asset = await writePixels(
    environment,
    image,
    await convertSampledImage(environment, image),
  );
  if (!defersPyramid && needsStoredPyramid(asset))
    await prepareImageAsset({...services, assetStore}, asset, {signal});
  if (image.space !== 'cmyk') return {asset, assets: [asset]};

  const inkAsset =
    image.inkAsset ??
    (await writePixels(
      environment,
      image,
      await runTask(packPixels(image), signal),
      {format: 'inks'},
    ));
  asset = {
    ...asset,
    inkAssetId: inkAsset.id,
    inkCoverage: measureInkCoverage(image),
    hasAlpha: Boolean(image.hasAlpha),
  };
  return {asset, assets: [asset, inkAsset]};
}
