import {createSolidPaint, createStrokeStyle} from '../document';
import {
  createBounds,
  createPolygonSubpath,
  createRotation,
  getBoundsCorners,
  multiplyMatrices,
  toRadians,
} from '../geometry';
import {placePieces} from './lines';
import {mapToTextPath} from './text-path';

/**
 * What the canvas and every exporter draw, in frame coordinates. A run has a `font` with glyphs, or
 * `subpaths`, as an underline does.
 * @typedef {object} GlyphRun
 * @property {Font | null} font
 * @property {number} fontSize
 * @property {number[]} glyphIds From left to right.
 * @property {number[]} positions The x and y of each glyph's origin on the baseline.
 * @property {string[]} glyphTexts The text that each glyph stands for.
 * @property {Matrix | null} glyphMatrix Slants, stretches or rotates each glyph about its origin.
 * @property {Subpath[]} [subpaths]
 * @property {Color | null} color The fill, unless there is a `fillPaint`.
 * @property {Paint | null} fillPaint A gradient.
 * @property {StrokeStyle | null} stroke
 * @property {object} [format] The resolved format. Imported runs have none.
 */

const SYNTHETIC_ITALIC_SKEW = -0.21;
const SYNTHETIC_BOLD_WIDTH_EMS = 0.03;
const MIN_BOLD_WEIGHT = 600;
const STRIKETHROUGH_HEIGHT_EMS = 0.3;

function getGlyphMatrix({font, style: {format}}, angle) {
  const skew =
    format.isItalic && !font.face.isItalic ? SYNTHETIC_ITALIC_SKEW : 0;
  if (!skew && !angle && !format.rotationDeg && format.horizontalScale === 1)
    return null;
  return multiplyMatrices(
    createRotation(angle + toRadians(format.rotationDeg)),
    [format.horizontalScale, 0, skew, 1, 0, 0],
  );
}

/** A family without a bold face is emboldened by a stroke. */
function getStroke({font, fontSize, style: {format}}) {
  const isSyntheticBold =
    format.fontWeight >= MIN_BOLD_WEIGHT && font.face.weight < MIN_BOLD_WEIGHT;
  if (format.stroke || !isSyntheticBold || !format.color) return format.stroke;
  return createStrokeStyle({
    paint: format.fillPaint ?? createSolidPaint(format.color),
    width: fontSize * SYNTHETIC_BOLD_WIDTH_EMS,
  });
}

function createRun(piece, angle) {
  const {format} = piece.style;
  return {
    font: piece.font,
    fontSize: piece.fontSize,
    glyphIds: [],
    positions: [],
    glyphTexts: [],
    glyphMatrix: getGlyphMatrix(piece, angle),
    color: format.color,
    fillPaint: format.fillPaint,
    stroke: getStroke(piece),

    isRtl: piece.level % 2 === 1,
    format,
  };
}

/** Calls `visit(glyph, x)` for the glyphs of a placed piece, from left to right. */
function forEachGlyph({piece, x}, visit) {
  const {glyphs} = piece;
  const isRtl = piece.level % 2 === 1;
  let glyphX = x;
  for (let index = 0; index < glyphs.length; index += 1) {
    const glyph = glyphs[isRtl ? glyphs.length - 1 - index : index];
    visit(glyph, glyphX);
    glyphX += glyph.advance;
  }
}

function appendGlyph(run, glyph, x, y) {
  if (glyph.id === null) return;
  run.glyphIds.push(glyph.id);
  run.positions.push(x, y);
  run.glyphTexts.push(glyph.text);
}

/** Like forEachGlyph with appendGlyph, without their two calls for each glyph of a book. */
function appendPiece(
  {glyphIds, positions, glyphTexts},
  {piece: {glyphs, level}, x},
  baseline,
) {
  const lastIndex = glyphs.length - 1;
  let glyphX = x;
  for (let index = 0; index <= lastIndex; index += 1) {
    const glyph = glyphs[level % 2 === 1 ? lastIndex - index : index];
    if (glyph.id !== null) {
      glyphIds.push(glyph.id);
      positions.push(glyphX + glyph.x, baseline + glyph.y);
      glyphTexts.push(glyph.text);
    }
    glyphX += glyph.advance;
  }
}

