import {getBaseState} from './drafts';
import {getRunAt, sliceRuns} from './text-runs';

/**
 * `offset` counts UTF-16 code units. In a range, `start` does not follow `end`.
 * @typedef {{paragraphId: string, offset: number}} TextPosition
 * @typedef {{start: TextPosition, end: TextPosition}} TextRange
 */

const sortedParagraphs = new WeakMap();

/** Edits append to the Map, so only the entries after its ascending prefix need sorting. */
function sortParagraphs(paragraphMap) {
  const prefix = [];
  const remainder = [];
  // This loop runs over a whole story for each keystroke, so it avoids callbacks.
  const entries = Array.from(paragraphMap.values());
  let maxOrder = -Infinity;
  for (let index = 0; index < entries.length; index += 1) {
    const paragraph = entries[index];
    if (paragraph.order > maxOrder) {
      maxOrder = paragraph.order;
      prefix.push(paragraph);
    } else {
      remainder.push(paragraph);
    }
  }
  if (remainder.length === 0) return prefix;
  remainder.sort((first, second) => second.order - first.order);
  const paragraphs = [];
  prefix.forEach((paragraph) => {
    while (
      remainder.length > 0 &&
      remainder[remainder.length - 1].order <= paragraph.order
    )
      paragraphs.push(remainder.pop());
    paragraphs.push(paragraph);
  });
  return paragraphs;
}

/** Returns the paragraphs of a story in reading order. */
export function getParagraphs(story) {
  const {paragraphs} = getBaseState(story);
  if (sortedParagraphs.get(paragraphs)?.length !== paragraphs.size) {
    sortedParagraphs.set(paragraphs, sortParagraphs(paragraphs));
  }
  return sortedParagraphs.get(paragraphs);
}

export function getParagraphIndex(story, paragraphId) {
  return getParagraphs(story).indexOf(
    getBaseState(story).paragraphs.get(paragraphId),
  );
}

export function getStoryText(story) {
  return getParagraphs(story)
    .map(({text}) => text)
    .join('\n');
}

export function getStoryRange(story) {
  const paragraphs = getParagraphs(story);
  const last = paragraphs[paragraphs.length - 1];
  return {
    start: {paragraphId: paragraphs[0].id, offset: 0},
    end: {paragraphId: last.id, offset: last.text.length},
  };
}

/** Returns a negative number if `first` precedes `second`, and 0 if they are equal. */
export function comparePositions({paragraphs}, first, second) {
  return (
    paragraphs.get(first.paragraphId).order -
      paragraphs.get(second.paragraphId).order || first.offset - second.offset
  );
}

export function isRangeEmpty({start, end}) {
  return start.paragraphId === end.paragraphId && start.offset === end.offset;
}

/** Returns `{paragraph, start, end}` for each paragraph that `range` touches. */
export function getRangeParts(story, {start, end}) {
  return getParagraphs(story)
    .slice(
      getParagraphIndex(story, start.paragraphId),
      getParagraphIndex(story, end.paragraphId) + 1,
    )
    .map((paragraph) => ({
      paragraph,
      start: paragraph.id === start.paragraphId ? start.offset : 0,
      end:
        paragraph.id === end.paragraphId ? end.offset : paragraph.text.length,
    }));
}

/** Returns the paragraphs of `range`, with the first and last cut to it. */
export function sliceParagraphs(story, range) {
  return getRangeParts(story, range).map(({paragraph, start, end}) => ({
    ...paragraph,
    text: paragraph.text.slice(start, end),
    runs:
      end > start
        ? sliceRuns(paragraph.runs, start, end)
        : [{...getRunAt(paragraph, start), length: 0}],
  }));
}

export function getFrameStory(document, frameId) {
  const {layers, stories} = getBaseState(document);
  return stories.get(layers.get(frameId).params.storyId);
}

/** Returns whether a frame still shows the pixels or glyphs that it was imported with. */
export function hasImportedAppearance({params, payload}) {
  return Boolean(params.fallbackAssetId || payload?.importedGlyphRuns);
}
