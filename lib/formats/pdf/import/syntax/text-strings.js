import {PdfString} from '@libpdf/core';

import {MAX_NAME_LENGTH, normalizeStoryText} from '../../../../document';

/** Returns `text` without control codes and line breaks. */
export function cleanText(text) {
  return normalizeStoryText(text).replace(/[\t\n\u2028]/g, ' ');
}

/** Returns the text of a PDF string, or undefined for another value. */
export function decodeText(value) {
  return value instanceof Uint8Array
    ? cleanText(new PdfString(value).asString())
    : undefined;
}

export function decodeLayerName(value) {
  return decodeText(value)?.trim().slice(0, MAX_NAME_LENGTH) || 'Layer';
}
