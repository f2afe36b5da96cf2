import fc from 'fast-check';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {readDocument} from '../../lib/formats';
import {UserError} from '../../lib/runtime';
import {AssetStore} from '../../lib/storage';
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

/** Imports and draws damaged copies of a file. Resolves to the errors that are not in the user's words. */
export async function findUncleanErrors(bytes, count) {
  const errors = [];
  for (const copy of createDamagedCopies(bytes, count)) {
    try {
      const {document, render} = await importBytes(copy);
      await render({
        scale: 16 / Math.max(document.pages[0].width, document.pages[0].height),
      });
    } catch (error) {
      if (!(error instanceof UserError)) errors.push(error);
    }
  }
  return errors;
}
