import {createRasterEstimator} from '../../common/size-estimates';

export const tiffExporter = {
  isSinglePage: true,
  description: 'An uncompressed image for print shops and photo editors.',
  listSettings: ({colorMode}) => [
    'selection',
    'pages',
    'size',
    'resolution',
    'colorMode',
    ...(colorMode === 'CMYK'
      ? ['pressProfile']
      : ['rgbProfile', 'transparency']),
  ],
  estimateByteSize: createRasterEstimator(4),
  load: () => import('./export-tiff'),
};
