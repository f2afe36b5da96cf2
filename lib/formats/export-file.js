import {createRenderContext} from '../render';
import {UserError, createId, createRange, throwIfCancelled} from '../runtime';
import {TEMPORARY_DIRECTORY, assertFreeSpace} from '../storage';
import {EXPORT_FORMATS} from './format-table';
import {createSafeFileName} from './shared/file-names';
import {createZipWriter} from './shared/zip-writer';

/** `pageFrom` and `pageTo` count from 1. A null `pageTo` is the last page. */
export const DEFAULT_EXPORT_OPTIONS = {
  format: 'png',
  pageFrom: 1,
  pageTo: null,
  scale: 1,
  quality: 90,
  isTransparent: true,
  textAsOutlines: false,
};

function getPageIndexes({pages}, {pageFrom, pageTo}) {
  const lastPage = pageTo ?? pages.length;
  if (
    !Number.isInteger(pageFrom) ||
    !Number.isInteger(lastPage) ||
    pageFrom < 1 ||
    pageFrom > lastPage ||
    lastPage > pages.length
  ) {
    throw new UserError(`Choose pages between 1 and ${pages.length}.`);
  }
  return createRange(pageFrom - 1, lastPage);
}

/** Writes one file per page into a ZIP archive, for a format that holds a single page. */
async function exportPageArchive(
  exportDocument,
  extension,
  {pageIndexes, output, onProgress, ...request},
) {
  const zipWriter = createZipWriter(output);
  const report = [];
  for (const [index, pageIndex] of pageIndexes.entries()) {
    const result = await zipWriter.addEntry(
      `Page ${String(pageIndex + 1).padStart(3, '0')}.${extension}`,
      (entryOutput) =>
        exportDocument({
          ...request,
          pageIndexes: [pageIndex],
          output: entryOutput,
          onProgress: (ratio) =>
            onProgress((index + ratio) / pageIndexes.length),
        }),
    );
    report.push(...result.report);
  }
  await zipWriter.finishArchive();
  return {report};
}

/**
 * Exports a document to a temporary file, and resolves to `{path, fileName, mimeType, byteSize,
 * report}`. A failed or cancelled export leaves no file.
 */
export async function exportFile({
  services,
  document,
  assetStore,
  options: partialOptions,
  signal,
  onProgress = () => {},
}) {
  const {fileSystem} = services;
  const options = {...DEFAULT_EXPORT_OPTIONS, ...partialOptions};
  const format = EXPORT_FORMATS.find(({id}) => id === options.format);
  const pageIndexes = getPageIndexes(document, options);
  await assertFreeSpace(
    fileSystem,
    format.exporter.estimateByteSize({document, pageIndexes, options}),
    'export this document',
  );

  const isArchive = format.exporter.isSinglePage && pageIndexes.length > 1;
  const fileName = createSafeFileName(
    document.name,
    isArchive ? 'zip' : format.extensions[0],
  );
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  const path = `${directory}/${fileName}`;
  const {exportDocument} = await format.exporter.load();
  const context = await createRenderContext({services, document, assetStore});
  try {
    await fileSystem.makeDirectory(directory);
    const output = {write: (bytes) => fileSystem.appendBytes(path, bytes)};
    const request = {context, pageIndexes, options, output, signal, onProgress};
    const {report} = await (isArchive
      ? exportPageArchive(exportDocument, format.extensions[0], request)
      : exportDocument(request));
    throwIfCancelled(signal);
    return {
      path,
      fileName,
      mimeType: isArchive ? 'application/zip' : format.mimeType,
      byteSize: await fileSystem.getByteSize(path),
      report,
    };
  } catch (error) {
    await fileSystem.remove(directory);
    throw error;
  } finally {
    context.dispose();
  }
}
