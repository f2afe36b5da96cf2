import {createRange} from '../runtime';
import {
  createBounds,
  getBoundsCorners,
  getPointsBounds,
  toRect,
} from './bounds';
import {createEllipseSubpath, createPolygonSubpath} from './path';
import {SubpathBuilder} from './subpath-builder';

/** The corner radii are limited to half of the width and height. */
export function createRectangleSubpath(
  width,
  height,
  radiusX = 0,
  radiusY = radiusX,
) {
  const insetX = Math.min(radiusX, width / 2);
  const insetY = Math.min(radiusY, height / 2);
  if (insetX <= 0 || insetY <= 0) {
    return createPolygonSubpath(
      getBoundsCorners(createBounds(0, 0, width, height)),
    );
  }
  const builder = new SubpathBuilder().moveTo(insetX, 0);
  const addSide = (x, y) => {
    const node = builder.getCurrentNode();
    if (node.x !== x || node.y !== y) builder.lineTo(x, y);
  };
  const addCorner = (...coordinates) =>
    builder.quadraticTo(...coordinates, Math.SQRT1_2);
  addSide(width - insetX, 0);
  addCorner(width, 0, width, insetY);
  addSide(width, height - insetY);
  addCorner(width, height, width - insetX, height);
  addSide(insetX, height);
  addCorner(0, height, 0, height - insetY);
  addSide(0, insetY);
  addCorner(0, 0, insetX, 0);
  return builder.close().getSubpaths()[0];
}

/** Returns the vertices of a regular polygon or star with radius 1, clockwise from the top. */
function getRadialVertices({kind, sideCount, pointCount, innerRatio}) {
  const radii =
    kind === 'star'
      ? createRange(0, pointCount).flatMap(() => [1, innerRatio])
      : new Array(sideCount).fill(1);
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
  });
}

/** Returns the ratio of width to height at which the sides of a shape are equal. */
export function getRegularAspectRatio(params) {
  if (params.kind !== 'polygon' && params.kind !== 'star') return 1;
  const {width, height} = toRect(getPointsBounds(getRadialVertices(params)));
  return width / height;
}

/** Returns a polygon or star that is stretched to fill its size. */
function createRadialSubpath(params) {
  const {width, height} = params;
  const points = getRadialVertices(params);
  const {minX, minY, maxX, maxY} = getPointsBounds(points);
  return createPolygonSubpath(
    points.map(({x, y}) => ({
      x: (width * (x - minX)) / (maxX - minX),
      y: (height * (y - minY)) / (maxY - minY),
    })),
  );
}

/** The parametric shapes. Each spans from the origin to (`width`, `height`). */
export const SHAPES = {
  rectangle: {
    label: 'Rectangle',
    defaults: {cornerRadius: 0},
    createSubpath: ({width, height, cornerRadius}) =>
      createRectangleSubpath(
        width,
        height,
        Math.min(cornerRadius, width / 2, height / 2),
      ),
  },
  ellipse: {
    label: 'Ellipse',
    defaults: {},
    createSubpath: ({width, height}) => createEllipseSubpath(width, height),
  },
  polygon: {
    label: 'Polygon',
    defaults: {sideCount: 6},
    createSubpath: createRadialSubpath,
  },
  star: {
    label: 'Star',
    defaults: {pointCount: 5, innerRatio: 0.4},
    createSubpath: createRadialSubpath,
  },
  line: {
    label: 'Line',
    defaults: {},
    createSubpath: ({width, height}) =>
      new SubpathBuilder().moveTo(0, 0).lineTo(width, height).getSubpaths()[0],
  },
};
