import {createAdjustmentLayer} from '../../lib/document';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {getMaxDifference} from '../support/pixels';
import {renderCenterPixel, renderPage} from '../support/rendering';

// The formulas of W3C Compositing and Blending Level 1, and Photoshop's for its further modes.
const applyScreen = (b, s) => b + s - b * s;
const applyHardLight = (b, s) =>
  s <= 0.5 ? b * 2 * s : applyScreen(b, 2 * s - 1);
const applyDodge = (b, s) => Math.min(1, b / (1 - s));
const applyBurn = (b, s) => 1 - Math.min(1, (1 - b) / s);
const getSoftCurve = (b) =>
  b <= 0.25 ? ((16 * b - 12) * b + 4) * b : Math.sqrt(b);

const SEPARABLE_FORMULAS = {
  normal: (b, s) => s,
  darken: Math.min,
  multiply: (b, s) => b * s,
  colorBurn: applyBurn,
  linearBurn: (b, s) => b + s - 1,
  lighten: Math.max,
  screen: applyScreen,
  colorDodge: applyDodge,
  linearDodge: (b, s) => b + s,
  overlay: (b, s) => applyHardLight(s, b),
  softLight: (b, s) =>
    s <= 0.5
      ? b - (1 - 2 * s) * b * (1 - b)
      : b + (2 * s - 1) * (getSoftCurve(b) - b),
  hardLight: applyHardLight,
  vividLight: (b, s) =>
    s <= 0.5 ? applyBurn(b, 2 * s) : applyDodge(b, 2 * s - 1),
  linearLight: (b, s) => b + 2 * s - 1,
  pinLight: (b, s) => (s <= 0.5 ? Math.min(b, 2 * s) : Math.max(b, 2 * s - 1)),
  hardMix: (b, s) => Number(b + s >= 1),
  difference: (b, s) => Math.abs(b - s),
  exclusion: (b, s) => b + s - 2 * b * s,
  subtract: (b, s) => b - s,
  divide: (b, s) => b / s,
};

const getLuminosity = ([red, green, blue]) =>
  0.3 * red + 0.59 * green + 0.11 * blue;
const getSaturation = (color) => Math.max(...color) - Math.min(...color);
const setSaturation = (color, saturation) =>
  color.map(
    (value) =>
      ((value - Math.min(...color)) * saturation) / getSaturation(color),
  );

function setLuminosity(color, target) {
  const shifted = color.map((value) => value + target - getLuminosity(color));
  const scale = Math.min(
    1,
    target / (target - Math.min(...shifted)),
    (1 - target) / (Math.max(...shifted) - target),
  );
  return shifted.map((value) => target + (value - target) * scale);
}

const FORMULAS = {
  ...Object.fromEntries(
    Object.entries(SEPARABLE_FORMULAS).map(([mode, blend]) => [
      mode,
      (b, s) =>
        b.map((value, index) =>
          Math.min(1, Math.max(0, blend(value, s[index]))),
        ),
    ]),
  ),
  darkerColor: (b, s) => (getLuminosity(s) < getLuminosity(b) ? s : b),
  lighterColor: (b, s) => (getLuminosity(s) > getLuminosity(b) ? s : b),
  hue: (b, s) =>
    setLuminosity(setSaturation(s, getSaturation(b)), getLuminosity(b)),
  saturation: (b, s) =>
    setLuminosity(setSaturation(b, getSaturation(s)), getLuminosity(b)),
  color: (b, s) => setLuminosity(s, getLuminosity(b)),
  luminosity: (b, s) => setLuminosity(b, getLuminosity(s)),
};

const BACKDROP = [200, 120, 40];
const SOURCE = [90, 170, 150];

function computeBlend(blendMode, source) {
  const normalize = (color) => color.map((value) => value / 255);
  return FORMULAS[blendMode](normalize(BACKDROP), normalize(source)).map(
    (value) => 255 * value,
  );
}

describe.each(Object.keys(FORMULAS))('%s', (blendMode) => {
  it('blends a layer at 60% opacity by its formula', async () => {
    const document = createTestDocument(
      [
        createRectangleLayer({color: BACKDROP}),
        createRectangleLayer({color: SOURCE, blendMode, opacity: 0.6}),
      ],
      {width: 8, height: 8},
    );
    const expected = computeBlend(blendMode, SOURCE).map(
      (value, index) => 0.6 * value + 0.4 * BACKDROP[index],
    );

    expect(
      getMaxDifference(expected, await renderCenterPixel(document)),
    ).toBeLessThanOrEqual(2);
  });

  it('blends a neutral adjustment with its own backdrop', async () => {
    const document = createTestDocument(
      [
        createRectangleLayer({color: BACKDROP}),
        createAdjustmentLayer({
          kind: 'exposure',
          values: {stops: 0},
          blendMode,
        }),
      ],
      {width: 8, height: 8},
    );

    expect(
      getMaxDifference(
        computeBlend(blendMode, BACKDROP),
        await renderCenterPixel(document),
      ),
    ).toBeLessThanOrEqual(1);
  });
});

it('dissolves a layer at 30% opacity into 30% of its pixels', async () => {
  const {pixels} = await renderPage(
    createTestDocument([
      createRectangleLayer({blendMode: 'dissolve', opacity: 0.3}),
    ]),
  );

  const alphas = pixels.filter((_, index) => index % 4 === 3);
  expect(new Set(alphas)).toEqual(new Set([0, 255]));
  expect(alphas.filter(Boolean).length / alphas.length).toBeCloseTo(0.3, 1);
});
