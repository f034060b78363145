import { getFreeDiskStorage } from 'react-native-device-info';
import { setPlatform } from '../../test/native/platform';
import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({ getFreeDiskStorage: jest.fn() }));

it.each([
  ['android', 4096, 4096],
  ['android', 0, 0],
  ['android', -1, null],
  ['ios', 4096, 4096],
  ['ios', 0, null],
])('on %s, maps a free space of %d to %s', async (os, nativeBytes, expectedBytes) => {
  setPlatform(os);
  getFreeDiskStorage.mockResolvedValue(nativeBytes);

  expect(await deviceInfo.getFreeStorageBytes()).toBe(expectedBytes);
});

it('includes the space that iOS can free on demand', async () => {
  await deviceInfo.getFreeStorageBytes();

  expect(getFreeDiskStorage).toHaveBeenLastCalledWith('important');
});
