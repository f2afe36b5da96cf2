export function decodeHalfFloat(bits) {
  const exponent = (bits >> 10) & 31;
  const magnitude =
    exponent === 0
      ? (bits & 1023) * 2 ** -24
      : (1024 + (bits & 1023)) * 2 ** (exponent - 25);
  return bits & 0x8000 ? -magnitude : magnitude;
}

/** `value` must not be negative. */
export function encodeHalfFloat(value) {
  const exponent = Math.max(-14, Math.floor(Math.log2(value)));
  return ((exponent + 14) << 10) + Math.round(value * 2 ** (10 - exponent));
}
