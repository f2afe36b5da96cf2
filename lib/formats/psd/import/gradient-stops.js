import {
  applyMatrix3,
  convertColor,
  createColor,
  decodeSrgb,
  encodeSrgb,
  invertMatrix3,
} from '../../../color';
import {clampNumber, interpolateNumber} from '../../../geometry';
import {createRange} from '../../../runtime';
import {MESSAGES} from './messages';

// Photoshop eases between its stops, and has separate stops for opacity. Deckle interpolates
// linearly, so the gradient is sampled, and only the samples that shape it become stops.

const SAMPLES_PER_SEGMENT = 16;
const STOP_TOLERANCE = 3 / 255;
const HARD_EDGE_WIDTH = 1e-5;

// Oklab is linear in the cube roots of these cone responses to linear sRGB.
const SRGB_TO_CONES = [
  0.41222147, 0.53633254, 0.05144599, 0.2119035, 0.68069955, 0.10739696,
  0.08830246, 0.28171884, 0.6299787,
];
const CONES_TO_SRGB = invertMatrix3(SRGB_TO_CONES);
const OKLAB_SPACE = {
  fromSrgb: (rgb) =>
    applyMatrix3(SRGB_TO_CONES, rgb.map(decodeSrgb)).map(Math.cbrt),
  toSrgb: (roots) =>
    applyMatrix3(
      CONES_TO_SRGB,
      roots.map((root) => root ** 3),
    ).map(encodeSrgb),
};

// By interpolation method.
const MIXING_SPACES = {
  classic: {fromSrgb: (rgb) => rgb, toSrgb: (rgb) => rgb},
  linear: {
    fromSrgb: (rgb) => rgb.map(decodeSrgb),
    toSrgb: (rgb) => rgb.map(encodeSrgb),
  },
  perceptual: OKLAB_SPACE,
  smooth: OKLAB_SPACE,
};

function getDisplayComponents({colorTransforms}, color) {
  return convertColor(color, 'rgb', colorTransforms).components;
}

/** Returns how the colors of ag-psd become numbers to mix, and those a Color. The classic method mixes the stored values. */
function getColorCodec(conversion, colorStops, method) {
  const listKeys = ({color}) =>
    Object.keys(color).filter((key) => key !== 'book');
  const keys = listKeys(colorStops[0]);
  const hasOneModel = colorStops.every(
    (stop) => listKeys(stop).join() === keys.join(),
  );
  if (
    hasOneModel &&
    !keys.includes('h') &&
    (method === 'classic' || keys.includes('k'))
  ) {
    return {
      encodeColor: (color) => keys.map((key) => color[key]),
      decodeColor: (values) =>
        conversion.readColor(
          Object.fromEntries(keys.map((key, index) => [key, values[index]])),
        ),
    };
  }
  const {fromSrgb, toSrgb} = MIXING_SPACES[method];
  return {
    encodeColor: (color) =>
      fromSrgb(getDisplayComponents(conversion, conversion.readColor(color))),
    decodeColor: (values) => createColor('rgb', toSrgb(values)),
  };
}

/** Returns the function from an offset to the numbers `getValues(stop)`. A smoothness of 1 gives a Catmull-Rom spline. */
function createRamp(unsortedStops, smoothness, getValues) {
  const stops = [...unsortedStops].sort(
    (first, second) => first.location - second.location,
  );
  const values = stops.map(getValues);
  return (offset) => {
    const index = stops.findIndex(({location}) => location > offset);
    if (index <= 0) return values.at(index);
    const {location: start} = stops[index - 1];
    const ratio = (offset - start) / (stops[index].location - start);
    const midpoint = clampNumber(stops[index].midpoint, 0.01, 0.99);
    const t =
      ratio < midpoint
        ? ratio / midpoint / 2
        : 1 - (1 - ratio) / (1 - midpoint) / 2;
    return values[index].map((to, channel) => {
      const from = values[index - 1][channel];
      const previousRise = from - (values[index - 2]?.[channel] ?? from);
      const nextRise = (values[index + 1]?.[channel] ?? to) - to;
      const bend =
        (1 - t) * previousRise - t * nextRise + (2 * t - 1) * (to - from);
      return clampNumber(
        interpolateNumber(from, to, t) + (smoothness * t * (1 - t) * bend) / 2,
        Math.min(from, to),
        Math.max(from, to),
      );
    });
  };
}

function listSampleOffsets(stops) {
  const locations = [
    ...new Set([
      0,
      1,
      ...stops.map(({location}) => clampNumber(location, 0, 1)),
    ]),
  ].sort((first, second) => first - second);
  return locations.flatMap((start, index) => {
    const end = locations[index + 1];
    return end === undefined
      ? [start]
      : [
          ...createRange(0, SAMPLES_PER_SEGMENT).map((step) =>
            interpolateNumber(start, end, step / SAMPLES_PER_SEGMENT),
          ),
          end - HARD_EDGE_WIDTH,
        ];
  });
}

/** Returns the samples before the last that linear interpolation needs, by the Douglas-Peucker method. */
function simplifySamples(samples) {
  const [first, last] = [samples[0], samples.at(-1)];
  const errors = samples.map(({offset, levels}) => {
    const ratio = (offset - first.offset) / (last.offset - first.offset);
    return Math.max(
      ...levels.map((level, index) =>
        Math.abs(
          level -
            interpolateNumber(first.levels[index], last.levels[index], ratio),
        ),
      ),
    );
  });
  const maxError = errors.reduce((max, error) => Math.max(max, error));
  if (!(maxError > STOP_TOLERANCE)) return [first];
  const index = errors.indexOf(maxError);
  return [
    ...simplifySamples(samples.slice(0, index + 1)),
    ...simplifySamples(samples.slice(index)),
  ];
}

/** The random sequence of a noise gradient is not documented. */
function getAverageNoiseColor({colorModel, min, max}) {
  const [first, second, third] = min.map(
    (value, index) => (value + max[index]) / 2,
  );
  if (colorModel === 'rgb')
    return {r: 255 * first, g: 255 * second, b: 255 * third};
  return colorModel === 'lab'
    ? {l: first, a: 2 * second - 1, b: 2 * third - 1}
    : {h: first, s: second, b: third};
}

/** Returns the GradientStops of a gradient of ag-psd. */
export function readGradientStops(conversion, gradient) {
  const {
    type,
    colorStops,
    opacityStops,
    smoothness = 1,
    interpolationMethod = 'classic',
    reverse,
  } = gradient;
  if (type === 'noise') {
    conversion.addReportEntry(MESSAGES.approximateNoise);
    const color = conversion.readColor(getAverageNoiseColor(gradient));
    return [0, 1].map((offset) => ({offset, color}));
  }
  const {encodeColor, decodeColor} = getColorCodec(
    conversion,
    colorStops,
    interpolationMethod,
  );
  const getValues = createRamp(colorStops, smoothness, ({color}) =>
    encodeColor(color),
  );
  const getOpacity = createRamp(opacityStops, smoothness, ({opacity}) => [
    opacity,
  ]);
  const samples = listSampleOffsets([...colorStops, ...opacityStops]).map(
    (offset) => {
      const color = {
        ...decodeColor(getValues(offset)),
        alpha: getOpacity(offset)?.[0] ?? 1,
      };
      return {
        offset,
        color,
        levels: [...getDisplayComponents(conversion, color), color.alpha],
      };
    },
  );
  const stops = [...simplifySamples(samples), samples.at(-1)].map(
    ({offset, color}) => ({
      offset: reverse ? 1 - offset : offset,
      color,
    }),
  );
  return reverse ? stops.reverse() : stops;
}
