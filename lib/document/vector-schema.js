import {IDENTITY_MATRIX, SHAPES, multiplyMatrices} from '../geometry';
import {createLayer} from './schema';

/**
 * The optional `transform` of a gradient or pattern maps its geometry to layer coordinates. A
 * pattern repeats the part of `shapes` between the origin and (`width`, `height`).
 * @typedef {{offset: number, color: Color}} GradientStop
 * @typedef {{stops: GradientStop[], spread?: 'pad' | 'repeat' | 'reflect', transform?: Matrix}} Gradient
 * @typedef {{fill: Paint | null, stroke: object | null, fillRule: 'nonzero' | 'evenodd'}} VectorStyle
 * @typedef {VectorStyle & {subpaths: Subpath[], transform: Matrix, opacity: number}} PatternShape
 * @typedef {{type: 'solid', color: Color}
 *   | Gradient & {type: 'linear', start: Point, end: Point}
 *   | Gradient & {type: 'radial', center: Point, radius: number, focus?: Point, focusRadius?: number}
 *   | {type: 'pattern', width: number, height: number, shapes: PatternShape[], opacity?: number, transform?: Matrix}} Paint
 */

export const BOOLEAN_OPERATION_LABELS = {
  union: 'Union',
  subtract: 'Subtract',
  intersect: 'Intersect',
  exclude: 'Exclude',
};

export function createSolidPaint(color) {
  return {type: 'solid', color};
}

/** Returns the paint for geometry that `matrix` was applied to. `paint` can be null. */
export function transformPaint(matrix, paint) {
  return !paint || paint.type === 'solid'
    ? paint
    : {
        ...paint,
        transform: multiplyMatrices(matrix, paint.transform ?? IDENTITY_MATRIX),
      };
}

/** `alignment` is 'center', 'inside' or 'outside'. `dashes` has an even length. */
export function createStrokeStyle({paint, ...fields}) {
  return {
    paint,
    width: 1,
    cap: 'butt',
    join: 'miter',
    miterLimit: 4,
    dashes: [],
    dashOffset: 0,
    alignment: 'center',
    isBehindFill: false,
    ...fields,
  };
}

/** An open path has no inside, so its stroke is always centered. */
export function getStrokeAlignment(stroke, subpaths) {
  return subpaths.every(({isClosed}) => isClosed) ? stroke.alignment : 'center';
}

function createVectorLayer(
  params,
  {fill = null, stroke = null, fillRule = 'nonzero', ...fields},
) {
  return createLayer({
    type: 'vector',
    params: {...params, fill, stroke, fillRule},
    ...fields,
  });
}

export function createPathLayer({subpaths, ...fields}) {
  return createVectorLayer(
    {kind: 'path'},
    {name: 'Path', payload: {subpaths}, ...fields},
  );
}

/** `kind` is a key of SHAPES. `fields` can hold the parameters of that shape, such as `cornerRadius`. */
export function createShapeLayer({kind, width, height, ...fields}) {
  const {label, defaults} = SHAPES[kind];
  const params = {kind, width, height, ...defaults};
  const layerFields = {name: label};
  Object.keys(fields).forEach((key) => {
    (key in defaults ? params : layerFields)[key] = fields[key];
  });
  return createVectorLayer(params, layerFields);
}

/** Its children are the operands, which are combined from bottom to top and drawn in its style. */
export function createBooleanLayer({operation, ...fields}) {
  return createVectorLayer(
    {kind: 'boolean', operation},
    {name: BOOLEAN_OPERATION_LABELS[operation], ...fields},
  );
}
