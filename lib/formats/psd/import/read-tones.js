import {
  LINEAR_CURVE_POINTS,
  clampNumber,
  interpolateNumber,
  roundToDecimals,
} from '../../../geometry';
import {ADJUSTMENTS} from '../../../render';
import {createRange} from '../../../runtime';
import {MESSAGES} from './messages';

// Levels and curves list the composite channel first, and then each channel of the file's color mode.

const NEUTRAL_LEVELS = {
  shadowInput: 0,
  highlightInput: 255,
  shadowOutput: 0,
  highlightOutput: 255,
  midtoneInput: 1,
};
const PENCIL_CURVE_STEP = 15;
// Closer near black, where a gamma curve bends most.
const LEVELS_CURVE_RATIOS = [0, 0.04, 0.12, 0.25, 0.5, 0.75, 1];

/** A gray or Lab file has its settings for lightness in the first channel, and those for chroma have no counterpart. */
function mapRgbChannels({space}, channels, readChannel) {
  const lightness = channels[1]?.length === 0 ? undefined : channels[1];
  const [rgb, red, green, blue] =
    space === 'rgb' ? channels : [lightness ?? channels[0]];
  return {
    rgb: readChannel(rgb),
    red: readChannel(red),
    green: readChannel(green),
    blue: readChannel(blue),
  };
}

/** Returns the sRGB value, from 0 to 1, that a neutral 8-bit level of the file was converted to. */
export function convertLevel({space, readColor}, level) {
  return readColor(
    space === 'gray' ? {k: 255 - level} : {r: level, g: level, b: level},
  ).components[0];
}

function createCurve(points) {
  const sortedPoints = points
    .sort((first, second) => first.x - second.x)
    .filter(({x}, index) => index === 0 || x > points[index - 1].x);
  return {points: sortedPoints.length > 1 ? sortedPoints : LINEAR_CURVE_POINTS};
}

/** The file stores 0 for full ink. */
function readInkCurves(channels) {
  const readChannel = (points = []) =>
    createCurve(
      points.map(({input, output}) => ({
        x: 1 - input / 255,
        y: 1 - output / 255,
      })),
    );
  return {
    kind: 'inkCurves',
    values: Object.fromEntries(
      Object.keys(ADJUSTMENTS.inkCurves.groups).map((group, index) => [
        group,
        readChannel(channels[index]),
      ]),
    ),
  };
}

function samplePencilCurve(outputs = []) {
  return createRange(0, Math.ceil(outputs.length / PENCIL_CURVE_STEP))
    .map((index) => index * PENCIL_CURVE_STEP)
    .map((input) => ({input, output: outputs[input]}));
}

export function readCurves(adjustment, conversion) {
  const channels =
    adjustment.values?.map(samplePencilCurve) ?? adjustment.channels ?? [];
  if (conversion.space === 'cmyk') return readInkCurves(channels);
  const readChannel = (points = []) =>
    createCurve(
      points.map(({input, output}) => ({
        x: convertLevel(conversion, input),
        y: convertLevel(conversion, output),
      })),
    );
  return {
    kind: 'curves',
    values: mapRgbChannels(conversion, channels, readChannel),
  };
}

/** Returns the `{input, output}` levels at `ratio` of the way from the black point to the white point. */
function sampleLevels(
  {shadowInput, highlightInput, shadowOutput, highlightOutput, midtoneInput},
  ratio,
) {
  return {
    input: interpolateNumber(shadowInput, highlightInput, ratio),
    output: interpolateNumber(
      shadowOutput,
      highlightOutput,
      ratio ** (1 / midtoneInput),
    ),
  };
}

/** The pixels were converted to sRGB, so the end points are too, and the gamma is fitted at a midtone. */
function readLevelsChannel(conversion, channel = NEUTRAL_LEVELS) {
  const [black, middle, white] = [
    0,
    0.5 ** Math.sqrt(channel.midtoneInput),
    1,
  ].map((ratio) => {
    const {input, output} = sampleLevels(channel, ratio);
    return {
      input: 255 * convertLevel(conversion, input),
      output: 255 * convertLevel(conversion, output),
    };
  });
  const getLogRatio = (key) =>
    Math.log((middle[key] - black[key]) / (white[key] - black[key]));
  const gamma =
    getLogRatio('input') / getLogRatio('output') || channel.midtoneInput;
  return {
    inputBlack: Math.round(black.input),
    inputWhite: Math.round(white.input),
    outputBlack: Math.round(black.output),
    outputWhite: Math.round(white.output),
    gamma: roundToDecimals(clampNumber(gamma, 0.1, 9.99), 2),
  };
}

export function readLevels({channels = []}, conversion) {
  if (conversion.space === 'cmyk') {
    conversion.addReportEntry(
      MESSAGES.convertedAdjustment(ADJUSTMENTS.inkCurves.label),
    );
    return readInkCurves(
      channels.map((channel) =>
        (channel.midtoneInput === 1 ? [0, 1] : LEVELS_CURVE_RATIOS).map(
          (ratio) => sampleLevels(channel, ratio),
        ),
      ),
    );
  }
  return {
    kind: 'levels',
    values: mapRgbChannels(conversion, channels, (channel) =>
      readLevelsChannel(conversion, channel),
    ),
  };
}

/** The legacy form is a straight line, which levels can express. */
export function readBrightnessContrast(
  {brightness = 0, contrast = 0, useLegacy},
  conversion,
) {
  if (!useLegacy)
    return {kind: 'brightnessContrast', values: {brightness, contrast}};
  conversion.addReportEntry(
    MESSAGES.convertedAdjustment(ADJUSTMENTS.levels.label),
  );
  const slope =
    contrast > 0
      ? 100 / Math.max(0.5, 100 - contrast)
      : Math.max(0.005, 1 + contrast / 100);
  const intercept = 127.5 * (1 - slope) + brightness * Math.max(1, slope);
  const getInput = (output) =>
    clampNumber((output - intercept) / slope, 0, 255);
  const getOutput = (input) => clampNumber(input * slope + intercept, 0, 255);
  const channel = {
    shadowInput: getInput(0),
    highlightInput: getInput(255),
    shadowOutput: getOutput(0),
    highlightOutput: getOutput(255),
    midtoneInput: 1,
  };
  return readLevels({channels: [channel]}, conversion);
}
