import {createRange} from '../runtime';
import {createBlankPiece, createGeneratedPiece, sumWidths} from './pieces';

const DEFAULT_TAB_INTERVAL_EMS = 3;
const POSITION_TOLERANCE = 0.01;

function getWidthBeforeDecimal(pieces) {
  const glyphs = pieces.flatMap((piece) => piece.glyphs);
  const separatorIndex = glyphs
    .map(({text}) => text === '.' || text === ',')
    .lastIndexOf(true);
  return glyphs
    .slice(0, separatorIndex < 0 ? glyphs.length : separatorIndex)
    .reduce((sum, {advance}) => sum + advance, 0);
}

/** For each alignment of a tab stop, the width of the following pieces that lies before the stop. */
const LEADING_WIDTHS = {
  left: () => 0,
  center: (pieces) => sumWidths(pieces) / 2,
  right: sumWidths,
  decimal: getWidthBeforeDecimal,
};

function getPiecesAfterTab(pieces, tabIndex) {
  let end = tabIndex + 1;
  while (pieces[end].kind === 'word' || pieces[end].kind === 'space') end += 1;
  return pieces.slice(tabIndex + 1, end);
}

function addLeader(tab, leader) {
  const [glyph] = createGeneratedPiece({
    text: leader,
    style: tab.style,
    level: tab.level,
  }).glyphs;
  const count =
    glyph.advance > 0
      ? Math.max(0, Math.floor(tab.width / glyph.advance) - 1)
      : 0;
  return {
    ...tab,
    glyphs: [
      {...tab.glyphs[0], advance: tab.width - count * glyph.advance},
      ...createRange(0, count).map(() => glyph),
    ],
  };
}

/** Returns the tab at `index` of a ShapedParagraph with its width, when it starts at `x` in its column. */
export function sizeTab({pieces, format}, index, x) {
  const interval = DEFAULT_TAB_INTERVAL_EMS * format.fontSize;
  // A hanging indent acts as a tab stop.
  const stop = [
    ...format.tabStops,
    {position: format.startIndent, alignment: 'left'},
  ]
    .filter(({position}) => position > x + POSITION_TOLERANCE)
    .sort((first, second) => first.position - second.position)[0] ?? {
    position: (Math.floor((x + POSITION_TOLERANCE) / interval) + 1) * interval,
    alignment: 'left',
  };
  const width = Math.max(
    0,
    stop.position -
      x -
      LEADING_WIDTHS[stop.alignment](getPiecesAfterTab(pieces, index)),
  );
  const tab = createBlankPiece({...pieces[index], width});
  return stop.leader && tab.font.hasGlyph(stop.leader.codePointAt(0))
    ? addLeader(tab, stop.leader)
    : tab;
}
