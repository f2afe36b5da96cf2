import {appendLayer, createDocument, createImageLayer} from '../../document';
import {prepareImageAsset} from '../../render';
import {readJpegMetadata} from './jpeg-metadata';
import {readPngMetadata} from './png-metadata';

const METADATA_READERS = {jpeg: readJpegMetadata, png: readPngMetadata};
const DEFAULT_DPI = 72;

export async function importDocument({
  reader,
  sourceAsset,
  assetStore,
  services,
  signal,
  onProgress,
}) {
  const {dpi} = METADATA_READERS[sourceAsset.format](await reader.readAll());
  const asset = await prepareImageAsset(
    {...services, assetStore},
    sourceAsset,
    {signal, onProgress},
  );
  const document = createDocument({
    width: asset.width,
    height: asset.height,
    dpi: Math.round(dpi) || DEFAULT_DPI,
  });
  document.assets.set(asset.id, asset);
  appendLayer(
    document,
    createImageLayer({assetId: asset.id, name: asset.originalFilename}),
  );
  return {document, report: []};
}
