import {IDENTITY_MATRIX} from '../../../geometry';
import {readChildIds} from './read-frames';
import {readItems} from './read-items';

// The children of a spread that are not page items.
const CLASSES = {page: 0x50f, guide: 0x3301};
const CHUNKS = {
  spreadLayers: 0x503,
  masterName: 0x1402,
  showsMasterItems: 0x140d,
  documentLayer: 0x302,
  layerChildren: 0x303,
  guide: 0x3308,
  pageTransform: 0x5cc,
  pageBounds: 0x5dd,
  cs4PageTransform: 0x151,
  cs4PageBounds: 0x154,
  margins: 0x51a,
  columns: 0x528,
  overrides: 0x1404,
  master: 0x140f,
};

// Margins and columns end with a flag, without which the page has those of its master.

function readOwnMargins(cursor) {
  const margins = cursor?.readSides();
  return cursor?.readBoolean() ? {margins} : {};
}

function readOwnColumns(cursor) {
  if (!cursor) return {};
  const edgeCount = cursor.readUint32();
  const columnGutter = cursor.skipBytes(8 * edgeCount).readDouble();
  return cursor.readBoolean() ? {columnCount: edgeCount / 2, columnGutter} : {};
}

function readPage(store, id) {
  store.markVisited(id);
  const getEitherChunk = (chunkId, cs4ChunkId) =>
    store.findChunk(id, chunkId) ?? store.getChunk(id, cs4ChunkId);
  const master = store.findChunk(id, CHUNKS.master);
  const overrides = store.findChunk(id, CHUNKS.overrides);
  return {
    id,
    bounds: getEitherChunk(
      CHUNKS.pageBounds,
      CHUNKS.cs4PageBounds,
    ).readBounds(),
    transform: getEitherChunk(
      CHUNKS.pageTransform,
      CHUNKS.cs4PageTransform,
    ).readMatrix(),
    ...readOwnMargins(store.findChunk(id, CHUNKS.margins)),
    ...readOwnColumns(store.findChunk(id, CHUNKS.columns)),
    masterId: master?.readReference() ?? null,
    masterTransform: master?.skipBytes(2).hasBytes()
      ? master.readMatrix()
      : IDENTITY_MATRIX,
    overriddenIds: overrides?.readUint32() ? overrides.readIds() : [],
  };
}

function readGuide(store, id) {
  const cursor = store.getChunk(id, CHUNKS.guide);
  const position = cursor.readDouble();
  const ownerId = cursor.readUint32();
  return {
    axis: cursor.readBoolean() ? 'y' : 'x',
    position,
    pageId: store.getClass(ownerId) === CLASSES.page ? ownerId : null,
  };
}

/** A spread has a list of children for each layer of the document. Pages and guides are among them. */
export function readSpread(source, id) {
  const {store} = source;
  store.markVisited(id);
  const name = store.findChunk(id, CHUNKS.masterName);
  const layers = readChildIds(store, id, CHUNKS.spreadLayers).map(
    (spreadLayerId) => ({
      layerId: store
        .findChunk(spreadLayerId, CHUNKS.documentLayer)
        ?.readUint32(),
      childIds: readChildIds(store, spreadLayerId, CHUNKS.layerChildren),
    }),
  );
  const listChildIds = (classId) =>
    layers.flatMap(({childIds}) =>
      childIds.filter((childId) => store.getClass(childId) === classId),
    );
  const isItem = (childId) =>
    !Object.values(CLASSES).includes(store.getClass(childId));
  return {
    id,
    name: name ? `${name.readString()}-${name.readString()}` : '',
    showsMasterItems:
      store.findChunk(id, CHUNKS.showsMasterItems)?.readBoolean() ?? true,
    pages: listChildIds(CLASSES.page).map((pageId) => readPage(store, pageId)),
    guides: store.readKnownObjects(listChildIds(CLASSES.guide), (guideId) =>
      readGuide(store, guideId),
    ),
    items: layers.flatMap(({layerId, childIds}) =>
      readItems(source, childIds.filter(isItem), {layerId}),
    ),
  };
}
