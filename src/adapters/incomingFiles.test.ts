import { keepLocalCopy } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createTestFileSystem } from '../../test/native/fileSystem';
import { setPlatform } from '../../test/native/platform';
import { toFilePath, toFileUri } from './fileUri';
import { createIncomingFiles } from './incomingFiles';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn(), types: {} }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, ls: jest.requireActual('node:fs/promises').readdir },
}));

let fileSystem;
let freeStorageBytes;
let copies;

function startAdapter() {
  const deviceInfo = { getFreeStorageBytes: async () => freeStorageBytes };
  return createIncomingFiles(fileSystem, deviceInfo, { logError: console.error });
}

function subscribe(incomingFiles) {
  return incomingFiles.subscribe(file => copies.push(file.copyToCache()));
}

function emitUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
}

/** Like the library, it reports a failure of `writeCopy` as a status and does not reject. */
function mockKeepLocalCopy(writeCopy) {
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const path = `${fileSystem.cacheDirectory}/${fileName}`;
    return writeCopy(uri, path).then(
      () => [{ status: 'success', localUri: toFileUri(path) }],
      error => [{ status: 'error', copyError: error.message }],
    );
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  fileSystem = await createTestFileSystem();
  freeStorageBytes = null;
  copies = [];
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('on Android', () => {
  const CONTENT_URI = 'content://mail/attachment/7';
  const FILE_URL = `${CONTENT_URI}#intent1/Monthly%20LSA%20%232.pdf`;

  /** Mounts and unmounts the app, as the life of one activity does. */
  async function runActivity(incomingFiles, initialUrl) {
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    const unsubscribe = subscribe(incomingFiles);
    await setImmediate();
    unsubscribe();
  }

  beforeEach(() => {
    setPlatform('android');
    mockKeepLocalCopy((_uri, path) => fileSystem.writeFile(path, 'content', 'utf8'));
  });

  it('keeps a file that arrives before the app subscribes', async () => {
    const incomingFiles = startAdapter();
    emitUrl(FILE_URL);

    subscribe(incomingFiles);

    expect(await Promise.all(copies)).toMatchObject([{ name: 'Monthly LSA #2.pdf', sizeBytes: 7 }]);
  });

  it('copies from the content URI without the fragment', async () => {
    subscribe(startAdapter());

    emitUrl(FILE_URL);
    await copies[0];

    expect(keepLocalCopy.mock.lastCall).toMatchObject([{ files: [{ uri: CONTENT_URI }] }]);
  });

  it('gives an empty name to a file whose provider reports none', async () => {
    subscribe(startAdapter());

    emitUrl(`${CONTENT_URI}#intent1/`);

    expect(await copies[0]).toMatchObject({ name: '' });
  });

  it('reports a file once when its event is also the initial URL', async () => {
    const incomingFiles = startAdapter();
    emitUrl(FILE_URL);

    await runActivity(incomingFiles, FILE_URL);

    expect(await Promise.all(copies)).toHaveLength(1);
  });

  it('does not report the initial URL to a second subscription', async () => {
    const incomingFiles = startAdapter();
    await runActivity(incomingFiles, FILE_URL);

    await runActivity(incomingFiles, FILE_URL);

    expect(await Promise.all(copies)).toHaveLength(1);
  });

  it('reports the file that starts a second activity in the same JavaScript context', async () => {
    const incomingFiles = startAdapter();
    await runActivity(incomingFiles, null);

    await runActivity(incomingFiles, FILE_URL);

    expect(await Promise.all(copies)).toHaveLength(1);
  });

  it('rejects with FILE_UNREADABLE when the permission to read has expired', async () => {
    mockKeepLocalCopy(() => Promise.reject(new Error('Permission Denial')));
    subscribe(startAdapter());

    emitUrl(FILE_URL);

    await expect(copies[0]).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
  });

  it('rejects with STORAGE_FULL on a full disk', async () => {
    freeStorageBytes = 1;
    subscribe(startAdapter());

    emitUrl(FILE_URL);

    await expect(copies[0]).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  });
});

describe('on iOS', () => {
  let inboxPath;
  let pickerInboxPath;

  function writeInboxFile(name) {
    mkdirSync(inboxPath, { recursive: true });
    writeFileSync(`${inboxPath}/${name}`, 'zip');
    return toFileUri(`${inboxPath}/${name}`);
  }

  beforeEach(() => {
    setPlatform('ios');
    mockKeepLocalCopy((uri, path) => fileSystem.moveFile(toFilePath(uri), path));
    BlobUtil.fs.dirs.DocumentDir = `${fileSystem.dataDirectory}/Documents`;
    inboxPath = `${BlobUtil.fs.dirs.DocumentDir}/Inbox`;
    pickerInboxPath = `${fileSystem.dataDirectory}/tmp/app.davit.inspections-Inbox`;
    mkdirSync(pickerInboxPath, { recursive: true });
  });

  it('moves the launch file out of the Inbox before it empties the Inbox', async () => {
    writeInboxFile('Old.zip');
    Linking.getInitialURL.mockResolvedValue(writeInboxFile('Port side.zip'));

    subscribe(startAdapter());

    await waitFor(() => expect(readdirSync(inboxPath)).toEqual([]));
    expect(await copies[0]).toMatchObject({ name: 'Port side.zip', sizeBytes: 3 });
  });

  it("empties the picker's inbox when no file was ever opened", async () => {
    writeFileSync(`${pickerInboxPath}/Old.pdf`, 'pdf');

    subscribe(startAdapter());

    await waitFor(() => expect(readdirSync(pickerInboxPath)).toEqual([]));
  });

  it('reports a second file that has the URL of the first', async () => {
    subscribe(startAdapter());
    emitUrl(writeInboxFile('Port side.zip'));
    await waitFor(() => expect(readdirSync(inboxPath)).toEqual([]));

    emitUrl(`${toFileUri(inboxPath)}/Port%20side.zip`);

    expect(await Promise.allSettled(copies)).toHaveLength(2);
  });
});
