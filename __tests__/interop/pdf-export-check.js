import {readFileSync, readdirSync} from 'node:fs';
import {dirname} from 'node:path';

import UTIF from 'utif2';

import {RGB_SPACES, createColor, writeDisplayProfile} from '../../lib/color';
import {
  appendLayer,
  createImageLayer,
  createSolidPaint,
} from '../../lib/document';
import {createScale} from '../../lib/geometry';
import {createRange} from '../../lib/runtime';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  addImageAsset,
  createEnvironment,
  createInkColor,
  createInkFill,
  exportDocument,
} from '../support/exporting';
import {createCmykJpeg} from '../support/jpeg';
import {decodePixels, getMaxDifference} from '../support/pixels';
import {renderPage} from '../support/rendering';
import {
  createTextDocument,
  getLineTexts,
  layOutDocument,
} from '../support/text';
import {PDF_SCENES} from './support/pdf-scenes';
import {runProgram, writeTemporaryFile} from './support/programs';

const SRGB_PATH = writeTemporaryFile(
  'srgb.icc',
  writeDisplayProfile(RGB_SPACES.srgb),
);
const PRINT = {format: 'pdf', pdfVariant: 'print'};
const SPOT_SWATCHES = new Map([
  [
    'gold',
    {
      id: 'gold',
      name: 'Gold 871',
      color: createInkColor(20, 25, 60, 25),
      isSpot: true,
    },
  ],
]);

/** Resolves to the path of the export, which has passed `qpdf --check`. */
async function writePdf(...exportArguments) {
  const path = writeTemporaryFile(
    'export.pdf',
    (await exportDocument(...exportArguments)).bytes,
  );
  runProgram('qpdf', ['--check', path]);
  return path;
}

/** Returns the percentages of each ink that Ghostscript separates at 72 ppi, by plate name. */
function separateInks(path) {
  const directory = dirname(path);
  runProgram('gs', [
    '-q',
    '-sDEVICE=tiffsep',
    '-sCompression=none',
    '-r72',
    '-dUsePDFX3Profile',
    '-o',
    `${directory}/plate.tif`,
    path,
  ]);
  const readPlate = (fileName) => {
    const bytes = readFileSync(`${directory}/${fileName}`);
    const [image] = UTIF.decode(bytes);
    UTIF.decodeImage(bytes, image);
    return [
      fileName.match(/\((.*)\)/)[1],
      Array.from(image.data, (value) => Math.round((255 - value) / 2.55)),
    ];
  };
  return Object.fromEntries(
    readdirSync(directory)
      .filter((name) => name.includes('('))
      .map(readPlate),
  );
}

function getInksAt(plates, pixelIndex) {
  return ['Cyan', 'Magenta', 'Yellow', 'Black'].map(
    (name) => plates[name][pixelIndex],
  );
}

/** Returns the share of pixels that differ by more than `tolerance` in a channel. */
function getMismatchRatio(first, second, tolerance) {
  const pixelIndexes = createRange(0, first.length / 4);
  const differs = (index) =>
    [0, 1, 2].some(
      (channel) =>
        Math.abs(first[4 * index + channel] - second[4 * index + channel]) >
        tolerance,
    );
  return pixelIndexes.filter(differs).length / pixelIndexes.length;
}

describe.each(['digital', 'print'])(
  'Poppler renders a %s PDF like the canvas',
  (pdfVariant) => {
    it.each(Object.keys(PDF_SCENES))('with %s', async (name) => {
      const environment = await createEnvironment();
      const document = await PDF_SCENES[name](environment);
      const pageCount = document.pages.length;
      const path = await writePdf(
        document,
        {format: 'pdf', pdfVariant, imagePpi: 300},
        environment,
      );

      const png = runProgram('pdftoppm', [
        '-png',
        '-displayprofile',
        SRGB_PATH,
        '-defaultcmykprofile',
        'assets/profiles/ISOcoated_v2_300_bas.icc',
        '-scale-to',
        '400',
        '-f',
        pageCount,
        path,
      ]);
      const {pixels} = decodePixels(environment.services.graphics, png);

      const canvas = await renderPage(document, {
        ...environment,
        pageIndex: pageCount - 1,
        scale: 4,
        backgroundColor: 'white',
      });
      expect(getMismatchRatio(pixels, canvas.pixels, 24)).toBeLessThan(0.02);
    });
  },
);

