import {createColor} from '../../color';
import {clampNumber, interpolateNumber} from '../../geometry';

/** A stop cannot pass its neighbors, so the stops stay sorted and keep their indexes. */
export function updateStop(gradient, stopIndex, fields) {
  const {stops} = gradient;
  const stop = {...stops[stopIndex], ...fields};
  stop.offset = clampNumber(
    stop.offset,
    stops[stopIndex - 1]?.offset ?? 0,
    stops[stopIndex + 1]?.offset ?? 1,
  );
  return {
    ...gradient,
    stops: stops.map((other, index) => (index === stopIndex ? stop : other)),
  };
}

function interpolateColor(context, first, second, ratio) {
  const [start, end] =
    first.space && first.space === second.space
      ? [first, second]
      : [first, second].map((color) => context.getDisplayColor(color));
  return createColor(
    start.space,
    start.components.map((value, index) =>
      interpolateNumber(value, end.components[index], ratio),
    ),
    interpolateNumber(first.alpha, second.alpha, ratio),
  );
}

/** Adds a stop with the color that the gradient has at `offset`. Returns `{gradient, stopIndex}`. */
export function insertStop(context, gradient, offset) {
  const stops = [...gradient.stops];
  const stopIndex = stops.filter((stop) => stop.offset <= offset).length;
  const before = stops[stopIndex - 1] ?? stops[0];
  const after = stops[stopIndex] ?? before;
  const ratio =
    before === after
      ? 0
      : (offset - before.offset) / (after.offset - before.offset);
  stops.splice(stopIndex, 0, {
    offset,
    color: interpolateColor(context, before.color, after.color, ratio),
  });
  return {gradient: {...gradient, stops}, stopIndex};
}

export function deleteStop(gradient, stopIndex) {
  return {
    ...gradient,
    stops: gradient.stops.filter((stop, index) => index !== stopIndex),
  };
}

export function reverseGradient(gradient) {
  return {
    ...gradient,
    stops: gradient.stops
      .map((stop) => ({...stop, offset: 1 - stop.offset}))
      .reverse(),
  };
}
