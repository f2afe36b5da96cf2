import {sortVisually} from './bidi';
import {breakLine} from './line-breaking';
import {createBlankPiece, sumWidths} from './pieces';

/**
 * Positioned text of one paragraph, from offset `start` to `end`, in frame coordinates.
 * @typedef {object} Line
 * @property {Piece[]} pieces In reading order. Those from `contentCount` on hang past the margin.
 * @property {number} x The left edge of its `width`, which excludes the hanging pieces.
 * @property {number} wordSpacing Added to each space from `stretchIndex` on, to justify it.
 */

const LIST_INDENT_EMS = 1.6;
const MIN_MARKER_GAP_EMS = 0.3;
const ALIGNMENT_RATIOS = {left: 0, center: 0.5, right: 1};

/** Returns the distance from the start of the column to the text of a line, after any list marker. */
function getIndent({format}, isFirstLine) {
  const listIndent =
    format.listType === 'none' ? 0 : LIST_INDENT_EMS * format.fontSize;
  return (
    format.startIndent + listIndent + (isFirstLine ? format.firstLineIndent : 0)
  );
}

/** Pads a list marker to the list indent. A marker that is too wide moves the text by `overflow`. */
function padMarker({format, isRtl}, markerPieces) {
  const listIndent = LIST_INDENT_EMS * format.fontSize;
  const markerWidth = sumWidths(markerPieces);
  const gap = Math.max(
    MIN_MARKER_GAP_EMS * format.fontSize,
    listIndent - markerWidth,
  );
  return {
    pieces: [
      ...markerPieces,
      createBlankPiece({
        kind: 'tab',
        style: markerPieces[0].style,
        level: isRtl ? 1 : 0,
        width: gap,
      }),
    ],
    width: markerWidth + gap,
    overflow: markerWidth + gap - listIndent,
  };
}

function measurePieces(pieces) {
  let contentCount = pieces.length;
  while (
    contentCount > 0 &&
    pieces[contentCount - 1].kind !== 'word' &&
    pieces[contentCount - 1].kind !== 'tab'
  )
    contentCount -= 1;
  const metrics = {
    contentCount,
    width: 0,
    spaceCount: 0,
    stretchIndex: 0,
    ascent: 0,
    descent: 0,
    leading: -Infinity,
  };
  let style = null;
  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index];
    if (piece.style !== style) {
      style = piece.style;
      metrics.ascent = Math.max(metrics.ascent, style.ascent);
      metrics.descent = Math.max(metrics.descent, style.descent);
      metrics.leading = Math.max(metrics.leading, style.leading);
    }
    if (index < contentCount) {
      metrics.width += piece.width;
      if (piece.kind === 'space') metrics.spaceCount += 1;
      else if (piece.kind === 'tab')
        Object.assign(metrics, {spaceCount: 0, stretchIndex: index});
    }
  }
  return metrics;
}

function getWordSpacing({alignment}, pieces, {spaceCount}, freeWidth) {
  const {kind} = pieces[pieces.length - 1];
  const isStretched =
    alignment === 'justifyAll' ||
    (alignment === 'justify' && kind !== 'end' && kind !== 'break');
  return isStretched && spaceCount > 0 ? freeWidth / spaceCount : 0;
}

