import {zlibSync} from 'fflate';

import {concatenateBytes} from '../../../runtime';
import {formatReference, formatValue, toBox} from './syntax';

// Each write to the phone's file system has a fixed cost, so small objects are collected first.
const MIN_WRITE_BYTE_SIZE = 512 * 1024;
// Deflate runs in JavaScript in one call, so a larger stream would block the screen.
const MAX_COMPRESSED_BYTE_SIZE = 512 * 1024;
const MIN_COMPRESSED_BYTE_SIZE = 256;

// A resource is named by the letter of its category and its object id, so content lists its own resources.
const RESOURCE_CATEGORIES = {
  C: 'ColorSpace',
  F: 'Font',
  G: 'ExtGState',
  P: 'Pattern',
  S: 'Shading',
  X: 'XObject',
};
const RESOURCE_NAME_PATTERN = /\/[CFGPSX]\d+/g;

export function listResources(content) {
  const resources = {};
  new Set(content.match(RESOURCE_NAME_PATTERN)).forEach((name) => {
    const category = RESOURCE_CATEGORIES[name[1]];
    resources[category] ??= {};
    resources[category][name.slice(1)] = formatReference(name.slice(2));
  });
  return resources;
}

/** Streams the objects of a PDF 1.6 file to `output`. Values are those of formatValue. */
export class PdfWriter {
  constructor(output) {
    this.output = output;
    this.pendingChunks = [];
    this.byteSize = 0;
    this.writtenByteSize = 0;
    this.objectOffsets = [];
    this.sharedObjectIds = new Map();
    this.appendText('%PDF-1.6\n%éééé\n');
  }

  appendBytes(bytes) {
    this.pendingChunks.push(bytes);
    this.byteSize += bytes.length;
  }

  appendText(text) {
    this.appendBytes(new TextEncoder().encode(text));
  }

  /** Returns the id of an object that is written later. */
  reserveObject() {
    return this.objectOffsets.push(null);
  }

  beginObject(objectId, value) {
    this.objectOffsets[objectId - 1] = this.byteSize;
    return `${objectId} 0 obj\n${formatValue(value)}\n`;
  }

  addObject(value, objectId = this.reserveObject()) {
    this.appendText(`${this.beginObject(objectId, value)}endobj\n`);
    return objectId;
  }

  /** Like addObject, but an equal value is written only once. */
  addSharedObject(value) {
    const text = formatValue(value);
    if (!this.sharedObjectIds.has(text))
      this.sharedObjectIds.set(text, this.addObject(text));
    return this.sharedObjectIds.get(text);
  }

  /** Adds a stream whose data is `parts`, exactly as they are. */
  addEncodedStream(dictionary, parts) {
    const objectId = this.reserveObject();
    const Length = parts.reduce((sum, {length}) => sum + length, 0);
    this.appendText(
      `${this.beginObject(objectId, {...dictionary, Length})}stream\n`,
    );
    parts.forEach((part) => this.appendBytes(part));
    this.appendText('\nendstream\nendobj\n');
    return objectId;
  }

  /** `data` is bytes or PDF syntax. */
  addStream(dictionary, data, {isCompressed = true} = {}) {
    const bytes =
      typeof data === 'string' ? new TextEncoder().encode(data) : data;
    return !isCompressed ||
      bytes.length < MIN_COMPRESSED_BYTE_SIZE ||
      bytes.length > MAX_COMPRESSED_BYTE_SIZE
      ? this.addEncodedStream(dictionary, [bytes])
      : this.addEncodedStream({...dictionary, Filter: '/FlateDecode'}, [
          zlibSync(bytes, {level: 1}),
        ]);
  }

  /** Adds a form XObject that is a transparency group with the entries `group`. */
  addGroup(content, bounds, group) {
    return this.addStream(
      {
        Type: '/XObject',
        Subtype: '/Form',
        BBox: toBox(bounds),
        Group: {S: '/Transparency', ...group},
        Resources: listResources(content),
      },
      content,
    );
  }

  /** Returns operators that draw `content` as one object. */
  wrapInGroup(content, bounds, {isIsolated = true} = {}) {
    return (
      content && `/X${this.addGroup(content, bounds, {I: isIsolated})} Do\n`
    );
  }

  /** Returns the operator that sets the entries of a graphics state dictionary. */
  formatState(entries) {
    return `/G${this.addSharedObject({Type: '/ExtGState', ...entries})} gs\n`;
  }

  /** Returns the operator that masks by the gray levels of `content`. */
  formatLuminosityMask(content, bounds) {
    const groupId = this.addGroup(content, bounds, {CS: '/DeviceGray'});
    return this.formatState({
      SMask: {S: '/Luminosity', G: formatReference(groupId)},
    });
  }

  async flushChunks(minByteSize = MIN_WRITE_BYTE_SIZE) {
    if (this.byteSize - this.writtenByteSize < minByteSize) return;
    this.writtenByteSize = this.byteSize;
    await this.output.write(concatenateBytes(this.pendingChunks.splice(0)));
  }

  finishFile(trailer) {
    const Size = this.objectOffsets.length + 1;
    const entries = this.objectOffsets.map(
      (offset) => `${String(offset).padStart(10, '0')} 00000 n \n`,
    );
    this.appendText(
      `xref\n0 ${Size}\n0000000000 65535 f \n${entries.join('')}trailer\n${formatValue({...trailer, Size})}\nstartxref\n${this.byteSize}\n%%EOF\n`,
    );
    return this.flushChunks(0);
  }
}
