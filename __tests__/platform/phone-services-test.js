import * as RNFS from '@dr.pogodin/react-native-fs';
import {pick, saveDocuments} from '@react-native-documents/picker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import PointerInputView from '../../lib/platform/PointerInputView';
import {fileSharing} from '../../lib/platform/file-sharing';
import {fileSystem} from '../../lib/platform/file-system';
import {filePicker, photoPicker} from '../../lib/platform/pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data',
  CachesDirectoryPath: '/cache',
  ...Object.fromEntries(
    ['copyFile', 'exists', 'mkdir', 'read', 'unlink'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const EXPORTED_FILE = {
  path: 'temporary/1/My art.png',
  fileName: 'My art.png',
  mimeType: 'image/png',
};

afterEach(() => jest.clearAllMocks());

describe('fileSystem', () => {
  it('reads a large range in chunks of 4 MB', async () => {
    RNFS.read.mockImplementation(async (path, length, position) =>
      Buffer.alloc(length, position === 10 ? 1 : 2).toString('base64'),
    );

    const bytes = await fileSystem.readBytes('file', 10, 4 * 1024 ** 2 + 2);

    expect([...bytes.subarray(-3)]).toEqual([1, 2, 2]);
  });

  it('does not unlink a missing path, which the library rejects', async () => {
    RNFS.exists.mockResolvedValue(false);

    await fileSystem.remove('missing');

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });

  it.each([
    ['file:///inbox/My%20photo.jpg', 'file:///inbox/My photo.jpg'],
    ['content://media/image%3A7', 'content://media/image%3A7'],
  ])('copies the picked URI %s from %s', async (uri, expectedSource) => {
    await fileSystem.copyPickedFile({uri}, 'copy');

    expect(RNFS.copyFile).toHaveBeenCalledWith(expectedSource, '/data/copy');
  });
});

describe('pickers', () => {
  it('gives null when the file picker is cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('asks the photo library for JPEG in place of HEIC', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await photoPicker.pickPhoto();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
  });

  it('points to the file picker when photo access is denied', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

    await expect(photoPicker.pickPhoto()).rejects.toThrow(
      'choose a file instead',
    );
  });
});

describe('fileSharing', () => {
  it('saves a copy, so that the export can still be shared', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);

    await fileSharing.saveFile(EXPORTED_FILE);

    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///data/temporary/1/My%20art.png'],
        copy: true,
      }),
    );
  });

  it('fails when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'disk full'}]);

    await expect(fileSharing.saveFile(EXPORTED_FILE)).rejects.toThrow(
      'disk full',
    );
  });

  it('shares from the cache directory', async () => {
    Share.open.mockResolvedValue({success: true});

    await fileSharing.shareFile(EXPORTED_FILE);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({url: 'file:///cache/share/My%20art.png'}),
    );
  });
});

it('decodes the values of a native pointer event', () => {
  const onSamples = jest.fn();
  render(<PointerInputView onSamples={onSamples} />);

  fireEvent(screen.getByTestId('pointer-input'), 'samples', {
    nativeEvent: {values: [7, 1, 1, 10, 20, 1.2, 30, -90, 370, 4, 1000]},
  });

  expect(onSamples).toHaveBeenCalledWith([
    {
      pointerId: 7,
      pointerType: 'pen',
      phase: 'move',
      x: 10,
      y: 20,
      pressure: 1,
      tiltDeg: 30,
      azimuthDeg: 270,
      rollDeg: 10,
      contactSize: 4,
      time: 1000,
    },
  ]);
});
