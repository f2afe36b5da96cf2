export const WEIGHT_NAMES = {
  100: 'Thin',
  200: 'Extra Light',
  300: 'Light',
  400: 'Regular',
  500: 'Medium',
  600: 'Semi Bold',
  700: 'Bold',
  800: 'Extra Bold',
  900: 'Black',
};

const WEIGHT_PATTERNS = [
  [/thin|hairline/, 100],
  [/(extra|ultra)light/, 200],
  [/light/, 300],
  [/medium/, 500],
  [/semibold|demi/, 600],
  [/(extra|ultra)bold/, 800],
  [/black|heavy/, 900],
  [/bold/, 700],
];

/** Returns the form in which font names are compared. */
export function normalizeFontName(name) {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** Parses a style name such as "Semibold Italic" to `{fontWeight, isItalic}`. */
export function parseFontStyleName(styleName) {
  const name = normalizeFontName(styleName);
  return {
    fontWeight:
      WEIGHT_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 400,
    isItalic: /ital|oblique|it$/.test(name),
  };
}

/** Guesses the font properties of a format from a name such as "ABCDEF+MinionPro-BoldIt". */
export function parsePostscriptName(name) {
  const postscriptName = name.replace(/^[A-Z]{6}\+/, '');
  const [compactFamily, ...styleParts] = postscriptName.split(/[-,]/);
  return {
    fontFamily: compactFamily
      .replace(/(PS)?(MT)?$/, '')
      .replace(/([a-z])([A-Z\d])/g, '$1 $2'),
    postscriptName,
    ...parseFontStyleName(styleParts.join('')),
  };
}
