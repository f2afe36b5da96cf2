import {createId} from '../runtime';
import {appendLayer, createLayer} from './schema';
import {mergeRuns} from './text-runs';

// docs/text-engine.md describes every field.

/** Ends a line without ending its paragraph. */
export const LINE_BREAK = '\u2028';
/** A Unicode noncharacter that is shown as the number of its page. */
export const PAGE_NUMBER_FIELD = '\ufdd0';

/** Keeps the `placeholderSize` of its format free in a line, for an object that was anchored there. */
export const OBJECT_PLACEHOLDER = '\ufffc';

/** Returns typed, pasted or placed text with `\n` between paragraphs, and no other control code than tab. */
export function normalizeStoryText(text) {
  return text
    .replace(/\r+\n|[\r\f\u0085\u2029]/g, '\n')
    .replace(/\v/g, LINE_BREAK)
    .replace(/[^\t\n -~\u00a0-\ufefe\uff00-\ufffd]/g, '')
    .normalize('NFC');
}

/** Takes plain `text`, or `spans` of `{text, styleId, format}`. Neither contains a newline. */
export function createParagraph({
  text = '',
  spans = [{text}],
  styleId = null,
  format = {},
} = {}) {
  const runs = (spans.length > 0 ? spans : [{text: ''}]).map((span) => ({
    length: span.text.length,
    styleId: span.styleId ?? null,
    format: span.format ?? {},
  }));
  return {
    id: createId(),
    order: 0,
    text: spans.map((span) => span.text).join(''),
    styleId,
    format,
    runs: mergeRuns(runs),
  };
}

/** `paragraphs` is an array in reading order. A story always has at least one paragraph. */
export function createStory({paragraphs = [], id = createId()} = {}) {
  const content = paragraphs.length > 0 ? paragraphs : [createParagraph()];
  return {
    id,
    frameIds: [],
    paragraphs: new Map(
      content.map((paragraph, order) => [paragraph.id, {...paragraph, order}]),
    ),
  };
}

/** Returns a paragraph style or a character style. */
export function createTextStyle({
  name,
  basedOnId = null,
  format = {},
  id = createId(),
}) {
  return {id, name, basedOnId, format};
}

export function createTextLayer({
  storyId,
  sizing = 'fixed',
  width = 0,
  height = 0,
  columnCount = 1,
  columnGutter = 0,
  insets = {top: 0, right: 0, bottom: 0, left: 0},
  verticalAlignment = 'top',
  ignoresWrap = false,
  path = null,
  fallbackAssetId = null,
  fallbackTransform = null,
  importedGlyphRuns = null,
  ...fields
}) {
  return createLayer({
    type: 'text',
    name: 'Text',
    params: {
      storyId,
      sizing,
      width,
      height,
      columnCount,
      columnGutter,
      insets,
      verticalAlignment,
      ignoresWrap,
      path,
      fallbackAssetId,
      fallbackTransform,
    },
    payload: importedGlyphRuns && {importedGlyphRuns},
    ...fields,
  });
}

/** Returns the `textWrap` of a layer of any type. */
export function createTextWrap({mode = 'bounds', offset = 0} = {}) {
  return {mode, offset};
}

/**
 * Adds the next frame of `story`, and the story itself, to a document that is under construction.
 * `fields` are those of createTextLayer. Returns the layer.
 */
export function appendTextFrame(document, story, fields) {
  const layer = appendLayer(
    document,
    createTextLayer({...fields, storyId: story.id}),
  );
  story.frameIds.push(layer.id);
  document.stories.set(story.id, story);
  return layer;
}
