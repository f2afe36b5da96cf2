import {assertFileSize} from '../document';
import {
  CancellationError,
  CorruptFileError,
  UserError,
  throwIfCancelled,
} from '../runtime';
import {assertFreeSpace} from '../storage';
import {IMPORT_FORMATS} from './format-table';
import {removeExtension} from './common/file-names';

const HEADER_BYTE_SIZE = 64 * 1024;
const MAX_EMBEDDING_DEPTH = 2;
// An import stores a copy of the file, and the images and tiles that it derives from it.
const STORAGE_FACTOR = 4;
const MIN_FREE_BYTE_SIZE = 8 * 1024 ** 2;

/**
 * What an importer could not map exactly. `message` is in the user's words, and entries with the
 * same message are shown together.
 * @typedef {{message: string, layerId?: string}} ReportEntry
 */

async function identifyFormat(reader) {
  const header = await reader.readRange(0, HEADER_BYTE_SIZE);
  for (const format of IMPORT_FORMATS) {
    if (await format.importer.matches(header, reader)) return format;
  }
  throw new CorruptFileError('no importer matches the file signature');
}

/** Parsers fail in arbitrary ways on damaged data, for example by reading past its end. */
function isParserFailure(error) {
  return !(error instanceof UserError || error instanceof CancellationError);
}

/**
 * Resolves to `{document, report, format, sourceAsset}` for a stored file. Its importer gets
 * `importAsset(asset)`, which does the same for a file that is embedded in it or linked from it.
 */
async function convertAsset(asset, request, depth = 0) {
  const {assetStore, services, signal} = request;
  async function importAsset(innerAsset) {
    if (depth === MAX_EMBEDDING_DEPTH)
      throw new CorruptFileError(`files are embedded more than ${depth} deep`);
    const innerRequest = {
      assetStore,
      services,
      signal,
      options: {defersPyramid: true},
      onProgress() {},
    };
    return convertAsset(innerAsset, innerRequest, depth + 1).catch((error) => {
      throw isParserFailure(error) ? new CorruptFileError(error.stack) : error;
    });
  }
  const reader = assetStore.createReader(asset);
  const format = await identifyFormat(reader);
  const sourceAsset = {...asset, format: format.id};
  const {importDocument} = await format.importer.load();
  return {
    ...(await importDocument({...request, reader, sourceAsset, importAsset})),
    format,
    sourceAsset,
  };
}

/**
 * Copies a picked file into `assetStore` and converts it. Resolves to the document, which is not
 * stored yet. `options` goes to the importer, which can pass `{jpegBytes, orientation}` to `onPreview`,
 * and await `askQuestion(question)` for a password or a page range.
 */
export async function readDocument({
  services,
  file,
  assetStore,
  options = {},
  signal,
  onProgress = () => {},
  onPreview,
  askQuestion,
}) {
  const {fileSystem} = services;
  const assertImportSpace = () =>
    assertFreeSpace(
      fileSystem,
      file.byteSize * STORAGE_FACTOR + MIN_FREE_BYTE_SIZE,
      'import this file',
    );
  assertFileSize(file.byteSize);
  await assertImportSpace();
  try {
    const copiedAsset = await assetStore.copyPickedFile(file);
    assertFileSize(copiedAsset.byteSize);
    const {document, report, format, sourceAsset} = await convertAsset(
      copiedAsset,
      {
        assetStore,
        services,
        options,
        signal,
        onProgress,
        onPreview,
        askQuestion,
      },
    );
    throwIfCancelled(signal);
    if (format.isNative) {
      await assetStore.removeAsset(copiedAsset);
      return document;
    }
    if (!document.assets.has(sourceAsset.id)) {
      document.assets.set(sourceAsset.id, sourceAsset);
    }
    return {
      ...document,
      name: removeExtension(file.name),
      sourceAssetId: sourceAsset.id,
      importReport: report,
    };
  } catch (error) {
    if (!isParserFailure(error)) throw error;
    if ((await fileSystem.getFreeByteSize()) < MIN_FREE_BYTE_SIZE)
      await assertImportSpace();
    throw new CorruptFileError(error.stack);
  }
}

/** Imports a picked file as a new document. After a failure, nothing is created. */
export function importFile({repository, ...request}) {
  return repository.addDocument((assetStore) =>
    readDocument({...request, assetStore}),
  );
}
