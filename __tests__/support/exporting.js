import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createColor} from '../../lib/color';
import {
  appendLayer,
  createImageLayer,
  createSolidPaint,
} from '../../lib/document';
import {exportFile} from '../../lib/formats';
import {prepareRasterAsset} from '../../lib/formats/raster/raster-asset';
import {ImageFormat} from '../../lib/render';
import {AssetStore} from '../../lib/storage';
import {createTestDocument} from './documents';
import {insertJpegSegments} from './jpeg';
import {encodePixels} from './pixels';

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

/** Resolves to an inch square that a photo of 600 × 600 pixels fills. */
export async function createPhotoDocument(
  environment,
  createLayer = createImageLayer,
  segments = [],
) {
  const document = createTestDocument([], {width: 600, height: 600, dpi: 600});
  const bytes = encodePixels(environment.services.graphics, {
    width: 600,
    height: 600,
    format: ImageFormat.JPEG,
    getPixel: () => [200, 100, 50, 255],
  });
  const assetId = await addImageAsset(
    environment,
    document,
    insertJpegSegments(bytes, ...segments),
  );
  appendLayer(document, createLayer({id: 'photo', assetId}));
  return document;
}
