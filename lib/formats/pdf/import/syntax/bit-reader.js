/** Reads unsigned big-endian numbers of any bit count up to 32. */
export class BitReader {
  constructor(bytes) {
    this.bytes = bytes;
    this.position = 0;
  }

  hasBits(bitCount) {
    return this.position + bitCount <= 8 * this.bytes.length;
  }

  readBits(bitCount) {
    let value = 0;
    for (let remainingCount = bitCount; remainingCount > 0;) {
      const availableCount = 8 - (this.position & 7);
      const count = Math.min(availableCount, remainingCount);
      const bits =
        (this.bytes[this.position >>> 3] >> (availableCount - count)) &
        ((1 << count) - 1);
      value = value * (1 << count) + bits;
      this.position += count;
      remainingCount -= count;
    }
    return value;
  }

  /** Reads a number whose full range stands for `min` to `max`. */
  readScaled(bitCount, min, max) {
    return min + (this.readBits(bitCount) * (max - min)) / (2 ** bitCount - 1);
  }

  alignToByte() {
    this.position = 8 * Math.ceil(this.position / 8);
  }
}

export function isBitCount(value) {
  return Number.isInteger(value) && value >= 1 && value <= 32;
}
