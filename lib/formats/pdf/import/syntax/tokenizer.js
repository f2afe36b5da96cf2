import {assertNestingDepth} from '../../../../document';
import {Dictionary} from './objects';

const REGULAR = 0;
const WHITESPACE = 1;
const DELIMITER = 2;

const getCode = (character) => character.charCodeAt(0);
const BYTE_CLASSES = new Uint8Array(256);
[...'\0\t\n\f\r '].forEach((character) => {
  BYTE_CLASSES[getCode(character)] = WHITESPACE;
});
[...'()<>[]{}/%'].forEach((character) => {
  BYTE_CLASSES[getCode(character)] = DELIMITER;
});

const [
  LINE_FEED,
  RETURN,
  PERCENT,
  OPEN_PARENTHESIS,
  CLOSE_PARENTHESIS,
  PLUS,
  MINUS,
  PERIOD,
  SLASH,
] = [...'\n\r%()+-./'].map(getCode);
const [
  ZERO,
  SEVEN,
  NINE,
  LESS,
  GREATER,
  OPEN_BRACKET,
  BACKSLASH,
  CLOSE_BRACKET,
] = [...'079<>[\\]'].map(getCode);
const ESCAPED_BYTES = {n: 10, r: 13, t: 9, b: 8, f: 12};
const HEX_VALUES = Array.from({length: 256}, (_, byte) =>
  parseInt(String.fromCharCode(byte), 16),
);
const KEYWORD_VALUES = new Map([
  ['true', true],
  ['false', false],
  ['null', undefined],
]);
const MAX_KEYWORD_LENGTH = 32;
/** What readValue returns at an operator, a closing delimiter, or the end of the data. */
const NO_VALUE = Symbol('no value');

export function isWhitespace(byte) {
  return BYTE_CLASSES[byte] === WHITESPACE;
}

/** Returns a Dictionary of alternating keys and values. */
export function createDictionary(items) {
  const entries = new Map();
  for (let index = 0; index < items.length; index += 2)
    entries.set(items[index], items[index + 1]);
  return new Dictionary(entries);
}

