import {
  createBounds,
  expandBounds,
  getSubpathsBounds,
  uniteBounds,
} from '../geometry';
import {flowColumn} from './column-flow';

/**
 * The text of one frame, in its coordinates.
 * @typedef {object} FrameLayout
 * @property {Line[]} lines In reading order.
 * @property {Bounds} box The frame, which for automatic sizing follows the text.
 * @property {Bounds} bounds All that the text can draw.
 * @property {boolean} hasOverflow The story continues past this frame.
 * @property {{subpath: Subpath, startOffset: number} | null} path
 */

const VERTICAL_RATIOS = {top: 0, center: 0.5, bottom: 1};

function getLineBox({x, width, baseline, ascent, descent}) {
  return createBounds(x, baseline - ascent, width, ascent + descent);
}

/** Returns how far the glyphs of `lines` can reach past their line boxes. */
function getOverhang(lines) {
  let overhang = 0;
  let style = null;
  lines.forEach(({pieces}) => {
    for (let index = 0; index < pieces.length; index += 1) {
      if (pieces[index].style !== style) {
        style = pieces[index].style;
        const {fontSize, stroke, manualKerning, horizontalScale} = style.format;
        const glyphExtent =
          fontSize *
          (Math.max(1, horizontalScale) + Math.abs(manualKerning) / 1000);
        overhang = Math.max(
          overhang,
          glyphExtent +
            Math.abs(style.baselineShift) +
            2 * (stroke?.width ?? 0),
        );
      }
    }
  });
  return overhang;
}

/** Returns the bounds of the lines that differ between two FrameLayouts of a frame, or null if none does. */
export function getChangedLineBounds(first, second) {
  function findOwnLines({lines}, otherLayout) {
    const baselines = new Map(
      otherLayout.lines.map(({pieces, baseline}) => [pieces, baseline]),
    );
    return lines.filter(
      ({pieces, baseline}) => baselines.get(pieces) !== baseline,
    );
  }
  const lines = [
    ...findOwnLines(first, second),
    ...findOwnLines(second, first),
  ];
  return lines.length > 0
    ? expandBounds(
        lines.map(getLineBox).reduce(uniteBounds),
        getOverhang(lines),
      )
    : null;
}

function getVerticalShift(geometry, column, lines) {
  if (lines.length === 0) return 0;
  const {baseline} = lines[lines.length - 1];
  if (geometry.path) return -baseline;
  const isMovable =
    geometry.sizing === 'fixed' && geometry.obstacles.length === 0;
  return isMovable
    ? (column.maxY - baseline) * VERTICAL_RATIOS[geometry.verticalAlignment]
    : 0;
}

function getFrameBox({sizing, path, width, height, insets}, textBox) {
  if (path) return getSubpathsBounds([path.subpath]);
  if (sizing === 'auto') return textBox ?? createBounds(0, 0, 0, 0);
  return createBounds(
    0,
    0,
    width,
    sizing === 'autoHeight' && textBox ? textBox.maxY + insets.bottom : height,
  );
}

/**
 * A task that fills a frame from the Cursor `start`. `source` is `{typesetter, paragraphs,
 * geometry}`. Returns `{layout, end, lastReadIndex}`.
 */
export function* flowFrame(source, start) {
  const {geometry, paragraphs} = source;
  const {columns, path} = geometry;
  let lines = [];
  let end = start;
  let lastReadIndex = start.paragraphIndex;
  for (const column of columns) {
    const result = yield* flowColumn(source, {
      column,
      start: end,
      isFrameEmpty: lines.length === 0,
      isLast: geometry.isLastFrame && column === columns[columns.length - 1],
    });
    const columnLines = result.rows.flatMap((row) => row.lines);
    const shift = getVerticalShift(geometry, column, columnLines);
    columnLines.forEach((line) => {
      line.baseline += shift;
    });
    lines = lines.concat(columnLines);
    end = result.end;
    lastReadIndex = Math.max(lastReadIndex, result.lastReadIndex);
    if (result.endsFrame) break;
  }
  const textBox = lines.reduce(
    (bounds, line) => uniteBounds(bounds, getLineBox(line)),
    null,
  );
  const box = getFrameBox(geometry, textBox);
  const bounds = expandBounds(
    path ? box : uniteBounds(box, textBox),
    getOverhang(lines) * (path ? 1.5 : 1),
  );
  return {
    layout: {
      lines,
      box,
      bounds,
      path,
      hasOverflow: end.paragraphIndex < paragraphs.length,
    },
    end,
    lastReadIndex,
  };
}
