import {
  IDENTITY_MATRIX,
  getBoundsCorners,
  getDistance,
  invertMatrix,
  transformPoint,
} from '../../../geometry';
import {createRange} from '../../../runtime';
import {formatReference, transformContent} from './syntax';

const MAX_REPEAT_COUNT = 256;

/** Returns a function from 0…1 to the `componentLists` of `stops`, with linear steps between them. */
function createStopFunction(stops, componentLists) {
  const offsets = [0, ...stops.map(({offset}) => offset), 1];
  const values = [
    componentLists[0],
    ...componentLists,
    componentLists[stops.length - 1],
  ];
  const segments = [];
  let start = 0;
  offsets.slice(1).forEach((offset, index) => {
    if (offset <= start || start >= 1) return;
    segments.push({start, C0: values[index], C1: values[index + 1]});
    start = offset;
  });
  return {
    FunctionType: 3,
    Domain: [0, 1],
    Functions: segments.map(({C0, C1}) => ({
      FunctionType: 2,
      Domain: [0, 1],
      C0,
      C1,
      N: 1,
    })),
    Bounds: segments.slice(1).map((segment) => segment.start),
    Encode: segments.flatMap(() => [0, 1]),
  };
}

/** Returns the geometry of a gradient at the positions 0 and 1, as `[x, y]` or `[x, y, radius]`. */
function getGradientEnds({
  type,
  start,
  end,
  center,
  radius,
  focus = center,
  focusRadius = 0,
}) {
  return type === 'linear'
    ? [
        [start.x, start.y],
        [end.x, end.y],
      ]
    : [
        [focus.x, focus.y, focusRadius],
        [center.x, center.y, radius],
      ];
}

/** Returns the whole positions between which a repeating gradient covers `bounds`. */
function getRepeatRange(gradient, bounds) {
  const {
    type,
    start,
    end,
    center,
    radius,
    focus = center,
    focusRadius = 0,
  } = gradient;
  const inverse = invertMatrix(gradient.transform ?? IDENTITY_MATRIX);
  const getPosition = (point) =>
    type === 'linear'
      ? ((point.x - start.x) * (end.x - start.x) +
          (point.y - start.y) * (end.y - start.y)) /
        getDistance(start, end) ** 2
      : getDistance(point, focus) /
        Math.max(0, radius - focusRadius - getDistance(focus, center));
  const positions = getBoundsCorners(bounds).map(
    (corner) => getPosition(transformPoint(inverse, corner)) || 0,
  );
  return [
    Math.max(-MAX_REPEAT_COUNT, Math.floor(Math.min(0, ...positions))),
    Math.min(MAX_REPEAT_COUNT, Math.ceil(Math.max(1, ...positions))),
  ];
}

function createShading(gradient, {space, componentLists}, {bounds, writer}) {
  const {type, stops, spread = 'pad'} = gradient;
  const [first, last] =
    spread === 'pad' ? [0, 1] : getRepeatRange(gradient, bounds);
  const repeats = createRange(first, last);
  const [startValues, endValues] = getGradientEnds(gradient);
  const getCoordinates = (position) =>
    startValues.map(
      (value, index) => value + position * (endValues[index] - value),
    );
  const stopFunction = formatReference(
    writer.addSharedObject(createStopFunction(stops, componentLists)),
  );
  const repeatFunction = {
    FunctionType: 3,
    Domain: [first, last],
    Functions: repeats.map(() => stopFunction),
    Bounds: repeats.slice(1),
    Encode: repeats.flatMap((repeat) =>
      spread === 'reflect' && repeat % 2 !== 0 ? [1, 0] : [0, 1],
    ),
  };
  return {
    ShadingType: type === 'linear' ? 2 : 3,
    ColorSpace: space.value,
    Coords: [...getCoordinates(first), ...getCoordinates(last)],
    Domain: [first, last],
    Function: repeats.length > 1 ? repeatFunction : stopFunction,
    Extend: [true, true],
  };
}

/** Returns `{patternId, alphaSetup}`: the pattern of a gradient within `bounds`, and the operators that apply its alpha. */
export function writeGradient(gradient, bounds, {writer, colors}) {
  const {stops, transform = IDENTITY_MATRIX} = gradient;
  const stopColors = stops.map(({color}) => color);
  const patternId = writer.addObject({
    PatternType: 2,
    Shading: createShading(gradient, colors.convertGradientColors(stopColors), {
      bounds,
      writer,
    }),
    Matrix: transform,
  });
  if (stopColors.every(({alpha}) => alpha === 1))
    return {patternId, alphaSetup: ''};
  const alphas = {
    space: {value: '/DeviceGray'},
    componentLists: stopColors.map(({alpha}) => [alpha]),
  };
  const shadingId = writer.addObject(
    createShading(gradient, alphas, {bounds, writer}),
  );
  return {
    patternId,
    alphaSetup: writer.formatLuminosityMask(
      transformContent(transform, `/S${shadingId} sh\n`),
      bounds,
    ),
  };
}
