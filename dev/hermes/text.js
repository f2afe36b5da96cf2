import {readInputFile, runCheck} from './environment';

import {
  appendTextFrame,
  createDocument,
  createParagraph,
  createStory,
  findTextMatches,
} from '../../lib/document';
import {readTextFile} from '../../lib/formats/text/read-text-file';
import {runTask} from '../../lib/runtime';
import {TextEngine, getGlyphRuns} from '../../lib/text';

const FORMAT = {
  fontFamily: 'Cousine',
  fontSize: 10,
  hyphenationLanguage: 'en-US',
};

function readParagraphs(name) {
  const bytes = readInputFile(name);
  return readTextFile({
    byteSize: bytes.length,
    readAll: async () => bytes,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  });
}

runCheck(async () => {
  const files = [
    await readParagraphs('story.docx'),
    await readParagraphs('story.txt'),
  ];
  const document = createDocument({width: 200, height: 200});
  const story = createStory({
    paragraphs: files
      .flatMap(({paragraphs}) => paragraphs)
      .map(({spans}) => createParagraph({spans, format: FORMAT})),
  });
  const frame = appendTextFrame(document, story, {width: 61, height: 200});
  const engine = new TextEngine({
    document,
    services: {loadBundledAsset: async (path) => readInputFile(path)},
  });
  return {
    runTexts: getGlyphRuns(await runTask(engine.layOutFrame(frame.id))).map(
      ({glyphTexts}) => glyphTexts.join(''),
    ),
    matchCount: findTextMatches(document, {query: 'HYPHEN'}).length,
  };
});
