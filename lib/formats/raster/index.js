import {hasSignature} from '../shared/bytes';

const loadImporter = () => import('./import-raster');
const loadExporter = () => import('./export-raster');

function createSizeEstimator(bytesPerPixel) {
  return ({document, pageIndexes, options}) =>
    pageIndexes
      .map((index) => document.pages[index])
      .reduce(
        (sum, {width, height}) =>
          sum + width * height * options.scale ** 2 * bytesPerPixel,
        0,
      );
}

export const pngFormat = {
  id: 'png',
  label: 'PNG',
  extensions: ['png'],
  mimeType: 'image/png',
  importer: {
    matches: (header) => hasSignature(header, '\x89PNG\r\n\x1a\n'),
    load: loadImporter,
  },
  exporter: {
    isSinglePage: true,
    estimateByteSize: createSizeEstimator(3),
    load: loadExporter,
  },
};

export const jpegFormat = {
  id: 'jpeg',
  label: 'JPEG',
  extensions: ['jpg', 'jpeg'],
  mimeType: 'image/jpeg',
  importer: {
    matches: (header) => hasSignature(header, '\xff\xd8\xff'),
    load: loadImporter,
  },
  exporter: {
    isSinglePage: true,
    estimateByteSize: createSizeEstimator(1),
    load: loadExporter,
  },
};
