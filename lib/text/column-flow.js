import {composeLine} from './lines';
import {getFreeSpans} from './obstacles';

/**
 * A place in a story. `listCount` is the number of numbered items directly before its paragraph.
 * @typedef {PiecePosition & {paragraphIndex: number, offset: number, listCount: number}} Cursor
 *
 * The lines on one baseline. There are several where an obstacle divides the column.
 * @typedef {{start: Cursor, shaped: ShapedParagraph, lines: Line[], baseline: number}} Row
 */

export const STORY_START = {
  paragraphIndex: 0,
  pieceIndex: 0,
  glyphIndex: 0,
  offset: 0,
  listCount: 0,
};

const MIN_KEPT_LINE_COUNT = 2;
// A gap beside an obstacle takes text if it is this many times wider than the letters are tall.
const MIN_SPAN_RATIO = 4;
const POSITION_TOLERANCE = 0.001;

function isParagraphStart({pieceIndex, glyphIndex}) {
  return pieceIndex === 0 && glyphIndex === 0;
}

function snapToGrid(y, {start, spacing}) {
  return (
    start +
    Math.max(0, Math.ceil((y - start - POSITION_TOLERANCE) / spacing)) * spacing
  );
}

function fillSpans(shaped, start, {spans, column, baseline, markerPieces}) {
  const lines = [];
  let end = start;
  (shaped.isRtl ? spans.slice().reverse() : spans).forEach((span) => {
    const result =
      end.pieceIndex < shaped.pieces.length &&
      composeLine(shaped, end, {column, span, baseline, markerPieces});
    if (result) {
      lines.push(result.line);
      end = result.end;
    }
  });
  return {start, end, shaped, lines, baseline};
}

/** Returns the next Row below `previousY`, which is null at the top, or null if the column is full. */
function composeRow(
  shaped,
  start,
  {column, geometry, previousY, markerPieces},
) {
  const grid = shaped.format.alignsToGrid ? geometry.baselineGrid : null;
  let {ascent, descent, leading} = shaped.pieces[start.pieceIndex].style;
  let minBaseline = -Infinity;
  for (;;) {
    const y = Math.max(
      minBaseline,
      previousY === null
        ? column.minY + (column.isPoint ? 0 : ascent)
        : previousY + leading,
    );
    const baseline = grid ? snapToGrid(y, grid) : y;
    if (baseline > column.maxY + POSITION_TOLERANCE) return null;
    const spans = getFreeSpans(column, geometry.obstacles, {
      minY: baseline - ascent,
      maxY: baseline + descent,
      minWidth: MIN_SPAN_RATIO * ascent,
    });
    const row = fillSpans(shaped, start, {
      spans,
      column,
      baseline,
      markerPieces,
    });
    const previousSum = ascent + descent + leading;
    for (let index = 0; index < row.lines.length; index += 1) {
      ascent = Math.max(ascent, row.lines[index].ascent);
      descent = Math.max(descent, row.lines[index].descent);
      leading = Math.max(leading, row.lines[index].leading);
    }
    // Larger text later in the row moves its baseline, and so the spans that it can use.
    if (row.lines.length === 0) minBaseline = baseline + Math.max(1, leading);
    else if (!(ascent + descent + leading > previousSum)) return row;
  }
}

/** Returns how many `rows` stay in a full column, so that no line is stranded. At least one stays. */
function countKeptRows(rows, {shaped, cursor, column}) {
  const findFirstRow = (paragraphIndex) => {
    const index = rows.findIndex(
      ({start}) => start.paragraphIndex === paragraphIndex,
    );
    return index < 0 ? rows.length : index;
  };
  const firstRowIndex = findFirstRow(cursor.paragraphIndex);
  let count = rows.length;
  if (shaped.format.hasWidowControl && count > firstRowIndex) {
    const isWidow =
      composeLine(shaped, cursor, {column, span: column, baseline: 0}).end
        .pieceIndex === shaped.pieces.length;
    if (isWidow) count -= 1;
    if (count - firstRowIndex < MIN_KEPT_LINE_COUNT) count = firstRowIndex;
  }
  if (count === 0) return rows.length;
  let keptCount = count;
  if (count === firstRowIndex) {
    while (rows[keptCount - 1]?.shaped.format.keepsWithNext)
      keptCount = findFirstRow(rows[keptCount - 1].start.paragraphIndex);
  }
  return keptCount > 0 ? keptCount : count;
}

function advanceCursor({paragraphIndex, listCount}, {end, shaped}) {
  if (end.pieceIndex < shaped.pieces.length) {
    return {
      paragraphIndex,
      pieceIndex: end.pieceIndex,
      glyphIndex: end.glyphIndex,
      offset: end.offset,
      listCount,
    };
  }
  return {
    ...STORY_START,
    paragraphIndex: paragraphIndex + 1,
    listCount: shaped.format.listType === 'number' ? listCount + 1 : 0,
  };
}

/**
 * A task that fills one column from `start`. Returns `{rows, end, endsFrame, lastReadIndex}`. The
 * result depends on the paragraphs from `start` up to `lastReadIndex`.
 */
export function* flowColumn(
  {typesetter, paragraphs, geometry},
  {column, start, isFrameEmpty, isLast},
) {
  const rows = [];
  let cursor = start;
  let shaped = null;
  while (cursor.paragraphIndex < paragraphs.length) {
    const startsParagraph = isParagraphStart(cursor);
    if (!shaped || startsParagraph) {
      shaped = yield* typesetter.shapeParagraph(
        paragraphs[cursor.paragraphIndex],
        geometry.pageLabel,
      );
      yield;
    }
    const {startsIn, listType, spaceBefore} = shaped.format;
    const previousRow = rows[rows.length - 1];
    const lastReadIndex = cursor.paragraphIndex;
    if (
      startsParagraph &&
      ((startsIn === 'column' && previousRow) ||
        (startsIn === 'frame' && (previousRow || !isFrameEmpty)))
    ) {
      return {
        rows,
        end: cursor,
        endsFrame: startsIn === 'frame',
        lastReadIndex,
      };
    }
    const gap =
      previousRow && startsParagraph
        ? previousRow.shaped.format.spaceAfter + spaceBefore
        : 0;
    const row = composeRow(shaped, cursor, {
      column,
      geometry,
      previousY: previousRow ? previousRow.baseline + gap : null,
      markerPieces:
        startsParagraph && listType !== 'none'
          ? yield* typesetter.shapeListMarker(shaped, cursor.listCount + 1)
          : null,
    });
    if (!row) {
      // With no column to move lines to, keeping them together would only hide more text.
      const count = isLast
        ? rows.length
        : countKeptRows(rows, {shaped, cursor, column});
      return {
        rows: rows.slice(0, count),
        end: rows[count]?.start ?? cursor,
        lastReadIndex,
      };
    }
    rows.push(row);
    cursor = advanceCursor(cursor, row);
    if (geometry.path) break;
  }
  return {rows, end: cursor, lastReadIndex: cursor.paragraphIndex};
}
