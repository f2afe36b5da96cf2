import {findChildren, forEachElement} from '../../common/xml';
import {TABLE_ATTRIBUTES, TEXT_ATTRIBUTES} from '../attributes';
import {readItemAttributes} from './read-items';
import {
  getPropertyText,
  parseName,
  parseNumber,
  parseNumbers,
  parseReference,
  readAttributes,
  readStop,
} from './values';

// `resources` is an element whose children are those of the design map and of the resource files.

const COMPONENT_RANGES = {cmyk: 100, rgb: 255, lab: 1};
const UNITS = {
  Inches: 'in',
  InchesDecimal: 'in',
  Picas: 'in',
  Points: 'in',
  Pixels: 'px',
};

function readColor({attributes}) {
  const space = (attributes.Space ?? 'CMYK').toLowerCase();
  return {
    kind: 'color',
    name: parseName(attributes.Name),
    isListed: attributes.Visible !== 'false',
    isSpot: attributes.Model === 'Spot',
    space,
    components: parseNumbers(attributes.ColorValue).map(
      (value) => value / COMPONENT_RANGES[space],
    ),
  };
}

function readMixedInk({attributes}) {
  const names = attributes.InkNameList?.split(' ') ?? [];
  return {
    kind: 'mixedInk',
    name: parseName(attributes.Name),
    inks: parseNumbers(attributes.InkPercentages).map((percent, index) => ({
      name: parseName(names[index]).replaceAll('%20', ' '),
      coverage: percent / 100,
    })),
  };
}

const SWATCH_READERS = {
  Swatch: () => ({kind: 'none'}),
  Color: readColor,
  MixedInk: readMixedInk,
  Tint: ({attributes}) => ({
    kind: 'tint',
    baseId: attributes.BaseColor,
    percent: parseNumber(attributes.TintValue, 100),
  }),
  Gradient: (element) => ({
    kind: 'gradient',
    isRadial: element.attributes.Type === 'Radial',
    stops: findChildren(element, 'GradientStop').map((stop) => ({
      ...readStop(stop),
      colorId: stop.attributes.StopColor,
    })),
  }),
};

export function readSwatches(resources) {
  const swatches = new Map([['Swatch/None', {kind: 'none'}]]);
  Object.entries(SWATCH_READERS).forEach(([name, readSwatch]) =>
    findChildren(resources, name).forEach((element) =>
      swatches.set(element.attributes.Self, readSwatch(element)),
    ),
  );
  return swatches;
}

/** Returns the stroke types that the user defined, by id. */
export function readDashedStyles(resources) {
  return new Map([
    ...findChildren(resources, 'DashedStrokeStyle').map(({attributes}) => [
      attributes.Self,
      {name: 'Dashed', dashes: parseNumbers(attributes.DashArray)},
    ]),
    ...findChildren(resources, 'DottedStrokeStyle').map(({attributes}) => [
      attributes.Self,
      {name: 'Canned Dotted'},
    ]),
  ]);
}

function readStyleMap(resources, kind, readStyleAttributes) {
  const styles = new Map();
  function addStyle(element) {
    if (element.name !== kind) return;
    // A built-in parent style is written as its name, not its id.
    const basedOn = parseReference(getPropertyText(element, 'BasedOn'));
    styles.set(element.attributes.Self, {
      name: parseName(element.attributes.Name),
      basedOnId: basedOn?.startsWith('$ID/') ? `${kind}/${basedOn}` : basedOn,
      attributes: readStyleAttributes(element),
    });
  }
  findChildren(resources, `Root${kind}Group`).forEach((group) =>
    forEachElement(group, addStyle),
  );
  return styles;
}

export function readObjectStyles(source, resources) {
  return readStyleMap(resources, 'ObjectStyle', (element) =>
    readItemAttributes(source, element),
  );
}

export function readStyles(source, resources) {
  const readKind = (kind, declarations) =>
    readStyleMap(resources, kind, (element) =>
      readAttributes(source, element, declarations),
    );
  return {
    paragraph: readKind('ParagraphStyle', TEXT_ATTRIBUTES),
    character: readKind('CharacterStyle', TEXT_ATTRIBUTES),
    cell: readKind('CellStyle', TABLE_ATTRIBUTES),
    table: readKind('TableStyle', TABLE_ATTRIBUTES),
  };
}

export function readFonts(resources) {
  return findChildren(resources, 'FontFamily').flatMap((family) =>
    findChildren(family, 'Font').map(({attributes}) => ({
      family: parseName(family.attributes.Name),
      styleName: parseName(attributes.FontStyleName),
      postscriptName: attributes.PostScriptName,
    })),
  );
}

export function readLayers(resources) {
  return findChildren(resources, 'Layer').map(({attributes}) => ({
    id: attributes.Self,
    name: parseName(attributes.Name),
    isVisible: attributes.Visible !== 'false',
    isLocked: attributes.Locked === 'true',
    isPrintable: attributes.Printable !== 'false',
  }));
}

export function readSections(resources) {
  return findChildren(resources, 'Section').map((element) => {
    const {attributes} = element;
    return {
      pageId: parseReference(attributes.PageStart),
      startNumber:
        attributes.ContinueNumbering === 'false'
          ? parseNumber(attributes.PageNumberStart, 1)
          : null,
      numberStyle: getPropertyText(element, 'PageNumberStyle') ?? 'Arabic',
      prefix:
        attributes.IncludeSectionPrefix === 'true'
          ? (attributes.SectionPrefix ?? '')
          : '',
      marker: attributes.Marker ?? '',
    };
  });
}

/** Returns the `setup` of a Publication, with the `pageSize` and `rulerOrigin` that spreads need. */
export function readPreferences(resources) {
  const [setup, view, grid, footnotes] = [
    'DocumentPreference',
    'ViewPreference',
    'GridPreference',
    'FootnoteOption',
  ].map((name) => findChildren(resources, name)[0]?.attributes ?? {});
  const bleeds = ['Top', 'Bottom', 'InsideOrLeft', 'OutsideOrRight'].map(
    (side) => parseNumber(setup[`DocumentBleed${side}Offset`]),
  );
  return {
    hasFacingPages: setup.FacingPages !== 'false',
    bleed: Math.max(...bleeds),
    unit: UNITS[view.HorizontalMeasurementUnits] ?? 'mm',
    isForPrint: (setup.Intent ?? 'PrintIntent') === 'PrintIntent',
    firstFootnoteNumber: parseNumber(footnotes.StartAt, 1),
    baselineGrid: {
      start: parseNumber(grid.BaselineStart, 36),
      spacing: parseNumber(grid.BaselineDivision, 12),
      startsAtMargin:
        grid.BaselineGridRelativeOption?.startsWith('TopOfMargin') ?? false,
    },
    pageSize: {
      width: parseNumber(setup.PageWidth, 612),
      height: parseNumber(setup.PageHeight, 792),
    },
    rulerOrigin: view.RulerOrigin,
  };
}
