import {MESSAGES} from '../messages';
import {readChildIds} from './read-frames';
import {readItems} from './read-items';
import {readTable} from './read-table';

const CLASSES = {
  anchor: 0x262,
  footnote: 0x24f,
  endnote: 0x2805,
  tableAnchor: 0xb651,
  variableInstance: 0xca64,
  variable: 0xcab4,
};
const CHUNKS = {
  anchoredItems: 0x2c8,
  anchorSettings: 0x2800,
  table: 0xb67d,
  variableName: 0x100b,
  variable: 0x28bd,
};
const FOOTNOTE_CELL_ID = 1;
const VARIABLE_TYPES = {customText: 0xcaa3, chapterNumber: 0xcaa9};
const POSITIONS = ['InlinePosition', 'Anchored', 'AboveLine'];
const REFERENCE_POINTS = ['ColumnEdge', 'TextFrame', 'PageMargins', 'PageEdge'];
const HORIZONTAL_SIDES = ['Right', 'Center', 'Left'];
const VERTICAL_SIDES = ['Top', 'Center', 'Bottom'];

/** Returns the text of each variable, by name. INDD does not store computed text, so that shows as its name. */
export function readVariableTexts(store) {
  const variables = store.readClass(CLASSES.variable, (id) => {
    const cursor = store.getChunk(id, CHUNKS.variable);
    const [name, customText] = [cursor.readText(), cursor.readText()];
    const texts = {
      [VARIABLE_TYPES.customText]: customText,
      [VARIABLE_TYPES.chapterNumber]: '1',
    };
    const text = texts[cursor.readUint32()] ?? `<${name}>`;
    return [name, cursor.skipBytes(12).readText() + text + cursor.readText()];
  });
  return new Map(variables.values());
}

function readAnchorAttributes(cursor) {
  if (!cursor) return {};
  const readCode = (offset, names) => names[cursor.seekTo(offset).readUint16()];
  return {
    AnchorYoffset: cursor.readDouble(),
    AnchorXoffset: cursor.seekTo(16).readDouble(),
    AnchoredPosition: readCode(40, POSITIONS),
    HorizontalReferencePoint:
      readCode(42, REFERENCE_POINTS) ?? 'AnchorLocation',
    VerticalReferencePoint: readCode(44, REFERENCE_POINTS) ?? 'LineBaseline',
    AnchorPoint: `${readCode(50, VERTICAL_SIDES)}${readCode(46, HORIZONTAL_SIDES)}Anchor`,
    HorizontalAlignment: `${readCode(48, HORIZONTAL_SIDES)}Align`,
    VerticalAlignment: `${readCode(52, VERTICAL_SIDES)}Align`,
    SpineRelative: cursor.readBoolean(),
  };
}

function readAnchoredItems(source, id) {
  const {store} = source;
  const anchorAttributes = readAnchorAttributes(
    store.findChunk(id, CHUNKS.anchorSettings),
  );
  return readItems(source, readChildIds(store, id, CHUNKS.anchoredItems)).map(
    (item) => ({
      inline: {
        kind: 'item',
        item: {...item, attributes: {...item.attributes, ...anchorAttributes}},
      },
    }),
  );
}

function readAnchoredTable(source, id, {takeRuns, takeAllRuns}) {
  const {store} = source;
  const tableId = store.getChunk(id, CHUNKS.table).readUint32();
  // A table that continues in further frames has an anchor for each of them.
  if (store.visitedIds.has(tableId)) return [];
  const [table] = store.readKnownObjects(
    [tableId],
    () => readTable(source, tableId, (cellId) => takeRuns(tableId, cellId)),
    MESSAGES.unknownTable,
  );
  return table ? [{inline: {kind: 'table', table}}] : takeAllRuns(tableId);
}

function readVariableInstance({store, variableTexts}, id) {
  store.messages.add(MESSAGES.textVariable);
  return [
    {
      text:
        variableTexts.get(
          store.getChunk(id, CHUNKS.variableName).readString(),
        ) ?? '',
    },
  ];
}

/** By the class of an object that a character owns: returns the fields of the runs that replace it. */
export const INLINE_READERS = {
  [CLASSES.anchor]: readAnchoredItems,
  [CLASSES.tableAnchor]: readAnchoredTable,
  [CLASSES.footnote]: (source, id, {takeRuns}) => [
    {inline: {kind: 'footnote', runs: takeRuns(id, FOOTNOTE_CELL_ID)}},
  ],
  [CLASSES.endnote]: () => [{inline: {kind: 'endnote'}}],
  [CLASSES.variableInstance]: readVariableInstance,
};
