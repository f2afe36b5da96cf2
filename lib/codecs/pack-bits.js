/** Fills `output` from a PackBits stream, and returns it. */
export function decompressPackBits(bytes, output) {
  for (
    let offset = 0, length = 0;
    offset < bytes.length && length < output.length;
  ) {
    const header = bytes[offset];
    offset += 1;
    if (header < 128) {
      output.set(
        bytes.subarray(
          offset,
          offset + Math.min(header + 1, output.length - length),
        ),
        length,
      );
      offset += header + 1;
      length += header + 1;
    } else if (header > 128) {
      output.fill(bytes[offset], length, length + 257 - header);
      offset += 1;
      length += 257 - header;
    }
  }
  return output;
}

/** Returns the number of bytes that a PackBits stream decompresses to. A last header without data is padding. */
export function measurePackBits(bytes) {
  let length = 0;
  for (let offset = 0; offset < bytes.length - 1; offset += 1) {
    const header = bytes[offset];
    if (header < 128) {
      length += header + 1;
      offset += header + 1;
    } else if (header > 128) {
      length += 257 - header;
      offset += 1;
    }
  }
  return length;
}
