import {decodeSrgb, encodeSrgb, writeLinkProfile} from '../../../color';
import {ADJUSTMENTS, CHANNEL_GROUPS, COLOR_RANGES} from '../../../render';
import {writeColor, writeGradientStops} from './write-paints';

// These have settings for red, green and blue, or Photoshop offers them only in RGB.
const RGB_ONLY_KINDS = [
  'levels',
  'curves',
  'whiteBalance',
  'exposure',
  'vibrance',
  'blackAndWhite',
  'channelMixer',
  'colorLookup',
];
const GAIN_CURVE_RATIOS = [0, 0.05, 0.15, 0.4, 1];

function writeGroups(values, groups, writeValue) {
  return Object.fromEntries(
    Object.keys(groups).map((key) => [key, writeValue(values[key])]),
  );
}

function writeCurve(points) {
  return points
    .map(({x, y}) => ({
      input: Math.round(255 * x),
      output: Math.round(255 * y),
    }))
    .filter(
      ({input}, index, levels) =>
        index === 0 || input > levels[index - 1].input,
    );
}

/** Returns the curve that multiplies linear light by `gain`, up to where that clips. */
function writeGainCurve(gain) {
  return writeCurve(
    GAIN_CURVE_RATIOS.map((ratio) => ratio * encodeSrgb(1 / gain)).map((x) => ({
      x,
      y: encodeSrgb(gain * decodeSrgb(x)),
    })),
  );
}

// By kind. Each takes `(values, exporter)`.
const ADJUSTMENT_WRITERS = {
  brightnessContrast: (values) => ({
    type: 'brightness/contrast',
    ...values,
    useLegacy: false,
  }),
  levels: (values) => ({
    type: 'levels',
    channels: Object.keys(CHANNEL_GROUPS).map((group) => ({
      shadowInput: values[group].inputBlack,
      highlightInput: values[group].inputWhite,
      shadowOutput: values[group].outputBlack,
      highlightOutput: values[group].outputWhite,
      midtoneInput: values[group].gamma,
    })),
  }),
  curves: (values) => ({
    type: 'curves',
    channels: Object.keys(CHANNEL_GROUPS).map((group) =>
      writeCurve(values[group].points),
    ),
  }),
  // The file stores 0 for full ink.
  inkCurves: (values) => ({
    type: 'curves',
    channels: Object.keys(ADJUSTMENTS.inkCurves.groups).map((group) =>
      writeCurve(
        values[group].points.map(({x, y}) => ({x: 1 - x, y: 1 - y})).reverse(),
      ),
    ),
  }),
  whiteBalance: (values) => ({
    type: 'curves',
    channels: [
      [],
      ...ADJUSTMENTS.whiteBalance.getUniforms(values).map(writeGainCurve),
    ],
  }),
  exposure: ({stops, offset = 0, gamma = 1}) => ({
    type: 'exposure',
    exposure: stops,
    offset,
    gamma,
  }),
  vibrance: (values) => ({type: 'vibrance', ...values}),
  hueSaturation({colorize, master, ...ranges}) {
    const neutralShift = {hue: 0, saturation: 0, lightness: 0};
    const colorization = {
      ...master,
      hue: (master.hue + 360) % 360,
      saturation: Math.max(0, master.saturation),
    };
    return {
      type: 'hue/saturation',
      colorize,
      colorization: colorize ? colorization : neutralShift,
      master: colorize ? neutralShift : master,
      ...writeGroups(
        ranges,
        COLOR_RANGES,
        ({rangeDeg: [a, b, c, d], ...shift}) => ({a, b, c, d, ...shift}),
      ),
    };
  },
  colorBalance: ({preservesLuminosity, ...ranges}) => ({
    type: 'color balance',
    ...ranges,
    preserveLuminosity: preservesLuminosity,
  }),
  blackAndWhite: ({isTinted, tintColor, ...weights}, exporter) => ({
    type: 'black & white',
    ...weights,
    useTint: isTinted,
    tintColor: writeColor(exporter, tintColor),
  }),
  photoFilter: ({color, density, preservesLuminosity}, exporter) => ({
    type: 'photo filter',
    color: writeColor(exporter, color),
    density: density / 100,
    preserveLuminosity: preservesLuminosity,
  }),
  channelMixer: (values) => ({
    type: 'channel mixer',
    monochrome: false,
    ...values,
  }),
  selectiveColor: (values) => ({
    type: 'selective color',
    mode: values.isRelative ? 'relative' : 'absolute',
    ...writeGroups(
      values,
      ADJUSTMENTS.selectiveColor.groups,
      ({cyan, magenta, yellow, black}) => ({
        c: cyan,
        m: magenta,
        y: yellow,
        k: black,
      }),
    ),
  }),
  gradientMap: ({stops}, exporter) => ({
    ...writeGradientStops(exporter, stops),
    type: 'gradient map',
    gradientType: 'solid',
  }),
  colorLookup: ({table}) => ({
    type: 'color lookup',
    lookupType: 'deviceLinkProfile',
    name: ADJUSTMENTS.colorLookup.label,
    dither: false,
    profile: writeLinkProfile({
      description: ADJUSTMENTS.colorLookup.label,
      gridSize: ADJUSTMENTS.colorLookup.gridSize,
      table,
    }),
  }),
  invert: () => ({type: 'invert'}),
  posterize: ({levelCount}) => ({type: 'posterize', levels: levelCount}),
  threshold: ({level}) => ({type: 'threshold', level}),
};

/** Returns the `adjustment` of a record, or undefined if Photoshop lacks it in the color mode of the file. */
export function writeAdjustment(exporter, {kind, values}) {
  const isOtherMode = exporter.isCmyk
    ? RGB_ONLY_KINDS.includes(kind)
    : kind === 'inkCurves';
  return isOtherMode ? undefined : ADJUSTMENT_WRITERS[kind]?.(values, exporter);
}
