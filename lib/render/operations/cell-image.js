import {createTranslation, getGridCells, toRect} from '../../geometry';
import {
  BlendMode,
  createImageShader,
  drawRasterImage,
  fillBounds,
} from '../skia';

const CELL_SIZE = 256;

/** An unbounded image that is loaded cell by cell, where a stroke needs it. */
export class CellImage {
  /**
   * It has `scale` pixels per unit of its layer. The task `loadCell(bounds)` returns an image that
   * this object then owns, or null.
   */
  constructor(graphics, {scale, loadCell}) {
    Object.assign(this, {graphics, scale, loadCell});
    this.cells = new Map();
  }

  /** A task that returns the cells `{bounds, image}` that overlap `bounds`. */
  *loadCells(bounds) {
    const cells = [];
    for (const {column, row, bounds: cellBounds} of getGridCells(
      bounds,
      CELL_SIZE,
    )) {
      const key = `${column}/${row}`;
      if (!this.cells.has(key))
        this.cells.set(key, {
          bounds: cellBounds,
          image: yield* this.loadCell(cellBounds),
        });
      cells.push(this.cells.get(key));
    }
    return cells;
  }

  drawTo(canvas, cells = [...this.cells.values()]) {
    const {Skia} = this.graphics;
    cells
      .filter(({image}) => image)
      .forEach(({image, bounds}) => {
        const shader = createImageShader(Skia, image, {
          matrix: createTranslation(bounds.minX, bounds.minY),
        });
        fillBounds(Skia, canvas, bounds, {shader});
        shader.dispose();
      });
  }

  /** A task that returns an image of `bounds`, which the caller owns. `draw(canvas)` draws over it. */
  *readImage(bounds, draw) {
    const cells = yield* this.loadCells(bounds);
    return drawRasterImage(this.graphics, toRect(bounds), (canvas) => {
      canvas.translate(-bounds.minX, -bounds.minY);
      this.drawTo(canvas, cells);
      draw?.(canvas);
    });
  }

  /** A task that replaces the pixels of `bounds` with `image`. */
  *writeImage(image, bounds) {
    const {Skia} = this.graphics;
    for (const cell of yield* this.loadCells(bounds)) {
      const shader = createImageShader(Skia, image, {
        matrix: createTranslation(bounds.minX, bounds.minY),
      });
      const cellImage = yield* this.readImage(cell.bounds, (canvas) =>
        fillBounds(Skia, canvas, bounds, {shader, blendMode: BlendMode.Src}),
      );
      shader.dispose();
      cell.image?.dispose();
      cell.image = cellImage;
    }
  }

  dispose() {
    this.cells.forEach(({image}) => image?.dispose());
    this.cells.clear();
  }
}
