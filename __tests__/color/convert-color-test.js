import {createNodeServices} from '../../dev/stand-ins/node-services';
import {convertColor, createColor, loadColorTransforms} from '../../lib/color';
import {getMaxDifference} from '../support/pixels';

// The expected values are from LittleCMS: relative colorimetric with black point compensation.
it.each([
  [
    [1.0, 0.0, 0.0, 0.0],
    [0, 158, 227],
  ],
  [
    [0.0, 1.0, 1.0, 0.0],
    [227, 0, 11],
  ],
  [
    [0.0, 0.0, 0.0, 1.0],
    [24, 23, 21],
  ],
  [
    [1.0, 0.0, 0.6, 0.05],
    [0, 147, 125],
  ],
  [
    [0.2, 0.4, 0.1, 0.1],
    [194, 156, 180],
  ],
  [
    [0.0, 0.0, 0.0, 0.0],
    [255, 255, 255],
  ],
])('shows CMYK %j as RGB %j', async (cmyk, expectedRgb) => {
  const transforms = await loadColorTransforms(
    (await createNodeServices()).loadBundledAsset,
  );

  const {components} = convertColor(
    createColor('cmyk', cmyk),
    'rgb',
    transforms,
  );

  expect(
    getMaxDifference(
      components.map((value) => value * 255),
      expectedRgb,
    ),
  ).toBeLessThan(2);
});
