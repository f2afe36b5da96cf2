import {
  HELVETICA_RESOURCES,
  createPdf,
  encryptPdf,
  formatDeflatedStream,
  formatForm,
  formatStream,
  formatType1Font,
} from '../../../dev/fixtures/pdf';
import {CancellationError, createRange} from '../../../lib/runtime';
import {findUncleanErrors} from '../../support/imports';
import {importPdf} from '../../support/pdf';

const formatText = (text) => `BT /F 2 Tf 2 9 Td (${text}) Tj ET`;

function createNumberedPdf(pageCount) {
  return createPdf({
    pages: createRange(1, pageCount + 1).map(formatText),
    resources: HELVETICA_RESOURCES,
  });
}

/** Returns a file with `depth` forms, each of which draws the next `useCount` times. */
function describeNestedForms(depth, useCount) {
  return {
    content: '/X Do',
    resources: '/XObject <</X 1 0 R>>',
    objects: [
      ...createRange(1, depth).map((number) =>
        formatForm(
          '/X Do '.repeat(useCount),
          `/Resources <</XObject <</X ${number + 1} 0 R>>>>`,
        ),
      ),
      formatForm(''),
    ],
  };
}

describe('questions', () => {
  it('imports the chosen range of a file with more than 500 pages', async () => {
    const askQuestion = jest
      .fn()
      .mockResolvedValue({pageFrom: 500, pageTo: 501});

    const {texts} = await importPdf(createNumberedPdf(501), {askQuestion});

    expect(askQuestion).toHaveBeenCalledWith({
      type: 'pageRange',
      pageCount: 501,
      maxPageCount: 500,
    });
    expect(texts).toEqual(['500', '501']);
  });

  it('refuses more than 500 pages when it cannot ask', async () => {
    await expect(importPdf(createNumberedPdf(501))).rejects.toThrow(
      'This PDF has 501 pages. Choose a range of at most 500.',
    );
  });

  it('asks for the password until it is right', async () => {
    const askQuestion = jest
      .fn()
      .mockResolvedValueOnce('guess')
      .mockResolvedValueOnce('sésame');

    const {texts} = await importPdf(
      await encryptPdf(createNumberedPdf(1), 'sésame'),
      {askQuestion},
    );

    expect(askQuestion.mock.calls.map(([{isRetry}]) => isRetry)).toEqual([
      false,
      true,
    ]);
    expect(texts).toEqual(['1']);
  });
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();

  await expect(
    importPdf(createNumberedPdf(9), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow(CancellationError);
});

describe('Illustrator files without PDF content', () => {
  it.each([
    [
      'legacy PostScript',
      Buffer.from('%!PS-Adobe-3.0\n%%Creator: Adobe Illustrator(R) 8.0\n'),
    ],
    [
      'a notice in German',
      createPdf({
        content: formatText(
          'Diese Adobe Illustrator-Datei wurde ohne PDF-Inhalt gespeichert.',
        )
          .concat('\n')
          .repeat(3),
        resources: HELVETICA_RESOURCES,
        pageEntries: '/PieceInfo <</Illustrator <<>>>>',
      }),
    ],
  ])('refuses %s', async (name, bytes) => {
    await expect(importPdf(bytes)).rejects.toThrow(
      'Create PDF Compatible File',
    );
  });
});

describe('bad input', () => {
  const OVERSIZED_DATA = Buffer.alloc(65 * 1024 ** 2, ' ');

  it.each([
    [
      'a form that draws itself',
      {
        content: '/X Do',
        resources: '/XObject <</X 1 0 R>>',
        objects: [formatForm('/X Do')],
      },
      /contains itself/,
    ],
    [
      'a color space based on itself',
      {
        content: '/C cs',
        resources: '/ColorSpace <</C 1 0 R>>',
        objects: ['[/Indexed 1 0 R 0 <00>]'],
      },
      /contains itself/,
    ],
    [
      'a soft mask that masks itself',
      {
        content: '/G gs 0 0 9 9 re f',
        resources: '/ExtGState <</G <</SMask <</G 1 0 R>>>>>>',
        objects: [formatForm('/G gs 0 0 9 9 re f')],
      },
      /contains itself/,
    ],
    [
      'a cycle in the page tree',
      {pageEntries: '/Kids [2 0 R]'},
      /contains itself/,
    ],
    [
      'a reference to itself',
      {content: '/X Do', resources: '/XObject 1 0 R', objects: ['1 0 R']},
      /Could not read/,
    ],
    ['300 nested forms', describeNestedForms(300, 1), /limit is 256/],
    ['300 nested arrays', {content: '['.repeat(300)}, /limit is 256/],
    [
      'forms that multiply each other',
      describeNestedForms(12, 10),
      /limit of 64 MB/,
    ],
    [
      'an oversized page',
      {content: formatDeflatedStream('', OVERSIZED_DATA)},
      /limit of 64 MB/,
    ],
    [
      'an oversized object stream',
      {
        objects: [
          formatDeflatedStream('/Type /ObjStm /N 1 /First 4', OVERSIZED_DATA),
        ],
      },
      /limit of 64 MB/,
    ],
    [
      'an oversized image',
      {content: 'BI /W 20000 /H 20000 /CS /G /F /Fl ID x EI'},
      /400 megapixels/,
    ],
  ])('refuses %s', async (name, fields, pattern) => {
    await expect(importPdf(fields)).rejects.toThrow(pattern);
  });

  it('keeps the rest of a page with a damaged image, and reports it', async () => {
    const {layers, messages} = await importPdf({
      content: 'BI /W 9 /H 9 /CS /G /F /DCT ID x EI 0 0 9 9 re f',
    });

    expect([layers.length, messages]).toEqual([
      1,
      ['An image could not be read and was left out.'],
    ]);
  });

  it('stops decoding a JBIG2 dictionary whose data ends early', async () => {
    // A symbol dictionary segment that declares 65,535 symbols and has no data for them.
    const segment =
      '00000000 00 00 01 00000014 0000 03fffdff02fefefe 0000ffff 0000ffff ffac';

    await expect(
      importPdf({
        content: `BI /W 8 /H 1 /CS /G /BPC 1 /F [/AHx /JBIG2Decode] ID ${segment} EI`,
      }),
    ).rejects.toThrow('Could not read this file');
  });

  it('ignores scripts and actions', async () => {
    const action = '<</S /JavaScript /JS (throw 1)>>';

    const {layers, messages} = await importPdf({
      catalogEntries: `/OpenAction ${action}`,
      pageEntries: `/Annots [<</Subtype /Link /Rect [0 0 9 9] /A ${action}>>]`,
    });

    expect([layers, messages]).toEqual([[], []]);
  });

  it('gives a document or a clean error for damaged copies', async () => {
    const bytes = createPdf({
      content:
        'q 5 5 m 60 9 l 9 60 30 30 5 5 c W n /S sh Q /G gs [2 1] 0 d 9 9 20 20 re B /X Do BT /F 9 Tf 9 9 Td [(A) 20 (A)] TJ ET',
      resources: `/Font <</F <</Subtype /Type1 /FirstChar 65 /Widths [1000] /FontDescriptor <</FontFile 1 0 R>>>>>> /XObject <</X 2 0 R>> /ExtGState <</G <</ca 0.5>>>>
        /Shading <</S <</ShadingType 3 /ColorSpace /DeviceGray /Coords [9 9 0 9 9 50] /Function <</FunctionType 2 /N 2>>>>>>`,
      objects: [
        formatType1Font(),
        formatStream(
          '/Subtype /Image /Width 2 /Height 1 /ColorSpace /DeviceGray',
          [0, 255],
        ),
      ],
    });

    expect(await findUncleanErrors(bytes, 150)).toEqual([]);
  });
});
