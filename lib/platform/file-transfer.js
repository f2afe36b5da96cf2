import * as RNFS from '@dr.pogodin/react-native-fs';

import {getFileUri, resolvePath} from './file-system';

const PROGRESS_INTERVAL_MS = 100;

/** The FileTransfer of the API client. */
export const fileTransfer = {
  createFormPart: async (path, type) => ({
    uri: getFileUri(path),
    name: 'upload',
    type,
  }),

  async downloadFile({url, headers, path, signal, onProgress}) {
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      headers,
      progressInterval: PROGRESS_INTERVAL_MS,
      // On iOS, progress is reported only if there is a begin callback.
      begin: () => onProgress(0),
      progress: ({bytesWritten, contentLength}) =>
        onProgress(bytesWritten / contentLength),
    });
    const stopDownload = () => RNFS.stopDownload(jobId);
    signal.addEventListener('abort', stopDownload);
    try {
      return (await promise).statusCode;
    } finally {
      signal.removeEventListener('abort', stopDownload);
    }
  },
};
