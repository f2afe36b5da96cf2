import {
  IDENTITY_MATRIX,
  createBounds,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../geometry';
import {resolveRect} from './values';

/**
 * Where an element is read.
 * @typedef {object} ImportScope
 * @property {SvgImporter} importer
 * @property {SvgSource} source The file that holds the element.
 * @property {object} style The computed style of the element.
 * @property {{width: number, height: number}} viewport The size that percentages refer to.
 * @property {Matrix} matrix Maps the user space of the element to the page.
 * @property {number} pageSize The long side of the page.
 * @property {XmlElement[]} ancestors The elements being read, including those reached by reference.
 * @property {boolean} [isClip] Only the geometry of the element counts.
 * @property {object} [contextStyle] The style that `context-fill` and `context-stroke` refer to.
 */

const UNIT_VIEWPORT = {width: 1, height: 1};
const DEFAULT_REGION = {x: '-10%', y: '-10%', width: '120%', height: '120%'};

export function transformScope(scope, matrix) {
  return {...scope, matrix: multiplyMatrices(scope.matrix, matrix)};
}

/** Returns the scope of the content of a clip path, mask, marker, pattern or filter. */
export function enterDefinition(scope, element) {
  return {
    ...scope,
    style: scope.source.getTreeStyle(element),
    ancestors: [...scope.ancestors, element],
    isClip: element.name === 'clipPath',
  };
}

/** Returns the definition that a `url(#id)` value refers to, unless that reference is circular. */
export function findDefinition(scope, value, ...names) {
  const element = value && scope.source.findByUrl(value, ...names);
  return element && !scope.ancestors.includes(element) ? element : null;
}

/**
 * Returns the `scope` in which lengths in `units` resolve, and the `matrix` that maps them to user
 * space. Returns null if they refer to `bounds` and those have no area.
 */
export function resolveUnits(units, scope, bounds) {
  if (units === 'userSpaceOnUse') return {scope, matrix: IDENTITY_MATRIX};
  const {x, y, width, height} = bounds ? toRect(bounds) : {};
  return width > 0 && height > 0
    ? {
        scope: {...scope, viewport: UNIT_VIEWPORT},
        matrix: [width, 0, 0, height, x, y],
      }
    : null;
}

/** Returns the rectangle in `attributes` as bounds in user space, or null if it has no area. */
export function resolveRegion(attributes, resolvedUnits) {
  if (!resolvedUnits) return null;
  const {x, y, width, height} = resolveRect(attributes, resolvedUnits.scope);
  return width > 0 && height > 0
    ? transformBounds(resolvedUnits.matrix, createBounds(x, y, width, height))
    : null;
}

/** Like resolveRegion, with the defaults of a mask or filter. */
export function resolveEffectRegion(attributes, resolvedUnits) {
  return resolveRegion({...DEFAULT_REGION, ...attributes}, resolvedUnits);
}
