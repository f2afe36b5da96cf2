import {createImageLayer} from '../../../../document';
import {createBounds, multiplyMatrices} from '../../../../geometry';
import {needsStoredPyramid, prepareImageAsset} from '../../../../render';
import {
  areArraysEqual,
  concatenateBytes,
  waitForResult,
} from '../../../../runtime';
import {
  readJpegMetadata,
  removeJpegMetadata,
} from '../../../raster/jpeg-metadata';
import {
  isSrgbEquivalent,
  readEmbeddedProfile,
} from '../../../common/embedded-profile';
import {attachMask, createLayerNode} from '../../../common/layer-nodes';
import {storeSampledImage} from '../../../common/sampled-image';
import {REPORT_MESSAGES} from '../messages';
import {enlargePixels} from './convert-samples';
import {decodeRaster} from './decode-samples';
import {writePalettePng} from './palette-png';
import {
  getSampleCoding,
  readEncodedImage,
  readSampledImage,
} from './read-image';

const JPEG_END_MARKER = [0xff, 0xd9];
// Viewers show the pixels of a coarse image, such as a QR code, as sharp squares.
const MAX_COARSE_IMAGE_PPI = 50;
const ENLARGED_IMAGE_PPI = 200;
const MAX_ENLARGED_IMAGE_SIZE = 768;

function* storeProfile(importer, bytes, label) {
  const asset = yield* waitForResult(
    importer.assetStore.writeBytes(bytes, {format: 'icc', label}),
  );
  importer.document.assets.set(asset.id, asset);
  return asset;
}

/** Returns whether a JPEG means the same as a file of its own. */
function isPlainJpeg(encodedImage) {
  const {stream, jpegFrame} = encodedImage;
  if (
    !jpegFrame ||
    stream.getNumbers('Mask') ||
    stream.getStream('SMask')?.get('Matte')
  )
    return false;
  const {space, decode} = getSampleCoding(encodedImage, jpegFrame);
  return (
    ['gray', 'rgb', 'cmyk'].includes(space.sampleSpace) &&
    areArraysEqual(decode, space.ranges)
  );
}

/** A PDF ignores the orientation and profile inside a JPEG, so metadata that would change its look is removed. */
function getJpegFileBytes({bytes, jpegFrame, layout}) {
  const hasEndMarker =
    bytes[bytes.lastIndexOf(JPEG_END_MARKER[0]) + 1] === JPEG_END_MARKER[1];
  const fileBytes = hasEndMarker
    ? bytes
    : concatenateBytes([bytes, JPEG_END_MARKER]);
  const profile = readEmbeddedProfile(
    readJpegMetadata(fileBytes).profileBytes,
    layout.space.sampleSpace,
  );
  const changesColors =
    profile &&
    profile.space !== 'cmyk' &&
    !layout.space.profileBytes &&
    !isSrgbEquivalent(profile);
  return changesColors || jpegFrame.orientation !== 1
    ? concatenateBytes(removeJpegMetadata(fileBytes))
    : fileBytes;
}

function* storeJpeg(importer, encodedImage) {
  const {services, assetStore, document, signal} = importer;
  const {sampleSpace, profileBytes} = encodedImage.layout.space;
  const bytes = getJpegFileBytes(encodedImage);
  const writeFile = () =>
    importer.writeAssets(
      waitForResult(assetStore.writeBytes(bytes, {format: 'jpeg'})),
    );
  if (sampleSpace === 'cmyk') {
    const image = yield* readSampledImage(importer, encodedImage);
    const inkAsset = yield* writeFile();
    return yield* importer.writeAssets(
      waitForResult(storeSampledImage(importer, {...image, inkAsset})),
    );
  }
  const fileAsset = yield* writeFile();
  if (profileBytes) {
    const {description} = readEmbeddedProfile(profileBytes, sampleSpace);
    fileAsset.profileAssetId = (yield* importer.writeAssets(
      importer.readOnce(storeProfile, profileBytes, description),
    )).id;
    fileAsset.profileRanges = readJpegMetadata(bytes).profileRanges;
  }
  const asset = yield* importer.writeAssets(
    waitForResult(
      prepareImageAsset({...services, assetStore, document}, fileAsset, {
        signal,
      }),
    ),
  );
  return {asset, assets: [asset]};
}

function getEnlargementFactor({stream, layout: {width, height}}, matrix, dpi) {
  const ppi =
    dpi *
    Math.min(
      width / Math.hypot(matrix[0], matrix[1]),
      height / Math.hypot(matrix[2], matrix[3]),
    );
  if (
    stream.get('Interpolate') === true ||
    ppi > MAX_COARSE_IMAGE_PPI ||
    width * height === 1
  )
    return 1;
  return Math.floor(
    Math.min(
      ENLARGED_IMAGE_PPI / ppi,
      MAX_ENLARGED_IMAGE_SIZE / Math.max(width, height),
    ),
  );
}

