import {createKeyValueStore} from '../../dev/stand-ins/key-value-store';
import {createNodeServices} from '../../dev/stand-ins/node-services';
import {DocumentRepository} from '../../lib/storage';
import {createTestDocument} from '../support/documents';

it('rebuilds a lost index from the directories', async () => {
  const services = await createNodeServices();
  await new DocumentRepository(services).addDocument(() =>
    createTestDocument([], {name: 'Poster'}),
  );

  const summaries = await new DocumentRepository({
    ...services,
    keyValueStore: createKeyValueStore(),
  }).listDocuments();

  expect(summaries).toMatchObject([{name: 'Poster'}]);
});

it('gives a duplicate its own copy of the assets', async () => {
  const repository = new DocumentRepository(await createNodeServices());
  const original = await repository.addDocument(async (assetStore) => {
    const asset = await assetStore.writeBytes(Uint8Array.of(1, 2, 3));
    return createTestDocument([], {assets: new Map([[asset.id, asset]])});
  });

  const {id} = await repository.duplicateDocument(original.id);
  await repository.deleteDocument(original.id);

  const {document, assetStore} = await repository.openDocument(id);
  expect(await assetStore.readBytes([...document.assets.values()][0])).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});
