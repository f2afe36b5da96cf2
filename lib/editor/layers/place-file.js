import {
  createFragment,
  createGroupLayer,
  getPageBounds,
  getSpreadLayerIds,
  getSpreads,
  locatePage,
} from '../../document';
import {FORMATS, readDocument, storePageImage} from '../../formats';
import {
  createScale,
  createTranslation,
  getBoundsCenter,
  multiplyMatrices,
} from '../../geometry';
import {createId} from '../../runtime';
import {AssetStore, TEMPORARY_DIRECTORY} from '../../storage';
import {runWithProgress} from '../panels/run-with-progress';
import {insertAndSelect} from './layer-actions';

const DRAWING_IMAGE_SIZE_PX = 3000;

/**
 * Imports a file into a temporary store, and resolves to `await extractContent(document, assetStore)`.
 * The `assets` of that result are moved into the open document's store.
 */
async function extractFromFile(editor, file, request, extractContent) {
  const {services} = editor;
  const assetStore = new AssetStore(
    services.fileSystem,
    `${TEMPORARY_DIRECTORY}/${createId()}`,
  );
  try {
    const document = await readDocument({
      ...request,
      services,
      file,
      assetStore,
      options: {maxPageCount: 1},
    });
    const content = await extractContent(document, assetStore);
    for (const asset of content.assets) {
      await editor.assetStore.moveAssetFrom(assetStore, asset);
    }
    return content;
  } finally {
    await services.fileSystem.remove(assetStore.directory);
  }
}

function readFirstPage(editor, file, request) {
  return extractFromFile(editor, file, request, (document) => {
    const fragment = createFragment(
      document,
      getSpreadLayerIds(document, getSpreads(document)[0]),
    );
    return {document, fragment, assets: fragment.resources.assets.values()};
  });
}

function wrapInGroup(fragment, name) {
  if (fragment.layers.filter(({parentId}) => !parentId).length === 1) {
    return fragment;
  }
  // The group is isolated, so that the file's adjustments stay inside it.
  const group = createGroupLayer({name, blendMode: 'normal'});
  return {
    ...fragment,
    layers: [
      group,
      ...fragment.layers.map((layer) => ({
        ...layer,
        parentId: layer.parentId ?? group.id,
      })),
    ],
  };
}

/** Adds the first page of any importable file, or the chosen page of a PDF, to the center of the active page, scaled down to fit. */
export async function placeFile(editor, file, request) {
  const {document: source, fragment} = await readFirstPage(
    editor,
    file,
    request,
  );
  const document = editor.getDocument();
  const location = locatePage(document, editor.store.getState().activePageId);
  const [{width, height}] = source.pages;
  const naturalScale = document.unit === 'px' ? 1 : document.dpi / source.dpi;
  const scale = Math.min(
    naturalScale,
    location.page.width / width,
    location.page.height / height,
  );
  const center = getBoundsCenter(getPageBounds(location));
  const matrix = multiplyMatrices(
    createTranslation(center.x, center.y),
    createScale(scale),
    createTranslation(-width / 2, -height / 2),
  );
  insertAndSelect(editor, 'Place', wrapInGroup(fragment, source.name), matrix);
}

async function runWithPickedFile(editor, pickFile, run) {
  const file = await pickFile().catch((error) => editor.showError(error));
  return file
    ? runWithProgress(editor, `Placing ${file.name}`, (request) =>
        run(file, request),
      )
    : null;
}

/** `pickFile` is the function of one of the two pickers. */
export function pickAndPlaceFile(editor, pickFile) {
  return runWithPickedFile(editor, pickFile, (file, request) =>
    placeFile(editor, file, request),
  );
}

/** A drawing has no pixel size of its own. */
function getImageScale({assets, sourceAssetId, pages: [{width, height}]}) {
  const format = FORMATS.find(
    ({id}) => id === assets.get(sourceAssetId)?.format,
  );
  return format?.isScalable
    ? DRAWING_IMAGE_SIZE_PX / Math.max(width, height)
    : 1;
}

/** Stores the first page of a picked file as one image. Resolves to `{asset, assets}` as storePageImage does, or to null. */
export function pickImage(editor, pickFile) {
  return runWithPickedFile(editor, pickFile, (file, request) =>
    extractFromFile(editor, file, request, (document, assetStore) =>
      storePageImage(
        {...request, services: editor.services, assetStore},
        document,
        {scale: getImageScale(document)},
      ),
    ),
  );
}
