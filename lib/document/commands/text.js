import {createId} from '../../runtime';
import {getBaseState} from '../drafts';
import {
  getParagraphIndex,
  getParagraphs,
  getRangeParts,
  hasImportedAppearance,
  isRangeEmpty,
} from '../stories';
import {getRunAt, mergeRuns, sliceRuns} from '../text-runs';
import {createParagraph} from '../text-schema';

const MIN_ORDER_GAP = 1e-9;

/** Makes the frames of a story show its text in place of imported pixels or glyphs. */
export function discardImportedAppearance(draft, {storyId}) {
  const {stories, layers} = getBaseState(draft);
  stories.get(storyId).frameIds.forEach((frameId) => {
    if (!hasImportedAppearance(layers.get(frameId))) return;
    const frame = draft.layers.get(frameId);
    Object.assign(frame.params, {
      fallbackAssetId: null,
      fallbackTransform: null,
    });
    frame.payload = null;
  });
}

function editParagraphs(draft, storyId) {
  discardImportedAppearance(draft, {storyId});
  return draft.stories.get(storyId).paragraphs;
}

/**
 * Returns the step for `count` orders after `startOrder` and before the paragraph at `nextIndex`.
 * If no gap is left, it spreads as few of the following paragraphs as it can.
 */
function allocateOrderStep(
  draftParagraphs,
  sortedParagraphs,
  {startOrder, nextIndex, count},
) {
  const getStep = (endIndex) =>
    endIndex < sortedParagraphs.length
      ? (sortedParagraphs[endIndex].order - startOrder) /
        (count + 1 + endIndex - nextIndex)
      : 1;
  if (getStep(nextIndex) >= MIN_ORDER_GAP) return getStep(nextIndex);
  let endIndex = nextIndex;
  while (getStep(endIndex) < Math.sqrt(MIN_ORDER_GAP)) endIndex += 1;
  const step = getStep(endIndex);
  sortedParagraphs.slice(nextIndex, endIndex).forEach(({id}, index) => {
    draftParagraphs.get(id).order = startOrder + step * (count + 1 + index);
  });
  return step;
}

/**
 * Replaces `range` with `paragraphs`. The first joins the text before the range, and the last joins
 * the text after it. Returns the position after the insertion.
 */
export function replaceParagraphs(draft, {storyId, range, paragraphs}) {
  const story = getBaseState(draft).stories.get(storyId);
  const draftParagraphs = editParagraphs(draft, storyId);
  const first = story.paragraphs.get(range.start.paragraphId);
  const last = story.paragraphs.get(range.end.paragraphId);
  const inserted = paragraphs.map((paragraph, index) => ({
    ...paragraph,
    id: index === 0 ? first.id : createId(),
  }));

  const head = inserted[0];
  if (range.start.offset > 0)
    Object.assign(head, {styleId: first.styleId, format: first.format});
  head.text = first.text.slice(0, range.start.offset) + head.text;
  head.runs = mergeRuns([
    ...sliceRuns(first.runs, 0, range.start.offset),
    ...head.runs,
  ]);
  const tail = inserted[inserted.length - 1];
  const endPosition = {paragraphId: tail.id, offset: tail.text.length};
  tail.text += last.text.slice(range.end.offset);
  tail.runs = mergeRuns([
    ...tail.runs,
    ...sliceRuns(last.runs, range.end.offset),
  ]);

  getRangeParts(story, range)
    .slice(1)
    .forEach(({paragraph}) => draftParagraphs.delete(paragraph.id));
  const step =
    inserted.length === 1
      ? 0
      : allocateOrderStep(draftParagraphs, getParagraphs(story), {
          startOrder: first.order,
          nextIndex: getParagraphIndex(story, last.id) + 1,
          count: inserted.length - 1,
        });
  inserted.forEach((paragraph, index) =>
    draftParagraphs.set(paragraph.id, {
      ...paragraph,
      order: first.order + step * index,
    }),
  );
  return endPosition;
}

/** Returns the run whose formatting typed text takes when it replaces `range`. */
export function getInsertionRun(story, range) {
  const {paragraphId, offset} = range.start;
  return getRunAt(
    story.paragraphs.get(paragraphId),
    isRangeEmpty(range) ? offset - 1 : offset,
  );
}

/**
 * Replaces `range` with plain `text`, in which a newline starts a paragraph. It takes the formatting
 * at the range, overridden by `format`. Returns the position after the insertion.
 */
