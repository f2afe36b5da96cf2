import {estimateDocumentByteSize} from '../../common/size-estimates';

const VARIANT_SETTINGS = {
  print: ['printerMarks', 'pressProfile'],
  digital: ['spreads', 'imageResolution', 'quality'],
};

export const pdfExporter = {
  isSinglePage: false,
  listSettings: ({pdfVariant}) => [
    'pdfVariant',
    'selection',
    'pages',
    ...VARIANT_SETTINGS[pdfVariant],
  ],
  estimateByteSize: estimateDocumentByteSize,
  load: () => import('./export-pdf'),
};
