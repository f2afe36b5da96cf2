import {unzipSync} from 'fflate';
import {CMapFactory} from 'pdfjs-dist/lib/core/cmap.js';
import {Name} from 'pdfjs-dist/lib/core/primitives.js';
import {CMapCompressionType} from 'pdfjs-dist/lib/shared/util.js';

import {createRange, waitForResult} from '../../../../runtime';
import {decodeText} from '../syntax/text-strings';

// The `cmaps` directory of pdfjs-dist, which has Adobe's CMaps in a binary form.
const ARCHIVE_PATH = 'cmaps/adobe-cmaps.zip';
const CHARACTER_COLLECTIONS = ['CNS1', 'GB1', 'Japan1', 'Korea1'];

function splitCode(code, length) {
  return Uint8Array.from(
    {length},
    (_, index) => code >>> (8 * (length - 1 - index)),
  );
}

/** pdf.js holds UTF-16 text with one byte to a character. */
function joinBytePairs(text) {
  return text.replace(/[^]{2}/g, (pair) =>
    String.fromCharCode(256 * pair.charCodeAt(0) + pair.charCodeAt(1)),
  );
}

/** A task that returns the CMap with a standard `name`, such as "90ms-RKSJ-H". */
export function* readPredefinedCMap({services}, name) {
  const archive = yield* waitForResult(services.loadBundledAsset(ARCHIVE_PATH));
  async function fetchBuiltInCMap(cmapName) {
    const [cMapData] = Object.values(
      unzipSync(archive, {filter: (file) => file.name === `${cmapName}.bcmap`}),
    );
    return {cMapData, compressionType: CMapCompressionType.BINARY};
  }
  const source = yield* waitForResult(
    CMapFactory.create({encoding: Name.get(name), fetchBuiltInCMap}),
  );
  const values = new Map();
  source.forEach((code, value) =>
    values.set(
      Number(code),
      typeof value === 'string' ? joinBytePairs(value) : value,
    ),
  );
  const codeRanges = source.codespaceRanges.flatMap((limits, lengthIndex) =>
    createRange(0, limits.length / 2).map((index) => ({
      low: splitCode(limits[2 * index], lengthIndex + 1),
      high: splitCode(limits[2 * index + 1], lengthIndex + 1),
    })),
  );
  return {codeRanges, values};
}

/** A task that returns the text of each CID of a font that uses one of Adobe's character collections, or null. */
export function* readCollectionTexts(importer, descendant) {
  const ordering = decodeText(
    descendant.getDictionary('CIDSystemInfo')?.get('Ordering'),
  );
  return CHARACTER_COLLECTIONS.includes(ordering)
    ? (yield* importer.readOnce(readPredefinedCMap, `Adobe-${ordering}-UCS2`))
        .values
    : null;
}
