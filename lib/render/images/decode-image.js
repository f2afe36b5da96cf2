import {assertImageSize} from '../../document';
import {CorruptFileError} from '../../runtime';
import {AlphaType, ColorType, runInScope} from '../skia';

/** Decodes PNG or JPEG data to a raster image, with its EXIF orientation applied. */
export function decodeImage({Skia}, data) {
  return runInScope((scope) => {
    // Skia reads only the header here, and would decode again at each draw.
    const encodedImage = scope.add(Skia.Image.MakeImageFromEncoded(data));
    if (!encodedImage) {
      throw new CorruptFileError('image header is invalid');
    }
    const info = {
      width: encodedImage.width(),
      height: encodedImage.height(),
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    };
    assertImageSize(info.width, info.height);
    const pixels = encodedImage.readPixels(0, 0, info);
    if (!pixels) {
      throw new CorruptFileError('image data is invalid');
    }
    return Skia.Image.MakeImage(
      info,
      scope.add(Skia.Data.fromBytes(pixels)),
      info.width * 4,
    );
  });
}

/** Decodes the image at `path` of the file system. The caller owns the image. */
export async function decodeImageFile({graphics, fileSystem}, path) {
  const data = await fileSystem.readData(path);
  try {
    return decodeImage(graphics, data);
  } finally {
    data.dispose();
  }
}

/** Decodes an image asset at full size. The caller owns the image. */
export function decodeImageAsset(context, asset) {
  return decodeImageFile(context, context.assetStore.getAssetPath(asset));
}
