import {JpxImage} from 'pdfjs-dist/lib/core/jpx.js';
import {Stream} from 'pdfjs-dist/lib/core/stream.js';

import {decodeCcitt} from '../../../../codecs/ccitt';
import {assertImageSize} from '../../../../document';
import {decodeImagePixels} from '../../../../render';
import {
  CorruptFileError,
  concatenateBytes,
  waitForResult,
} from '../../../../runtime';
import {decodeCmykJpeg} from '../../../raster/ink-images';
import {readJpegFrame, removeJpegMetadata} from '../../../raster/jpeg-metadata';
import {decodeJbig2} from './decode-jbig2';

/**
 * Decoded image data. A pixel has `stride` samples of `bitDepth` bits, and a row starts at a whole byte.
 * `isInverted` is set if the codec has inverted the stored values.
 * @typedef {{bytes: Uint8Array, width: number, height: number, bitDepth: number, stride: number, isInverted?: boolean}} Raster
 */

const DEFAULT_FAX_WIDTH = 1728;

export function getRowByteSize({width, stride, bitDepth}) {
  return Math.ceil((width * stride * bitDepth) / 8);
}

function* decodeJpeg(bytes, graphics) {
  const frame = readJpegFrame(bytes);
  if (frame?.channelCount === 4) {
    const {samples, width, height} = yield* waitForResult(
      decodeCmykJpeg(bytes),
    );
    return {
      bytes: samples,
      width,
      height,
      bitDepth: 8,
      stride: 4,
      isInverted: frame.isInverted,
    };
  }
  const {pixels, width, height} = decodeImagePixels(
    graphics,
    concatenateBytes(removeJpegMetadata(bytes)),
  );
  return {bytes: pixels, width, height, bitDepth: 8, stride: 4};
}

function decodeJpeg2000(data) {
  const image = new JpxImage();
  image.parseImageProperties(new Stream(data));
  assertImageSize(image.width, image.height);
  image.parse(data);
  const {width, height, componentsCount: stride, tiles} = image;
  const bytes = new Uint8Array(width * height * stride);
  tiles.forEach((tile) => {
    const rowLength = tile.width * stride;
    for (let y = 0; y < tile.height; y += 1) {
      const pixelIndex =
        (tile.top - tiles[0].top + y) * width + tile.left - tiles[0].left;
      bytes.set(
        tile.items.subarray(y * rowLength, (y + 1) * rowLength),
        pixelIndex * stride,
      );
    }
  });
  return {bytes, width, height, bitDepth: 8, stride};
}

function* decodeFax(data, parameters, height) {
  const width = parameters.getNumber('Columns') ?? DEFAULT_FAX_WIDTH;
  assertImageSize(width, height);
  const bytes = yield* decodeCcitt(data, {
    width,
    height,
    k: parameters.getNumber('K') ?? 0,
    hasEndOfLine: parameters.get('EndOfLine'),
    isByteAligned: parameters.get('EncodedByteAlign'),
    isBlackOne: parameters.get('BlackIs1'),
  });
  return {bytes, width, height, bitDepth: 1, stride: 1};
}

/** A task that returns the Raster of a result of decodeStream. `layout` has the fields that the image's dictionary declares. */
export function* decodeRaster({bytes, imageFilter}, layout, graphics) {
  switch (imageFilter?.name) {
    case 'DCTDecode':
      return yield* decodeJpeg(bytes, graphics);
    case 'JPXDecode':
      return decodeJpeg2000(bytes);
    case 'JBIG2Decode':
      return {
        ...layout,
        bitDepth: 1,
        stride: 1,
        isInverted: true,
        bytes: yield* decodeJbig2(bytes, imageFilter.parameters),
      };
    case 'CCITTFaxDecode':
      return yield* decodeFax(bytes, imageFilter.parameters, layout.height);
    default:
      // Some programs omit the last rows, which viewers accept.
      if (2 * bytes.length < getRowByteSize(layout) * layout.height)
        throw new CorruptFileError(
          `image of ${layout.width} × ${layout.height} pixels has ${bytes.length} bytes`,
        );
      return {...layout, bytes};
  }
}

/** A task that returns `channelCount` samples of each pixel from `firstChannel` on, one to a byte. 16-bit samples keep their high byte. */
export function* unpackChannels(raster, channelCount, firstChannel = 0) {
  const {bytes, width, height, stride, bitDepth} = raster;
  const sampleCount = width * height * channelCount;
  if (bitDepth === 8 && stride === channelCount && bytes.length >= sampleCount)
    return bytes.subarray(0, sampleCount);
  const samples = new Uint8Array(sampleCount);
  const rowByteSize = getRowByteSize(raster);
  const topShift = Math.max(0, 8 - bitDepth);
  const bitMask = 255 >> topShift;
  const pixelBitCount = stride * bitDepth;
  for (let y = 0; y < height; y += 1) {
    const row = bytes.subarray(y * rowByteSize);
    const end = (y + 1) * width * channelCount;
    for (let channel = 0; channel < channelCount; channel += 1) {
      let position = (firstChannel + channel) * bitDepth;
      for (
        let index = y * width * channelCount + channel;
        index < end;
        index += channelCount
      ) {
        samples[index] =
          (row[position >> 3] >> (topShift - (position & 7))) & bitMask;
        position += pixelBitCount;
      }
    }
    yield;
  }
  return samples;
}
