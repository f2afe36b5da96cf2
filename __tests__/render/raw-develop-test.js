import {createMosaic, writeDng} from '../../dev/fixtures/raw';
import {convertNeutralToTemperature} from '../../lib/color';
import {createRenderContext, measureWhiteBalance} from '../../lib/render';
import {createRange} from '../../lib/runtime';
import {importBytes} from '../support/imports';
import {RAMP, createFlatDng, developFile, developColor} from '../support/raw';

function getSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

describe('developing', () => {
  it.each([0, -2])(
    'keeps a patch at the white level neutral at %d EV',
    async (exposure) => {
      expect(
        getSpread(
          await developColor(
            [4095, 4095, 4095],
            {exposure},
            {50728: [0.45, 1, 0.65]},
          ),
        ),
      ).toBeLessThanOrEqual(2);
    },
  );

  it('shows no banding on a dark gradient at +3 EV', async () => {
    const {getPixel} = await developFile(
      writeDng(
        createMosaic(1100, 4, (x) => x),
        {},
        {50717: 65535},
      ),
      {exposure: 3},
    );

    const levels = createRange(0, 1100).map((x) => getPixel(x, 2)[1]);
    expect(getSpread(levels)).toBeGreaterThan(130);
    expect(new Set(levels).size).toBeGreaterThan(0.97 * getSpread(levels));
  });

  it('demosaics fine gray detail with under half the false color of bilinear interpolation', async () => {
    const {getPixel} = await developFile(
      writeDng(createMosaic(32, 32, (x) => 400 + 200 * Math.sin(x * 0.8))),
    );

    // Bilinear interpolation errs by 30% of the amplitude here, which is 17 levels.
    expect(
      Math.max(
        ...createRange(4, 28).map((x) =>
          getSpread(getPixel(x, 16).slice(0, 3)),
        ),
      ),
    ).toBeLessThan(8);
  });

  it.each([
    ['exposure', 1, 300],
    ['highlights', 100, 1800],
    ['shadows', 100, 60],
    ['whites', 100, 1800],
    ['blacks', 100, 10],
    ['contrast', 100, 1500],
  ])('brightens with %s at %d a level of %d', async (field, value, level) => {
    const levels = [level, level, level];

    expect((await developColor(levels, {[field]: value}))[0]).toBeGreaterThan(
      (await developColor(levels))[0] + 10,
    );
  });

  it('strengthens a weak color with vibrance', async () => {
    expect(
      getSpread(await developColor([400, 300, 300], {vibrance: 100})),
    ).toBeGreaterThan(1.7 * getSpread(await developColor([400, 300, 300])));
  });

  it('makes a picked color gray', async () => {
    const imported = await importBytes(createFlatDng([500, 400, 250]));

    const whiteBalance = await measureWhiteBalance(
      await createRenderContext(imported),
      [...imported.document.layers.values()][0],
      {x: 9, y: 9},
    );

    expect(
      getSpread(await developColor([500, 400, 250], {whiteBalance})),
    ).toBeLessThanOrEqual(1);
  });

  it('finds 6,500 K for daylight', () => {
    expect(
      convertNeutralToTemperature(
        [1, 0, 0, 0, 1, 0, 0, 0, 1],
        [0.9505, 1, 1.089],
      ).temperature,
    ).toBeCloseTo(6504, -2);
  });

  it('marks clipped highlights in red on request', async () => {
    expect(
      await developColor([4095, 4095, 4095], {}, {}, {showsClipping: true}),
    ).toEqual([255, 0, 0]);
  });

  it('brightens only the corners against vignetting', async () => {
    const {getPixel} = await developFile(createFlatDng([300, 300, 300]), {
      vignetting: 50,
    });

    expect(getPixel(16, 16)[0]).toBe((await developColor([300, 300, 300]))[0]);
    expect(getPixel(0, 0)[0]).toBeGreaterThan(getPixel(16, 16)[0] + 30);
  });

  it.each([
    ['distortion', [true, true, true]],
    ['redFringe', [true, false, false]],
    ['blueFringe', [false, false, true]],
  ])(
    'moves an edge near the border with %s',
    async (field, expectedChanges) => {
      const bytes = writeDng(
        createMosaic(600, 4, (x) => (x < 560 ? 100 : 2000)),
      );
      const original = await developFile(bytes);

      const {pixels} = await developFile(bytes, {[field]: 100});

      const isChanged = (channel) =>
        pixels.some(
          (value, index) =>
            index % 4 === channel &&
            Math.abs(value - original.pixels[index]) > 20,
        );
      expect([0, 1, 2].map(isChanged)).toEqual(expectedChanges);
    },
  );

  describe('on noise', () => {
    const noisyFile = writeDng(
      createMosaic(
        32,
        32,
        (x, y) => 400 + 40 * Math.sin(x * x * 12.9 + y * y * 78.2 + x * y),
      ),
    );
    async function measureNoise(settings, getValue) {
      const {getPixel} = await developFile(noisyFile, settings);
      return getSpread(
        createRange(4, 28).map((x) => getValue(getPixel(x, 16))),
      );
    }

    it.each([
      [
        'luminanceNoise',
        ([red, green, blue]) => 0.3 * red + 0.59 * green + 0.11 * blue,
      ],
      ['colorNoise', ([red, , blue]) => red - blue],
    ])('reduces %s', async (field, getValue) => {
      expect(await measureNoise({[field]: 100}, getValue)).toBeLessThan(
        0.7 * (await measureNoise({}, getValue)),
      );
    });

    it('sharpens', async () => {
      expect(
        await measureNoise({sharpening: 100}, ([, green]) => green),
      ).toBeGreaterThan(1.5 * (await measureNoise({}, ([, green]) => green)));
    });
  });
});

describe('the sensor cache', () => {
  it('spares a second unpacking', async () => {
    const {assetStore, render} = await importBytes(writeDng(RAMP));
    const readSource = jest.spyOn(assetStore, 'readBytes');

    await render();

    expect(readSource).not.toHaveBeenCalled();
  });

  it('is written again after it is deleted', async () => {
    const {services, assetStore, render} = await importBytes(writeDng(RAMP));
    const expected = await render();

    await services.fileSystem.remove(`${assetStore.directory}/cache`);

    expect((await render()).pixels).toEqual(expected.pixels);
  });
});
