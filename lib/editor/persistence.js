import {getSpreads} from '../document';
import {createStoredTiles, renderSpreadThumbnail} from '../render';
import {CancellationError, createSerialQueue} from '../runtime';
import {startAutosave} from '../storage';

const THUMBNAIL_SIZE = 512;

/** Keeps an editor's document stored, with its index entry and its thumbnail for Home. */
export function startPersistence(editor, storage) {
  const {app, context, store} = editor;
  const {fileSystem} = app.services;
  const thumbnailPath = `${storage.directory}/${context.document.thumbnailPath}`;
  const enqueueThumbnail = createSerialQueue();

  async function writeDerivedImages() {
    try {
      const image = await renderSpreadThumbnail(
        context,
        getSpreads(context.document)[0],
        {maxSize: THUMBNAIL_SIZE},
      );
      await fileSystem
        .writeImage(thumbnailPath, image)
        .finally(() => image.dispose());
      await context.getResource(createStoredTiles).storeTiles();
    } catch (error) {
      // The document is already stored, and these files can be derived again.
      if (!(error instanceof CancellationError)) console.error(error);
    }
  }

  const autosave = startAutosave({
    history: editor.history,
    storage,
    intervalSeconds: app.settingsStore.getState().autosaveSeconds,
    onStatusChange: (error) => store.setState({hasSaveError: error !== null}),
    onSaved(document) {
      app.repository.updateIndex(document);
      return enqueueThumbnail(writeDerivedImages);
    },
  });
  const unsubscribe = app.settingsStore.subscribe((settings, previous) => {
    if (settings.autosaveSeconds !== previous.autosaveSeconds)
      autosave.setIntervalSeconds(settings.autosaveSeconds);
  });
  enqueueThumbnail(async () => {
    if (!(await fileSystem.exists(thumbnailPath))) await writeDerivedImages();
  });

  return {
    /** Resolves to whether every edit is stored, once the thumbnail is current too. */
    async saveNow() {
      await editor.pendingEdits;
      const isSaved = await autosave.saveNow();
      return enqueueThumbnail(() => isSaved);
    },
    stop() {
      unsubscribe();
      return autosave.stop();
    },
  };
}
