import {getStyleAttributes} from '../publication';

const DEFAULT_INSET_PT = 4;

const RULE_PROPERTIES = [
  'StrokeWeight',
  'StrokeColor',
  'StrokeTint',
  'StrokeType',
];

/** Returns 'Start' or 'End' for a row or column of an alternating pattern, or null without one. */
function getAlternation(attributes, pattern, index) {
  const startCount = attributes[`Start${pattern}Count`] ?? 0;
  const period = startCount + (attributes[`End${pattern}Count`] ?? 0);
  if (period === 0 || index < 0) return null;
  return index % period < startCount ? 'Start' : 'End';
}

/** `axis` is 'Row' or 'Column'. */
function getAlternatingFill(attributes, axis, index, count) {
  const firstIndex = attributes[`SkipFirstAlternatingFill${axis}s`] ?? 0;
  const endIndex = count - (attributes[`SkipLastAlternatingFill${axis}s`] ?? 0);
  const part =
    index < endIndex &&
    getAlternation(attributes, `${axis}Fill`, index - firstIndex);
  return part
    ? {
        FillColor: attributes[`${part}${axis}FillColor`],
        FillTint: attributes[`${part}${axis}FillTint`],
      }
    : null;
}

function getRegion(
  {rows, columnWidths, headerRowCount, footerRowCount},
  {row, column, columnSpan},
) {
  if (row < headerRowCount) return 'Header';
  if (row >= rows.length - footerRowCount) return 'Footer';
  if (column === 0) return 'LeftColumn';
  return column + columnSpan === columnWidths.length ? 'RightColumn' : 'Body';
}

/** Returns a Cell with the attributes that are in effect for it. `table` has those of its style already. */
export function resolveCell({styles}, table, cell) {
  const {
    attributes: tableAttributes,
    rows,
    columnWidths,
    headerRowCount,
    footerRowCount,
  } = table;
  const ownRegion = getRegion(table, cell);
  const region =
    tableAttributes[`${ownRegion}RegionSameAsBodyRegion`] === false
      ? ownRegion
      : 'Body';
  const bodyRowCount = rows.length - headerRowCount - footerRowCount;
  const attributes = {
    ...Object.fromEntries(
      ['TopInset', 'RightInset', 'BottomInset', 'LeftInset'].map((name) => [
        name,
        tableAttributes[name] ?? DEFAULT_INSET_PT,
      ]),
    ),
    ...getStyleAttributes(
      styles.cell,
      tableAttributes[`${region}RegionCellStyle`],
    ),
    ...getStyleAttributes(styles.cell, cell.styleId),
    ...cell.attributes,
  };
  const fill =
    !attributes.FillColor &&
    (getAlternatingFill(
      tableAttributes,
      'Row',
      cell.row - headerRowCount,
      bodyRowCount,
    ) ??
      getAlternatingFill(
        tableAttributes,
        'Column',
        cell.column,
        columnWidths.length,
      ));
  return {...cell, attributes: {...attributes, ...fill}};
}

function pickRule(attributes, prefix) {
  return Object.fromEntries(
    RULE_PROPERTIES.map((name) => [
      name,
      attributes[prefix + name] ?? null,
    ]).filter(([, value]) => value !== null),
  );
}

const AXES = {
  Row: {sides: ['Top', 'Bottom'], getCount: ({rows}) => rows.length},
  Column: {
    sides: ['Left', 'Right'],
    getCount: ({columnWidths}) => columnWidths.length,
  },
};

/**
 * Returns the stroke attributes of the rule before row or column `index`, between the cells `before`
 * and `after`. Either is undefined at the border of the table.
 */
export function resolveRule(table, {axis, index, before, after}) {
  const {sides, getCount} = AXES[axis];
  const [startSide, endSide] = sides;
  let prefix = `${getAlternation(table.attributes, `${axis}Stroke`, index - 1) ?? 'Start'}${axis}`;
  if (index === 0) prefix = `${startSide}Border`;
  else if (index === getCount(table)) prefix = `${endSide}Border`;
  const edges = [
    {attributes: before?.attributes ?? {}, prefix: `${endSide}Edge`},
    {attributes: after?.attributes ?? {}, prefix: `${startSide}Edge`},
  ];
  const [firstPriority, secondPriority] = edges.map(
    (edge) => edge.attributes[`${edge.prefix}StrokePriority`] ?? 0,
  );
  if (firstPriority >= secondPriority) edges.reverse();
  return Object.assign(
    pickRule(table.attributes, prefix),
    ...edges.map((edge) => pickRule(edge.attributes, edge.prefix)),
  );
}
