import {
  createNode,
  createPolygonSubpath,
  getBoundsCorners,
  getSubpathsBounds,
  hasOverlap,
} from '../../../geometry';
import {combineSubpaths} from '../../../render';

const OPERATIONS = {
  combine: 'union',
  subtract: 'subtract',
  intersect: 'intersect',
  exclude: 'exclude',
};

function readSubpath({open, knots}) {
  return {
    isClosed: !open,
    nodes: knots.map(({linked, points: [inX, inY, x, y, outX, outY]}) =>
      createNode({
        x,
        y,
        inHandle: {x: inX, y: inY},
        outHandle: {x: outX, y: outY},
        type: linked ? 'smooth' : 'sharp',
      }),
    ),
  };
}

/** A path without an operation belongs to the component before it. */
function readComponents(paths) {
  const components = [];
  paths
    .filter(({knots}) => knots.length > 0)
    .forEach((path, index) => {
      if (path.operation || index === 0) {
        components.push({
          operation: OPERATIONS[path.operation ?? 'combine'],
          fillRule: path.fillRule === 'non-zero' ? 'nonzero' : 'evenodd',
          subpaths: [],
        });
      }
      components.at(-1).subpaths.push(readSubpath(path));
    });
  return components;
}

function isAdditive({operation}) {
  return operation === 'union' || operation === 'exclude';
}

/** Returns whether `component` can be appended to `outline` as it is, which keeps its nodes and open ends. */
function canAppendComponent(outline, component) {
  const {operation, fillRule, subpaths} = component;
  if (!isAdditive(component) || fillRule !== outline.fillRule) return false;
  return (
    (operation === 'exclude' && fillRule === 'evenodd') ||
    subpaths.every(({isClosed}) => !isClosed) ||
    outline.subpaths.length === 0 ||
    !hasOverlap(
      getSubpathsBounds(outline.subpaths),
      getSubpathsBounds(subpaths),
    )
  );
}

export function createBoxOutline(bounds) {
  return {
    subpaths: [createPolygonSubpath(getBoundsCorners(bounds))],
    fillRule: 'nonzero',
  };
}

/** Returns `{subpaths, fillRule}` of a vector mask, in page coordinates. */
export function readOutline(
  {services, pageBounds},
  {paths, fillStartsWithAllPixels},
) {
  const components = readComponents(paths);
  const startsWithPage =
    components.length > 0
      ? !isAdditive(components[0])
      : fillStartsWithAllPixels;
  if (startsWithPage) components.unshift(createBoxOutline(pageBounds));
  if (components.length === 0) return {subpaths: [], fillRule: 'nonzero'};
  const {subpaths, fillRule} = components.reduce((outline, component) => ({
    fillRule: component.fillRule,
    subpaths: canAppendComponent(outline, component)
      ? [...outline.subpaths, ...component.subpaths]
      : combineSubpaths(services.graphics.Skia, component.operation, [
          outline,
          component,
        ]),
  }));
  return {subpaths, fillRule};
}
