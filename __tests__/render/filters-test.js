import {FILTERS} from '../../lib/render';
import {createRange} from '../../lib/runtime';
import {createTestAdjustment} from '../support/adjustments';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {openTestEditor, readCanvas} from '../support/editor';
import {getMaxDifference} from '../support/pixels';
import {renderPage} from '../support/rendering';

/** Its stripes cross the tile boundary at x = 512. */
function createStripedDocument(filter) {
  const stripes = createRange(0, 16).map((index) =>
    createRectangleLayer({
      x: 36 * index + 6,
      y: 8,
      width: 12,
      height: 16,
      color: [200, 60, 10 * index],
    }),
  );
  return createTestDocument(
    [
      createRectangleLayer({width: 576, color: [90, 140, 160]}),
      ...stripes,
      filter,
    ],
    {width: 576, height: 32},
  );
}

/** Renders a step from gray 100 to `rightLevel` at x = 50, and returns the level at each of `columns`. */
async function filterStep(kind, values, columns, rightLevel = 200) {
  const layers = [
    createRectangleLayer({color: [100, 100, 100]}),
    createRectangleLayer({x: 50, color: [rightLevel, rightLevel, rightLevel]}),
  ];
  const {getPixel} = await renderPage(
    createTestDocument([...layers, createTestAdjustment(kind, values)]),
  );
  return columns.map((x) => getPixel(x, 50)[0]);
}

describe.each(Object.keys(FILTERS))('%s', (kind) => {
  it('shows on the tiled canvas as in the export', async () => {
    const document = createStripedDocument(createTestAdjustment(kind));

    const canvas = await readCanvas(await openTestEditor(document));

    expect(
      getMaxDifference(canvas.pixels, (await renderPage(document)).pixels),
    ).toBeLessThanOrEqual(2);
  });

  it('shows during a slider drag as in the export', async () => {
    const filter = createTestAdjustment(kind, {}, {opacity: 0.5});
    const editor = await openTestEditor(createStripedDocument(filter));

    editor.preview((draft) =>
      Object.assign(draft.layers.get(filter.id), {opacity: 1}),
    );

    expect(
      getMaxDifference(
        (await readCanvas(editor)).pixels,
        (await renderPage(editor.context.document)).pixels,
      ),
    ).toBeLessThanOrEqual(2);
  });

  it('looks at half size like the reduced export', async () => {
    const document = createStripedDocument(createTestAdjustment(kind));
    const full = await renderPage(document);

    const half = await renderPage(document, {scale: 0.5});

    const errors = createRange(0, 288).map((x) => {
      const reduced = [0, 1, 2, 3].reduce(
        (sum, index) =>
          sum + full.getPixel(2 * x + (index % 2), 16 + (index >> 1))[0] / 4,
        0,
      );
      return Math.abs(half.getPixel(x, 8)[0] - reduced);
    });
    expect(
      errors.reduce((sum, error) => sum + error) / errors.length,
    ).toBeLessThan(kind === 'grain' ? 7 : 3);
  });
});

it.each([
  ['gaussianBlur', {radius: 5}, [0, 44, 55, 99], [100, 114, 186, 200]],
  ['motionBlur', {distance: 20}, [38, 44, 55, 61], [100, 122, 178, 200]],
  ['motionBlur', {distance: 20, angleDeg: 90}, [49, 50], [100, 200]],
  ['unsharpMask', {amount: 100, radius: 5}, [44, 55], [86, 214]],
  [
    'unsharpMask',
    {amount: 100, radius: 5, threshold: 20},
    [44, 55],
    [100, 200],
  ],
  ['highPass', {radius: 5}, [5, 44, 55], [128, 114, 142]],
  ['clarity', {amount: 100, radius: 5}, [5, 44, 55], [100, 80, 214]],
  ['pixelate', {cellSize: 20}, [5, 41, 59], [100, 150, 150]],
  ['vignette', {amount: -100, midpoint: 70, feather: 60}, [0, 49], [50, 100]],
  ['noiseReduction', {}, [49, 50], [100, 200]],
])('filters a step with %s and %j', async (kind, values, columns, expected) => {
  expect(await filterStep(kind, values, columns)).toEqual(
    expected.map((value) => expect.closeTo(value, -0.7)),
  );
});

it('smooths a faint step with noise reduction', async () => {
  const [left, right] = await filterStep('noiseReduction', {}, [49, 50], 110);

  expect(right - left).toBeLessThan(6);
});

it('adds grain that keeps the mean level', async () => {
  const levels = await filterStep('grain', {}, createRange(0, 100), 100);

  expect(new Set(levels).size).toBeGreaterThan(15);
  expect(
    Math.abs(levels.reduce((sum, level) => sum + level) / 100 - 100),
  ).toBeLessThan(4);
});
