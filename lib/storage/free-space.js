import {UserError, formatByteSize} from '../runtime';

/** `activity` completes the sentence "Not enough storage to …". */
export async function assertFreeSpace(fileSystem, requiredByteSize, activity) {
  const freeByteSize = await fileSystem.getFreeByteSize();
  if (freeByteSize < requiredByteSize) {
    throw new UserError(
      `Not enough storage to ${activity}. It needs ${formatByteSize(requiredByteSize)}. Free up ${formatByteSize(requiredByteSize - freeByteSize)} and try again.`,
    );
  }
}
