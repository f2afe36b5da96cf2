import {LINE_BREAK} from '../../../document';
import {NO_FORMAT} from '../publication';
import {readTextAttributes} from './read-attributes';
import {INLINE_READERS} from './read-inlines';
import {readStrand} from './read-strand';

// A story has parallel strands, each of which divides its whole text into ranges. That text includes
// the cells of its tables and its footnotes, which the strand of owners tells apart.

const CHUNKS = {strands: 0x223, options: 0x2ee};
const STRAND_KINDS = {
  text: 0x202,
  characterFormats: 0x203,
  paragraphFormats: 0x204,
  ownedObjects: 0x209,
  owners: 0x2a4,
};
const TABLE_ROW_MARKER = '\x17';
// It stands for an XML tag, an index entry or a note.
const TAG_MARKER = '\ufeff';
const SURROGATE_PATTERN = /[\ud800-\udbff]/;

/** Returns `{start, end, value}` for each record, with `readValue` applied to what follows its length. */
function readRanges(records, readValue) {
  let end = 0;
  return records.map((record) => {
    const start = end;
    end += record.readUint32();
    return {start, end, value: readValue(record)};
  });
}

/** Returns a function from an offset to the range that holds it. Offsets must not decrease. */
function createRangeFinder(ranges) {
  let index = 0;
  return (offset) => {
    while (ranges[index]?.end <= offset) index += 1;
    return ranges[index] ?? {end: Infinity};
  };
}

function readOwnedIds(record) {
  return record
    .readArray(record.readUint16(), () => record.readIds(2))
    .filter(([classId]) => classId in INLINE_READERS)
    .map(([, id]) => id);
}

/** Cuts the text wherever a strand changes. Returns `owner id → cell id → {run, ownedIds}[]`. */
function splitText(store, storyId) {
  const header = store.getChunk(storyId, CHUNKS.strands).skipBytes(6);
  const strands = [header.readUint32(), ...header.readIds()].map((id) =>
    readStrand(store, id),
  );
  const getRecords = (kind) =>
    strands.find((strand) => strand.kind === kind)?.records ?? [];
  const text = getRecords(STRAND_KINDS.text)
    .map((record) => record.readText())
    .join('')
    .replaceAll('\n', LINE_BREAK);
  // The other strands count a surrogate pair as one character.
  const characters = SURROGATE_PATTERN.test(text) ? Array.from(text) : null;
  const sliceText = (start, end) =>
    characters?.slice(start, end).join('') ?? text.slice(start, end);
  const rangeFinders = [
    readRanges(getRecords(STRAND_KINDS.paragraphFormats), (record) => ({
      paragraphStyleId: record.readReference(),
      paragraphAttributes: readTextAttributes(store, record),
    })),
    readRanges(getRecords(STRAND_KINDS.characterFormats), (record) => ({
      characterStyleId: record.readReference(),
      attributes: readTextAttributes(store, record),
    })),
    readRanges(getRecords(STRAND_KINDS.owners), (record) => record.readIds(2)),
    readRanges(getRecords(STRAND_KINDS.ownedObjects), readOwnedIds),
  ].map(createRangeFinder);

  const partsByOwner = new Map();
  const {length} = characters ?? text;
  let start = 0;
  while (start < length) {
    const offset = start;
    const [paragraph, character, owner, owned] = rangeFinders.map((findRange) =>
      findRange(offset),
    );
    // Objects belong to the first character of their range.
    const ownedIds = owned.start === start ? owned.value : [];
    const end =
      ownedIds.length > 0
        ? start + 1
        : Math.min(length, paragraph.end, character.end, owner.end, owned.end);
    const [ownerId, cellId] = owner.value ?? [storyId, 0];
    if (!partsByOwner.has(ownerId)) partsByOwner.set(ownerId, new Map());
    const partsByCell = partsByOwner.get(ownerId);
    if (!partsByCell.has(cellId)) partsByCell.set(cellId, []);
    partsByCell.get(cellId).push({
      run: {
        ...NO_FORMAT,
        ...paragraph.value,
        ...character.value,
        text: sliceText(start, end)
          .replaceAll(TABLE_ROW_MARKER, '')
          .replaceAll(TAG_MARKER, ''),
      },
      ownedIds,
    });
    start = end;
  }
  return partsByOwner;
}

export function readStory(source, storyId) {
  const {store} = source;
  const partsByOwner = splitText(store, storyId);

  function resolveParts(parts) {
    return parts.flatMap(({run, ownedIds}) => {
      if (ownedIds.length === 0) return [run];
      return store
        .readKnownObjects(
          ownedIds,
          (id) =>
            INLINE_READERS[store.getClass(id)]?.(source, id, {
              takeRuns,
              takeAllRuns,
            }) ?? [],
        )
        .flat()
        .map((fields) => ({...run, text: '', ...fields}));
    });
  }

  /** Removes and returns the text of the story itself, a cell or a footnote, without its terminator. */
  function takeRuns(ownerId, cellId) {
    const parts = partsByOwner.get(ownerId)?.get(cellId) ?? [];
    partsByOwner.get(ownerId)?.delete(cellId);
    const lastRun = parts[parts.length - 1]?.run;
    if (lastRun) lastRun.text = lastRun.text.replace(/\r$/, '');
    return resolveParts(parts);
  }

  /** Removes and returns the text of all cells of a table, as consecutive paragraphs. */
  function takeAllRuns(ownerId) {
    const parts = [...(partsByOwner.get(ownerId)?.values() ?? [])].flat();
    partsByOwner.delete(ownerId);
    return resolveParts(parts);
  }

  return {
    runs: takeRuns(storyId, 0),
    isVertical: store.findChunk(storyId, CHUNKS.options)?.readUint16() === 1,
  };
}
