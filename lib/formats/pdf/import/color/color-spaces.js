import {
  GRAY_PROFILE,
  LAB_PROFILE,
  SRGB_PROFILE,
  createColor,
  createColorTransform,
} from '../../../../color';
import {MAX_NAME_LENGTH, createSwatch} from '../../../../document';
import {clampNumber} from '../../../../geometry';
import {CorruptFileError, createRange} from '../../../../runtime';
import {
  isSrgbEquivalent,
  readEmbeddedProfile,
} from '../../../common/embedded-profile';
import {REPORT_MESSAGES} from '../messages';
import {toArray} from '../syntax/objects';
import {readStream} from '../syntax/streams';
import {createCalibratedProfile} from './calibrated-rgb';
import {readFunction} from './functions';

/**
 * @typedef {object} ColorSpace
 * @property {number[]} initialComponents
 * @property {number[]} ranges The minimum and maximum of each component.
 * @property {(components: number[]) => Color | null} toColor Null paints nothing.
 * @property {'gray' | 'rgb' | 'cmyk' | 'lab'} [sampleSpace] Set if images can be stored in it, with `profileBytes`.
 * @property {ColorSpace} [base] Otherwise, the space that `toBase(components)` converts to.
 */

const PROCESS_INKS = ['Cyan', 'Magenta', 'Yellow', 'Black'];
const COMPONENT_PRECISION = 1e6;

/** Clamps a component, and removes the rounding error of a function. */
function cleanComponent(value) {
  return (
    Math.round(clampNumber(value || 0, 0, 1) * COMPONENT_PRECISION) /
    COMPONENT_PRECISION
  );
}

function createDeviceSpace(space, initialComponents) {
  return {
    sampleSpace: space,
    initialComponents,
    ranges: initialComponents.flatMap(() => [0, 1]),
    toColor: (components) =>
      createColor(
        space,
        initialComponents.map((_, index) => cleanComponent(components[index])),
      ),
  };
}

export const GRAY_SPACE = createDeviceSpace('gray', [0]);
export const RGB_SPACE = createDeviceSpace('rgb', [0, 0, 0]);
export const CMYK_SPACE = createDeviceSpace('cmyk', [0, 0, 0, 1]);
export const SPACES_BY_COMPONENT_COUNT = {
  1: GRAY_SPACE,
  3: RGB_SPACE,
  4: CMYK_SPACE,
};
const PATTERN_SPACE = {
  isPattern: true,
  initialComponents: [],
  toColor: () => null,
};

// Viewers show calibrated gray as device gray.
const SPACES_BY_NAME = new Map(
  Object.entries({
    DeviceGray: GRAY_SPACE,
    G: GRAY_SPACE,
    CalGray: GRAY_SPACE,
    DeviceRGB: RGB_SPACE,
    RGB: RGB_SPACE,
    CalRGB: RGB_SPACE,
    DeviceCMYK: CMYK_SPACE,
    CMYK: CMYK_SPACE,
    Pattern: PATTERN_SPACE,
  }),
);

function* readProfileSpace(importer, stream) {
  const deviceSpace = SPACES_BY_COMPONENT_COUNT[stream.getNumber('N')];
  if (!deviceSpace)
    throw new CorruptFileError(`ICCBased space has N ${stream.get('N')}`);
  return yield* attachProfile(
    importer,
    deviceSpace,
    yield* importer.recoverFromDamage(readStream(stream)),
  );
}

function* attachProfile(importer, deviceSpace, profileBytes) {
  const {sampleSpace} = deviceSpace;
  const profile = readEmbeddedProfile(profileBytes, sampleSpace);
  if (!profile) return deviceSpace;
  if (sampleSpace === 'cmyk') {
    yield* importer.offerPressProfile(profileBytes);
    return {...deviceSpace, profileBytes};
  }
  if (isSrgbEquivalent(profile)) return deviceSpace;
  const convert = createColorTransform(
    profile,
    sampleSpace === 'gray' ? GRAY_PROFILE : SRGB_PROFILE,
  );
  return {
    ...deviceSpace,
    profileBytes,
    toColor: (components) =>
      deviceSpace.toColor(convert(deviceSpace.toColor(components).components)),
  };
}

function createLabSpace(dictionary) {
  const convert = createColorTransform(LAB_PROFILE, SRGB_PROFILE);
  return {
    sampleSpace: 'lab',
    initialComponents: [0, 0, 0],
    ranges: [
      0,
      100,
      ...(dictionary.getNumbers('Range', 4) ?? [-100, 100, -100, 100]),
    ],
    toColor: (components) =>
      RGB_SPACE.toColor(convert(components.map(normalizeLabComponent))),
  };
}

