import {zlibSync} from 'fflate';

import {
  createMosaic,
  writeArw,
  writeCr2,
  writeDng,
  writeNef,
} from '../../dev/fixtures/raw';
import {createImageDirectory, writeTiff} from '../../dev/fixtures/tiff';
import {createDocument} from '../../lib/document';
import {exportDocument} from '../support/exporting';
import {runOnHermes} from './support/hermes';

it('reads RAW, TIFF, JPEG and PNG files on Hermes', async () => {
  const mosaic = createMosaic(64, 4, () => 400);
  const document = createDocument({width: 8, height: 8, dpi: 150});
  const directory = createImageDirectory(
    {
      width: 2,
      height: 1,
      compression: 8,
      bytes: zlibSync(Uint8Array.of(10, 5)),
    },
    {317: 2},
  );

  const result = runOnHermes('images', {
    dng: writeDng(mosaic),
    cr2: writeCr2(mosaic),
    nef: writeNef(mosaic),
    arw: writeArw(mosaic),
    tiff: writeTiff([directory]),
    jpeg: (await exportDocument(document, {format: 'jpeg'})).bytes,
    png: (await exportDocument(document, {format: 'png'})).bytes,
  });

  expect(result).toEqual({
    rawFiles: Array(4).fill({
      firstLevel: 400,
      tileCount: 1,
      hasColorMatrix: true,
    }),
    tiffSamples: [10, 15],
    jpegDpi: 150,
    firstPngChunkType: 'IHDR',
  });
});
