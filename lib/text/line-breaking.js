import {SOFT_HYPHEN} from './hyphenation';
import {createGeneratedPiece, slicePiece} from './pieces';
import {sizeTab} from './tabs';

/**
 * A place in a ShapedParagraph. `glyphIndex` is above 0 inside a word that was divided.
 * @typedef {{pieceIndex: number, glyphIndex: number}} PiecePosition
 * @typedef {{pieces: Piece[], end: PiecePosition}} BrokenLine
 */

// Justified lines can compress their spaces by this share.
const SPACE_SHRINK_RATIO = 0.2;
// A word is hyphenated only if moving all of it would leave a gap of this many ems.
const HYPHENATION_ZONE_EMS = {justified: 1, ragged: 2.5};
const WIDTH_TOLERANCE = 0.001;
const HYPHEN = '-';

function isJustified({alignment}) {
  return alignment === 'justify' || alignment === 'justifyAll';
}

function createHyphen({style, font, level}) {
  return font.hasGlyph(HYPHEN.codePointAt(0))
    ? createGeneratedPiece({text: HYPHEN, style, font, level})
    : null;
}

/** Returns the largest glyph count within `maxWidth` whose text length passes `isAllowed`, or 0. */
function countFittingGlyphs({glyphs}, maxWidth, isAllowed) {
  let fittingCount = 0;
  let width = 0;
  let length = 0;
  for (let count = 1; count < glyphs.length; count += 1) {
    width += glyphs[count - 1].advance;
    length += glyphs[count - 1].length;
    if (width > maxWidth) break;
    if (
      glyphs[count].advance !== 0 &&
      glyphs[count].length > 0 &&
      isAllowed(length)
    )
      fittingCount = count;
  }
  return fittingCount;
}

/** Returns `{glyphCount, hyphen}` to end a line inside `piece`, which is the rest of `word`, or null. */
function findHyphenation({findHyphens, format}, {word, piece, maxWidth}) {
  const zone =
    HYPHENATION_ZONE_EMS[isJustified(format) ? 'justified' : 'ragged'] *
    piece.fontSize;
  if (!findHyphens || maxWidth < zone) return null;
  const offsets = findHyphens(word.text);
  const hyphen = offsets.length > 0 && createHyphen(piece);
  if (!hyphen) return null;
  const glyphCount = countFittingGlyphs(
    piece,
    maxWidth - hyphen.width,
    (length) => offsets.includes(word.length - piece.length + length),
  );
  return glyphCount > 0 ? {glyphCount, hyphen} : null;
}

/** Ends a line whose `piece`, at `index` of the paragraph, is wider than the remaining `maxWidth`. */
function breakAtOverflow(
  shaped,
  start,
  {pieces, piece, index, breakIndex, maxWidth, dividesWords},
) {
  const endInsidePiece = (glyphCount, ...suffix) => ({
    pieces: [...pieces, slicePiece(piece, 0, glyphCount), ...suffix],
    end: {
      pieceIndex: index,
      glyphIndex:
        shaped.pieces[index].glyphs.length - piece.glyphs.length + glyphCount,
    },
  });
  const hyphenation = findHyphenation(shaped, {
    word: shaped.pieces[index],
    piece,
    maxWidth,
  });
  if (hyphenation)
    return endInsidePiece(hyphenation.glyphCount, hyphenation.hyphen);
  if (breakIndex > start.pieceIndex) {
    const linePieces = pieces.slice(0, breakIndex - start.pieceIndex);
    const last = linePieces[linePieces.length - 1];
    const hyphen = last.text.endsWith(SOFT_HYPHEN) && createHyphen(last);
    if (hyphen) linePieces.push(hyphen);
    return {pieces: linePieces, end: {pieceIndex: breakIndex, glyphIndex: 0}};
  }
  if (!dividesWords) return null;
  const glyphCount = countFittingGlyphs(piece, maxWidth, () => true);
  if (glyphCount > 0) return endInsidePiece(glyphCount);
  if (pieces.length > 0)
    return {pieces, end: {pieceIndex: index, glyphIndex: 0}};
  // A line holds at least one glyph, however narrow it is.
  if (piece.glyphs.length > 1) return endInsidePiece(1);
  const next = shaped.pieces[index + 1];
  const linePieces = next.kind === 'word' ? [piece] : [piece, next];
  return {
    pieces: linePieces,
    end: {pieceIndex: index + linePieces.length, glyphIndex: 0},
  };
}

/**
 * Returns the BrokenLine that starts at `start` and fits `width`. `indent` is its distance from the
 * column's edge, for tabs. Without `dividesWords`, it returns null if the first word does not fit.
 */
export function breakLine(shaped, start, {width, indent, dividesWords}) {
  const shrinkRatio = isJustified(shaped.format) ? SPACE_SHRINK_RATIO : 0;
  const pieces = [];
  let x = 0;
  let maxX = width + WIDTH_TOLERANCE;
  let breakIndex = start.pieceIndex;
  let followsBreak = false;
  for (let index = start.pieceIndex; ; index += 1) {
    let piece = shaped.pieces[index];
    if (piece.kind === 'word') {
      if (pieces.length === 0 && start.glyphIndex > 0)
        piece = slicePiece(piece, start.glyphIndex);
      if (followsBreak && !piece.isClosing) breakIndex = index;
      if (x + piece.width > maxX) {
        return breakAtOverflow(shaped, start, {
          pieces,
          piece,
          index,
          breakIndex,
          maxWidth: maxX - x,
          dividesWords,
        });
      }
    } else if (piece.kind === 'space') {
      maxX += piece.width * shrinkRatio;
    } else if (piece.kind === 'tab') {
      piece = sizeTab(shaped, index, indent + x);
      maxX = width + WIDTH_TOLERANCE;
    } else {
      pieces.push(piece);
      return {pieces, end: {pieceIndex: index + 1, glyphIndex: 0}};
    }
    pieces.push(piece);
    x += piece.width;
    followsBreak = piece.breaksAfter;
  }
}
