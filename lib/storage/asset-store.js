import {createId} from '../runtime';

export const ASSET_DIRECTORY = 'assets';

/**
 * An immutable file of a document. An image also has `width` and `height`, and a copy of a
 * user's file has `originalFilename` and `sha256`. `storedPath` is relative to the document.
 * @typedef {{id: string, format: string, byteSize: number, storedPath: string}} Asset
 */

/** Writes and reads the asset files of one document. A command adds the record to the document. */
export class AssetStore {
  constructor(fileSystem, directory) {
    this.fileSystem = fileSystem;
    this.directory = directory;
  }

  getAssetPath(asset) {
    return `${this.directory}/${asset.storedPath}`;
  }

  /** Returns a path for derived data, which can be deleted and computed again. */
  getCachePath(name) {
    return `${this.directory}/cache/${name}`;
  }

  /** Stores the file that `writeFile(path)` writes. Nothing is left if it fails. */
  async createAsset(fields, writeFile) {
    const id = createId();
    const asset = {...fields, id, storedPath: `${ASSET_DIRECTORY}/${id}`};
    const path = this.getAssetPath(asset);
    await this.fileSystem.makeDirectory(`${this.directory}/${ASSET_DIRECTORY}`);
    try {
      await writeFile(path);
    } catch (error) {
      await this.fileSystem.remove(path);
      throw error;
    }
    return {...asset, byteSize: await this.fileSystem.getByteSize(path)};
  }

  writeBytes(bytes, fields) {
    return this.createAsset(fields, (path) =>
      this.fileSystem.writeBytes(path, bytes),
    );
  }

  /** Stores a Skia image as PNG. The caller keeps ownership of `image`. */
  writeImage(image, fields) {
    return this.createAsset(
      {format: 'png', width: image.width(), height: image.height(), ...fields},
      (path) => this.fileSystem.writeImage(path, image),
    );
  }

  /** Copies and hashes a file that a picker returned. The original is only read. */
  async copyPickedFile(file) {
    const asset = await this.createAsset(
      {originalFilename: file.name},
      (path) => this.fileSystem.copyPickedFile(file, path),
    );
    return {
      ...asset,
      sha256: await this.fileSystem.computeSha256(this.getAssetPath(asset)),
    };
  }

  /** Copies an asset of the document in `sourceDirectory`, keeping its id. */
  async copyAssetFrom(sourceDirectory, asset) {
    const path = this.getAssetPath(asset);
    if (await this.fileSystem.exists(path)) return;
    await this.fileSystem.makeDirectory(`${this.directory}/${ASSET_DIRECTORY}`);
    await this.fileSystem.remove(`${path}.tmp`);
    await this.fileSystem.copyFile(
      `${sourceDirectory}/${asset.storedPath}`,
      `${path}.tmp`,
    );
    await this.fileSystem.move(`${path}.tmp`, path);
  }

  /** Takes over an asset of `sourceStore` with its cached tiles, unless this store has it already. */
  async moveAssetFrom(sourceStore, asset) {
    const {fileSystem} = this;
    if (await fileSystem.exists(this.getAssetPath(asset))) return;
    await fileSystem.makeDirectory(`${this.directory}/${ASSET_DIRECTORY}`);
    await fileSystem.move(
      sourceStore.getAssetPath(asset),
      this.getAssetPath(asset),
    );
    if (await fileSystem.exists(sourceStore.getCachePath(asset.id))) {
      await fileSystem.makeDirectory(`${this.directory}/cache`);
      await fileSystem.move(
        sourceStore.getCachePath(asset.id),
        this.getCachePath(asset.id),
      );
    }
  }

  /** Removes an asset that no document state refers to. */
  async removeAsset(asset) {
    await this.fileSystem.remove(this.getAssetPath(asset));
    await this.fileSystem.remove(this.getCachePath(asset.id));
  }

  readBytes(asset) {
    return this.createReader(asset).readAll();
  }

  /** Returns a ranged reader. A range past the end of the file gives fewer bytes. */
  createReader(asset) {
    const {byteSize} = asset;
    const readRange = async (offset, length) => {
      const availableLength = Math.min(length, byteSize - offset);
      return availableLength > 0
        ? this.fileSystem.readBytes(
            this.getAssetPath(asset),
            offset,
            availableLength,
          )
        : new Uint8Array(0);
    };
    return {byteSize, readRange, readAll: () => readRange(0, byteSize)};
  }
}
