const UNITS = ['KB', 'MB', 'GB'];

/** Rounds up, so that a required size is never understated. */
export function formatByteSize(byteSize) {
  const exponent = Math.min(
    UNITS.length,
    Math.max(1, Math.floor(Math.log2(byteSize) / 10)),
  );
  return `${Math.ceil((byteSize / 1024 ** exponent) * 10) / 10} ${UNITS[exponent - 1]}`;
}
