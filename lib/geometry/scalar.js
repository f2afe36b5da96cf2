export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(start, end, ratio) {
  return start + (end - start) * ratio;
}

export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}
