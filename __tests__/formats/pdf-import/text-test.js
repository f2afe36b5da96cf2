import {produce} from 'immer';

import {
  HELVETICA_RESOURCES,
  formatStream,
  formatType1Font,
} from '../../../dev/fixtures/pdf';
import {
  appendLayer,
  createShapeLayer,
  getParagraphs,
  replaceText,
} from '../../../lib/document';
import {createTranslation} from '../../../lib/geometry';
import {runTask} from '../../../lib/runtime';
import {TextEngine, getFontProblems} from '../../../lib/text';
import {createInkFill, exportDocument} from '../../support/exporting';
import {importPdf} from '../../support/pdf';
import {getMaxDifference} from '../../support/pixels';
import {renderPage} from '../../support/rendering';
import {createTextDocument} from '../../support/text';

const RED = [255, 0, 0, 255];
const LETTER_ENTRIES = '/Type /Font /FirstChar 65 /LastChar 65 /Widths [1000]';
const TYPE_3_FONT = `<<${LETTER_ENTRIES} /Subtype /Type3 /FontMatrix [0.001 0 0 0.001 0 0] /Encoding <</Differences [65 /A]>> /CharProcs <</A 2 0 R>>>>`;
/** In each font, A fills the em square. */
const BLOCK_FONTS = {
  'Type 1': [
    `<<${LETTER_ENTRIES} /Subtype /Type1 /BaseFont /ABCDEF+Block /FontDescriptor <</Flags 4 /FontFile 2 0 R>>>>`,
    formatType1Font(),
  ],
  'Type 3 outline': [
    TYPE_3_FONT,
    formatStream('', '1000 0 0 0 1000 1000 d1 0 0 1000 1000 re f'),
  ],
  'Type 3 bitmap': [
    TYPE_3_FONT,
    formatStream(
      '',
      '1000 0 0 0 1000 1000 d1 1000 0 0 1000 0 0 cm BI /IM true /W 8 /H 2 ID \0\0 EI',
    ),
  ],
};

function importBlockLetter(objects) {
  return importPdf({
    content: '1 0 0 rg BT /F 40 Tf 10 10 Td (A) Tj ET',
    resources: '/Font <</F 1 0 R>>',
    objects,
  });
}

function importText(operators) {
  return importPdf({
    content: `BT /F 2 Tf 2.4 TL 4 64 Td ${operators} ET`,
    resources: HELVETICA_RESOURCES,
  });
}

describe('joining', () => {
  it.each([
    [
      'kerned glyphs into words',
      '[(W) 80 (a) 20 (ve) -280 (goodbye)] TJ',
      ['Wave goodbye'],
    ],
    [
      'letterspaced text without adding spaces',
      '0.5 Tc (WIDE TITLE) Tj',
      ['WIDE TITLE'],
    ],
    [
      'wrapped lines into paragraphs',
      "(The path leaves the harbour and climbs to the head-) Tj (land above the bay.) ' (It ends there.) '",
      [
        'The path leaves the harbour and climbs to the headland above the bay.\nIt ends there.',
      ],
    ],
    [
      'short lines without wrapping them',
      "(Oak Lane) Tj (Bath) '",
      ['Oak Lane\nBath'],
    ],
    [
      'each column separately',
      "(One) Tj (Two) ' 36 2.4 Td (Three) Tj (Four) '",
      ['One\nTwo', 'Three\nFour'],
    ],
    [
      'letters along a curve',
      '(A) Tj 0.98 0.2 -0.2 0.98 5.4 64 Tm (r) Tj 0.92 0.39 -0.39 0.92 6.1 64.1 Tm (c) Tj',
      ['Arc'],
    ],
  ])('joins %s', async (name, operators, expectedTexts) => {
    expect((await importText(operators)).texts).toEqual(expectedTexts);
  });

  it('puts invisible text in a hidden layer', async () => {
    expect((await importText('3 Tr (Scanned) Tj')).layers).toMatchObject([
      {name: 'Scanned', visible: false},
    ]);
  });
});