it('gives Poppler the line breaks of a 100-line story', async () => {
  const paragraphs = createRange(0, 50).map((index) => ({
    text: `Paragraph ${index} of the official (final) coast guide runs on to a second line.`,
    format: {fontFamily: 'Source Serif 4', alignment: 'justify'},
  }));
  const document = createTextDocument(
    paragraphs,
    [{width: 200, height: 1300}],
    {height: 1300},
  );
  const [layout] = await layOutDocument(document);

  const text = String(
    runProgram('pdftotext', ['-raw', await writePdf(document, PRINT), '-']),
  );

  expect(layout.lines).toHaveLength(100);
  expect(text.trim().split('\n')).toEqual(
    getLineTexts(layout).map((line) => line.trim()),
  );
});

it('embeds each font as a subset with a Unicode map', async () => {
  const path = await writePdf(createTextDocument(['Text']), PRINT);

  expect(String(runProgram('pdffonts', [path]))).toMatch(
    /[A-Z]{6}\+Cousine\S* +CID TrueType +Identity-H +yes yes yes/,
  );
});

describe("Ghostscript's separations", () => {
  it.each([
    ['CMYK', createInkColor(0, 0, 0, 100)],
    ['RGB', createColor('rgb', [0, 0, 0])],
  ])(
    'show %s black text on the K plate alone, overprinting',
    async (_, color) => {
      const document = createTextDocument([
        {text: 'Ink', format: {color, fontSize: 30, fontWeight: 700}},
      ]);
      appendLayer(
        document,
        createRectangleLayer({
          width: 200,
          height: 200,
          fill: createInkFill(40, 0, 0, 0),
        }),
      ).order = -1;

      const {Cyan, Magenta, Yellow, Black} = separateInks(
        await writePdf(document, PRINT),
      );

      expect(
        [Cyan, Magenta, Yellow].map((plate) => [...new Set(plate)]),
      ).toEqual([[40], [0], [0]]);
      expect(Black).toContain(100);
    },
  );

  it('show a tint of a spot color on its own plate', async () => {
    const fill = createSolidPaint({swatchId: 'gold', tint: 0.6, alpha: 1});

    const plates = separateInks(
      await writePdf(
        createTestDocument([createRectangleLayer({fill})], {
          swatches: SPOT_SWATCHES,
        }),
        PRINT,
      ),
    );

    expect([...getInksAt(plates, 5050), plates['Gold 871'][5050]]).toEqual([
      0, 0, 0, 0, 60,
    ]);
  });

  it('mix a spot and a process color in a gradient', async () => {
    const stops = [
      {offset: 0, color: {swatchId: 'gold', tint: 1, alpha: 1}},
      {offset: 1, color: createInkColor(100, 0, 0, 0)},
    ];
    const fill = {
      type: 'linear',
      start: {x: 0, y: 0},
      end: {x: 100, y: 0},
      stops,
    };

    const plates = separateInks(
      await writePdf(
        createTestDocument([createRectangleLayer({fill})], {
          swatches: SPOT_SWATCHES,
        }),
        PRINT,
      ),
    );

    expect(
      getMaxDifference(
        [...getInksAt(plates, 5025), plates['Gold 871'][5025]],
        [25, 0, 0, 0, 75],
      ),
    ).toBeLessThanOrEqual(2);
  });

  it.each([true, false])(
    'show a cyan JPEG on the C plate alone, with isAdobe %s',
    async (isAdobe) => {
      const environment = await createEnvironment();
      const document = createTestDocument();
      const assetId = await addImageAsset(
        environment,
        document,
        createCmykJpeg([255, 0, 0, 0], {isAdobe}),
      );
      appendLayer(
        document,
        createImageLayer({assetId, transform: createScale(12.5)}),
      );

      const plates = separateInks(await writePdf(document, PRINT, environment));

      expect(getInksAt(plates, 5050)).toEqual([100, 0, 0, 0]);
    },
  );

  it('show the inks of a brush stroke', async () => {
    const document = {...PDF_SCENES['a paint layer'](), colorMode: 'CMYK'};
    const [{payload}] = document.layers.values();
    payload.operations.forEach((operation) =>
      Object.assign(operation, {color: createInkColor(100, 0, 60, 5)}),
    );

    expect(
      getInksAt(separateInks(await writePdf(document, PRINT)), 4550),
    ).toEqual([100, 0, 60, 5]);
  });
});
