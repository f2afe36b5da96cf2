import {loadBundledAsset} from '../../dev/stand-ins/node-services';
import {
  appendTextFrame,
  createDocument,
  createParagraph,
  createStory,
} from '../../lib/document';
import {runTask} from '../../lib/runtime';
import {FontLoader, TextEngine} from '../../lib/text';

/** Every glyph of Cousine is 0.6 em wide, so a character takes 6 px and a line 12 px. */
const MONOSPACE_FORMAT = {fontFamily: 'Cousine', fontSize: 10};

const services = {loadBundledAsset};
const fontLoader = new FontLoader({services});

/**
 * Returns a document with one story in MONOSPACE_FORMAT. A paragraph is its text, or the fields of
 * createParagraph. `frames` holds the fields of each frame, whose ids are "frame0" and so on.
 */
export function createTextDocument(
  paragraphs,
  frames = [{}],
  documentFields = {},
) {
  const document = createDocument({width: 200, height: 200, ...documentFields});
  const story = createStory({
    id: 'story',
    paragraphs: paragraphs
      .map((paragraph) =>
        typeof paragraph === 'string' ? {text: paragraph} : paragraph,
      )
      .map((fields) =>
        createParagraph({
          ...fields,
          format: {...MONOSPACE_FORMAT, ...fields.format},
        }),
      ),
  });
  frames.forEach((fields, index) =>
    appendTextFrame(document, story, {
      id: `frame${index}`,
      width: 61,
      height: 200,
      ...fields,
    }),
  );
  return document;
}

export function createTestEngine(document) {
  return new TextEngine({
    document,
    services,
    fontLoader,
    getLayerOutline: (layer) => layer.payload.subpaths,
  });
}

/** Resolves to the FrameLayouts of the story of createTextDocument. */
export function layOutDocument(document) {
  return runTask(createTestEngine(document).layOutStory('story'));
}

export function getLineTexts({lines}) {
  return lines.map(({pieces}) => pieces.map(({text}) => text).join(''));
}
