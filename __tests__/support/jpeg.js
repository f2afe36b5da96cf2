export function createJpegSegment(marker, content) {
  return Buffer.from([
    0xff,
    marker,
    (content.length + 2) >> 8,
    (content.length + 2) & 255,
    ...content,
  ]);
}

export function insertJpegSegments(bytes, ...segments) {
  return Buffer.concat([bytes.subarray(0, 2), ...segments, bytes.subarray(2)]);
}

/** The numerator of the latitude in GPS_SEGMENTS, and the value in its XMP. */
export const LOCATION_PATTERN = /Lat!|51,30\.5N/;

/** EXIF with a GPS directory that holds a latitude, and XMP with the same. */
export const GPS_SEGMENTS = [
  createJpegSegment(0xe1, [
    ...Buffer.from('Exif\0\0MM\0*'),
    ...Buffer.from(
      '00000008 0001 8825 0004 00000001 0000001a 00000000'.replaceAll(' ', ''),
      'hex',
    ),
    ...Buffer.from(
      '0001 0002 0005 00000001 0000002c 00000000'.replaceAll(' ', ''),
      'hex',
    ),
    ...Buffer.from('Lat!\0\0\0\x01'),
  ]),
  createJpegSegment(
    0xe1,
    Buffer.from(
      'http://ns.adobe.com/xap/1.0/\0<rdf:Description exif:GPSLatitude="51,30.5N"/>',
    ),
  ),
];

/** Returns a baseline JPEG of 8 × 8 pixels in one CMYK color, whose `inks` run from 0 to 255. */
export function createCmykJpeg(inks, {isAdobe}) {
  // Each block is a DC coefficient: its size as a 4-bit code, its value, and the 1-bit end of block.
  const bits = inks.map((ink) => {
    const value = (isAdobe ? 255 - ink : ink) - 128;
    const size = 32 - Math.clz32(Math.abs(value));
    const code = (size << size) | (value < 0 ? value + 2 ** size - 1 : value);
    return `${code.toString(2).padStart(4 + size, '0')}0`;
  });
  const scan = bits
    .join('')
    .match(/.{1,8}/g)
    .map((byte) => parseInt(byte.padEnd(8, '1'), 2))
    .flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte]));
  const createCodeCounts = (length, count) =>
    Object.assign(new Array(16).fill(0), {[length - 1]: count});
  const channelIds = [1, 2, 3, 4];
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    ...(isAdobe
      ? [createJpegSegment(0xee, Buffer.from('Adobe\0d\0\0\0\0\0'))]
      : []),
    createJpegSegment(0xdb, [0, ...new Array(64).fill(8)]),
    createJpegSegment(0xc0, [
      8,
      0,
      8,
      0,
      8,
      4,
      ...channelIds.flatMap((id) => [id, 0x11, 0]),
    ]),
    createJpegSegment(0xc4, [
      0x00,
      ...createCodeCounts(4, 9),
      0,
      1,
      2,
      3,
      4,
      5,
      6,
      7,
      8,
    ]),
    createJpegSegment(0xc4, [0x10, ...createCodeCounts(1, 1), 0]),
    createJpegSegment(0xda, [
      4,
      ...channelIds.flatMap((id) => [id, 0]),
      0,
      63,
      0,
    ]),
    Buffer.from([...scan, 0xff, 0xd9]),
  ]);
}