/** Maps L, a or b to the range 0 to 1 of its 8-bit encoding. */
export function normalizeLabComponent(value, index) {
  return index === 0 ? value / 100 : (value + 128) / 255;
}

function* readIndexedSpace(importer, [, baseValue, maxIndex, lookup]) {
  const base = yield* readColorSpace(importer, baseValue);
  const table =
    lookup instanceof Uint8Array ? lookup : yield* readStream(lookup);
  const {ranges, initialComponents} = base;
  function toBase([index]) {
    const offset =
      clampNumber(Math.round(index), 0, maxIndex) * initialComponents.length;
    return initialComponents.map(
      (_, channel) =>
        ranges[2 * channel] +
        ((table[offset + channel] ?? 0) / 255) *
          (ranges[2 * channel + 1] - ranges[2 * channel]),
    );
  }
  return {
    isIndexed: true,
    initialComponents: [0],
    ranges: [0, maxIndex],
    base,
    toBase,
    toColor: (components) => base.toColor(toBase(components)),
  };
}

function getSpotSwatch({document, spotSwatches}, name, getSolidColor) {
  if (!spotSwatches.has(name)) {
    const swatch = {
      ...createSwatch(document, {
        name: name.slice(0, MAX_NAME_LENGTH),
        color: getSolidColor(),
      }),
      isSpot: true,
    };
    spotSwatches.set(name, swatch);
    document.swatches.set(swatch.id, swatch);
  }
  return spotSwatches.get(name);
}

/** Reads a Separation or DeviceN space. Process inks and single spot inks keep their exact values. */
function* readInkSpace(importer, [, names, baseValue, tintFunction]) {
  const inkNames = toArray(names).map(String);
  const base = yield* readColorSpace(importer, baseValue);
  if (!base.sampleSpace)
    throw new CorruptFileError(
      'alternate space of an ink is not a process space',
    );
  const {evaluate: toBase} = yield* readFunction(importer, tintFunction);
  const spotIndexes = createRange(0, inkNames.length).filter(
    (index) => ![...PROCESS_INKS, 'All', 'None'].includes(inkNames[index]),
  );
  const processIndexes = PROCESS_INKS.map((ink) =>
    inkNames.findIndex((name) => name === ink || name === 'All'),
  );

  function createSpotColor(inkIndex, tint) {
    const swatch = getSpotSwatch(importer, inkNames[inkIndex], () =>
      base.toColor(
        toBase(inkNames.map((_, index) => Number(index === inkIndex))),
      ),
    );
    return {swatchId: swatch.id, tint, alpha: 1};
  }
  function toColor(components) {
    if (inkNames.every((name) => name === 'None')) return null;
    const tints = inkNames.map((_, index) => cleanComponent(components[index]));
    const processTints = processIndexes.map((index) => tints[index] ?? 0);
    const usedIndexes = spotIndexes.filter(
      (index) => tints[index] > 0 || inkNames.length === 1,
    );
    if (usedIndexes.length === 0) return CMYK_SPACE.toColor(processTints);
    if (usedIndexes.length === 1 && processTints.every((tint) => tint === 0))
      return createSpotColor(usedIndexes[0], tints[usedIndexes[0]]);
    importer.addReportEntry(REPORT_MESSAGES.mixedInks);
    return base.toColor(toBase(tints));
  }
  return {
    hasSpotInks: spotIndexes.length > 0,
    initialComponents: inkNames.map(() => 1),
    ranges: inkNames.flatMap(() => [0, 1]),
    base,
    toBase,
    toColor,
  };
}

function* readSpaceArray(importer, array) {
  const [family, parameter] = array;
  if (family === 'ICCBased')
    return yield* importer.readOnce(readProfileSpace, parameter);
  if (family === 'CalRGB' && parameter)
    return yield* attachProfile(
      importer,
      RGB_SPACE,
      createCalibratedProfile(parameter),
    );
  if (family === 'Lab') return createLabSpace(parameter);
  if (family === 'Indexed' || family === 'I')
    return yield* readIndexedSpace(importer, array);
  if (family === 'Separation' || family === 'DeviceN')
    return yield* readInkSpace(importer, array);
  if (family === 'Pattern' && parameter)
    return {...PATTERN_SPACE, base: yield* readColorSpace(importer, parameter)};
  return yield* readColorSpace(importer, family);
}

/** A task that returns the ColorSpace of an array, of a family name, or of a name in `resources`. */
export function* readColorSpace(importer, value, resources) {
  if (Array.isArray(value))
    return yield* importer.readOnce(readSpaceArray, value);
  if (SPACES_BY_NAME.has(value)) return SPACES_BY_NAME.get(value);
  const definition = resources?.getDictionary('ColorSpace')?.get(value);
  if (!definition)
    throw new CorruptFileError(`color space ${value} is not defined`);
  return yield* readColorSpace(importer, definition);
}
