import {transformPaint} from '../../../../document';
import {clampNumber, invertMatrix} from '../../../../geometry';
import {findFontFace} from '../../../../text';
import {CLIP_PAINT} from '../../../common/layer-nodes';
import {readPaint} from '../read-paint';
import {readStrokeStyle} from '../read-shape';
import {isStyleVisible} from '../read-structure';
import {resolveLength} from '../values';

const MIN_FONT_SIZE = 1e-4;
const NAMED_WEIGHTS = new Map([
  ['bold', 700],
  ['bolder', 700],
  ['lighter', 300],
]);

/** For each baseline of CSS, its height above the alphabetic one in font units. */
const BASELINE_HEIGHTS = new Map([
  ['middle', ({xHeight, unitsPerEm}) => (xHeight || unitsPerEm / 2) / 2],
  ['central', ({ascent, descent}) => (ascent + descent) / 2],
  ['mathematical', ({ascent}) => 0.5 * ascent],
  ['hanging', ({ascent}) => 0.8 * ascent],
  ['text-before-edge', ({ascent}) => ascent],
  ['before-edge', ({ascent}) => ascent],
  ['text-after-edge', ({descent}) => descent],
  ['after-edge', ({descent}) => descent],
  ['ideographic', ({descent}) => descent],
]);

/** Returns the first family of a CSS list that is available or has an equivalent, or else the first. */
function chooseFamily(faces, familyList = '') {
  const families = familyList
    .split(',')
    .map((name) => name.replace(/["']/g, '').trim())
    .filter(Boolean);
  const namedFamilies = families.filter(
    (name) =>
      !/^(serif|sans-serif|monospace|cursive|fantasy|system-ui)$/.test(name),
  );
  return {
    fontFamily:
      namedFamilies.find(
        (fontFamily) => findFontFace(faces, {fontFamily}).hasSameMetrics,
      ) ??
      families[0] ??
      'serif',
    genericFamily: families.find((name) => !namedFamilies.includes(name)),
  };
}

/** Illustrator lists the PostScript name of the face first. */
function readFont({style, importer}, {faces}) {
  const {fontFamily, genericFamily} = chooseFamily(faces, style['font-family']);
  const namedFace = faces.find(
    ({postscriptName}) => postscriptName === fontFamily,
  );
  if (namedFace && namedFace.family !== fontFamily)
    return {
      fontFamily: namedFace.family,
      fontWeight: namedFace.weight,
      isItalic: namedFace.isItalic,
    };
  const {isSubstitute, hasSameMetrics} = findFontFace(faces, {fontFamily});
  if (isSubstitute)
    importer.addReportEntry(
      `The font “${fontFamily}” is missing, so another is shown in its place.`,
    );
  if (!hasSameMetrics && genericFamily)
    importer.document.fontSubstitutes.set(
      fontFamily,
      findFontFace(faces, {fontFamily: genericFamily}).face.family,
    );
  return {
    fontFamily,
    fontWeight:
      NAMED_WEIGHTS.get(style['font-weight']) ??
      clampNumber(Number(style['font-weight']) || 400, 100, 900),
    isItalic: /italic|oblique/.test(style['font-style']),
  };
}

/** Converts a length to the thousandths of an em in which tracking and kerning are measured. */
export function toEmThousandths(length, {fontSize}) {
  return (1000 * length) / fontSize;
}

/** A task that returns the character format of a TextSpan, without its paints. */
export function* readSpanFormat(
  {scope, baselineShift, decoration},
  {engine, isVertical},
) {
  const {style} = scope;
  const font = {
    ...readFont(scope, engine),
    fontSize: Math.max(MIN_FONT_SIZE, style['font-size']),
  };
  const {source} = yield* engine.fontLoader.loadFont(
    findFontFace(engine.faces, font, engine.document.fontSubstitutes).face,
  );
  const getBaselineHeight =
    BASELINE_HEIGHTS.get(
      isVertical ? 'central' : style['alignment-baseline'],
    ) ?? BASELINE_HEIGHTS.get(style['dominant-baseline']);
  return {
    ...font,
    baselineShift:
      baselineShift -
      ((getBaselineHeight?.(source) ?? 0) * font.fontSize) / source.unitsPerEm,
    tracking: toEmThousandths(
      resolveLength(style['letter-spacing'], scope, 'diagonal') ?? 0,
      font,
    ),
    ...(style['font-kerning'] === 'none' && {hasKerning: false}),
    ...(style['font-variant-ligatures'] === 'none' && {hasLigatures: false}),
    ...(style['font-variant'] === 'small-caps' && {capitals: 'small'}),
    ...(style['text-transform'] === 'uppercase' && {capitals: 'all'}),
    ...(decoration.includes('underline') && {isUnderlined: true}),
    ...(decoration.includes('line-through') && {isStruckThrough: true}),
  };
}

function* readTextPaint(property, scope, node) {
  const paint = yield* readPaint(property, scope, node);
  if (paint?.type !== 'layerPattern') return paint;
  scope.importer.addReportEntry('A pattern on text was replaced by black.');
  return CLIP_PAINT;
}

/** A task that returns the `fill` and `stroke` of a TextSpan in user space. `node` supplies the bounding box. */
export function* readSpanPaints({scope}, node) {
  if (!isStyleVisible(scope.style)) return {fill: null, stroke: null};
  if (scope.isClip) return {fill: CLIP_PAINT, stroke: null};
  const strokePaint = yield* readTextPaint('stroke', scope, node);
  return {
    fill: yield* readTextPaint('fill', scope, node),
    stroke: strokePaint && readStrokeStyle(strokePaint, scope),
  };
}

/** Returns the format properties for the paints of a span, in a layer with `transform`. */
export function createPaintFormat({fill, stroke}, transform) {
  const inverse = invertMatrix(transform);
  return {
    color: fill?.color ?? null,
    ...(fill &&
      fill.type !== 'solid' && {fillPaint: transformPaint(inverse, fill)}),
    ...(stroke && {
      stroke: {...stroke, paint: transformPaint(inverse, stroke.paint)},
    }),
  };
}
