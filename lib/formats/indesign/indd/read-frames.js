import {VERTICAL_JUSTIFICATIONS} from '../attributes';

// A text frame has a child that holds its columns. A frame list has all columns of a story in order.

export const COLUMN_CONTAINER_CLASS = 0x263;

const CHUNKS = {
  children: 0x15b,
  frameListContent: 0x205,
  frameList: 0x220,
  alignment: 0x2ce,
  columns: 0x2d1,
  insets: 0x3723,
  ignoresWrap: 0x3730,
  textPath: 0xb30a,
  textPathChildren: 0xb334,
};
const FIRST_BASELINE_OFFSETS = [
  'LeadingOffset',
  'AscentOffset',
  'CapHeight',
  'EmboxHeight',
  'XHeight',
];
const AUTO_SIZING_TYPES = ['Off', 'HeightOnly', 'WidthOnly', 'HeightAndWidth'];
const AUTO_SIZING_OFFSET = 22;

export function readChildIds(store, id, chunkId = CHUNKS.children) {
  return store.findChunk(id, chunkId)?.skipBytes(8).readIds() ?? [];
}

/** Returns `{storyId, threadIndex}` for the object that holds the columns of a frame. */
export function readThreadMember(store, containerId) {
  const [columnId] = readChildIds(store, containerId);
  const frameListId = store.getChunk(columnId, CHUNKS.frameList).readUint32();
  const frameList = store.getChunk(frameListId, CHUNKS.frameListContent);
  return {
    storyId: frameList.readUint32(),
    threadIndex: frameList.readIds().indexOf(columnId),
  };
}

export function readTextFrameAttributes(store, id, containerId) {
  const columns = store.findChunk(containerId, CHUNKS.columns);
  const alignment = store.findChunk(containerId, CHUNKS.alignment);
  const insets = store.findChunk(id, CHUNKS.insets)?.skipBytes(12).readSides();
  return {
    TextColumnCount: columns?.readUint32(),
    TextColumnGutter: columns?.readDouble(),
    InsetSpacing: insets && [
      insets.top,
      insets.left,
      insets.bottom,
      insets.right,
    ],
    FirstBaselineOffset: FIRST_BASELINE_OFFSETS[alignment?.readUint16() ?? 0],
    VerticalJustification:
      VERTICAL_JUSTIFICATIONS[alignment?.readUint16() ?? 0],
    AutoSizingType: alignment?.seekTo(AUTO_SIZING_OFFSET).hasBytes(2)
      ? AUTO_SIZING_TYPES[alignment.readUint16()]
      : 'Off',
    IgnoreWrap: store.findChunk(containerId, CHUNKS.ignoresWrap)?.readBoolean(),
  };
}

export function readTextPath(store, id) {
  const settings = store.findChunk(id, CHUNKS.textPath);
  const textPathId = settings?.readUint32();
  if (!textPathId) return null;
  const [containerId] = readChildIds(
    store,
    textPathId,
    CHUNKS.textPathChildren,
  );
  return {
    ...readThreadMember(store, containerId),
    isFlipped: settings.seekTo(16).readBoolean(),
    start: settings.readDouble(),
    end: settings.readDouble(),
  };
}
