const SEGMENT_LENGTH_MASK = 0x3fff;
const SINGLE_BYTE_SEGMENT = 0x4000;
const STRING_TAG = 2;
const MAX_NUMBER = 1e12;

/** Reads consecutive values of an object. A value that is cut off or invalid throws RangeError. */
export class Cursor {
  constructor(view, isLittleEndian, start = 0, end = view.byteLength) {
    this.view = view;
    this.isLittleEndian = isLittleEndian;
    this.start = start;
    this.end = end;
    this.offset = start;
    this.length = end - start;
  }

  hasBytes(byteCount = 1) {
    return this.offset + byteCount <= this.end;
  }

  /** Moves past `byteCount` bytes, and returns their offset in the view. */
  consumeBytes(byteCount) {
    const {offset} = this;
    if (offset + byteCount > this.end)
      throw new RangeError(
        `${byteCount} bytes at ${offset - this.start} exceed ${this.length}`,
      );
    this.offset += byteCount;
    return offset;
  }

  skipBytes(byteCount) {
    this.consumeBytes(byteCount);
    return this;
  }

  seekTo(offset) {
    this.offset = this.start + offset;
    return this;
  }

  /** Returns a Cursor over the next `byteCount` bytes. */
  readSlice(byteCount) {
    const start = this.consumeBytes(byteCount);
    return new Cursor(this.view, this.isLittleEndian, start, start + byteCount);
  }

  readBytes(byteCount) {
    const {buffer, byteOffset} = this.view;
    return new Uint8Array(
      buffer,
      byteOffset + this.consumeBytes(byteCount),
      byteCount,
    );
  }

  readUint8() {
    return this.view.getUint8(this.consumeBytes(1));
  }

  readUint16() {
    return this.view.getUint16(this.consumeBytes(2), this.isLittleEndian);
  }

  readUint32() {
    return this.view.getUint32(this.consumeBytes(4), this.isLittleEndian);
  }

  readBoolean() {
    return this.readUint16() !== 0;
  }

  readReference() {
    return this.readUint32() || null;
  }

  readDouble() {
    const value = this.view.getFloat64(
      this.consumeBytes(8),
      this.isLittleEndian,
    );
    if (!(Math.abs(value) < MAX_NUMBER))
      throw new RangeError(`invalid number ${value}`);
    return value;
  }

  /** Returns the results of `count` calls of `readElement`, which must consume bytes. */
  readArray(count, readElement) {
    if (!this.hasBytes(count))
      throw new RangeError(`count ${count} exceeds the remaining bytes`);
    const elements = [];
    for (let index = 0; index < count; index += 1) elements.push(readElement());
    return elements;
  }

  readDoubles(count) {
    return this.readArray(count, () => this.readDouble());
  }

  readIds(count = this.readUint32()) {
    return this.readArray(count, () => this.readUint32());
  }

  readPoint() {
    return {x: this.readDouble(), y: this.readDouble()};
  }

  readMatrix() {
    return this.readDoubles(6);
  }

  readBounds() {
    const [minX, minY, maxX, maxY] = this.readDoubles(4);
    return {minX, minY, maxX, maxY};
  }

  readSides() {
    const [left, top, right, bottom] = this.readDoubles(4);
    return {top, right, bottom, left};
  }

  /** Reads `length` UTF-16 code units, which are stored as segments of one or two bytes per unit. */
  readText(length = this.readUint32()) {
    let text = '';
    while (text.length < length) {
      const header = this.readUint16();
      const count = header & SEGMENT_LENGTH_MASK;
      const codes =
        header & SINGLE_BYTE_SEGMENT
          ? this.readBytes(count)
          : this.readArray(count, () => this.readUint16());
      text += Reflect.apply(String.fromCharCode, null, codes);
    }
    return text;
  }

  isAtString() {
    return (
      this.hasBytes(5) &&
      this.view.getUint16(this.offset, this.isLittleEndian) >> 8 === STRING_TAG
    );
  }

  /** Reads a name: a tag with flags, a script code, a length and the text. */
  readString() {
    if (!this.isAtString())
      throw new RangeError(`no string at ${this.offset - this.start}`);
    return this.readText(this.skipBytes(3).readUint16());
  }
}
