import {
  IDENTITY_MATRIX,
  createRotation,
  createScale,
  createTranslation,
  getAngle,
  getDistance,
  interpolatePoint,
  multiplyMatrices,
  toRadians,
} from '../../geometry';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 350;
// A pinch turns a little by accident, so rotation starts only past this angle.
const ROTATION_THRESHOLD = toRadians(12);
// A gesture that is rejected as a palm is undone, unless it has lasted longer than this.
const MAX_CANCELLED_DURATION_MS = 500;

/** The pan, pinch, rotation or tap of the fingers that are not drawing. */
export class NavigationGesture {
  constructor(delegate) {
    this.delegate = delegate;
    /** Pointer id to `{first, anchor, last}` samples. */
    this.touches = new Map();
    /** The screen transform of the gesture, and its value when the anchors were set. */
    this.matrix = IDENTITY_MATRIX;
    this.anchorMatrix = IDENTITY_MATRIX;
    this.startTime = Infinity;
    this.durationMs = 0;
    this.maxTouchCount = 0;
    this.isNavigating = false;
    this.isRotating = false;
    this.canTap = true;
  }

  hasTouch(pointerId) {
    return this.touches.has(pointerId);
  }

  getTouchIds() {
    return [...this.touches.keys()];
  }

  preventTap() {
    this.canTap = false;
  }

  addTouch(first, last) {
    this.touches.set(first.pointerId, {first, last});
    this.startTime = Math.min(this.startTime, first.time);
    this.maxTouchCount = Math.max(this.maxTouchCount, this.touches.size);
    this.resetAnchors();
  }

  resetAnchors() {
    this.anchorMatrix = this.matrix;
    this.touches.forEach((touch) => {
      touch.anchor = touch.last;
    });
  }

  updateTouch(sample) {
    const touch = this.touches.get(sample.pointerId);
    this.durationMs = sample.time - this.startTime;
    if (sample.phase === 'cancel') {
      this.preventTap();
    } else {
      touch.last = sample;
      this.isNavigating ||= getDistance(touch.first, sample) > MAX_TAP_DISTANCE;
    }
    if (this.isNavigating) {
      this.matrix = multiplyMatrices(
        this.getAnchoredMatrix(),
        this.anchorMatrix,
      );
      this.delegate.onNavigate(this.matrix);
    }
    if (sample.phase !== 'move') {
      this.removeTouch(sample);
    }
  }

  getAnchoredMatrix() {
    const [first, second = first] = this.touches.values();
    const anchorDistance = getDistance(first.anchor, second.anchor);
    const scale =
      anchorDistance > 0
        ? Math.max(1, getDistance(first.last, second.last)) / anchorDistance
        : 1;
    const angle =
      getAngle(first.last, second.last) - getAngle(first.anchor, second.anchor);
    this.isRotating ||= Math.cos(angle) < Math.cos(ROTATION_THRESHOLD);
    const anchorCenter = interpolatePoint(first.anchor, second.anchor, 0.5);
    const center = interpolatePoint(first.last, second.last, 0.5);
    return multiplyMatrices(
      createTranslation(center.x, center.y),
      createRotation(this.isRotating ? angle : 0),
      createScale(scale),
      createTranslation(-anchorCenter.x, -anchorCenter.y),
    );
  }

  removeTouch(sample) {
    this.touches.delete(sample.pointerId);
    this.resetAnchors();
    if (this.touches.size > 0) return;
    if (this.isNavigating) {
      this.delegate.onNavigationEnd({isCancelled: false});
    } else if (this.canTap && this.durationMs <= MAX_TAP_DURATION_MS) {
      this.delegate.onTap(this.maxTouchCount, sample);
    }
  }

  cancelGesture() {
    if (this.isNavigating) {
      this.delegate.onNavigationEnd({
        isCancelled: this.durationMs <= MAX_CANCELLED_DURATION_MS,
      });
    }
  }
}
