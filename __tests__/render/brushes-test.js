import {BUILT_IN_BRUSHES} from '../../lib/document';
import {getMaxDifference} from '../support/pixels';
import {createPolylinePoints, renderStroke} from '../support/strokes';

const HALF_PRESSURE = {pressure: 0.5};
const HALF_TILT = {tiltDeg: 45};
const QUARTER_ROLL = {rollDeg: 90};

function createPasses(passCount) {
  const corners = Array.from({length: passCount + 1}, (value, index) => [
    index % 2 ? 90 : 10,
    50,
  ]);
  return createPolylinePoints(...corners);
}

describe('input mappings', () => {
  it.each([
    ['pressureMap', HALF_PRESSURE, 10],
    ['tiltMap', HALF_TILT, 40],
    ['rollMap', QUARTER_ROLL, 10],
  ])('maps %s to size', async (field, sample, expectedThickness) => {
    const {thickness} = await renderStroke(
      {[field]: 'size', minSize: 0},
      {sample},
    );

    expect(Math.abs(thickness - expectedThickness)).toBeLessThan(1);
  });

  describe.each(['opacity', 'flow'])('to %s', (target) => {
    it.each([
      ['pressureMap', HALF_PRESSURE, 128],
      ['tiltMap', HALF_TILT, 153],
      ['rollMap', QUARTER_ROLL, 128],
    ])('maps %s', async (field, sample, expectedAlpha) => {
      const {getAlpha} = await renderStroke({[field]: target}, {sample});

      expect(Math.abs(getAlpha(50, 50) - expectedAlpha)).toBeLessThan(10);
    });
  });

  it('ignores unmapped inputs', async () => {
    const neutral = await renderStroke({});

    const varied = await renderStroke(
      {},
      {sample: {pressure: 0.2, tiltDeg: 70, azimuthDeg: 40, rollDeg: 120}},
    );

    expect(varied.pixels).toEqual(neutral.pixels);
  });

  it('shades only in the azimuth of a tilted pencil', async () => {
    const {getAlpha} = await renderStroke(
      {size: 6, tiltMap: 'shading'},
      {sample: {tiltDeg: 75, azimuthDeg: 90}},
    );

    expect(getAlpha(50, 68)).toBeGreaterThan(50);
    expect(getAlpha(50, 44)).toBe(0);
  });

  it.each([
    [0, 4],
    [90, 20],
  ])(
    'turns a flat nib by a roll of %d°',
    async (rollDeg, expectedThickness) => {
      const {thickness} = await renderStroke(
        {rollMap: 'angle', roundness: 0.2},
        {sample: {rollDeg}},
      );

      expect(Math.abs(thickness - expectedThickness)).toBeLessThan(2);
    },
  );
});

describe('flow and opacity', () => {
  it('builds up flow where a stroke passes twice', async () => {
    const {getAlpha} = await renderStroke(
      {flow: 0.5},
      {points: createPasses(2)},
    );

    expect(Math.abs(getAlpha(50, 50) - 191)).toBeLessThan(10);
  });

  it('caps the built-up flow at the opacity', async () => {
    const {getAlpha} = await renderStroke(
      {flow: 0.5, opacity: 0.4},
      {points: createPasses(12)},
    );

    expect(Math.abs(getAlpha(50, 50) - 102)).toBeLessThan(4);
  });

  it('keeps a dark part that a light part of the same stroke crosses', async () => {
    const points = createPasses(2).map((point, index) => ({
      ...point,
      pressure: index < 21 ? 1 : 0.2,
    }));

    const {getAlpha} = await renderStroke({pressureMap: 'opacity'}, {points});

    expect(getAlpha(50, 50)).toBe(255);
  });
});

it('draws a dot for a tap', async () => {
  const {thickness} = await renderStroke({}, {points: [{x: 50, y: 50}]});

  expect(Math.round(thickness)).toBe(20);
});

it('keeps the amount of ink of a line thinner than a pixel', async () => {
  const {thickness} = await renderStroke({size: 0.4});

  expect(Math.abs(thickness - 0.4)).toBeLessThan(0.12);
});

it('flattens a tremor with the stabilizer', async () => {
  const points = createPolylinePoints([10, 50], [90, 50]).map(({x}, index) => ({
    x,
    y: 50 + 8 * Math.sin((index * Math.PI) / 2),
  }));

  const {pixels} = await renderStroke({size: 2}, {points, smoothing: 40});

  expect(Math.max(...pixels.subarray(4 * 100 * 54))).toBe(0);
});

describe('built-in brushes', () => {
  const renderBrush = (brush) =>
    renderStroke({...brush, size: 30}, {sample: {pressure: 0.7}});

  it.each(BUILT_IN_BRUSHES)(
    'replays $name with identical pixels',
    async (brush) => {
      const first = await renderBrush(brush);

      expect(
        getMaxDifference(first.pixels, (await renderBrush(brush)).pixels),
      ).toBe(0);
    },
  );

  it('all differ visibly from each other', async () => {
    const images = await Promise.all(BUILT_IN_BRUSHES.map(renderBrush));

    const differences = images.flatMap((image, index) =>
      images
        .slice(0, index)
        .map((other) => getMaxDifference(image.pixels, other.pixels)),
    );

    expect(Math.min(...differences)).toBeGreaterThan(60);
  });
});
