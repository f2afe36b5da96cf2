import {createBounds, getBoundsCorners, getDistance} from '../geometry';
import {placePieces} from './lines';
import {mapToTextPath} from './text-path';

// Selections and the caret reach this far above the tallest letters, as a share of the ascent.
const ASCENT_RATIO = 1.25;

/** Returns `{start, end, startX, endX}` for each character of a line. A ligature is divided evenly. */
function getCharacterCells(line) {
  const cells = [];
  placePieces(line).forEach(({piece, x, width, offset, level}) => {
    const direction = level % 2 === 1 ? -1 : 1;
    let startX = direction < 0 ? x + width : x;
    let start = offset;
    let cell = null;
    piece.glyphs.forEach((glyph) => {
      const advance =
        direction * (piece.kind === 'space' ? width : glyph.advance);
      if (cell && (glyph.length === 0 || advance === 0)) {
        // A mark, or a further glyph of one character, extends the previous cell.
        Object.assign(cell, {
          end: cell.end + glyph.length,
          endX: cell.endX + advance,
        });
      } else if (glyph.length > 0) {
        const count = Math.min(glyph.length, Array.from(glyph.text).length);
        for (let index = 0; index < count; index += 1) {
          cell = {
            start: start + Math.round((glyph.length * index) / count),
            end: start + Math.round((glyph.length * (index + 1)) / count),
            startX: startX + (advance * index) / count,
            endX: startX + (advance * (index + 1)) / count,
          };
          cells.push(cell);
        }
      }
      startX += advance;
      start += glyph.length;
    });
  });
  return cells;
}

function endsParagraph({pieces}) {
  return pieces[pieces.length - 1].kind === 'end';
}

/** Returns `{offset, x}` for each place of the caret. The end of a wrapped line belongs to the next. */
function getCaretStops(line) {
  const cells = getCharacterCells(line);
  const stops = cells.map(({start, startX}) => ({offset: start, x: startX}));
  if (endsParagraph(line) || cells.length === 0) {
    const lastCell = cells.find(({end}) => end === line.end);
    stops.push({
      offset: line.end,
      x: lastCell?.endX ?? line.x + (line.isRtl ? 0 : line.width),
    });
  }
  return stops;
}

function mapToFrame({path}, point) {
  return path ? mapToTextPath(path, point) : point;
}

/** Returns the line of a FrameLayout that holds a TextPosition, or undefined. */
export function findLine({lines}, {paragraphId, offset}) {
  return lines.find(
    (line) =>
      line.paragraphId === paragraphId &&
      offset >= line.start &&
      (offset < line.end || endsParagraph(line)),
  );
}

/** Returns the `top` and `bottom` points of the caret, or null if the frame does not hold `position`. */
export function getCaretSegment(layout, position) {
  const line = findLine(layout, position);
  if (!line) return null;
  const {x} = getCaretStops(line).reduce((nearest, stop) =>
    Math.abs(stop.offset - position.offset) <
    Math.abs(nearest.offset - position.offset)
      ? stop
      : nearest,
  );
  return {
    top: mapToFrame(layout, {x, y: line.baseline - line.ascent * ASCENT_RATIO}),
    bottom: mapToFrame(layout, {x, y: line.baseline + line.descent}),
  };
}

function findNearest(items, getItemDistance) {
  const distances = items.map(getItemDistance);
  return items[
    distances.indexOf(
      distances.reduce((min, distance) => Math.min(min, distance)),
    )
  ];
}

/** Returns the TextPosition nearest to a point in frame coordinates, or null if the frame has no text. */
export function findTextPosition(layout, point) {
  if (layout.lines.length === 0) return null;
  // The column decides first, then the height, so a tap beside a short line stays on that line.
  const line = findNearest(
    layout.lines,
    ({span, baseline, ascent}) =>
      100 * Math.max(0, span.minX - point.x, point.x - span.maxX) +
      Math.abs(baseline - ascent / 2 - point.y),
  );
  const {offset} = findNearest(getCaretStops(line), ({x}) =>
    getDistance(mapToFrame(layout, {x, y: line.baseline}), point),
  );
  return {paragraphId: line.paragraphId, offset};
}

/** Returns polygons, in frame coordinates, that cover the part of a TextRange of `story` in a frame. */
export function getSelectionPolygons(layout, story, {start, end}) {
  const getOrder = ({paragraphId}) => story.paragraphs.get(paragraphId)?.order;
  return layout.lines
    .filter(
      (line) =>
        getOrder(line) >= getOrder(start) && getOrder(line) <= getOrder(end),
    )
    .flatMap((line) => {
      const startOffset =
        line.paragraphId === start.paragraphId ? start.offset : 0;
      const endOffset =
        line.paragraphId === end.paragraphId ? end.offset : Infinity;
      const spans = [];
      getCharacterCells(line)
        .filter((cell) => cell.end > startOffset && cell.start < endOffset)
        .map(({startX, endX}) => ({
          minX: Math.min(startX, endX),
          maxX: Math.max(startX, endX),
        }))
        .sort((first, second) => first.minX - second.minX)
        .forEach((span) => {
          const previous = spans[spans.length - 1];
          if (previous && !layout.path && span.minX - previous.maxX < 0.01)
            previous.maxX = span.maxX;
          else spans.push(span);
        });
      const ascent = line.ascent * ASCENT_RATIO;
      return spans.map(({minX, maxX}) =>
        getBoundsCorners(
          createBounds(
            minX,
            line.baseline - ascent,
            maxX - minX,
            ascent + line.descent,
          ),
        ).map((corner) => mapToFrame(layout, corner)),
      );
    });
}

/** Returns the TextRange that a FrameLayout shows, or null if it shows no line. */
export function getLayoutRange({lines}) {
  if (lines.length === 0) return null;
  const last = lines[lines.length - 1];
  return {
    start: {paragraphId: lines[0].paragraphId, offset: lines[0].start},
    end: {paragraphId: last.paragraphId, offset: last.end},
  };
}
