import {CorruptFileError} from '../../runtime';
import {writeFontAsset} from '../../text';
import {removeExtension} from '../common/file-names';
import {isZipArchive, openZipArchive} from '../common/zip-reader';
import {
  getBaseName,
  listArchivePaths,
  listPackagedDocumentPaths,
} from './archive-paths';
import {convertPublication} from './convert/convert-publication';
import {readIdml} from './idml/read-idml';
import {readIndd} from './indd/read-indd';
import {MESSAGES} from './messages';

const READING_PROGRESS_RATIO = 0.6;
const ZIP_SIGNATURE_LENGTH = 4;

async function importPublication({reader, signal, onProgress, ...request}) {
  const header = await reader.readRange(0, ZIP_SIGNATURE_LENGTH);
  const readPublication = isZipArchive(header) ? readIdml : readIndd;
  const publication = await readPublication(reader, {
    signal,
    onProgress: (ratio) => onProgress(ratio * READING_PROGRESS_RATIO),
  });
  return convertPublication(publication, {
    ...request,
    signal,
    onProgress: (ratio) =>
      onProgress(READING_PROGRESS_RATIO + ratio * (1 - READING_PROGRESS_RATIO)),
  });
}

/** Resolves to a stored asset with the content of an archive entry. */
function extractEntry({services: {fileSystem}, assetStore}, archive, path) {
  return assetStore.createAsset(
    {originalFilename: getBaseName(path)},
    async (assetPath) => {
      await fileSystem.writeBytes(assetPath, new Uint8Array(0));
      await archive.streamEntry(path, (bytes) =>
        fileSystem.appendBytes(assetPath, bytes),
      );
    },
  );
}

/** A font file that cannot be read is skipped, so the report lists its family as missing. */
async function extractFonts({assetStore}, archive) {
  const fontAssets = [];
  for (const path of listArchivePaths(archive, /\.[ot]tf$/i)) {
    const bytes = await archive.readEntry(path);
    try {
      fontAssets.push(await writeFontAsset(assetStore, bytes));
    } catch (error) {
      if (!(error instanceof CorruptFileError)) throw error;
    }
  }
  return fontAssets;
}

/** Desktop file systems ignore case, and macOS stores accents decomposed. */
function getLinkKey(path) {
  return getBaseName(path).normalize('NFC').toLowerCase();
}

async function importPackage(request) {
  const {reader, assetStore, signal} = request;
  const archive = await openZipArchive(reader, {signal});
  const documentPaths = listPackagedDocumentPaths(archive);
  // A later entry replaces an earlier one, so a file in Links takes precedence.
  const linkPaths = new Map(
    [/./, /(^|\/)Links\//]
      .flatMap((pattern) => listArchivePaths(archive, pattern).reverse())
      .map((path) => [getLinkKey(path), path]),
  );
  const documentAsset = await extractEntry(request, archive, documentPaths[0]);
  const {document, report} = await importPublication({
    ...request,
    reader: assetStore.createReader(documentAsset),
    fontAssets: await extractFonts(request, archive),
    extractLink(linkName) {
      const path = linkPaths.get(getLinkKey(linkName));
      return path ? extractEntry(request, archive, path) : null;
    },
  });
  await assetStore.removeAsset(documentAsset);
  if (new Set(documentPaths.map(removeExtension)).size > 1)
    report.unshift({
      message: MESSAGES.otherDocuments(documentAsset.originalFilename),
    });
  return {document, report};
}

export function importDocument(request) {
  return request.sourceAsset.format === 'indesign-package'
    ? importPackage(request)
    : importPublication(request);
}
