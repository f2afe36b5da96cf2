import {toBase64} from '@exodus/bytes/base64.js';
import {readInputFile, runCheck} from './environment';

import {createColorTransforms, loadBundledProfile} from '../../lib/color';
import {
  appendTextFrame,
  createDocument,
  createParagraph,
  createStory,
} from '../../lib/document';
import {validateDocument} from '../../lib/formats/deckle/validate-document';
import {listPageRegions} from '../../lib/formats/export-regions';
import {exportDocument} from '../../lib/formats/pdf/export/export-pdf';
import {runPreflight} from '../../lib/formats/preflight/run-preflight';
import {decodeCmykJpeg} from '../../lib/formats/raster/ink-images';
import {RenderContext} from '../../lib/render';
import {concatenateBytes} from '../../lib/runtime';

const OPTIONS = {isPrint: true, pageFrom: 1, bleedMm: 3, cropMarks: true};

runCheck(async () => {
  const services = {
    graphics: {},
    loadBundledAsset: async (path) => readInputFile(path),
  };
  const document = createDocument({width: 200, height: 200, colorMode: 'CMYK'});
  const paragraphs = [
    createParagraph({text: 'Café (print)', format: {fontFamily: 'Cousine'}}),
  ];
  appendTextFrame(document, createStory({paragraphs}), {
    width: 200,
    height: 200,
  });
  await validateDocument(document);
  const colorTransforms = createColorTransforms(
    await loadBundledProfile(services.loadBundledAsset),
  );
  const chunks = [];
  const request = {
    context: new RenderContext({services, document, colorTransforms}),
    regions: listPageRegions(document, OPTIONS),
    options: OPTIONS,
    output: {write: (bytes) => chunks.push(bytes)},
    onProgress() {},
  };
  await exportDocument(request);
  return {
    findings: await runPreflight(request),
    pdf: toBase64(concatenateBytes(chunks)),
    inks: [
      ...(await decodeCmykJpeg(readInputFile('cyan.jpg'))).samples.subarray(
        0,
        4,
      ),
    ],
  };
});
