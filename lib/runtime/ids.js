import {v4 as createUuid} from 'uuid';

const UUID_BYTE_COUNT = 16;

// getRandomValues is a native call on the phone, so one call serves 256 ids.
const randomBytes = new Uint8Array(256 * UUID_BYTE_COUNT);
let offset = randomBytes.length;

export function createId() {
  if (offset === randomBytes.length) {
    crypto.getRandomValues(randomBytes);
    offset = 0;
  }
  offset += UUID_BYTE_COUNT;
  return createUuid({
    random: randomBytes.subarray(offset - UUID_BYTE_COUNT, offset),
  });
}
