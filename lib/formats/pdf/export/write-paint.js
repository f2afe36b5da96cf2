import {getStrokeAlignment} from '../../../document';
import {
  IDENTITY_MATRIX,
  createBounds,
  getDeterminant,
  invertMatrix,
  transformBounds,
} from '../../../geometry';
import {formatColor, isBlackInk} from './pdf-colors';
import {listResources} from './pdf-writer';
import {
  clipContent,
  formatNumbers,
  formatPath,
  toBox,
  transformContent,
  wrapInState,
} from './syntax';
import {writeGradient} from './write-gradient';
import {outlineStroke} from '../../../render';

const LINE_CAPS = {butt: 0, round: 1, square: 2};
const LINE_JOINS = {miter: 0, round: 1, bevel: 2};

export function formatOpacity(opacity, {writer}) {
  return opacity < 1 ? writer.formatState({ca: opacity, CA: opacity}) : '';
}

function writeTilingPattern(
  {width, height, shapes, opacity = 1, transform = IDENTITY_MATRIX},
  exporter,
) {
  const {writer} = exporter;
  const tileBounds = createBounds(0, 0, width, height);
  const content = shapes
    .filter((shape) => getDeterminant(shape.transform) !== 0)
    .map((shape) => {
      const bounds = transformBounds(invertMatrix(shape.transform), tileBounds);
      const drawing = transformContent(
        shape.transform,
        writeShape(shape, bounds, exporter),
      );
      return shape.opacity < 1
        ? wrapInState(
            formatOpacity(shape.opacity, exporter),
            writer.wrapInGroup(drawing, tileBounds),
          )
        : drawing;
    })
    .join('');
  const patternId = writer.addStream(
    {
      PatternType: 1,
      PaintType: 1,
      TilingType: 1,
      BBox: toBox(tileBounds),
      XStep: width,
      YStep: height,
      Matrix: transform,
      Resources: listResources(content),
    },
    content,
  );
  return {patternId, alphaSetup: formatOpacity(opacity, exporter)};
}

function formatSolidPaint({color}, {isStroke, isText}, exporter) {
  const pdfColor = exporter.colors.convertSolidColor(color, {isText});
  const overprints = isText && isBlackInk(pdfColor) && pdfColor.alpha === 1;
  return (
    formatColor(pdfColor, {isStroke}) +
    (overprints
      ? exporter.writer.formatState({OP: true, op: true, OPM: 1})
      : formatOpacity(pdfColor.alpha, exporter))
  );
}

/**
 * Returns the operators `drawing`, which fill or stroke something within `bounds`, in a document Paint.
 * @param {{bounds: Bounds, isStroke?: boolean, isText?: boolean}} usage
 */
export function applyPaint(drawing, paint, usage, exporter) {
  if (paint.type === 'solid')
    return wrapInState(formatSolidPaint(paint, usage, exporter), drawing);
  if (getDeterminant(paint.transform ?? IDENTITY_MATRIX) === 0) return '';
  const {patternId, alphaSetup} =
    paint.type === 'pattern'
      ? writeTilingPattern(paint, exporter)
      : writeGradient(paint, usage.bounds, exporter);
  const selection = usage.isStroke
    ? `/Pattern CS /P${patternId} SCN\n`
    : `/Pattern cs /P${patternId} scn\n`;
  // A pattern is positioned in the space of its form, so a form gives it the layer's coordinates.
  return wrapInState(
    alphaSetup,
    exporter.writer.wrapInGroup(selection + drawing, usage.bounds),
  );
}

function writeFill({subpaths, fill, fillRule}, usage, exporter) {
  const path = fill && formatPath(subpaths);
  return path
    ? applyPaint(
        `${path}${fillRule === 'evenodd' ? 'f*' : 'f'}\n`,
        fill,
        usage,
        exporter,
      )
    : '';
}

export function writeStroke({subpaths, stroke, fillRule}, usage, exporter) {
  const path = stroke?.width > 0 && formatPath(subpaths);
  if (!path) return '';
  const alignment = getStrokeAlignment(stroke, subpaths);
  if (alignment === 'outside') {
    const outline = outlineStroke(exporter.context.Skia, {
      subpaths,
      fillRule,
      stroke,
    });
    return writeFill({subpaths: outline, fill: stroke.paint}, usage, exporter);
  }
  const {paint, cap, join, miterLimit, dashes, dashOffset} = stroke;
  const width = stroke.width * (alignment === 'inside' ? 2 : 1);
  const period = dashes.reduce((sum, length) => sum + length, 0);
  const dashSetup =
    period > 0
      ? `[${formatNumbers(dashes)}] ${formatNumbers([((dashOffset % period) + period) % period])} d `
      : '';
  const drawing = applyPaint(
    `${formatNumbers([width])} w ${LINE_CAPS[cap]} J ${LINE_JOINS[join]} j ${formatNumbers([Math.max(1, miterLimit)])} M ${dashSetup}${path}S\n`,
    paint,
    {...usage, isStroke: true},
    exporter,
  );
  return alignment === 'inside'
    ? clipContent(subpaths, fillRule, drawing)
    : drawing;
}

/** Returns the operators of `subpaths` in a VectorStyle. */
export function writeShape(shape, bounds, exporter) {
  const fill = writeFill(shape, {bounds}, exporter);
  const stroke = writeStroke(shape, {bounds}, exporter);
  return shape.stroke?.isBehindFill ? stroke + fill : fill + stroke;
}