function createLine(shaped, start, {column, span, baseline, markerPieces}) {
  const {format, isRtl, paragraph} = shaped;
  const isFirstLine = start.pieceIndex === 0 && start.glyphIndex === 0;
  const marker =
    isFirstLine && markerPieces ? padMarker(shaped, markerPieces) : null;
  const markerWidth = marker?.width ?? 0;
  const startIndent =
    getIndent(shaped, isFirstLine) + (marker?.overflow ?? 0) - markerWidth;
  const minX = Math.max(
    span.minX > column.minX ? span.minX : -Infinity,
    column.minX + (isRtl ? format.endIndent : startIndent),
  );
  const maxX = Math.min(
    span.maxX < column.maxX ? span.maxX : Infinity,
    column.maxX - (isRtl ? startIndent : format.endIndent),
  );
  const broken = breakLine(shaped, start, {
    width: column.isPoint ? Infinity : maxX - minX - markerWidth,
    indent: (isRtl ? column.maxX - maxX : minX - column.minX) + markerWidth,
    dividesWords: span === column,
  });
  if (!broken) return null;

  const pieces = marker ? [...marker.pieces, ...broken.pieces] : broken.pieces;
  const metrics = measurePieces(pieces);
  const freeWidth = (column.isPoint ? 0 : maxX - minX) - metrics.width;
  const wordSpacing = column.isPoint
    ? 0
    : getWordSpacing(format, pieces, metrics, freeWidth);
  // The last line of a justified paragraph can also rely on compressed spaces.
  const spacing =
    wordSpacing === 0 &&
    freeWidth < 0 &&
    !column.isPoint &&
    metrics.spaceCount > 0
      ? freeWidth / metrics.spaceCount
      : wordSpacing;
  const stretch = spacing * metrics.spaceCount;
  let endOffset = start.offset;
  for (let index = 0; index < pieces.length; index += 1)
    endOffset += pieces[index].length;
  return {
    line: {
      paragraphId: paragraph.id,
      start: start.offset,
      end: endOffset,
      isRtl,
      pieces,
      span,
      contentCount: metrics.contentCount,
      stretchIndex: metrics.stretchIndex,
      wordSpacing: spacing,
      x:
        minX +
        (freeWidth - stretch) *
          (ALIGNMENT_RATIOS[format.alignment] ?? Number(isRtl)),
      width: metrics.width + stretch,
      baseline,
      ascent: metrics.ascent,
      descent: metrics.descent,
      leading: metrics.leading,
    },
    end: {
      pieceIndex: broken.end.pieceIndex,
      glyphIndex: broken.end.glyphIndex,
      offset: endOffset,
    },
  };
}

/**
 * Sets the text from `start`, a PiecePosition with its `offset`, into `span` of `column`. Both have
 * `minX` and `maxX`. Returns `{line, end}`, or null if an obstacle leaves no room for a word.
 */
export function composeLine(shaped, start, options) {
  const {column, span, baseline, markerPieces} = options;
  if (span !== column || markerPieces)
    return createLine(shaped, start, options);
  // Most lines of a reflowed story only move, so each is broken again only for another column.
  const key = `${start.pieceIndex}/${start.glyphIndex}`;
  const cached = shaped.composedLines.get(key);
  const cachedSpan = cached?.line.span;
  if (
    cachedSpan?.minX === span.minX &&
    cachedSpan.maxX === span.maxX &&
    cachedSpan.isPoint === span.isPoint
  ) {
    return {line: {...cached.line, baseline}, end: cached.end};
  }
  const result = createLine(shaped, start, options);
  shaped.composedLines.set(key, result);
  return result;
}

/** Returns `{piece, x, width, offset, level, isHanging}` for each piece of a line, left to right. */
export function placePieces(line) {
  let offset = line.start;
  let hangingWidth = 0;
  const placements = line.pieces.map((piece, index) => {
    const isHanging = index >= line.contentCount;
    const isStretched =
      piece.kind === 'space' && !isHanging && index >= line.stretchIndex;
    offset += piece.length;
    if (isHanging) hangingWidth += piece.width;
    return {
      piece,
      x: 0,
      width: piece.width + (isStretched ? line.wordSpacing : 0),
      offset: offset - piece.length,
      level: isHanging ? Number(line.isRtl) : piece.level,
      isHanging,
    };
  });
  const sortedPlacements = sortVisually(placements);
  let x = line.isRtl ? line.x - hangingWidth : line.x;
  sortedPlacements.forEach((placement) => {
    placement.x = x;
    x += placement.width;
  });
  return sortedPlacements;
}
