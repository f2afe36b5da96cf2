import {createSkiaData, readImagePixels, runInScope} from '../skia';
import {decodeImage} from './decode-image';

/** Decodes the bytes of a PNG or JPEG to `{pixels, width, height}`, with straight RGBA bytes. */
export function decodeImagePixels(graphics, bytes) {
  return runInScope((scope) => {
    const image = scope.add(
      decodeImage(graphics, scope.add(createSkiaData(graphics.Skia, bytes))),
    );
    return {
      pixels: readImagePixels(image),
      width: image.width(),
      height: image.height(),
    };
  });
}