export function replaceText(draft, {storyId, range, text, format}) {
  const story = getBaseState(draft).stories.get(storyId);
  const paragraph = story.paragraphs.get(range.start.paragraphId);
  const run = getInsertionRun(story, range);
  const runFormat = format ? {...run.format, ...format} : run.format;
  const paragraphs = text.split('\n').map((line) =>
    createParagraph({
      styleId: paragraph.styleId,
      format: paragraph.format,
      spans: [{text: line, styleId: run.styleId, format: runFormat}],
    }),
  );
  return replaceParagraphs(draft, {storyId, range, paragraphs});
}

/** Replaces each of `matches`, `{storyId, range}` inside one paragraph and in reading order, with `text`. */
export function replaceMatches(draft, {matches, text}) {
  const {stories} = getBaseState(draft);
  const edits = new Map();
  [...matches].reverse().forEach(({storyId, range: {start, end}}) => {
    const original = stories.get(storyId).paragraphs.get(start.paragraphId);
    const paragraph = edits.get(original)?.paragraph ?? original;
    edits.set(original, {
      storyId,
      paragraph: {
        ...paragraph,
        text:
          paragraph.text.slice(0, start.offset) +
          text +
          paragraph.text.slice(end.offset),
        runs: mergeRuns([
          ...sliceRuns(paragraph.runs, 0, start.offset),
          {...getRunAt(paragraph, start.offset), length: text.length},
          ...sliceRuns(paragraph.runs, end.offset),
        ]),
      },
    });
  });
  new Set(matches.map(({storyId}) => storyId)).forEach((storyId) =>
    discardImportedAppearance(draft, {storyId}),
  );
  edits.forEach(({storyId, paragraph}) =>
    draft.stories.get(storyId).paragraphs.set(paragraph.id, paragraph),
  );
}

/** Replaces each paragraph that `range` touches with `update({paragraph, start, end})`. */
function updateRangeParts(draft, {storyId, range}, update) {
  const draftParagraphs = editParagraphs(draft, storyId);
  getRangeParts(getBaseState(draft).stories.get(storyId), range).forEach(
    (part) => draftParagraphs.set(part.paragraph.id, update(part)),
  );
}

function updateRuns(draft, target, update) {
  updateRangeParts(draft, target, ({paragraph, start, end}) => {
    const {runs, text} = paragraph;
    const selectedRuns = text === '' ? runs : sliceRuns(runs, start, end);
    return {
      ...paragraph,
      runs: mergeRuns([
        ...sliceRuns(runs, 0, start),
        ...selectedRuns.map(update),
        ...sliceRuns(runs, end),
      ]),
    };
  });
}

function omitProperties(format, keys) {
  return Object.fromEntries(
    Object.entries(format).filter(([key]) => !keys.includes(key)),
  );
}

export function formatCharacters(draft, {format, ...target}) {
  updateRuns(draft, target, (run) => ({
    ...run,
    format: {...run.format, ...format},
  }));
}

/** Sets `format` on whole paragraphs, and removes the same properties from their runs. */
export function formatParagraphs(draft, {format, ...target}) {
  updateRangeParts(draft, target, ({paragraph}) => ({
    ...paragraph,
    format: {...paragraph.format, ...format},
    runs: mergeRuns(
      paragraph.runs.map((run) => ({
        ...run,
        format: omitProperties(run.format, Object.keys(format)),
      })),
    ),
  }));
}

/** Applies a character style, or none, in place of local formatting. */
export function applyCharacterStyle(draft, {styleId, ...target}) {
  updateRuns(draft, target, (run) => ({...run, styleId, format: {}}));
}

/** Local formatting is removed where it covers a whole paragraph, so that emphasized words remain. */
export function applyParagraphStyle(draft, {styleId, ...target}) {
  updateRangeParts(draft, target, ({paragraph}) => {
    const {runs} = paragraph;
    const sharedKeys = Object.keys(runs[0].format).filter((key) =>
      runs.every(
        ({format}) =>
          JSON.stringify(format[key]) === JSON.stringify(runs[0].format[key]),
      ),
    );
    return {
      ...paragraph,
      styleId,
      format: {},
      runs: mergeRuns(
        runs.map((run) => ({
          ...run,
          format: omitProperties(run.format, sharedKeys),
        })),
      ),
    };
  });
}
