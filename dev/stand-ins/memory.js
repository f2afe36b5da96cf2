const DEFAULT_BYTE_SIZE = 2 * 1024 ** 3;

/** The `memory` service of a device on which `availableByteSize` can be allocated. */
export function createMemory(availableByteSize = DEFAULT_BYTE_SIZE) {
  return {getAvailableByteSize: async () => availableByteSize};
}
