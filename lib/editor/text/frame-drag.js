import {
  createTranslation,
  getBoundsCorners,
  getPointsBounds,
  toRect,
  transformPoint,
} from '../../geometry';
import {DRAG_THRESHOLD, drawPolyline} from '../canvas/overlay';
import {createSnapper} from '../selection/snapper';

/** Returns a drag that draws a snapped rectangle, and passes `{width, height, transform}` in the spread to `onFinish`. */
export function startFrameDrag(editor, startEvent, onFinish) {
  const snapper = createSnapper(editor);
  const start = snapper.snapPoint(startEvent);
  let bounds = getPointsBounds([start]);
  return {
    update(event) {
      bounds = getPointsBounds([start, snapper.snapPoint(event)]);
    },
    finish({zoom}) {
      const {x, y, width, height} = toRect(bounds);
      if (Math.min(width, height) * zoom >= DRAG_THRESHOLD)
        onFinish({width, height, transform: createTranslation(x, y)});
      else editor.showMessage('Drag diagonally to draw a frame.');
    },
    drawOverlay(canvas, view) {
      snapper.drawOverlay(canvas, view);
      drawPolyline(
        view.Skia,
        canvas,
        getBoundsCorners(bounds).map((corner) =>
          transformPoint(view.matrix, corner),
        ),
        {isClosed: true},
      );
    },
  };
}
