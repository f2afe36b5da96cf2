import {getParagraphIndex, getParagraphs} from '../../document';
import {clampNumber} from '../../geometry';
import {createRange} from '../../runtime';

/**
 * What the TextInput holds: the paragraphs of the selection and their neighbors, joined by newlines.
 * @typedef {{paragraphs: object[], text: string}} InputBuffer
 */

// Beyond this, the buffer holds only the paragraphs around both ends of the selection.
const MAX_PARAGRAPH_COUNT = 40;

/** `keptBuffer` is extended in place of being replaced, because new text interrupts autocorrect and an IME. */
export function createInputBuffer(story, range, keptBuffer = null) {
  const storyParagraphs = getParagraphs(story);
  const startIndex = getParagraphIndex(story, range.start.paragraphId);
  const endIndex = getParagraphIndex(story, range.end.paragraphId);
  const keptIndex = keptBuffer
    ? getParagraphIndex(story, keptBuffer.paragraphs[0].id)
    : startIndex;
  const keptCount = keptBuffer?.text.split('\n').length ?? 0;
  const indexes = createRange(
    Math.min(startIndex - 1, keptIndex),
    Math.max(endIndex + 2, keptIndex + keptCount),
  );
  const paragraphs = (
    indexes.length > MAX_PARAGRAPH_COUNT
      ? [...new Set([startIndex - 1, startIndex, endIndex, endIndex + 1])]
      : indexes
  )
    .map((index) => storyParagraphs[index])
    .filter(Boolean);
  return {paragraphs, text: paragraphs.map(({text}) => text).join('\n')};
}

function toTextPosition({paragraphs}, bufferOffset) {
  let index = 0;
  let offset = bufferOffset;
  while (
    index < paragraphs.length - 1 &&
    offset > paragraphs[index].text.length
  ) {
    offset -= paragraphs[index].text.length + 1;
    index += 1;
  }
  return {
    paragraphId: paragraphs[index].id,
    offset: Math.min(offset, paragraphs[index].text.length),
  };
}

/** Maps offsets in the buffer to a TextRange. Android reports a backward selection with `start` last. */
export function toTextRange(buffer, {start, end}) {
  return {
    start: toTextPosition(buffer, Math.min(start, end)),
    end: toTextPosition(buffer, Math.max(start, end)),
  };
}

export function toBufferSelection({paragraphs}, range) {
  const getOffset = ({paragraphId, offset}) =>
    paragraphs
      .slice(
        0,
        paragraphs.findIndex(({id}) => id === paragraphId),
      )
      .reduce((sum, {text}) => sum + text.length + 1, offset);
  return {start: getOffset(range.start), end: getOffset(range.end)};
}

/**
 * Returns the edit `{start, end, text}` that turns `previousText` into `text`. `selection`, from
 * before the edit, decides between equal edits, such as which letter of "ll" was deleted.
 */
export function findTextEdit(previousText, text, selection) {
  const growth = text.length - previousText.length;
  const createEdit = (start, end) => ({
    start,
    end,
    text: text.slice(start, end + growth),
  });
  const minLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < minLength &&
    previousText[prefixLength] === text[prefixLength]
  )
    prefixLength += 1;
  let suffixLength = 0;
  while (
    suffixLength < minLength &&
    previousText[previousText.length - 1 - suffixLength] ===
      text[text.length - 1 - suffixLength]
  )
    suffixLength += 1;

  const replacesSelection =
    prefixLength >= selection.start &&
    suffixLength >= previousText.length - selection.end &&
    selection.end + growth >= selection.start;
  if (replacesSelection) return createEdit(selection.start, selection.end);
  if (prefixLength + suffixLength < minLength)
    return createEdit(prefixLength, previousText.length - suffixLength);
  const deletedLength = Math.max(0, -growth);
  const start = clampNumber(
    selection.start - deletedLength,
    minLength - suffixLength,
    prefixLength,
  );
  return createEdit(start, start + deletedLength);
}
