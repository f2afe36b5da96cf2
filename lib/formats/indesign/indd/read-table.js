import {createRange} from '../../../runtime';
import {
  readAttributeRecord,
  readTableAttributes,
  readValues,
} from './read-attributes';
import {readChildIds} from './read-frames';
import {readItems} from './read-items';
import {readStrand} from './read-strand';

const CELL_STRAND_CLASS = 0xb606;
const CHUNKS = {
  size: 0xb608,
  rows: 0xb616,
  columns: 0xb617,
  attributes: 0xb668,
  parts: 0xb6fb,
  style: 0xb6fc,
  graphicCellItems: 0x10466,
};
const CELL_RECORD_IDS = {text: 0xb666, graphic: 0x10469};
const GRAPHIC_CELL_ID_OFFSET = 70;
const DEFAULT_INSET = 4;

/** Expands `{count, value}` groups to one value for each of `totalCount` rows or columns. */
function expandGroups(groups, totalCount) {
  const values = [];
  groups.forEach(({count, value}) => {
    if (values.length + count > totalCount)
      throw new RangeError(`groups exceed ${totalCount} positions`);
    createRange(0, count).forEach(() => values.push(value));
  });
  return values;
}

function readTrackAttributes(store, cursor, totalCount) {
  const groups = cursor.readArray(cursor.readUint32(), () => {
    const count = cursor.readUint32();
    const value = cursor.readBoolean()
      ? readTableAttributes(store, cursor)
      : {};
    cursor.skipBytes(8);
    return {count, value};
  });
  return expandGroups(groups, totalCount);
}

/** Reads rows that share their formats. A position has a `record` if a cell starts at it. */
function readGridRows(store, cursor) {
  const formatGroups = cursor.readArray(cursor.readUint32(), () => ({
    count: cursor.readUint32(),
    value: {
      attributes: cursor.readBoolean()
        ? readTableAttributes(store, cursor)
        : {},
      styleId: cursor.skipBytes(4).readReference(),
    },
  }));
  const idRows = cursor.readArray(cursor.readUint32(), () => cursor.readIds());
  const recordRows = cursor.readArray(cursor.readUint32(), () =>
    cursor.readArray(cursor.readUint16(), () => readAttributeRecord(cursor)),
  );
  return idRows.map((cellIds, row) => {
    const formats = expandGroups(formatGroups, cellIds.length);
    return cellIds.map((cellId, column) => {
      const record = recordRows[row]?.[column];
      return {
        cellId,
        attributes: {},
        styleId: null,
        ...formats[column],
        record: Object.values(CELL_RECORD_IDS).includes(record?.id)
          ? {id: record.id, values: readValues(record.payload)}
          : null,
        isCovered: false,
      };
    });
  });
}

/** Returns the width in which InDesign last set the text of a cell, or null if it never did. */
function readTextWidth({id, values: [, layout]}) {
  if (id !== CELL_RECORD_IDS.text || !layout) return null;
  const flags = layout.readUint32();
  if (layout.readUint32() === 0) return null;
  if ((flags & 0xf) === 0xf) layout.skipBytes(4);
  if (layout.readUint32() >>> 31) layout.skipBytes(4);
  return layout.skipBytes(16).readDouble();
}

/**
 * Spans are not stored. A position without a record belongs to the cell at its left or to one
 * above, and the width of the text tells which.
 */
function findColumnSpan(positions, column, columnWidths) {
  let maxSpan = 1;
  while (
    column + maxSpan < positions.length &&
    !positions[column + maxSpan].record
  )
    maxSpan += 1;
  const {record, attributes} = positions[column];
  const textWidth = maxSpan > 1 && readTextWidth(record);
  if (!(textWidth > 0)) return maxSpan;
  const {LeftInset = DEFAULT_INSET, RightInset = DEFAULT_INSET} = attributes;
  let remainingWidth =
    textWidth + LeftInset + RightInset - columnWidths[column];
  let span = 1;
  while (span < maxSpan && remainingWidth > columnWidths[column + span] / 2) {
    remainingWidth -= columnWidths[column + span];
    span += 1;
  }
  return span;
}

