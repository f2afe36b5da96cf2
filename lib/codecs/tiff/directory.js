import {CorruptFileError, createDataView, hasSignature} from '../../runtime';

export const TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  make: 271,
  model: 272,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  planarConfiguration: 284,
  faxOptions: 292,
  resolutionUnit: 296,
  predictor: 317,
  colorMap: 320,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  subdirectories: 330,
  extraSamples: 338,
  sampleFormat: 339,
  jpegTables: 347,
  exif: 34665,
  iccProfile: 34675,
  makerNote: 37500,
  dngVersion: 50706,
  privateData: 50740,
};

const BIG_TIFF_VERSION = 43;
const MAX_DIRECTORY_COUNT = 10000;
const CENTIMETERS_PER_INCH = 2.54;

function readUint64(view, offset, isLittleEndian) {
  const [first, second] = [0, 4].map((step) =>
    view.getUint32(offset + step, isLittleEndian),
  );
  return isLittleEndian ? second * 2 ** 32 + first : first * 2 ** 32 + second;
}

function createNumberType(byteSize, methodName) {
  return {
    byteSize,
    readValue: (view, offset, isLittleEndian) =>
      view[methodName](offset, isLittleEndian),
  };
}

function createRationalType(methodName) {
  return {
    byteSize: 8,
    readValue: (view, offset, isLittleEndian) =>
      view[methodName](offset, isLittleEndian) /
      (view[methodName](offset + 4, isLittleEndian) || Infinity),
  };
}

const BYTE = createNumberType(1, 'getUint8');
const SHORT = createNumberType(2, 'getUint16');
const LONG = createNumberType(4, 'getUint32');
const LONG8 = {byteSize: 8, readValue: readUint64};

const FIELD_TYPES = {
  1: BYTE,
  2: BYTE,
  3: SHORT,
  4: LONG,
  5: createRationalType('getUint32'),
  6: createNumberType(1, 'getInt8'),
  7: BYTE,
  8: createNumberType(2, 'getInt16'),
  9: createNumberType(4, 'getInt32'),
  10: createRationalType('getInt32'),
  11: createNumberType(4, 'getFloat32'),
  12: createNumberType(8, 'getFloat64'),
  13: LONG,
  16: LONG8,
  18: LONG8,
};

/** One image file directory. A value is decoded when it is asked for. Entries outside `bytes` are left out. */
export class TiffDirectory {
  constructor({bytes, isLittleEndian, isBigTiff = false}, offset) {
    Object.assign(this, {bytes, isLittleEndian, isBigTiff, offset});
    this.view = createDataView(bytes);
    this.entries = new Map();
    const [countType, offsetType] = isBigTiff ? [LONG8, LONG8] : [SHORT, LONG];
    const readAt = (type, position) =>
      type.readValue(this.view, position, isLittleEndian);
    let position = offset + countType.byteSize;
    for (
      let remaining = readAt(countType, offset);
      remaining > 0;
      remaining -= 1
    ) {
      const type = FIELD_TYPES[readAt(SHORT, position + 2)];
      const count = readAt(offsetType, position + 4);
      const valuePosition = position + 4 + offsetType.byteSize;
      const start =
        type && count * type.byteSize > offsetType.byteSize
          ? readAt(offsetType, valuePosition)
          : valuePosition;
      if (type && count > 0 && start + count * type.byteSize <= bytes.length)
        this.entries.set(readAt(SHORT, position), {type, count, start});
      position = valuePosition + offsetType.byteSize;
    }
    this.nextOffset =
      position + offsetType.byteSize <= bytes.length
        ? readAt(offsetType, position)
        : 0;
  }

  hasTag(tag) {
    return this.entries.has(tag);
  }

  getNumbers(tag) {
    const {type, count, start} = this.entries.get(tag) ?? {};
    return (
      type &&
      Array.from({length: count}, (value, index) =>
        type.readValue(
          this.view,
          start + index * type.byteSize,
          this.isLittleEndian,
        ),
      )
    );
  }

  getNumber(tag) {
    const {type, start} = this.entries.get(tag) ?? {};
    return type?.readValue(this.view, start, this.isLittleEndian);
  }

  getBytes(tag) {
    const {type, count, start} = this.entries.get(tag) ?? {};
    return type && this.bytes.subarray(start, start + count * type.byteSize);
  }

  getText(tag) {
    return new TextDecoder()
      .decode(this.getBytes(tag) ?? new Uint8Array())
      .split('\0')[0]
      .trim();
  }

  /** Returns the directories that the values of `tag` point to, without those that are damaged. */
  getChildren(tag) {
    return (this.getNumbers(tag) ?? [])
      .slice(0, 16)
      .flatMap((offset) => this.tryDirectoryAt(offset) ?? []);
  }

  /** Returns null if the directory is damaged. Other programs often leave stale pointers to metadata. */
  tryDirectoryAt(offset) {
    try {
      return new TiffDirectory(this, offset);
    } catch (error) {
      if (error.name === 'RangeError') return null;
      throw error;
    }
  }

  /** Returns the resolution of `tag` in pixels per inch, or 0 if it is unknown. */
  getDpi(tag = TAGS.xResolution) {
    return (
      (this.getNumber(tag) ?? 0) *
      ({1: 0, 3: CENTIMETERS_PER_INCH}[this.getNumber(TAGS.resolutionUnit)] ??
        1)
    );
  }
}

/** Reads the first directory of TIFF, BigTIFF or EXIF data. */
export function readFirstTiffDirectory(bytes) {
  const isLittleEndian = hasSignature(bytes, 'II');
  if (!isLittleEndian && !hasSignature(bytes, 'MM'))
    throw new CorruptFileError('TIFF header has no byte order mark');
  const view = createDataView(bytes);
  const isBigTiff = view.getUint16(2, isLittleEndian) === BIG_TIFF_VERSION;
  return new TiffDirectory(
    {bytes, isLittleEndian, isBigTiff},
    isBigTiff
      ? readUint64(view, 8, isLittleEndian)
      : view.getUint32(4, isLittleEndian),
  );
}

/** Reads the chain of top-level directories. A cycle ends it. */
export function readTiffDirectories(bytes) {
  const directories = [readFirstTiffDirectory(bytes)];
  const visitedOffsets = new Set([0, directories[0].offset]);
  for (const directory of directories) {
    if (
      visitedOffsets.has(directory.nextOffset) ||
      directories.length === MAX_DIRECTORY_COUNT
    )
      break;
    visitedOffsets.add(directory.nextOffset);
    directories.push(new TiffDirectory(directory, directory.nextOffset));
  }
  return directories;
}
