import {
  createPixelLength,
  createPixelRecord,
  createRectanglePath,
  createSampleRecords,
} from '../../../dev/fixtures/psd';
import {writeLinkProfile} from '../../../lib/color';
import {
  LINE_BREAK,
  getFrameStory,
  getParagraphs,
  getSpans,
} from '../../../lib/document';
import {
  findNamedLayer,
  getNameTree,
  importRecords,
  matchLevels,
} from '../../support/psd';

const RED = {r: 255, g: 0, b: 0};
const RED_FILL = {type: 'color', color: RED};
const SQUARE = {
  left: 10,
  top: 10,
  width: 20,
  height: 20,
  color: [128, 128, 128],
};
const BLACK_TO_WHITE = {
  type: 'solid',
  smoothness: 0,
  colorStops: [0, 1].map((location) => ({
    location,
    midpoint: 0.5,
    color: {k: 255 * (1 - location)},
  })),
  opacityStops: [{location: 0, midpoint: 0.5, opacity: 1}],
};

async function importLayer(record, fields) {
  const {document, render} = await importRecords(
    [{...record, name: 'Layer'}],
    fields,
  );
  return {
    document,
    layer: findNamedLayer(document, 'Layer'),
    ...(await render()),
  };
}

describe('layers', () => {
  it.each([
    ['PSD', {}],
    ['PSB', {psb: true}],
  ])('keeps the names, order and groups of a %s', async (label, options) => {
    const {document} = await importRecords(createSampleRecords(), {options});

    expect(getNameTree(document)).toEqual([
      'Photo',
      {Artwork: ['Badge', 'Tint']},
      'Café',
      'Invert',
    ]);
  });

  it.each([
    [{hidden: true}, {visible: false}],
    [{protected: {all: true}}, {locked: true}],
    [
      {transparencyProtected: true},
      {locked: false, params: {isAlphaLocked: true}},
    ],
    [
      {opacity: 0.4, fillOpacity: 0.2},
      {opacity: 0.4, fillOpacity: 0.2},
    ],
    [{blendMode: 'linear dodge'}, {blendMode: 'linearDodge'}],
    [{clipping: true}, {isClipped: true}],
  ])('reads %j as %j', async (fields, expected) => {
    expect((await importLayer(createPixelRecord(fields))).layer).toMatchObject(
      expected,
    );
  });

  it.each([
    ['vivid light', [255, 0, 0, 255]],
    ['hard mix', [0, 0, 255, 255]],
  ])(
    'blends pure red over pure blue in %s as Photoshop does',
    async (blendMode, expectedPixel) => {
      const {render} = await importRecords([
        createPixelRecord({color: [0, 0, 255]}),
        createPixelRecord({color: [255, 0, 0], blendMode}),
      ]);

      expect((await render()).getPixel(5, 5)).toEqual(expectedPixel);
    },
  );

  it('turns a smart object into an image layer', async () => {
    const placedLayer = {
      id: '20953ddb-9391-11ec-b4f1-c15674f50bc4',
      type: 'raster',
      width: 40,
      height: 40,
      transform: [0, 0, 40, 0, 40, 40, 0, 40],
    };

    expect(
      (await importLayer(createPixelRecord({placedLayer}))).layer.type,
    ).toBe('image');
  });

  it('crops an artboard to its rectangle, over its color', async () => {
    const {getPixel} = await importLayer({
      artboard: {
        rect: {left: 0, top: 0, right: 20, bottom: 40},
        backgroundType: 4,
        color: RED,
      },
      children: [createPixelRecord(SQUARE)],
    });

    expect([5, 15, 25].map((x) => getPixel(x, 20))).toEqual([
      [255, 0, 0, 255],
      [128, 128, 128, 255],
      [0, 0, 0, 0],
    ]);
  });

  it('keeps guides', async () => {
    const guides = [{direction: 'vertical', location: 12.5}];
    const {document} = await importLayer(
      {},
      {imageResources: {gridAndGuidesInformation: {guides}}},
    );

    expect([...document.guides.values()]).toMatchObject([
      {axis: 'x', position: 12.5},
    ]);
  });

  it('reports a blending option that Deckle lacks with its layer', async () => {
    const {document, layer} = await importLayer(
      createPixelRecord({knockout: true}),
    );

    expect(document.importReport).toEqual([
      {message: expect.stringContaining('Knockout'), layerId: layer.id},
    ]);
  });
});

