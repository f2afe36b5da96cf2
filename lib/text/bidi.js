import createBidi from 'bidi-js';

const RTL_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdcf\ufdf0-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]/;

let bidi = null;

/** Returns `{isRtl, levels}` of a paragraph. `levels` is null if all of it runs left to right. */
export function getEmbeddingLevels(text, direction) {
  if (text === '' || (direction !== 'rtl' && !RTL_PATTERN.test(text))) {
    return {isRtl: direction === 'rtl', levels: null};
  }
  bidi ??= createBidi();
  const {levels, paragraphs} = bidi.getEmbeddingLevels(text, direction);
  return {isRtl: paragraphs[0].level % 2 === 1, levels};
}

/** Swaps paired characters, such as parentheses, for display in right-to-left text. */
export function mirrorText(text) {
  return Array.from(
    text,
    (character) => bidi.getMirroredCharacter(character) ?? character,
  ).join('');
}

/** Returns `items`, which have a `level`, from left to right. This is rule L2 of UAX #9. */
export function sortVisually(items) {
  const maxLevel = items.reduce((max, {level}) => Math.max(max, level), 0);
  const sortedItems = items.slice();
  for (let level = maxLevel; level > 0; level -= 1) {
    let start = 0;
    for (let end = 0; end <= sortedItems.length; end += 1) {
      if (end === sortedItems.length || sortedItems[end].level < level) {
        sortedItems.splice(
          start,
          end - start,
          ...sortedItems.slice(start, end).reverse(),
        );
        start = end + 1;
      }
    }
  }
  return sortedItems;
}
