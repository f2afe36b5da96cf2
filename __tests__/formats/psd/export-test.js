import {produce} from 'immer';

import {
  createPixelRecord,
  createSampleRecords,
} from '../../../dev/fixtures/psd';
import {createMemory} from '../../../dev/stand-ins/memory';
import {createNodeServices} from '../../../dev/stand-ins/node-services';
import {parseColor} from '../../../lib/color';
import {
  appendTextFrame,
  createEffect,
  createGroupLayer,
  createMaskSettings,
  createParagraph,
  createSolidPaint,
  createStory,
  createStrokeStyle,
  getFrameStory,
  getStoryRange,
  replaceText,
} from '../../../lib/document';
import {readInkSamples} from '../../../lib/formats/raster/ink-images';
import {BLEND_MODES} from '../../../lib/render';
import {DocumentRepository} from '../../../lib/storage';
import {createTestAdjustment} from '../../support/adjustments';
import {
  createRectangleLayer,
  createTestDocument,
} from '../../support/documents';
import {createInkFill, exportDocument} from '../../support/exporting';
import {importBytes} from '../../support/imports';
import {getMaxDifference} from '../../support/pixels';
import {
  decodePsd,
  findNamedLayer,
  getNameTree,
  importRecords,
} from '../../support/psd';
import {renderPage} from '../../support/rendering';
import {installFormat1Document} from '../../support/stored-documents';

const SQUARE = {x: 30, y: 30, width: 40, height: 40, color: [200, 100, 50]};
const STOPS = ['#303080', '#c0a050'].map((text, offset) => ({
  offset,
  color: parseColor(text),
}));
const ON_WHITE = {backgroundColor: 'white'};

async function exportPsd(document, {services, assetStore} = {}) {
  const {bytes, report} = await exportDocument(
    document,
    {format: 'psd', pageTo: 1},
    services && {services, assetStore},
  );
  return {bytes, report, psd: decodePsd(bytes)};
}

/** Exports and imports a document. `difference` is the largest change of a level. */
async function convertBothWays(document, environment) {
  const exported = await exportPsd(document, environment);
  const imported = await importBytes(exported.bytes);
  const expected = await renderPage(document, {
    services: environment?.services,
    assetStore: environment?.assetStore,
    ...ON_WHITE,
  });
  const actual = await imported.render(ON_WHITE);
  return {
    ...exported,
    ...imported,
    difference: getMaxDifference(expected.pixels, actual.pixels),
  };
}

