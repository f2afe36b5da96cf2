import {readInputFile, runCheck} from './environment';

import {createStory, getStoryText} from '../../lib/document';
import {encodePlanes} from '../../lib/formats/psd/export/encode-planes';
import {writePsdFile} from '../../lib/formats/psd/export/write-file';
import {createColorReader} from '../../lib/formats/psd/import/colors';
import {
  findLayerImage,
  getCompositeImage,
} from '../../lib/formats/psd/import/planar-images';
import {readPsdFile} from '../../lib/formats/psd/import/read-file';
import {readText} from '../../lib/formats/psd/import/read-text';
import {decodeSamples} from '../../lib/formats/psd/import/store-image';
import {concatenateBytes, runTask} from '../../lib/runtime';
import {listFontFaces} from '../../lib/text';
import {createMemory} from '../stand-ins/memory';

// The VM has no Skia, so this runs the parts of import and export that are pure JavaScript.

async function parseFile(bytes) {
  const reader = {
    byteSize: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
  return (
    await readPsdFile({reader, services: {memory: createMemory()}}, () => {})
  ).psd;
}

/** Resolves to the bytes of a file with one text layer, and the PlanarImage `image` as its composite. */
async function writeFile(text, image) {
  const planes = await runTask(
    encodePlanes(image.bounds, function* renderImages() {
      return [(yield* decodeSamples(image)).samples];
    }),
  );
  const parts = [];
  await writePsdFile(
    {canvasBounds: image.bounds, isCmyk: false, dpi: 72},
    {records: [{text}], guides: [], composite: {planes, hasAlpha: true}},
    {write: (bytes) => parts.push(bytes)},
  );
  return concatenateBytes(parts);
}

runCheck(async () => {
  const source = await parseFile(readInputFile('poster.psd'));
  const {text} = source.children.find((record) => record.text);
  const psd = await parseFile(
    await writeFile(text, findLayerImage(source, source.children[0])),
  );
  const {samples} = await runTask(decodeSamples(getCompositeImage(psd)));
  const {layer} = await readText(
    {
      psd,
      readColor: createColorReader(),
      fontFaces: listFontFaces({assets: new Map()}, {}),
      addReportEntry() {},
    },
    psd.children[0],
  );
  return {
    text: getStoryText(createStory({paragraphs: layer.paragraphs})),
    lastPixel: Array.from(samples.subarray(-4)),
  };
});