function unescapeName(name) {
  const characters = name.replace(/#([\da-f]{2})/gi, (_, digits) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
  return new TextDecoder().decode(Uint8Array.from(characters, getCode));
}

/** Reads the operations of a content stream or CMap. @libpdf/core does not export its tokenizer. */
export class Tokenizer {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
    this.operator = null;
  }

  /** Returns the operands of the next operation and sets `operator`, or returns null at the end. */
  readOperation() {
    const operands = [];
    this.operator = null;
    while (this.offset < this.bytes.length) {
      const value = this.readValue(0);
      if (value !== NO_VALUE) operands.push(value);
      if (this.operator !== null) return operands;
    }
    return null;
  }

  readValue(depth) {
    const {bytes} = this;
    let {offset} = this;
    let byte = bytes[offset];
    while (BYTE_CLASSES[byte] === WHITESPACE) {
      offset += 1;
      byte = bytes[offset];
    }
    this.offset = offset;
    if (
      (byte >= ZERO && byte <= NINE) ||
      byte === MINUS ||
      byte === PERIOD ||
      byte === PLUS
    )
      return this.readNumber();
    if (BYTE_CLASSES[byte] === REGULAR) {
      const keyword = this.readWord(MAX_KEYWORD_LENGTH);
      if (keyword.length > 3 && KEYWORD_VALUES.has(keyword))
        return KEYWORD_VALUES.get(keyword);
      this.operator = keyword;
      return NO_VALUE;
    }
    this.offset += 1;
    if (byte === OPEN_PARENTHESIS) return this.readLiteralString();
    if (byte === SLASH) {
      const name = this.readWord(Infinity);
      return /[#\x80-\xff]/.test(name) ? unescapeName(name) : name;
    }
    if (byte === OPEN_BRACKET) return this.readItems(CLOSE_BRACKET, depth + 1);
    if (byte === LESS)
      return bytes[this.offset] === LESS
        ? this.readDictionary(depth + 1)
        : this.readHexString();
    if (byte === PERCENT) this.skipComment();
    return NO_VALUE;
  }

  skipComment() {
    const {bytes} = this;
    while (
      this.offset < bytes.length &&
      bytes[this.offset] !== LINE_FEED &&
      bytes[this.offset] !== RETURN
    )
      this.offset += 1;
    this.offset += 1;
  }

  readWord(maxLength) {
    const {bytes} = this;
    let {offset} = this;
    let word = '';
    while (BYTE_CLASSES[bytes[offset]] === REGULAR && word.length < maxLength) {
      word += String.fromCharCode(bytes[offset]);
      offset += 1;
    }
    this.offset = offset;
    return word;
  }

  readNumber() {
    const {bytes} = this;
    let {offset} = this;
    const isNegative = bytes[offset] === MINUS;
    while (bytes[offset] === MINUS || bytes[offset] === PLUS) offset += 1;
    let digits = 0;
    // It is 0 before the decimal point.
    let divisor = 0;
    for (; ; offset += 1) {
      const byte = bytes[offset];
      if (byte >= ZERO && byte <= NINE) {
        digits = 10 * digits + (byte - ZERO);
        divisor *= 10;
      } else if (byte === PERIOD && divisor === 0) divisor = 1;
      else break;
    }
    this.offset = offset;
    const value = divisor > 1 ? digits / divisor : digits;
    return isNegative ? 0 - value : value;
  }

  readItems(closingByte, depth) {
    assertNestingDepth(depth);
    const items = [];
    while (this.offset < this.bytes.length) {
      const value = this.readValue(depth);
      if (value !== NO_VALUE) items.push(value);
      else if (this.bytes[this.offset - 1] === closingByte) break;
    }
    // A keyword inside an array or dictionary is not an operator.
    this.operator = null;
    return items;
  }

  readDictionary(depth) {
    this.offset += 1;
    const items = this.readItems(GREATER, depth);
    this.offset += 1;
    return createDictionary(items);
  }

  readHexString() {
    const {bytes} = this;
    const values = [];
    let {offset} = this;
    for (
      let isHighDigit = true;
      offset < bytes.length && bytes[offset] !== GREATER;
      offset += 1
    ) {
      const digit = HEX_VALUES[bytes[offset]];
      if (digit >= 0) {
        if (isHighDigit) values.push(digit << 4);
        else values[values.length - 1] |= digit;
        isHighDigit = !isHighDigit;
      }
    }
    this.offset = offset + 1;
    return new Uint8Array(values);
  }

  /** Reads the escape sequence after a backslash into `values`. */
  readEscape(values) {
    const {bytes} = this;
    const start = this.offset;
    let value = 0;
    while (
      this.offset < start + 3 &&
      bytes[this.offset] >= ZERO &&
      bytes[this.offset] <= SEVEN
    ) {
      value = 8 * value + bytes[this.offset] - ZERO;
      this.offset += 1;
    }
    if (this.offset > start) {
      values.push(value);
      return;
    }
    const byte = bytes[start];
    this.offset += byte === RETURN && bytes[start + 1] === LINE_FEED ? 2 : 1;
    if (byte !== RETURN && byte !== LINE_FEED)
      values.push(ESCAPED_BYTES[String.fromCharCode(byte)] ?? byte);
  }

  readLiteralString() {
    const {bytes} = this;
    const values = [];
    for (let depth = 1; this.offset < bytes.length;) {
      const byte = bytes[this.offset];
      this.offset += 1;
      if (byte === OPEN_PARENTHESIS) depth += 1;
      else if (byte === CLOSE_PARENTHESIS) depth -= 1;
      if (depth === 0) break;
      if (byte === BACKSLASH) this.readEscape(values);
      else values.push(byte);
    }
    return new Uint8Array(values);
  }
}
