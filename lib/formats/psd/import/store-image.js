import {createPixelLayer} from '../../../document';
import {createBounds, createTranslation, toRect} from '../../../geometry';
import {runTask} from '../../../runtime';
import {createLayerNode} from '../../common/layer-nodes';
import {forEachPixelRange} from '../../common/pixel-ranges';
import {storeSampledImage} from '../../common/sampled-image';
import {createRowReader} from './channels';

/** Four channels are the common case, and one word per pixel is much faster without a JIT. */
function interleaveWords([first, second, third, fourth], output, inversion) {
  const width = first.length;
  const words = new Int32Array(output.buffer, output.byteOffset, width);
  for (let x = 0; x < width; x += 1) {
    words[x] =
      (first[x] | (second[x] << 8) | (third[x] << 16) | (fourth[x] << 24)) ^
      inversion;
  }
}

function interleaveBytes(rows, output, inversion) {
  const stride = rows.length;
  rows.forEach((row, channel) => {
    const mask = channel < 4 ? inversion : 0;
    const width = row.length;
    for (let x = 0; x < width; x += 1)
      output[x * stride + channel] = row[x] ^ mask;
  });
}

/** A task that returns `{samples, hasAlpha}` of a PlanarImage, as storeSampledImage takes them. */
export function* decodeSamples(
  {bounds, space, channels, hasAlpha, isMask},
  onRow = () => {},
) {
  const {width, height} = toRect(bounds);
  const colorCount = isMask ? 0 : channels.length - Number(hasAlpha);
  const readers = channels.map((channel, index) =>
    createRowReader(channel, {isColor: index < colorCount}),
  );
  const addsAlpha = readers.length === 3;
  const opaqueRow = new Uint8Array(width).fill(255);
  if (addsAlpha) readers.push(() => opaqueRow);
  const rowByteSize = width * readers.length;
  const samples = new Uint8Array(rowByteSize * height);
  const interleaveRows =
    readers.length === 4 ? interleaveWords : interleaveBytes;
  // The file stores 0 for full ink.
  const inversion = space === 'cmyk' ? ~0 : 0;
  for (let y = 0; y < height; y += 1) {
    interleaveRows(
      readers.map((readRow) => readRow()),
      samples.subarray(y * rowByteSize),
      inversion,
    );
    onRow();
    yield;
  }
  return {samples, hasAlpha: hasAlpha || addsAlpha};
}

/** A task that returns the sampled RGBA image of the palette indexes in `samples`. */
function* applyPalette(
  {palette, imageResources: {transparencyIndex}},
  {samples},
) {
  const colors = Int32Array.from(
    palette,
    ({r, g, b}, index) =>
      r | (g << 8) | (b << 16) | (index === transparencyIndex ? 0 : 255 << 24),
  );
  const words = new Int32Array(samples.length);
  yield* forEachPixelRange(words.length, (start, end) => {
    for (let index = start; index < end; index += 1)
      words[index] = colors[samples[index]];
  });
  return {space: 'rgb', samples: new Uint8Array(words.buffer), hasAlpha: true};
}

/** Decodes a PlanarImage into an asset of the document. Resolves to `{assetId, transform}`, which positions it on the page. */
export async function storePlanarImage(conversion, image) {
  const {psd, document, signal, profileBytes, colorTransforms} = conversion;
  const {x, y, width, height} = toRect(image.bounds);
  const decodedImage = await runTask(
    decodeSamples(image, () => conversion.advanceProgress(width)),
    signal,
  );
  const {asset, assets} = await storeSampledImage(conversion, {
    width,
    height,
    space: image.space,
    profileBytes: image.isMask ? null : profileBytes,
    pressProfile: colorTransforms.pressProfile,
    ...(psd.palette
      ? await runTask(applyPalette(psd, decodedImage), signal)
      : decodedImage),
  });
  assets.forEach((record) => document.assets.set(record.id, record));
  return {assetId: asset.id, transform: createTranslation(x, y)};
}

/** Resolves to the LayerNode of a pixel layer that shows a PlanarImage. For null, the layer is empty. */
export async function storePixelNode(conversion, image) {
  if (!image) return createLayerNode(createPixelLayer());
  const {width, height} = toRect(image.bounds);
  const {assetId, transform} = await storePlanarImage(conversion, image);
  return createLayerNode(createPixelLayer({baseAssetId: assetId, transform}), {
    bounds: createBounds(0, 0, width, height),
  });
}
