import {createColor} from '../../lib/color';
import {
  createPathLayer,
  createSolidPaint,
  createStrokeStyle,
} from '../../lib/document';
import {parsePathData} from '../../lib/formats/svg/import/path-data';

export const BLACK_PAINT = createSolidPaint(createColor('rgb', [0, 0, 0]));

/** Returns a path layer with a black stroke from SVG path data. */
export function createStrokedLayer(pathData, {stroke, ...fields} = {}) {
  return createPathLayer({
    subpaths: parsePathData(pathData),
    stroke: createStrokeStyle({paint: BLACK_PAINT, width: 2, ...stroke}),
    ...fields,
  });
}
