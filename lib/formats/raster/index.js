import {hasSignature} from '../../runtime';
import {createRasterEstimator} from '../common/size-estimates';

const loadImporter = () => import('./import-raster');
const loadExporter = () => import('./export-raster');

const COMMON_SETTINGS = [
  'selection',
  'pages',
  'size',
  'resolution',
  'rgbProfile',
];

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
    description: 'A lossless image that can be transparent.',
    listSettings: () => [...COMMON_SETTINGS, 'transparency'],
    estimateByteSize: createRasterEstimator(3),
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
    description: 'A small image, best for photos.',
    listSettings: () => [...COMMON_SETTINGS, 'quality'],
    estimateByteSize: createRasterEstimator(1),
    load: loadExporter,
  },
};
