import {applyRecipes, renameDocument} from '../document';
import {createId} from '../runtime';
import {AssetStore} from './asset-store';
import {DocumentStorage} from './document-storage';

/** Holds staged documents and exports. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

const DOCUMENTS_DIRECTORY = 'documents';
const INDEX_KEY = 'documentIndex';

function getDocumentDirectory(documentId) {
  return `${DOCUMENTS_DIRECTORY}/${documentId}`;
}

function createSummary({id, name, kind, updatedAt, thumbnailPath}) {
  return {
    id,
    name,
    kind,
    updatedAt,
    thumbnailPath: `${getDocumentDirectory(id)}/${thumbnailPath}`,
  };
}

/** All documents on the device. The index in `keyValueStore` is a cache of their directories. */
export class DocumentRepository {
  constructor({fileSystem, keyValueStore}) {
    this.fileSystem = fileSystem;
    this.keyValueStore = keyValueStore;
  }

  removeTemporaryFiles() {
    return this.fileSystem.remove(TEMPORARY_DIRECTORY);
  }

  readIndex() {
    return this.keyValueStore.getItem(INDEX_KEY) ?? {};
  }

  updateIndex(document) {
    this.keyValueStore.setItem(INDEX_KEY, {
      ...this.readIndex(),
      [document.id]: createSummary(document),
    });
  }

  /** Returns a summary of each document, the most recently modified first. */
  async listDocuments() {
    const documentIds =
      await this.fileSystem.listDirectory(DOCUMENTS_DIRECTORY);
    const index = this.readIndex();
    const summaries = [];
    for (const id of documentIds) {
      summaries.push(index[id] ?? (await this.rebuildSummary(id)));
    }
    return summaries.sort((first, second) =>
      (second.updatedAt ?? '').localeCompare(first.updatedAt ?? ''),
    );
  }

  async rebuildSummary(id) {
    try {
      const {document} = await this.openDocument(id);
      this.updateIndex(document);
      return createSummary(document);
    } catch {
      // The entry stays visible. Opening it shows the cause.
      return {
        id,
        name: 'Unreadable document',
        kind: null,
        updatedAt: null,
        thumbnailPath: null,
      };
    }
  }

  async openDocument(id) {
    const directory = getDocumentDirectory(id);
    const storage = new DocumentStorage(this.fileSystem, directory);
    return {
      document: await storage.loadDocument(),
      storage,
      assetStore: new AssetStore(this.fileSystem, directory),
    };
  }

  /**
   * Stores the document that `buildDocument(assetStore)` resolves to. Its files are written to a
   * staging directory, which becomes the document only on success.
   */
  async addDocument(buildDocument) {
    const {fileSystem} = this;
    const stagingDirectory = `${TEMPORARY_DIRECTORY}/${createId()}`;
    try {
      await fileSystem.makeDirectory(stagingDirectory);
      const builtDocument = await buildDocument(
        new AssetStore(fileSystem, stagingDirectory),
      );
      const document = await new DocumentStorage(
        fileSystem,
        stagingDirectory,
      ).saveDocument(builtDocument);
      await fileSystem.makeDirectory(DOCUMENTS_DIRECTORY);
      await fileSystem.move(
        stagingDirectory,
        getDocumentDirectory(document.id),
      );
      this.updateIndex(document);
      return document;
    } finally {
      await fileSystem.remove(stagingDirectory);
    }
  }

  async renameDocument(id, name) {
    const {document, storage} = await this.openDocument(id);
    const result = applyRecipes(document, [
      (draft) => renameDocument(draft, {name}),
    ]);
    storage.recordPatches(result.patches);
    await storage.flushJournal();
    this.updateIndex(await storage.saveDocument(result.document));
  }

  async duplicateDocument(id) {
    const {document} = await this.openDocument(id);
    const sourceDirectory = getDocumentDirectory(id);
    return this.addDocument(async (assetStore) => {
      for (const asset of document.assets.values()) {
        await assetStore.copyAssetFrom(sourceDirectory, asset);
      }
      const thumbnailPath = `${sourceDirectory}/${document.thumbnailPath}`;
      if (await this.fileSystem.exists(thumbnailPath)) {
        await this.fileSystem.copyFile(
          thumbnailPath,
          `${assetStore.directory}/${document.thumbnailPath}`,
        );
      }
      return {
        ...document,
        id: createId(),
        name: `${document.name} copy`,
        createdAt: new Date().toISOString(),
      };
    });
  }

  /** The directory is moved first, so that an interruption cannot leave part of a document. */
  async deleteDocument(id) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}`;
    await this.fileSystem.makeDirectory(TEMPORARY_DIRECTORY);
    await this.fileSystem.move(getDocumentDirectory(id), temporaryPath);
    const index = this.readIndex();
    delete index[id];
    this.keyValueStore.setItem(INDEX_KEY, index);
    await this.fileSystem.remove(temporaryPath);
  }
}
