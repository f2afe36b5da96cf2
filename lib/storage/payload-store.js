import {areArraysEqual, createId} from '../runtime';
import {decodeValue, encodeValue} from './codec';

export const PAYLOAD_DIRECTORY = 'payloads';

const MAX_INLINE_ENTRY_COUNT = 16;
const MEAN_PAYLOAD_ENTRY_COUNT = 96;
const MAX_PAYLOAD_ENTRY_COUNT = 160;

/** Depends only on the key, so that an insertion or deletion leaves other payloads unchanged. */
function isPayloadBoundary(key) {
  const text = String(key);
  let hash = 0;
  for (
    let index = Math.max(0, text.length - 4);
    index < text.length;
    index += 1
  ) {
    hash = hash * 37 + text.charCodeAt(index);
  }
  return hash % MEAN_PAYLOAD_ENTRY_COUNT === 0;
}

function splitMap(map) {
  const parts = [];
  let part = null;
  map.forEach((value, key) => {
    if (
      !part ||
      part.keys.length === MAX_PAYLOAD_ENTRY_COUNT ||
      isPayloadBoundary(key)
    ) {
      part = {keys: [], values: []};
      parts.push(part);
    }
    part.keys.push(key);
    part.values.push(value);
  });
  return parts;
}

function listPayloadPaths(payloads) {
  return payloads.flatMap(({path, children}) => [
    path,
    ...listPayloadPaths(children),
  ]);
}

/**
 * Stores each large Map of a value (layers, operations, paragraphs) as immutable payload files.
 * A payload whose entries are identical to those last read or written is not written again.
 */
export class PayloadStore {
  constructor(fileSystem, directory) {
    this.fileSystem = fileSystem;
    this.directory = directory;
    this.payloadsByFirstValue = new WeakMap();
  }

  /** Writes the changed payloads of `value`. Returns its text, and all paths that it refers to. */
  async writeValue(value) {
    const newPayloads = [];
    const encodeWithPayloads = (content, children) =>
      encodeValue(content, (map) => {
        if (map.size <= MAX_INLINE_ENTRY_COUNT) return null;
        return splitMap(map).map((part) => {
          let payload = this.findPayload(part);
          if (!payload) {
            payload = {
              ...part,
              path: `${PAYLOAD_DIRECTORY}/${createId()}`,
              children: [],
            };
            newPayloads.push(payload);
          }
          children.push(payload);
          return payload.path;
        });
      });

    const rootPayloads = [];
    const text = encodeWithPayloads(value, rootPayloads);
    // Encoding a payload appends the payloads of the Maps nested in it.
    for (const {path, keys, values, children} of newPayloads) {
      await this.fileSystem.writeAscii(
        `${this.directory}/${path}`,
        encodeWithPayloads({keys, values}, children),
      );
    }
    this.registerPayloads(newPayloads);
    return {text, payloadPaths: listPayloadPaths(rootPayloads)};
  }

  /** Decodes `text` with its payloads. Returns the value, and all paths that it refers to. */
  async readValue(text) {
    const pendingReads = [];
    const decodeWithPayloads = (content, children) =>
      decodeValue(content, (payloadPaths) => {
        const map = new Map();
        payloadPaths.forEach((path) => {
          const payload = {path, children: []};
          children.push(payload);
          pendingReads.push({payload, map});
        });
        return map;
      });

    const value = decodeWithPayloads(text, []);
    for (const {payload, map} of pendingReads) {
      const payloadText = await this.fileSystem.readAscii(
        `${this.directory}/${payload.path}`,
      );
      const {keys, values} = decodeWithPayloads(payloadText, payload.children);
      keys.forEach((key, index) => map.set(key, values[index]));
      Object.assign(payload, {keys, values});
    }
    const payloads = pendingReads.map(({payload}) => payload);
    this.registerPayloads(payloads);
    return {value, payloadPaths: payloads.map(({path}) => path)};
  }

  findPayload({keys, values}) {
    const payload = this.payloadsByFirstValue.get(values[0]);
    return payload &&
      areArraysEqual(payload.values, values) &&
      areArraysEqual(payload.keys, keys)
      ? payload
      : null;
  }

  registerPayloads(payloads) {
    payloads
      .filter(({values}) => values[0] instanceof Object)
      .forEach((payload) =>
        this.payloadsByFirstValue.set(payload.values[0], payload),
      );
  }
}
