import {zipSync} from 'fflate';

import {createIdml, formatImage, formatItem} from '../../../dev/fixtures/idml';
import {
  createImageData,
  createPixelRecord,
  createPsd,
  createSampleRecords,
} from '../../../dev/fixtures/psd';
import {createMemory} from '../../../dev/stand-ins/memory';
import {
  createNodeServices,
  loadBundledAsset,
} from '../../../dev/stand-ins/node-services';
import {RGB_SPACES, writeDisplayProfile} from '../../../lib/color';
import {importFile} from '../../../lib/formats';
import {HEADER_OFFSETS} from '../../../lib/formats/psd/records';
import {CancellationError, createDataView} from '../../../lib/runtime';
import {DocumentRepository} from '../../../lib/storage';
import {createPickedFile} from '../../support/documents';
import {findUncleanErrors, importBytes} from '../../support/imports';
import {getNameTree, importRecords, matchLevels} from '../../support/psd';

const BROWN = [200, 100, 50];

async function createImporter(overrides) {
  const services = {...(await createNodeServices()), ...overrides};
  const repository = new DocumentRepository(services);
  const importPsd = (bytes, request) =>
    importFile({
      services,
      repository,
      file: createPickedFile('Poster.psd', bytes),
      ...request,
    });
  return {services, repository, importPsd};
}

describe('color modes', () => {
  it.each([
    ['8-bit PackBits', {}],
    ['8-bit ZIP', {options: {compress: true}}],
    ['16-bit', {bitsPerChannel: 16}],
    ['32-bit', {bitsPerChannel: 32}],
  ])('decodes a %s layer', async (label, fields) => {
    const imageData = createImageData(40, 40, (x, y) => [
      50 + 5 * x,
      50 + 5 * y,
      90,
      204,
    ]);
    const {render} = await importRecords([{imageData}], fields);

    expect((await render()).getPixel(30, 10)).toEqual(
      matchLevels([200, 100, 90, 204]),
    );
  });

  it('keeps the three layers of a 16-bit file, and reports the lower bit depth', async () => {
    const names = ['Sky', 'Hills', 'Sun'];
    const {document} = await importRecords(
      names.map((name) => createPixelRecord({name})),
      {bitsPerChannel: 16},
    );

    expect(getNameTree(document)).toEqual(names);
    expect(document.importReport).toEqual([
      {message: expect.stringContaining('16 bits')},
    ]);
  });

  it.each([
    [
      'indexed',
      {
        colorMode: 2,
        palette: [
          {r: 0, g: 0, b: 0},
          {r: 200, g: 100, b: 50},
        ],
      },
      BROWN,
    ],
    ['gray', {colorMode: 1}, [124, 124, 124]],
    ['bitmap', {colorMode: 0}, [0, 0, 0]],
  ])('shows a file in %s mode', async (label, fields, expectedColor) => {
    const {imageData} = createPixelRecord({color: BROWN});
    const {render} = await importRecords(
      label === 'gray' ? [{imageData}] : [],
      {imageData, ...fields},
    );

    expect((await render()).getPixel(5, 5)).toEqual(
      matchLevels([...expectedColor, 255]),
    );
  });

  it('converts Lab pixels', async () => {
    const labRed = [138, 128 + 81, 128 + 70];
    const bytes = createPsd([createPixelRecord({color: labRed})]);
    createDataView(bytes).setUint16(HEADER_OFFSETS.colorMode, 9);

    expect((await (await importBytes(bytes)).render()).getPixel(5, 5)).toEqual(
      matchLevels([255, 0, 0, 255]),
    );
  });

  it.each([
    ['pixels', createPixelRecord({color: BROWN})],
    ['a fill', {vectorFill: {type: 'color', color: {r: 200, g: 100, b: 50}}}],
  ])('converts %s from the embedded RGB profile', async (label, record) => {
    const iccProfile = writeDisplayProfile(RGB_SPACES.adobeRgb);
    const {render} = await importRecords([record], {
      imageResources: {iccProfile},
    });

    expect((await render()).getPixel(5, 5)).toEqual(
      matchLevels([227, 100, 42, 255]),
    );
  });

  it('makes a CMYK file a CMYK document with its profile', async () => {
    const iccProfile = await loadBundledAsset('profiles/cmyk.icm');
    const {document} = await importRecords([{name: 'Empty'}], {
      colorMode: 4,
      imageResources: {iccProfile},
    });

    expect([
      document.colorMode,
      document.assets.get(document.iccProfile).byteSize,
    ]).toEqual(['CMYK', iccProfile.length]);
  });
});

