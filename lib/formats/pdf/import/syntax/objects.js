import {IDENTITY_MATRIX} from '../../../../geometry';

/**
 * A name is a string, and a PDF string is its bytes.
 * @typedef {number | boolean | string | Uint8Array | PdfValue[] | Dictionary | undefined} PdfValue
 */

/** Returns `value` as an array, for entries that hold one item or several. */
export function toArray(value) {
  return [value ?? []].flat();
}

/** A dictionary, or a stream if it has `data`. Each typed getter returns undefined for a value of another type. */
export class Dictionary {
  /** `convertValue` turns a value of the Map `entries` into a PdfValue. */
  constructor(
    entries = new Map(),
    {data, convertValue = (value) => value} = {},
  ) {
    this.entries = entries;
    this.data = data;
    this.convertValue = convertValue;
  }

  listKeys() {
    return [...this.entries.keys()];
  }

  get(key) {
    return this.convertValue(this.entries.get(key));
  }

  getNumber(key) {
    const value = this.get(key);
    return Number.isFinite(value) ? value : undefined;
  }

  getName(key) {
    const value = this.get(key);
    return typeof value === 'string' ? value : undefined;
  }

  /** Returns an array of at least `minLength` numbers. */
  getNumbers(key, minLength = 1) {
    const value = this.get(key);
    return Array.isArray(value) &&
      value.length >= minLength &&
      value.every(Number.isFinite)
      ? value
      : undefined;
  }

  getDictionary(key) {
    const value = this.get(key);
    return value instanceof Dictionary ? value : undefined;
  }

  getStream(key) {
    const value = this.getDictionary(key);
    return value?.data && value;
  }

  listDictionaries(key) {
    return toArray(this.get(key)).filter(
      (value) => value instanceof Dictionary,
    );
  }

  getMatrix(key) {
    return this.getNumbers(key, 6) ?? IDENTITY_MATRIX;
  }

  getBounds(key) {
    const numbers = this.getNumbers(key, 4);
    return (
      numbers && {
        minX: Math.min(numbers[0], numbers[2]),
        minY: Math.min(numbers[1], numbers[3]),
        maxX: Math.max(numbers[0], numbers[2]),
        maxY: Math.max(numbers[1], numbers[3]),
      }
    );
  }
}

export const EMPTY_DICTIONARY = new Dictionary();

/** Returns the catalog of a @libpdf/core document. An object is parsed on first use, and always gives the same value. */
export function readCatalog(pdf) {
  const values = new Map();
  function convertContainer(object) {
    if (object.type === 'array') {
      const items = [];
      values.set(object, items);
      object.toArray().forEach((item) => items.push(convertValue(item)));
    } else {
      const entries = new Map(
        [...object].map(([name, value]) => [name.value, value]),
      );
      values.set(
        object,
        new Dictionary(entries, {data: object.data, convertValue}),
      );
    }
    return values.get(object);
  }
  function convertValue(object) {
    switch (object?.type) {
      case 'ref':
        return convertValue(pdf.getObject(object));
      case 'string':
        return object.bytes;
      case 'array':
      case 'dict':
      case 'stream':
        return values.get(object) ?? convertContainer(object);
      default:
        return object?.value;
    }
  }
  return convertValue(pdf.getCatalog());
}
