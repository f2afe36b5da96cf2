import {Dictionary} from '../syntax/objects';
import {readStream} from '../syntax/streams';
import {Tokenizer} from '../syntax/tokenizer';
import {readPredefinedCMap} from './predefined-cmaps';

/**
 * `values` maps a character code to its CID, or in a ToUnicode map, to its text.
 * @typedef {{codeRanges: {low: Uint8Array, high: Uint8Array}[], values: Map}} CMap
 */

const MAX_ENTRY_COUNT = 2 ** 18;

export function readCode(bytes, offset = 0, length = bytes.length) {
  let code = 0;
  for (let index = offset; index < offset + length; index += 1)
    code = 256 * code + (bytes[index] ?? 0);
  return code;
}

/** Returns the CID or UTF-16 text that is `increment` after `value`. */
function getMappedValue(value, increment) {
  if (typeof value === 'number') return value + increment;
  if (Array.isArray(value)) return getMappedValue(value[increment], 0);
  if (!(value instanceof Uint8Array) || value.length === 0) return undefined;
  const units = [];
  for (let end = value.length; end > 0; end -= 2)
    units.unshift(readCode(value, end - 2, 2));
  units[units.length - 1] += increment;
  return String.fromCharCode(...units);
}

/** A task that returns the CMap of a stream. */
export function* readCMap(importer, stream) {
  const cmap = {codeRanges: [], values: new Map()};
  function includeCMap({codeRanges, values}) {
    cmap.codeRanges = [...codeRanges];
    cmap.values = new Map(values);
  }
  includeCMap(yield* resolveCMap(importer, stream.get('UseCMap')));
  let entryCount = 0;
  function addRange(low, high, value) {
    const [first, last] = [readCode(low), readCode(high)];
    for (
      let code = first;
      code <= last && entryCount < MAX_ENTRY_COUNT;
      code += 1
    ) {
      cmap.values.set(code, getMappedValue(value, code - first));
      entryCount += 1;
    }
  }
  const tokenizer = new Tokenizer(yield* readStream(stream));
  for (
    let items = tokenizer.readOperation();
    items;
    items = tokenizer.readOperation()
  ) {
    const {operator} = tokenizer;
    if (operator === 'usecmap')
      includeCMap(yield* resolveCMap(importer, items.at(-1)));
    const isRange = operator === 'endbfrange' || operator === 'endcidrange';
    const step = isRange ? 3 : 2;
    for (
      let index = 0;
      index + step <= items.length && items[index] instanceof Uint8Array;
      index += step
    ) {
      const [first, second, third] = items.slice(index, index + step);
      if (isRange) addRange(first, second, third);
      else if (operator === 'endbfchar' || operator === 'endcidchar')
        addRange(first, first, second);
      else if (operator === 'endcodespacerange' && first.length > 0)
        cmap.codeRanges.push({low: first, high: second});
    }
    yield;
  }
  return cmap;
}

/** A task that returns the CMap of a stream or a standard name. An identity map is empty. */
export function* resolveCMap(importer, value) {
  if (value instanceof Dictionary)
    return yield* importer.readOnce(readCMap, value);
  const isPredefined =
    typeof value === 'string' && !value.startsWith('Identity');
  return (
    (isPredefined &&
      (yield* importer.recoverFromDamage(
        importer.readOnce(readPredefinedCMap, value),
      ))) || {codeRanges: [], values: new Map()}
  );
}
