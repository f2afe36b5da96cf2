import {describeRawFile} from '../../codecs/raw/raw-file';
import {getCroppedRedOffset} from '../../codecs/raw/unpack-sensor';
import {
  appendLayer,
  createDocument,
  createImageLayer,
  createRawLayer,
} from '../../document';
import {clampNumber, orientImage} from '../../geometry';
import {prepareImageAsset, writeSensorCache} from '../../render';
import {CorruptFileError, runTask} from '../../runtime';
import {readCameraMetadata} from './camera-metadata';
import {findEmbeddedPreview} from './embedded-preview';
import {resolveSensorColor} from './sensor-color';

const PHOTO_DPI = 300;
// Most cameras store a preview near the start, which can be shown before the rest is read.
const PREVIEW_SEARCH_BYTE_SIZE = 3 * 1024 ** 2;
const PREVIEW_MESSAGE =
  'Deckle cannot develop this kind of RAW file, so it opened the JPEG preview that the camera stored in it. To develop it, convert the file to DNG.';
const LENS_WARP_MESSAGE =
  'The file’s built-in correction of lens distortion was not applied. Use Distortion in Develop.';

function createPhotoDocument({width, height}, asset, layer, messages) {
  const document = createDocument({
    width,
    height,
    dpi: PHOTO_DPI,
    assets: new Map([[asset.id, asset]]),
  });
  appendLayer(document, layer);
  return {
    document,
    report: messages.map((message) => ({message, layerId: layer.id})),
  };
}

async function importPreview(
  bytes,
  {orientation, camera},
  {sourceAsset, assetStore, services, signal, onProgress},
) {
  const preview = await runTask(findEmbeddedPreview(bytes), signal);
  if (!preview)
    throw new CorruptFileError(
      'RAW file has neither decodable sensor data nor a preview',
    );
  const storedAsset = await assetStore.writeBytes(preview.bytes, {
    format: 'jpeg',
    camera,
    isRawPreview: true,
  });
  const asset = await prepareImageAsset(
    {...services, assetStore},
    storedAsset,
    {signal, onProgress},
  );
  // The decoder applies the orientation of a preview that has its own.
  const {matrix, ...size} = orientImage(
    asset,
    preview.hasExif ? 1 : orientation,
  );
  return createPhotoDocument(
    size,
    asset,
    createImageLayer({
      assetId: asset.id,
      name: sourceAsset.originalFilename,
      transform: matrix,
    }),
    [PREVIEW_MESSAGE],
  );
}

async function importSensorData(
  rawImage,
  {orientation, camera},
  {sourceAsset, assetStore, services, signal, onProgress},
) {
  const {messages, ...color} = resolveSensorColor(rawImage, camera);
  const sensor = {
    ...color,
    width: rawImage.crop.width,
    height: rawImage.crop.height,
    redOffset: getCroppedRedOffset(rawImage),
    orientation,
    baselineExposure: clampNumber(rawImage.baselineExposure ?? 0, -1, 8),
    gainMap: rawImage.gainMap ?? null,
  };
  const {width, height} = orientImage(sensor, orientation);
  const asset = {...sourceAsset, width, height, sensor, camera};
  await writeSensorCache({...services, assetStore}, asset, {
    rawImage,
    signal,
    onProgress,
  });
  const layer = createRawLayer({
    assetId: asset.id,
    name: asset.originalFilename,
  });
  return createPhotoDocument(
    asset,
    asset,
    layer,
    rawImage.hasLensWarp ? [...messages, LENS_WARP_MESSAGE] : messages,
  );
}

/** Passes the preview in `bytes` to `onPreview`. Resolves to whether there was one. */
async function showPreview(bytes, {onPreview, signal}) {
  const preview = await runTask(findEmbeddedPreview(bytes), signal);
  if (!preview) return false;
  try {
    onPreview({
      jpegBytes: preview.bytes,
      orientation: preview.hasExif ? 1 : readCameraMetadata(bytes).orientation,
    });
    return true;
  } catch {
    // The directories lie after the part of the file that has been read.
    return false;
  }
}

export async function importDocument(request) {
  const {reader, onPreview} = request;
  const needsPreview =
    onPreview &&
    !(await showPreview(
      await reader.readRange(0, PREVIEW_SEARCH_BYTE_SIZE),
      request,
    ));
  const bytes = await reader.readAll();
  if (needsPreview) await showPreview(bytes, request);
  const rawImage = describeRawFile(bytes);
  const metadata = readCameraMetadata(bytes);
  return rawImage
    ? importSensorData(rawImage, metadata, request)
    : importPreview(bytes, metadata, request);
}
