import {convertToPixels} from '../../geometry';

const MIN_OFFSET_MM = 3;
const GAP_MM = 0.5;
const LENGTH_MM = 5;

/**
 * Returns `{bleed, margin, lines}` in document pixels for a trim box and resolved export options.
 * `margin` is the distance to the edge of the sheet, and a line is `[x1, y1, x2, y2]` from the trim origin.
 */
export function getPrinterMarks({width, height}, {bleedMm, cropMarks}, dpi) {
  const bleed = convertToPixels(bleedMm, 'mm', dpi);
  if (!cropMarks) return {bleed, margin: bleed, lines: []};
  const offsetMm = Math.max(MIN_OFFSET_MM, bleedMm + GAP_MM);
  const start = convertToPixels(offsetMm, 'mm', dpi);
  const end = convertToPixels(offsetMm + LENGTH_MM, 'mm', dpi);
  return {
    bleed,
    margin: convertToPixels(offsetMm + LENGTH_MM + GAP_MM, 'mm', dpi),
    lines: [
      ...[0, width].flatMap((x) => [
        [x, -start, x, -end],
        [x, height + start, x, height + end],
      ]),
      ...[0, height].flatMap((y) => [
        [-start, y, -end, y],
        [width + start, y, width + end, y],
      ]),
    ],
  };
}