describe('layers', () => {
  it('keeps the tree and look of an imported file', async () => {
    const source = await importRecords(createSampleRecords());
    const {document, difference} = await convertBothWays(
      source.document,
      source,
    );

    expect(getNameTree(document)).toEqual(getNameTree(source.document));
    expect(difference).toBeLessThanOrEqual(1);
  });

  it('keeps the look of a document with every layer type', async () => {
    const services = await createNodeServices();
    const id = await installFormat1Document(services.fileSystem);
    const {document, assetStore} = await new DocumentRepository(
      services,
    ).openDocument(id);
    const {difference} = await convertBothWays(
      {...document, colorMode: 'RGB'},
      {services, assetStore},
    );

    expect(difference).toBeLessThanOrEqual(8);
  });

  it('refuses an export that exceeds the memory', async () => {
    const services = {
      ...(await createNodeServices()),
      memory: createMemory(1024),
    };

    await expect(
      exportPsd(createTestDocument([createRectangleLayer()]), {services}),
    ).rejects.toThrow('more memory');
  });

  it('keeps every blend mode', async () => {
    const blendModes = Object.keys(BLEND_MODES);
    const {bytes} = await exportPsd(
      createTestDocument(
        blendModes.map((blendMode) => createGroupLayer({blendMode})),
      ),
    );
    const {document} = await importBytes(bytes);

    expect(
      [...document.layers.values()].map(({blendMode}) => blendMode),
    ).toEqual(blendModes);
  });

  it.each(['<a>&"(x)\\', '../x', 'Café 日本 🎨'])(
    'keeps the name %s as text',
    async (name) => {
      const {psd} = await exportPsd(
        createTestDocument([createRectangleLayer({name})]),
      );

      expect(psd.children[0].name).toBe(name);
    },
  );

  it('stores the pixels of a hidden layer, also outside the page', async () => {
    const {psd} = await exportPsd(
      createTestDocument([
        createRectangleLayer({...SQUARE, x: -10, visible: false}),
      ]),
    );
    const [{hidden, left, imageData}] = psd.children;

    expect([hidden, left, ...imageData.data.subarray(0, 4)]).toEqual([
      true,
      -10,
      200,
      100,
      50,
      255,
    ]);
  });

  it('stores a composite with the transparency of the page', async () => {
    const document = createTestDocument(
      [createRectangleLayer({...SQUARE, x: 1010, opacity: 0.6})],
      {width: 1100},
    );
    const {psd} = await exportPsd(document);
    const getPixel = (x) =>
      psd.imageData.data.subarray(4 * (50 * 1100 + x), 4 * (50 * 1100 + x + 1));

    expect(
      getMaxDifference(
        [...getPixel(1040), getPixel(1060)[3]],
        [200, 100, 50, 153, 0],
      ),
    ).toBeLessThanOrEqual(2);
  });

  it('writes an imported artboard as an artboard', async () => {
    const artboard = {
      rect: {left: 0, top: 0, right: 20, bottom: 40},
      backgroundType: 4,
      color: {r: 255, g: 0, b: 0},
    };
    const source = await importRecords([
      {artboard, children: [createPixelRecord()]},
    ]);
    const {psd} = await exportPsd(source.document, source);

    expect(psd.children).toMatchObject([
      {artboard, children: [{name: 'Pixels'}]},
    ]);
  });

  it('keeps the inks of a CMYK document', async () => {
    const layer = createRectangleLayer({
      fill: createInkFill(20, 0, 0, 100),
      effects: [createEffect('blur', {sigmaX: 0, sigmaY: 0})],
    });
    const {document, assetStore} = await convertBothWays(
      createTestDocument([layer], {colorMode: 'CMYK'}),
    );
    const inkAsset = [...document.assets.values()].find(
      ({format}) => format === 'inks',
    );

    expect([
      ...(await readInkSamples(assetStore, inkAsset)).subarray(0, 4),
    ]).toEqual([51, 0, 0, 255]);
  });
});

describe('live content', () => {
  it.each([
    [
      'a skewed gradient',
      {
        fill: {
          type: 'linear',
          stops: STOPS,
          start: {x: 30, y: 30},
          end: {x: 70, y: 60},
          transform: [1, 0.2, 0, 1, 0, 0],
        },
      },
    ],
    [
      'a radial gradient',
      {
        fill: {
          type: 'radial',
          stops: STOPS,
          center: {x: 40, y: 50},
          radius: 30,
        },
      },
    ],
    [
      'a dashed stroke',
      {
        stroke: createStrokeStyle({
          paint: createSolidPaint(parseColor('blue')),
          width: 4,
          dashes: [8, 4],
        }),
      },
    ],
    ...[
      'dropShadow',
      'innerShadow',
      'outerGlow',
      'outline',
      'colorOverlay',
      'gradientOverlay',
    ].map((type) => [`the effect ${type}`, {effects: [createEffect(type)]}]),
  ])('keeps a shape with %s', async (label, fields) => {
    // The size is a power of two, so that the file's fixed-point coordinates are exact.
    const source = createTestDocument(
      [createRectangleLayer({...SQUARE, ...fields})],
      {width: 128, height: 128},
    );
    const {document, report, difference} = await convertBothWays(source);

    expect([findNamedLayer(document, 'Path').type, report]).toEqual([
      'vector',
      [],
    ]);
    expect(difference).toBeLessThanOrEqual(5);
  });

  it.each([
    ['exposure', {stops: 0.5}],
    ['brightnessContrast', {brightness: 30, contrast: 20}],
    ['levels', {rgb: {inputBlack: 20, gamma: 1.4}, red: {outputWhite: 200}}],
    [
      'curves',
      {
        green: {
          points: [
            {x: 0, y: 0.2},
            {x: 1, y: 0.6},
          ],
        },
      },
    ],
    ['whiteBalance', {temperature: 30}],
    ['hueSaturation', {master: {saturation: -30}, reds: {hue: 40}}],
    ['hueSaturation', {colorize: true, master: {hue: -120, saturation: 50}}],
    ['vibrance', {vibrance: 60}],
    ['colorBalance', {midtones: {cyanRed: -50}}],
    ['blackAndWhite', {reds: 90, isTinted: true}],
    ['photoFilter', {density: 60}],
    ['channelMixer', {red: {blue: -50}}],
    ['selectiveColor', {reds: {cyan: 70}}],
    ['gradientMap', {}],
    ['posterize', {levelCount: 3}],
    ['threshold', {level: 90}],
  ])('keeps %s with %j as an adjustment', async (kind, values) => {
    const source = createTestDocument(
      [
        createRectangleLayer({color: SQUARE.color}),
        createTestAdjustment(kind, values),
      ],
      {width: 8, height: 8},
    );
    const {psd, difference} = await convertBothWays(source);

    expect(psd.children[1].adjustment).toBeDefined();
    expect(difference).toBeLessThanOrEqual(2);
  });

  it.each([
    ['vectorMask', {}],
    ['mask', {alpha: 0.5}],
  ])('writes the %s of a group', async (key, fields) => {
    const group = createGroupLayer();
    const maskSettings = createMaskSettings({
      mode: 'alpha',
      isInverted: true,
      feather: 2,
    });
    const source = createTestDocument(
      [
        group,
        createRectangleLayer({parentId: group.id}),
        createRectangleLayer({
          ...SQUARE,
          ...fields,
          parentId: group.id,
          maskSettings,
        }),
      ],
      {width: 128, height: 128},
    );
    const {psd, difference} = await convertBothWays(source);

    expect(psd.children[0][key]).toBeDefined();
    expect(difference).toBeLessThanOrEqual(2);
  });
});

