import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { AppError } from '../domain/errors';
import type { PhotoPicker } from '../types/platform';
import { toFilePath } from './fileUri';

/** image-picker never reports a denied camera on iOS; it shows a black viewfinder. */
async function requireIosCameraPermission(): Promise<void> {
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    const code = status === RESULTS.UNAVAILABLE ? 'CAMERA_UNAVAILABLE' : 'CAMERA_DENIED';
    throw new AppError(code, `Camera permission is not granted: status=${status}`);
  }
}

/** A cancelled picker returns no `assets`. */
function getAssetPaths({ assets = [] }: ImagePickerResponse): string[] {
  return assets.flatMap(({ uri }) => (uri ? [toFilePath(uri)] : []));
}

export const photoPicker: PhotoPicker = {
  async capturePhoto() {
    // Android opens the camera app, which needs no permission while the manifest omits CAMERA.
    if (Platform.OS === 'ios') {
      await requireIosCameraPermission();
    }
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    // Android reports a missing camera app as `others`.
    if (response.errorCode) {
      throw new AppError('CAMERA_UNAVAILABLE', `Camera failed: errorCode=${response.errorCode}`);
    }
    return getAssetPaths(response);
  },

  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Skips a full-size conversion of HEIC, which the resizer decodes itself.
      assetRepresentationMode: 'current',
    });
    if (response.errorCode) {
      throw new AppError('FILE_UNREADABLE', `Photo picker failed: errorCode=${response.errorCode}`);
    }
    return getAssetPaths(response);
  },

  openCameraSettings: () => Linking.openSettings(),
};
