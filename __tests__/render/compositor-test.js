import {createColor} from '../../lib/color';
import {
  createAdjustmentLayer,
  createEffect,
  createGroupLayer,
  createMaskSettings,
} from '../../lib/document';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {getMaxDifference} from '../support/pixels';
import {renderCenterPixel, renderPage} from '../support/rendering';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const GRAY = [100, 100, 100];
const GREEN_COLOR = createColor('rgb', [0, 1, 0]);
const CLEAR = [0, 0, 0, 0];

function renderLayers(...layers) {
  return renderPage(createTestDocument(layers));
}

describe('groups', () => {
  it('fades half-transparent blue in a nested pass-through group at 50% over red', async () => {
    const outer = createGroupLayer();
    const inner = createGroupLayer({parentId: outer.id, opacity: 0.5});
    const document = createTestDocument([
      createRectangleLayer({color: RED}),
      outer,
      inner,
      createRectangleLayer({color: BLUE, alpha: 0.5, parentId: inner.id}),
    ]);

    expect(
      getMaxDifference([191, 0, 64], await renderCenterPixel(document)),
    ).toBeLessThanOrEqual(1);
  });

  it.each([
    ['passThrough', 1, 137],
    ['passThrough', 0.5, 119],
    ['normal', 1, 100],
  ])(
    'an exposure in a %s group at opacity %d turns 100 below it into %i',
    async (blendMode, opacity, expected) => {
      const group = createGroupLayer({blendMode, opacity});

      const {getPixel} = await renderLayers(
        createRectangleLayer({color: GRAY}),
        group,
        createAdjustmentLayer({
          kind: 'exposure',
          values: {stops: 1},
          parentId: group.id,
        }),
      );

      expect(getPixel(50, 50)[0]).toBe(expected);
    },
  );
});

describe('masks', () => {
  async function renderMaskedAlphas(maskSettings, fields) {
    const layer = createRectangleLayer();
    const {getPixel} = await renderLayers(
      layer,
      createRectangleLayer({
        width: 50,
        parentId: layer.id,
        maskSettings: createMaskSettings(maskSettings),
        ...fields,
      }),
    );
    return [25, 50, 75].map((x) => getPixel(x, 50)[3]);
  }

  it('shows a layer inside its vector mask', async () => {
    expect(await renderMaskedAlphas({mode: 'alpha'})).toEqual([255, 0, 0]);
  });

  it('hides a layer where its luminance mask is black', async () => {
    expect(await renderMaskedAlphas({})).toEqual([0, 255, 255]);
  });

  it('inverts a mask', async () => {
    expect(await renderMaskedAlphas({mode: 'alpha', isInverted: true})).toEqual(
      [0, 255, 255],
    );
  });

  it('ignores a hidden mask', async () => {
    expect(await renderMaskedAlphas({mode: 'alpha'}, {visible: false})).toEqual(
      [255, 255, 255],
    );
  });

  it('feathers the edge of a mask', async () => {
    expect(
      getMaxDifference(
        [255, 115, 0],
        await renderMaskedAlphas({mode: 'alpha', feather: 4}),
      ),
    ).toBeLessThanOrEqual(3);
  });
});

describe('clipping', () => {
  it('shows a clipped layer only within the layer below', async () => {
    const {getPixel} = await renderLayers(
      createRectangleLayer({width: 50, color: RED}),
      createRectangleLayer({color: BLUE, isClipped: true}),
    );

    expect([getPixel(25, 50), getPixel(75, 50)]).toEqual([
      [...BLUE, 255],
      CLEAR,
    ]);
  });

  it('keeps the alpha of a translucent base', async () => {
    const {getPixel} = await renderLayers(
      createRectangleLayer({color: RED, alpha: 0.4}),
      createRectangleLayer({color: BLUE, isClipped: true}),
    );

    expect(getPixel(50, 50)).toEqual([...BLUE, 102]);
  });

  it('draws all of a layer that is clipped to an adjustment', async () => {
    const {getPixel} = await renderLayers(
      createAdjustmentLayer({kind: 'exposure', values: {stops: 1}}),
      createRectangleLayer({color: BLUE, isClipped: true}),
    );

    expect(getPixel(50, 50)).toEqual([...BLUE, 255]);
  });

  it('limits a clipped adjustment to its base', async () => {
    const {getPixel} = await renderLayers(
      createRectangleLayer({color: GRAY}),
      createRectangleLayer({width: 50, color: GRAY}),
      createAdjustmentLayer({
        kind: 'exposure',
        values: {stops: 1},
        isClipped: true,
      }),
    );

    expect([getPixel(25, 50)[0], getPixel(75, 50)[0]]).toEqual([137, 100]);
  });
});

describe('effects on a red square from 30 to 70', () => {
  const GREEN_PIXEL = [0, 255, 0, 255];
  const RED_PIXEL = [...RED, 255];

  async function renderRow(type, fields, columns, layerFields) {
    const effects = [
      createEffect(type, {color: GREEN_COLOR, opacity: 1, ...fields}),
    ];
    const {getPixel} = await renderLayers(
      createRectangleLayer({
        x: 30,
        y: 30,
        width: 40,
        height: 40,
        color: RED,
        effects,
        ...layerFields,
      }),
    );
    return columns.map((x) => getPixel(x, 50));
  }

  it('offsets a drop shadow behind it', async () => {
    expect(
      await renderRow('dropShadow', {offsetX: 10, blur: 0}, [28, 68, 78, 82]),
    ).toEqual([CLEAR, RED_PIXEL, GREEN_PIXEL, CLEAR]);
  });

  it('keeps an inner shadow inside it', async () => {
    expect(
      await renderRow('innerShadow', {offsetX: 10, blur: 0}, [28, 38, 42]),
    ).toEqual([CLEAR, GREEN_PIXEL, RED_PIXEL]);
  });

  it('fades an outer glow to 16% at one sigma', async () => {
    const [pixel] = await renderRow('outerGlow', {blur: 4.5, spread: 0}, [74]);

    expect(getMaxDifference([0, 255, 0, 40], pixel)).toBeLessThanOrEqual(6);
  });

  it.each([
    ['outside', [CLEAR, GREEN_PIXEL, GREEN_PIXEL, RED_PIXEL, RED_PIXEL]],
    ['center', [CLEAR, CLEAR, GREEN_PIXEL, GREEN_PIXEL, RED_PIXEL]],
    ['inside', [CLEAR, CLEAR, CLEAR, GREEN_PIXEL, GREEN_PIXEL]],
  ])(
    'draws an outline of 10 px at the position %s',
    async (position, expected) => {
      expect(
        await renderRow('outline', {width: 10, position}, [17, 22, 28, 32, 37]),
      ).toEqual(expected);
    },
  );

  it('blends a color overlay with it', async () => {
    expect(
      await renderRow('colorOverlay', {blendMode: 'linearDodge'}, [28, 50]),
    ).toEqual([CLEAR, [255, 255, 0, 255]]);
  });

  it('runs a gradient overlay across it', async () => {
    expect(
      (await renderRow('gradientOverlay', {angleDeg: 0}, [30, 50, 69])).map(
        ([red]) => red,
      ),
    ).toEqual([252, 124, 3]);
  });

  it('keeps the effects when the fill opacity is 0', async () => {
    expect(
      await renderRow('outline', {width: 5}, [28, 50], {fillOpacity: 0}),
    ).toEqual([GREEN_PIXEL, CLEAR]);
  });
});
