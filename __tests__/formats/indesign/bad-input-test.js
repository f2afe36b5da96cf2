import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {
  createIdml,
  createIdmlFiles,
  describeIdmlBook,
  formatElement,
  formatItem,
  formatPage,
  formatStory,
  formatText,
} from '../../../dev/fixtures/idml';
import {createInddBook} from '../../../dev/fixtures/indd';
import {createNodeServices} from '../../../dev/stand-ins/node-services';
import {importFile} from '../../../lib/formats';
import {CancellationError, UserError} from '../../../lib/runtime';
import {DocumentRepository} from '../../../lib/storage';
import {createPickedFile} from '../../support/documents';

const BOOK = describeIdmlBook({
  pageCount: 3,
  story: formatStory('body', formatText('One\nTwo')),
});

/** Resolves to the `error` of an import, if any, and the paths of the files that it left. */
async function attemptImport(bytes, request) {
  const services = await createNodeServices();
  const repository = new DocumentRepository(services);
  const [{reason}] = await Promise.allSettled([
    importFile({
      ...request,
      services,
      repository,
      file: createPickedFile('Book', bytes),
    }),
  ]);
  return {
    error: reason,
    paths: [...services.fileSystem.entries]
      .filter(([, chunks]) => chunks)
      .map(([path]) => path),
  };
}

function createOversizedArchive() {
  const bytes = Buffer.from(createIdml());
  bytes.writeUInt32LE(0xf0000000, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

function createMasterCycle() {
  const formatMaster = (id, AppliedMaster) =>
    formatElement('MasterSpread', {Self: id}, formatPage({AppliedMaster}));
  return createIdml({
    masters: [formatMaster('A', 'B'), formatMaster('B', 'A')],
  });
}

function createThreadCycle() {
  const formatFrame = (Self, NextTextFrame) =>
    formatItem('TextFrame', {Self, NextTextFrame, ParentStory: 'body'});
  return createIdml({items: [formatFrame('a', 'b'), formatFrame('b', 'a')]});
}

function addGroupInsideItself(writer) {
  const id = writer.addObject(0x401);
  writer.setChunks(id, {0x15b: writer.encodeChildren([id])});
  return [id];
}

it.each([
  ['a truncated archive', () => createIdml().slice(0, -30)],
  [
    'malformed XML',
    () =>
      zipSync({
        ...createIdmlFiles(),
        'designmap.xml': strToU8('<Document><a></Document>'),
      }),
  ],
  [
    'a missing part',
    () => zipSync({'designmap.xml': createIdmlFiles()['designmap.xml']}),
  ],
  [
    'an entry path that leaves its directory',
    () => zipSync({...createIdmlFiles(), '../x': strToU8('x')}),
  ],
  [
    'such a path in a package',
    () => zipSync({'Job.idml': createIdml(), 'Links/../../x': strToU8('x')}),
  ],
  ['an archive that expands past 2 GB', createOversizedArchive],
  [
    'a page without a size',
    () => createIdml({spreads: [[formatPage({width: 0})]]}),
  ],
  ['masters that are based on each other', createMasterCycle],
  ['frames that are threaded in a cycle', createThreadCycle],
  ['a truncated database', () => createInddBook().slice(0, -4096)],
  ['a cycle of database pages', () => createInddBook({hasTreeCycle: true})],
  [
    'a group inside itself',
    () => createInddBook({addFirstPageItems: addGroupInsideItself}),
  ],
])('refuses %s and creates nothing', async (name, createBytes) => {
  const {error, paths} = await attemptImport(createBytes());

  expect(error.message).toMatch(/^Could not read this file/);
  expect(paths).toEqual([]);
});

it('refuses a book of 501 pages', async () => {
  const {error} = await attemptImport(createInddBook({pageCount: 501}));

  expect(error.message).toBe('Page limit reached (500)');
});

describe.each([
  ['IDML', zipSync(createIdmlFiles(BOOK), {level: 0})],
  ['INDD', createInddBook()],
])('%s', (name, bytes) => {
  it('reports progress that rises to 1', async () => {
    const ratios = [];
    await attemptImport(bytes, {onProgress: (ratio) => ratios.push(ratio)});

    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  it('creates nothing when it is cancelled', async () => {
    const controller = new AbortController();

    expect(
      await attemptImport(bytes, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).toEqual({
      error: expect.any(CancellationError),
      paths: [],
    });
  });

  it('gives a document or a clean error for a mutated or truncated file', async () => {
    const usedOffsets = [...bytes.keys()].filter(
      (offset) => bytes[offset] !== 0,
    );
    const mutations = fc.array(
      fc.tuple(fc.nat(usedOffsets.length - 1), fc.nat(255)),
      {minLength: 1, maxLength: 3},
    );
    await fc.assert(
      fc.asyncProperty(
        mutations,
        fc.option(fc.nat(bytes.length), {freq: 2}),
        async (changes, length) => {
          const damaged = bytes.slice();
          changes.forEach(([index, value]) =>
            damaged.set([value], usedOffsets[index]),
          );
          const {error} = await attemptImport(
            damaged.slice(0, length ?? bytes.length),
          );
          expect(error === undefined || error instanceof UserError).toBe(true);
        },
      ),
      {seed: 14, numRuns: 80},
    );
  });
});
