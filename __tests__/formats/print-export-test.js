import {
  createDocument,
  createEffect,
  createImageFrameLayer,
  createImageLayer,
  createSolidPaint,
} from '../../lib/document';
import {convertToPixels} from '../../lib/geometry';
import {DocumentRepository} from '../../lib/storage';
import {createTestAdjustment} from '../support/adjustments';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  createEnvironment,
  createInkColor,
  createInkFill,
  createPhotoDocument,
  exportDocument,
} from '../support/exporting';
import {GPS_SEGMENTS, LOCATION_PATTERN} from '../support/jpeg';
import {readPdfSyntax} from '../support/pdf-syntax';
import {getMaxDifference} from '../support/pixels';
import {createTextDocument, layOutDocument} from '../support/text';

const PRINT = {format: 'pdf', pdfVariant: 'print'};
const DIGITAL = {format: 'pdf', pdfVariant: 'digital'};

let environment;

beforeEach(async () => {
  environment = await createEnvironment();
});

async function exportPdf(document, options = PRINT) {
  return readPdfSyntax(
    (await exportDocument(document, options, environment)).bytes,
  );
}

/** Returns the numbers that the first group of `pattern` holds, for each match. */
function findNumbers(syntax, pattern) {
  return [...syntax.matchAll(pattern)].map((match) =>
    match[1].split(' ').map(Number),
  );
}

function toMillimeters(points) {
  return points.map((value) => Math.round((value * 254) / 72) / 10);
}

