import {roundBoundsOut, toRect, transformBounds} from '../../geometry';
import {readImagePixels, renderSpreadImage} from '../../render';
import {runTask} from '../../runtime';

const MAX_MEASURED_SIZE_PX = 4096;

/** A task that shrinks the bounds of an image from each side, as long as that side is transparent. */
function* findOpaqueBounds({pixels, width, height}) {
  const bounds = {minX: 0, minY: 0, maxX: width, maxY: height};
  function isTransparent(x, y, pixelCount, pixelStep) {
    let offset = 4 * (y * width + x) + 3;
    for (let index = 0; index < pixelCount; index += 1) {
      if (pixels[offset] !== 0) return false;
      offset += 4 * pixelStep;
    }
    return true;
  }
  const isRowEmpty = (y) => isTransparent(0, y, width, 1);
  const isColumnEmpty = (x) =>
    isTransparent(x, bounds.minY, bounds.maxY - bounds.minY, width);
  for (; bounds.minY < height && isRowEmpty(bounds.minY); bounds.minY += 1)
    yield;
  if (bounds.minY === height) return null;
  for (; isRowEmpty(bounds.maxY - 1); bounds.maxY -= 1) yield;
  for (; isColumnEmpty(bounds.minX); bounds.minX += 1) yield;
  for (; isColumnEmpty(bounds.maxX - 1); bounds.maxX -= 1) yield;
  return bounds;
}

/** Resolves to the part of `bounds` in which renderSpreadImage draws something, or to null. */
export async function measureDrawnBounds(context, options) {
  const rect = toRect(options.bounds);
  const scale = Math.min(
    1,
    MAX_MEASURED_SIZE_PX / Math.max(rect.width, rect.height),
  );
  const image = await renderSpreadImage(context, {...options, scale});
  const size = {width: image.width(), height: image.height()};
  const pixels = readImagePixels(image);
  image.dispose();
  const pixelBounds = await runTask(
    findOpaqueBounds({...size, pixels}),
    options.signal,
  );
  const matrix = [
    rect.width / size.width,
    0,
    0,
    rect.height / size.height,
    rect.x,
    rect.y,
  ];
  return pixelBounds && roundBoundsOut(transformBounds(matrix, pixelBounds));
}
