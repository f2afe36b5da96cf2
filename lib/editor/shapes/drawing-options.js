import {createStore} from 'zustand';

import {createColor, parseColor} from '../../color';
import {
  createSolidPaint,
  createStrokeStyle,
  detachRemovedSwatches,
  getContainerMatrix,
} from '../../document';
import {SHAPES, invertMatrix} from '../../geometry';

const DEFAULT_COLORS = {
  RGB: {fill: parseColor('#70c1b3'), stroke: parseColor('#222222')},
  CMYK: {
    fill: createColor('cmyk', [0.55, 0, 0.35, 0]),
    stroke: createColor('cmyk', [0, 0, 0, 1]),
  },
};
const PAGE_SIZE_PER_STROKE_WIDTH = 400;

export function createDefaultStyle({colorMode, width, height}) {
  const colors = DEFAULT_COLORS[colorMode];
  return {
    fill: createSolidPaint(colors.fill),
    stroke: createStrokeStyle({
      paint: createSolidPaint(colors.stroke),
      width: Math.max(
        1,
        Math.round(Math.min(width, height) / PAGE_SIZE_PER_STROKE_WIDTH),
      ),
      cap: 'round',
    }),
    fillRule: 'nonzero',
  };
}

/** An editor resource with the `style` of new vector layers, and the toggles of the tools that draw them. */
export function createDrawingOptionsStore(editor) {
  const store = createStore(() => ({
    style: createDefaultStyle(editor.getDocument()),
    shapeKind: 'rectangle',
    shapeParams: Object.fromEntries(
      Object.entries(SHAPES).map(([kind, {defaults}]) => [kind, defaults]),
    ),
    keepsProportions: false,
    usesAngleSteps: false,
    fillsPaths: false,
  }));
  editor.store.subscribe(({document}, previous) => {
    const {style} = store.getState();
    const detachedStyle = detachRemovedSwatches(
      style,
      previous.document,
      document,
    );
    if (detachedStyle !== style) store.setState({style: detachedStyle});
  });
  return store;
}

/** Returns the VectorStyle of a new layer. One without a fill always has a stroke, so that it is visible. */
export function getNewLayerStyle(editor, {isFilled}) {
  const {style} = editor.getResource(createDrawingOptionsStore).getState();
  return isFilled && style.fill
    ? style
    : {
        ...style,
        fill: null,
        stroke: style.stroke ?? createDefaultStyle(editor.getDocument()).stroke,
      };
}

/** Returns the transform with which the coordinates of a new layer are those of the spread. */
export function getNewLayerTransform(editor) {
  return invertMatrix(
    getContainerMatrix(editor.getDocument(), editor.getInsertionPosition()),
  );
}
