import {
  createStory,
  createTextLayer,
  deriveTextLayerName,
  normalizeStoryText,
} from '../../../document';
import {reverseSubpath} from '../../../geometry';
import {getTextPathLength} from '../../../text';
import {MESSAGES} from '../messages';
import {CHARACTERS, getStyleAttributes} from '../publication';
import {clampColumnCount, scaleSides} from './pages';

/**
 * A story of the document with its frames. fillStories gives it its text once all frames exist.
 * @typedef {object} Thread
 * @property {object} story
 * @property {{layer: object, scope: Scope, threadIndex: number}[]} frames
 * @property {Run[]} [runs] Its text in the file.
 * @property {{paragraphs: object[], anchors: Anchor[]}} [content] Its text, if that is converted already.
 * @property {boolean} [isCopy]
 */

const NAME_LENGTH = 32;
const STROKE_INSET_RATIOS = {center: 0.5, inside: 1, outside: 0};
// Typical heights in ems. The first baseline of a frame is one ascent below its top.
const LETTER_HEIGHTS = {
  AscentOffset: 0.72,
  CapHeight: 0.68,
  XHeight: 0.48,
  EmboxHeight: 0.88,
  FixedHeight: 0,
};
const EMPTY_STORY = {runs: [], isVertical: false};

export const VERTICAL_ALIGNMENTS = {
  CenterAlign: 'center',
  BottomAlign: 'bottom',
};

function createThreadMap() {
  return new Map();
}

/** Returns every Thread, in a Map that grows while the objects in stories are placed. */
export function getThreads(conversion) {
  return conversion.getResource(createThreadMap);
}

function getSourceStory({publication}, storyId) {
  return publication.stories.get(storyId) ?? EMPTY_STORY;
}

export function hasInlines(conversion, storyId) {
  return getSourceStory(conversion, storyId).runs.some(({inline}) => inline);
}

/** Returns the first words of some text, as the name of its layer. */
function createTextName(runs) {
  const start = runs
    .slice(0, NAME_LENGTH)
    .map(({text}) => text.slice(0, 2 * NAME_LENGTH))
    .join('');
  return deriveTextLayerName(
    normalizeStoryText(start.replaceAll(CHARACTERS.pageNumber, '#')),
  );
}

export function getStoryName(conversion, storyId) {
  return createTextName(getSourceStory(conversion, storyId).runs);
}

function addThreadFrame(
  conversion,
  thread,
  {threadIndex = 0, ...fields},
  scope,
) {
  const {story, frames} = thread;
  const layer = conversion.addLayer(
    scope,
    createTextLayer({...fields, storyId: story.id}),
  );
  frames.push({layer, scope, threadIndex});
  story.frameIds.push(layer.id);
  conversion.document.stories.set(story.id, story);
  return layer;
}

/** Adds the only frame of text that is converted already, as that of a cell or footnote is. */
export function addContentFrame(conversion, content, fields, scope) {
  const thread = {story: createStory(), frames: [], content};
  getThreads(conversion).set(thread.story.id, thread);
  return addThreadFrame(
    conversion,
    thread,
    {
      name: createTextName(
        content.paragraphs.map(({text}) => ({text: `${text} `})),
      ),
      ...fields,
    },
    scope,
  );
}

function addStoryFrame(conversion, {storyId, threadIndex}, fields, scope) {
  const threads = getThreads(conversion);
  const {runs, isVertical} = getSourceStory(conversion, storyId);
  const key = `${scope.copyId}/${storyId}`;
  if (!threads.has(key))
    threads.set(key, {
      story: createStory(),
      frames: [],
      runs,
      name: createTextName(runs),
      isCopy: scope.copyId !== '',
    });
  const thread = threads.get(key);
  const layer = addThreadFrame(
    conversion,
    thread,
    {...fields, name: thread.name, threadIndex},
    scope,
  );
  if (isVertical) conversion.addReportEntry(MESSAGES.verticalText, layer.id);
  return layer;
}

/** Returns how far the first line moves down, in points, for a setting other than the ascent. */
function getFirstBaselineShift(
  conversion,
  {attributes: {FirstBaselineOffset = 'AscentOffset'}, textFrame},
) {
  const [run] = getSourceStory(conversion, textFrame.storyId).runs;
  if (!run || FirstBaselineOffset === 'AscentOffset') return 0;
  const {styles} = conversion.publication;
  const {
    PointSize = 12,
    Leading = -1,
    AutoLeading = 120,
  } = {
    ...getStyleAttributes(styles.paragraph, run.paragraphStyleId),
    ...run.paragraphAttributes,
    ...getStyleAttributes(styles.character, run.characterStyleId),
    ...run.attributes,
  };
  const leading = Leading < 0 ? (PointSize * AutoLeading) / 100 : Leading;
  const offset =
    FirstBaselineOffset in LETTER_HEIGHTS
      ? LETTER_HEIGHTS[FirstBaselineOffset] * PointSize
      : leading;
  return offset - LETTER_HEIGHTS.AscentOffset * PointSize;
}

/** Text keeps clear of the part of the stroke that is inside the frame. */
function getInsets(conversion, item, stroke) {
  const {scale} = conversion;
  const [top = 0, left = top, bottom = top, right = top] =
    item.attributes.InsetSpacing ?? [];
  const strokeInset = stroke
    ? (stroke.width / scale) * STROKE_INSET_RATIOS[stroke.alignment]
    : 0;
  return scaleSides(
    {
      top: top + strokeInset + getFirstBaselineShift(conversion, item),
      right: right + strokeInset,
      bottom: bottom + strokeInset,
      left: left + strokeInset,
    },
    scale,
  );
}

export function addItemTextFrame(conversion, item, {outline, stroke}, scope) {
  const {
    TextColumnCount,
    TextColumnGutter = 12,
    VerticalJustification,
    IgnoreWrap = false,
  } = item.attributes;
  const fields = {
    width: outline.width,
    height: outline.height,
    insets: getInsets(conversion, item, stroke),
    columnCount: clampColumnCount(TextColumnCount),
    columnGutter: TextColumnGutter * conversion.scale,
    verticalAlignment: VERTICAL_ALIGNMENTS[VerticalJustification] ?? 'top',
    ignoresWrap: IgnoreWrap,
  };
  const growsWithText =
    item.attributes.AutoSizingType?.startsWith('Height') &&
    fields.columnCount === 1 &&
    fields.verticalAlignment === 'top';
  const layer = addStoryFrame(
    conversion,
    item.textFrame,
    {...fields, sizing: growsWithText ? 'autoHeight' : 'fixed'},
    scope,
  );
  if (!outline.isRectangle)
    conversion.addReportEntry(MESSAGES.frameShape, layer.id);
  return layer;
}

export function addTextPath(
  conversion,
  textPath,
  {subpaths: [subpath]},
  scope,
) {
  const {start, end, isFlipped} = textPath;
  const {scale} = conversion;
  const path = isFlipped
    ? {
        subpath: reverseSubpath(subpath),
        startOffset: Math.max(0, getTextPathLength(subpath) - end * scale),
      }
    : {subpath, startOffset: start * scale};
  return addStoryFrame(conversion, textPath, {path}, scope);
}
