import {interpolateNumber} from './scalar';

// A span is `{min, max}` along one axis. Each function returns one offset per span.

/** `ratio` is 0 to align the starts with that of `reference`, 0.5 the centers and 1 the ends. */
export function getAlignmentOffsets(spans, reference, ratio) {
  return spans.map(
    ({min, max}) =>
      interpolateNumber(reference.min, reference.max, ratio) -
      interpolateNumber(min, max, ratio),
  );
}

/** Makes the gaps between the spans equal, leaving the first and the last in place. */
export function getDistributionOffsets(spans) {
  const sortedSpans = [...spans].sort(
    (first, second) => first.min + first.max - second.min - second.max,
  );
  const totalLength = spans.reduce((sum, {min, max}) => sum + max - min, 0);
  const gap =
    (sortedSpans[spans.length - 1].max - sortedSpans[0].min - totalLength) /
    (spans.length - 1);
  const offsets = new Map();
  let position = sortedSpans[0].min;
  sortedSpans.forEach((span) => {
    offsets.set(span, position - span.min);
    position += span.max - span.min + gap;
  });
  return spans.map((span) => offsets.get(span));
}
