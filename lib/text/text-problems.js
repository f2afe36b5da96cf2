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
