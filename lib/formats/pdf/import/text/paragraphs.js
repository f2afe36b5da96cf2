/**
 * Lines that wrap as one paragraph. `format` has its paragraph properties.
 * @typedef {{lines: object[], format: object}} LineGroup
 */

// In multiples of the font size.
const EDGE_TOLERANCE = 0.15;
const LEADING_TOLERANCE = 0.15;
const SPACE_WIDTH = 0.3;
const DEFAULT_LEADING = 1.2;
// Lines this short, such as those of an address or a table column, were broken on purpose.
const MIN_WRAPPED_WIDTH = 10;

export const UNSPACED_SCRIPT_PATTERN =
  /[\u0e00-\u0e7f\u3000-\u9fff\uff00-\uffef]/;

/** Returns the largest number of `lines` that have the same `getEdge(line)` as one of the first few. */
function countAlignedLines(lines, getEdge) {
  return Math.max(
    ...lines
      .slice(0, 4)
      .map(
        (reference) =>
          lines.filter(
            (line) =>
              Math.abs(getEdge(line) - getEdge(reference)) <
              EDGE_TOLERANCE * line.size,
          ).length,
      ),
  );
}

function detectAlignment(lines) {
  const leftCount = countAlignedLines(lines, ({start}) => start);
  const centerCount = countAlignedLines(
    lines,
    ({start, end}) => (start + end) / 2,
  );
  const rightCount = countAlignedLines(lines, ({end}) => end);
  if (centerCount > leftCount && centerCount >= rightCount) return 'center';
  return rightCount === lines.length && rightCount > 1.5 * leftCount
    ? 'right'
    : 'left';
}

/** Returns whether `line` follows from wrapping the last of `paragraphLines`. */
function continuesParagraph(
  paragraphLines,
  line,
  {left, right, alignment, leading},
) {
  const previous = paragraphLines[paragraphLines.length - 1];
  const {size} = line;
  const expectedLeading =
    paragraphLines.length > 1
      ? paragraphLines[1].baseline - paragraphLines[0].baseline
      : leading;
  const hasSameSpacing =
    Math.abs(line.baseline - previous.baseline - expectedLeading) <
      LEADING_TOLERANCE * size && Math.abs(size - previous.size) < 0.1 * size;
  if (
    !hasSameSpacing ||
    line.tabPositions.length > 0 ||
    previous.tabPositions.length > 1 ||
    /^[•◦▪‣●]/.test(line.text)
  )
    return false;

  const isUnspaced = UNSPACED_SCRIPT_PATTERN.test(line.text[0]);
  const wordWidth = isUnspaced ? size : line.firstWordEnd - line.start;
  const freeWidth =
    right - previous.end + (alignment === 'left' ? 0 : previous.start - left);
  const wasFull =
    wordWidth + (SPACE_WIDTH + 1) * size > freeWidth &&
    (isUnspaced || right - left > MIN_WRAPPED_WIDTH * size);
  const keepsIndent =
    alignment !== 'left' ||
    paragraphLines.length === 1 ||
    Math.abs(line.start - previous.start) < 4 * EDGE_TOLERANCE * size;
  return wasFull && keepsIndent;
}

function describeGroup(lines, previousLine, block) {
  const [first] = lines;
  const last = lines[lines.length - 1];
  const distance = previousLine
    ? first.baseline - previousLine.baseline
    : Infinity;
  const leading =
    lines.length > 1
      ? (last.baseline - first.baseline) / (lines.length - 1)
      : Math.min(distance, DEFAULT_LEADING * first.size);
  const format = {
    alignment: block.alignment,
    leading,
    direction: first.isRtl ? 'rtl' : 'ltr',
  };
  if (previousLine && distance > leading)
    format.spaceBefore = distance - leading;
  if (block.alignment === 'left' && !first.isRtl) {
    format.startIndent = last.start - block.left;
    format.firstLineIndent = first.start - last.start;
  }
  const isFlush = ({end, size}) =>
    Math.abs(end - first.end) < EDGE_TOLERANCE * size;
  if (
    block.alignment === 'left' &&
    lines.length > 2 &&
    lines.slice(0, -1).every(isFlush)
  )
    format.alignment = 'justify';
  if (first.tabPositions.length > 0)
    format.tabStops = first.tabPositions.map((x) => ({
      position: x - block.left,
      alignment: 'left',
      leader: '',
    }));
  return {lines, format};
}

/** Returns `{groups, left, right}`: the LineGroups of the lines of a block, and its horizontal extent. */
export function groupLines(lines) {
  const block = {
    left: Math.min(...lines.map(({start}) => start)),
    right: Math.max(...lines.map(({end}) => end)),
    alignment: detectAlignment(lines),
    leading: Math.min(
      ...lines
        .slice(1)
        .map((line, index) => line.baseline - lines[index].baseline),
    ),
  };
  const lineLists = [];
  lines.forEach((line) => {
    const current = lineLists[lineLists.length - 1];
    if (current && continuesParagraph(current, line, block)) current.push(line);
    else lineLists.push([line]);
  });
  return {
    ...block,
    groups: lineLists.map((list, index) =>
      describeGroup(list, lineLists[index - 1]?.at(-1), block),
    ),
  };
}
