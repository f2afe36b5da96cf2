import {assertPageCount} from '../../../document';
import {runTask} from '../../../runtime';
import {openDatabase} from './database';
import {ObjectStore} from './object-store';
import {readFonts} from './read-fonts';
import {readVariableTexts} from './read-inlines';
import {readItemDefaults} from './read-items';
import {readStyles, readSwatches} from './read-resources';
import {readSpread} from './read-spread';
import {readStory} from './read-story';

const DOCUMENT_ID = 1;
const CLASSES = {preferences: 0x2202};
const CHUNKS = {
  storyIds: 0x222,
  layerIds: 0x301,
  layer: 0x304,
  spreadIds: 0x501,
  masterSpreadIds: 0x1401,
  sectionIds: 0x4c01,
  section: 0x4c02,
  documentSetup: 0x533,
  baselineGrid: 0x55f,
  units: 0x1202,
  footnoteOptions: 0x2820,
};
const LOADING_PROGRESS_RATIO = 0.6;
// The page setup of CS4 to CS5.5 is shorter, and has its fields 20 bytes earlier.
const CS6_SETUP_LENGTH = 146;
const UNITS = {
  0x1201: 'in',
  0x1202: 'in',
  0x1203: 'in',
  0x1204: 'in',
  0x120b: 'px',
};
const NUMBER_STYLES = {
  0x4c15: 'Arabic',
  0x4c16: 'UpperRoman',
  0x4c17: 'LowerRoman',
  0x4c18: 'UpperLetters',
  0x4c19: 'LowerLetters',
};

function readSetup(store) {
  const [id] = store.listIds(CLASSES.preferences);
  const setup = store.getChunk(id, CHUNKS.documentSetup);
  const seekToField = (offset) =>
    setup.seekTo(setup.length < CS6_SETUP_LENGTH ? offset - 20 : offset);
  const grid = store.findChunk(id, CHUNKS.baselineGrid);
  const [spacing, start] = grid?.seekTo(2).readDoubles(2) ?? [12, 36];
  return {
    hasFacingPages: seekToField(58).readUint32() === 2,
    bleed: Math.max(...seekToField(70).readDoubles(4)),
    isForPrint: !seekToField(142).hasBytes(4) || setup.readUint32() === 0,
    unit: UNITS[store.findChunk(id, CHUNKS.units)?.readUint32()] ?? 'mm',
    firstFootnoteNumber:
      store.findChunk(id, CHUNKS.footnoteOptions)?.seekTo(12).readUint32() ?? 1,
    baselineGrid: {
      start,
      spacing,
      startsAtMargin: grid?.seekTo(34).readBoolean() ?? false,
    },
  };
}

function readLayer(store, id) {
  const cursor = store.getChunk(id, CHUNKS.layer);
  return {
    id,
    isLocked: cursor.readBoolean(),
    isVisible: cursor.readBoolean(),
    isPrintable: cursor.readBoolean(),
    name: cursor.seekTo(18).readString(),
  };
}

function readSection(store, id) {
  const cursor = store.getChunk(id, CHUNKS.section);
  const [prefix, marker] = [cursor.readString(), cursor.readString()];
  const pageId = cursor.readReference();
  const [startNumber, styleCode, continuesNumbering] = cursor.readIds(3);
  const showsPrefix = cursor.hasBytes(4) && cursor.skipBytes(2).readBoolean();
  return {
    pageId,
    // A first section that continues does so from the previous document of a book.
    startNumber: continuesNumbering && pageId ? null : startNumber,
    numberStyle: NUMBER_STYLES[styleCode],
    prefix: showsPrefix ? prefix : '',
    marker,
  };
}

function* readPublication(store, onProgress) {
  yield* store.loadObjects((ratio) =>
    onProgress(ratio * LOADING_PROGRESS_RATIO),
  );
  const listIds = (chunkId) =>
    store.findChunk(DOCUMENT_ID, chunkId)?.readIds() ?? [];
  const source = {
    store,
    itemDefaults: readItemDefaults(store),
    variableTexts: readVariableTexts(store),
  };
  const [spreadIds, masterSpreadIds, storyIds] = [
    CHUNKS.spreadIds,
    CHUNKS.masterSpreadIds,
    CHUNKS.storyIds,
  ].map(listIds);
  assertPageCount(spreadIds.length);

  const stepRatio =
    (1 - LOADING_PROGRESS_RATIO) /
    (spreadIds.length + masterSpreadIds.length + storyIds.length);
  let progress = LOADING_PROGRESS_RATIO;
  function* readEach(ids, readObject) {
    const objects = [];
    for (const id of ids) {
      objects.push(readObject(id));
      progress += stepRatio;
      onProgress(Math.min(1, progress));
      yield;
    }
    return objects;
  }
  const readStoryEntries = (id) =>
    store.readKnownObjects([id], () => [id, readStory(source, id)]);

  return {
    setup: readSetup(store),
    // The first layer is internal, and holds the pages.
    layers: store.readKnownObjects(listIds(CHUNKS.layerIds).slice(1), (id) =>
      readLayer(store, id),
    ),
    sections: store.readKnownObjects(listIds(CHUNKS.sectionIds), (id) =>
      readSection(store, id),
    ),
    swatches: readSwatches(store),
    styles: readStyles(store),
    fonts: readFonts(store),
    spreads: yield* readEach(spreadIds, (id) => readSpread(source, id)),
    masterSpreads: yield* readEach(masterSpreadIds, (id) =>
      readSpread(source, id),
    ),
    stories: new Map((yield* readEach(storyIds, readStoryEntries)).flat()),
    messages: store.messages,
  };
}

/** Resolves to the Publication of an INDD file. */
export async function readIndd(reader, {signal, onProgress}) {
  const store = new ObjectStore(await openDatabase(reader), signal);
  return runTask(readPublication(store, onProgress), signal);
}