describe('conversions', () => {
  it.each([
    [
      'a filter',
      [createRectangleLayer(SQUARE), createTestAdjustment('gaussianBlur')],
    ],
    [
      'a clipped filter',
      [
        createRectangleLayer(SQUARE),
        createTestAdjustment('vignette', {}, {isClipped: true}),
      ],
    ],
    [
      'a blur effect',
      [createRectangleLayer({...SQUARE, effects: [createEffect('blur')]})],
    ],
    [
      'a repeating gradient',
      [
        createRectangleLayer({
          fill: {
            type: 'linear',
            stops: STOPS,
            start: {x: 0, y: 0},
            end: {x: 20, y: 0},
            spread: 'repeat',
          },
        }),
      ],
    ],
  ])('rasterizes and reports %s', async (label, layers) => {
    const {report, difference} = await convertBothWays(
      createTestDocument(layers),
    );

    expect(report).toContainEqual({
      message: expect.stringContaining('pixel'),
      layerId: layers.at(-1).id,
    });
    expect(difference).toBeLessThanOrEqual(2);
  });
});

describe('text', () => {
  it('writes edited text to its record, its pixels and the composite', async () => {
    const source = await importRecords(
      createSampleRecords().filter(({text}) => text),
    );
    const story = getFrameStory(
      source.document,
      findNamedLayer(source.document, 'Café').id,
    );
    const document = produce(source.document, (draft) => {
      replaceText(draft, {
        storyId: story.id,
        range: getStoryRange(story),
        text: '(Tea)\\',
      });
    });
    const {psd, difference, render} = await convertBothWays(document, source);
    const getAlphas = (pixels) =>
      pixels.filter((level, index) => index % 4 === 3);

    expect(psd.children[0].text).toMatchObject({
      text: '(Tea)\\',
      style: {font: {name: 'FuturaPT-Bold'}},
    });
    expect(difference).toBeLessThanOrEqual(1);
    expect(
      getMaxDifference(
        getAlphas(psd.imageData.data),
        getAlphas((await render()).pixels),
      ),
    ).toBeLessThanOrEqual(1);
  });

  it('gives each linked frame its own part of the story', async () => {
    const text = 'The path leaves the harbour and climbs through gorse.';
    const document = createTestDocument();
    const story = createStory({
      paragraphs: [createParagraph({text, format: {hasWidowControl: false}})],
    });
    [15, 80].forEach((height) =>
      appendTextFrame(document, story, {width: 100, height}),
    );
    const {psd} = await exportPsd(document);

    expect(psd.children.map((record) => record.text.text)).toEqual([
      'The path leaves ',
      'the harbour and climbs through gorse.',
    ]);
  });
});
