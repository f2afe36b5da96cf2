import {MAX_PAGE_SIZE_PX, getStraighteningMatrix} from '../../../document';
import {
  clampNumber,
  createBounds,
  getBoundsCenter,
  invertMatrix,
  toRadians,
  toRect,
  transformPoint,
} from '../../../geometry';

// All bounds here are in the coordinates of the page.

const MIN_SIDE = 8;

function createCenteredBounds({x, y}, width, height) {
  return createBounds(x - width / 2, y - height / 2, width, height);
}

/** Returns the largest bounds with the ratio `aspect` that are centered on the page. */
export function fitAspectToPage(page, aspect) {
  const width = Math.min(page.width, page.height * aspect);
  return createCenteredBounds(
    {x: page.width / 2, y: page.height / 2},
    width,
    width / aspect,
  );
}

/** Shrinks `bounds` about its center, until it shows no corner outside the straightened page. */
export function fitInsideRotatedPage(bounds, page, angleDeg) {
  if (angleDeg === 0) return bounds;
  const {width, height} = toRect(bounds);
  const [cosine, sine] = [Math.cos, Math.sin].map((getRatio) =>
    Math.abs(getRatio(toRadians(angleDeg))),
  );
  const {x, y} = transformPoint(
    invertMatrix(getStraighteningMatrix(page, angleDeg)),
    getBoundsCenter(bounds),
  );
  const scale = Math.min(
    (2 * Math.min(x, page.width - x)) / (width * cosine + height * sine),
    (2 * Math.min(y, page.height - y)) / (width * sine + height * cosine),
  );
  const limitedScale = clampNumber(scale, 0.05, 1);
  return createCenteredBounds(
    getBoundsCenter(bounds),
    width * limitedScale,
    height * limitedScale,
  );
}

/** Moves the handle `{u, v}` of `bounds` to `point`. `aspect` is a ratio to keep, or null. */
export function resizeCropBounds(bounds, {u, v}, point, aspect) {
  const rect = toRect(bounds);
  const anchor = {
    x: rect.x + (1 - u) * rect.width,
    y: rect.y + (1 - v) * rect.height,
  };
  let width =
    u === 0.5
      ? rect.width
      : Math.max(MIN_SIDE, (point.x - anchor.x) * (2 * u - 1));
  let height =
    v === 0.5
      ? rect.height
      : Math.max(MIN_SIDE, (point.y - anchor.y) * (2 * v - 1));
  if (aspect) {
    width = Math.min(
      u === 0.5 ? Infinity : width,
      v === 0.5 ? Infinity : height * aspect,
    );
    height = width / aspect;
  }
  return createBounds(
    anchor.x - (1 - u) * width,
    anchor.y - (1 - v) * height,
    width,
    height,
  );
}

/** Whole pixels keep an unrotated photo from being resampled. */
export function roundCropBounds(bounds) {
  const {x, y, width, height} = toRect(bounds);
  const roundSide = (length) =>
    clampNumber(Math.round(length), 1, MAX_PAGE_SIZE_PX);
  return createBounds(
    Math.round(x),
    Math.round(y),
    roundSide(width),
    roundSide(height),
  );
}