describe('fonts', () => {
  it.each(Object.keys(BLOCK_FONTS))(
    'draws editable text with an embedded %s font',
    async (name) => {
      const {texts, renderPixel} = await importBlockLetter(BLOCK_FONTS[name]);

      expect([
        texts,
        await renderPixel(12, 24),
        await renderPixel(52, 24),
      ]).toEqual([['A'], RED, [0, 0, 0, 0]]);
    },
  );

  it.each(Object.keys(BLOCK_FONTS))(
    'exports a %s font as a CFF font that imports again',
    async (name) => {
      const {document, services, assetStore} = await importBlockLetter(
        BLOCK_FONTS[name],
      );
      const {bytes} = await exportDocument(
        document,
        {format: 'pdf'},
        {services, assetStore},
      );

      const {texts, renderPixel} = await importPdf(bytes);

      expect([texts, await renderPixel(12, 24)]).toEqual([['A'], RED]);
    },
  );

  it('takes only the characters that a subset lacks from a substitute', async () => {
    const {document, services, assetStore, layers} = await importBlockLetter(
      BLOCK_FONTS['Type 1'],
    );
    const [story] = document.stories.values();
    const position = {paragraphId: getParagraphs(story)[0].id, offset: 1};
    const editedDocument = produce(document, (draft) => {
      replaceText(draft, {
        storyId: story.id,
        range: {start: position, end: position},
        text: 'Az',
      });
    });

    const layout = await runTask(
      new TextEngine({
        document: editedDocument,
        services,
        assetStore,
      }).layOutFrame(layers[0].id),
    );

    expect(getFontProblems(layout)).toEqual({
      missingFonts: [],
      missingCharacters: [],
      substitutedCharacters: ['z'],
    });
  });

  it('reports a font that is not embedded', async () => {
    const {messages} = await importBlockLetter([
      `<<${LETTER_ENTRIES} /Subtype /TrueType /BaseFont /Garamond-Bold>>`,
    ]);

    expect(messages).toEqual([
      'The font Garamond is not in the file. Tinos is used instead.',
    ]);
  });

  it('reads Japanese text through a predefined CMap', async () => {
    const {texts} = await importPdf({
      content: 'BT /F 9 Tf 9 9 Td <4193fa967b> Tj ET',
      resources: `/Font <</F <</Subtype /Type0 /Encoding /90ms-RKSJ-H /DescendantFonts
        [<</BaseFont /Mincho /CIDSystemInfo <</Registry (Adobe) /Ordering (Japan1)>>>>]>>>>`,
    });

    expect(texts).toEqual(['A日本']);
  });
});

describe('a PDF that Deckle exported', () => {
  const PARAGRAPHS = [
    'The office staff left the harbour behind the old net store and climbed to the café.',
    'It was closed.',
  ];

  async function importExportedText(paragraphs) {
    const document = createTextDocument(
      paragraphs.map((text) => ({
        text,
        format: {fontFamily: 'Source Serif 4', fontSize: 30},
      })),
      [{width: 500, height: 300, transform: createTranslation(40, 40)}],
      {width: 600, height: 600, dpi: 300, colorMode: 'CMYK'},
    );
    appendLayer(
      document,
      createShapeLayer({
        kind: 'rectangle',
        width: 200,
        height: 100,
        transform: createTranslation(100, 400),
        fill: createInkFill(100, 0, 60, 5),
      }),
    );
    const {bytes} = await exportDocument(document, {
      format: 'pdf',
      pdfVariant: 'print',
      bleed: true,
      cropMarks: true,
    });
    return {original: document, ...(await importPdf(bytes))};
  }
  let result;
  beforeAll(async () => {
    result = await importExportedText(PARAGRAPHS);
  });

  it('has the same text', () => {
    expect(result.texts).toEqual([PARAGRAPHS.join('\n')]);
  });

  it('has the same CMYK values, and no crop marks', () => {
    const colors = result.layers.map(
      ({params, payload}) =>
        (params.fill ?? payload.importedGlyphRuns[0]).color.components,
    );

    expect(colors).toEqual([
      [0, 0, 0, 1],
      [1, 0, 0.6, 0.05],
    ]);
  });

  it('has the same appearance', async () => {
    const [before, after] = [
      await renderPage(result.original),
      await result.render(),
    ];

    // Skia rounds the position of a glyph to a quarter of a pixel.
    expect(getMaxDifference(before.pixels, after.pixels)).toBeLessThan(80);
  });

  it('has right-to-left text in reading order', async () => {
    expect((await importExportedText(['مرحبا بالعالم'])).texts).toEqual([
      'مرحبا بالعالم',
    ]);
  });
});