describe('bad input', () => {
  it.each([20, 400, -1])(
    'creates nothing from a file that ends at byte %i',
    async (end) => {
      const {importPsd, repository} = await createImporter();

      await expect(
        importPsd(createPsd(createSampleRecords()).slice(0, end)),
      ).rejects.toThrow('Could not read this file');
      expect(await repository.listDocuments()).toEqual([]);
    },
  );

  it.each([
    [70000, 'The limit is 60,000'],
    [20000, '400 megapixels'],
  ])(
    'refuses a canvas of %i pixels on each side',
    async (size, expectedMessage) => {
      const bytes = createPsd([], {options: {psb: true}});
      [HEADER_OFFSETS.width, HEADER_OFFSETS.height].forEach((offset) =>
        createDataView(bytes).setUint32(offset, size),
      );

      await expect(importBytes(bytes)).rejects.toThrow(expectedMessage);
    },
  );

  it('refuses a layer past the size limit', async () => {
    const channels = [0, 1, 2].map((id) => ({
      id,
      compression: 2,
      data: new Uint8Array(8),
    }));
    const rawData = {colorMode: 3, bitsPerChannel: 8, large: false, channels};

    await expect(
      importRecords([{right: 20000, bottom: 20000, rawData}]),
    ).rejects.toThrow('400 megapixels');
  });

  it('refuses more than 10,000 layers', async () => {
    await expect(importRecords(new Array(10001).fill({}))).rejects.toThrow(
      'Layer limit reached',
    );
  });

  it('refuses a file that exceeds the memory with its size, after reading only its start', async () => {
    const {importPsd, services} = await createImporter({
      memory: createMemory(1024 ** 2),
    });
    const readBytes = jest.spyOn(services.fileSystem, 'readBytes');
    const bytes = new Uint8Array(2 * 1024 ** 2);
    bytes.set(createPsd([]));

    await expect(importPsd(bytes)).rejects.toThrow('This file is 2 MB');
    expect(
      Math.max(
        ...readBytes.mock.calls.map(([, offset, length]) => offset + length),
      ),
    ).toBe(64 * 1024);
  });

  it('gives a document or a clean error for damaged copies', async () => {
    expect(
      await findUncleanErrors(createPsd(createSampleRecords()), 120),
    ).toEqual([]);
  });
});

describe('progress', () => {
  it('rises to completion as layers are decoded', async () => {
    const ratios = [];

    await importBytes(createPsd(createSampleRecords()), {
      onProgress: (ratio) => ratios.push(ratio),
    });

    expect(ratios).toEqual([...new Set(ratios)].sort());
    expect(ratios.at(-1)).toBeCloseTo(1);
  });

  it('creates nothing when it is cancelled halfway', async () => {
    const {importPsd, repository} = await createImporter();
    const controller = new AbortController();
    const onProgress = (ratio) => ratio > 0.5 && controller.abort();

    await expect(
      importPsd(createPsd(createSampleRecords()), {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow(CancellationError);
    expect(await repository.listDocuments()).toEqual([]);
  });
});

it('shows a layered PSD that an InDesign package links', async () => {
  const {render} = await importBytes(
    zipSync({
      'Job/Job.idml': createIdml({
        items: [
          formatItem(
            'Rectangle',
            {},
            formatImage({name: 'art.psd', transform: '2.5 0 0 2.5 0 0'}),
          ),
        ],
      }),
      'Job/Links/art.psd': createPsd([
        createPixelRecord({color: BROWN}),
        {adjustment: {type: 'invert'}},
      ]),
    }),
  );

  expect((await render()).getPixel(40, 50)).toEqual([55, 155, 205, 255]);
});
