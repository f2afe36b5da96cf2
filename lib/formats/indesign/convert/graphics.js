import {
  appendLayer,
  createGroupLayer,
  createImageFrameLayer,
  renewFragmentIds,
} from '../../../document';
import {
  createBounds,
  createScale,
  createTranslation,
  multiplyMatrices,
  toRect,
  transformSubpaths,
} from '../../../geometry';
import {CorruptFileError, UserError} from '../../../runtime';
import {MESSAGES} from '../messages';
import {
  addMasks,
  convertTransparency,
  createFeatherMasks,
  createPathMask,
} from './effects';
import {importPlacedFile} from './placed-files';

/** A conversion resource: a promise of the PlacedFile for each linked file or digest of embedded bytes. */
function createPlacedFileCache() {
  return new Map();
}

/** Resolves to a PlacedFile, or to `{errorMessage}` if the file is damaged or of an unsupported format. */
function placeOrDescribeError(conversion, asset, graphic) {
  return importPlacedFile(conversion, asset, graphic).catch((error) => {
    if (!(error instanceof UserError)) throw error;
    const cause =
      error instanceof CorruptFileError
        ? 'it is damaged, or its format is not supported.'
        : error.message;
    return {
      errorMessage: MESSAGES.unreadableGraphic(asset.originalFilename, cause),
    };
  });
}

async function loadLinkedFile(conversion, graphic) {
  const cache = conversion.getResource(createPlacedFileCache);
  const key = `link/${graphic.pageIndex}/${graphic.linkName}`;
  if (!cache.has(key)) {
    const asset =
      graphic.linkName &&
      (await conversion.request.extractLink?.(graphic.linkName));
    cache.set(
      key,
      asset ? await placeOrDescribeError(conversion, asset, graphic) : {},
    );
  }
  return cache.get(key);
}

/** A file repeats the bytes for each frame that shows them, so they are stored once by their digest. */
async function loadStoredBytes(conversion, graphic, bytes) {
  const {assetStore, services} = conversion.request;
  const cache = conversion.getResource(createPlacedFileCache);
  const asset = await assetStore.writeBytes(bytes, {
    originalFilename: graphic.linkName ?? 'Image',
  });
  const key = `${graphic.pageIndex}/${await services.fileSystem.computeSha256(assetStore.getAssetPath(asset))}`;
  if (cache.has(key)) await assetStore.removeAsset(asset);
  else cache.set(key, await placeOrDescribeError(conversion, asset, graphic));
  return cache.get(key);
}

/** Resolves to the PlacedFile of a Graphic. With `isMissing`, its `asset` is the preview, if there is one. */
export async function loadGraphic(conversion, graphic) {
  const {readContents, readPreview} = graphic;
  const placed = readContents
    ? await loadStoredBytes(conversion, graphic, await readContents())
    : await loadLinkedFile(conversion, graphic);
  if (placed.asset || placed.fragment) return placed;
  const preview =
    readPreview &&
    (await loadStoredBytes(conversion, graphic, await readPreview()));
  return {...placed, asset: preview?.asset, isMissing: true};
}

/** Returns the matrix from `sourceBounds` in a placed file to the frame that holds `graphic`. */
function getPlacementMatrix({transform, bounds}, sourceBounds) {
  const [source, target] = [sourceBounds, bounds].map(toRect);
  return multiplyMatrices(
    transform,
    createTranslation(target.x, target.y),
    createScale(
      target.width / source.width || 1,
      target.height / source.height || 1,
    ),
    createTranslation(-source.x, -source.y),
  );
}

/** `toLayer` maps the coordinates of the graphic to those of `layer`. */
function addGraphicMasks(
  conversion,
  layer,
  {bounds, attributes, clipSubpaths},
  toLayer,
) {
  const masks = createFeatherMasks(conversion, attributes, {bounds, toLayer});
  if (clipSubpaths.length > 0)
    masks.push(createPathMask(transformSubpaths(toLayer, clipSubpaths)));
  addMasks(conversion, layer, masks);
}

export function addImageFrame(
  conversion,
  {graphic, placed, outline, fill, stroke},
  scope,
) {
  const {asset, isMissing, isRendered, errorMessage} = placed;
  const {width, height} = asset ?? toRect(graphic.bounds);
  const name = graphic.linkName || 'Image';
  const layer = conversion.addLayer(
    scope,
    createImageFrameLayer({
      name,
      subpaths: outline.subpaths,
      assetId: asset?.id,
      contentTransform: multiplyMatrices(
        outline.toLayer,
        getPlacementMatrix(graphic, createBounds(0, 0, width, height)),
      ),
      fill,
      stroke,
      ...(isMissing && {
        missingLinkName: name,
        missingLinkSize: {width, height},
      }),
      ...convertTransparency(conversion, graphic.attributes),
    }),
  );
  addGraphicMasks(
    conversion,
    layer,
    graphic,
    multiplyMatrices(outline.toLayer, graphic.transform),
  );
  if (isMissing)
    conversion.addReportEntry(
      errorMessage ?? (asset ? MESSAGES.linkPreview : MESSAGES.missingLink),
      layer.id,
    );
  else if (isRendered)
    conversion.addReportEntry(MESSAGES.flattenedGraphic, layer.id);
  return layer;
}

export function addPlacedDrawing(conversion, {graphic, placed}, scope) {
  const {document} = conversion;
  const {layers, resources} = renewFragmentIds(placed.fragment);
  const group = conversion.addLayer(
    scope,
    createGroupLayer({
      name: graphic.linkName || 'Drawing',
      ...convertTransparency(conversion, graphic.attributes),
    }),
  );
  // Effects are measured in the coordinates of their container, so the scale belongs to a group.
  const artwork = conversion.addLayer(
    {...scope, parentId: group.id},
    createGroupLayer({
      name: 'Artwork',
      transform: multiplyMatrices(
        scope.matrix,
        getPlacementMatrix(graphic, placed.bounds),
      ),
    }),
  );
  resources.swatches.forEach((swatch, id) => document.swatches.set(id, swatch));
  layers.forEach((layer) => {
    appendLayer(document, {
      ...layer,
      parentId: layer.parentId ?? artwork.id,
    }).order = layer.order;
  });
  addGraphicMasks(
    conversion,
    group,
    graphic,
    multiplyMatrices(scope.matrix, graphic.transform),
  );
  conversion.addReportEntry(MESSAGES.vectorGraphic, group.id);
}
