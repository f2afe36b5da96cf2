import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createColor} from '../../lib/color';
import {createSolidPaint} from '../../lib/document';
import {exportFile, importFile} from '../../lib/formats';
import {prepareRasterAsset} from '../../lib/formats/raster/raster-asset';
import {AssetStore, DocumentRepository} from '../../lib/storage';
import {createPickedFile} from './documents';

export async function createEnvironment() {
  const services = await createNodeServices();
  return {services, assetStore: new AssetStore(services.fileSystem, 'test')};
}

/** `percentages` are cyan, magenta, yellow and black. */
export function createInkColor(...percentages) {
  return createColor(
    'cmyk',
    percentages.map((value) => value / 100),
  );
}

export function createInkFill(...percentages) {
  return createSolidPaint(createInkColor(...percentages));
}

/** Stores a PNG or JPEG file in a document under construction, and resolves to its asset id. */
export async function addImageAsset(environment, document, bytes) {
  const storedAsset = await environment.assetStore.writeBytes(bytes, {
    format: bytes[0] === 0xff ? 'jpeg' : 'png',
  });
  const {asset, assets} = await prepareRasterAsset(environment, storedAsset);
  assets.forEach((record) => document.assets.set(record.id, record));
  return asset.id;
}

/** Resolves to `{bytes, report}`. A document with assets needs the `services` and `assetStore` in `request`. */
export async function exportDocument(document, options, request) {
  const environment = {...(await createEnvironment()), ...request};
  const {path, byteSize, report} = await exportFile({
    ...environment,
    document,
    options,
  });
  return {
    bytes: Buffer.from(
      await environment.services.fileSystem.readBytes(path, 0, byteSize),
    ),
    report,
  };
}

/** Imports a file, stores it and opens it again. Resolves to `{document, services, assetStore}`. */
export async function importBytes(bytes, name = 'File') {
  const services = await createNodeServices();
  const repository = new DocumentRepository(services);
  const {id} = await importFile({
    services,
    repository,
    file: createPickedFile(name, bytes),
  });
  const {document, assetStore} = await repository.openDocument(id);
  return {document, services, assetStore};
}
