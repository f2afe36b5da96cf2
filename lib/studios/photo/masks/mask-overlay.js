import {CANVAS_COLORS} from '../../../components';
import {getContainerMatrix, getSpreadBounds} from '../../../document';
import {
  createBounds,
  intersectBounds,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../geometry';
import {
  BlendMode,
  applyMasks,
  beginLayer,
  createPaint,
  toSkiaMatrix,
} from '../../../render';
import {findPhotoLayer} from '../photo-layer';
import {getPhotoStore} from '../photo-store';

/** Tints what the masks of the photo layer hide, while the Mask tool asks for it. */
export function drawMaskOverlay(canvas, {editor, Skia, spread, matrix}) {
  const {context, renderer} = editor;
  const layerId =
    getPhotoStore(editor).getState().showsMaskOverlay &&
    findPhotoLayer(editor, {acceptsAdjustment: true})?.id;
  const layer = context.document.layers.get(layerId);
  const {width, height} = editor.viewport.size;
  const bounds = intersectBounds(
    transformBounds(matrix, getSpreadBounds(spread)),
    createBounds(0, 0, width, height),
  );
  if (!layer?.maskId || !bounds) return;

  const saveCount = beginLayer(Skia, canvas, bounds, {alpha: 0.5});
  const paint = createPaint(Skia, {color: CANVAS_COLORS.maskOverlay});
  canvas.save();
  canvas.concat(toSkiaMatrix(matrix));
  canvas.drawRect(toRect(getSpreadBounds(spread)), paint);
  canvas.restore();
  beginLayer(Skia, canvas, null, {blendMode: BlendMode.DstOut});
  canvas.drawPaint(paint);
  const item = {
    layer,
    parentMatrix: multiplyMatrices(
      matrix,
      getContainerMatrix(context.document, layer),
    ),
  };
  renderer.runLiveTask(
    applyMasks(
      {context, isLive: true, liveDrawing: renderer.liveDrawing},
      canvas,
      item,
      bounds,
    ),
  );
  canvas.restoreToCount(saveCount);
  paint.dispose();
}
