import {TRANSPARENT} from '../skia';

const SIZE_STEP = 256;
const MAX_IDLE_PIXEL_COUNT = 6e6;

/** Reuses offscreen surfaces, because the phone frees one only at garbage collection. */
export class SurfacePool {
  constructor(graphics) {
    this.graphics = graphics;
    this.idleEntries = [];
  }

  /** Returns `{surface, canvas, width, height}`, cleared and at least as large as requested. */
  acquireSurface(minWidth, minHeight) {
    const width = Math.ceil(minWidth / SIZE_STEP) * SIZE_STEP;
    const height = Math.ceil(minHeight / SIZE_STEP) * SIZE_STEP;
    const index = this.idleEntries.findIndex(
      (entry) => entry.width === width && entry.height === height,
    );
    const entry =
      index >= 0
        ? this.idleEntries.splice(index, 1)[0]
        : this.createEntry(width, height);
    entry.canvas.clear(TRANSPARENT);
    entry.canvas.save();
    return entry;
  }

  createEntry(width, height) {
    const surface =
      width > 0 && height > 0 && this.graphics.createSurface(width, height);
    if (!surface) {
      throw new Error(
        `could not create a surface of ${width} × ${height} pixels`,
      );
    }
    return {surface, canvas: surface.getCanvas(), width, height};
  }

  releaseSurface(entry) {
    entry.canvas.restoreToCount(1);
    this.idleEntries.push(entry);
    const maxPixelCount = this.isDisposed ? 0 : MAX_IDLE_PIXEL_COUNT;
    while (
      this.idleEntries.reduce(
        (sum, {width, height}) => sum + width * height,
        0,
      ) > maxPixelCount
    ) {
      this.idleEntries.shift().surface.dispose();
    }
  }

  dispose() {
    this.isDisposed = true;
    this.idleEntries.splice(0).forEach(({surface}) => surface.dispose());
  }
}
