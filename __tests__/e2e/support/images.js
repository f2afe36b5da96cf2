import {createNodeGraphics} from '../../../dev/stand-ins/node-graphics';
import {decodePixels} from '../../support/pixels';

/** Decodes PNG or JPEG bytes to `{width, height, pixels, getPixel(x, y)}`. */
export async function decodeImageFile(bytes) {
  return decodePixels(await createNodeGraphics(), bytes);
}