describe('print PDF', () => {
  const createBrochure = () =>
    createDocument({
      width: convertToPixels(210, 'mm', 300),
      height: convertToPixels(297, 'mm', 300),
      dpi: 300,
      colorMode: 'CMYK',
      pageCount: 2,
    });
  const MARKS = {...PRINT, bleed: true, bleedMm: 3, cropMarks: true};

  it('gives each page a trim box inside 3 mm of bleed', async () => {
    const boxes = findNumbers(
      await exportPdf(createBrochure(), MARKS),
      /\/(?:Media|Bleed|Trim)Box \[(.*?)\]/g,
    );

    const pageBoxes = [
      [0, 0, 228, 315],
      [6, 6, 222, 309],
      [9, 9, 219, 306],
    ];
    expect(boxes.map(toMillimeters)).toEqual([...pageBoxes, ...pageBoxes]);
  });

  it('draws eight crop marks on each page, outside the bleed', async () => {
    const starts = findNumbers(
      await exportPdf(createBrochure(), MARKS),
      /^([-\d. ]+) m [-\d. ]+ l$/gm,
    );

    expect(
      starts.filter(([x, y]) => x < -36 || y < -36 || x > 2516 || y > 3544),
    ).toHaveLength(16);
  });

  it.each([
    ['CMYK', true],
    ['RGB', false],
  ])(
    'is the default variant for a document in %s: %s',
    async (colorMode, isPdfX) => {
      const syntax = await exportPdf(createTestDocument([], {colorMode}), {
        format: 'pdf',
      });

      expect(syntax.includes('<pdfxid:GTS_PDFXVersion>PDF/X-4<')).toBe(isPdfX);
    },
  );

  it('embeds the chosen profile as its output intent', async () => {
    const {bytes} = await exportDocument(createBrochure(), {
      ...PRINT,
      profile: 'cmyk.icm',
    });

    expect(
      bytes.includes(
        await environment.services.loadBundledAsset('profiles/cmyk.icm'),
      ),
    ).toBe(true);
    expect(
      bytes.includes('/OutputIntents [<</Type /OutputIntent /S /GTS_PDFX'),
    ).toBe(true);
  });

  it('holds exactly the CMYK values that were saved', async () => {
    const repository = new DocumentRepository(environment.services);
    const fills = [createInkFill(100, 0, 60, 5), createInkFill(0, 0, 0, 100)];
    const {id} = await repository.addDocument(() =>
      createTestDocument(fills.map((fill) => createRectangleLayer({fill}))),
    );

    const syntax = await exportPdf(
      (await repository.openDocument(id)).document,
    );

    expect(findNumbers(syntax, /q ([\d. ]+) k$/gm)).toEqual([
      [1, 0, 0.6, 0.05],
      [0, 0, 0, 1],
    ]);
  });

  it('has the baselines of a 100-line story within 0.1 pt', async () => {
    const document = createTextDocument(
      ['word '.repeat(200).trim()],
      [{height: 1300}],
      {height: 1300},
    );
    const [{lines}] = await layOutDocument(document);

    const baselines = findNumbers(
      await exportPdf(document),
      /(\S+) Tm \[/g,
    ).flat();

    expect(baselines).toHaveLength(100);
    expect(
      getMaxDifference(
        baselines,
        lines.map(({baseline}) => baseline),
      ),
    ).toBeLessThan(0.1);
  });

  it('keeps a title and a spot name with delimiters as text', async () => {
    const name = '<a>&"(x)\\';
    const swatches = new Map([
      [
        'spot',
        {id: 'spot', name, color: createInkColor(0, 50, 0, 0), isSpot: true},
      ],
    ]);
    const fill = createSolidPaint({swatchId: 'spot', tint: 1, alpha: 1});

    const syntax = await exportPdf(
      createTestDocument([createRectangleLayer({fill})], {name, swatches}),
    );

    expect(
      syntax.match(/\/Title \S+|\/Separation \S+|x-default">.*?</g),
    ).toEqual([
      '/Separation /#3Ca#3E#26#22#28x#29#5C',
      '/Title (<a>&"\\(x\\)\\\\)',
      'x-default">&lt;a&gt;&amp;&quot;(x)\\<',
    ]);
  });

  it('rasterizes an adjustment at 300 ppi, and reports it', async () => {
    const layers = [
      createRectangleLayer(),
      createTestAdjustment('exposure', {stops: 1}, {id: 'exposure'}),
    ];

    const {bytes, report} = await exportDocument(
      createTestDocument(layers, {width: 72, height: 72}),
      PRINT,
    );

    expect(findNumbers(readPdfSyntax(bytes), /\/Width (\d+)/g)).toEqual([
      [300],
    ]);
    expect(report).toMatchObject([{layerId: 'exposure'}]);
  });

  it('keeps a path vector beside a blend mode that is rasterized', async () => {
    const layers = [
      createRectangleLayer({width: 20, fill: createInkFill(10, 20, 30, 40)}),
      createRectangleLayer({x: 50, blendMode: 'linearDodge'}),
    ];

    expect(
      findNumbers(
        await exportPdf(createTestDocument(layers)),
        /q ([\d. ]+) k$/gm,
      ),
    ).toEqual([[0.1, 0.2, 0.3, 0.4]]);
  });

  it.each([
    ['innerShadow', true],
    ['blur', false],
  ])(
    'keeps text that the effect %s rasterizes searchable: %s',
    async (type, isSearchable) => {
      const syntax = await exportPdf(
        createTextDocument(
          ['Secret'],
          [{height: 20, effects: [createEffect(type)]}],
        ),
      );

      expect(syntax.includes('/ToUnicode')).toBe(isSearchable);
    },
  );

  it('copies a JPEG at full size without its location', async () => {
    const syntax = await exportPdf(
      await createPhotoDocument(environment, createImageLayer, GPS_SEGMENTS),
    );

    expect(
      [/\/Width 600 .*DCTDecode/, LOCATION_PATTERN].map((pattern) =>
        pattern.test(syntax),
      ),
    ).toEqual([true, false]);
  });

  it.each([
    [{bleed: true, bleedMm: 11}, 'Choose a bleed between 0 and 10 mm.'],
    [{pageFrom: 2, pageTo: 1}, 'Choose pages between 1 and 2.'],
    [{profile: 'removed'}, 'That color profile is not on this device.'],
  ])('refuses %j', async (options, message) => {
    await expect(
      exportPdf(createBrochure(), {...PRINT, ...options}),
    ).rejects.toThrow(message);
  });

  it('leaves no file when the disk fills', async () => {
    const {fileSystem} = environment.services;
    const {appendBytes} = fileSystem;
    fileSystem.appendBytes = async (path, bytes) => {
      await appendBytes(path, bytes.subarray(0, 100));
      throw new Error('ENOSPC');
    };

    await expect(exportPdf(createBrochure())).rejects.toThrow('ENOSPC');

    expect(await fileSystem.listDirectory('temporary')).toEqual([]);
  });
});

describe('digital PDF', () => {
  it('downsamples a photo to 150 ppi', async () => {
    expect(
      findNumbers(
        await exportPdf(await createPhotoDocument(environment), DIGITAL),
        /\/Width (\d+)/g,
      ),
    ).toEqual([[150]]);
  });

  it('leaves out the part of a photo that its frame crops', async () => {
    const document = await createPhotoDocument(environment, (fields) =>
      createImageFrameLayer({...fields, width: 200, height: 600}),
    );

    expect(
      findNumbers(await exportPdf(document, DIGITAL), /\/Width (\d+)/g),
    ).toEqual([[50]]);
  });

  it('joins facing pages into spreads', async () => {
    const syntax = await exportPdf(
      createTestDocument([], {pageCount: 4, facingPages: true}),
      {...DIGITAL, asSpreads: true},
    );

    expect(findNumbers(syntax, /\/MediaBox \[0 0 (\d+)/g).flat()).toEqual([
      100, 200, 100,
    ]);
  });
});
