import {createPixelRecord, createRectanglePath} from '../../dev/fixtures/psd';
import {PYTHON_PATH} from '../../dev/server/python';
import {parseColor, writeLinkProfile} from '../../lib/color';
import {
  appendLayer,
  appendTextFrame,
  createEffect,
  createGroupLayer,
  createMaskSettings,
  createParagraph,
  createShapeLayer,
  createSolidPaint,
  createStory,
  createStrokeStyle,
} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {createTestAdjustment} from '../support/adjustments';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {createInkFill, exportDocument} from '../support/exporting';
import {importRecords} from '../support/psd';
import {renderPage} from '../support/rendering';
import {runProgram, writeTemporaryFile} from './support/programs';

const LEVEL_TOLERANCE = 10;

function createPoster() {
  const stops = ['#203070', '#f0c060'].map((text, offset) => ({
    offset,
    color: parseColor(text),
  }));
  const group = createGroupLayer({name: 'Artwork', opacity: 0.8});
  const tint = createRectangleLayer({
    name: 'Tint',
    parentId: group.id,
    x: 60,
    width: 30,
    color: [0, 160, 255],
    blendMode: 'multiply',
  });
  const document = createTestDocument([
    createRectangleLayer({
      name: 'Sky',
      height: 80,
      fill: {type: 'linear', stops, start: {x: 10, y: 0}, end: {x: 70, y: 80}},
    }),
    group,
    createShapeLayer({
      kind: 'ellipse',
      name: 'Sun',
      parentId: group.id,
      width: 40,
      height: 30,
      transform: createTranslation(10, 10),
      fill: createSolidPaint(parseColor('gold')),
      stroke: createStrokeStyle({
        paint: createSolidPaint(parseColor('maroon')),
        width: 4,
      }),
    }),
    tint,
    createRectangleLayer({
      parentId: tint.id,
      y: 50,
      color: [60, 60, 60],
      maskSettings: createMaskSettings(),
    }),
    createRectangleLayer({
      name: 'Card',
      x: 10,
      y: 50,
      width: 30,
      height: 12,
      color: [255, 255, 255],
      effects: [createEffect('dropShadow')],
    }),
    createRectangleLayer({
      name: 'Stripe',
      x: 20,
      width: 8,
      color: [200, 0, 0],
      isClipped: true,
    }),
    createRectangleLayer({name: 'Draft', visible: false}),
  ]);
  appendTextFrame(
    document,
    createStory({paragraphs: [createParagraph({text: 'Café (x)\\'})]}),
    {
      name: '<a>&"(x)\\',
      sizing: 'auto',
      transform: createTranslation(8, 76),
    },
  );
  appendLayer(
    document,
    createTestAdjustment('levels', {rgb: {gamma: 1.4}}, {name: 'Levels'}),
  );
  return document;
}

function createInkSample() {
  return createTestDocument(
    [
      createRectangleLayer({height: 60, fill: createInkFill(60, 10, 20, 10)}),
      createRectangleLayer({
        x: 40,
        y: 40,
        width: 40,
        height: 40,
        color: [180, 120, 90],
      }),
    ],
    {colorMode: 'CMYK'},
  );
}

/** Resolves to what psd-tools reads from the export of `document`, with the share of levels in which each of its images differs. */
async function readWithPsdTools(document, environment) {
  const {bytes} = await exportDocument(document, {format: 'psd'}, environment);
  const {colorMode, layers, ...images} = JSON.parse(
    runProgram(PYTHON_PATH, [
      `${__dirname}/support/describe_psd.py`,
      writeTemporaryFile('export.psd', bytes),
    ]),
  );
  const {pixels} = await renderPage(document, {
    ...environment,
    backgroundColor: 'white',
  });
  const getMismatchRatio = (name) =>
    images[name].filter(
      (level, index) => Math.abs(level - pixels[index]) > LEVEL_TOLERANCE,
    ).length / pixels.length;
  return {colorMode, layers, getMismatchRatio};
}

it('gives psd-tools the layer tree of the document', async () => {
  expect((await readWithPsdTools(createPoster())).layers).toMatchObject([
    {name: 'Sky', kind: 'shape'},
    {
      name: 'Artwork',
      blendMode: 'PASS_THROUGH',
      children: [
        {name: 'Sun', kind: 'shape'},
        {name: 'Tint', blendMode: 'MULTIPLY', hasMask: true},
      ],
    },
    {name: 'Card', effects: ['DropShadow']},
    {name: 'Stripe'},
    {name: 'Draft', kind: 'solidcolorfill', visible: false},
    {name: '<a>&"(x)\\', text: 'Café (x)\\'},
    {name: 'Levels', kind: 'levels'},
  ]);
});

it.each([
  [
    'a pixel layer with a vector mask',
    {
      children: [
        createPixelRecord({
          vectorMask: {paths: [createRectanglePath([0, 0, 20, 40])]},
        }),
      ],
    },
  ],
  ['a clipped group', {clipping: true, children: [createPixelRecord()]}],
  [
    'a color lookup',
    {
      adjustment: {
        type: 'color lookup',
        profile: writeLinkProfile({
          description: 'Gray',
          gridSize: 2,
          table: new Uint8Array(24).fill(128),
        }),
      },
    },
  ],
])('shows %s in psd-tools as Deckle does', async (label, record) => {
  const {document, services, assetStore} = await importRecords([
    createPixelRecord({height: 20, color: [200, 0, 0]}),
    record,
  ]);
  const {getMismatchRatio} = await readWithPsdTools(document, {
    services,
    assetStore,
  });

  expect(getMismatchRatio('renderedPixels')).toBe(0);
});

describe.each([
  ['RGB', createPoster],
  ['CMYK', createInkSample],
])('an exported %s file in psd-tools', (colorMode, createSample) => {
  let result;

  beforeAll(async () => {
    result = await readWithPsdTools(createSample());
  });

  it('has the color mode of the document', () => {
    expect(result.colorMode).toBe(colorMode);
  });

  it.each([
    ['its stored composite', 'storedPixels'],
    ['the composite of its layer pixels', 'renderedPixels'],
    ['the composite of its paths and fills', 'redrawnPixels'],
  ])('looks like the document in %s', (label, name) => {
    expect(result.getMismatchRatio(name)).toBeLessThan(0.02);
  });
});
