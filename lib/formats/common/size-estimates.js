import {toRect} from '../../geometry';

/** Returns an `estimateByteSize` for a raster format. */
export function createRasterEstimator(bytesPerPixel) {
  return ({regions, options}) =>
    regions
      .map(({bounds}) => toRect(bounds))
      .reduce(
        (sum, {width, height}) =>
          sum + width * height * options.scale ** 2 * bytesPerPixel,
        0,
      );
}

/** Estimates a file that holds the assets, layers and text of a document, with its fonts and profile. */
export function estimateDocumentByteSize({document: {assets, layers, pages}}) {
  return [...assets.values()].reduce(
    (sum, {byteSize}) => sum + byteSize,
    2 * 1024 ** 2 + 2048 * layers.size + 8192 * pages.length,
  );
}
