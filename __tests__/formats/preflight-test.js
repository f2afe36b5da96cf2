import {createColor} from '../../lib/color';
import {
  appendLayer,
  createImageLayer,
  createSolidPaint,
} from '../../lib/document';
import {createScale} from '../../lib/geometry';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  addImageAsset,
  createEnvironment,
  createInkColor,
  createInkFill,
  createPhotoDocument,
  exportDocument,
} from '../support/exporting';
import {createCmykJpeg} from '../support/jpeg';
import {createTextDocument} from '../support/text';

const PRINT = {format: 'pdf', pdfVariant: 'print'};

let environment;

beforeEach(async () => {
  environment = await createEnvironment();
});

/** Resolves to `[layerId, message]` for each finding. */
async function listFindings(document, options) {
  const confirmFindings = jest.fn(() => true);
  await exportDocument(
    document,
    {...PRINT, ...options},
    {...environment, confirmFindings},
  );
  return confirmFindings.mock.calls
    .flat(2)
    .map(({layerId, message}) => [layerId, message]);
}

it('finds an image of low resolution', async () => {
  const document = await createPhotoDocument(environment, (fields) =>
    createImageLayer({...fields, transform: createScale(5)}),
  );

  expect(await listFindings(document)).toEqual([
    ['photo', expect.stringContaining('only 120 ppi')],
  ]);
});

it.each([
  ['overset', {text: 'word '.repeat(100)}],
  ['“Futura” is missing', {text: 'Text', format: {fontFamily: 'Futura'}}],
  ['the characters 漢', {text: '漢'}],
  [
    '400% ink',
    {text: 'Text', format: {color: createInkColor(100, 100, 100, 100)}},
  ],
])('finds a text problem: %s', async (message, paragraph) => {
  expect(await listFindings(createTextDocument([paragraph]))).toEqual([
    ['frame0', expect.stringContaining(message)],
  ]);
});

it('finds only the colors over the ink limit', async () => {
  const fills = [
    createInkFill(70, 65, 65, 100),
    createInkFill(80, 70, 70, 100),
    createSolidPaint(createColor('rgb', [0.01, 0, 0])),
  ];
  const document = createTestDocument(
    fills.map((fill, index) =>
      createRectangleLayer({id: `fill${index}`, fill}),
    ),
  );

  expect(await listFindings(document)).toEqual([
    [
      'fill1',
      expect.stringContaining('320% ink, over this profile’s limit of 300%'),
    ],
  ]);
});

it('finds a CMYK image over the ink limit', async () => {
  const document = createTestDocument([], {dpi: 300});
  const assetId = await addImageAsset(
    environment,
    document,
    createCmykJpeg([255, 255, 255, 128], {isAdobe: true}),
  );
  appendLayer(document, createImageLayer({id: 'photo', assetId}));

  expect(await listFindings(document)).toEqual([
    ['photo', expect.stringContaining('350% ink')],
  ]);
});

it('finds artwork that stops at a cut edge, but not at the spine or in the bleed', async () => {
  const starts = {spine: 0, inside: 40, edge: 80, bleed: 89};
  const layers = Object.entries(starts).map(([id, x]) =>
    createRectangleLayer({id, x, y: 40, width: 20, height: 20}),
  );

  const findings = await listFindings(
    createTestDocument(layers, {facingPages: true}),
    {bleed: true, bleedMm: 3},
  );

  expect(findings).toEqual([
    ['edge', expect.stringContaining('short of the bleed')],
  ]);
});

it('checks only the exported pages', async () => {
  const document = createTestDocument(
    [createRectangleLayer({fill: createInkFill(100, 100, 100, 100)})],
    {pageCount: 2},
  );

  expect(await listFindings(document, {pageFrom: 2})).toEqual([]);
});
