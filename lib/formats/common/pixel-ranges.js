const PIXELS_PER_STEP = 16384;

/** A task that calls `processRange(start, end)` for consecutive ranges of pixel indexes. */
export function* forEachPixelRange(pixelCount, processRange) {
  for (let start = 0; start < pixelCount; start += PIXELS_PER_STEP) {
    processRange(start, Math.min(pixelCount, start + PIXELS_PER_STEP));
    yield;
  }
}
