import {ClipOp, createPaint} from '../skia';

const PAPER_COLOR = Float32Array.of(1, 1, 1, 1);
const SHADOW_COLOR = Float32Array.of(0, 0, 0, 0.06);
const SHADOW_WIDTHS_PT = [4.5, 3, 1.5];

/** Draws the white pages of a SpreadView in device space. `zoom` is points per document pixel. */
export function drawPaper(Skia, canvas, {spread, scale}, zoom) {
  const rects = spread.pages.map(({x, page}) => ({
    x: x * scale,
    y: 0,
    width: page.width * scale,
    height: page.height * scale,
  }));
  // Outlines stand in for a blur, which would cost a pass over the whole page in each frame.
  const shadowPaint = createPaint(Skia, {color: SHADOW_COLOR, strokeWidth: 0});
  SHADOW_WIDTHS_PT.forEach((widthPt) => {
    const width = (widthPt * scale) / zoom;
    shadowPaint.setStrokeWidth(width);
    rects.forEach((rect) =>
      canvas.drawRect({...rect, y: width / 4}, shadowPaint),
    );
  });
  shadowPaint.dispose();
  // A clipped clear runs no shader on the GPU.
  rects.forEach((rect) => {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.clear(PAPER_COLOR);
    canvas.restore();
  });
}
