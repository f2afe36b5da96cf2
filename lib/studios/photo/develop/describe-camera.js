import {roundToDecimals} from '../../../geometry';

function formatExposureTime(seconds) {
  return seconds < 0.3
    ? `1/${Math.round(1 / seconds)} s`
    : `${roundToDecimals(seconds, 1)} s`;
}

export function describeCamera({
  model,
  lens,
  exposureSeconds,
  fNumber,
  iso,
  focalLengthMm,
}) {
  return [
    model,
    lens,
    focalLengthMm && `${roundToDecimals(focalLengthMm, 1)} mm`,
    fNumber && `f/${roundToDecimals(fNumber, 1)}`,
    exposureSeconds && formatExposureTime(exposureSeconds),
    iso && `ISO ${iso}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
