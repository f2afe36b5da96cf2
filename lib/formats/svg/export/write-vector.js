import {getStrokeAlignment} from '../../../document';
import {getVectorSubpaths, outlineStroke} from '../../../render';
import {
  addAttributes,
  createElement,
  formatColor,
  formatMatrix,
  formatNumber,
  formatPathData,
  omitDefault,
} from './markup';

function writeGradient(paint, exporter) {
  const {type, start, end, center, radius, focus = center} = paint;
  const geometry =
    type === 'linear'
      ? {
          x1: formatNumber(start.x),
          y1: formatNumber(start.y),
          x2: formatNumber(end.x),
          y2: formatNumber(end.y),
        }
      : {
          cx: formatNumber(center.x),
          cy: formatNumber(center.y),
          r: formatNumber(radius),
          fx: omitDefault(focus.x, center.x),
          fy: omitDefault(focus.y, center.y),
          fr: omitDefault(paint.focusRadius, 0),
        };
  return exporter.addDefinition(
    `${type}Gradient`,
    {
      gradientUnits: 'userSpaceOnUse',
      ...geometry,
      spreadMethod: omitDefault(paint.spread, 'pad'),
      gradientTransform: formatMatrix(paint.transform),
    },
    paint.stops.map(({offset, color}) =>
      createElement('stop', {
        offset: formatNumber(offset),
        ...formatColor(exporter.context, color, {
          colorName: 'stop-color',
          opacityName: 'stop-opacity',
        }),
      }),
    ),
  );
}

function writePattern({width, height, shapes, transform}, exporter) {
  return exporter.addDefinition(
    'pattern',
    {
      patternUnits: 'userSpaceOnUse',
      width: formatNumber(width),
      height: formatNumber(height),
      patternTransform: formatMatrix(transform),
    },
    shapes.map((shape) =>
      addAttributes(
        writeShape(createPathElement(shape.subpaths), shape, exporter),
        {
          transform: formatMatrix(shape.transform),
          opacity: omitDefault(shape.opacity, 1),
        },
      ),
    ),
  );
}

/** Returns the attributes that give the `property` 'fill' or 'stroke' a Paint, which can be null. */
export function writePaint(property, paint, exporter) {
  const opacityName = `${property}-opacity`;
  if (!paint) return {[property]: 'none'};
  if (paint.type === 'solid')
    return formatColor(exporter.context, paint.color, {
      colorName: property,
      opacityName,
    });
  if (paint.type === 'pattern')
    return {
      [property]: writePattern(paint, exporter),
      [opacityName]: omitDefault(paint.opacity, 1),
    };
  return {[property]: writeGradient(paint, exporter)};
}

export function writeStroke(stroke, exporter) {
  return {
    ...writePaint('stroke', stroke.paint, exporter),
    'stroke-width': omitDefault(stroke.width, 1),
    'stroke-linecap': omitDefault(stroke.cap, 'butt'),
    'stroke-linejoin': omitDefault(stroke.join, 'miter'),
    'stroke-miterlimit': omitDefault(stroke.miterLimit, 4),
    'stroke-dasharray': omitDefault(
      stroke.dashes.map(formatNumber).join(' '),
      '',
    ),
    'stroke-dashoffset': omitDefault(stroke.dashOffset, 0),
    'paint-order': stroke.isBehindFill ? 'stroke' : null,
  };
}

function createPathElement(subpaths) {
  return createElement('path', {d: formatPathData(subpaths)});
}

/** Returns the unstyled element of a vector layer, which is a basic shape where SVG has one. */
export function createGeometryElement(layer, context) {
  const {kind, width, height, cornerRadius} = layer.params;
  if (kind === 'rectangle') {
    return createElement('rect', {
      width: formatNumber(width),
      height: formatNumber(height),
      rx: omitDefault(Math.min(cornerRadius, width / 2, height / 2), 0),
    });
  }
  if (kind === 'ellipse') {
    const rx = formatNumber(width / 2);
    const ry = formatNumber(height / 2);
    return createElement('ellipse', {cx: rx, cy: ry, rx, ry});
  }
  if (kind === 'line')
    return createElement('line', {
      x2: formatNumber(width),
      y2: formatNumber(height),
    });
  return createPathElement(getVectorSubpaths(layer, context));
}

function writeShape(
  {name, attributes},
  {subpaths, fill, stroke, fillRule},
  exporter,
) {
  const filledAttributes = {
    ...attributes,
    ...writePaint('fill', fill, exporter),
    'fill-rule': omitDefault(fillRule, 'nonzero'),
  };
  if (!stroke?.width) return createElement(name, filledAttributes);
  if (getStrokeAlignment(stroke, subpaths) === 'center')
    return createElement(name, {
      ...filledAttributes,
      ...writeStroke(stroke, exporter),
    });
  // SVG strokes are always centered, so any other stroke is written as its outline.
  const elements = [
    createElement(name, filledAttributes),
    addAttributes(
      createPathElement(
        outlineStroke(exporter.context.Skia, {subpaths, fillRule, stroke}),
      ),
      writePaint('fill', stroke.paint, exporter),
    ),
  ];
  return createElement(
    'g',
    {},
    stroke.isBehindFill ? elements.reverse() : elements,
  );
}

export function writeVectorLayer(layer, exporter) {
  const {context} = exporter;
  return writeShape(
    createGeometryElement(layer, context),
    {...layer.params, subpaths: getVectorSubpaths(layer, context)},
    exporter,
  );
}
