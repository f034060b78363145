import Share from 'react-native-share';
import { setPlatform } from '../../test/native/platform';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareSheet = createShareSheet('/cache');

/** Passes the result of the native module through the library's handling of `failOnCancel`. */
function mockNativeResult(result) {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (!result.success && failOnCancel) {
      throw new Error('User did not share');
    }
    return result.success ? result : { ...result, dismissedAction: true };
  });
}

it('shares one encoded file URI with its type', async () => {
  mockNativeResult({ success: true, message: 'OK' });

  await shareSheet.shareFile('/cache/LB #1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/LB%20%231.pdf', type: 'application/pdf' }),
  );
});

it.each([
  ['ios', { success: true, message: 'com.apple.UIKit.activity.Mail' }, 'SHARED'],
  ['ios', { success: false, message: '' }, 'CANCELLED'],
  ['ios', { success: false, message: 'com.apple.UIKit.activity.Mail' }, 'CANCELLED'],
  ['android', { success: true, message: 'OK' }, 'SHARED'],
  ['android', { success: false, message: 'CANCELED' }, 'UNKNOWN'],
])('on %s, maps %j to %s', async (os, nativeResult, expectedResult) => {
  setPlatform(os);
  mockNativeResult(nativeResult);

  expect(await shareSheet.shareFile('/cache/backup.zip', 'application/zip')).toBe(expectedResult);
});

it('rejects when the iOS share target fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(shareSheet.shareFile('/cache/a.zip', 'application/zip')).rejects.toThrow(
    'activityError',
  );
});

it.each(['/files/a.pdf', '/cache2/a.pdf'])('rejects %s, which is outside the cache', async path => {
  await expect(shareSheet.shareFile(path, 'application/pdf')).rejects.toThrow('cacheDirectory');
});
