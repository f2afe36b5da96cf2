const SHORTHAND_PATTERN =
  /^((?:(?:[a-z-]+|\d00)\s+){0,4}?)([\d.]+[a-z%]+|(?:x{1,2}-)?(?:small|large)|medium)(?:\s*\/\s*[\w.%]+)?\s*(["'a-z-].*)$/i;

/** Returns the properties that the CSS `font` shorthand sets. An invalid value sets none. */
export function expandFontShorthand(value) {
  const [, keywords, size, family] = value.match(SHORTHAND_PATTERN) ?? [];
  if (!family) return {};
  const findKeyword = (pattern) => keywords.match(pattern)?.[0] ?? 'normal';
  return {
    'font-style': findKeyword(/italic|oblique/),
    'font-variant': findKeyword(/small-caps/),
    'font-weight': findKeyword(/bold(er)?|lighter|\d00/),
    'font-size': size,
    'font-family': family,
  };
}
