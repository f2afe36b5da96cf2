import {createColor} from '../../color';
import {createSolidPaint} from '../../document';
import {
  expandBounds,
  getDeterminant,
  getMatrixScale,
  getSubpathsBounds,
  intersectBounds,
  invertMatrix,
  transformBounds,
} from '../../geometry';
import {drawImageAsset} from '../images';
import {ClipOp, createSkiaPath, runInScope, toSkiaMatrix} from '../skia';
import {drawPlaceholderLabel} from '../text/placeholder-label';
import {drawSubpaths} from '../vector';

const MISSING_LINK_FILL = createSolidPaint(createColor('gray', [0.8]));

/** Draws an image asset under `transform`, which maps its pixels to the coordinates of `view`. */
export function* drawTransformedImage(canvas, {assetId, transform}, view) {
  if (getDeterminant(transform) === 0) return;
  const saveCount = canvas.save();
  canvas.concat(toSkiaMatrix(transform));
  yield* drawImageAsset(canvas, view.context.document.assets.get(assetId), {
    ...view,
    bounds: transformBounds(invertMatrix(transform), view.bounds),
    scale: view.scale * getMatrixScale(transform),
  });
  canvas.restoreToCount(saveCount);
}

export function getImageFrameFill({params: {assetId, missingLinkName, fill}}) {
  return !assetId && missingLinkName ? MISSING_LINK_FILL : fill;
}

function getFrame({payload}) {
  return getSubpathsBounds(payload.subpaths);
}

export const imageFrameLayerType = {
  getFrame,

  getBounds(layer) {
    const {stroke} = layer.params;
    const frame = getFrame(layer);
    return (
      frame &&
      expandBounds(frame, stroke ? (stroke.width / 2) * stroke.miterLimit : 0)
    );
  },

  *draw(canvas, layer, view) {
    const {context} = view;
    const {assetId, contentTransform, missingLinkName, stroke, fillRule} =
      layer.params;
    const {subpaths} = layer.payload;
    const background = getImageFrameFill(layer);
    if (background)
      drawSubpaths(canvas, context, subpaths, {
        fill: background,
        stroke: null,
        fillRule,
      });
    const bounds = intersectBounds(view.bounds, getFrame(layer));
    if (assetId && bounds) {
      const saveCount = canvas.save();
      runInScope((scope) =>
        canvas.clipPath(
          scope.add(createSkiaPath(context.Skia, subpaths, fillRule)),
          ClipOp.Intersect,
          true,
        ),
      );
      yield* drawTransformedImage(
        canvas,
        {assetId, transform: contentTransform},
        {...view, bounds},
      );
      canvas.restoreToCount(saveCount);
    }
    if (!assetId && missingLinkName)
      yield* drawPlaceholderLabel(
        canvas,
        missingLinkName,
        getFrame(layer),
        context,
      );
    if (stroke)
      drawSubpaths(canvas, context, subpaths, {fill: null, stroke, fillRule});
  },
};
