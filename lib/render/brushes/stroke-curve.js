import {getDistance, interpolateNumber} from '../../geometry';

// The curve is flattened into lines that are at most this long, in device pixels.
const MAX_LINE_LENGTH = 6;
const MAX_LINE_COUNT = 32;

function interpolateDegrees(start, end, ratio) {
  return start + (((((end - start) % 360) + 540) % 360) - 180) * ratio;
}

export function interpolateSample(start, end, ratio) {
  return {
    x: interpolateNumber(start.x, end.x, ratio),
    y: interpolateNumber(start.y, end.y, ratio),
    pressure: interpolateNumber(start.pressure, end.pressure, ratio),
    tiltDeg: interpolateNumber(start.tiltDeg, end.tiltDeg, ratio),
    azimuthDeg: interpolateDegrees(start.azimuthDeg, end.azimuthDeg, ratio),
    rollDeg: interpolateDegrees(start.rollDeg, end.rollDeg, ratio),
  };
}

/** Returns a function that maps each sample to a position that trails it by about `smoothing`. */
export function createStabilizer(smoothing) {
  let previousInput = null;
  let position = null;
  return function stabilizeSample(sample) {
    const ratio =
      position && smoothing > 0
        ? 1 - Math.exp(-getDistance(previousInput, sample) / smoothing)
        : 1;
    previousInput = sample;
    position =
      ratio === 1
        ? sample
        : {
            ...sample,
            x: interpolateNumber(position.x, sample.x, ratio),
            y: interpolateNumber(position.y, sample.y, ratio),
          };
    return position;
  };
}

/** Derives a smooth curve from samples as they arrive, and passes its points to `onPoint`. */
export class StrokeCurve {
  constructor({smoothing = 0, scale}, onPoint) {
    Object.assign(this, {scale, onPoint});
    this.stabilizeSample = createStabilizer(smoothing);
    this.lastInput = null;
    this.start = null;
    this.control = null;
  }

  addSample(sample) {
    this.lastInput = sample;
    this.addControlPoint(this.stabilizeSample(sample));
  }

  /** Each sample is the control point of a quadratic between the midpoints on its two sides. */
  addControlPoint(point) {
    const {start, control} = this;
    this.control = point;
    if (!start) {
      this.start = point;
      this.onPoint(point);
      return;
    }
    const end = interpolateSample(control, point, 0.5);
    const length =
      (getDistance(start, control) + getDistance(control, end)) * this.scale;
    const lineCount = Math.min(
      MAX_LINE_COUNT,
      Math.ceil(length / MAX_LINE_LENGTH),
    );
    for (let index = 1; index < lineCount; index += 1) {
      const t = index / lineCount;
      this.onPoint(
        interpolateSample(
          interpolateSample(start, control, t),
          interpolateSample(control, end, t),
          t,
        ),
      );
    }
    this.onPoint(end);
    this.start = end;
  }

  /** Extends the curve to the last sample, which a stabilized stroke has not reached. */
  finishCurve() {
    this.addControlPoint(this.lastInput);
    this.onPoint(this.lastInput);
  }
}
