import {addAsset} from '../../document';
import {CorruptFileError, UserError, formatByteSize} from '../../runtime';
import {AssetStore} from '../../storage';
import {createPersistentStore} from '../../stores/persistent-store';
import {listFontFaces, readFontMetadata} from '../../text';
import {readPickedFile} from './text-flow';

const LIBRARY_DIRECTORY = 'fonts';
const MAX_FONT_BYTE_SIZE = 50 * 1024 ** 2;

/** An app resource with the fonts that the user imported. A document gets its own copy of those that it uses. */
function createFontLibrary({services}) {
  return createPersistentStore(services.keyValueStore, 'fonts', {assets: []});
}

/** Adds a picked TTF or OTF file to the library, and resolves to its family. */
export async function importFontFile(app, file) {
  if (file.byteSize > MAX_FONT_BYTE_SIZE) {
    throw new UserError(
      `This file is ${formatByteSize(file.byteSize)}. The limit for a font is ${formatByteSize(MAX_FONT_BYTE_SIZE)}.`,
    );
  }
  const bytes = await readPickedFile(app.services, file, (reader) =>
    reader.readAll(),
  );
  const metadata = await readFontMetadata(bytes).catch((error) => {
    throw error instanceof CorruptFileError
      ? new UserError('Could not read this font. Choose a TTF or OTF file.')
      : error;
  });
  const library = app.getResource(createFontLibrary);
  const {assets} = library.getState();
  if (
    !assets.some(
      ({postscriptName}) => postscriptName === metadata.postscriptName,
    )
  ) {
    const asset = await new AssetStore(
      app.services.fileSystem,
      LIBRARY_DIRECTORY,
    ).writeBytes(bytes, {...metadata, originalFilename: file.name});
    library.setState({assets: [...assets, asset]});
  }
  return metadata.family;
}

/** Returns the faces that the user can choose. One that is only in the library has `readBytes`. */
export function listAvailableFaces({app, services, context}) {
  const libraryStore = new AssetStore(services.fileSystem, LIBRARY_DIRECTORY);
  const libraryFaces = app
    .getResource(createFontLibrary)
    .getState()
    .assets.filter(({id}) => !context.document.assets.has(id))
    .map((asset) => ({
      ...asset,
      id: `library/${asset.id}`,
      readBytes: () => libraryStore.readBytes(asset),
    }));
  return [...listFontFaces(context.document, services), ...libraryFaces].filter(
    ({isSubset}) => !isSubset,
  );
}

/** Copies the library's files of `family` into the document. Resolves to the recipe that adds them. */
export async function copyLibraryFamily(editor, family) {
  const assets = editor.app
    .getResource(createFontLibrary)
    .getState()
    .assets.filter(
      (asset) =>
        asset.family === family && !editor.getDocument().assets.has(asset.id),
    );
  for (const asset of assets)
    await editor.assetStore.copyAssetFrom(LIBRARY_DIRECTORY, asset);
  return (draft) => assets.forEach((asset) => addAsset(draft, {asset}));
}