describe('masks', () => {
  const mask = createPixelRecord({
    width: 20,
    color: [0, 0, 0],
    defaultColor: 255,
  });
  const vectorMask = {paths: [createRectanglePath([0, 0, 20, 40])]};

  it.each([
    ['a pixel mask', {mask}, [0, 255]],
    ['a disabled mask', {mask: {...mask, disabled: true}}, [255, 255]],
    [
      'a mask with a density',
      {mask: {...mask, userMaskDensity: 0.6}},
      [102, 255],
    ],
    ['a vector mask', {vectorMask}, [255, 0]],
    [
      'an inverted vector mask',
      {vectorMask: {...vectorMask, invert: true}},
      [0, 255],
    ],
    ['both kinds of mask', {mask, vectorMask}, [0, 0]],
  ])(
    'applies %s in page coordinates',
    async (label, fields, expectedAlphas) => {
      const {getPixel} = await importLayer(
        createPixelRecord({...SQUARE, ...fields}),
      );

      expect([15, 25].map((x) => getPixel(x, 20)[3])).toEqual(expectedAlphas);
    },
  );
});

describe('shapes and fills', () => {
  it('keeps a shape as a path with its stroke', async () => {
    const {layer} = await importLayer({
      vectorFill: RED_FILL,
      vectorMask: {paths: [createRectanglePath([10, 10, 30, 30])]},
      vectorStroke: {
        strokeEnabled: true,
        fillEnabled: false,
        lineWidth: {units: 'Points', value: 2},
        lineDashSet: [2, 1].map((value) => ({units: 'None', value})),
        lineAlignment: 'outside',
        resolution: 144,
      },
    });

    expect(layer.params).toMatchObject({
      kind: 'path',
      fill: null,
      stroke: {width: 4, dashes: [8, 4], alignment: 'outside'},
    });
  });

  it('subtracts one path of a shape from another', async () => {
    const paths = [
      createRectanglePath([0, 0, 20, 40]),
      createRectanglePath([10, 0, 30, 40], 'subtract'),
    ];
    const {getPixel} = await importLayer({
      vectorFill: RED_FILL,
      vectorMask: {paths},
    });

    expect([5, 15, 25].map((x) => getPixel(x, 20)[3])).toEqual([255, 0, 0]);
  });

  it('keeps a gradient fill as a gradient across the page', async () => {
    const {layer} = await importLayer({
      vectorFill: {...BLACK_TO_WHITE, style: 'linear', angle: 90},
    });

    expect(layer.params.fill).toMatchObject({
      type: 'linear',
      start: {y: 40.5},
      end: {y: 0.5},
      stops: [{offset: 0}, {offset: 1}],
    });
  });

  it('draws an angle gradient that has no stored pixels', async () => {
    const {getPixel} = await importLayer({
      vectorFill: {...BLACK_TO_WHITE, style: 'angle', angle: 0},
    });

    expect([
      getPixel(20, 35)[0],
      getPixel(5, 20)[0],
      getPixel(20, 5)[0],
    ]).toEqual(matchLevels([64, 128, 191]));
  });
});

