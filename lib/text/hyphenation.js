import createHyphenator from 'hyphen';

export const SOFT_HYPHEN = '\u00ad';

export const HYPHENATION_LANGUAGES = {
  'en-US': {
    label: 'English (US)',
    loadPatterns: () => import('hyphen/patterns/en-us.js'),
  },
  'en-GB': {
    label: 'English (UK)',
    loadPatterns: () => import('hyphen/patterns/en-gb.js'),
  },
  nl: {label: 'Dutch', loadPatterns: () => import('hyphen/patterns/nl.js')},
  fr: {label: 'French', loadPatterns: () => import('hyphen/patterns/fr.js')},
  de: {
    label: 'German',
    loadPatterns: () => import('hyphen/patterns/de-1996.js'),
  },
  it: {label: 'Italian', loadPatterns: () => import('hyphen/patterns/it.js')},
  pt: {
    label: 'Portuguese',
    loadPatterns: () => import('hyphen/patterns/pt.js'),
  },
  es: {label: 'Spanish', loadPatterns: () => import('hyphen/patterns/es.js')},
};

const hyphenators = new Map();

async function importHyphenator(language) {
  const patterns = await HYPHENATION_LANGUAGES[language].loadPatterns();
  const insertHyphens = createHyphenator(patterns.default, {
    html: false,
    hyphenChar: SOFT_HYPHEN,
  });
  hyphenators.set(language, (word) => {
    let offset = 0;
    return insertHyphens(word)
      .split(SOFT_HYPHEN)
      .slice(0, -1)
      .map((syllable) => {
        offset += syllable.length;
        return offset;
      });
  });
}

/** A task that returns a function from a word to its hyphenation offsets, or null for no language. */
export function* loadHyphenator(language) {
  if (!HYPHENATION_LANGUAGES[language]) return null;
  if (!hyphenators.has(language)) yield importHyphenator(language);
  return hyphenators.get(language);
}
