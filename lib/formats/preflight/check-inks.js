import {getInkCoverage, resolveColor} from '../../color';

/** Returns the colors of a paint, or of any record with a color, gradient stops, a fill or a stroke. */
function listColors(record) {
  if (!record) return [];
  const {
    color,
    stops = [],
    shapes = [],
    paint,
    fill,
    fillPaint,
    stroke,
  } = record;
  return [
    ...(color ? [color] : []),
    ...[...stops, ...shapes, paint, fill, fillPaint, stroke].flatMap(
      listColors,
    ),
  ];
}

/** Finds process colors of `records` that exceed `inkLimit`. The profile keeps RGB within it. */
export function checkInks({document: {swatches}}, records, inkLimit) {
  const coverage = records
    .flatMap(listColors)
    .filter(({swatchId}) => !swatches.get(swatchId)?.isSpot)
    .map((color) => resolveColor(color, swatches))
    .filter(({space}) => space === 'cmyk')
    .reduce(
      (max, {components}) => Math.max(max, getInkCoverage(components)),
      0,
    );
  return coverage > inkLimit
    ? [
        `A color uses ${coverage}% ink, over this profile’s limit of ${inkLimit}%, and may not dry. Lower its values.`,
      ]
    : [];
}

export function checkLayerInks(
  context,
  {type, params, payload, effects},
  inkLimit,
) {
  const records = [
    type === 'adjustment' ? null : params,
    ...effects.filter(({isEnabled}) => isEnabled),
    ...(payload?.operations?.values() ?? []),
    ...(payload?.importedGlyphRuns ?? []),
  ];
  return checkInks(context, records, inkLimit);
}
