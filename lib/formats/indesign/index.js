import {hasSignature} from '../../runtime';
import {isZipArchive, openZipArchive} from '../common/zip-reader';
import {findDesignMapPath, findPackagedDocumentPath} from './archive-paths';

const INDD_SIGNATURE =
  '\x06\x06\xed\xf5\xd8\x1d\x46\xe5\xbd\x31\xef\xe7\xfe\x74\xb7\x1d';
const VERSION_1_TAG_OFFSET = 0x5c;

const load = () => import('./import-indesign');

function createArchiveMatcher(findPath) {
  return async (header, reader) =>
    isZipArchive(header) && Boolean(findPath(await openZipArchive(reader)));
}

export const idmlFormat = {
  id: 'idml',
  label: 'IDML',
  extensions: ['idml'],
  mimeType: 'application/vnd.adobe.indesign-idml-package',
  isScalable: true,
  importer: {matches: createArchiveMatcher(findDesignMapPath), load},
};

export const inddFormat = {
  id: 'indd',
  label: 'INDD',
  extensions: ['indd', 'indt'],
  mimeType: 'application/x-indesign',
  isScalable: true,
  importer: {
    matches: (header) =>
      hasSignature(header, INDD_SIGNATURE) ||
      (hasSignature(header, 'DOCUMENT', VERSION_1_TAG_OFFSET) &&
        header[VERSION_1_TAG_OFFSET + 8] <= 2),
    load,
  },
};

export const inDesignPackageFormat = {
  id: 'indesign-package',
  label: 'zipped InDesign packages',
  extensions: ['zip'],
  mimeType: 'application/zip',
  isScalable: true,
  importer: {matches: createArchiveMatcher(findPackagedDocumentPath), load},
};
