import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {parseColor} from '../../lib/color';
import {
  createAdjustmentLayer,
  createBooleanLayer,
  createEffect,
  createGroupLayer,
  createMaskSettings,
  createShapeLayer,
  createSolidPaint,
} from '../../lib/document';
import {SHAPES, createTranslation} from '../../lib/geometry';
import {createRange} from '../../lib/runtime';
import {createTestDocument} from '../support/documents';
import {decodePixels} from '../support/pixels';
import {renderPage} from '../support/rendering';
import {exportSvg} from '../support/svg';
import {createStrokedLayer} from '../support/vector-layers';

const OUTPUT_DIRECTORY = 'output/svg-chromium';
const MAX_CHANNEL_DIFFERENCE = 24;
const MAX_DIFFERING_RATIO = 0.03;

const TEAL = createSolidPaint(parseColor('#247ba0'));
const PINK = createSolidPaint(parseColor('#ff1654'));
const STOPS = [
  {offset: 0, color: parseColor('#ffe066')},
  {offset: 1, color: parseColor('#0000ff80')},
];
const LINEAR = {
  type: 'linear',
  stops: STOPS,
  start: {x: 0, y: 0},
  end: {x: 150, y: 60},
};
const TRIANGLE = 'M50 240L150 50L250 240Z';

function createShape(fields) {
  return createShapeLayer({
    kind: 'ellipse',
    width: 180,
    height: 150,
    fill: TEAL,
    transform: createTranslation(30, 40),
    ...fields,
  });
}

function createUpperShape(fields) {
  return createShape({
    fill: PINK,
    transform: createTranslation(90, 70),
    ...fields,
  });
}

function createMaskedShape(maskSettings, fill) {
  return [
    createShape({id: 'owner'}),
    createUpperShape({
      parentId: 'owner',
      fill,
      maskSettings: createMaskSettings(maskSettings),
    }),
  ];
}

const LAYERS_BY_CASE = {
  ...Object.fromEntries(
    ['rectangle', 'ellipse', 'polygon', 'star'].map((kind) => [
      SHAPES[kind].label,
      [createShape({kind, transform: [1, 0.2, -0.3, 1, 70, 40]})],
    ]),
  ),
  'Corner radius': [createShape({kind: 'rectangle', cornerRadius: 200})],
  'Linear gradient': [
    createShape({
      fill: {
        ...LINEAR,
        spread: 'reflect',
        transform: [0.5, 0.2, 0, 0.5, 10, 0],
      },
    }),
  ],
  'Radial gradient': [
    createShape({
      fill: {
        type: 'radial',
        stops: STOPS,
        center: {x: 90, y: 75},
        radius: 80,
        focus: {x: 60, y: 60},
      },
    }),
  ],
  'Even-odd fill': [
    createStrokedLayer('M20 20H200V200H20ZM80 80H280V280H80Z', {
      fill: TEAL,
      fillRule: 'evenodd',
    }),
  ],
  'Dashes and caps': [
    createStrokedLayer(TRIANGLE, {
      stroke: {
        width: 20,
        cap: 'square',
        join: 'bevel',
        dashes: [40, 35],
        dashOffset: 9,
      },
    }),
  ],
  Dots: [
    createStrokedLayer(TRIANGLE, {
      stroke: {width: 30, cap: 'round', dashes: [0, 50]},
    }),
  ],
  'Inside stroke': [
    createStrokedLayer(TRIANGLE, {
      fill: TEAL,
      stroke: {width: 16, alignment: 'inside'},
    }),
  ],
  'Outside dots': [
    createStrokedLayer(TRIANGLE, {
      fill: TEAL,
      stroke: {width: 16, alignment: 'outside', cap: 'round', dashes: [0, 50]},
    }),
  ],
  'Live boolean': [
    createBooleanLayer({id: 'boolean', operation: 'exclude', fill: LINEAR}),
    createShape({parentId: 'boolean'}),
    createUpperShape({parentId: 'boolean'}),
  ],
  'Group opacity': [
    createGroupLayer({id: 'group', opacity: 0.5}),
    createShape({parentId: 'group'}),
    createUpperShape({parentId: 'group'}),
  ],
  'Blend mode': [createShape(), createUpperShape({blendMode: 'multiply'})],
  'Clipped layer': [
    createShape(),
    createUpperShape({isClipped: true, blendMode: 'screen'}),
  ],
  'Vector mask': createMaskedShape({mode: 'alpha'}, PINK),
  'Luminance mask': createMaskedShape({}, LINEAR),
  'Inverted and feathered mask': createMaskedShape(
    {mode: 'alpha', isInverted: true, feather: 8},
    PINK,
  ),
  Blur: [
    createShape({effects: [createEffect('blur', {sigmaX: 9, sigmaY: 2})]}),
  ],
  Shadows: [
    createShape({
      effects: [
        createEffect('dropShadow', {offsetX: 20}),
        createEffect('innerShadow', {offsetY: 20}),
      ],
    }),
  ],
  'Rasterized effect': [
    createShape({
      opacity: 0.7,
      effects: [createEffect('outline', {width: 12})],
    }),
  ],
  'Rasterized adjustment': [
    createShape(),
    createAdjustmentLayer({kind: 'exposure', values: {stops: 1}}),
    createUpperShape(),
  ],
};

/** Returns the share of painted pixels whose premultiplied color or alpha differs visibly. */
function getDifferingRatio(first, second) {
  const getChannel = (pixels, offset, channel) =>
    (channel === 3 ? 1 : pixels[offset + channel] / 255) * pixels[offset + 3];
  const offsets = createRange(0, first.length / 4)
    .map((index) => 4 * index)
    .filter((offset) => first[offset + 3] > 0 || second[offset + 3] > 0);
  const differingOffsets = offsets.filter((offset) =>
    [0, 1, 2, 3].some(
      (channel) =>
        Math.abs(
          getChannel(first, offset, channel) -
            getChannel(second, offset, channel),
        ) > MAX_CHANNEL_DIFFERENCE,
    ),
  );
  return differingOffsets.length / offsets.length;
}

const CASES = Object.entries(LAYERS_BY_CASE).map(([name, layers]) => ({
  name,
  path: `${OUTPUT_DIRECTORY}/${name}.svg`,
  document: createTestDocument(layers, {width: 300, height: 300}),
}));

beforeAll(async () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const {path, document} of CASES)
    writeFileSync(path, (await exportSvg({document})).text);
  execFileSync(process.execPath, [
    'dev/scripts/render-svg.js',
    ...CASES.map(({path}) => path),
  ]);
}, 180000);

it.each(CASES)(
  'Chromium draws the export as the canvas does: $name',
  async ({path, document}) => {
    const services = await createNodeServices();

    const expected = await renderPage(document, {services});
    const actual = decodePixels(services.graphics, readFileSync(`${path}.png`));

    expect(getDifferingRatio(actual.pixels, expected.pixels)).toBeLessThan(
      MAX_DIFFERING_RATIO,
    );
  },
);
