import {zlibSync} from 'fflate';

import {
  BitWriter,
  createImageDirectory,
  writeTiff,
} from '../../dev/fixtures/tiff';
import {findUncleanErrors, importBytes} from '../support/imports';

const RGB = {photometric: 2, samplesPerPixel: 3};
const gray = (level) => [level, level, level, 255];

function createDirectory(values, fields, tags) {
  const bytes = values.buffer
    ? new Uint8Array(values.buffer, values.byteOffset, values.byteLength)
    : Uint8Array.from(values);
  return createImageDirectory({width: 2, height: 1, bytes, ...fields}, tags);
}

function encodeLzwLiterals(values) {
  const writer = new BitWriter(64);
  [256, ...values, 257].forEach((code) => writer.writeBits(code, 9));
  return writer.takeBytes();
}

const toBlocks = (...lists) => ({
  blocks: lists.map((values) => Uint8Array.from(values)),
});

it.each([
  [
    '1-bit with white as zero',
    createDirectory([0b10000000], {bitDepth: 1, photometric: 0}),
    [gray(0), gray(255)],
  ],
  ['4-bit gray', createDirectory([0x3c], {bitDepth: 4}), [gray(51), gray(204)]],
  [
    '16-bit gray',
    createDirectory(Uint16Array.of(0x3333, 0xffff), {bitDepth: 16}),
    [gray(51), gray(255)],
  ],
  [
    '32-bit gray',
    createDirectory(Uint32Array.of(0x33333333, 0xffffffff), {bitDepth: 32}),
    [gray(51), gray(255)],
  ],
  [
    'floating-point gray',
    createDirectory(Float32Array.of(0.2, 7), {bitDepth: 32}, {339: 3}),
    [gray(51), gray(255)],
  ],
  [
    'a palette',
    createDirectory(
      [0b01000000],
      {bitDepth: 1, photometric: 3},
      {320: [65535, 0, 0, 0, 0, 65535]},
    ),
    [
      [255, 0, 0, 255],
      [0, 0, 255, 255],
    ],
  ],
  [
    'planar RGB',
    createDirectory([], RGB, {
      284: 2,
      273: toBlocks([1, 2], [3, 4], [5, 6]),
      279: [2, 2, 2],
    }),
    [
      [1, 3, 5, 255],
      [2, 4, 6, 255],
    ],
  ],
  [
    'tiles',
    createDirectory(
      [],
      {},
      {322: 1, 323: 2, 324: toBlocks([7, 0], [9, 0]), 325: [2, 2]},
    ),
    [gray(7), gray(9)],
  ],
  [
    'premultiplied alpha',
    createDirectory([51, 51, 0, 0], {samplesPerPixel: 2}, {338: 1}),
    [
      [255, 255, 255, 51],
      [0, 0, 0, 0],
    ],
  ],
  [
    'an extra channel that is not alpha',
    createDirectory([10, 0, 20, 0], {samplesPerPixel: 2}, {338: 0}),
    [gray(10), gray(20)],
  ],
  [
    'PackBits',
    createDirectory([255, 77], {compression: 32773}),
    [gray(77), gray(77)],
  ],
  [
    'LZW',
    createDirectory(encodeLzwLiterals([10, 20]), {compression: 5}),
    [gray(10), gray(20)],
  ],
  [
    'ZIP with a predictor',
    createDirectory(zlibSync(Uint8Array.of(10, 5)), {compression: 8}, {317: 2}),
    [gray(10), gray(15)],
  ],
  [
    'a mirrored orientation',
    createDirectory([10, 20], {}, {274: 2}),
    [gray(20), gray(10)],
  ],
])('reads %s', async (name, directory, expectedPixels) => {
  const {getPixel} = await (await importBytes(writeTiff([directory]))).render();

  expect([getPixel(0, 0), getPixel(1, 0)]).toEqual(expectedPixels);
});

it('makes a page of each image, and skips thumbnails', async () => {
  const directories = [
    createDirectory([0, 0]),
    createDirectory([0], {width: 1}, {254: 1}),
    createDirectory([0, 0, 0], {width: 3}),
  ];

  expect(
    (await importBytes(writeTiff(directories))).document.pages,
  ).toMatchObject([{width: 2}, {width: 3}]);
});

it('makes a CMYK document of a CMYK image, with its resolution', async () => {
  const directory = createDirectory(
    new Array(8).fill(0),
    {photometric: 5, samplesPerPixel: 4},
    {282: 300, 283: 300},
  );

  expect((await importBytes(writeTiff([directory]))).document).toMatchObject({
    colorMode: 'CMYK',
    dpi: 300,
  });
});

it('reports a reduction of the bit depth', async () => {
  const {document} = await importBytes(
    writeTiff([createDirectory(Uint16Array.of(0, 0), {bitDepth: 16})]),
  );

  expect(document.importReport).toMatchObject([
    {message: 'The image has 16 bits per channel, and is edited with 8.'},
  ]);
});

it('names a compression that it cannot open', async () => {
  await expect(
    importBytes(writeTiff([createDirectory([0, 0], {compression: 50000})])),
  ).rejects.toThrow('This TIFF uses Zstandard compression');
});

it('fails cleanly for damaged files', async () => {
  expect(
    await findUncleanErrors(
      writeTiff([
        createDirectory(encodeLzwLiterals([1, 2, 3, 4, 5, 6]), {
          ...RGB,
          compression: 5,
        }),
      ]),
      80,
    ),
  ).toEqual([]);
});
