import { existsSync } from 'node:fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { createTestFileSystem } from '../../test/native/fileSystem';
import { setPlatform } from '../../test/native/platform';
import { createArchiver } from './archiver';

jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

let fileSystem;
let archiver;

beforeEach(async () => {
  jest.resetAllMocks();
  fileSystem = await createTestFileSystem();
  archiver = createArchiver(fileSystem);
});

it('deletes an existing archive, to which Android would add', async () => {
  const archivePath = `${fileSystem.cacheDirectory}/backup.zip`;
  await fileSystem.writeFile(archivePath, 'previous archive', 'utf8');
  zip.mockImplementation(() => ({ hasPreviousArchive: existsSync(archivePath) }));

  await archiver.createArchive('/staging', archivePath);

  expect(zip).toHaveReturnedWith({ hasPreviousArchive: false });
});

it('lists entries with their uncompressed size', async () => {
  const flags = { isDirectory: false, isEncrypted: true };
  listContents.mockResolvedValue([{ path: 'data.json', size: 900, compressedSize: 80, ...flags }]);

  expect(await archiver.listEntries('/backup.zip')).toEqual([
    { name: 'data.json', sizeBytes: 900, ...flags },
  ]);
});

it.each([
  ['android', '/output/photos/a.jpg'],
  ['ios', '/output/photos\\a.jpg'],
])('on %s, finds an entry with a backslash at %s', async (os, expectedPath) => {
  setPlatform(os);

  const paths = await archiver.extractEntries('/backup.zip', ['photos\\a.jpg'], '/output');

  expect(paths).toEqual([expectedPath]);
});

it('does not pass an empty list, which the library rejects', async () => {
  await archiver.extractEntries('/backup.zip', [], '/output');

  expect(unzip).not.toHaveBeenCalled();
});

it('extracts many entries in batches', async () => {
  const entryNames = Array.from({ length: 101 }, (_, index) => `photos/${index}.jpg`);

  await archiver.extractEntries('/backup.zip', entryNames, '/output');

  expect(unzip.mock.calls).toEqual([
    ['/backup.zip', '/output', { entries: entryNames.slice(0, 100) }],
    ['/backup.zip', '/output', { entries: ['photos/100.jpg'] }],
  ]);
});
