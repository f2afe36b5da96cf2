import {errorCodes, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

import {UserError} from '../runtime';

// Both pickers resolve to `{uri, name, byteSize}`, or to null when the user cancels.

export const filePicker = {
  async pickFile() {
    try {
      // In import mode, iOS hands over a copy. Any type is allowed, because formats are identified by content.
      const [{uri, name, size}] = await pick({mode: 'import'});
      return {uri, name: name ?? 'Untitled', byteSize: size ?? 0};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};

export const photoPicker = {
  async pickPhoto() {
    // The compatible representation delivers HEIC as JPEG.
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary({
        mediaType: 'photo',
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) return null;
    if (errorCode === 'permission') {
      throw new UserError(
        'Deckle has no access to your photos. Allow it in your device’s settings, or choose a file instead.',
      );
    }
    if (errorCode) {
      throw new Error(
        `photo picker failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    const [{uri, fileName, fileSize}] = assets;
    return {uri, name: fileName ?? 'Photo', byteSize: fileSize ?? 0};
  },
};
