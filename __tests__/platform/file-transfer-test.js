import * as RNFS from '@dr.pogodin/react-native-fs';

import {createApiClient} from '../../lib/api';
import {fileTransfer} from '../../lib/platform/file-transfer';
import {CancellationError} from '../../lib/runtime';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));

function downloadResult({
  statusCode = 200,
  signal = new AbortController().signal,
} = {}) {
  RNFS.downloadFile.mockReturnValue({
    jobId: 7,
    promise: Promise.resolve({statusCode}),
  });
  return createApiClient({
    baseUrl: 'https://example.com/api/',
    fileTransfer,
  }).downloadResult({
    token: 'secret',
    resultUrl: '/ai/jobs/1/result',
    path: 'result',
    signal,
  });
}

it('downloads a result into the data directory, with the token', async () => {
  await downloadResult();

  expect(RNFS.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: 'https://example.com/api/ai/jobs/1/result',
    toFile: '/data/result',
    headers: {Authorization: 'Bearer secret'},
  });
});

it('rejects an error status, for which the library resolves', async () => {
  await expect(downloadResult({statusCode: 404})).rejects.toThrow(
    'no longer available',
  );
});

it('stops a cancelled download', async () => {
  const controller = new AbortController();
  const download = downloadResult({signal: controller.signal});

  controller.abort();

  await expect(download).rejects.toThrow(CancellationError);
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});
