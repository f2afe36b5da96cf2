import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {DocumentRepository} from '../../lib/storage';
import {decodePixels, getMaxDifference} from '../support/pixels';
import {renderPage} from '../support/rendering';
import {
  FORMAT_1_DIRECTORY,
  installFormat1Document,
} from '../support/stored-documents';

// The fixture is what users have on their devices. It must open in every release, so never rewrite it.

async function openFixture() {
  const services = await createNodeServices();
  const id = await installFormat1Document(services.fileSystem);
  return {
    services,
    ...(await new DocumentRepository(services).openDocument(id)),
  };
}

it('opens a version 1 document with every layer type', async () => {
  const {document} = await openFixture();

  expect(new Set([...document.layers.values()].map(({type}) => type))).toEqual(
    new Set([
      'pixel',
      'vector',
      'text',
      'image',
      'adjustment',
      'group',
      'ai-result',
    ]),
  );
});

it('replays the journal of a version 1 document', async () => {
  expect((await openFixture()).document.name).toBe(
    'Renamed after the snapshot',
  );
});

it('draws a version 1 document as it was drawn when it was saved', async () => {
  const {document, services, assetStore} = await openFixture();
  const expected = decodePixels(
    services.graphics,
    readFileSync(join(FORMAT_1_DIRECTORY, 'expected.png')),
  );

  const {pixels} = await renderPage(document, {
    services,
    assetStore,
    backgroundColor: 'white',
  });

  expect(getMaxDifference(pixels, expected.pixels)).toBeLessThanOrEqual(8);
});
