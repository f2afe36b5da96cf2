import {CANVAS_COLORS} from '../../components/canvas-colors';
import {
  getLayerMatrix,
  getSpreadLayerIds,
  getSubtreeIds,
  isImageFrame,
  isLayerVisible,
  isLinkableFrame,
} from '../../document';
import {drawPolyline} from '../../editor';
import {drawFrameBadges} from '../../editor/text';
import {
  getBoundsCorners,
  getSubpathsBounds,
  multiplyMatrices,
  transformPoint,
  transformSubpaths,
} from '../../geometry';
import {ClipOp, createPaint, createSkiaPath, runInScope} from '../../render';
import {getTextColumns} from '../../text';
import {drawGuides, drawPageGrids} from './guides/guide-overlay';
import {publishRulerMatrix} from './guides/guide-store';

// An imported page can have a frame for each line. Beyond this many, only selected frames are marked.
const MAX_MARKED_FRAME_COUNT = 60;

/** An editor resource. Finding the frames of a spread visits all of its layers, so it is not done in every frame. */
function createFrameIdCache() {
  return new WeakMap();
}

function listFrameIds(editor, spread) {
  const document = editor.getDocument();
  const cache = editor.getResource(createFrameIdCache);
  if (cache.get(spread)?.layers !== document.layers) {
    const isFrame = (layer) => layer.type === 'text' || isImageFrame(layer);
    const frameIds = getSpreadLayerIds(document, spread)
      .flatMap((id) => getSubtreeIds(document, id))
      .filter(
        (id) =>
          isFrame(document.layers.get(id)) && isLayerVisible(document, id),
      );
    cache.set(spread, {layers: document.layers, frameIds});
  }
  return cache.get(spread).frameIds;
}

function drawEmptyImageFrame(canvas, Skia, subpaths) {
  const corners = getBoundsCorners(getSubpathsBounds(subpaths));
  runInScope((scope) => {
    const path = scope.add(createSkiaPath(Skia, subpaths));
    const paint = scope.add(
      createPaint(Skia, {color: CANVAS_COLORS.frameEdge, strokeWidth: 1}),
    );
    canvas.drawPath(path, paint);
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, true);
    [0, 1].forEach((index) =>
      canvas.drawLine(
        corners[index].x,
        corners[index].y,
        corners[index + 2].x,
        corners[index + 2].y,
        paint,
      ),
    );
    canvas.restore();
  });
}

function drawFrameMarks(canvas, view, layer) {
  const {editor, Skia} = view;
  const matrix = multiplyMatrices(
    view.matrix,
    getLayerMatrix(editor.context.document, layer.id),
  );
  if (isLinkableFrame(layer)) {
    getTextColumns(layer.params).forEach((column) =>
      drawPolyline(
        Skia,
        canvas,
        getBoundsCorners(column).map((corner) =>
          transformPoint(matrix, corner),
        ),
        {isClosed: true, color: CANVAS_COLORS.frameEdge},
      ),
    );
  }
  if (layer.type === 'text') drawFrameBadges(canvas, view, layer);
  else if (isImageFrame(layer) && !layer.params.assetId)
    drawEmptyImageFrame(
      canvas,
      Skia,
      transformSubpaths(matrix, layer.payload.subpaths),
    );
}

/** Draws what does not print. Other studios show only guides, the document grid and the marks of selected frames. */
export function drawLayoutOverlay(canvas, view) {
  const {editor, spread} = view;
  const {studio, selectedLayerIds} = editor.store.getState();
  const isLayoutStudio = studio.id === 'layout';
  if (isLayoutStudio) {
    drawPageGrids(canvas, view);
    publishRulerMatrix(editor);
  }
  drawGuides(canvas, view);
  const frameIds = isLayoutStudio ? listFrameIds(editor, spread) : [];
  const selectedIds =
    selectedLayerIds.length === 1 && spread.id === editor.getActiveSpread().id
      ? selectedLayerIds
      : [];
  (isLayoutStudio && frameIds.length <= MAX_MARKED_FRAME_COUNT
    ? frameIds
    : selectedIds
  )
    .map((id) => editor.context.document.layers.get(id))
    .filter(Boolean)
    .forEach((layer) => drawFrameMarks(canvas, view, layer));
}
