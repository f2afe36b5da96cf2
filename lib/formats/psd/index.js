import {hasSignature} from '../../runtime';

export const psdFormat = {
  id: 'psd',
  label: 'PSD',
  extensions: ['psd', 'psb'],
  mimeType: 'image/vnd.adobe.photoshop',
  importer: {
    matches: (header) => hasSignature(header, '8BPS'),
    load: () => import('./import/import-psd'),
  },
};
