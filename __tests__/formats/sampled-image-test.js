import {unzlibSync} from 'fflate';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {RGB_SPACES, createColor, writeDisplayProfile} from '../../lib/color';
import {createSolidPaint} from '../../lib/document';
import {readPngChunks} from '../../lib/formats/raster/png-metadata';
import {adoptPressProfile} from '../../lib/formats/common/embedded-profile';
import {storeSampledImage} from '../../lib/formats/common/sampled-image';
import {AssetStore} from '../../lib/storage';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {decodePixels, getMaxDifference} from '../support/pixels';
import {renderCenterPixel} from '../support/rendering';

let environment;

beforeEach(async () => {
  const services = await createNodeServices();
  environment = {
    services,
    assetStore: new AssetStore(services.fileSystem, 'test'),
  };
});

function storePixel(samples, fields) {
  return storeSampledImage(environment, {
    width: 1,
    height: 1,
    samples: Uint8Array.from(samples),
    ...fields,
  });
}

// The expected values of the profiled cases are from LittleCMS.
it.each([
  ['RGB', [10, 20, 30], {space: 'rgb'}, [10, 20, 30, 255]],
  [
    'gray with alpha',
    [90, 128],
    {space: 'gray', hasAlpha: true},
    [90, 90, 90, 128],
  ],
  [
    'Display P3',
    [200, 100, 50],
    {space: 'rgb', profileBytes: writeDisplayProfile(RGB_SPACES.displayP3)},
    [215, 93, 31, 255],
  ],
  [
    'Adobe RGB',
    [200, 100, 50],
    {space: 'rgb', profileBytes: writeDisplayProfile(RGB_SPACES.adobeRgb)},
    [227, 100, 42, 255],
  ],
  [
    'linear gray',
    [128],
    {
      space: 'gray',
      profileBytes: writeDisplayProfile({description: 'Gray', curve: [1]}),
    },
    [188, 188, 188, 255],
  ],
  ['Lab', [138, 209, 198], {space: 'lab'}, [255, 0, 0, 255]],
  [
    'CMYK with alpha',
    [51, 102, 26, 26, 200],
    {space: 'cmyk', hasAlpha: true},
    [194, 156, 180, 200],
  ],
  [
    'RGB with a damaged profile',
    [10, 20, 30],
    {space: 'rgb', profileBytes: new Uint8Array(200)},
    [10, 20, 30, 255],
  ],
])('stores %s samples as sRGB', async (_, samples, fields, expectedPixel) => {
  const {asset} = await storePixel(samples, fields);

  const {getPixel} = decodePixels(
    environment.services.graphics,
    await environment.assetStore.readBytes(asset),
  );
  expect(getMaxDifference(getPixel(0, 0), expectedPixel)).toBeLessThan(3);
});

it('keeps the exact ink values of a CMYK image', async () => {
  const {asset, assets} = await storePixel([255, 7, 153, 0], {space: 'cmyk'});

  const inkBytes = await environment.assetStore.readBytes(
    assets.find(({id}) => id === asset.inkAssetId),
  );
  const {data} = readPngChunks(inkBytes).find(({type}) => type === 'IDAT');
  expect([...unzlibSync(data).subarray(1)]).toEqual([255, 7, 153, 0]);
});

it('shows CMYK colors through an adopted press profile', async () => {
  const fill = createSolidPaint(createColor('cmyk', [0.2, 0.4, 0.1, 0.1]));
  const document = createTestDocument([createRectangleLayer({fill})]);
  const bytes =
    await environment.services.loadBundledAsset('profiles/cmyk.icm');

  await adoptPressProfile(environment, document, bytes);

  const pixel = await renderCenterPixel(document, environment);
  expect(getMaxDifference(pixel, [179, 137, 163, 255])).toBeLessThan(3);
});
