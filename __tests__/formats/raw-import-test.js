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
import {ImageFormat} from '../../lib/render';
import {runTaskSync} from '../../lib/runtime';
import {findUncleanErrors, importBytes} from '../support/imports';
import {encodePixels, getMaxDifference} from '../support/pixels';
import {RAMP, developFile, developColor} from '../support/raw';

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
