import {CANVAS_COLORS} from '../../components';
import {getPageBounds, locatePage} from '../../document';
import {drawPolyline} from '../../editor';
import {getBoundsCenter, transformPoint} from '../../geometry';
import {getSketchStore} from './sketch-store';

/** Draws the mirror axes of the active page. */
export function drawSymmetryAxes(canvas, {editor, Skia, matrix}) {
  const {symmetry} = getSketchStore(editor).getState();
  const bounds = getPageBounds(
    locatePage(editor.getDocument(), editor.store.getState().activePageId),
  );
  const {x, y} = getBoundsCenter(bounds);
  const axes = {
    vertical: [
      {x, y: bounds.minY},
      {x, y: bounds.maxY},
    ],
    horizontal: [
      {x: bounds.minX, y},
      {x: bounds.maxX, y},
    ],
  };
  Object.keys(axes)
    .filter((name) => symmetry === name || symmetry === 'both')
    .forEach((name) =>
      drawPolyline(
        Skia,
        canvas,
        axes[name].map((point) => transformPoint(matrix, point)),
        {isDashed: true, color: CANVAS_COLORS.guide},
      ),
    );
}
