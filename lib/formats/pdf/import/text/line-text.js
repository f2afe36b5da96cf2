import {getEmbeddingLevels, sortVisually} from '../../../../text';

/**
 * The text of a TextLine in reading order. `start` and `end` exclude outer spaces. `tracking` is in
 * ems, and `tabPositions` are the x of the text after each tab.
 * @typedef {{spans: {text: string, part: PlacedFragment}[], start: number, end: number, firstWordEnd: number, tracking: number, tabPositions: number[], isRtl: boolean}} LineText
 */

// In ems.
const MIN_SPACE_GAP = 0.15;
const MIN_TAB_GAP = 1.4;
const MIN_LIST_TAB_GAP = 0.45;
const MIN_TRACKING = 0.008;
const MAX_TRACKING = 0.45;
const TRACKING_SAMPLE_COUNT = 15;
const MIN_TRACKING_SAMPLE_COUNT = 3;
const LIST_MARKER_PATTERN = /^([•◦▪‣●■–*\uf0b7\uf0a7-]|\(?\w{1,2}[.)])$/;

/** Returns the gap before the first glyph of `part`, in its ems. */
function getLeadingGap(previousPart, {matrix, start, baseline}) {
  return (
    ((start - previousPart.end) * matrix[0] +
      (baseline - previousPart.endBaseline) * matrix[1]) /
    (matrix[0] ** 2 + matrix[1] ** 2)
  );
}

/** Returns the gap that most letters at the start of a line have between them. */
function estimateTracking(parts) {
  const gaps = [];
  for (
    let partIndex = 0;
    partIndex < parts.length && gaps.length < TRACKING_SAMPLE_COUNT;
    partIndex += 1
  ) {
    const {glyphs, offsets} = parts[partIndex].fragment;
    if (partIndex > 0)
      gaps.push(getLeadingGap(parts[partIndex - 1], parts[partIndex]));
    for (
      let index = 1;
      index < glyphs.length && gaps.length < TRACKING_SAMPLE_COUNT;
      index += 1
    )
      gaps.push(offsets[index] - offsets[index - 1] - glyphs[index - 1].width);
  }
  const gap = gaps.sort((first, second) => first - second)[
    Math.floor(gaps.length / 3)
  ];
  return gaps.length >= MIN_TRACKING_SAMPLE_COUNT &&
    Math.abs(gap) > MIN_TRACKING &&
    Math.abs(gap) < MAX_TRACKING
    ? gap
    : 0;
}

/** Reorders spans from left to right into reading order. Reordering is its own inverse in all but rare cases. */
function sortLogically(spans) {
  const text = spans.map((span) => span.text).join('');
  const isRtl =
    (text.match(/[\u0590-\u08ff]/g)?.length ?? 0) >
    (text.match(/[a-z]/gi)?.length ?? 0);
  const {levels} = getEmbeddingLevels(text, isRtl ? 'rtl' : 'ltr');
  let offset = 0;
  const leveledSpans = spans.map((span) => {
    const level = levels[offset] ?? 0;
    offset += span.text.length;
    return {
      ...span,
      level,
    };
  });
  return {spans: sortVisually(leveledSpans), isRtl};
}

/** Reads the glyphs of `parts` from left to right. With `splitsGlyphs`, each glyph and space is a span. */
function readSpans(parts, {splitsGlyphs}) {
  const tracking = estimateTracking(parts);
  const line = {
    spans: [],
    start: null,
    end: null,
    firstWordEnd: null,
    tracking,
    tabPositions: [],
    isRtl: false,
  };
  let span = null;
  let separator = '';
  parts.forEach((part, partIndex) => {
    const {glyphs, offsets} = part.fragment;
    const scale = part.matrix[0];
    const originX = part.matrix[4];
    let previousEnd =
      offsets[0] -
      (partIndex > 0 ? getLeadingGap(parts[partIndex - 1], part) : 0);
    for (let index = 0; index < glyphs.length; index += 1) {
      const {text, width} = glyphs[index];
      const offset = offsets[index];
      if (text === ' ') separator += ' ';
      else if (
        separator === '' &&
        offset - previousEnd - tracking > MIN_SPACE_GAP
      )
        separator = ' ';
      // An accent can be drawn back over its letter.
      previousEnd = index > 0 && width === 0 ? previousEnd : offset + width;
      if (text === ' ') continue;

      const x = originX + scale * offset;
      if (span === null) {
        line.start = x;
      } else if (separator !== '') {
        const followsMarker =
          line.firstWordEnd === null &&
          LIST_MARKER_PATTERN.test(
            line.spans.map((item) => item.text).join(''),
          );
        line.firstWordEnd ??= line.end;
        if (
          !splitsGlyphs &&
          x - line.end >
            (followsMarker ? MIN_LIST_TAB_GAP : MIN_TAB_GAP) * part.size
        ) {
          separator = '\t';
          line.tabPositions.push(x);
        }
        if (splitsGlyphs) line.spans.push({text: separator, part});
        else span.text += separator;
      }
      separator = '';
      if (span === null || span.part !== part || splitsGlyphs) {
        span = {text: '', part};
        line.spans.push(span);
      }
      span.text += text;
      line.end = x + scale * width;
    }
  });
  line.firstWordEnd ??= line.end;
  return line;
}

/** Returns a TextLine with the fields of its LineText, and its whole `text`. */
export function readLineText(line, {isCurved}) {
  const joinText = ({spans}) => spans.map(({text}) => text).join('');
  let lineText = readSpans(line.parts, {splitsGlyphs: false});
  if (getEmbeddingLevels(joinText(lineText), 'ltr').levels) {
    const parts = isCurved
      ? line.parts
      : [...line.parts].sort((first, second) => first.start - second.start);
    lineText = readSpans(parts, {splitsGlyphs: true});
    Object.assign(lineText, sortLogically(lineText.spans));
  }
  return {...line, ...lineText, text: joinText(lineText)};
}
