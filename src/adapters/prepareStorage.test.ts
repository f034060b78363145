import BlobUtil from 'react-native-blob-util';
import { setPlatform } from '../../test/native/platform';
import { prepareStorage } from './prepareStorage';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/app/Documents', CacheDir: '/app/Caches' },
    isDir: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const UUID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';
const { fs, ios } = BlobUtil;
const logger = { logError: jest.fn() };

function setDirectoryContents(namesByDirectory) {
  fs.ls.mockImplementation(async directory => namesByDirectory[directory] ?? []);
}

beforeEach(() => {
  jest.resetAllMocks();
  setDirectoryContents({});
  ios.excludeFromBackupKey.mockResolvedValue();
});

it('creates the data directory', async () => {
  await prepareStorage(logger);

  expect(fs.mkdir).toHaveBeenCalledWith('/app/Documents/davit');
});

it.each([
  ['ios', [['/app/Documents/davit']]],
  ['android', []],
])('on %s, excludes %j from iCloud', async (os, expectedCalls) => {
  setPlatform(os);

  await prepareStorage(logger);

  expect(ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['android', '/app/Caches', `rn_image_picker_lib_temp_${UUID}.jpg`],
  ['android', '/app/Caches', `${UUID}.JPEG`],
  ['android', '/app/Caches', `${UUID}4811907.pdf`],
  ['android', '/app/Caches', UUID],
  ['ios', '/app/Caches', `${UUID.toUpperCase()}.jpg`],
  ['ios', '/app/tmp', `${UUID}.pdf`],
])('on %s, deletes %s/%s', async (os, directory, name) => {
  setPlatform(os);
  setDirectoryContents({ [directory]: [name] });

  await prepareStorage(logger);

  expect(fs.unlink.mock.calls).toEqual([[`${directory}/${name}`]]);
});

it('keeps the iOS Inbox, which can hold the file that launched the app', async () => {
  setPlatform('ios');
  setDirectoryContents({ '/app/tmp': ['app.davit.inspections-Inbox'] });

  await prepareStorage(logger);

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('keeps thumbnails and system caches', async () => {
  setDirectoryContents({ '/app/Caches': ['thumbnails', 'WebKit', 'image_cache'] });

  await prepareStorage(logger);

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('logs a failed cleanup and resolves', async () => {
  const error = new Error('No such file');
  fs.ls.mockRejectedValue(error);

  await prepareStorage(logger);

  expect(logger.logError).toHaveBeenCalledWith('prepareCacheDirectories', error);
});

it('logs the error and resolves when a full disk prevents the iCloud exclusion', async () => {
  const error = new Error('No space left on device');
  ios.excludeFromBackupKey.mockRejectedValue(error);

  await prepareStorage(logger);

  expect(logger.logError).toHaveBeenCalledWith('excludeFromBackup', error);
});

it('rejects if the data directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('mkdir failed'));

  await expect(prepareStorage(logger)).rejects.toThrow('mkdir failed');
});
