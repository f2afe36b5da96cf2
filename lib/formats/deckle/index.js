import {hasSignature} from '../../runtime';
import {estimateDocumentByteSize} from '../common/size-estimates';
import {SNAPSHOT_PATH} from './archive-layout';

// The name of the first entry follows a ZIP header of this size.
const FIRST_NAME_OFFSET = 30;

export const deckleFormat = {
  id: 'deckle',
  label: 'Deckle',
  extensions: ['deckle'],
  mimeType: 'application/x-deckle',
  isNative: true,
  importer: {
    matches: (header) =>
      hasSignature(header, 'PK\x03\x04') &&
      hasSignature(header, SNAPSHOT_PATH, FIRST_NAME_OFFSET),
    load: () => import('./import-deckle'),
  },
  exporter: {
    isSinglePage: false,
    description:
      'The whole editable document with its images and fonts, for a backup or another device.',
    listSettings: () => [],
    estimateByteSize: estimateDocumentByteSize,
    load: () => import('./export-deckle'),
  },
};
