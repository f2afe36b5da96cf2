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

const MAX_RUN_LENGTH = 128;

/** Returns the PackBits stream of `bytes`. A literal run ends only at three equal bytes, which are shorter as a repeat. */
export function compressPackBits(bytes) {
  const output = new Uint8Array(
    bytes.length + Math.ceil(bytes.length / MAX_RUN_LENGTH) + 1,
  );
  let length = 0;
  for (let start = 0; start < bytes.length;) {
    const limit = Math.min(bytes.length, start + MAX_RUN_LENGTH);
    const value = bytes[start];
    let end = start + 1;
    while (end < limit && bytes[end] === value) end += 1;
    if (end - start > 1) {
      output[length] = 257 - (end - start);
      output[length + 1] = value;
      length += 2;
    } else {
      while (
        end < limit &&
        (bytes[end] !== bytes[end + 1] || bytes[end] !== bytes[end + 2])
      )
        end += 1;
      output[length] = end - start - 1;
      output.set(bytes.subarray(start, end), length + 1);
      length += 1 + end - start;
    }
    start = end;
  }
  return output.subarray(0, length);
}
