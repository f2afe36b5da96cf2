import {
  ImageFormat,
  createImageFromPixels,
  createSkiaData,
  decodeImage,
  readImagePixels,
} from '../../lib/render';

/** Returns `{width, height, pixels, getPixel(x, y)}` with straight RGBA values, and disposes `image`. */
export function takePixels(image) {
  const width = image.width();
  const height = image.height();
  const pixels = readImagePixels(image);
  image.dispose();
  return {
    width,
    height,
    pixels,
    getPixel: (x, y) => [
      ...pixels.subarray(4 * (y * width + x), 4 * (y * width + x + 1)),
    ],
  };
}

export function decodePixels(graphics, bytes) {
  return takePixels(
    decodeImage(graphics, createSkiaData(graphics.Skia, bytes)),
  );
}

/** `getPixel(x, y)` returns `[red, green, blue, alpha]`. */
export function createPixels({width, height, getPixel}) {
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(getPixel(index % width, Math.floor(index / width)), 4 * index);
  }
  return pixels;
}

/** Returns the bytes of an image file. */
export function encodePixels(
  {Skia},
  {width, height, getPixel, format = ImageFormat.PNG},
) {
  const pixels = createPixels({width, height, getPixel});
  const image = createImageFromPixels(Skia, {pixels, width, height});
  const bytes = image.encodeToBytes(format, 95);
  image.dispose();
  return bytes;
}

export function getMaxDifference(first, second) {
  return first.reduce(
    (max, value, index) => Math.max(max, Math.abs(value - second[index])),
    0,
  );
}
