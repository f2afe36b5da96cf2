import {hasSignature} from '../../runtime';
import {tiffExporter} from './export';

export const tiffFormat = {
  id: 'tiff',
  label: 'TIFF',
  extensions: ['tif', 'tiff'],
  mimeType: 'image/tiff',
  importer: {
    matches: (header) =>
      ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].some((signature) =>
        hasSignature(header, signature),
      ),
    load: () => import('./import/import-tiff'),
  },
  exporter: tiffExporter,
};
