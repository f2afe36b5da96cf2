/** Returns `{width, height, matrix}` of a stored image after its TIFF or EXIF `orientation`, from 1 to 8. */
export function orientImage({width, height}, orientation) {
  const matrix = {
    2: [-1, 0, 0, 1, width, 0],
    3: [-1, 0, 0, -1, width, height],
    4: [1, 0, 0, -1, 0, height],
    5: [0, 1, 1, 0, 0, 0],
    6: [0, 1, -1, 0, height, 0],
    7: [0, -1, -1, 0, height, width],
    8: [0, -1, 1, 0, 0, width],
  }[orientation] ?? [1, 0, 0, 1, 0, 0];
  return matrix[0] === 0
    ? {width: height, height: width, matrix}
    : {width, height, matrix};
}
