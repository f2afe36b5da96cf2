/** Opens the browser's file dialog. Resolves to a picked file, or to null when it is cancelled. */
export function pickBrowserFile(accept = '') {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        byteSize: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

/** The `fileSharing` service. Saving and sharing both download the file. */
export function createBrowserFileSharing(fileSystem) {
  async function downloadFile({path, fileName, mimeType, byteSize}) {
    const href = URL.createObjectURL(
      new Blob([await fileSystem.readBytes(path, 0, byteSize)], {
        type: mimeType,
      }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  }
  return {saveFile: downloadFile, shareFile: downloadFile};
}
