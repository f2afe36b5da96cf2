import {UserError, formatByteSize} from '../runtime';

export const MAX_PAGE_COUNT = 500;
export const MAX_LAYER_COUNT = 10000;
export const MAX_HISTORY_LENGTH = 500;
export const MAX_NAME_LENGTH = 200;
export const MAX_NESTING_DEPTH = 256;
export const MAX_PAGE_SIZE_PX = 60000;
export const MAX_IMAGE_MEGAPIXELS = 110;
export const MAX_FILE_BYTE_SIZE = 2 * 1024 ** 3;

export function assertPageCount(pageCount) {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new UserError(`Page limit reached (${MAX_PAGE_COUNT})`);
  }
}

export function assertLayerCount(layerCount) {
  if (layerCount > MAX_LAYER_COUNT) {
    throw new UserError(
      `Layer limit reached (${MAX_LAYER_COUNT.toLocaleString('en-US')})`,
    );
  }
}

export function assertNestingDepth(depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw new UserError(
      `This content is nested ${depth} levels deep. The limit is ${MAX_NESTING_DEPTH}.`,
    );
  }
}

export function assertImageSize(width, height) {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_IMAGE_MEGAPIXELS) {
    throw new UserError(
      `This image has ${Math.ceil(megapixels)} megapixels. The limit is ${MAX_IMAGE_MEGAPIXELS}.`,
    );
  }
}

export function assertFileSize(byteSize) {
  if (byteSize > MAX_FILE_BYTE_SIZE) {
    throw new UserError(
      `This file is ${formatByteSize(byteSize)}. The limit is ${formatByteSize(MAX_FILE_BYTE_SIZE)}.`,
    );
  }
}
