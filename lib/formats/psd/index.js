import {hasSignature} from '../../runtime';
import {
  createRasterEstimator,
  estimateDocumentByteSize,
} from '../common/size-estimates';

const estimateCompositeByteSize = createRasterEstimator(3);

export const psdFormat = {
  id: 'psd',
  label: 'PSD',
  extensions: ['psd', 'psb'],
  mimeType: 'image/vnd.adobe.photoshop',
  importer: {
    matches: (header) => hasSignature(header, '8BPS'),
    load: () => import('./import/import-psd'),
  },
  exporter: {
    isSinglePage: true,
    description:
      'Layers, masks, text and adjustments that stay editable in Photoshop.',
    listSettings: () => ['pages', 'size', 'colorMode'],
    estimateByteSize: (request) =>
      estimateDocumentByteSize(request) + estimateCompositeByteSize(request),
    load: () => import('./export/export-psd'),
  },
};
