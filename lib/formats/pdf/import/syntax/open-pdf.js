import {PDF} from '@libpdf/core';

import {
  CorruptFileError,
  UserError,
  hasSignature,
  runTask,
} from '../../../../runtime';
import {ERROR_MESSAGES} from '../messages';
import {readCatalog} from './objects';
import {MAX_STREAM_BYTE_SIZE, assertStreamSize, inflateBytes} from './streams';

const MAX_DEFLATE_RATIO = 1032;

/** Returns the offset of the ASCII `text` in `bytes`, or -1. */
function findText(bytes, text, start = 0) {
  const [firstByte, secondByte] = [text.charCodeAt(0), text.charCodeAt(1)];
  let offset = bytes.indexOf(firstByte, start);
  while (
    offset >= 0 &&
    !(bytes[offset + 1] === secondByte && hasSignature(bytes, text, offset))
  )
    offset = bytes.indexOf(firstByte, offset + 1);
  return offset;
}

/** The parser inflates streams of `type` without a limit, so this task measures the large ones first. */
function* assertStructureStreamSizes(bytes, type) {
  for (let offset = findText(bytes, type); offset >= 0;) {
    const keywordOffset = findText(bytes, 'stream', offset);
    const end = findText(bytes, 'endstream', offset);
    if (end < 0) return;
    const data = bytes.subarray(
      bytes.indexOf('\n'.charCodeAt(0), keywordOffset) + 1,
      end,
    );
    if (data.length * MAX_DEFLATE_RATIO > MAX_STREAM_BYTE_SIZE)
      assertStreamSize(
        (yield* inflateBytes(data, MAX_STREAM_BYTE_SIZE + 1)).byteSize,
      );
    offset = findText(bytes, type, end);
    yield;
  }
}

/**
 * In an updated file, Prev can point at the spaces before a cross-reference stream, which
 * the parser does not skip. This turns them into leading zeros of its object number, in place.
 */
function padCrossReferenceNumbers(bytes) {
  const readText = (offset) =>
    String.fromCharCode(...bytes.subarray(offset, offset + 128));
  for (
    let offset = findText(bytes, 'Prev');
    offset >= 0;
    offset = findText(bytes, 'Prev', offset + 1)
  ) {
    const target = Number(readText(offset).match(/^Prev\s+(\d+)\s*[/>]/)?.[1]);
    const spaces =
      target > 0 && readText(target).match(/^\s+(?=\d+ \d+ obj)/)?.[0];
    if (spaces) bytes.fill('0'.charCodeAt(0), target, target + spaces.length);
  }
}

/** Resolves to the parsed file, or to null if `password` does not open it. */
async function parseWithPassword(bytes, password) {
  try {
    const pdf = await PDF.load(bytes, {credentials: password});
    return pdf.isAuthenticated ? pdf : null;
  } catch (error) {
    // A catalog in an encrypted object stream cannot be found without the password.
    if (findText(bytes, '/Encrypt') >= 0) return null;
    throw new CorruptFileError(error.message);
  }
}

/** Resolves to the catalog of a PDF. It asks for the password until one opens the file. */
export async function openPdf(bytes, {options, askQuestion, signal}) {
  await runTask(assertStructureStreamSizes(bytes, 'ObjStm'), signal);
  await runTask(assertStructureStreamSizes(bytes, 'XRef'), signal);
  padCrossReferenceNumbers(bytes);
  let {password} = options;
  for (;;) {
    const pdf = await parseWithPassword(bytes, password);
    if (pdf) return readCatalog(pdf);
    if (findText(bytes, 'Adobe.PubSec') >= 0)
      throw new UserError(ERROR_MESSAGES.certificate);
    const isRetry = password !== undefined;
    if (!askQuestion)
      throw new UserError(
        isRetry ? ERROR_MESSAGES.wrongPassword : ERROR_MESSAGES.passwordNeeded,
      );
    password = await askQuestion({type: 'password', isRetry});
  }
}
