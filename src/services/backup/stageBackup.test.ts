import { buildArchive, createZip, readZip, renameEntries } from '../../../test/backup/archives';
import {
  exportArchive,
  ignoreProgress,
  listTemporaryFiles,
  queueArchive,
  readDeviceState,
  restoreArchive,
  stageArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { createTestServices } from '../../../test/testServices';
import { getErrorMessage } from '../../i18n/errorMessages';
import { pickBackup } from './stageBackup';

const RECORDS = buildFullRecords();
const MEGABYTE = 1024 * 1024;

function zipChangedRow(tableName, fields) {
  return buildArchive({ ...RECORDS, [tableName]: [{ ...RECORDS[tableName][0], ...fields }] });
}

function zipDuplicateRow(tableName, fields) {
  const [row] = RECORDS[tableName];
  return buildArchive({ ...RECORDS, [tableName]: [row, { ...row, ...fields }] });
}

function buildEntry(fields) {
  return { name: 'data.json', sizeBytes: 1, isDirectory: false, isEncrypted: false, ...fields };
}

/** Overwrites the start of the first entry's compressed bytes, which follow its header and name. */
function corruptFirstEntry(archive) {
  const offset = 30 + 'data.json'.length;
  return archive.fill(0xff, offset, offset + 8);
}

describe('a file that was re-packed on a computer', () => {
  it.each([
    ['a wrapping directory', files => renameEntries(files, name => `Backup (2)/${name}`)],
    ['backslashes', files => renameEntries(files, name => `backup\\${name.replaceAll('/', '\\')}`)],
    [
      'a capitalised directory',
      files => renameEntries(files, name => name.replace('photos/', 'Photos/')),
    ],
    [
      'the extra files of macOS',
      files => ({
        ...renameEntries(files, name => `backup/${name}`),
        'backup/.DS_Store': 'x',
        '__MACOSX/backup/._data.json': 'x',
      }),
    ],
    ['Thumbs.db', files => ({ ...files, 'photos/Thumbs.db': 'x' })],
    [
      'a byte-order mark',
      files => ({ ...files, 'data.json': `\uFEFF${Buffer.from(files['data.json'])}` }),
    ],
  ])('restores as the clean file does with %s', async (_description, repackFiles) => {
    const source = await createTestServices(RECORDS);
    const target = await createTestServices();
    const archive = createZip(repackFiles(readZip(await exportArchive(source))));

    await restoreArchive(target, archive);

    expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
  });

  it.each(['attachment.bin', ''])('is accepted under the name "%s"', async name => {
    const services = await createTestServices();
    queueArchive(services, buildArchive(RECORDS), name);

    const backup = await pickBackup(services, 'MERGE', ignoreProgress);

    expect(backup.data.records.craft).toEqual(RECORDS.craft);
  });
});

describe('an invalid file', () => {
  it.each([
    ['a text file', Buffer.from('Dear Chief'), 'not a ZIP file'],
    ['an empty file', Buffer.alloc(0), 'not a ZIP file'],
    ['a truncated file', buildArchive(RECORDS).subarray(0, 300), 'cut short'],
    ['damaged compressed data', corruptFirstEntry(buildArchive(RECORDS)), 'ZIP file is damaged'],
    ['an archive without entries', createZip({}), 'no data.json'],
    ['no data.json', createZip({ 'report.pdf': 'x' }), 'no data.json'],
    ['two backups', createZip({ 'a/data.json': '{}', 'b/data.json': '{}' }), 'more than one'],
    ['corrupt JSON', createZip({ 'data.json': '{"schemaVersion":1,' }), 'data.json is damaged'],
    ['JSON that is no object', createZip({ 'data.json': '[]' }), '(data.json)'],
    ['an unknown schemaVersion', buildArchive({ schemaVersion: 0 }), '(schemaVersion)'],
    ['a higher schemaVersion', createZip({ 'data.json': '{"schemaVersion":3}' }), 'Update the app'],
    ['a missing table', buildArchive({ defects: undefined }), '(defects)'],
    ['a wrong type', zipChangedRow('gearEntries', { quantity: '6' }), 'gearEntries.0.quantity'],
    ['an unknown enum value', zipChangedRow('craft', { side: 'LEFT' }), 'craft.0.side'],
    ['an impossible date', zipChangedRow('defects', { reportedAt: '2027-02-30' }), 'reportedAt'],
    [
      'an impossible instant',
      zipChangedRow('craft', { createdAt: '2027-02-30T08:00:00Z' }),
      'createdAt',
    ],
    ['a completion without a time', zipChangedRow('defects', { completedAt: null }), 'completedAt'],
    ['invalid mark-up', zipChangedRow('photos', { markup: [{ kind: 'STAR' }] }), 'photos.0.markup'],
    ['a duplicate id', zipDuplicateRow('defects', {}), 'same record twice'],
    [
      'two entries for one cell',
      zipDuplicateRow('gearEntries', { id: 'other' }),
      'same record twice',
    ],
    ['a missing craft', zipChangedRow('defects', { craftId: 'absent' }), 'defects.0.craftId'],
    ['a missing defect', zipChangedRow('photos', { defectId: 'absent' }), 'photos.0.defectId'],
    ['a path as fileName', zipChangedRow('photos', { fileName: '../davit.sqlite' }), 'fileName'],
    [
      'a Windows path as fileName',
      zipChangedRow('checklistDocs', { fileName: 'a\\b.pdf' }),
      'fileName',
    ],
  ])('is refused with its cause for %s', async (_description, archive, expectedCause) => {
    const services = await createTestServices(RECORDS);
    const expectedState = await readDeviceState(services);

    const message = await restoreArchive(services, archive).catch(getErrorMessage);

    expect(message).toEqual({
      title: 'Backup file not valid',
      hint: expect.stringContaining(expectedCause),
    });
    expect(await readDeviceState(services)).toEqual(expectedState);
  });

  it('is refused when an entry is not of its declared size', async () => {
    const services = await createTestServices();
    jest.spyOn(services.archiver, 'listEntries').mockResolvedValue([buildEntry({ sizeBytes: 1 })]);

    const { hint } = await stageArchive(services, buildArchive()).catch(getErrorMessage);

    expect(hint).toContain('ZIP file is damaged');
  });

  it('leaves no temporary file', async () => {
    const services = await createTestServices();

    await expect(stageArchive(services, createZip({ 'data.json': '{' }))).rejects.toMatchObject({
      code: 'BACKUP_INVALID',
    });

    expect(listTemporaryFiles(services)).toEqual([]);
  });
});

it.each([
  ['data.json over 100 MB', [buildEntry({ sizeBytes: 100 * MEGABYTE + 1 })], 'limit of 100 MB'],
  ['over 100,000 entries', Array(100_001).fill(buildEntry()), 'limit of 100,000 files'],
  ['an encrypted archive', [buildEntry({ isEncrypted: true })], 'password'],
])(
  'refuses %s from the listing, before extraction',
  async (_description, entries, expectedCause) => {
    const services = await createTestServices();
    jest.spyOn(services.archiver, 'listEntries').mockResolvedValue(entries);
    const extractEntries = jest.spyOn(services.archiver, 'extractEntries');

    const { hint } = await stageArchive(services, buildArchive()).catch(getErrorMessage);

    expect(hint).toContain(expectedCause);
    expect(extractEntries).not.toHaveBeenCalled();
  },
);

it('reports full storage when the photos exceed the free space', async () => {
  const services = await createTestServices();
  services.deviceInfo.getFreeStorageBytes.mockResolvedValue(6 * MEGABYTE);
  const files = { [`photos/${RECORDS.photos[0].fileName}`]: Buffer.alloc(2 * MEGABYTE) };

  const { title } = await stageArchive(services, buildArchive(RECORDS, files)).catch(
    getErrorMessage,
  );

  expect(title).toBe('Device storage full');
});

it('does not extract a stored photo for a merge', async () => {
  const services = await createTestServices(RECORDS);

  const backup = await stageArchive(services, await exportArchive(services), 'MERGE');

  expect(backup.filePaths.photos.size).toBe(0);
});
