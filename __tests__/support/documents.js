import {createColor} from '../../lib/color';
import {
  appendLayer,
  createDocument,
  createPathLayer,
  createSolidPaint,
} from '../../lib/document';
import {
  createBounds,
  createPolygonSubpath,
  getBoundsCorners,
} from '../../lib/geometry';

/** `color` is `[red, green, blue]` from 0 to 255. */
export function createRectangleLayer({
  x = 0,
  y = 0,
  width = 100,
  height = 100,
  color = [0, 0, 0],
  alpha = 1,
  ...fields
} = {}) {
  return createPathLayer({
    subpaths: [
      createPolygonSubpath(getBoundsCorners(createBounds(x, y, width, height))),
    ],
    fill: createSolidPaint(
      createColor(
        'rgb',
        color.map((value) => value / 255),
        alpha,
      ),
    ),
    ...fields,
  });
}

/** Returns a document of 100 × 100 px with `layers`, bottom to top and parents first. */
export function createTestDocument(layers = [], fields = {}) {
  const document = createDocument({width: 100, height: 100, ...fields});
  layers.forEach((layer) => appendLayer(document, layer));
  return document;
}

export function createPickedFile(name, bytes) {
  return {name, byteSize: bytes.length, readBytes: async () => bytes};
}
