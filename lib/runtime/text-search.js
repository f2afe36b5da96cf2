function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns a predicate for text that contains `query`, ignoring case and accents. */
export function createTextMatcher(query) {
  const normalizedQuery = normalizeText(query);
  return (text) => normalizeText(text).includes(normalizedQuery);
}
