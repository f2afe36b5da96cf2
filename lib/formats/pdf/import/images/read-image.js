import {assertImageSize} from '../../../../document';
import {CorruptFileError} from '../../../../runtime';
import {readJpegFrame} from '../../../raster/jpeg-metadata';
import {
  GRAY_SPACE,
  SPACES_BY_COMPONENT_COUNT,
  readColorSpace,
} from '../color/color-spaces';
import {decodeStream} from '../syntax/streams';
import {
  appendAlpha,
  convertSamples,
  convertToLevels,
  createColorKeyAlpha,
  getStoredSpace,
} from './convert-samples';
import {decodeRaster, getRowByteSize, unpackChannels} from './decode-samples';

const BIT_DEPTHS = [1, 2, 4, 8, 16];

/** A task that returns the declared `{width, height, bitDepth, stride, space}` of an image. A JPEG 2000 image can lack `space`. */
export function* readImageLayout(importer, dictionary, resources) {
  const [width, height] = [
    dictionary.getNumber('Width'),
    dictionary.getNumber('Height'),
  ];
  const isStencil = dictionary.get('ImageMask') === true;
  const bitDepth = isStencil
    ? 1
    : (dictionary.getNumber('BitsPerComponent') ?? 8);
  if (
    ![width, height].every((size) => Number.isInteger(size) && size > 0) ||
    !BIT_DEPTHS.includes(bitDepth)
  )
    throw new CorruptFileError(
      `image has ${width} × ${height} pixels of ${bitDepth} bits`,
    );
  assertImageSize(width, height);
  const spaceValue = isStencil ? 'DeviceGray' : dictionary.get('ColorSpace');
  const space =
    spaceValue && (yield* readColorSpace(importer, spaceValue, resources));
  return {
    width,
    height,
    bitDepth,
    space,
    stride: space?.initialComponents.length ?? 1,
  };
}

/** A task that returns `{stream, layout, bytes, imageFilter, jpegFrame}`: an image before its codec is applied. */
export function* readEncodedImage(importer, stream, resources) {
  const layout = yield* readImageLayout(importer, stream, resources);
  // A predictor adds one byte to each row.
  const data = yield* decodeStream(
    stream,
    (getRowByteSize(layout) + 1) * layout.height,
  );
  importer.countImageBytes(data.bytes.length);
  const jpegFrame =
    data.imageFilter?.name === 'DCTDecode' ? readJpegFrame(data.bytes) : null;
  if (
    jpegFrame &&
    jpegFrame.channelCount !== layout.space?.initialComponents.length
  )
    layout.space = SPACES_BY_COMPONENT_COUNT[jpegFrame.channelCount];
  return {stream, layout, jpegFrame, ...data};
}

/** Returns the `{space, decode, maxValue}` that give the samples of `raster` their meaning. */
export function getSampleCoding(
  {stream, layout},
  {stride, bitDepth, isInverted},
) {
  const space =
    layout.space ??
    SPACES_BY_COMPONENT_COUNT[
      stride - (stream.getNumber('SMaskInData') ? 1 : 0)
    ] ??
    GRAY_SPACE;
  const decode =
    stream.getNumbers('Decode', space.ranges.length) ??
    (space.isIndexed ? [0, 2 ** layout.bitDepth - 1] : space.ranges);
  return {
    space,
    decode: isInverted ? decode.map((_, index) => decode[index ^ 1]) : decode,
    maxValue: 2 ** Math.min(8, bitDepth) - 1,
  };
}

/** A task that returns the image that storeSampledImage takes. `mask` is an encoded image of the same size, which becomes its alpha. */
export function* readSampledImage(importer, encodedImage, mask) {
  const {stream, layout} = encodedImage;
  const raster = yield* decodeRaster(
    encodedImage,
    layout,
    importer.services.graphics,
  );
  const coding = getSampleCoding(encodedImage, raster);
  const channelCount = coding.space.initialComponents.length;
  const storedSamples = yield* unpackChannels(raster, channelCount);
  const samples = yield* convertSamples(storedSamples, coding);

  const colorKey = stream.getNumbers('Mask', 2 * channelCount);
  const matte = mask?.stream.getNumbers('Matte', channelCount);
  let alpha = null;
  if (mask)
    alpha = yield* readMaskAlpha(importer, mask, {
      isStencil: !stream.getStream('SMask'),
    });
  else if (colorKey)
    alpha = yield* createColorKeyAlpha(storedSamples, colorKey, channelCount);
  else if (stream.getNumber('SMaskInData') && raster.stride > channelCount)
    alpha = yield* unpackChannels(raster, 1, channelCount);

  const {sampleSpace, profileBytes} = getStoredSpace(coding.space);
  return {
    width: raster.width,
    height: raster.height,
    space: sampleSpace,
    profileBytes,
    pressProfile: importer.pressProfile,
    hasAlpha: alpha !== null,
    samples: alpha
      ? yield* appendAlpha(
          samples,
          alpha,
          matte && convertToLevels(coding.space, matte),
        )
      : samples,
  };
}

/** A stencil shows its image where its samples are 0. */
function* readMaskAlpha(importer, mask, {isStencil}) {
  const {samples} = yield* readSampledImage(importer, mask);
  return isStencil ? samples.map((level) => 255 - level) : samples;
}
