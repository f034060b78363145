import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { setPlatform } from '../../test/native/platform';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  request.mockReset().mockResolvedValue(RESULTS.GRANTED);
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
});

describe.each([
  ['capturePhoto', launchCamera, () => photoPicker.capturePhoto()],
  ['pickPhotos', launchImageLibrary, () => photoPicker.pickPhotos(1)],
])('%s', (_name, launchPicker, requestPhotos) => {
  it('returns decoded paths', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///tmp/My%20Photo.jpg' }] });

    expect(await requestPhotos()).toEqual(['/tmp/My Photo.jpg']);
  });

  it('returns no paths on cancel', async () => {
    expect(await requestPhotos()).toEqual([]);
  });
});

it.each([
  [RESULTS.BLOCKED, 'CAMERA_DENIED'],
  [RESULTS.DENIED, 'CAMERA_DENIED'],
  [RESULTS.UNAVAILABLE, 'CAMERA_UNAVAILABLE'],
])('maps the iOS camera permission "%s" to %s', async (status, code) => {
  setPlatform('ios');
  request.mockResolvedValue(status);

  await expect(photoPicker.capturePhoto()).rejects.toMatchObject({ code });
});

it('requests no camera permission on Android', async () => {
  setPlatform('android');

  await photoPicker.capturePhoto();

  expect(request).not.toHaveBeenCalled();
});

it.each(['camera_unavailable', 'others'])('maps "%s" to CAMERA_UNAVAILABLE', async errorCode => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photoPicker.capturePhoto()).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
});

it('limits the library selection to maxCount', async () => {
  await photoPicker.pickPhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
});

it('maps a library failure to FILE_UNREADABLE', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickPhotos(3)).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
});

it('opens the system settings of the app for the camera permission', async () => {
  await photoPicker.openCameraSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
