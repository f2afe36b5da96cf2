import {
  MAX_UPLOAD_BYTE_SIZE,
  MAX_UPLOAD_MEGAPIXELS,
  MAX_UPLOAD_SIDE,
} from '../../api';
import {getCutoutFeather, getLayerMatrix} from '../../document';
import {
  IDENTITY_MATRIX,
  createBounds,
  createScale,
  createTranslation,
  expandBounds,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  toRect,
  transformBounds,
} from '../../geometry';
import {
  BLUR_EXTENT,
  ImageFormat,
  decodeImageAsset,
  getRasterSize,
  prepareImageAsset,
  readImagePixels,
  renderLayerRegion,
  resampleImage,
} from '../../render';
import {UserError, formatByteSize} from '../../runtime';
import {assertFreeSpace} from '../../storage';

const REDUCED_PIXEL_COUNT = 12e6;
const JPEG_QUALITY = 95;
const OPACITY_SAMPLE_SIZE = 256;
// An upload, a copy of the original and a result, as PNG files.
const STORED_BYTES_PER_PIXEL = 8;
const ROUNDING_TOLERANCE = 1e-3;

/** Returns the size of a layer's own pixels, and the `matrix` from them to its coordinates. */
function getPixelGrid({scene}, layer) {
  const contentMatrix = layer.params.contentTransform ?? IDENTITY_MATRIX;
  const bounds = transformBounds(
    invertMatrix(contentMatrix),
    scene.getContentBounds(layer),
  );
  const {x, y, width, height} = toRect(
    roundBoundsOut(expandBounds(bounds, -ROUNDING_TOLERANCE)),
  );
  return {
    width,
    height,
    matrix: multiplyMatrices(contentMatrix, createTranslation(x, y)),
  };
}

/** A cutout needs only a mask, so it can reduce an image that is over the upload limit. */
export function getUploadSize({width, height}, tool) {
  const longSide = Math.max(width, height);
  if (
    width * height <= MAX_UPLOAD_MEGAPIXELS * 1e6 &&
    longSide <= MAX_UPLOAD_SIDE
  )
    return {width, height};
  if (tool !== 'cutout') {
    throw new UserError(
      longSide > MAX_UPLOAD_SIDE
        ? `This image is ${longSide} pixels long. The limit for this tool is ${MAX_UPLOAD_SIDE}.`
        : `This image has ${Math.ceil((width * height) / 1e6)} megapixels. The limit for this tool is ${MAX_UPLOAD_MEGAPIXELS}.`,
    );
  }
  const scale = Math.min(
    Math.sqrt(REDUCED_PIXEL_COUNT / (width * height)),
    MAX_UPLOAD_SIDE / longSide,
  );
  return getRasterSize(createBounds(0, 0, width, height), scale);
}

/** Resolves to `await readImage(image)`, and disposes the image that `imagePromise` gives. */
async function consumeImage(imagePromise, readImage) {
  const image = await imagePromise;
  try {
    return await readImage(image);
  } finally {
    image.dispose();
  }
}

function isImageOpaque(graphics, image) {
  const sample = resampleImage(graphics, image, {
    width: OPACITY_SAMPLE_SIZE,
    height: OPACITY_SAMPLE_SIZE,
    matrix: createScale(
      OPACITY_SAMPLE_SIZE / image.width(),
      OPACITY_SAMPLE_SIZE / image.height(),
    ),
  });
  const pixels = readImagePixels(sample);
  sample.dispose();
  return pixels.every((value, index) => index % 4 < 3 || value === 255);
}

/**
 * Writes the content of `layer` to `path`, without its masks, its effects or the metadata
 * of its file. Resolves to the `original` of an AiResult. With `isCopy`, its asset is a new file.
 */
export async function writeUpload(context, layer, {tool, path, signal}) {
  const {assetStore, document, fileSystem, graphics} = context;
  const grid = getPixelGrid(context, layer);
  const isPlainImage = layer.type === 'image' && !layer.params.kind;
  const uploadSize = getUploadSize(grid, tool);
  await assertFreeSpace(
    fileSystem,
    STORED_BYTES_PER_PIXEL * grid.width * grid.height,
    'use this tool',
  );

  const spreadToGrid = invertMatrix(
    multiplyMatrices(getLayerMatrix(document, layer.id), grid.matrix),
  );
  const renderContent = ({width, height}) =>
    renderLayerRegion(context, layer.id, {
      matrix: multiplyMatrices(
        createScale(width / grid.width, height / grid.height),
        spreadToGrid,
      ),
      pixelBounds: createBounds(0, 0, width, height),
      overrides: {effects: [], fillOpacity: 1, maskId: null},
      getDisplayOpacity: ({id}) => (id === layer.id ? 1 : 0),
      signal,
    });
  const isOpaque = await consumeImage(
    renderContent(uploadSize),
    async (image) => {
      const hasNoAlpha = isImageOpaque(graphics, image);
      // The upload of a cutout only yields a mask, and JPEG is several times faster and smaller.
      await (tool === 'cutout' && isPlainImage && hasNoAlpha
        ? fileSystem.writeBytes(
            path,
            image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
          )
        : fileSystem.writeImage(path, image));
      return hasNoAlpha;
    },
  );
  const byteSize = await fileSystem.getByteSize(path);
  if (byteSize > MAX_UPLOAD_BYTE_SIZE) {
    throw new UserError(
      `This image is ${formatByteSize(byteSize)} as an upload. The limit is ${formatByteSize(MAX_UPLOAD_BYTE_SIZE)}.`,
    );
  }

  const {matrix} = grid;
  if (isPlainImage) {
    return {
      asset: document.assets.get(layer.params.assetId),
      matrix,
      isOpaque,
      isCopy: false,
    };
  }
  const asset = await (uploadSize.width * uploadSize.height ===
  grid.width * grid.height
    ? assetStore.createAsset({format: 'png', ...uploadSize}, (assetPath) =>
        fileSystem.copyFile(path, assetPath),
      )
    : consumeImage(renderContent(grid), (image) =>
        assetStore.writeImage(image),
      ));
  return {asset, matrix, isOpaque, isCopy: true};
}

/** Extends the edges of a mask, so that feathering does not fade a subject where the photo ends. */
async function padMask(context, maskAsset, originalAsset) {
  return consumeImage(decodeImageAsset(context, maskAsset), async (mask) => {
    const [width, height] = [mask.width(), mask.height()];
    const margin = Math.ceil(
      BLUR_EXTENT * getCutoutFeather({width, height}, 100),
    );
    const paddedMask = resampleImage(context.graphics, mask, {
      width: width + 2 * margin,
      height: height + 2 * margin,
      matrix: createTranslation(margin, margin),
    });
    return {
      asset: await consumeImage(paddedMask, (image) =>
        context.assetStore.writeImage(image),
      ),
      matrix: multiplyMatrices(
        createScale(originalAsset.width / width, originalAsset.height / height),
        createTranslation(-margin, -margin),
      ),
    };
  });
}

/** Stores the file that `download(path)` writes, and resolves to the `output` of an AiResult. */
export async function storeOutput(context, {tool, original}, download) {
  const {assetStore} = context;
  const downloadedAsset = await assetStore.createAsset(
    {format: 'png'},
    download,
  );
  let output;
  try {
    output =
      tool === 'cutout'
        ? await padMask(context, downloadedAsset, original.asset)
        : {
            asset: await prepareImageAsset(context, downloadedAsset),
            matrix: IDENTITY_MATRIX,
          };
    return output;
  } finally {
    if (output?.asset.id !== downloadedAsset.id)
      await assetStore.removeAsset(downloadedAsset);
  }
}
