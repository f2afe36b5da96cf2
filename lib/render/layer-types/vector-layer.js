import {expandBounds, getSubpathsBounds} from '../../geometry';
import {createSkiaPath, runInScope} from '../skia';
import {createFillPaint, createStrokePaint, getVectorSubpaths} from '../vector';

function getStrokeMargin(stroke) {
  return stroke
    ? (stroke.width / 2) *
        Math.max(Math.SQRT2, stroke.join === 'miter' ? stroke.miterLimit : 1)
    : 0;
}

function getFrame(layer, context) {
  return getSubpathsBounds(getVectorSubpaths(layer, context));
}

export const vectorLayerType = {
  getFrame,
  getBounds(layer, context) {
    const frame = getFrame(layer, context);
    return frame && expandBounds(frame, getStrokeMargin(layer.params.stroke));
  },
  record(canvas, layer, context) {
    const {fill, stroke, fillRule} = layer.params;
    runInScope((scope) => {
      const path = scope.add(
        createSkiaPath(
          context.Skia,
          getVectorSubpaths(layer, context),
          fillRule,
        ),
      );
      if (fill) canvas.drawPath(path, createFillPaint(context, scope, fill));
      if (stroke)
        canvas.drawPath(path, createStrokePaint(context, scope, stroke));
    });
  },
};
