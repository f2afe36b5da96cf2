import {assertLayerCount} from '../../../document';
import {assertValid, getStyleAttributes} from '../publication';
import {scaleSides} from './pages';
import {resolveCell} from './table-formats';
import {measureTextHeight} from './text-measurement';

/**
 * Rows that stay in one column because a cell spans them.
 * @typedef {{startRow: number, endRow: number, height: number, cells: object[], footnoteAnchors: Anchor[]}} Band
 */

/** Returns the positions of the edges between consecutive `sizes`, from 0. */
function listEdges(sizes) {
  const edges = [0];
  sizes.forEach((size, index) => edges.push(edges[index] + size));
  return edges;
}

function assertCellInGrid(
  {rows, columnWidths},
  {row, column, rowSpan, columnSpan},
) {
  const isRange = (start, span, {length}) =>
    Number.isInteger(start) &&
    Number.isInteger(span) &&
    start >= 0 &&
    span >= 1 &&
    start + span <= length;
  assertValid(
    isRange(row, rowSpan, rows) && isRange(column, columnSpan, columnWidths),
    `cell ${column}:${row} is outside its table`,
  );
}

/** `cells` are sorted by row. */
function groupIntoBands(cells, rowEdges) {
  const bands = [];
  cells.forEach((cell) => {
    if (!(cell.row < bands[bands.length - 1]?.endRow))
      bands.push({startRow: cell.row, endRow: 0, cells: []});
    const band = bands[bands.length - 1];
    band.endRow = Math.max(band.endRow, cell.row + cell.rowSpan);
    band.cells.push(cell);
  });
  return bands.map((band) => ({
    ...band,
    height: rowEdges[band.endRow] - rowEdges[band.startRow],
    footnoteAnchors: band.cells.flatMap((cell) => cell.footnoteAnchors),
  }));
}

/**
 * Resolves to a Table with its sizes in pixels: `columnEdges`, `rowEdges`, `width` and `bands`. Each
 * cell also has `insets` and the `content` from `convertCellRuns(runs, textWidth)`.
 */
export async function measureTable(conversion, source, convertCellRuns) {
  const {publication, scale} = conversion;
  const attributes = {
    ...getStyleAttributes(publication.styles.table, source.styleId),
    ...source.attributes,
  };
  const table = {...source, attributes};
  const columnEdges = listEdges(
    source.columnWidths.map((width) => width * scale),
  );
  const rowHeights = source.rows.map(
    ({SingleRowHeight = 0}) => Math.max(1, SingleRowHeight) * scale,
  );
  const sourceCells = [...source.cells].sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );
  const cells = [];
  let frameCount = 0;
  for (const sourceCell of sourceCells) {
    assertCellInGrid(table, sourceCell);
    const cell = resolveCell(publication, table, sourceCell);
    const {row, column, rowSpan, columnSpan} = cell;
    const {
      TopInset: top,
      RightInset: right,
      BottomInset: bottom,
      LeftInset: left,
      RotationAngle,
    } = cell.attributes;
    const insets = scaleSides({top, right, bottom, left}, scale);
    const textWidth =
      columnEdges[column + columnSpan] -
      columnEdges[column] -
      insets.left -
      insets.right;
    const {paragraphs, anchors} = await convertCellRuns(cell.runs, textWidth);
    const hasText =
      paragraphs.some(({text}) => text !== '') || anchors.length > 0;
    frameCount += Number(hasText);
    assertLayerCount(frameCount);

    // A substitute font can need more lines than the stored height has room for.
    const lastRow = row + rowSpan - 1;
    if (hasText && !RotationAngle && source.rows[lastRow].AutoGrow !== false) {
      const neededHeight =
        insets.top +
        (await measureTextHeight(conversion, paragraphs, textWidth)) +
        insets.bottom;
      rowHeights[lastRow] += Math.max(
        0,
        neededHeight - listEdges(rowHeights.slice(row, lastRow + 1))[rowSpan],
      );
    }
    cells.push({
      ...cell,
      insets,
      content: hasText
        ? {paragraphs, anchors: anchors.filter(({footnote}) => !footnote)}
        : null,
      footnoteAnchors: anchors.filter(({footnote}) => footnote),
    });
  }
  const rowEdges = listEdges(rowHeights);
  return {
    ...table,
    columnEdges,
    rowEdges,
    width: columnEdges[columnEdges.length - 1],
    spaceBefore: Math.max(0, attributes.SpaceBefore ?? 0) * scale,
    spaceAfter: Math.max(0, attributes.SpaceAfter ?? 0) * scale,
    bands: groupIntoBands(cells, rowEdges),
  };
}
