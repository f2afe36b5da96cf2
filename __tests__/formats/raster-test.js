import {createHash} from 'node:crypto';

import fc from 'fast-check';
import {unzipSync} from 'fflate';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {exportFile, importFile} from '../../lib/formats';
import {ImageFormat} from '../../lib/render';
import {DocumentRepository} from '../../lib/storage';
import {createPickedFile, createTestDocument} from '../support/documents';
import {listFilePaths} from '../support/imports';
import {decodePixels, encodePixels} from '../support/pixels';

// An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

let services;
let repository;

beforeEach(async () => {
  services = await createNodeServices();
  repository = new DocumentRepository(services);
});

function createImageBytes(format) {
  return encodePixels(services.graphics, {
    width: 64,
    height: 32,
    format,
    getPixel: (x) => (x < 32 ? [0, 0, 0, 255] : [255, 255, 255, 255]),
  });
}

function importBytes(bytes, name = 'Photo.jpg') {
  return importFile({
    services,
    repository,
    file: createPickedFile(name, bytes),
  });
}

async function exportBytes(request) {
  const {path, byteSize} = await exportFile({services, ...request});
  return services.fileSystem.readBytes(path, 0, byteSize);
}

describe('import', () => {
  it('stores the source with its hash, and identifies it by content', async () => {
    const bytes = createImageBytes(ImageFormat.PNG);

    const document = await importBytes(bytes, 'Misnamed.jpg');

    expect(document.assets.get(document.sourceAssetId)).toMatchObject({
      format: 'png',
      originalFilename: 'Misnamed.jpg',
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });

  it('applies the EXIF orientation', async () => {
    const bytes = createImageBytes(ImageFormat.JPEG);
    const {id} = await importBytes(
      Buffer.concat([
        bytes.subarray(0, 2),
        ROTATION_SEGMENT,
        bytes.subarray(2),
      ]),
    );

    const image = decodePixels(
      services.graphics,
      await exportBytes(await repository.openDocument(id)),
    );

    expect([
      image.width,
      image.height,
      image.getPixel(16, 8)[0],
      image.getPixel(16, 56)[0],
    ]).toEqual([32, 64, 0, 255]);
  });

  it.each(['PNG', 'JPEG'])(
    'refuses a truncated %s and creates nothing',
    async (formatName) => {
      const bytes = createImageBytes(ImageFormat[formatName]);
      await fc.assert(
        fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
          await expect(importBytes(bytes.slice(0, length))).rejects.toThrow(
            'Could not read this file',
          );
          expect(listFilePaths(services.fileSystem)).toEqual([]);
        }),
        {seed: 1, numRuns: 40},
      );
    },
  );

  it('refuses a file over 2 GB before reading it', async () => {
    const file = {
      name: 'Huge.png',
      byteSize: 2.5 * 1024 ** 3,
      readBytes: jest.fn(),
    };

    await expect(importFile({services, repository, file})).rejects.toThrow(
      'This file is 2.5 GB. The limit is 2 GB.',
    );
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('names the space needed when storage is low', async () => {
    services.fileSystem.capacity = 20 * 1024 ** 2;

    await expect(
      importFile({
        services,
        repository,
        file: {name: 'Photo.png', byteSize: 10 * 1024 ** 2},
      }),
    ).rejects.toThrow('It needs 48 MB. Free up 28 MB');
  });
});

describe('export', () => {
  it.each(['png', 'jpeg'])(
    'keeps the resolution through %s',
    async (format) => {
      const bytes = await exportBytes({
        document: createTestDocument([], {dpi: 300}),
        options: {format},
      });

      expect((await importBytes(bytes)).dpi).toBe(300);
    },
  );

  it('reproduces a photo of several tiles exactly', async () => {
    const bytes = encodePixels(services.graphics, {
      width: 1100,
      height: 530,
      getPixel: (x, y) => [x % 256, y % 256, (x * y) % 251, 255],
    });
    const {id} = await importBytes(bytes);

    const exported = decodePixels(
      services.graphics,
      await exportBytes(await repository.openDocument(id)),
    );

    expect(
      Buffer.compare(
        exported.pixels,
        decodePixels(services.graphics, bytes).pixels,
      ),
    ).toBe(0);
  });

  it('puts a range of pages into one archive', async () => {
    const bytes = await exportBytes({
      document: createTestDocument([], {pageCount: 4}),
      options: {format: 'png', pageFrom: 2, pageTo: 3},
    });

    expect(Object.keys(unzipSync(bytes))).toEqual([
      'Page 002.png',
      'Page 003.png',
    ]);
  });

  it('keeps a document named ../x in the export directory', async () => {
    const {path} = await exportFile({
      services,
      document: createTestDocument([], {name: '../x'}),
    });

    expect(path).toMatch(/^temporary\/[\w-]+\/_x\.png$/);
  });

  it('names the space needed when storage is low', async () => {
    services.fileSystem.capacity = 1024 ** 2;

    await expect(
      exportBytes({
        document: createTestDocument([], {width: 1024, height: 1024}),
      }),
    ).rejects.toThrow('It needs 3 MB');
  });

  it('refuses an image over 110 megapixels', async () => {
    await expect(
      exportBytes({
        document: createTestDocument([], {width: 12000, height: 10000}),
      }),
    ).rejects.toThrow('120 megapixels. The limit is 110');
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = (ratio) => ratio > 0.5 && controller.abort();

    await expect(
      exportBytes({
        document: createTestDocument([], {pageCount: 3}),
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow('cancelled');

    expect(listFilePaths(services.fileSystem)).toEqual([]);
  });
});
