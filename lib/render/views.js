import {getMatrixScale, invertMatrix, transformBounds} from '../geometry';
import {toSkiaMatrix} from './skia';

/** Runs the task `draw(view)` under `matrix`, with a View in the coordinates inside it. */
export function* drawTransformed(canvas, view, matrix, draw) {
  if (!matrix) {
    yield* draw(view);
    return;
  }
  const saveCount = canvas.save();
  try {
    canvas.concat(toSkiaMatrix(matrix));
    yield* draw({
      ...view,
      bounds: transformBounds(invertMatrix(matrix), view.bounds),
      scale: view.scale * getMatrixScale(matrix),
    });
  } finally {
    canvas.restoreToCount(saveCount);
  }
}
