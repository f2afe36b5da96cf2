import {convertColor, getPressColor, resolveColor} from '../../../color';
import {
  IDENTITY_MATRIX,
  getAngle,
  getBoundsCenter,
  getDistance,
  getMatrixScale,
  getOffset,
  interpolatePoint,
  invertMatrix,
  multiplyMatrices,
  toDegrees,
  toRect,
  transformPoint,
  translatePoint,
} from '../../../geometry';
import {getOverlayGradient} from '../../../render';

const GRADIENT_SCALE_RANGE = {min: 0.1, max: 10};
const SIMILARITY_TOLERANCE = 0.001;

/** Returns a document Color in the color mode of the file, without its alpha. */
export function writeColor({context, isCmyk}, color) {
  const {document, colorTransforms} = context;
  const toLevels = ({components}) => components.map((value) => 255 * value);
  if (!isCmyk) {
    const [r, g, b] = toLevels(context.getDisplayColor(color));
    return {r, g, b};
  }
  const pressColor = getPressColor(
    resolveColor(color, document.swatches),
    colorTransforms,
  );
  const [c, m, y, k] = toLevels(
    convertColor(pressColor, 'cmyk', colorTransforms),
  );
  return {c, m, y, k};
}

/** A smoothness of 0 makes Photoshop interpolate linearly, as Deckle does. */
export function writeGradientStops(exporter, unsortedStops) {
  const stops = [...unsortedStops].sort(
    (first, second) => first.offset - second.offset,
  );
  const mapStops = (getFields) =>
    stops.map(({offset, color}) => ({
      location: offset,
      midpoint: 0.5,
      ...getFields(color),
    }));
  return {
    type: 'solid',
    name: 'Custom',
    smoothness: 0,
    colorStops: mapStops((color) => ({color: writeColor(exporter, color)})),
    opacityStops: mapStops(({alpha}) => ({opacity: alpha})),
  };
}

/** Returns whether `matrix` keeps circles round. */
export function isSimilarityMatrix(matrix) {
  const [a, b, c, d] = matrix.map((value) => value / getMatrixScale(matrix));
  return (
    Math.abs(Math.hypot(a, b) - Math.hypot(c, d)) + Math.abs(a * c + b * d) <
    SIMILARITY_TOLERANCE
  );
}

/** Under a skew, the lines of equal color are no longer at right angles to the transformed line. */
function transformLinearGradient(matrix, gradient) {
  const {x, y} = getOffset(gradient.start, gradient.end);
  const [a, b, c, d] = invertMatrix(matrix);
  const normal = {x: a * x + b * y, y: c * x + d * y};
  const start = transformPoint(matrix, gradient.start);
  return {
    start,
    end: translatePoint(
      start,
      normal,
      (x ** 2 + y ** 2) / (normal.x ** 2 + normal.y ** 2),
    ),
  };
}

/** Returns the diameter of a radial gradient, or null unless that is a set of concentric circles. */
function transformRadialGradient(
  matrix,
  {center, radius, focus = center, focusRadius = 0},
) {
  if (
    !isSimilarityMatrix(matrix) ||
    getDistance(center, focus) + focusRadius > 0
  )
    return null;
  const getPoint = (direction) =>
    translatePoint(
      transformPoint(matrix, center),
      {x: direction, y: 0},
      radius * getMatrixScale(matrix),
    );
  return {start: getPoint(-1), end: getPoint(1)};
}

/** Photoshop positions a gradient by an angle, a scale and an offset within the bounds `frame`. */
function writeGradient(exporter, gradient, {matrix, frame, isAligned}) {
  const transformGradient =
    gradient.type === 'linear'
      ? transformLinearGradient
      : transformRadialGradient;
  const line = transformGradient(
    multiplyMatrices(matrix, gradient.transform ?? IDENTITY_MATRIX),
    gradient,
  );
  const {width, height} = toRect(frame);
  if (
    !line ||
    (gradient.spread ?? 'pad') !== 'pad' ||
    Math.min(width, height) < 1
  )
    return null;
  const angleDeg = toDegrees(getAngle(line.start, line.end));
  const fullLine = getOverlayGradient(
    {shape: 'linear', angleDeg, scale: 1},
    frame,
  );
  const scale =
    getDistance(line.start, line.end) /
    getDistance(fullLine.start, fullLine.end);
  if (!(scale >= GRADIENT_SCALE_RANGE.min && scale <= GRADIENT_SCALE_RANGE.max))
    return null;
  const offset = getOffset(
    getBoundsCenter(frame),
    interpolatePoint(line.start, line.end, 0.5),
  );
  return {
    ...writeGradientStops(exporter, gradient.stops),
    style: gradient.type,
    interpolationMethod: 'classic',
    align: isAligned,
    angle: -angleDeg,
    scale,
    offset: {x: offset.x / width, y: offset.y / height},
  };
}

/** Returns the fill or stroke content for a Paint, or null if Photoshop cannot draw it. */
export function writePaint(exporter, paint, placement) {
  if (paint.type === 'solid')
    return {type: 'color', color: writeColor(exporter, paint.color)};
  return paint.type === 'pattern'
    ? null
    : writeGradient(exporter, paint, placement);
}
