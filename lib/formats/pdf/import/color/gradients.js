import {createSolidPaint} from '../../../../document';
import {
  getBoundsCorners,
  getDistance,
  invertMatrix,
  transformPoint,
} from '../../../../geometry';
import {CorruptFileError} from '../../../../runtime';
import {readColorSpace} from './color-spaces';
import {readFunction} from './functions';

const STOP_TOLERANCE = 1 / 255;
// A knot is sampled this far to each side, in case the function jumps there.
const KNOT_MARGIN = 1e-10;
const END_TOLERANCE = 1e-3;

function getDeviation(sample, first, last) {
  const ratio =
    (sample.offset - first.offset) / (last.offset - first.offset) || 0;
  return Math.max(
    ...sample.values.map((value, index) =>
      Math.abs(
        value -
          first.values[index] -
          ratio * (last.values[index] - first.values[index]),
      ),
    ),
  );
}

/** Removes the samples that interpolation restores, by the Douglas-Peucker algorithm. */
function simplifySamples(samples) {
  const [first, last] = [samples[0], samples[samples.length - 1]];
  const deviations = samples
    .slice(1, -1)
    .map((sample) => getDeviation(sample, first, last));
  const maxDeviation = Math.max(0, ...deviations);
  if (!(maxDeviation > STOP_TOLERANCE)) return [first, last];
  const index = deviations.indexOf(maxDeviation) + 1;
  return [
    ...simplifySamples(samples.slice(0, index + 1)),
    ...simplifySamples(samples.slice(index)).slice(1),
  ];
}

function* readStops(importer, shading, resources) {
  const space = yield* readColorSpace(
    importer,
    shading.get('ColorSpace'),
    resources,
  );
  const {evaluate, knots} = yield* readFunction(
    importer,
    shading.get('Function'),
  );
  const [start, end] = shading.getNumbers('Domain', 2) ?? [0, 1];
  const takeSample = (offset, side) => ({
    offset,
    values: evaluate([start + (offset + side * KNOT_MARGIN) * (end - start)]),
  });
  const innerSamples = [...new Set(knots)]
    .map((knot) => (knot - start) / (end - start))
    .filter((offset) => offset > 0 && offset < 1)
    .sort((first, second) => first - second)
    .flatMap((offset) => [takeSample(offset, -1), takeSample(offset, 1)]);
  return simplifySamples([
    takeSample(0, 1),
    ...innerSamples,
    takeSample(1, -1),
  ]).map(({offset, values}) => ({offset, color: space.toColor(values)}));
}

/** Returns the geometry of a gradient, and whether any of `points` can lie before its start or after its end. */
function readGeometry(shading, points) {
  const isAxial = shading.get('ShadingType') === 2;
  const coordinates = shading.getNumbers('Coords', isAxial ? 4 : 6);
  if (!coordinates) throw new CorruptFileError('gradient has no Coords');
  const getPoint = (index) => ({
    x: coordinates[index],
    y: coordinates[index + 1],
  });
  if (isAxial) {
    const [start, end] = [getPoint(0), getPoint(2)];
    const offsets = points.map(
      ({x, y}) =>
        ((x - start.x) * (end.x - start.x) +
          (y - start.y) * (end.y - start.y)) /
        getDistance(start, end) ** 2,
    );
    return {
      geometry: {type: 'linear', start, end},
      passesStart: Math.min(...offsets) < -END_TOLERANCE,
      passesEnd: Math.max(...offsets) > 1 + END_TOLERANCE,
    };
  }
  const geometry = {
    type: 'radial',
    focus: getPoint(0),
    focusRadius: Math.abs(coordinates[2]),
    center: getPoint(3),
    radius: Math.abs(coordinates[5]),
  };
  const startsAtInnerPoint =
    geometry.focusRadius === 0 &&
    getDistance(geometry.focus, geometry.center) < geometry.radius;
  return {
    geometry,
    passesStart: !startsAtInnerPoint,
    passesEnd:
      !startsAtInnerPoint ||
      points.some(
        (point) => getDistance(point, geometry.center) > geometry.radius,
      ),
  };
}

/** A task that returns the Paint of an axial or radial shading under `matrix`, for an area within `bounds`. */
export function* readGradient(
  {importer, resources},
  shading,
  {matrix, bounds},
) {
  const stops = yield* importer.readOnce(readStops, shading, resources);
  if (!stops[0].color) return null;
  const inverse = invertMatrix(matrix);
  const {geometry, passesStart, passesEnd} = readGeometry(
    shading,
    getBoundsCorners(bounds).map((corner) => transformPoint(inverse, corner)),
  );
  const [firstStop, lastStop] = [stops[0], stops[stops.length - 1]];
  importer.recordColor(firstStop.color);
  if (
    geometry.type === 'linear' &&
    getDistance(geometry.start, geometry.end) === 0
  )
    return createSolidPaint(firstStop.color);
  const [extendsStart, extendsEnd] = shading.get('Extend') ?? [];
  const createClearStop = ({offset, color}) => ({
    offset,
    color: {...color, alpha: 0},
  });
  return {
    ...geometry,
    transform: matrix,
    spread: 'pad',
    stops: [
      ...(passesStart && !extendsStart ? [createClearStop(firstStop)] : []),
      ...stops,
      ...(passesEnd && !extendsEnd ? [createClearStop(lastStop)] : []),
    ],
  };
}
