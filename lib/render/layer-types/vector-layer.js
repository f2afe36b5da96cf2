import {expandBounds, getCachedPathBounds} from '../../geometry';
import {drawSubpaths, getVectorSubpaths} from '../vector';

function getStrokeMargin(stroke) {
  if (!stroke) return 0;
  const reach =
    stroke.alignment === 'outside' ? stroke.width : stroke.width / 2;
  return (
    reach *
    Math.max(Math.SQRT2, stroke.join === 'miter' ? stroke.miterLimit : 1)
  );
}

function getFrame(layer, context) {
  return getCachedPathBounds(getVectorSubpaths(layer, context));
}

export const vectorLayerType = {
  getFrame,
  getBounds(layer, context) {
    const frame = getFrame(layer, context);
    return frame && expandBounds(frame, getStrokeMargin(layer.params.stroke));
  },
  record(canvas, layer, context) {
    drawSubpaths(
      canvas,
      context,
      getVectorSubpaths(layer, context),
      layer.params,
    );
  },
};
