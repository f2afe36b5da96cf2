import {readFileSync} from 'node:fs';

import fc from 'fast-check';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {
  LAB_PROFILE,
  RGB_SPACES,
  createColorTransform,
  getDeltaE,
  parseIccProfile,
  writeDisplayProfile,
} from '../../lib/color';
import {convertSampledImage} from '../../lib/formats/common/sampled-image';
import {runProgram, writeTemporaryFile} from './support/programs';

const PROFILE_BYTES = {
  ...Object.fromEntries(
    Object.entries(RGB_SPACES).map(([name, space]) => [
      name,
      writeDisplayProfile(space),
    ]),
  ),
  gray: writeDisplayProfile({description: 'Gray', curve: [1.8]}),
  isoCoated: readFileSync('assets/profiles/ISOcoated_v2_300_bas.icc'),
  genericCmyk: readFileSync('assets/profiles/cmyk.icm'),
};
const INTENT_NUMBERS = {perceptual: 0, relative: 1, saturation: 2};
const SPACES = {
  rgb: {channelCount: 3, max: 255},
  gray: {channelCount: 1, max: 255},
  cmyk: {channelCount: 4, max: 100},
};

function getProfile(name) {
  return parseIccProfile(PROFILE_BYTES[name]);
}

function createSampleColors(name) {
  const {channelCount} = SPACES[getProfile(name).space];
  const channelArbitrary = fc.noBias(fc.nat(255)).map((value) => value / 255);
  return fc.sample(
    fc.array(channelArbitrary, {
      minLength: channelCount,
      maxLength: channelCount,
    }),
    {seed: 1, numRuns: 500},
  );
}

function convertWithLittleCms(
  colors,
  {source, target, intent = 'relative', blackPointCompensation = true},
) {
  const [sourceMax, targetMax] = [source, target].map(
    (name) => SPACES[getProfile(name).space].max,
  );
  const [sourcePath, targetPath] = [source, target].map((name) =>
    writeTemporaryFile('profile.icc', PROFILE_BYTES[name]),
  );
  const output = runProgram(
    'transicc',
    [
      '-n',
      '-c0',
      `-t${INTENT_NUMBERS[intent]}`,
      ...(blackPointCompensation ? ['-b'] : []),
      `-i${sourcePath}`,
      `-o${targetPath}`,
    ],
    colors
      .map((color) => `${color.map((value) => value * sourceMax).join(' ')}\n`)
      .join(''),
  );
  return String(output)
    .trim()
    .split('\n')
    .map((line) =>
      line
        .trim()
        .split(/\s+/)
        .map((value) => Math.min(1, Math.max(0, value / targetMax))),
    );
}

function getMeanDeltaE(colors, expectedColors, profileName) {
  const convertToLab = createColorTransform(
    getProfile(profileName),
    LAB_PROFILE,
    {blackPointCompensation: false},
  );
  const sum = colors.reduce(
    (total, color, index) =>
      total +
      getDeltaE(convertToLab(color), convertToLab(expectedColors[index])),
    0,
  );
  return sum / colors.length;
}

it.each([
  {source: 'srgb', target: 'isoCoated'},
  {source: 'srgb', target: 'isoCoated', blackPointCompensation: false},
  {source: 'srgb', target: 'isoCoated', intent: 'perceptual'},
  {source: 'srgb', target: 'genericCmyk', intent: 'saturation'},
  {source: 'adobeRgb', target: 'genericCmyk'},
  {source: 'gray', target: 'isoCoated'},
  {source: 'isoCoated', target: 'srgb'},
  {source: 'isoCoated', target: 'gray'},
  {source: 'genericCmyk', target: 'displayP3', blackPointCompensation: false},
  {source: 'genericCmyk', target: 'isoCoated', intent: 'perceptual'},
])('converts within 1 ΔE of LittleCMS: %j', ({source, target, ...options}) => {
  const colors = createSampleColors(source);
  const convert = createColorTransform(
    getProfile(source),
    getProfile(target),
    options,
  );

  const expectedColors = convertWithLittleCms(colors, {
    source,
    target,
    ...options,
  });

  expect(
    getMeanDeltaE(colors.map(convert), expectedColors, target),
  ).toBeLessThan(1);
});

it.each(['displayP3', 'adobeRgb', 'gray', 'isoCoated', 'genericCmyk'])(
  'converts the pixels of a %s image within 1 ΔE of LittleCMS',
  async (source) => {
    const colors = createSampleColors(source);
    const samples = Uint8Array.from(colors.flat(), (value) =>
      Math.round(255 * value),
    );

    const pixels = await convertSampledImage(
      {services: await createNodeServices()},
      {
        width: colors.length,
        height: 1,
        space: getProfile(source).space,
        samples,
        profileBytes: PROFILE_BYTES[source],
      },
    );

    const convertedColors = colors.map((_, index) =>
      Array.from(
        pixels.subarray(4 * index, 4 * index + 3),
        (value) => value / 255,
      ),
    );
    expect(
      getMeanDeltaE(
        convertedColors,
        convertWithLittleCms(colors, {source, target: 'srgb'}),
        'srgb',
      ),
    ).toBeLessThan(1);
  },
);
