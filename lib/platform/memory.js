import {getTotalMemory, getUsedMemory} from 'react-native-device-info';

// Both systems end an app well before it fills the device's memory.
const USABLE_RATIO = 0.5;

export const memory = {
  getAvailableByteSize: async () =>
    USABLE_RATIO * (await getTotalMemory()) - (await getUsedMemory()),
};
