import Share from 'react-native-share';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: false })) }));

const shareSheet = createShareSheet('/cache');

it('shares one encoded file URI with its type', async () => {
  await shareSheet.shareFile('/cache/LB #1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/LB%20%231.pdf', type: 'application/pdf' }),
  );
});

it('does not treat cancel as a failure', async () => {
  await shareSheet.shareFile('/cache/backup.zip', 'application/zip');

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it.each(['/files/a.pdf', '/cache2/a.pdf'])('rejects %s, which is outside the cache', async path => {
  await expect(shareSheet.shareFile(path, 'application/pdf')).rejects.toThrow('cacheDirectory');
});
