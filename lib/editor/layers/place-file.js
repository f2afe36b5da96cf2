import {
  createFragment,
  createGroupLayer,
  getPageBounds,
  getSpreadLayerIds,
  getSpreads,
  locatePage,
} from '../../document';
import {readDocument} from '../../formats';
import {
  createScale,
  createTranslation,
  getBoundsCenter,
  multiplyMatrices,
} from '../../geometry';
import {UserError, createId} from '../../runtime';
import {AssetStore, TEMPORARY_DIRECTORY} from '../../storage';
import {runWithProgress} from '../panels/run-with-progress';
import {insertAndSelect} from './layer-actions';

/** Imports a file, and moves the assets of its first page into the open document. */
async function readFirstPage(editor, file, request) {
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
    });
    const fragment = createFragment(
      document,
      getSpreadLayerIds(document, getSpreads(document)[0]),
    );
    for (const asset of fragment.resources.assets.values()) {
      await editor.assetStore.moveAssetFrom(assetStore, asset);
    }
    return {document, fragment};
  } finally {
    await services.fileSystem.remove(assetStore.directory);
  }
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

/** Adds the first page of any importable file to the center of the active page, scaled down to fit. */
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

/** Stores a picked image, and resolves to its asset for addAsset, or to null. */
export function pickImageAsset(
  editor,
  pickFile = editor.services.filePicker.pickFile,
) {
  return runWithPickedFile(editor, pickFile, async (file, request) => {
    const {layers, resources} = (await readFirstPage(editor, file, request))
      .fragment;
    if (
      layers.length !== 1 ||
      layers[0].type !== 'image' ||
      layers[0].params.kind === 'raw'
    ) {
      throw new UserError(
        'This file is not a single image. Use “Place file” in the Layers panel to add it.',
      );
    }
    return resources.assets.get(layers[0].params.assetId);
  });
}
