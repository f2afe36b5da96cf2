import {assertNestingDepth} from '../../../document';
import {IDENTITY_MATRIX, createNode} from '../../../geometry';
import {MESSAGES} from '../messages';
import {parseLinkName} from '../publication';
import {readItemAttributes} from './read-attributes';
import {
  COLUMN_CONTAINER_CLASS,
  readChildIds,
  readTextFrameAttributes,
  readTextPath,
  readThreadMember,
} from './read-frames';

const CLASSES = {
  group: 0x401,
  shape: 0x6201,
  itemDefaults: 0x6e02,
  image: 0x1702,
  // It carries the XML tag of an empty frame.
  emptyContent: 0x2c65,
};
// Buttons, check boxes, radio buttons, text, list and combo boxes, signatures and multi-state objects.
const FORM_FIELD_CLASSES = [
  0x1450c, 0x1450d, 0x1450e, 0x1450f, 0x14510, 0x14511, 0x14512, 0x145d8,
];
const MEDIA_CLASSES = [0x14801, 0x14f01];
const CHUNKS = {
  transform: 0x151,
  groupTransform: 0x40d,
  fieldTransform: 0x14527,
  name: 0x2c10,
  groupName: 0x418,
  path: 0x162b,
  attributes: 0x6e03,
  isLocked: 0x2c2d,
  isVisible: 0x2c32,
  textWrap: 0x3703,
  fieldStates: 0x14521,
  fieldStateItems: 0x14526,
  graphicBounds: 0x1633,
  clipping: 0x2c1a,
  pdfPlacement: 0x251b,
  links: 0x8cbc,
  link: 0x8c9b,
  linkResource: 0x8c92,
  pastedData: 0x8c23,
  pastedPdfData: 0x2521,
  preview: 0x170d,
  previewData: 0x119,
};
const CORNER_POINT_TYPE = 2;
const TEXT_WRAP_MODES = {
  0: 'None',
  1: 'JumpObjectTextWrap',
  2: 'NextColumnTextWrap',
  3: 'BoundingBoxTextWrap',
  6: 'Contour',
};

function readOwnAttributes(store, id) {
  const list = store.findChunk(id, CHUNKS.attributes);
  const wrap = store.findChunk(id, CHUNKS.textWrap);
  return {
    ...readItemAttributes(store, list, list?.readUint32()),
    Visible: store.findChunk(id, CHUNKS.isVisible)?.readBoolean() ?? true,
    Locked: store.findChunk(id, CHUNKS.isLocked)?.readUint32() === 1,
    TextWrapMode: TEXT_WRAP_MODES[wrap ? wrap.readUint32() & 0xffff : 0],
    TextWrapOffset: wrap?.skipBytes(4).readSides(),
  };
}

/** Returns the values of the attributes that an item does not store. They are not its object style's. */
export function readItemDefaults(store) {
  return readOwnAttributes(store, store.listIds(CLASSES.itemDefaults)[0]);
}

function readTransform(store, id) {
  const cursor =
    store.findChunk(id, CHUNKS.transform) ??
    store.findChunk(id, CHUNKS.groupTransform) ??
    store.findChunk(id, CHUNKS.fieldTransform);
  return cursor?.readMatrix() ?? IDENTITY_MATRIX;
}

function readNode(cursor) {
  if (cursor.readUint32() === CORNER_POINT_TYPE)
    return createNode(cursor.readPoint());
  return createNode({
    inHandle: cursor.readPoint(),
    ...cursor.readPoint(),
    outHandle: cursor.readPoint(),
  });
}

function readSubpaths(store, id) {
  const cursor = store.getChunk(id, CHUNKS.path);
  return cursor.readArray(cursor.readUint32(), () => {
    const nodes = cursor.readArray(cursor.readUint32(), () => readNode(cursor));
    return {isClosed: !cursor.readBoolean(), nodes};
  });
}

/** Returns the `linkName` of a graphic, and the id of its file's bytes if they are in the document. */
function readLink(store, id) {
  const [linkId] =
    store.findChunk(id, CHUNKS.links)?.skipBytes(4).readIds() ?? [];
  if (!linkId) {
    const pasted =
      store.findChunk(id, CHUNKS.pastedPdfData) ??
      store.findChunk(id, CHUNKS.pastedData);
    return {linkName: null, dataId: pasted?.readUint32()};
  }
  const resourceId = store
    .getChunk(linkId, CHUNKS.link)
    .skipBytes(8)
    .readUint32();
  const resource = store.getChunk(resourceId, CHUNKS.linkResource);
  const uri = new TextDecoder().decode(
    resource.readBytes(resource.skipBytes(1).readUint32()),
  );
  return {
    linkName: parseLinkName(uri),
    dataId: resource.skipBytes(12).readUint32(),
  };
}

