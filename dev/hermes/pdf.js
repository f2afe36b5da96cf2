import {readInputFile, runCheck} from './environment';

import {getStoryText} from '../../lib/document';
import {importDocument} from '../../lib/formats/pdf/import/import-pdf';
import {createId} from '../../lib/runtime';

runCheck(async () => {
  const {document, report} = await importDocument({
    reader: {readAll: async () => readInputFile('locked.pdf')},
    services: {loadBundledAsset: async (path) => readInputFile(path)},
    assetStore: {
      writeBytes: async (bytes, fields) => ({...fields, id: createId()}),
    },
    options: {password: 'sesame'},
    onProgress() {},
  });
  const [path] = document.layers.values();
  return {
    report,
    inks: path.params.fill.color.components,
    texts: [...document.stories.values()].map(getStoryText),
  };
});
