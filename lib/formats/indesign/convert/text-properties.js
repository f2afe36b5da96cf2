import {createSolidPaint, createStrokeStyle} from '../../../document';
import {clampNumber} from '../../../geometry';
import {AUTO_LEADING_RATIO, parseFontStyleName} from '../../../text';
import {convertSwatchColor} from './colors';

const FONT_SIZE_RANGE_PT = [0.1, 1296];
// InDesign stores this or more where a pair of letters has no manual kerning.
const NO_KERNING_VALUE = 1e6;
const BULLET_CODE = 0x2022;

const CAPITALS = {AllCaps: 'all', SmallCaps: 'small', CapToSmallCap: 'small'};
const POSITIONS = {
  Superscript: 'superscript',
  OTSuperscript: 'superscript',
  OTNumerator: 'superscript',
  Subscript: 'subscript',
  OTSubscript: 'subscript',
  OTDenominator: 'subscript',
};
const ALIGNMENTS = {
  CenterAlign: 'center',
  RightAlign: 'right',
  FullyJustified: 'justifyAll',
  LeftJustified: 'justify',
  CenterJustified: 'justify',
  RightJustified: 'justify',
  AwayFromBindingSide: 'right',
};
const TAB_ALIGNMENTS = {
  CenterAlign: 'center',
  RightAlign: 'right',
  CharacterAlign: 'decimal',
};
const LIST_TYPES = {BulletList: 'bullet', NumberedList: 'number'};
const START_POSITIONS = {Anywhere: 'anywhere', NextColumn: 'column'};
const HYPHENATION_LANGUAGES = [
  [/^(English: UK|en_GB)/, 'en-GB'],
  [/^(English|en_)/, 'en-US'],
  [/^(Dutch|nl_)/, 'nl'],
  [/^(French|fr_)/, 'fr'],
  [/^(German|de_)/, 'de'],
  [/^(Italian|it_)/, 'it'],
  [/^(Portuguese|pt_)/, 'pt'],
  [/^(Spanish|es_)/, 'es'],
];

/** Labels for the report, each with a test of the attributes that are in effect. */
const UNSUPPORTED_FEATURES = Object.entries({
  'Drop caps': ({DropCapLines}) => DropCapLines > 1,
  'Paragraph rules': ({RuleAbove, RuleBelow}) => RuleAbove || RuleBelow,
  'Paragraph borders and shading': ({ParagraphBorderOn, ParagraphShadingOn}) =>
    ParagraphBorderOn || ParagraphShadingOn,
  'Spanned and split columns': ({SpanColumnType = 'SingleColumn'}) =>
    SpanColumnType !== 'SingleColumn',
  'Nested and GREP styles': ({AllNestedStyles, AllGREPStyles}) =>
    AllNestedStyles > 0 || AllGREPStyles > 0,
  'Custom bullets': ({BulletsAndNumberingListType, BulletChar = BULLET_CODE}) =>
    BulletsAndNumberingListType === 'BulletList' && BulletChar !== BULLET_CODE,
  'List letters and Roman numerals': ({
    BulletsAndNumberingListType,
    NumberingFormat = '1',
  }) =>
    BulletsAndNumberingListType === 'NumberedList' &&
    /^[ai],/i.test(NumberingFormat),
  'Gradients on text': ({FillColor}, {swatches}) =>
    swatches.get(FillColor)?.kind === 'gradient',
  'Ruby annotations': ({RubyFlag}) => RubyFlag,
});

export function listUnsupportedFeatures(attributes, publication) {
  return UNSUPPORTED_FEATURES.filter(([, isUsed]) =>
    isUsed(attributes, publication),
  ).map(([label]) => label);
}

const keepValue = (value) => value;
const convertLength = (points, {scale}) => points * scale;

function convertLeading(
  leading,
  {scale},
  {PointSize, AutoLeading = 120, VerticalScale = 100},
) {
  if (leading >= 0) return leading * scale;
  const isDefault =
    Math.abs(AutoLeading / VerticalScale - AUTO_LEADING_RATIO) < 1e-6;
  return isDefault || !PointSize
    ? null
    : (PointSize * scale * AutoLeading) / 100;
}

function convertTextStroke(
  swatchId,
  conversion,
  {StrokeTint, StrokeWeight = 1},
) {
  const color =
    StrokeWeight > 0 && convertSwatchColor(conversion, swatchId, StrokeTint);
  return color
    ? createStrokeStyle({
        paint: createSolidPaint(color),
        width: StrokeWeight * conversion.scale,
        isBehindFill: true,
      })
    : null;
}

