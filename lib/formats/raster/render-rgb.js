import {RGB_SPACES, writeDisplayProfile} from '../../color';
import {
  convertPixelsFromSrgb,
  createImageFromPixels,
  readImagePixels,
  renderSpreadImage,
} from '../../render';
import {runTask} from '../../runtime';

/** Returns the resolution to store in an exported image. By default it keeps the printed size. */
export function getExportDpi(document, {dpi, scale}) {
  return dpi ?? document.dpi * scale;
}

/** Resolves to `{image, profileBytes}` for the region of an export request, in its RGB space. The caller owns the image. */
export async function renderRgbImage({
  context,
  regions: [{spread, bounds}],
  options,
  signal,
  onProgress,
}) {
  const space = RGB_SPACES[options.profile];
  const profileBytes = writeDisplayProfile(space);
  const image = await renderSpreadImage(context, {
    spread,
    bounds,
    scale: options.scale,
    backgroundColor: options.isTransparent ? null : 'white',
    signal,
    onProgress,
  });
  if (space === RGB_SPACES.srgb) return {image, profileBytes};
  const size = {width: image.width(), height: image.height()};
  const pixels = readImagePixels(image);
  image.dispose();
  await runTask(convertPixelsFromSrgb(context.graphics, pixels, space), signal);
  return {
    image: createImageFromPixels(context.Skia, {...size, pixels}),
    profileBytes,
  };
}