function readGraphic(store, id) {
  const {linkName, dataId} = readLink(store, id);
  const previewId = store.findChunk(id, CHUNKS.preview)?.readUint32();
  const readPreview = store.createDataReader(
    store.findChunk(previewId, CHUNKS.previewData)?.readUint32(),
  );
  // Some pasted images are stored only as their own preview.
  const isPastedImage = !linkName && store.getClass(id) === CLASSES.image;
  return {
    transform: readTransform(store, id),
    bounds: store.getChunk(id, CHUNKS.graphicBounds).readBounds(),
    attributes: readOwnAttributes(store, id),
    linkName,
    pageIndex:
      (store.findChunk(id, CHUNKS.pdfPlacement)?.readUint32() ?? 1) - 1,
    clipSubpaths: store.findChunk(id, CHUNKS.clipping)?.readUint32()
      ? readSubpaths(store, id)
      : [],
    readContents:
      store.createDataReader(dataId) ?? (isPastedImage ? readPreview : null),
    readPreview,
  };
}

/** Returns the items that a button or multi-state object shows, or undefined if it has no states. */
function readActiveStateIds(store, id) {
  const states = store.findChunk(id, CHUNKS.fieldStates);
  const items = store.findChunk(id, CHUNKS.fieldStateItems);
  if (!states || !items) return undefined;
  const activeStateId = states.readUint32();
  const keysByStateId = new Map(
    states.readArray(states.readUint32(), () => {
      const state = states.readSlice(10);
      return [state.readUint32(), state.skipBytes(2).readUint16()];
    }),
  );
  const idsByKey = new Map(
    items.readArray(items.skipBytes(8).readUint32(), () => [
      items.readUint32(),
      items.readIds(),
    ]),
  );
  return idsByKey.get(keysByStateId.get(activeStateId));
}

/** Returns the ids of what an item holds. A movie or sound is replaced by its poster. */
function readContentIds(store, id) {
  return (readActiveStateIds(store, id) ?? readChildIds(store, id)).flatMap(
    (childId) => {
      if (store.getClass(childId) === CLASSES.emptyContent) return [];
      if (!MEDIA_CLASSES.includes(store.getClass(childId))) return [childId];
      store.messages.add(MESSAGES.interactive);
      return readChildIds(store, childId);
    },
  );
}

function readItem(source, id, {layerId, depth}) {
  const {store, itemDefaults} = source;
  store.markVisited(id);
  assertNestingDepth(depth);
  const classId = store.getClass(id);
  const isShape = classId === CLASSES.shape;
  if (FORM_FIELD_CLASSES.includes(classId))
    store.messages.add(MESSAGES.interactive);
  else if (!isShape && classId !== CLASSES.group)
    throw new RangeError(`unknown item class ${classId}`);

  const contentIds = readContentIds(store, id);
  const containerId = contentIds.find(
    (childId) => store.getClass(childId) === COLUMN_CONTAINER_CLASS,
  );
  const graphicId =
    isShape &&
    contentIds.find((childId) =>
      store.findChunk(childId, CHUNKS.graphicBounds),
    );
  const childIds = contentIds.filter(
    (childId) => childId !== containerId && childId !== graphicId,
  );
  const name =
    store.findChunk(id, CHUNKS.name) ?? store.findChunk(id, CHUNKS.groupName);
  return {
    id,
    name: name?.readString() ?? '',
    layerId,
    transform: readTransform(store, id),
    attributes: {
      ...itemDefaults,
      ...readOwnAttributes(store, id),
      ...(containerId && readTextFrameAttributes(store, id, containerId)),
    },
    subpaths: isShape ? readSubpaths(store, id) : null,
    children: readItems(source, childIds, {depth: depth + 1}),
    textFrame: containerId ? readThreadMember(store, containerId) : null,
    textPath: readTextPath(store, id),
    graphic: graphicId ? readGraphic(store, graphicId) : null,
  };
}

/** `source` is `{store, itemDefaults}`. */
export function readItems(source, ids, {layerId = null, depth = 0} = {}) {
  return source.store.readKnownObjects(ids, (id) =>
    readItem(source, id, {layerId, depth}),
  );
}
