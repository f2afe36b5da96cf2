import {readInputFile, runCheck} from './environment';

import {getStoryText} from '../../lib/document';
import {importDocument} from '../../lib/formats/indesign/import-indesign';

async function summarizeFile(name) {
  const bytes = readInputFile(name);
  const {document} = await importDocument({
    reader: {
      byteSize: bytes.length,
      readRange: async (offset, length) => bytes.slice(offset, offset + length),
    },
    sourceAsset: {},
    services: {loadBundledAsset: async (path) => readInputFile(path)},
    onProgress() {},
  });
  return {
    pageCount: document.pages.length,
    texts: [...document.stories.values()].map(getStoryText),
  };
}

runCheck(async () => [
  await summarizeFile('book.idml'),
  await summarizeFile('book.indd'),
]);
