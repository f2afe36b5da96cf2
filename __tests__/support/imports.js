import fc from 'fast-check';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {importFile, readDocument} from '../../lib/formats';
import {UserError} from '../../lib/runtime';
import {AssetStore, DocumentRepository} from '../../lib/storage';
import {createPickedFile} from './documents';
import {renderPage} from './rendering';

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

/**
 * Imports, reopens and draws damaged copies of `bytes`, which `createFile` can wrap in a container.
 * Resolves to the errors that are not in the user's words, and the files that a refused import left.
 */
export async function findUncleanErrors(
  bytes,
  count,
  createFile = (copy) => copy,
) {
  const errors = [];
  for (const copy of createDamagedCopies(bytes, count)) {
    const services = await createNodeServices();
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
  }
  return errors;
}
