import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createTestFileSystem } from '../../test/native/fileSystem';
import { setPlatform } from '../../test/native/platform';
import { createDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'pdf-type', zip: 'zip-type', xlsx: 'xlsx-type', csv: ['csv-type'] },
}));

const CONTENT_URI = 'content://downloads/document/raw%3AMonthly%20LSA.pdf';
const CONTENT = '%PDF-1.4';
const deviceInfo = { getFreeStorageBytes: jest.fn() };
let fileSystem;
let copyDirectory;

function pickDocument(options) {
  return createDocumentPicker(fileSystem, deviceInfo).pickDocument({ fileType: 'pdf', ...options });
}

function setPickedFile(fields) {
  pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'Monthly LSA.pdf', size: 8, ...fields }]);
}

/** Like the library on Android, it leaves a file in the cache even if `status` is 'error'. */
function setCopyStatus(status) {
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${copyDirectory}/${fileName}`;
    await fileSystem.writeFile(path, CONTENT, 'utf8');
    return [{ status, localUri: fileSystem.getFileUri(path) }];
  });
}

beforeEach(async () => {
  jest.resetAllMocks();
  setPlatform('android');
  fileSystem = await createTestFileSystem();
  copyDirectory = `${fileSystem.cacheDirectory}/local copy`;
  await fileSystem.createDirectory(copyDirectory);
  deviceInfo.getFreeStorageBytes.mockResolvedValue(null);
  setPickedFile({});
  setCopyStatus('success');
});

it('returns the decoded path of a local copy', async () => {
  const { path } = await pickDocument();

  expect(await fileSystem.readFile(path, 'utf8')).toBe(CONTENT);
});

it('returns the original name', async () => {
  expect(await pickDocument()).toMatchObject({ name: 'Monthly LSA.pdf' });
});

it('copies from the content URI without decoding it', async () => {
  await pickDocument();

  expect(keepLocalCopy.mock.lastCall).toMatchObject([{ files: [{ uri: CONTENT_URI }] }]);
});

it('accepts a file whose provider gives no name or size', async () => {
  setPickedFile({ name: null, size: null });

  expect(await pickDocument()).toMatchObject({ name: '', sizeBytes: 8 });
});

it('returns an empty file, which Android refuses to copy', async () => {
  setPickedFile({ size: 0 });
  setCopyStatus('error');

  const { path } = await pickDocument();

  expect(await fileSystem.getFileSize(path)).toBe(0);
});

it('returns null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

it('rejects with FILE_UNREADABLE when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument()).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
});

it.each([
  ['android', ['zip-type', 'application/x-zip-compressed', 'application/octet-stream']],
  ['ios', ['zip-type']],
])('on %s, offers ZIP files of the types %j', async (os, expectedTypes) => {
  setPlatform(os);

  await pickDocument({ fileType: 'zip' });

  expect(pick).toHaveBeenCalledWith({ type: expectedTypes });
});

it('accepts a file of exactly maxSizeBytes', async () => {
  expect(await pickDocument({ maxSizeBytes: 8 })).toMatchObject({ sizeBytes: 8 });
});

it('rejects a file above maxSizeBytes without copying it', async () => {
  await expect(pickDocument({ maxSizeBytes: 7 })).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('keeps no copy of an oversized file whose provider gives no size', async () => {
  setPickedFile({ size: null });

  await expect(pickDocument({ maxSizeBytes: 7 })).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });

  expect(await fileSystem.listDirectory(copyDirectory)).toEqual([]);
});

it('keeps no partial file after a failed copy', async () => {
  setCopyStatus('error');

  await expect(pickDocument()).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });

  expect(await fileSystem.listDirectory(copyDirectory)).toEqual([]);
});

it.each([
  ["deletes the picker's copy on iOS", 'ios', false],
  ["keeps the user's file on Android", 'android', true],
])('%s after a rejection', async (_name, os, isKept) => {
  setPlatform(os);
  const pickedPath = `${copyDirectory}/picked.pdf`;
  await fileSystem.writeFile(pickedPath, CONTENT, 'utf8');
  setPickedFile({ uri: fileSystem.getFileUri(pickedPath) });

  await expect(pickDocument({ maxSizeBytes: 7 })).rejects.toThrow('too large');

  expect(await fileSystem.exists(pickedPath)).toBe(isKept);
});

it('rejects with STORAGE_FULL when the file does not fit', async () => {
  deviceInfo.getFreeStorageBytes.mockResolvedValue(7);

  await expect(pickDocument()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

it('rejects with STORAGE_FULL when the disk fills during the copy', async () => {
  deviceInfo.getFreeStorageBytes.mockResolvedValueOnce(1e9).mockResolvedValue(0);
  setCopyStatus('error');

  await expect(pickDocument()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});
