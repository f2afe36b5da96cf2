import {assertImageSize} from '../../../document';
import {createBounds} from '../../../geometry';
import {getRasterSize, readImagePixels} from '../../../render';
import {runTask} from '../../../runtime';
import {getExportDpi, renderRgbImage} from '../../raster/render-rgb';
import {forEachPixelRange} from '../../common/pixel-ranges';
import {createInkRenderer} from './render-inks';
import {createTiffHeader} from './tiff-header';

const BAND_HEIGHT = 512;
const TILE_WIDTH = 1024;
const INK_COUNT = 4;
const SPOT_COLOR_MESSAGE =
  'Spot colors were converted to process inks. A print PDF keeps them.';

/** A task that returns the RGB bytes of RGBA `pixels`, which it overwrites. */
function* removeAlpha(pixels) {
  yield* forEachPixelRange(pixels.length / 4, (start, end) => {
    for (
      let source = 4 * start, target = 3 * start;
      source < 4 * end;
      source += 4, target += 3
    ) {
      pixels[target] = pixels[source];
      pixels[target + 1] = pixels[source + 1];
      pixels[target + 2] = pixels[source + 2];
    }
  });
  return pixels.subarray(0, (pixels.length / 4) * 3);
}

/** Writes the file. `readBand({y, width, height})` is a task that returns the samples of those rows. */
async function writeImage({context, options, output, signal}, image, readBand) {
  await output.write(
    createTiffHeader({...image, dpi: getExportDpi(context.document, options)}),
  );
  for (let y = 0; y < image.height; y += BAND_HEIGHT) {
    const band = {
      y,
      width: image.width,
      height: Math.min(BAND_HEIGHT, image.height - y),
    };
    await output.write(await runTask(readBand(band), signal));
  }
}

async function writeRgbImage(request) {
  const hasAlpha = request.options.isTransparent;
  const {image, profileBytes} = await renderRgbImage(request);
  function* readBand(band) {
    const pixels = readImagePixels(image, band);
    return hasAlpha ? pixels : yield* removeAlpha(pixels);
  }
  const size = {width: image.width(), height: image.height()};
  await writeImage(
    request,
    {...size, space: 'rgb', hasAlpha, profileBytes},
    readBand,
  ).finally(() => image.dispose());
}

/** Resolves to the report. */
async function writeCmykImage(request) {
  const {
    context,
    regions: [region],
    options,
    signal,
    onProgress,
  } = request;
  const size = getRasterSize(region.bounds, options.scale);
  assertImageSize(size.width, size.height);
  const {report, renderInks} = await createInkRenderer(context, region, {
    size,
    signal,
  });
  function* readBand({y, width, height}) {
    const samples = new Uint8Array(INK_COUNT * width * height);
    for (let x = 0; x < width; x += TILE_WIDTH) {
      const inks = yield* renderInks(
        createBounds(x, y, Math.min(TILE_WIDTH, width - x), height),
      );
      const rowLength = inks.length / height;
      for (let row = 0; row < height; row += 1) {
        samples.set(
          inks.subarray(row * rowLength, (row + 1) * rowLength),
          INK_COUNT * (row * width + x),
        );
      }
    }
    onProgress((y + height) / size.height);
    return samples;
  }
  const profileBytes = context.colorTransforms.pressProfile.bytes;
  await writeImage(
    request,
    {...size, space: 'cmyk', hasAlpha: false, profileBytes},
    readBand,
  );
  const losesSpots = [...context.document.swatches.values()].some(
    ({isSpot}) => isSpot,
  );
  return losesSpots ? [...report, {message: SPOT_COLOR_MESSAGE}] : report;
}

export async function exportDocument(request) {
  if (request.options.isPrint) return {report: await writeCmykImage(request)};
  await writeRgbImage(request);
  return {report: []};
}
