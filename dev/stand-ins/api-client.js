import axios from 'axios';

import {createApiClient} from '../../lib/api';

/** Returns the API client for the in-memory `fileSystem`. `adapter` is that of the fake server. */
export function createStandInApiClient({fileSystem, baseUrl, adapter}) {
  const fileTransfer = {
    createFormPart: async (path, type) =>
      new Blob([await fileSystem.readBytes(path, 0, Infinity)], {type}),

    async downloadFile({url, headers, path, signal, onProgress}) {
      const {status, data} = await axios.get(url, {
        adapter,
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: () => true,
        onDownloadProgress: ({progress}) => onProgress(progress),
      });
      await fileSystem.writeBytes(path, new Uint8Array(data));
      return status;
    },
  };
  return createApiClient({baseUrl, fileTransfer, adapter});
}
