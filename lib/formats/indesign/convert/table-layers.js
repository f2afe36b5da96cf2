import {createGroupLayer, createPathLayer} from '../../../document';
import {
  SubpathBuilder,
  createPolygonSubpath,
  createRotation,
  createScale,
  createTranslation,
  getBoundsCenter,
  getBoundsCorners,
  multiplyMatrices,
  scaleBounds,
  toRadians,
  toRect,
} from '../../../geometry';
import {createRange} from '../../../runtime';
import {convertPaint} from './colors';
import {addItem} from './items';
import {getItemBounds} from './outlines';
import {convertStroke} from './strokes';
import {resolveRule} from './table-formats';
import {VERTICAL_ALIGNMENTS, addContentFrame} from './text-frames';

function getCellBounds(
  {columnEdges, rowEdges},
  {row, column, rowSpan, columnSpan},
) {
  return {
    minX: columnEdges[column],
    minY: rowEdges[row],
    maxX: columnEdges[column + columnSpan],
    maxY: rowEdges[row + rowSpan],
  };
}

/** Returns the part of an Outline that paints need, for `bounds` in the pixels of the table. */
function createPaintOutline({scale}, bounds, subpath) {
  return {
    bounds: scaleBounds(bounds, 1 / scale),
    toLayer: createScale(scale),
    subpaths: [subpath],
  };
}

/** Adds one path layer for each distinct `style` among `parts`, so a large table stays within the layer limit. */
function addMergedPaths(conversion, name, parts, scope) {
  const layersByStyle = new Map();
  parts.forEach(({style, subpath}) => {
    const key = JSON.stringify(style);
    if (!layersByStyle.has(key))
      layersByStyle.set(
        key,
        conversion.addLayer(
          scope,
          createPathLayer({name, subpaths: [], ...style}),
        ),
      );
    layersByStyle.get(key).payload.subpaths.push(subpath);
  });
}

function listFills(conversion, table, cells) {
  return cells.flatMap((cell) => {
    const bounds = getCellBounds(table, cell);
    const subpath = createPolygonSubpath(getBoundsCorners(bounds));
    const fill = convertPaint(
      conversion,
      cell.attributes,
      'Fill',
      createPaintOutline(conversion, bounds, subpath),
    );
    return fill ? [{style: {fill}, subpath}] : [];
  });
}

/** Returns each side of a grid position that bounds one of `cells`, with the cells `before` and `after` it. */
function listRuleSegments(cells) {
  const segments = new Map();
  function addSegments(axis, index, offsets, fields) {
    offsets.forEach((offset) => {
      const key = `${axis}/${index}/${offset}`;
      segments.set(key, {axis, index, offset, ...segments.get(key), ...fields});
    });
  }
  cells.forEach((cell) => {
    const {row, column, rowSpan, columnSpan} = cell;
    const columns = createRange(column, column + columnSpan);
    const rows = createRange(row, row + rowSpan);
    addSegments('Column', column, rows, {after: cell});
    addSegments('Column', column + columnSpan, rows, {before: cell});
    addSegments('Row', row, columns, {after: cell});
    addSegments('Row', row + rowSpan, columns, {before: cell});
  });
  return [...segments.values()];
}

function listRules(conversion, table, cells) {
  return listRuleSegments(cells).flatMap((segment) => {
    const {axis, index, offset} = segment;
    const attributes = resolveRule(table, segment);
    const bounds = getCellBounds(
      table,
      axis === 'Row'
        ? {row: index, rowSpan: 0, column: offset, columnSpan: 1}
        : {row: offset, rowSpan: 1, column: index, columnSpan: 0},
    );
    const [subpath] = new SubpathBuilder()
      .moveTo(bounds.minX, bounds.minY)
      .lineTo(bounds.maxX, bounds.maxY)
      .getSubpaths();
    const typeName = attributes.StrokeType?.name ?? 'Solid';
    // Projecting caps close the corners. The type 'n' is no rule.
    const stroke =
      typeName !== 'n' &&
      convertStroke(
        conversion,
        {
          ...attributes,
          EndCap: typeName === 'Solid' ? 'ProjectingEndCap' : 'ButtEndCap',
        },
        createPaintOutline(conversion, bounds, subpath),
      );
    return stroke ? [{style: {stroke}, subpath}] : [];
  });
}

function addCellText(conversion, {content, insets, attributes}, bounds, scope) {
  const {RotationAngle = 0, VerticalJustification} = attributes;
  const rect = toRect(bounds);
  const [width, height] =
    RotationAngle % 180 === 0
      ? [rect.width, rect.height]
      : [rect.height, rect.width];
  const center = getBoundsCenter(bounds);
  const transform = multiplyMatrices(
    createTranslation(center.x, center.y),
    createRotation(toRadians(RotationAngle)),
    createTranslation(-width / 2, -height / 2),
  );
  const verticalAlignment = VERTICAL_ALIGNMENTS[VerticalJustification] ?? 'top';
  addContentFrame(
    conversion,
    content,
    {width, height, transform, insets, verticalAlignment, ignoresWrap: true},
    scope,
  );
}

async function addCellItems(conversion, {items}, bounds, scope) {
  const cellCenter = getBoundsCenter(bounds);
  for (const item of items.filter(getItemBounds)) {
    const itemCenter = getBoundsCenter(getItemBounds(item));
    const matrix = multiplyMatrices(
      createTranslation(cellCenter.x, cellCenter.y),
      createScale(conversion.scale),
      createTranslation(-itemCenter.x, -itemCenter.y),
    );
    await addItem(conversion, item, {...scope, matrix});
  }
}

/** Resolves to a group for consecutive `bands` of a measured table. `transform` places their top left corner. */
export async function addTableGroup(
  conversion,
  {table, bands, transform},
  outerScope,
) {
  const {LeftBorderStrokeWeight = 0, TopBorderStrokeWeight = 0} =
    table.attributes;
  // The outer edge of the border is at the margin.
  const offset = createTranslation(
    (LeftBorderStrokeWeight * conversion.scale) / 2,
    (TopBorderStrokeWeight * conversion.scale) / 2 -
      table.rowEdges[bands[0].startRow],
  );
  const group = conversion.addLayer(
    outerScope,
    createGroupLayer({
      name: 'Table',
      transform: multiplyMatrices(transform, offset),
    }),
  );
  const scope = {...outerScope, parentId: group.id};
  const cells = bands.flatMap((band) => band.cells);
  addMergedPaths(
    conversion,
    'Fills',
    listFills(conversion, table, cells),
    scope,
  );
  for (const cell of cells)
    await addCellItems(conversion, cell, getCellBounds(table, cell), scope);
  addMergedPaths(
    conversion,
    'Rules',
    listRules(conversion, table, cells),
    scope,
  );
  cells
    .filter(({content}) => content)
    .forEach((cell) =>
      addCellText(conversion, cell, getCellBounds(table, cell), scope),
    );
  return group;
}
