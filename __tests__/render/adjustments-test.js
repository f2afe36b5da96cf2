import {parseColor} from '../../lib/color';
import {getNeutralizingBalance} from '../../lib/render';
import {createTestAdjustment} from '../support/adjustments';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {getMaxDifference} from '../support/pixels';
import {renderCenterPixel, renderPage} from '../support/rendering';

const BROWN = [200, 100, 50];
const SMALL = {width: 2, height: 2};

async function adjustColor(color, ...adjustments) {
  return (
    await renderCenterPixel(
      createTestDocument(
        [createRectangleLayer({color}), ...adjustments],
        SMALL,
      ),
    )
  ).slice(0, 3);
}

function createCurve(...pairs) {
  return {points: pairs.map(([x, y]) => ({x: x / 255, y: y / 255}))};
}

it.each([
  ['exposure', {stops: 1}, [100, 100, 100], [137, 137, 137]],
  ['exposure', {offset: 0.214}, [0, 0, 0], [127, 127, 127]],
  ['exposure', {gamma: 2}, [137, 137, 137], [187, 187, 187]],
  ['brightnessContrast', {brightness: 55}, [0, 50, 255], [0, 71, 255]],
  ['brightnessContrast', {brightness: -55}, [0, 71, 255], [0, 50, 255]],
  ['brightnessContrast', {contrast: 100}, [64, 128, 191], [40, 128, 215]],
  ['levels', {rgb: {inputBlack: 50, inputWhite: 200}}, BROWN, [255, 85, 0]],
  ['levels', {green: {gamma: 2}}, [64, 64, 64], [64, 128, 64]],
  [
    'levels',
    {rgb: {outputBlack: 55, outputWhite: 155}},
    [0, 51, 255],
    [55, 75, 155],
  ],
  [
    'curves',
    {rgb: createCurve([0, 0], [127.5, 191.25], [255, 255])},
    [0, 64, 128],
    [0, 108, 192],
  ],
  ['curves', {red: createCurve([0, 255], [255, 0])}, BROWN, [55, 100, 50]],
  ['whiteBalance', {temperature: 50}, [128, 128, 128], [149, 123, 101]],
  ['highlightsShadows', {shadows: 100}, [64, 64, 64], [112, 112, 112]],
  ['highlightsShadows', {highlights: -100}, [191, 191, 191], [143, 143, 143]],
  ['hueSaturation', {master: {hue: 120}}, BROWN, [50, 200, 100]],
  ['hueSaturation', {master: {saturation: -100}}, BROWN, [125, 125, 125]],
  [
    'hueSaturation',
    {master: {saturation: 50}},
    [150, 125, 100],
    [175, 125, 75],
  ],
  ['hueSaturation', {master: {lightness: -50}}, BROWN, [100, 50, 25]],
  ['hueSaturation', {reds: {hue: 120}}, [200, 0, 0], [0, 200, 0]],
  ['hueSaturation', {reds: {hue: 120}}, [0, 0, 200], [0, 0, 200]],
  ['hueSaturation', {reds: {hue: 60}}, [200, 100, 0], [200, 200, 0]],
  [
    'hueSaturation',
    {colorize: true, master: {hue: -120, saturation: 50}},
    [100, 100, 100],
    [50, 50, 150],
  ],
  ['vibrance', {vibrance: 100}, [140, 120, 120], [153, 114, 114]],
  ['vibrance', {vibrance: 100}, [255, 0, 0], [255, 0, 0]],
  ['vibrance', {saturation: -100}, BROWN, [125, 125, 125]],
  [
    'colorBalance',
    {midtones: {cyanRed: 100}, preservesLuminosity: false},
    [64, 64, 64],
    [128, 64, 64],
  ],
  ['colorBalance', {midtones: {cyanRed: 100}}, [64, 64, 64], [96, 36, 36]],
  ['blackAndWhite', {}, BROWN, [120, 120, 120]],
  ['blackAndWhite', {blues: 100}, [0, 0, 200], [200, 200, 200]],
  [
    'gradientMap',
    {
      stops: [
        {offset: 0, color: parseColor('blue')},
        {offset: 1, color: parseColor('red')},
      ],
    },
    [51, 51, 51],
    [51, 0, 204],
  ],
  ['invert', {}, BROWN, [55, 155, 205]],
  ['posterize', {levelCount: 4}, [63, 64, 200], [0, 85, 255]],
  ['threshold', {level: 128}, [127, 127, 127], [0, 0, 0]],
  ['threshold', {level: 128}, [128, 128, 128], [255, 255, 255]],
])('%s with %j maps %j to %j', async (kind, values, input, expected) => {
  const output = await adjustColor(input, createTestAdjustment(kind, values));

  expect(output).toEqual(expected.map((value) => expect.closeTo(value, -0.4)));
});

it.each([
  'exposure',
  'brightnessContrast',
  'levels',
  'curves',
  'whiteBalance',
  'highlightsShadows',
  'hueSaturation',
  'vibrance',
  'colorBalance',
])('changes nothing with the defaults of %s', async (kind) => {
  expect(await adjustColor(BROWN, createTestAdjustment(kind))).toEqual(BROWN);
});

it('does not round between consecutive adjustments', async () => {
  const adjustments = [-5, 5].map((stops) =>
    createTestAdjustment('exposure', {stops}),
  );

  expect(await adjustColor([21, 22, 23], ...adjustments)).toEqual([21, 22, 23]);
});

it('makes a picked color gray', async () => {
  const values = getNeutralizingBalance(parseColor('rgb(170, 150, 110)'));

  const [red, green, blue] = await adjustColor(
    [170, 150, 110],
    createTestAdjustment('whiteBalance', values),
  );

  expect(getMaxDifference([red, blue], [green, green])).toBeLessThanOrEqual(1);
});

it('applies the opacity of an adjustment', async () => {
  expect(
    await adjustColor(
      [0, 0, 0],
      createTestAdjustment('invert', {}, {opacity: 0.2}),
    ),
  ).toEqual([51, 51, 51]);
});

it('applies the blend mode of an adjustment', async () => {
  expect(
    await adjustColor(
      [51, 51, 51],
      createTestAdjustment('invert', {}, {blendMode: 'multiply'}),
    ),
  ).toEqual([41, 41, 41]);
});

it('limits a clipped adjustment to the layer below', async () => {
  const layers = [
    createRectangleLayer(),
    createRectangleLayer({width: 50}),
    createTestAdjustment('invert', {}, {isClipped: true}),
  ];

  const {getPixel} = await renderPage(createTestDocument(layers));

  expect([getPixel(25, 50)[0], getPixel(75, 50)[0]]).toEqual([255, 0]);
});
