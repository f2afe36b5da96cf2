import {getBOMEncoding} from '@exodus/bytes/encoding-lite.js';

import {normalizeStoryText} from '../../document';
import {UserError, formatByteSize, hasSignature} from '../../runtime';
import {isZipArchive, openZipArchive} from '../common/zip-reader';
import {readDocx} from './read-docx';

/**
 * A paragraph of a placed file. `headingLevel` is 0 for body text.
 * @typedef {{spans: {text: string, format?: object}[], format: object, headingLevel: number}} PlacedParagraph
 */

// This is several times the text of 500 pages.
const MAX_TEXT_BYTE_SIZE = 16 * 1024 ** 2;
const MAX_DOCX_BYTE_SIZE = 500 * 1024 ** 2;
// RTF, PDF, and the container of .doc files and of .docx files with a password.
const OTHER_SIGNATURES = ['{\\rtf', '%PDF', '\xd0\xcf\x11\xe0'];
const OTHER_FORMAT_MESSAGE =
  'This is not a .txt or .docx file. Save it as one of these, without a password, and try again.';

export function assertTextFileSize(byteSize, maxByteSize = MAX_DOCX_BYTE_SIZE) {
  if (byteSize > maxByteSize) {
    throw new UserError(
      `This file is ${formatByteSize(byteSize)}. The limit is ${formatByteSize(maxByteSize)}.`,
    );
  }
}

function decodeText(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw new UserError(
      'This file is not UTF-8 text. Save it as UTF-8 text or as .docx, and try again.',
    );
  }
}

async function readPlainText(reader) {
  assertTextFileSize(reader.byteSize, MAX_TEXT_BYTE_SIZE);
  const text = decodeText(await reader.readAll());
  if (text.includes('\0'))
    throw new UserError(
      'This file holds null characters, so it is not plain text. Save it as UTF-8 text or as .docx, and try again.',
    );
  const paragraphs = normalizeStoryText(text)
    .split('\n')
    .map((line) => ({
      spans: [{text: line.trimEnd()}],
      format: {},
      headingLevel: 0,
    }));
  return {paragraphs, notes: []};
}

/**
 * Resolves to the PlacedParagraphs of a .txt or .docx file, without blank ones at either end, and
 * `notes` for the user on what was left out.
 */
export async function readTextFile(reader, {signal} = {}) {
  const header = await reader.readRange(0, 8);
  if (OTHER_SIGNATURES.some((signature) => hasSignature(header, signature)))
    throw new UserError(OTHER_FORMAT_MESSAGE);
  const {paragraphs, notes} = isZipArchive(header)
    ? await readDocx(await openZipArchive(reader, {signal}), signal)
    : await readPlainText(reader);
  const hasText = paragraphs.map(({spans}) =>
    spans.some(({text}) => text !== ''),
  );
  if (!hasText.includes(true)) throw new UserError('This file has no text.');
  return {
    paragraphs: paragraphs.slice(
      hasText.indexOf(true),
      hasText.lastIndexOf(true) + 1,
    ),
    notes,
  };
}
