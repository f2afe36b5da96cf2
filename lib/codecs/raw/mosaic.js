const CFA_TAGS = {dimensions: 33421, pattern: 33422};
const BAYER_PATTERNS = ['0,1,1,2', '1,0,2,1', '1,2,0,1', '2,1,1,0'];

export const CFA_PHOTOMETRIC = 32803;

/** Returns the position `[x, y]` of red in the 2 × 2 Bayer pattern of a directory, or null for any other. */
export function findRedOffset(directory) {
  const index = BAYER_PATTERNS.indexOf(
    directory.getNumbers(CFA_TAGS.pattern)?.join(),
  );
  return index < 0 ? null : [index % 2, index >> 1];
}

/** Returns the camera's response to white from the gains `[red, green, green, blue]` that balance it. */
export function getNeutralFromGains(gains) {
  return gains?.length === 4 && gains.every((gain) => gain > 0)
    ? [gains[1] / gains[0], 1, gains[1] / gains[3]]
    : null;
}
