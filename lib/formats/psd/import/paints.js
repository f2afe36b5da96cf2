import {createSolidPaint} from '../../../document';
import {getDistance, interpolatePoint} from '../../../geometry';
import {getOverlayGradient} from '../../../render';
import {readGradientStops} from './gradient-stops';

// A content is what ag-psd gives for a fill or a stroke: a color, a pattern, or a gradient with its geometry.

const RASTER_CONTENT_LABELS = {
  pattern: 'a pattern',
  noise: 'a noise gradient',
  angle: 'an angle gradient',
  diamond: 'a diamond gradient',
};

/** Returns the user's name for a content that no Paint can show, and otherwise undefined. */
export function describeRasterContent(content) {
  return (
    RASTER_CONTENT_LABELS[content?.type] ??
    RASTER_CONTENT_LABELS[content?.style]
  );
}

/** Photoshop rounds a point of a gradient down, and samples each pixel at its top left corner. */
function snapToPixel({x, y}) {
  return {x: Math.floor(x + 0.001) + 0.5, y: Math.floor(y + 0.001) + 0.5};
}

/** Returns the points `{start, center, end}` of a gradient across the bounds `frame`. */
export function getGradientLine({style, angle = 0, scale = 1, offset}, frame) {
  const {start, end} = getOverlayGradient(
    {shape: 'linear', angleDeg: -angle, scale, centerOffset: offset},
    frame,
  );
  const center = interpolatePoint(start, end, 0.5);
  const line = {
    start: snapToPixel(start),
    center: snapToPixel(center),
    end: snapToPixel(end),
  };
  if (getDistance(line.center, line.end) === 0) return {start, center, end};
  return style === 'reflected'
    ? {...line, start: interpolatePoint(line.end, line.center, 2)}
    : line;
}

/** Returns the stops along a gradient's whole line. Those of a reflected one run outward from its center. */
export function readLineStops(conversion, gradient) {
  const stops = readGradientStops(conversion, gradient);
  if (gradient.style !== 'reflected') return stops;
  const mapStops = (direction) =>
    stops.map(({offset, color}) => ({
      offset: (1 + direction * offset) / 2,
      color,
    }));
  return [...mapStops(-1).reverse(), ...mapStops(1).slice(1)];
}

/** Returns the bounds that a gradient spans: those of its layer if it is aligned with that, or else the page. */
export function getGradientFrame({pageBounds}, {align = true}, layerFrame) {
  return (align && layerFrame) || pageBounds;
}

/** Returns the Paint of a color, or of a linear, reflected or radial gradient. */
export function readPaint(conversion, content, layerFrame) {
  if (content.type === 'color')
    return createSolidPaint(conversion.readColor(content.color));
  const stops = readLineStops(conversion, content);
  const {start, center, end} = getGradientLine(
    content,
    getGradientFrame(conversion, content, layerFrame),
  );
  return content.style === 'radial'
    ? {type: 'radial', stops, center, radius: getDistance(center, end)}
    : {type: 'linear', stops, start, end};
}

export function applyPaintOpacity(paint, opacity) {
  const applyToColor = (item) => ({
    ...item,
    color: {...item.color, alpha: item.color.alpha * opacity},
  });
  return paint.stops
    ? {...paint, stops: paint.stops.map(applyToColor)}
    : applyToColor(paint);
}
