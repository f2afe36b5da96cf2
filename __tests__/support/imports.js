import fc from 'fast-check';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {importFile, readDocument} from '../../lib/formats';
import {UserError} from '../../lib/runtime';
import {AssetStore, DocumentRepository} from '../../lib/storage';
import {createPickedFile} from './documents';
import {renderPage} from './rendering';

const MAX_CPU_SECONDS = 20;
const MAX_MEMORY_GROWTH_MB = 768;

/** Resolves to `{document, services, assetStore, render(options)}`. `request` goes to readDocument. */
export async function importBytes(bytes, request) {
  const services = await createNodeServices();
  const assetStore = new AssetStore(services.fileSystem, 'test');
  const document = await readDocument({
    services,
    assetStore,
    file: createPickedFile('file', bytes),
    ...request,
  });
  return {
    document,
    services,
    assetStore,
    render: (options) =>
      renderPage(document, {services, assetStore, ...options}),
  };
}

/** Returns seeded copies of `bytes`, each truncated or with a few bytes changed. */
export function createDamagedCopies(bytes, count) {
  const position = fc.nat(bytes.length - 1);
  const truncated = position.map((length) => bytes.subarray(0, length));
  const mutated = fc
    .array(fc.tuple(position, fc.nat(255)), {minLength: 1, maxLength: 3})
    .map((changes) =>
      Object.assign(Uint8Array.from(bytes), Object.fromEntries(changes)),
    );
  return fc.sample(fc.noBias(fc.oneof(truncated, mutated, mutated, mutated)), {
    seed: 1,
    numRuns: count,
  });
}

export function listFilePaths({entries}) {
  return [...entries].filter(([, chunks]) => chunks).map(([path]) => path);
}

/** Imports a file, stores it and opens it again. Resolves to `{document, services, assetStore}`. */
export async function importAndReopen(bytes, givenServices) {
  const services = givenServices ?? (await createNodeServices());
  const repository = new DocumentRepository(services);
  const {id} = await importFile({
    services,
    repository,
    file: createPickedFile('File', bytes),
  });
  const {document, assetStore} = await repository.openDocument(id);
  return {document, services, assetStore};
}

/** Returns a function that lists the caps that the process has exceeded since this call. */
function startResourceCheck() {
  const startUsage = process.cpuUsage();
  const startByteSize = process.memoryUsage().rss;
  return () => {
    const seconds = process.cpuUsage(startUsage).user / 1e6;
    const megabytes = (process.memoryUsage().rss - startByteSize) / 1024 ** 2;
    return [
      seconds > MAX_CPU_SECONDS && `used ${seconds} s of CPU time`,
      megabytes > MAX_MEMORY_GROWTH_MB && `grew by ${megabytes} MB`,
    ].filter(Boolean);
  };
}

/**
 * Imports, reopens and draws damaged copies of `bytes`, which `createFile` can wrap in a container.
 * Resolves to the errors that are not in the user's words, the files that a refused import left,
 * and the exceeded time and memory caps.
 */
export async function findUncleanErrors(
  bytes,
  count,
  createFile = (copy) => copy,
) {
  const errors = [];
  for (const copy of createDamagedCopies(bytes, count)) {
    const services = await createNodeServices();
    const listExceededCaps = startResourceCheck();
    try {
      const {document, assetStore} = await importAndReopen(
        createFile(copy),
        services,
      );
      const [{width, height}] = document.pages;
      await renderPage(document, {
        services,
        assetStore,
        scale: 16 / Math.max(width, height),
      });
    } catch (error) {
      errors.push(
        ...(error instanceof UserError
          ? listFilePaths(services.fileSystem)
          : [error]),
      );
    }
    errors.push(...listExceededCaps());
  }
  return errors;
}