function locateCells(grid, columnWidths) {
  const cells = grid.flatMap((positions, row) =>
    positions.flatMap(({record}, column) =>
      record
        ? [
            {
              row,
              column,
              rowSpan: 1,
              columnSpan: findColumnSpan(positions, column, columnWidths),
            },
          ]
        : [],
    ),
  );
  const getPositions = ({column, columnSpan}, row) =>
    grid[row]?.slice(column, column + columnSpan);
  const markCovered = (position) => Object.assign(position, {isCovered: true});
  cells.forEach((cell) => getPositions(cell, cell.row).forEach(markCovered));
  cells.forEach((cell) => {
    while (
      getPositions(cell, cell.row + cell.rowSpan)?.every(
        ({isCovered}) => !isCovered,
      )
    ) {
      getPositions(cell, cell.row + cell.rowSpan).forEach(markCovered);
      cell.rowSpan += 1;
    }
  });
  return cells;
}

/** The right and bottom edges of a merged cell are stored at its last column and row. */
function getCellAttributes(grid, {row, column, rowSpan, columnSpan}) {
  const pickEdge = (position, edge) =>
    Object.entries(position?.attributes ?? {}).filter(([name]) =>
      name.startsWith(edge),
    );
  return {
    ...grid[row][column].attributes,
    ...Object.fromEntries(
      pickEdge(grid[row][column + columnSpan - 1], 'RightEdge'),
    ),
    ...Object.fromEntries(
      pickEdge(grid[row + rowSpan - 1][column], 'BottomEdge'),
    ),
  };
}

function readCellItems(source, {id, values: [value]}) {
  if (id !== CELL_RECORD_IDS.graphic || !value) return [];
  const cellId = value.seekTo(GRAPHIC_CELL_ID_OFFSET).readUint32();
  return readItems(
    source,
    readChildIds(source.store, cellId, CHUNKS.graphicCellItems),
  );
}

/** The text of the cells is part of the table's story, from which `takeCellRuns(cellId)` returns it. */
export function readTable(source, id, takeCellRuns) {
  const {store} = source;
  store.markVisited(id);
  const [rowCount, columnCount, headerRowCount, footerRowCount] = store
    .getChunk(id, CHUNKS.size)
    .readIds(4);
  const parts = store.getChunk(id, CHUNKS.parts);
  const strandId = parts
    .readArray(parts.readUint32(), () => parts.readIds(2))
    .find(([, classId]) => classId === CELL_STRAND_CLASS)?.[0];
  const grid = readStrand(store, strandId)
    .records.flatMap((record) => readGridRows(store, record))
    .map((positions) => positions.slice(0, columnCount));
  if (
    grid.length !== rowCount ||
    !grid.some(({length}) => length === columnCount)
  )
    throw new RangeError(
      `table ${id} does not have ${rowCount} × ${columnCount} positions`,
    );

  const rows = readTrackAttributes(
    store,
    store.getChunk(id, CHUNKS.rows),
    rowCount,
  );
  const columnWidths = readTrackAttributes(
    store,
    store.getChunk(id, CHUNKS.columns),
    columnCount,
  ).map(({SingleColumnWidth = 0}) => SingleColumnWidth);
  return {
    styleId: store.findChunk(id, CHUNKS.style)?.readReference() ?? null,
    attributes: readTableAttributes(
      store,
      store.findChunk(id, CHUNKS.attributes),
    ),
    headerRowCount,
    footerRowCount,
    rows,
    columnWidths,
    cells: locateCells(grid, columnWidths).map((cell) => {
      const {cellId, styleId, record} = grid[cell.row][cell.column];
      return {
        ...cell,
        styleId,
        attributes: getCellAttributes(grid, cell),
        runs: takeCellRuns(cellId),
        items: readCellItems(source, record),
      };
    }),
  };
}
