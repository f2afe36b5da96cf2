import {
  createMosaic,
  writeArw,
  writeCr2,
  writeDng,
  writeNef,
} from '../../dev/fixtures/raw';
import {BitWriter, encodeLosslessJpeg} from '../../dev/fixtures/tiff';
import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {describeRawFile} from '../../lib/codecs/raw/raw-file';
import {convertNeutralToTemperature} from '../../lib/color';
import {
  ImageFormat,
  createRenderContext,
  measureWhiteBalance,
} from '../../lib/render';
import {createRange, runTaskSync} from '../../lib/runtime';
import {findUncleanErrors, importBytes} from '../support/imports';
import {encodePixels, getMaxDifference} from '../support/pixels';

const RAMP = createMosaic(
  64,
  4,
  (x, y, channel) => 100 + 4 * x + 20 * y + 50 * channel,
);
const NO_DETAIL = {sharpening: 0, colorNoise: 0};

function createFlatDng(levels, tags) {
  return writeDng(
    createMosaic(32, 32, (x, y, channel) => levels[channel]),
    {},
    tags,
  );
}

async function developFile(bytes, settings, options) {
  const {document, render} = await importBytes(bytes);
  const [layer] = document.layers.values();
  layer.params.settings = {...layer.params.settings, ...NO_DETAIL, ...settings};
  return render({
    ...options,
    clippingLayerId: options?.showsClipping && layer.id,
  });
}

async function developColor(levels, settings, tags, options) {
  return (await developFile(createFlatDng(levels, tags), settings, options))
    .getPixel(16, 16)
    .slice(0, 3);
}

function getSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

async function encodeJpeg(width, height, color) {
  return encodePixels(await createNodeGraphics(), {
    width,
    height,
    getPixel: () => color,
    format: ImageFormat.JPEG,
  });
}

function packBits({samples}) {
  const writer = new BitWriter(2 * samples.length);
  samples.forEach((sample) => writer.writeBits(sample, 12));
  return writer.takeBytes();
}

describe('decoding', () => {
  const createLosslessDng = (shape) =>
    writeDng(RAMP, {
      compression: 7,
      bytes: encodeLosslessJpeg(RAMP.samples, shape),
    });

  it.each([
    ['16-bit DNG', writeDng(RAMP)],
    ['packed DNG', writeDng(RAMP, {bitDepth: 12, bytes: packBits(RAMP)})],
    [
      'lossless DNG',
      createLosslessDng({width: 32, height: 4, componentCount: 2}),
    ],
    [
      'reshaped lossless DNG',
      createLosslessDng({
        width: 128,
        height: 2,
        componentCount: 1,
        predictor: 2,
      }),
    ],
    ['CR2', writeCr2(RAMP)],
    ['NEF', writeNef(RAMP)],
    ['ARW', writeArw(RAMP)],
  ])('reads the exact samples of a %s', (name, bytes) => {
    const {decodeSamples, curve} = describeRawFile(bytes);

    const samples = runTaskSync(decodeSamples({}));

    expect(samples.map((sample) => curve?.[sample] ?? sample)).toEqual(
      RAMP.samples,
    );
  });

  it('reads a lossy linear DNG', async () => {
    const bytes = await encodeJpeg(32, 32, [255, 0, 0, 255]);

    const {getPixel} = await developFile(
      writeDng(
        createMosaic(32, 32, () => 0),
        {
          bytes,
          bitDepth: 8,
          samplesPerPixel: 3,
          photometric: 34892,
          compression: 34892,
        },
        {50717: 255},
      ),
    );

    expect(getMaxDifference(getPixel(9, 9), [255, 0, 0, 255])).toBeLessThan(3);
  });

  it('subtracts the black level', async () => {
    expect(await developColor([200, 200, 200], {}, {50714: 200})).toEqual([
      0, 0, 0,
    ]);
  });

  it('applies the white balance of the shot', async () => {
    expect(
      getSpread(
        await developColor([200, 400, 300], {}, {50728: [0.5, 1, 0.75]}),
      ),
    ).toBe(0);
  });

  it('keeps the colors under a crop that shifts the Bayer pattern', async () => {
    expect(
      await developColor([4095, 0, 0], {}, {50719: [1, 3], 50720: [24, 24]}),
    ).toEqual([255, 0, 0]);
  });

  it('turns the photo upright', async () => {
    const {width, height, getPixel} = await developFile(
      writeDng(
        createMosaic(32, 16, (x) => (x < 16 ? 4095 : 0)),
        {},
        {274: 6},
      ),
    );

    expect([width, height, getPixel(8, 4)[0], getPixel(8, 28)[0]]).toEqual([
      16, 32, 255, 0,
    ]);
  });

  it('keeps the settings of the camera', async () => {
    const {document} = await importBytes(writeNef(RAMP));

    expect(document.assets.get(document.sourceAssetId).camera).toMatchObject({
      model: 'NIKON D3S',
      exposureSeconds: 0.004,
      fNumber: 2.8,
      iso: 400,
    });
  });

  it('reports a camera without a known matrix', async () => {
    const {document} = await importBytes(writeNef(RAMP, 'NIKON D9999'));

    expect(document.importReport).toMatchObject([
      {message: expect.stringContaining('no color data for NIKON D9999')},
    ]);
  });

  it('opens the largest preview of a format that it does not decode, and says so', async () => {
    const previews = [
      await encodeJpeg(8, 8, [0, 0, 0, 255]),
      await encodeJpeg(48, 32, [0, 0, 0, 255]),
    ];

    const {document} = await importBytes(
      Buffer.concat([Buffer.from('FUJIFILMCCD-RAW '), ...previews]),
    );

    expect(document).toMatchObject({
      width: 48,
      importReport: [{message: expect.stringContaining('JPEG preview')}],
    });
  });
});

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

describe('bad input', () => {
  it('refuses sensor data that is cut short', async () => {
    await expect(importBytes(writeDng(RAMP, {}, {279: 1e6}))).rejects.toThrow(
      'Could not read this file',
    );
  });

  it('refuses too many pixels', async () => {
    await expect(
      importBytes(writeDng(RAMP, {width: 20000, height: 10000})),
    ).rejects.toThrow('This image has 200 megapixels. The limit is 110.');
  });

  it.each([writeDng, writeCr2, writeNef, writeArw])(
    'fails cleanly for damaged results of %p',
    async (writeFile) => {
      expect(await findUncleanErrors(writeFile(RAMP), 25)).toEqual([]);
    },
  );
});
