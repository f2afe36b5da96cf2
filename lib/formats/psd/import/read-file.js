import {readPsd} from 'ag-psd';

import {
  MAX_PAGE_SIZE_PX,
  assertImageSize,
  assertLayerCount,
  assertNestingDepth,
} from '../../../document';
import {toRect} from '../../../geometry';
import {
  CorruptFileError,
  UserError,
  createDataView,
  createTimeSlicer,
  hasSignature,
} from '../../../runtime';
import {COLOR_MODES, HEADER_BYTE_SIZE, HEADER_OFFSETS} from '../records';
import {assertChannelComplete} from './channels';
import {MESSAGES} from './messages';
import {
  findLayerImage,
  findMaskImage,
  getCompositeImage,
} from './planar-images';

const CHUNK_BYTE_SIZE = 4 * 1024 ** 2;
// For the layer tree, patterns and color tables.
const STRUCTURE_BYTE_SIZE = 64 * 1024 ** 2;
const PARSER_OPTIONS = {
  useRawData: true,
  skipThumbnail: true,
  skipLinkedFilesData: true,
  // Only patterns are decoded while parsing.
  totalMemoryLimit: 256 * 1024 ** 2,
  log() {},
};
// The samples of a layer, their sRGB copy, the Skia image and its PNG exist at the same time.
const WORKING_BYTES_PER_PIXEL = 16;
const MODES_UNKNOWN_TO_PARSER = [
  COLOR_MODES.multichannel,
  COLOR_MODES.duotone,
  COLOR_MODES.lab,
];

function assertCanvasSize(header) {
  const [width, height] = [HEADER_OFFSETS.width, HEADER_OFFSETS.height].map(
    (offset) => createDataView(header).getUint32(offset),
  );
  if (width * height === 0)
    throw new CorruptFileError(`canvas size is ${width} × ${height}`);
  if (Math.max(width, height) > MAX_PAGE_SIZE_PX)
    throw new UserError(MESSAGES.pageSize(width, height));
  assertImageSize(width, height);
}

async function readBytes({reader, signal}, onProgress) {
  const yieldIfDue = createTimeSlicer(signal);
  const bytes = new Uint8Array(reader.byteSize);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_SIZE) {
    bytes.set(await reader.readRange(offset, CHUNK_BYTE_SIZE), offset);
    onProgress(offset / bytes.length);
    await yieldIfDue();
  }
  return bytes;
}

/** ag-psd reads the name of a gradient style only up to a period, so the new one has the same length. */
function replaceShapeBursts(bytes) {
  const [oldName, newName] = ['shapeburst', 'Lnr ......'].map(
    (name) => `GrdT\0\0\0\n${name}`,
  );
  const firstByte = oldName.charCodeAt(0);
  for (
    let offset = bytes.indexOf(firstByte);
    offset >= 0;
    offset = bytes.indexOf(firstByte, offset + 1)
  ) {
    if (
      bytes[offset + 1] === oldName.charCodeAt(1) &&
      hasSignature(bytes, oldName, offset)
    )
      bytes.set(new TextEncoder().encode(newName), offset);
  }
}

/** ag-psd rejects a whole file for one stroke with a shape burst gradient, which is then read as linear. */
function parseRecords(bytes) {
  try {
    return readPsd(bytes, PARSER_OPTIONS);
  } catch (error) {
    if (!error.message.includes('GrdT.shapeburst')) throw error;
    replaceShapeBursts(bytes);
    return {...readPsd(bytes, PARSER_OPTIONS), hasShapeBurst: true};
  }
}

/** ag-psd refuses some color modes, although it reads the structure of all in the same way. */
function parseStructure(bytes) {
  const view = createDataView(bytes);
  const colorMode = view.getUint16(HEADER_OFFSETS.colorMode);
  if (MODES_UNKNOWN_TO_PARSER.includes(colorMode))
    view.setUint16(HEADER_OFFSETS.colorMode, COLOR_MODES.rgb);
  return {children: [], imageResources: {}, ...parseRecords(bytes), colorMode};
}

function listRecords({children = []}, depth = 0) {
  assertNestingDepth(depth);
  return children.flatMap((record) => [
    record,
    ...listRecords(record, depth + 1),
  ]);
}

/** Rejects an image that is too large or incomplete. Returns its number of pixels. */
function validateImage({bounds, channels}) {
  const {width, height} = toRect(bounds);
  assertImageSize(width, height);
  channels.forEach(assertChannelComplete);
  return width * height;
}

/**
 * Reads the structure of a file and checks it against every limit, without decoding a layer. Resolves
 * to `{psd, recordCount, pixelCount}`, where the channels of `psd` are views of one buffer.
 */
export async function readPsdFile(request, onProgress) {
  const {reader, services} = request;
  const availableByteSize = await services.memory.getAvailableByteSize();
  function assertMemory(layerPixelCount) {
    const byteSize =
      reader.byteSize +
      STRUCTURE_BYTE_SIZE +
      WORKING_BYTES_PER_PIXEL * layerPixelCount;
    if (byteSize > availableByteSize)
      throw new UserError(MESSAGES.memory(reader.byteSize, byteSize));
  }
  assertCanvasSize(await reader.readRange(0, HEADER_BYTE_SIZE));
  assertMemory(0);

  const psd = parseStructure(await readBytes(request, onProgress));
  const records = listRecords(psd);
  assertLayerCount(records.length + records.filter(findMaskImage).length);
  // The composite ends the file, so a truncated file fails here even if all of its layers are whole.
  const compositePixelCount = validateImage(getCompositeImage(psd));
  const pixelCounts =
    records.length === 0
      ? [compositePixelCount]
      : records
          .flatMap((record) => [
            findLayerImage(psd, record),
            findMaskImage(record),
          ])
          .filter(Boolean)
          .map(validateImage);
  assertMemory(Math.max(0, ...pixelCounts));
  return {
    psd,
    recordCount: records.length,
    pixelCount: pixelCounts.reduce((sum, count) => sum + count, 0),
  };
}