function getStraightRuns(placements, baseline) {
  const runs = [];
  let run = null;
  let previous = null;
  placements.forEach((placement) => {
    const {piece} = placement;
    if (
      piece.style !== previous?.style ||
      piece.font !== previous.font ||
      piece.fontSize !== previous.fontSize ||
      piece.level !== previous.level
    ) {
      run = createRun(piece, 0);
      runs.push(run);
    }
    previous = piece;
    appendPiece(run, placement, baseline);
  });
  return runs;
}

/** Each glyph is its own run, turned to the tangent at its center. */
function getPathRuns(placements, path) {
  const runs = [];
  placements.forEach((placement) =>
    forEachGlyph(placement, (glyph, x) => {
      const center = mapToTextPath(path, {
        x: x + glyph.advance / 2,
        y: glyph.y,
      });
      if (!center.isOnPath) return;
      const run = createRun(placement.piece, center.angle);
      const distance = glyph.x - glyph.advance / 2;
      appendGlyph(
        run,
        glyph,
        center.x + distance * Math.cos(center.angle),
        center.y + distance * Math.sin(center.angle),
      );
      runs.push(run);
    }),
  );
  return runs;
}

/** Returns the runs of the lines that `property` turns on. `getTop(font)` is their height in ems. */
function getDecorationRuns(placements, {baseline, path, property, getTop}) {
  const segments = [];
  placements.forEach(({piece: {style}, x, width, isHanging}, index) => {
    if (isHanging || !style.format[property]) return;
    const previous = segments[segments.length - 1];
    if (previous?.style === style && previous.lastIndex === index - 1)
      Object.assign(previous, {
        width: previous.width + width,
        lastIndex: index,
      });
    else segments.push({style, x, width, lastIndex: index});
  });
  return segments.map(
    ({style: {font, fontSize, baselineShift, format}, x, width}) => {
      const partCount = path ? Math.ceil((4 * width) / fontSize) : 1;
      const subpaths = Array.from({length: partCount}, (_, index) => {
        const corners = getBoundsCorners(
          createBounds(
            x + (width * index) / partCount,
            baseline - baselineShift - getTop(font) * fontSize,
            width / partCount,
            font.underlineThickness * fontSize,
          ),
        );
        return createPolygonSubpath(
          path ? corners.map((corner) => mapToTextPath(path, corner)) : corners,
        );
      });
      const {color, fillPaint, stroke} = format;
      return {font: null, subpaths, color, fillPaint, stroke};
    },
  );
}

/** Returns the GlyphRuns of one line of a FrameLayout, in drawing order. */
export function getLineGlyphRuns(line, path = null) {
  const {baseline} = line;
  const placements = placePieces(line);
  const runs = path
    ? getPathRuns(placements, path)
    : getStraightRuns(placements, baseline);
  const getDecoration = (property, getTop) =>
    runs.some(({format}) => format[property])
      ? getDecorationRuns(placements, {baseline, path, property, getTop})
      : [];
  return getDecoration(
    'isUnderlined',
    (font) => font.underlinePosition + font.underlineThickness / 2,
  ).concat(
    runs.filter(({glyphIds}) => glyphIds.length > 0),
    getDecoration('isStruckThrough', () => STRIKETHROUGH_HEIGHT_EMS),
  );
}

export function getGlyphRuns({lines, path}) {
  return lines.flatMap((line) => getLineGlyphRuns(line, path));
}

/** Returns the fill of a GlyphRun as a Paint, or null. */
export function getGlyphRunFill({fillPaint, color}) {
  return fillPaint ?? (color ? createSolidPaint(color) : null);
}
