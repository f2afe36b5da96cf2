import {getDistance, interpolateNumber, toRadians} from '../../geometry';
import {getInputFactor, getShadingAmount} from './dynamics';
import {StrokeCurve, interpolateSample} from './stroke-curve';

/**
 * One stamp of a brush tip. `alpha` builds up over earlier dabs, towards `opacity`.
 * @typedef {{x: number, y: number, size: number, angle: number, alpha: number, opacity: number, isSide: boolean}} Dab
 */

export const SIDE_ROUNDNESS = 0.45;

// In device pixels. A smaller dab is drawn at this size, with less alpha.
const MIN_DAB_SIZE = 2;
const MIN_DAB_DISTANCE = 0.7;
const MAX_SIDE_LENGTH_GAIN = 7;
const SIDE_OPACITY = 0.6;
const RANDOMLY_ROTATED_TIPS = ['rough', 'spray'];

/** Returns how far the dabs of a sample can reach from it. */
export function getDabReach(brush, size, sample) {
  const sideGain = (MAX_SIDE_LENGTH_GAIN - 1) * getShadingAmount(brush, sample);
  const radius = brush.tip === 'chisel' ? Math.SQRT1_2 : 0.5;
  return (
    size *
    getInputFactor(brush, sample, 'size') *
    (radius + sideGain + brush.scatter)
  );
}

/** Places dabs along a stroke. The same samples give the same dabs, in batches of any size. */
export class DabGenerator {
  /** `scale` is the number of device pixels per unit. */
  constructor({brush, size, smoothing, scale}) {
    Object.assign(this, {brush, size, scale});
    this.curve = new StrokeCurve({smoothing, scale}, (point) =>
      this.addCurvePoint(point),
    );
    this.hasRandomAngle = RANDOMLY_ROTATED_TIPS.includes(brush.tip);
    this.dabs = [];
    this.previousPoint = null;
    this.remainingDistance = 0;
    this.randomState = 0;
    this.hasMoved = false;
  }

  /** Returns the new dabs. */
  addSamples(samples) {
    samples.forEach((sample) => {
      this.randomState = (sample.x * 7919 + sample.y * 104729) | 0;
      this.curve.addSample(sample);
    });
    return this.dabs.splice(0);
  }

  /** Returns the last dabs. */
  finishStroke() {
    this.curve.finishCurve();
    if (!this.hasMoved) this.addDabs(this.previousPoint, 0, {isDot: true});
    return this.dabs.splice(0);
  }

  /** Returns a number from -1 to 1. */
  getRandomNumber() {
    this.randomState =
      (Math.imul(this.randomState ^ (this.randomState >>> 15), 0x2c1b3c6d) +
        0x297a2d39) |
      0;
    return this.randomState / 2 ** 31;
  }

  addCurvePoint(point) {
    const start = this.previousPoint ?? point;
    const length = getDistance(start, point);
    // A tap leaves a dot with its highest pressure.
    this.previousPoint =
      length === 0 && !this.hasMoved && start.pressure > point.pressure
        ? start
        : point;
    if (length === 0) return;
    this.hasMoved = true;
    const direction = Math.atan2(point.y - start.y, point.x - start.x);
    let position = this.remainingDistance;
    while (position <= length) {
      position += this.addDabs(
        interpolateSample(start, point, position / length),
        direction,
        {isDot: false},
      );
    }
    this.remainingDistance = position - length;
  }

  getTipAngle(point, direction) {
    const {tip, angleDeg, rollMap} = this.brush;
    if (this.hasRandomAngle) return Math.PI * this.getRandomNumber();
    return (
      (tip === 'bristle' ? direction : 0) +
      toRadians(angleDeg + (rollMap === 'angle' ? point.rollDeg : 0))
    );
  }

  /** Adds the tip at `point`, and the side of a tilted pencil. Returns the distance to the next. */
  addDabs(point, direction, {isDot}) {
    const {brush} = this;
    const size = this.size * getInputFactor(brush, point, 'size');
    const opacity = getInputFactor(brush, point, 'opacity');
    const flow = brush.flow * getInputFactor(brush, point, 'flow');
    const shading = getShadingAmount(brush, point);
    const sideLength =
      size * interpolateNumber(1, MAX_SIDE_LENGTH_GAIN, shading);
    const thickness = Math.max(
      size * brush.roundness,
      shading && sideLength * SIDE_ROUNDNESS,
    );
    const distance = isDot
      ? thickness
      : Math.max(thickness * brush.spacing, MIN_DAB_DISTANCE / this.scale);
    const scatter = brush.scatter * size;
    const x = point.x + (scatter && scatter * this.getRandomNumber());
    const y = point.y + (scatter && scatter * this.getRandomNumber());
    // The dabs that overlap in one pass add up to `flow`. Fewer overlap under a soft tip.
    const overlapCount = Math.max(
      1,
      (interpolateNumber(0.45, 1, brush.hardness) * thickness) / distance,
    );
    const alpha = 1 - (1 - flow) ** (1 / overlapCount);

    if (shading < 1) {
      this.addDab(
        {
          x,
          y,
          size,
          angle: this.getTipAngle(point, direction),
          alpha,
          opacity: opacity * (1 - shading),
          isSide: false,
        },
        flow,
        distance,
      );
    }
    if (shading > 0) {
      const angle = toRadians(point.azimuthDeg);
      const offset = (sideLength - size) / 2;
      this.addDab(
        {
          x: x + offset * Math.cos(angle),
          y: y + offset * Math.sin(angle),
          size: sideLength,
          angle,
          alpha,
          opacity: opacity * SIDE_OPACITY,
          isSide: true,
        },
        flow,
        distance,
      );
    }
    return distance;
  }

  /** A line thinner than the smallest dab keeps its total amount of ink. */
  addDab(dab, flow, distance) {
    const minSize = MIN_DAB_SIZE / this.scale;
    if (dab.size < minSize) {
      const inkAlpha =
        (flow * dab.size * distance) / ((Math.PI / 4) * minSize ** 2);
      dab.alpha = Math.min(
        1,
        interpolateNumber(inkAlpha, dab.alpha, (dab.size / minSize) ** 2),
      );
      dab.size = minSize;
    }
    this.dabs.push(dab);
  }
}
