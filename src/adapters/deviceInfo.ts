import { Platform } from 'react-native';
import { getDeviceName, getFreeDiskStorage, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../types/platform';

export const deviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
  getDeviceName,
  async getFreeStorageBytes() {
    // On iOS, 'important' includes the space that the system can free on demand.
    const freeBytes = await getFreeDiskStorage('important');
    const failureValue = Platform.OS === 'ios' ? 0 : -1;
    return freeBytes === failureValue ? null : freeBytes;
  },
};
