import {parseIccProfile} from '../../color';
import {assertImageSize} from '../../document';
import {CorruptFileError, concatenateBytes, runTask} from '../../runtime';
import {convertPixelsToSrgb} from '../color/convert-pixels';
import {AlphaType, ColorType, createImageFromPixels, runInScope} from '../skia';

/** Returns the ImageInfo of PNG or JPEG data with its RGBA `pixels`. */
function decodePixels(Skia, data, alphaType) {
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
      alphaType,
    };
    assertImageSize(info.width, info.height);
    const pixels = encodedImage.readPixels(0, 0, info);
    if (!pixels) {
      throw new CorruptFileError('image data is invalid');
    }
    return {...info, pixels};
  });
}

/** Decodes PNG or JPEG data to a raster image, with its EXIF orientation applied. */
export function decodeImage({Skia}, data) {
  const {pixels, ...info} = decodePixels(Skia, data, AlphaType.Premul);
  return runInScope((scope) =>
    Skia.Image.MakeImage(
      info,
      scope.add(Skia.Data.fromBytes(pixels)),
      info.width * 4,
    ),
  );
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

/** Skia applies an embedded profile in a browser but not on the phone, so it gets the file without one. */
async function decodeProfiledImage({graphics, assetStore, document}, asset) {
  const {Skia} = graphics;
  const bytes = await assetStore.readBytes(asset);
  const profile = parseIccProfile(
    await assetStore.readBytes(document.assets.get(asset.profileAssetId)),
  );
  const starts = [0, ...asset.profileRanges.map(([, end]) => end)];
  const plainBytes = concatenateBytes(
    starts.map((start, index) =>
      bytes.subarray(start, asset.profileRanges[index]?.[0]),
    ),
  );
  const bitmap = runInScope((scope) =>
    decodePixels(
      Skia,
      scope.add(Skia.Data.fromBytes(plainBytes)),
      AlphaType.Unpremul,
    ),
  );
  await runTask(convertPixelsToSrgb(graphics, bitmap.pixels, profile));
  return createImageFromPixels(Skia, bitmap);
}

/** Decodes an image asset to sRGB at full size. The caller owns the image. */
export function decodeImageAsset(context, asset) {
  return asset.profileAssetId
    ? decodeProfiledImage(context, asset)
    : decodeImageFile(context, context.assetStore.getAssetPath(asset));
}
