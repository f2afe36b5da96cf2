import {strToU8, unzipSync, zipSync} from 'fflate';
import UTIF from 'utif2';

import {RGB_SPACES, writeDisplayProfile} from '../../lib/color';
import {
  createAdjustmentLayer,
  createGroupLayer,
  createImageLayer,
  createStrokeStyle,
} from '../../lib/document';
import {writeJpegMetadata} from '../../lib/formats/raster/jpeg-metadata';
import {writePngMetadata} from '../../lib/formats/raster/png-metadata';
import {storeSampledImage} from '../../lib/formats/common/sampled-image';
import {ImageFormat} from '../../lib/render';
import {createRange} from '../../lib/runtime';
import {writeFontAsset} from '../../lib/text';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  createEnvironment,
  createInkFill,
  exportDocument,
} from '../support/exporting';
import {importAndReopen} from '../support/imports';
import {
  GPS_SEGMENTS,
  LOCATION_PATTERN,
  createCmykJpeg,
  insertJpegSegments,
} from '../support/jpeg';
import {decodePixels, encodePixels, getMaxDifference} from '../support/pixels';
import {renderCenterPixel} from '../support/rendering';
import {createTextDocument} from '../support/text';

const CMYK_TIFF = {format: 'tiff', colorMode: 'CMYK'};

let environment;

beforeEach(async () => {
  environment = await createEnvironment();
});

function encodeSolidImage(pixel, format) {
  return encodePixels(environment.services.graphics, {
    width: 16,
    height: 16,
    format,
    getPixel: () => pixel,
  });
}

/** Resolves to the samples of an exported TIFF, as an independent reader decodes them. */
async function exportSamples(...exportArguments) {
  const {bytes} = await exportDocument(...exportArguments);
  const [image] = UTIF.decode(bytes);
  UTIF.decodeImage(bytes, image);
  return [...image.data];
}

describe('embedded profiles', () => {
  // The expected values are from LittleCMS.
  it.each([
    [
      'Display P3 JPEG',
      ImageFormat.JPEG,
      writeJpegMetadata,
      RGB_SPACES.displayP3,
      [215, 93, 31, 255],
    ],
    [
      'Adobe RGB PNG',
      ImageFormat.PNG,
      writePngMetadata,
      RGB_SPACES.adobeRgb,
      [227, 100, 42, 255],
    ],
  ])(
    'converts a %s once, without Skia',
    async (_, format, writeMetadata, space, expectedPixel) => {
      const parts = writeMetadata(
        encodeSolidImage([200, 100, 50, 255], format),
        {dpi: 72, profileBytes: writeDisplayProfile(space)},
      );

      const {document, ...resources} = await importAndReopen(
        Buffer.concat(parts),
      );

      expect(document.assets.get(document.sourceAssetId)).toHaveProperty(
        'profileAssetId',
      );
      expect(
        getMaxDifference(
          await renderCenterPixel(document, resources),
          expectedPixel,
        ),
      ).toBeLessThan(4);
    },
  );

  it.each([true, false])(
    'shows a cyan CMYK JPEG as cyan, with isAdobe %s',
    async (isAdobe) => {
      const {document, ...resources} = await importAndReopen(
        createCmykJpeg([255, 0, 0, 0], {isAdobe}),
      );

      expect(
        getMaxDifference(
          await renderCenterPixel(document, resources),
          [0, 158, 227, 255],
        ),
      ).toBeLessThan(3);
    },
  );
});