describe('effects', () => {
  const style = {
    enabled: true,
    blendMode: 'normal',
    opacity: 1,
    color: RED,
    size: createPixelLength(6),
  };

  it('keeps a drop shadow live, under the global light', async () => {
    const dropShadow = [
      {
        ...style,
        useGlobalLight: true,
        angle: 0,
        distance: createPixelLength(5),
      },
    ];
    const {layer} = await importLayer(
      createPixelRecord({effects: {dropShadow}}),
      {imageResources: {globalAngle: 90}},
    );

    expect(layer.effects).toMatchObject([
      {type: 'dropShadow', offsetX: expect.closeTo(0), offsetY: 5},
    ]);
  });

  it.each([
    [true, 0],
    [false, 255],
  ])(
    'with layerConceals %s, shows a shadow under an empty fill at alpha %i',
    async (layerConceals, expectedAlpha) => {
      const effects = {dropShadow: [{...style, layerConceals}]};
      const {getPixel} = await importLayer(
        createPixelRecord({...SQUARE, fillOpacity: 0, effects}),
      );

      expect(getPixel(20, 20)[3]).toBe(expectedAlpha);
    },
  );

  it('reports the pixel layer of an effect that Deckle lacks', async () => {
    const {document} = await importLayer(
      createPixelRecord({...SQUARE, effects: {satin: style}}),
    );

    expect(document.layers.get(document.importReport[0].layerId)).toMatchObject(
      {type: 'pixel', name: 'Layer: Satin'},
    );
  });

  it('rasterizes an inner glow along the inside of the edge', async () => {
    const {getPixel} = await importLayer(
      createPixelRecord({...SQUARE, effects: {innerGlow: style}}),
    );

    expect([9, 10, 20].map((x) => getPixel(x, 20)[0] > 200)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('rasterizes a bevel with its highlight toward the light', async () => {
    const bevel = {
      ...style,
      style: 'inner bevel',
      angle: 90,
      highlightColor: {k: 0},
      shadowColor: {k: 255},
    };
    const {getPixel} = await importLayer(
      createPixelRecord({...SQUARE, effects: {bevel}}),
    );

    expect(
      [11, 20, 28].map((y) => Math.round(getPixel(20, y)[0] / 128)),
    ).toEqual([2, 1, 0]);
  });
});

describe('text', () => {
  it('shows the stored pixels of text in a missing font', async () => {
    const text = {text: 'Hi', style: {font: {name: 'FuturaPT-Bold'}}};

    expect(
      (await importLayer(createPixelRecord({...SQUARE, text}))).getPixel(
        29,
        29,
      ),
    ).toEqual([128, 128, 128, 255]);
  });

  it('reports a missing font with its layer', async () => {
    const {document, layer} = await importLayer({
      text: {text: 'Hi', style: {font: {name: 'FuturaPT-Bold'}}},
    });

    expect(document.importReport).toEqual([
      {message: expect.stringContaining('“Futura PT”'), layerId: layer.id},
    ]);
  });

  it('splits style runs at paragraphs, with their font names and shown sizes', async () => {
    const {document, layer} = await importLayer({
      text: {
        text: 'One\nTwo\u0003more',
        transform: [2, 0, 0, 2, 0, 20],
        styleRuns: [
          {length: 5, style: {font: {name: 'FuturaPT-Bold'}, fontSize: 10}},
          {length: 7, style: {font: {name: 'ArialMT'}, fontSize: 6}},
        ],
      },
    });

    expect(
      getParagraphs(getFrameStory(document, layer.id)).map(getSpans),
    ).toMatchObject([
      [{text: 'One', format: {postscriptName: 'FuturaPT-Bold', fontSize: 20}}],
      [
        {text: 'T'},
        {
          text: `wo${LINE_BREAK}more`,
          format: {postscriptName: 'ArialMT', fontSize: 12},
        },
      ],
    ]);
  });
});

describe('adjustments', () => {
  const swappingProfile = writeLinkProfile({
    description: 'Swap red and blue',
    gridSize: 2,
    table: [0, 1, 2, 3, 4, 5, 6, 7].flatMap((index) =>
      [1, 2, 4].map((bit) => (index & bit ? 255 : 0)),
    ),
  });

  it.each([
    [
      'curves',
      {
        channels: [
          [],
          [
            {input: 0, output: 255},
            {input: 255, output: 0},
          ],
        ],
      },
      [55, 100, 50],
    ],
    [
      'hue/saturation',
      {master: {hue: 120, saturation: 0, lightness: 0}},
      [50, 200, 100],
    ],
    ['brightness/contrast', {brightness: 20, useLegacy: true}, [220, 120, 70]],
    [
      'channel mixer',
      {monochrome: true, gray: {red: 0, green: 100, blue: 0, constant: 0}},
      [100, 100, 100],
    ],
    [
      'selective color',
      {mode: 'absolute', reds: {c: 50, m: 0, y: 0, k: 0}},
      [150, 100, 50],
    ],
    [
      'photo filter',
      {color: {r: 0, g: 0, b: 0}, density: 0.5, preserveLuminosity: false},
      [146, 71, 34],
    ],
    [
      'color lookup',
      {
        profile: swappingProfile,
      },
      [50, 100, 200],
    ],
  ])('applies %s', async (type, settings, expectedColor) => {
    const {render} = await importRecords([
      createPixelRecord({color: [200, 100, 50]}),
      {adjustment: {type, ...settings}},
    ]);

    expect((await render()).getPixel(5, 5)).toEqual(
      matchLevels([...expectedColor, 255]),
    );
  });

  it('applies the curves of a CMYK file to its inks', async () => {
    const noInk = [0, 255].map((input) => ({input, output: 255}));
    const {render} = await importRecords(
      [
        {vectorFill: {type: 'color', color: {c: 200, m: 0, y: 0, k: 50}}},
        {adjustment: {type: 'curves', channels: [noInk]}},
      ],
      {colorMode: 4},
    );

    expect((await render()).getPixel(5, 5)).toEqual(
      matchLevels([255, 255, 255, 255]),
    );
  });

  it('applies an adjustment that is clipped to another', async () => {
    const adjustment = {type: 'invert'};
    const {render} = await importRecords([
      createPixelRecord(),
      {adjustment},
      {adjustment, clipping: true},
    ]);

    expect((await render()).getPixel(5, 5)).toEqual([0, 0, 0, 255]);
  });
});
