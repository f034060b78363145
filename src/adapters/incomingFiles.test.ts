import { keepLocalCopy } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createTestFileSystem } from '../../test/native/fileSystem';
import { setPlatform } from '../../test/native/platform';
import { toFilePath, toFileUri } from './fileUri';
import { createIncomingFiles } from './incomingFiles';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn(), types: {} }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, ls: async () => [] } }));

const CONTENT_URI = 'content://mail/attachment/7';
let fileSystem;
let copies;

function startAdapter() {
  const deviceInfo = { getFreeStorageBytes: async () => null };
  return createIncomingFiles(fileSystem, deviceInfo, { logError: console.error });
}

function subscribe(incomingFiles) {
  return incomingFiles.subscribe(file => copies.push(file.copyToCache()));
}

function emitUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPlatform('android');
  fileSystem = await createTestFileSystem();
  BlobUtil.fs.dirs.DocumentDir = fileSystem.dataDirectory;
  copies = [];
  Linking.getInitialURL.mockResolvedValue(null);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${fileSystem.cacheDirectory}/${fileName}`;
    await fileSystem.writeFile(path, 'content', 'utf8');
    return [{ status: 'success', localUri: toFileUri(path) }];
  });
});

it('keeps a file that arrives before the app subscribes', async () => {
  const incomingFiles = startAdapter();
  emitUrl(`${CONTENT_URI}#Monthly%20LSA.pdf`);

  subscribe(incomingFiles);

  expect(await Promise.all(copies)).toMatchObject([{ name: 'Monthly LSA.pdf', sizeBytes: 7 }]);
});

it('copies from the content URI without the appended name', async () => {
  subscribe(startAdapter());

  emitUrl(`${CONTENT_URI}#Monthly%20LSA.pdf`);
  await copies[0];

  expect(keepLocalCopy.mock.lastCall).toMatchObject([{ files: [{ uri: CONTENT_URI }] }]);
});

it('reads the launch URL once', async () => {
  const incomingFiles = startAdapter();

  subscribe(incomingFiles)();
  subscribe(incomingFiles);

  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

it('rejects with FILE_UNREADABLE when the library resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Permission denied' }]);
  subscribe(startAdapter());

  emitUrl(CONTENT_URI);

  await expect(copies[0]).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
});

it('moves the launch file out of the iOS Inbox before it deletes the Inbox', async () => {
  setPlatform('ios');
  const inboxPath = `${fileSystem.dataDirectory}/Inbox`;
  await fileSystem.createDirectory(inboxPath);
  await fileSystem.writeFile(`${inboxPath}/Port side.zip`, 'zip', 'utf8');
  Linking.getInitialURL.mockResolvedValue(toFileUri(`${inboxPath}/Port side.zip`));
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const path = `${fileSystem.cacheDirectory}/${fileName}`;
    await fileSystem.moveFile(toFilePath(uri), path);
    return [{ status: 'success', localUri: toFileUri(path) }];
  });

  subscribe(startAdapter());

  await waitFor(async () => expect(await fileSystem.exists(inboxPath)).toBe(false));
  expect(await copies[0]).toMatchObject({ name: 'Port side.zip', sizeBytes: 3 });
});
