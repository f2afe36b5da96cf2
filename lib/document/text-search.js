import {locatePage} from './spreads';
import {getParagraphs} from './stories';

const WORD_CHARACTER_PATTERN =
  /[^\s!-/:-@[-^`{-~\u00a1-\u00ac\u00ae-\u00bf\u060c\u061f\u2010-\u205e\u3001-\u3003]/;
const APOSTROPHE_PATTERN = /['’]/;

function isInWord(text, index) {
  const isWordCharacter = (offset) =>
    WORD_CHARACTER_PATTERN.test(text.charAt(index + offset));
  return (
    isWordCharacter(0) ||
    (APOSTROPHE_PATTERN.test(text.charAt(index)) &&
      isWordCharacter(-1) &&
      isWordCharacter(1))
  );
}

function createParagraphRange(
  {id: paragraphId, text},
  start = 0,
  end = text.length,
) {
  return {start: {paragraphId, offset: start}, end: {paragraphId, offset: end}};
}

/** Returns the TextRange of the word at a TextPosition. It is empty if no word touches the position. */
export function getWordRange(story, {paragraphId, offset}) {
  const paragraph = story.paragraphs.get(paragraphId);
  let start = offset;
  let end = offset;
  while (isInWord(paragraph.text, start - 1)) start -= 1;
  while (isInWord(paragraph.text, end)) end += 1;
  return createParagraphRange(paragraph, start, end);
}

/** Straight and curly quotes match each other, as do all kinds of spaces. */
function createSearchPattern(query, matchesCase) {
  const source = query
    .normalize('NFC')
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')
    .replace(/[ \u00a0]/g, '[ \u00a0\u202f]');
  return new RegExp(source, matchesCase ? 'g' : 'gi');
}

/** Returns `{storyId, range}` for each occurrence of `query`, in the order of the pages. */
export function findTextMatches(
  document,
  {query, matchesCase = false, matchesWholeWords = false},
) {
  if (query === '') return [];
  const pattern = createSearchPattern(query, matchesCase);
  const getPageIndex = ({frameIds}) =>
    locatePage(document, document.layers.get(frameIds[0]).pageId).pageIndex;
  const findRanges = (paragraph) =>
    [...paragraph.text.matchAll(pattern)]
      .map((match) =>
        createParagraphRange(
          paragraph,
          match.index,
          match.index + match[0].length,
        ),
      )
      .filter(
        ({start, end}) =>
          !matchesWholeWords ||
          !(
            isInWord(paragraph.text, start.offset - 1) ||
            isInWord(paragraph.text, end.offset)
          ),
      );
  return [...document.stories.values()]
    .sort((first, second) => getPageIndex(first) - getPageIndex(second))
    .flatMap((story) =>
      getParagraphs(story)
        .flatMap(findRanges)
        .map((range) => ({storyId: story.id, range})),
    );
}
