import {appendLayer, createDocument, createImageLayer} from '../../document';
import {adoptPressProfile} from '../common/embedded-profile';
import {prepareRasterAsset} from './raster-asset';

const DEFAULT_DPI = 72;

export async function importDocument({
  sourceAsset,
  assetStore,
  services,
  options: {defersPyramid},
  signal,
  onProgress,
}) {
  const environment = {services, assetStore, signal, onProgress, defersPyramid};
  const {asset, assets, dpi, profileBytes} = await prepareRasterAsset(
    environment,
    sourceAsset,
  );
  const document = createDocument({
    width: asset.width,
    height: asset.height,
    dpi: Math.round(dpi) || DEFAULT_DPI,
    colorMode: asset.inkAssetId ? 'CMYK' : 'RGB',
    assets: new Map(assets.map((record) => [record.id, record])),
  });
  if (asset.inkAssetId)
    await adoptPressProfile(environment, document, profileBytes);
  appendLayer(
    document,
    createImageLayer({assetId: asset.id, name: sourceAsset.originalFilename}),
  );
  return {document, report: []};
}
