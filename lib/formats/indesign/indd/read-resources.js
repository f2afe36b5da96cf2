import tinycolor from 'tinycolor2';

import {
  createStops,
  readTableAttributes,
  readTextAttributes,
} from './read-attributes';

const CLASSES = {
  color: 0x1f05,
  gradient: 0x5503,
  noColor: 0x6e0b,
  textStyle: 0x205,
  styleGroup: 0xca8b,
  cellStyle: 0x2021a,
  tableStyle: 0xb63f,
};
const CHUNKS = {
  baseColor: 0x117,
  colorValue: 0x1f01,
  colorModel: 0x1f09,
  inkName: 0x1f0d,
  colorName: 0x1f10,
  tint: 0x1f24,
  gradientStops: 0x5503,
  styleHeader: 0x230,
  textAttributes: 0x23f,
  groupName: 0x28d2,
  groupMembers: 0x28d3,
  cellAttributes: 0x20253,
  tableAttributes: 0xb667,
};
const COLOR_SPACES = {5: 'rgb', 6: 'cmyk', 7: 'lab', 9: 'mixedInk', 14: 'hsb'};
const SPOT_MODEL = 1;
const LISTED_FLAG = 2;
const LINEAR_GRADIENT = 1;
const PARAGRAPH_STYLE_KIND = 1;
const ROOT_PARAGRAPH_STYLE_NAME = '[No paragraph style]';
// Two bytes were added before the name of a style in InDesign 2020.
const STYLE_NAME_OFFSETS = [24, 26];
// A cell style stores each edge under the ids that a cell uses for another edge.
const CELL_STYLE_EDGES = {
  Left: 'Top',
  Right: 'Bottom',
  Top: 'Right',
  Bottom: 'Left',
};

function convertHsbToRgb([h, s, v]) {
  const {r, g, b} = tinycolor.fromRatio({h, s, v}).toRgb();
  return [r / 255, g / 255, b / 255];
}

function readColor(store, id) {
  const baseId = store.findChunk(id, CHUNKS.baseColor)?.readUint32();
  const value = store.findChunk(id, CHUNKS.colorValue);
  if (!value)
    return {
      kind: 'tint',
      baseId,
      percent: store.getChunk(id, CHUNKS.tint).readDouble(),
    };
  const space = COLOR_SPACES[value.readUint32()];
  if (!space) throw new RangeError(`color ${id} has an unknown space`);
  const components = value.readDoubles(value.readUint16());
  const header = store.findChunk(id, CHUNKS.colorName);
  const name = header?.readString() ?? '';
  const model = store.findChunk(id, CHUNKS.colorModel);
  if (space === 'mixedInk') {
    const inkIds = (model ?? store.getChunk(baseId, CHUNKS.colorModel))
      .skipBytes(4)
      .readIds();
    const inks = components.map((coverage, index) => ({
      name: store.getChunk(inkIds[index], CHUNKS.inkName).readString(),
      coverage,
    }));
    return {kind: 'mixedInk', name, inks};
  }
  return {
    kind: 'color',
    name,
    isListed: Boolean(header && header.readUint32() & LISTED_FLAG),
    isSpot: model?.readUint32() === SPOT_MODEL,
    ...(space === 'hsb'
      ? {space: 'rgb', components: convertHsbToRgb(components)}
      : {space, components}),
  };
}

function readGradient(store, id) {
  const cursor = store.getChunk(id, CHUNKS.gradientStops);
  const count = cursor.readUint16();
  const colorIds = cursor.readIds(count);
  const stops = createStops(
    cursor.readDoubles(count),
    cursor.readDoubles(count),
  );
  return {
    kind: 'gradient',
    isRadial: cursor.readUint32() !== LINEAR_GRADIENT,
    stops: stops.map((stop, index) => ({...stop, colorId: colorIds[index]})),
  };
}

export function readSwatches(store) {
  return new Map([
    ...store.readClass(CLASSES.noColor, () => ({kind: 'none'})),
    ...store.readClass(CLASSES.color, (id) => readColor(store, id)),
    ...store.readClass(CLASSES.gradient, (id) => readGradient(store, id)),
  ]);
}

function readStyle(store, id, attributes) {
  const header = store.getChunk(id, CHUNKS.styleHeader);
  const nameOffset = STYLE_NAME_OFFSETS.find((offset) =>
    header.seekTo(offset).isAtString(),
  );
  if (!nameOffset) throw new RangeError(`style ${id} has no name`);
  return {
    name: header.readString(),
    basedOnId: header.seekTo(4).readReference(),
    isParagraphStyle:
      header.seekTo(nameOffset - 4).readUint16() === PARAGRAPH_STYLE_KIND,
    attributes,
  };
}

function readCellStyleAttributes(store, id) {
  const attributes = readTableAttributes(
    store,
    store.findChunk(id, CHUNKS.cellAttributes),
  );
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      name.replace(/^\w+(?=Edge)/, (edge) => CELL_STYLE_EDGES[edge]),
      value,
    ]),
  );
}

/** Styles in different groups can have the same name, so IDML prefixes that of the group. */
function addGroupNames(store, styles) {
  store.readClass(CLASSES.styleGroup, (id) => {
    const groupName = store.getChunk(id, CHUNKS.groupName).readString();
    const memberIds = store
      .findChunk(id, CHUNKS.groupMembers)
      ?.skipBytes(8)
      .readIds();
    new Set(memberIds).forEach((memberId) => {
      const style = styles.get(memberId);
      if (style) style.name = `${groupName}:${style.name}`;
    });
  });
}

/** Besides the root style, InDesign keeps internal styles of the same name, which no text uses. */
function removeInternalStyles(styles) {
  [...styles.keys()]
    .filter((id) => styles.get(id).name === ROOT_PARAGRAPH_STYLE_NAME)
    .slice(1)
    .forEach((id) => styles.delete(id));
}

export function readStyles(store) {
  const textStyles = store.readClass(CLASSES.textStyle, (id) =>
    readStyle(
      store,
      id,
      readTextAttributes(store, store.findChunk(id, CHUNKS.textAttributes)),
    ),
  );
  removeInternalStyles(textStyles);
  addGroupNames(store, textStyles);
  return {
    paragraph: new Map(
      [...textStyles].filter(([, style]) => style.isParagraphStyle),
    ),
    character: new Map(
      [...textStyles].filter(([, style]) => !style.isParagraphStyle),
    ),
    cell: store.readClass(CLASSES.cellStyle, (id) =>
      readStyle(store, id, readCellStyleAttributes(store, id)),
    ),
    table: store.readClass(CLASSES.tableStyle, (id) =>
      readStyle(
        store,
        id,
        readTableAttributes(store, store.findChunk(id, CHUNKS.tableAttributes)),
      ),
    ),
  };
}
