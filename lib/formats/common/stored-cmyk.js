import {decodeCmykJpeg} from '../raster/ink-images';
import {readJpegFrame} from '../raster/jpeg-metadata';

/**
 * Resolves to `{pixels, width, height}` of a four-channel JPEG, with its values as they are stored.
 * Inside a TIFF, the container sets the polarity, and Adobe's marker does not.
 */
export async function decodeStoredCmyk(bytes) {
  const {width, height, samples} = await decodeCmykJpeg(bytes);
  const {isInverted} = readJpegFrame(bytes);
  return {
    width,
    height,
    pixels: isInverted ? samples.map((value) => 255 - value) : samples,
  };
}
