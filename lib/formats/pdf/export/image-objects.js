import {multiplyMatrices} from '../../../geometry';
import {
  AlphaType,
  ColorType,
  ImageFormat,
  createSkiaData,
  readImagePixels,
  runInScope,
} from '../../../render';
import {runTask} from '../../../runtime';
import {readJpegFrame, removeJpegMetadata} from '../../raster/jpeg-metadata';
import {readPngImageData} from '../../raster/png-metadata';
import {combinePlates} from '../../common/ink-plates';
import {forEachPixelRange} from '../../common/pixel-ranges';
import {formatReference, transformContent} from './syntax';

// Skia's encoders do all compression, because they are native on the phone.

/** @typedef {{objectId: number, width: number, height: number}} PdfImage */

const PIXEL_LAYOUTS = {
  gray: {
    colorType: ColorType.Gray_8,
    alphaType: AlphaType.Opaque,
    byteCount: 1,
  },
  rgb: {
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
    byteCount: 4,
  },
  cmyk: {
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
    byteCount: 4,
  },
};
const PRINT_JPEG_QUALITY = 97;
// An image that lossless compression leaves larger than this is a photo, and others are line art.
const MAX_LINE_ART_BYTES_PER_PIXEL = 0.5;

/** Returns the operators that draw a PdfImage. `matrix` maps its pixels to the current coordinates. */
export function placeImage({objectId, width, height}, matrix) {
  return transformContent(
    multiplyMatrices(matrix, [width, 0, 0, -height, 0, height]),
    `/X${objectId} Do\n`,
  );
}

function addImage(writer, {width, height}, entries, parts) {
  const dictionary = {
    Type: '/XObject',
    Subtype: '/Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ...entries,
  };
  return {objectId: writer.addEncodedStream(dictionary, parts), width, height};
}

/** Adds a PNG that Skia wrote, without decoding it. */
export function addPngImage(writer, bytes, entries) {
  const {width, height, channelCount, data} = readPngImageData(bytes);
  const DecodeParms = {Predictor: 15, Colors: channelCount, Columns: width};
  return addImage(
    writer,
    {width, height},
    {...entries, Filter: '/FlateDecode', DecodeParms},
    [data],
  );
}

/** Adds a JPEG without decoding it, and without its metadata. */
export function addJpegImage(writer, bytes, entries) {
  const frame = readJpegFrame(bytes);
  const Decode = frame.isInverted ? [1, 0, 1, 0, 1, 0, 1, 0] : null;
  return addImage(
    writer,
    frame,
    {...entries, Filter: '/DCTDecode', Decode},
    removeJpegMetadata(bytes),
  );
}

function encodePixels(
  Skia,
  {pixels, width, height},
  {byteCount, ...layout},
  ...encoding
) {
  return runInScope((scope) =>
    scope
      .add(
        Skia.Image.MakeImage(
          {width, height, ...layout},
          scope.add(createSkiaData(Skia, pixels)),
          width * byteCount,
        ),
      )
      .encodeToBytes(...encoding),
  );
}

/** Returns `{pixels, width, height}` with straight RGBA bytes, and disposes `image`. */
export function takeBitmap(image) {
  const bitmap = {
    pixels: readImagePixels(image),
    width: image.width(),
    height: image.height(),
  };
  image.dispose();
  return bitmap;
}

async function extractAlpha({pixels, width, height}, signal) {
  const alphas = new Uint8Array(width * height);
  let commonBits = 255;
  const copyRange = (start, end) => {
    let bits = commonBits;
    for (let index = start; index < end; index += 1) {
      const alpha = pixels[4 * index + 3];
      alphas[index] = alpha;
      bits &= alpha;
    }
    commonBits = bits;
  };
  await runTask(forEachPixelRange(alphas.length, copyRange), signal);
  return {pixels: alphas, width, height, isOpaque: commonBits === 255};
}

function addGrayImage(bitmap, {context, writer}) {
  return addPngImage(
    writer,
    encodePixels(context.Skia, bitmap, PIXEL_LAYOUTS.gray, ImageFormat.PNG),
    {ColorSpace: '/DeviceGray'},
  );
}

/** Resolves to a gray PdfImage of the alpha of a bitmap. */
export async function addAlphaImage(bitmap, exporter) {
  return addGrayImage(await extractAlpha(bitmap, exporter.signal), exporter);
}

/** Resolves to the SMask entry for a bitmap, which is null if it is opaque. */
export async function addSoftMask(bitmap, exporter) {
  const alphas = await extractAlpha(bitmap, exporter.signal);
  return alphas.isOpaque
    ? null
    : formatReference(addGrayImage(alphas, exporter).objectId);
}

/** Resolves to the PdfImage of an sRGB bitmap. In print it is lossless, unless it was decoded from a JPEG. */
export async function addRgbImage(bitmap, exporter, {isFromJpeg = false} = {}) {
  const {context, writer, colors, options} = exporter;
  const encode = (...encoding) =>
    encodePixels(context.Skia, bitmap, PIXEL_LAYOUTS.rgb, ...encoding);
  const entries = {
    ColorSpace: colors.getSrgbSpace().value,
    SMask: isFromJpeg ? null : await addSoftMask(bitmap, exporter),
  };
  const pngBytes = isFromJpeg ? null : encode(ImageFormat.PNG);
  const isLossless =
    pngBytes &&
    (options.isPrint ||
      pngBytes.length <
        MAX_LINE_ART_BYTES_PER_PIXEL * bitmap.width * bitmap.height + 16384);
  return isLossless
    ? addPngImage(writer, pngBytes, entries)
    : addJpegImage(
        writer,
        encode(
          ImageFormat.JPEG,
          options.isPrint ? PRINT_JPEG_QUALITY : options.quality,
        ),
        entries,
      );
}

/** Resolves to the CMYK PdfImage of the bitmaps of both ink plates. */
export async function addPlateImage(bitmaps, exporter) {
  const {context, writer, signal} = exporter;
  const pixels = await runTask(
    combinePlates(bitmaps.map((bitmap) => bitmap.pixels)),
    signal,
  );
  return addPngImage(
    writer,
    encodePixels(
      context.Skia,
      {...bitmaps[0], pixels},
      PIXEL_LAYOUTS.cmyk,
      ImageFormat.PNG,
    ),
    {
      ColorSpace: '/DeviceCMYK',
      SMask: await addSoftMask(bitmaps[0], exporter),
    },
  );
}
