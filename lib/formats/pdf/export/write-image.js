import {
  IDENTITY_MATRIX,
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  orientImage,
  roundBoundsOut,
  toRect,
} from '../../../geometry';
import {decodeImageAsset, resampleImage} from '../../../render';
import {hasSignature} from '../../../runtime';
import {readJpegFrame} from '../../raster/jpeg-metadata';

import {
  addJpegImage,
  addPngImage,
  addRgbImage,
  addSoftMask,
  placeImage,
  takeBitmap,
} from './image-objects';

// An image is downsampled only above this multiple of the target resolution, where it pays.
const DOWNSAMPLING_THRESHOLD = 1.5;
// In print, a JPEG that shows at least this much of its area is copied without decoding it.
const MIN_UNCROPPED_AREA_RATIO = 0.5;

async function addInkImage(asset, exporter) {
  const {context, writer} = exporter;
  const inkAsset = context.document.assets.get(asset.inkAssetId);
  const entries = {
    ColorSpace: '/DeviceCMYK',
    SMask: asset.hasAlpha
      ? await addSoftMask(
          takeBitmap(await decodeImageAsset(context, asset)),
          exporter,
        )
      : null,
  };
  const addEncodedImage =
    inkAsset.format === 'jpeg' ? addJpegImage : addPngImage;
  return placeImage(
    addEncodedImage(
      writer,
      await context.assetStore.readBytes(inkAsset),
      entries,
    ),
    IDENTITY_MATRIX,
  );
}

/** Resolves to the operators of a JPEG asset as it is stored, or to null if PDF cannot hold it so. */
async function copyJpegImage(asset, {context, writer, colors, options}) {
  const {document, assetStore} = context;
  const profileAsset = document.assets.get(asset.profileAssetId);
  if (asset.format !== 'jpeg' || (profileAsset && !options.isPrint))
    return null;
  const bytes = await assetStore.readBytes(asset);
  const frame = hasSignature(bytes, '\xff\xd8') && readJpegFrame(bytes);
  if (!frame || ![1, 3].includes(frame.channelCount)) return null;
  const isGray = frame.channelCount === 1;
  const profileBytes =
    profileAsset && (await assetStore.readBytes(profileAsset));
  if (profileBytes && !hasSignature(profileBytes, isGray ? 'GRAY' : 'RGB ', 16))
    return null;
  const getDefaultSpace = () =>
    isGray ? {value: '/DeviceGray'} : colors.getSrgbSpace();
  const space = profileBytes
    ? colors.getProfileSpace(
        profileAsset.id,
        frame.channelCount,
        () => profileBytes,
      )
    : getDefaultSpace();
  return placeImage(
    addJpegImage(writer, bytes, {ColorSpace: space.value}),
    orientImage(frame, frame.orientation).matrix,
  );
}

/** Returns `image` under `matrix`, and disposes it. It is halved first, because linear filtering skips pixels below that. */
function reduceImage(graphics, image, {matrix, width, height}) {
  const needsHalving = Math.max(matrix[0], matrix[3]) < 0.5;
  const step = needsHalving
    ? {
        matrix: createScale(0.5),
        width: Math.ceil(image.width() / 2),
        height: Math.ceil(image.height() / 2),
      }
    : {matrix, width, height};
  const result = resampleImage(graphics, image, step);
  image.dispose();
  return needsHalving
    ? reduceImage(graphics, result, {
        matrix: multiplyMatrices(matrix, createScale(2)),
        width,
        height,
      })
    : result;
}

async function addResampledImage(asset, {crop, width, height}, exporter) {
  const {context} = exporter;
  const matrix = multiplyMatrices(
    createScale(width / crop.width, height / crop.height),
    createTranslation(-crop.x, -crop.y),
  );
  const image = reduceImage(
    context.graphics,
    await decodeImageAsset(context, asset),
    {matrix, width, height},
  );
  const pdfImage = await addRgbImage(takeBitmap(image), exporter, {
    isFromJpeg: asset.format === 'jpeg',
  });
  return placeImage(pdfImage, invertMatrix(matrix));
}

/** Returns the factor by which to scale an image whose pixels `matrix` maps to the page. */
function getReduction([a, b, c, d], {context, options}) {
  const ppi =
    context.document.dpi / Math.max(Math.hypot(a, b), Math.hypot(c, d));
  return options.isPrint || ppi <= DOWNSAMPLING_THRESHOLD * options.imagePpi
    ? 1
    : options.imagePpi / ppi;
}

/**
 * Resolves to the operators that draw an image asset with one unit per pixel. `bounds` is the part
 * that can be seen, and `matrix` maps its pixels to the page.
 */
export function writeImageAsset(assetId, {matrix, bounds}, exporter) {
  const {context, options} = exporter;
  const asset = context.document.assets.get(assetId);
  const visibleBounds = intersectBounds(
    roundBoundsOut(expandBounds(bounds, 1)),
    createBounds(0, 0, asset.width, asset.height),
  );
  const crop = visibleBounds && toRect(visibleBounds);
  const areaRatio = crop
    ? (crop.width * crop.height) / (asset.width * asset.height)
    : 0;
  if (areaRatio === 0) return '';
  if (options.isPrint && asset.inkAssetId)
    return exporter.writeOnce(assetId, () => addInkImage(asset, exporter));

  const reduction = getReduction(matrix, exporter);
  const [width, height] = [crop.width, crop.height].map((size) =>
    Math.max(1, Math.round(size * reduction)),
  );
  const isWhole =
    reduction === 1 &&
    areaRatio >= (options.isPrint ? MIN_UNCROPPED_AREA_RATIO : 1);
  const writeCopy = () =>
    exporter.writeOnce(assetId, () => copyJpegImage(asset, exporter));
  return exporter.writeOnce(
    [assetId, ...Object.values(crop), width].join(),
    async () =>
      (isWhole && (await writeCopy())) ||
      addResampledImage(asset, {crop, width, height}, exporter),
  );
}
