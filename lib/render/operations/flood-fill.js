import {
  createBounds,
  expandBounds,
  intersectBounds,
  toRect,
} from '../../geometry';

const BAND_HEIGHT = 128;
const BAND_PART_WIDTH = 1024;
const OPAQUE_WHITE = 0xffffffff;

/** Returns whether two straight RGBA pixels differ by at most `tolerance`, once premultiplied. */
function isSimilarPixel(first, second, tolerance) {
  const firstAlpha = first >>> 24;
  const secondAlpha = second >>> 24;
  let difference = Math.abs(firstAlpha - secondAlpha) * 255;
  for (let shift = 0; shift < 24; shift += 8) {
    difference = Math.max(
      difference,
      Math.abs(
        ((first >> shift) & 255) * firstAlpha -
          ((second >> shift) & 255) * secondAlpha,
      ),
    );
  }
  return difference <= tolerance * 255 * 255;
}

/** Marks the pixels that the fill can enter. It reads only the bands that the fill reaches. */
class FillableRows {
  constructor({bounds, readPixels, seedPixel, tolerance}) {
    Object.assign(this, {bounds, readPixels, seedPixel, tolerance});
    this.rows = new Map();
  }

  /** A task that returns one byte per pixel of a row: 1 where it is similar and not yet filled. */
  *getRow(y) {
    if (!this.rows.has(y)) {
      const top = y - ((y - this.bounds.minY) % BAND_HEIGHT);
      for (
        let x = this.bounds.minX;
        x < this.bounds.maxX;
        x += BAND_PART_WIDTH
      ) {
        yield* this.loadPart(
          intersectBounds(
            createBounds(x, top, BAND_PART_WIDTH, BAND_HEIGHT),
            this.bounds,
          ),
        );
      }
    }
    return this.rows.get(y);
  }

  *loadPart(part) {
    const {bounds, rows, seedPixel, tolerance} = this;
    const pixels = yield* this.readPixels(part);
    const end = part.maxX - bounds.minX;
    let index = 0;
    let previousPixel = seedPixel;
    let isSimilar = true;
    for (let y = part.minY; y < part.maxY; y += 1) {
      if (!rows.has(y)) rows.set(y, new Uint8Array(bounds.maxX - bounds.minX));
      const row = rows.get(y);
      for (let x = part.minX - bounds.minX; x < end; x += 1, index += 1) {
        if (pixels[index] !== previousPixel) {
          previousPixel = pixels[index];
          isSimilar = isSimilarPixel(previousPixel, seedPixel, tolerance);
        }
        if (isSimilar) row[x] = 1;
      }
      yield;
    }
  }
}

/** Returns the runs `{y, start, end}` that are connected to `seed`, with x relative to the rows. */
function* findRuns(rows, seed) {
  const {minX, minY, maxY} = rows.bounds;
  const runs = [];
  const pending = [{y: seed.y, start: seed.x - minX, end: seed.x - minX + 1}];
  while (pending.length > 0) {
    const range = pending.pop();
    const row = yield* rows.getRow(range.y);
    const searchedRow = row.subarray(0, range.end);
    for (
      let x = searchedRow.indexOf(1, range.start);
      x >= 0;
      x = searchedRow.indexOf(1, x)
    ) {
      const start = row.lastIndexOf(0, x) + 1;
      const stop = row.indexOf(0, x);
      const end = stop < 0 ? row.length : stop;
      row.fill(0, start, end);
      runs.push({y: range.y, start, end});
      if (range.y > minY) pending.push({y: range.y - 1, start, end});
      if (range.y < maxY - 1) pending.push({y: range.y + 1, start, end});
    }
    yield;
  }
  return runs;
}

/**
 * A task that finds the pixels connected to `seed` that differ from it by at most `tolerance`,
 * from 0 to 1. The task `readPixels(bounds)` returns a Uint32Array. Returns a white RGBA mask,
 * `{pixels, bounds, isSeedTransparent}`, that reaches one pixel further, under anti-aliased edges.
 */
export function* findFillMask({bounds, seed, tolerance, readPixels}) {
  const [seedPixel] = yield* readPixels(createBounds(seed.x, seed.y, 1, 1));
  const runs = yield* findRuns(
    new FillableRows({bounds, readPixels, seedPixel, tolerance}),
    seed,
  );
  const filled = createBounds(seed.x, seed.y, 1, 1);
  runs.forEach(({y, start, end}) => {
    filled.minX = Math.min(filled.minX, bounds.minX + start);
    filled.maxX = Math.max(filled.maxX, bounds.minX + end);
    filled.minY = Math.min(filled.minY, y);
    filled.maxY = Math.max(filled.maxY, y + 1);
  });
  const maskBounds = expandBounds(filled, 1);
  const {x, y, width, height} = toRect(maskBounds);
  const mask = new Uint32Array(width * height);
  for (const run of runs) {
    for (let row = run.y - y - 1; row <= run.y - y + 1; row += 1) {
      const offset = row * width + bounds.minX - x;
      mask.fill(OPAQUE_WHITE, offset + run.start - 1, offset + run.end + 1);
    }
    yield;
  }
  return {
    pixels: new Uint8Array(mask.buffer),
    bounds: maskBounds,
    isSeedTransparent: seedPixel >>> 24 === 0,
  };
}
