const LINEAR_VALUES = Float32Array.from(
  {length: 256},
  (value, index) => (index / 255) ** 2.2,
);

function compressValue(value) {
  return value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116;
}

/**
 * An image in CIELAB, where a distance is about a perceived difference.
 * @typedef {{width: number, height: number, lightness: Float32Array, a: Float32Array, b: Float32Array}} LabImage
 */

/** A task that converts RGBA bytes to a LabImage. */
export function* createLabImage({pixels, width, height}) {
  const [lightness, a, b] = [0, 1, 2].map(
    () => new Float32Array(width * height),
  );
  for (let index = 0; index < width * height; index += 1) {
    const red = LINEAR_VALUES[pixels[4 * index]];
    const green = LINEAR_VALUES[pixels[4 * index + 1]];
    const blue = LINEAR_VALUES[pixels[4 * index + 2]];
    const y = compressValue(0.2126 * red + 0.7152 * green + 0.0722 * blue);
    lightness[index] = 116 * y - 16;
    a[index] =
      500 * (compressValue(0.4339 * red + 0.3762 * green + 0.1899 * blue) - y);
    b[index] =
      200 * (y - compressValue(0.0177 * red + 0.1095 * green + 0.8728 * blue));
    if (index % 2048 === 0) yield;
  }
  return {width, height, lightness, a, b};
}
