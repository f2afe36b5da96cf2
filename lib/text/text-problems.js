import {listFontFormats} from '../document';
import {findFontFace, listFontFaces} from './fonts/font-faces';

const MISSING_GLYPH_ID = 0;

const problemsByLayout = new WeakMap();

function findProblems({lines}) {
  const missingFonts = new Set();
  const substitutedCharacters = new Set();
  const missingCharacters = new Set();
  new Set(lines.flatMap(({pieces}) => pieces)).forEach(
    ({kind, style, font, glyphs}) => {
      if (kind !== 'word') return;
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
