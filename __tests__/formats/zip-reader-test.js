import {strFromU8, strToU8, zipSync} from 'fflate';

import {openZipArchive} from '../../lib/formats/common/zip-reader';

function openBytes(bytes, onRead = () => {}) {
  return openZipArchive({
    byteSize: bytes.length,
    async readRange(offset, length) {
      onRead(length);
      return bytes.slice(offset, offset + length);
    },
  });
}

/** Overwrites the uncompressed size in the first central directory header. */
function declareByteSize(bytes, byteSize) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteSize, buffer.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(buffer);
}

it.each([0, 6])('reads an entry at compression level %i', async (level) => {
  const text = Array.from({length: 30000}, (_, index) => index * index).join();
  const archive = await openBytes(
    zipSync({'Links/é.txt': strToU8(text)}, {level}),
  );

  expect(strFromU8(await archive.readEntry('Links/é.txt'))).toBe(text);
});

it('reads one entry without reading the others', async () => {
  let readByteSize = 0;
  const archive = await openBytes(
    zipSync({large: new Uint8Array(1e6), small: strToU8('a')}, {level: 0}),
    (length) => {
      readByteSize += length;
    },
  );

  await archive.readEntry('small');

  expect(readByteSize).toBeLessThan(70000);
});

it.each(['../x', 'a/../../x', '/etc/x', 'C:\\x', 'a\\..\\..\\x'])(
  'rejects the entry path %s',
  async (path) => {
    await expect(openBytes(zipSync({[path]: strToU8('a')}))).rejects.toThrow(
      'Could not read this file',
    );
  },
);

it('refuses an archive that expands past the limit, and names both sizes', async () => {
  const bytes = declareByteSize(zipSync({a: strToU8('a')}), 3 * 1024 ** 3);

  await expect(openBytes(bytes)).rejects.toThrow(
    'It expands to 3 GB, and the limit is 2 GB.',
  );
});

it('stops an entry that is larger than it declares', async () => {
  const archive = await openBytes(
    declareByteSize(zipSync({a: new Uint8Array(1e5)}), 10),
  );

  await expect(archive.readEntry('a')).rejects.toThrow(
    'Could not read this file',
  );
});

it.each([0, 10, 60])(
  'rejects an archive truncated to %i bytes',
  async (length) => {
    await expect(
      openBytes(zipSync({a: strToU8('abc')}).slice(0, length)),
    ).rejects.toThrow('Could not read this file');
  },
);