/** Returns whether an image has at most 16 gray or RGB colors, as a scanned page does. */
function hasSmallPalette({stream, layout: {bitDepth, space}, imageFilter}) {
  const colorSpace = space?.isIndexed ? space.base : space;
  return (
    bitDepth < 8 &&
    space?.initialComponents.length === 1 &&
    ['gray', 'rgb'].includes(colorSpace.sampleSpace) &&
    !['DCTDecode', 'JPXDecode'].includes(imageFilter?.name) &&
    !stream.getNumbers('Mask')
  );
}

function* storePaletteImage(importer, encodedImage) {
  const {services, assetStore, signal} = importer;
  const raster = yield* decodeRaster(encodedImage, encodedImage.layout);
  const bytes = yield* writePalettePng(
    raster,
    getSampleCoding(encodedImage, raster),
  );
  async function writeAsset() {
    const asset = await assetStore.writeBytes(bytes, {
      format: 'png',
      width: raster.width,
      height: raster.height,
    });
    if (needsStoredPyramid(asset))
      await prepareImageAsset({...services, assetStore}, asset, {signal});
    return {asset, assets: [asset]};
  }
  return yield* importer.writeAssets(waitForResult(writeAsset()));
}

function* storeSamples(importer, encodedImage, {mask, matrix}) {
  const isCoarse =
    getEnlargementFactor(encodedImage, matrix, importer.document.dpi) > 1;
  if (!mask && !isCoarse && hasSmallPalette(encodedImage))
    return yield* storePaletteImage(importer, encodedImage);
  const image = yield* readSampledImage(importer, encodedImage, mask);
  const factor = getEnlargementFactor(
    {...encodedImage, layout: image},
    matrix,
    importer.document.dpi,
  );
  return yield* importer.writeAssets(
    waitForResult(
      storeSampledImage(
        importer,
        factor > 1 ? enlargePixels(image, factor) : image,
      ),
    ),
  );
}

function* storeAsset(importer, encodedImage, options) {
  const {asset, assets} = isPlainJpeg(encodedImage)
    ? yield* storeJpeg(importer, encodedImage)
    : yield* storeSamples(importer, encodedImage, options);
  assets.forEach((record) => importer.document.assets.set(record.id, record));
  if (asset.inkAssetId) importer.document.colorMode = 'CMYK';
  return asset;
}

/** A task that returns `{asset, maskAsset}`. A mask becomes the alpha of the image where that changes neither of them. */
function* storeImage(importer, stream, {resources, matrix}) {
  const image = yield* readEncodedImage(importer, stream, resources);
  const {width, height, space} = image.layout;
  if (space?.hasSpotInks || space?.base?.hasSpotInks)
    importer.addReportEntry(REPORT_MESSAGES.spotImage);
  const maskStream = stream.getStream('SMask') ?? stream.getStream('Mask');
  const mask =
    maskStream && (yield* readEncodedImage(importer, maskStream, resources));
  const isMaskSeparate =
    mask &&
    (isPlainJpeg(image) ||
      mask.layout.width !== width ||
      mask.layout.height !== height ||
      mask.layout.stride !== 1);
  return isMaskSeparate
    ? {
        asset: yield* storeAsset(importer, image, {matrix}),
        maskAsset: yield* storeAsset(importer, mask, {matrix}),
      }
    : {asset: yield* storeAsset(importer, image, {mask, matrix})};
}

function createAssetNode({id, width, height}, matrix, name) {
  const transform = multiplyMatrices(matrix, [
    1 / width,
    0,
    0,
    -1 / height,
    0,
    1,
  ]);
  return createLayerNode(createImageLayer({assetId: id, name, transform}), {
    bounds: createBounds(0, 0, width, height),
  });
}

/** A task that returns the node of an image, which fills the unit square under `matrix`. Each image is stored once. */
export function* readImageNode({importer, resources}, stream, matrix) {
  const {asset, maskAsset} = yield* importer.readOnce(storeImage, stream, {
    resources,
    matrix,
  });
  const node = createAssetNode(asset, matrix, 'Image');
  if (!maskAsset) return node;
  attachMask(node, createAssetNode(maskAsset, matrix, 'Mask'), 'luminance');
  // A stencil shows the image where its samples are 0.
  node.mask.layer.maskSettings.isInverted = !stream.getStream('SMask');
  return node;
}
