import {INPUT_TARGETS} from '../../document';
import {clampNumber, interpolateNumber, toRadians} from '../../geometry';

const MAX_TILT_SIZE_GAIN = 3;
const MIN_TILT_STRENGTH = 0.2;
// A pen is usually held at up to this tilt, at which it draws with its tip.
const MIN_SHADING_TILT_DEG = 40;
const FULL_SHADING_TILT_DEG = 70;

/**
 * Returns the factor by which a sample changes the dab `property`: 'size', 'opacity' or 'flow'.
 * It is 1 at full pressure without tilt or roll, which is what a finger reports.
 */
export function getInputFactor(brush, sample, property) {
  const minFactor = property === 'size' ? brush.minSize : 0;
  let factor = 1;
  if (INPUT_TARGETS[brush.pressureMap][property]) {
    factor *= interpolateNumber(minFactor, 1, sample.pressure);
  }
  if (INPUT_TARGETS[brush.tiltMap][property]) {
    factor *= interpolateNumber(
      1,
      property === 'size' ? MAX_TILT_SIZE_GAIN : MIN_TILT_STRENGTH,
      sample.tiltDeg / 90,
    );
  }
  if (INPUT_TARGETS[brush.rollMap][property]) {
    factor *= interpolateNumber(
      minFactor,
      1,
      (1 + Math.cos(toRadians(sample.rollDeg))) / 2,
    );
  }
  return factor;
}

/** Returns how much of the side of the pencil touches the paper, from 0 to 1. */
export function getShadingAmount(brush, {tiltDeg}) {
  return brush.tiltMap === 'shading'
    ? clampNumber(
        (tiltDeg - MIN_SHADING_TILT_DEG) /
          (FULL_SHADING_TILT_DEG - MIN_SHADING_TILT_DEG),
        0,
        1,
      )
    : 0;
}

export function hasVaryingOpacity({pressureMap, tiltMap, rollMap}) {
  return [pressureMap, tiltMap, rollMap].some(
    (map) => INPUT_TARGETS[map].opacity,
  );
}
