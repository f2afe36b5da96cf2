import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {getFileUri} from './file-system';

/** Both functions take the result of exportFile, and resolve to false when the user cancels. */
export const fileSharing = {
  async saveFile({path, fileName, mimeType}) {
    try {
      // Without `copy`, iOS moves the file, and it could not be shared afterward.
      const [{error}] = await saveDocuments({
        sourceUris: [getFileUri(path)],
        fileName,
        mimeType,
        copy: true,
      });
      if (error) throw new Error(`could not save ${fileName}: ${error}`);
      return true;
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    }
  },

  async shareFile({path, fileName, mimeType}) {
    // The library's Android file provider exposes the cache directory, but not the data directory.
    const shareDirectory = `${CachesDirectoryPath}/share`;
    if (await exists(shareDirectory)) await unlink(shareDirectory);
    await mkdir(shareDirectory);
    await copyFile(
      `${DocumentDirectoryPath}/${path}`,
      `${shareDirectory}/${fileName}`,
    );
    const {success} = await Share.open({
      url: `file://${shareDirectory}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
