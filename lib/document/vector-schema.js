import {createLayer} from './schema';

/**
 * Gradient geometry is in layer coordinates, after the optional `transform`.
 * @typedef {{offset: number, color: Color}} GradientStop
 * @typedef {{stops: GradientStop[], spread?: 'pad' | 'repeat' | 'reflect', transform?: Matrix}} Gradient
 * @typedef {{type: 'solid', color: Color}
 *   | Gradient & {type: 'linear', start: Point, end: Point}
 *   | Gradient & {type: 'radial', center: Point, radius: number, focus?: Point, focusRadius?: number}} Paint
 */

export function createSolidPaint(color) {
  return {type: 'solid', color};
}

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
    ...fields,
  };
}

export function createPathLayer({
  subpaths,
  fill = null,
  stroke = null,
  fillRule = 'nonzero',
  ...fields
}) {
  return createLayer({
    type: 'vector',
    name: 'Path',
    params: {kind: 'path', fill, stroke, fillRule},
    payload: {subpaths},
    ...fields,
  });
}
