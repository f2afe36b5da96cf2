import {listFontFormats} from '../document';
import {findFontFace, listFontFaces} from './fonts/font-faces';

const MISSING_GLYPH_ID = 0;

const problemsByLayout = new WeakMap();

// All occurrences of a word share one piece, so most have been checked before.
const checkedPieces = new WeakMap();

function hasProblem(piece) {
  if (piece.kind !== 'word') return false;
  let result = checkedPieces.get(piece);
  if (result === undefined) {
    const {style, font, glyphs} = piece;
    result =
      Boolean(style.isSubstitute) ||
      font !== style.font ||
      glyphs.some(({id}) => id === MISSING_GLYPH_ID);
    checkedPieces.set(piece, result);
  }
  return result;
}

function findProblems({lines}) {
  const missingFonts = new Set();
  const substitutedCharacters = new Set();
  const missingCharacters = new Set();
  new Set(lines.flatMap(({pieces}) => pieces.filter(hasProblem))).forEach(
    ({style, font, glyphs}) => {
      if (style.isSubstitute) missingFonts.add(style.format.fontFamily);
      glyphs.forEach(({id, text, advance}) => {
        if (id === MISSING_GLYPH_ID) missingCharacters.add(text);
        else if (font !== style.font && advance > 0)
          substitutedCharacters.add(text);
      });
    },
  );
  return {
    missingFonts: [...missingFonts],
    substitutedCharacters: [...substitutedCharacters],
    missingCharacters: [...missingCharacters],
  };
}

/**
 * Returns what a FrameLayout could not set as specified: the families in `missingFonts`, the
 * `substitutedCharacters` that came from a fallback font, and the `missingCharacters` that no font has.
 */
export function getFontProblems(layout) {
  if (!problemsByLayout.has(layout))
    problemsByLayout.set(layout, findProblems(layout));
  return problemsByLayout.get(layout);
}

/** Returns `{fontFamily, substituteFamily, hasSameMetrics}` for each family that `document` names but lacks. */
export function listMissingFonts(document, services) {
  const faces = listFontFaces(document, services);
  const fonts = new Map();
  listFontFormats(document).forEach((format) => {
    const {fontFamily} = format;
    const {face, isSubstitute, hasSameMetrics} = findFontFace(
      faces,
      format,
      document.fontSubstitutes,
    );
    if (isSubstitute)
      fonts.set(fontFamily, {
        fontFamily,
        substituteFamily: face.family,
        hasSameMetrics,
      });
  });
  return [...fonts.values()];
}
