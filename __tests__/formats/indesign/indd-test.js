import {
  createIdml,
  describeIdmlBook,
  formatElement,
  formatParagraphs,
  formatRun,
  formatText,
} from '../../../dev/fixtures/idml';
import {createInddBook} from '../../../dev/fixtures/indd';
import {getParagraphs, getSpans, resolveFormat} from '../../../lib/document';
import {
  createTwoColorPng,
  findLayer,
  getLayerPosition,
  importPublication,
} from '../../support/indesign';

// The emoji takes two code units but one position, and the last run spans several database pages.
const RUNS = [
  {text: 'Café 🙂 '},
  {text: 'bold', fontStyle: 'Bold'},
  {text: `\n${'long text '.repeat(1000)}`},
];

function summarizeImport(imported) {
  const {document, layers} = imported;
  const pageIds = [...document.pages, ...document.masterPages].map(
    ({id}) => id,
  );
  const summarizeParagraph = (paragraph) =>
    getSpans(paragraph).map((span) => {
      const {fontFamily, fontSize, fontWeight} = resolveFormat(
        document,
        paragraph,
        span,
      );
      return {text: span.text, fontFamily, fontSize, fontWeight};
    });
  return {
    facingPages: document.facingPages,
    pages: document.pages.map(({width, height, masterPageId}) => [
      width,
      height,
      pageIds.indexOf(masterPageId),
    ]),
    frames: layers.map((layer) => [
      pageIds.indexOf(layer.pageId),
      ...getLayerPosition(imported, layer),
      layer.params.width,
    ]),
    stories: [...document.stories.values()].map((story) => ({
      frameIndexes: story.frameIds.map((frameId) =>
        layers.findIndex(({id}) => id === frameId),
      ),
      paragraphs: getParagraphs(story).map(summarizeParagraph),
    })),
    report: imported.report,
  };
}

it.each([
  ['InDesign 2024', {version: 19}],
  ['CS4', {version: 6}],
  ['CS4 on PowerPC', {version: 6, isBigEndian: true}],
])(
  'reads the same pages, frames and text from a file of %s as from its IDML',
  async (name, options) => {
    const runs = RUNS.map(({text, fontStyle}) =>
      formatRun({FontStyle: fontStyle}, formatText(text)),
    );
    const story = formatElement(
      'Story',
      {Self: 'body'},
      formatParagraphs({}, runs),
    );
    const expected = summarizeImport(
      await importPublication(
        createIdml(describeIdmlBook({pageCount: 3, story})),
      ),
    );

    expect(
      summarizeImport(
        await importPublication(createInddBook({...options, runs: RUNS})),
      ),
    ).toEqual(expected);
  },
);

describe('a frame with a linked image', () => {
  let document;
  let frame;

  beforeAll(async () => {
    const previewBytes = await createTwoColorPng(8, 4);
    const imported = await importPublication(
      createInddBook({
        addFirstPageItems: (writer) => [writer.addImageFrame(previewBytes)],
      }),
    );
    document = imported.document;
    frame = findLayer(imported, 'photo.png');
  });

  it('shows the stored preview at the size of the image', () => {
    expect(document.assets.get(frame.params.assetId).width).toBe(8);
    expect(frame.params).toMatchObject({
      missingLinkName: 'photo.png',
      contentTransform: [5, 0, 0, 5, 0, 0],
    });
  });

  it('keeps its spot color', () => {
    expect(
      document.swatches.get(frame.params.fill.color.swatchId),
    ).toMatchObject({
      name: 'Mint',
      isSpot: true,
      color: {components: [0.5, 0, 0.25, 0]},
    });
  });
});

it('reports an object of an unknown class, and imports the others', async () => {
  const {layers, report} = await importPublication(
    createInddBook({
      addFirstPageItems: (writer) => [writer.addObject(0xabcde)],
    }),
  );

  expect(layers).toHaveLength(5);
  expect(report).toMatch(/not understood.*export the document as IDML/);
});

it('refuses a file from before CS4 with the advice to export IDML', async () => {
  await expect(importPublication(createInddBook({version: 5}))).rejects.toThrow(
    /before CS4.*export the document as IDML/,
  );
});