// A list item hangs by a fixed indent after its marker, so both indents give the position of the marker.
const isListItem = ({BulletsAndNumberingListType}) =>
  BulletsAndNumberingListType in LIST_TYPES;

/** Each is `format property: [attribute, convert(value, conversion, attributes)]`. */
const PROPERTY_CONVERTERS = Object.entries({
  // A suffix tells apart fonts of one name in several formats.
  fontFamily: [
    'AppliedFont',
    (name) => name.replace(/ \((OTF|TT|T1)\)$/, '') || undefined,
  ],
  fontWeight: ['FontStyle', (name) => parseFontStyleName(name).fontWeight],
  isItalic: ['FontStyle', (name) => parseFontStyleName(name).isItalic],
  fontSize: [
    'PointSize',
    (size, {scale}, {VerticalScale = 100}) =>
      clampNumber((size * VerticalScale) / 100, ...FONT_SIZE_RANGE_PT) * scale,
  ],
  horizontalScale: [
    'HorizontalScale',
    (percent, conversion, {VerticalScale}) => percent / (VerticalScale || 100),
  ],
  leading: ['Leading', convertLeading],
  color: [
    'FillColor',
    (swatchId, conversion, {FillTint}) =>
      convertSwatchColor(conversion, swatchId, FillTint),
  ],
  stroke: ['StrokeColor', convertTextStroke],
  // Manual kerning is space after a character, as tracking is.
  tracking: [
    'Tracking',
    (value, conversion, {KerningValue}) =>
      value + (KerningValue < NO_KERNING_VALUE ? KerningValue : 0),
  ],
  hasKerning: ['KerningMethod', (method) => method !== 'None'],
  hasLigatures: ['Ligatures', keepValue],
  isUnderlined: ['Underline', keepValue],
  isStruckThrough: ['StrikeThru', keepValue],
  capitals: ['Capitalization', (name) => CAPITALS[name] ?? 'none'],
  position: ['Position', (name) => POSITIONS[name] ?? 'normal'],
  baselineShift: ['BaselineShift', convertLength],

  alignment: ['Justification', (name) => ALIGNMENTS[name] ?? 'left'],
  direction: [
    'ParagraphDirection',
    (name) => (name === 'RightToLeftDirection' ? 'rtl' : 'ltr'),
  ],
  startIndent: [
    'LeftIndent',
    (indent, {scale}, attributes) =>
      (indent +
        (isListItem(attributes) ? (attributes.FirstLineIndent ?? 0) : 0)) *
      scale,
  ],
  firstLineIndent: [
    'FirstLineIndent',
    (indent, {scale}, attributes) =>
      isListItem(attributes) ? 0 : indent * scale,
  ],
  endIndent: ['RightIndent', convertLength],
  spaceBefore: ['SpaceBefore', convertLength],
  spaceAfter: ['SpaceAfter', convertLength],
  tabStops: [
    'TabList',
    (stops, {scale}) =>
      stops.map(({position, alignment, leader}) => ({
        position: position * scale,
        alignment: TAB_ALIGNMENTS[alignment] ?? 'left',
        leader: leader.trim().slice(0, 1),
      })),
  ],
  listType: [
    'BulletsAndNumberingListType',
    (name) => LIST_TYPES[name] ?? 'none',
  ],
  hyphenationLanguage: [
    'Hyphenation',
    (isEnabled, conversion, {AppliedLanguage}) =>
      HYPHENATION_LANGUAGES.find(
        ([pattern]) => isEnabled && pattern.test(AppliedLanguage),
      )?.[1] ?? null,
  ],
  hasWidowControl: ['KeepLinesTogether', keepValue],
  keepsWithNext: ['KeepWithNext', (lineCount) => lineCount > 0],
  startsIn: ['StartParagraph', (name) => START_POSITIONS[name] ?? 'frame'],
  alignsToGrid: ['GridAlignment', (name) => name === 'AlignBaseline'],
});

/** Returns the format properties that text attributes determine. */
export function convertTextAttributes(conversion, attributes) {
  const format = {};
  PROPERTY_CONVERTERS.forEach(([property, [name, convertValue]]) => {
    const value =
      name in attributes
        ? convertValue(attributes[name], conversion, attributes)
        : undefined;
    if (value !== undefined) format[property] = value;
  });
  return format;
}