describe('TIFF', () => {
  it.each([true, false])(
    'separates a cyan CMYK JPEG to cyan alone, with isAdobe %s',
    async (isAdobe) => {
      const {document, ...resources} = await importAndReopen(
        createCmykJpeg([255, 0, 0, 0], {isAdobe}),
      );

      expect(
        (await exportSamples(document, CMYK_TIFF, resources)).slice(0, 4),
      ).toEqual([255, 0, 0, 0]);
    },
  );

  it('keeps every ink value of a CMYK image', async () => {
    const samples = Uint8Array.from(
      createRange(0, 4 * 24 * 24),
      (index) => (index * index) >> 5,
    );
    const {asset, assets} = await storeSampledImage(environment, {
      width: 24,
      height: 24,
      space: 'cmyk',
      samples,
    });
    const document = createTestDocument(
      [createImageLayer({assetId: asset.id})],
      {
        width: 24,
        height: 24,
        assets: new Map(assets.map((record) => [record.id, record])),
      },
    );

    expect(await exportSamples(document, CMYK_TIFF, environment)).toEqual([
      ...samples,
    ]);
  });

  it('keeps a CMYK color exact over RGB artwork that the profile converts', async () => {
    const layers = [
      createRectangleLayer({color: [194, 156, 180]}),
      createRectangleLayer({width: 1, fill: createInkFill(100, 0, 60, 5)}),
    ];

    const samples = await exportSamples(createTestDocument(layers), CMYK_TIFF);

    expect(samples.slice(0, 4)).toEqual([255, 0, 153, 13]);
    // From LittleCMS.
    expect(
      getMaxDifference(samples.slice(4, 8), [66, 109, 38, 6]),
    ).toBeLessThan(3);
  });

  it('reports a CMYK color whose inks an adjustment changes', async () => {
    const document = createTestDocument([
      createRectangleLayer({id: 'cyan', fill: createInkFill(100, 0, 0, 0)}),
      createAdjustmentLayer({kind: 'exposure', values: {stops: 1}}),
    ]);

    const {report} = await exportDocument(document, CMYK_TIFF);

    expect(report).toEqual([
      {message: expect.stringContaining('Ink values changed'), layerId: 'cyan'},
    ]);
  });

  it('sets black text in black ink alone', async () => {
    const samples = await exportSamples(
      createTextDocument(['Text']),
      CMYK_TIFF,
    );

    expect(
      [0, 1, 2, 3].map((ink) =>
        samples.some((value, index) => index % 4 === ink && value > 0),
      ),
    ).toEqual([false, false, false, true]);
  });

  it.each([
    [{isTransparent: true}, [255, 0, 0, 128]],
    [{isTransparent: false}, [255, 127, 127]],
    [{isTransparent: true, profile: 'displayP3'}, [234, 51, 35, 128]],
    [{isTransparent: true, profile: 'adobeRgb'}, [219, 0, 0, 128]],
  ])('writes translucent red with %j', async (options, expectedSamples) => {
    const document = createTestDocument(
      [createRectangleLayer({color: [255, 0, 0], alpha: 0.5})],
      {width: 1, height: 1},
    );

    const samples = await exportSamples(document, {format: 'tiff', ...options});

    expect(samples).toHaveLength(expectedSamples.length);
    expect(getMaxDifference(samples, expectedSamples)).toBeLessThan(4);
  });
});

it('exports only the selection, cropped to its stroke', async () => {
  const stroke = createStrokeStyle({
    paint: createInkFill(0, 0, 0, 100),
    width: 4,
  });
  const document = createTestDocument([
    createGroupLayer({id: 'group'}),
    createRectangleLayer({parentId: 'group'}),
    createRectangleLayer({
      id: 'frame',
      parentId: 'group',
      x: 20,
      y: 30,
      width: 40,
      height: 20,
      fill: null,
      stroke,
    }),
  ]);

  const {bytes} = await exportDocument(document, {
    format: 'png',
    layerIds: ['frame'],
  });

  const {width, height, getPixel} = decodePixels(
    environment.services.graphics,
    bytes,
  );
  expect([width, height, getPixel(0, 0)[3], getPixel(22, 12)[3]]).toEqual([
    44, 24, 255, 0,
  ]);
});

it.each(['jpeg', 'png', 'tiff', 'pdf', 'deckle'])(
  'leaves the location of a photo out of a %s file',
  async (format) => {
    const photo = insertJpegSegments(
      encodeSolidImage([9, 9, 9, 255], ImageFormat.JPEG),
      ...GPS_SEGMENTS,
    );
    const {document, ...resources} = await importAndReopen(
      Buffer.concat([photo, photo]),
    );

    const {bytes} = await exportDocument(document, {format}, resources);

    expect(
      [photo, bytes].map((file) =>
        LOCATION_PATTERN.test(file.toString('latin1')),
      ),
    ).toEqual([true, false]);
  },
);

describe('.deckle', () => {
  async function exportArchive(document) {
    return (await exportDocument(document, {format: 'deckle'}, environment))
      .bytes;
  }

  function replaceInSnapshot(bytes, pattern, replacement) {
    const entries = unzipSync(bytes);
    const text = Buffer.from(entries['deckle-snapshot'])
      .toString()
      .replace(pattern, replacement);
    return zipSync({...entries, 'deckle-snapshot': strToU8(text)});
  }

  async function createFontDocument() {
    const document = createTextDocument(
      createRange(0, 40).map((index) => `Café ${index}`),
      [{}],
      {name: '../x'},
    );
    const font = await writeFontAsset(
      environment.assetStore,
      await environment.services.loadBundledAsset('fonts/Oswald-400.ttf'),
    );
    document.assets.set(font.id, font);
    return {document, font};
  }

  it('imports again with every record and font', async () => {
    const {document, font} = await createFontDocument();
    const {id, kind, updatedAt, ...content} = document;

    const imported = await importAndReopen(await exportArchive(document));

    expect(imported.document).toEqual(expect.objectContaining(content));
    expect(
      Buffer.compare(
        await imported.assetStore.readBytes(font),
        await environment.assetStore.readBytes(font),
      ),
    ).toBe(0);
  });

  it.each([
    ['"formatVersion":1', '"formatVersion":2', 'a newer version of Deckle'],
    [
      '"storedPath":"assets',
      '"storedPath":"../../fonts',
      'Could not read this file',
    ],
    ['"parentId":null', '"parentId":"frame0"', 'The limit is 256'],
  ])('refuses a file in which %s is %s', async (text, replacement, message) => {
    const bytes = await exportArchive((await createFontDocument()).document);

    await expect(
      importAndReopen(replaceInSnapshot(bytes, text, replacement)),
    ).rejects.toThrow(message);
  });
});
