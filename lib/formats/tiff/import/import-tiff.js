import {readImageLayout} from '../../../codecs/tiff/chunks';
import {TAGS, readTiffDirectories} from '../../../codecs/tiff/directory';
import {
  appendLayer,
  assertPageCount,
  createDocument,
  createImageLayer,
  createPage,
} from '../../../document';
import {createScale, multiplyMatrices, orientImage} from '../../../geometry';
import {decodeImagePixels} from '../../../render';
import {runTask} from '../../../runtime';
import {decodeStoredCmyk} from '../../common/stored-cmyk';
import {adoptPressProfile} from '../../common/embedded-profile';
import {storeSampledImage} from '../../common/sampled-image';
import {readTiffSamples} from './read-samples';

const DEFAULT_DPI = 72;
// The bits of the subfile type that mark a thumbnail and a mask.
const AUXILIARY_IMAGE_FLAGS = 0b101;

function readDpi(directory, tag) {
  const dpi = Math.round(directory.getDpi(tag));
  return dpi >= 10 && dpi <= 20000 ? dpi : null;
}

/** Returns the page size and layer transform. A fax has pixels that are twice as high as wide. */
function getPlacement(directory, {width, height}) {
  const stretch =
    readDpi(directory, TAGS.xResolution) / readDpi(directory, TAGS.yResolution);
  const stretchedHeight =
    stretch >= 0.2 && stretch <= 5 ? Math.ceil(height * stretch) : height;
  const {matrix, ...size} = orientImage(
    {width, height: stretchedHeight},
    directory.getNumber(TAGS.orientation),
  );
  return {
    size,
    transform: multiplyMatrices(
      matrix,
      createScale(1, stretchedHeight / height),
    ),
  };
}

export async function importDocument(request) {
  const {reader, sourceAsset, services, signal, onProgress} = request;
  const allDirectories = readTiffDirectories(await reader.readAll());
  const pageDirectories = allDirectories.filter(
    (directory) =>
      !(directory.getNumber(TAGS.subfileType) & AUXILIARY_IMAGE_FLAGS),
  );
  const directories =
    pageDirectories.length > 0 ? pageDirectories : allDirectories.slice(0, 1);
  assertPageCount(directories.length);
  const layouts = directories.map(readImageLayout);
  const placements = directories.map((directory, index) =>
    getPlacement(directory, layouts[index]),
  );
  const document = createDocument({
    ...placements[0].size,
    dpi: readDpi(directories[0], TAGS.xResolution) ?? DEFAULT_DPI,
    pages: placements.map(({size}) => createPage(size)),
  });
  const report = [];

  for (const [index, directory] of directories.entries()) {
    const layout = layouts[index];
    const image = await runTask(
      readTiffSamples(directory, layout, {
        decodeJpeg:
          layout.chunks[0].sampleCount === 4
            ? decodeStoredCmyk
            : (bytes) => decodeImagePixels(services.graphics, bytes),
        onProgress: (ratio) =>
          onProgress((index + 0.8 * ratio) / directories.length),
      }),
      signal,
    );
    const profileBytes = directory.getBytes(TAGS.iccProfile);
    if (index === 0 && image.space === 'cmyk') {
      document.colorMode = 'CMYK';
      await adoptPressProfile(request, document, profileBytes);
    }
    const {asset, assets} = await storeSampledImage(request, {
      ...image,
      width: layout.width,
      height: layout.height,
      profileBytes,
    });
    assets.forEach((record) => document.assets.set(record.id, record));
    const layer = appendLayer(
      document,
      createImageLayer({
        assetId: asset.id,
        name: sourceAsset.originalFilename,
        pageId: document.pages[index].id,
        transform: placements[index].transform,
      }),
    );
    if (layout.bitDepth > 8)
      report.push({
        message: `The image has ${layout.bitDepth} bits per channel, and is edited with 8.`,
        layerId: layer.id,
      });
  }
  return {document, report};
}
