import { rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createZip, readDocument, readZip } from '../../../test/backup/archives';
import {
  advanceClock,
  editRecord,
  exportArchive,
  listTemporaryFiles,
  restoreArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { buildCraft } from '../../../test/builders';
import { createTestServices, listRows, NOW } from '../../../test/testServices';
import { getBackupState } from '../../database/backup/backupStateRepository';
import { MAX_DATA_SIZE_BYTES } from '../../domain/backup/backupFormat';
import { hasUnexportedChanges } from '../../domain/backup/exportStatus';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getPhotoPath } from '../storage/directories';

const PORT_RECORDS = buildFullRecords();
const starboardCraft = buildCraft({ name: 'LB2', side: 'STBD' });
const RECORDS = { ...PORT_RECORDS, craft: [...PORT_RECORDS.craft, starboardCraft] };
const PHOTO_ENTRY = `photos/${RECORDS.photos[0].fileName}`;
const CHECKLIST_ENTRY = `checklists/${RECORDS.checklistDocs[0].fileName}`;

function listEntryNames(archive) {
  return Object.keys(readZip(archive)).sort();
}

it.each([
  ['everything by default', {}, [CHECKLIST_ENTRY, 'data.json', PHOTO_ENTRY]],
  ['no PDF without checklists', { includesChecklists: false }, ['data.json', PHOTO_ENTRY]],
  ['no photo of other craft', { craftIds: [starboardCraft.id] }, [CHECKLIST_ENTRY, 'data.json']],
])('packs %s', async (_description, options, expectedNames) => {
  const services = await createTestServices(RECORDS);

  const archive = await exportArchive(services, options);

  expect(listEntryNames(archive)).toEqual(expectedNames);
});

it.each([
  ['M/V Aurora', 'lbreport-M-V-Aurora-20270310-2000.zip'],
  ['', 'lbreport-vessel-20270310-2000.zip'],
  ['海洋之星', 'lbreport-海洋之星-20270310-2000.zip'],
])('names the file after the vessel "%s" and the local time', async (vesselName, expectedName) => {
  const craft = [buildCraft({ vesselName })];
  const services = await createTestServices({ craft, timeZone: 'Asia/Singapore' });

  await exportArchive(services);

  expect(basename(services.shareSheet.sharedFiles[0].path)).toBe(expectedName);
});

it.each([
  [{ craftIds: ['LB1', 'LB3'] }, 'lbreport-MV-Aurora-Port-20270310-1200.zip'],
  [{ craftIds: ['LB2'] }, 'lbreport-MV-Aurora-Starboard-20270310-1200.zip'],
  [{ craftIds: ['LB3'] }, 'lbreport-MV-Aurora-LB3-20270310-1200.zip'],
  [{ craftIds: ['LB2', 'LB1'] }, 'lbreport-MV-Aurora-LB1-LB2-20270310-1200.zip'],
  [{ fileScope: 'RECENT' }, 'lbreport-MV-Aurora-recent-20270310-1200.zip'],
])('names an export with %j %s', async (options, expectedName) => {
  const services = await createTestServices({
    craft: [
      buildCraft({ id: 'LB1', name: 'LB1', side: 'PORT' }),
      buildCraft({ id: 'LB2', name: 'LB2', side: 'STBD' }),
      buildCraft({ id: 'LB3', name: 'LB3', side: 'PORT' }),
    ],
  });

  await exportArchive(services, options);

  expect(basename(services.shareSheet.sharedFiles[0].path)).toBe(expectedName);
});

it('keeps the file name within 255 bytes for long names in a multi-byte script', async () => {
  const vesselName = 'เ'.repeat(60);
  const craft = [buildCraft({ vesselName, name: 'ร'.repeat(60) }), buildCraft({ vesselName })];
  const services = await createTestServices({ craft });

  await exportArchive(services, { craftIds: [craft[0].id], fileScope: 'RECENT' });

  const fileName = basename(services.shareSheet.sharedFiles[0].path);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('marks an export of chosen craft as partial and leaves out the others’ records', async () => {
  const services = await createTestServices(RECORDS);

  const archive = await exportArchive(services, { craftIds: [starboardCraft.id] });

  expect(readDocument(archive)).toMatchObject({
    isPartial: true,
    craft: [starboardCraft],
    defects: [],
    photos: [],
    gearItems: [],
    gearEntries: [],
    inspectionRecords: [],
    inspectionSchedules: [],
  });
});

it('writes a partial export that can be imported', async () => {
  const source = await createTestServices(RECORDS);
  const target = await createTestServices();

  await restoreArchive(target, await exportArchive(source, { craftIds: [RECORDS.craft[0].id] }));

  expect(await listRows(target, 'gearEntries')).toEqual(RECORDS.gearEntries);
});

it.each([
  ['records a full export', null, NOW],
  ['records an export in which every craft was chosen', RECORDS.craft.map(({ id }) => id), NOW],
  ['does not record a partial export', [starboardCraft.id], null],
])('%s', async (_description, craftIds, lastFullExportAt) => {
  const services = await createTestServices(RECORDS);

  await exportArchive(services, { craftIds });

  expect(await getBackupState(services.database)).toMatchObject({ lastFullExportAt });
});

it('does not record an export that leaves out a new checklist', async () => {
  const services = await createTestServices(RECORDS);

  await exportArchive(services, { includesChecklists: false });

  expect(await getBackupState(services.database)).toMatchObject({ lastFullExportAt: null });
});

describe('unexported changes', () => {
  function renameCraft(services) {
    return editRecord(services, 'craft', starboardCraft.id, { name: 'Boat 2' });
  }

  it('include a change that was made after the clock was set back', async () => {
    const services = await createTestServices(RECORDS);
    await exportArchive(services);
    advanceClock(services, -72);

    await renameCraft(services);

    expect(hasUnexportedChanges(await getBackupState(services.database))).toBe(true);
  });

  it('include a change that was made while the share sheet was open', async () => {
    const services = await createTestServices(RECORDS);
    const { shareFile } = services.shareSheet;
    services.shareSheet.shareFile = async (...args) => {
      await renameCraft(services);
      await shareFile(...args);
    };

    await exportArchive(services);

    expect(hasUnexportedChanges(await getBackupState(services.database))).toBe(true);
  });
});

it('exports the row of a photo whose file is missing', async () => {
  const services = await createTestServices(RECORDS);
  rmSync(getPhotoPath(services.fileSystem, RECORDS.photos[0].fileName));

  const archive = await exportArchive(services);

  expect(readDocument(archive).photos).toEqual(RECORDS.photos);
});

it('keeps the archive and deletes the staging copy', async () => {
  const services = await createTestServices(RECORDS);

  await exportArchive(services);

  expect(listTemporaryFiles(services)).toEqual([expect.stringMatching(/\.zip$/)]);
});

it('keeps only the latest archive', async () => {
  const services = await createTestServices(RECORDS);
  await exportArchive(services);
  advanceClock(services, 1);

  await exportArchive(services);

  expect(listTemporaryFiles(services)).toEqual([expect.stringMatching(/-1300\.zip$/)]);
});

it('shares nothing that an import would refuse', async () => {
  const services = await createTestServices({ craft: [buildCraft({ inspectionIntervalDays: 0 })] });

  const { hint } = await exportArchive(services).catch(getErrorMessage);

  expect(hint).toContain('craft.0.inspectionIntervalDays');
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('reads no file into JavaScript', async () => {
  const services = await createTestServices(RECORDS);
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  await exportArchive(services);

  expect(readFile).not.toHaveBeenCalled();
});

it('discards an incomplete archive instead of sharing it', async () => {
  const services = await createTestServices(RECORDS);
  services.archiver.createArchive = async (_sourceDirectory, archivePath) =>
    writeFileSync(archivePath, createZip({ 'data.json': '{' }));

  await expect(exportArchive(services)).rejects.toMatchObject({ code: 'EXPORT_FAILED' });

  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(listTemporaryFiles(services)).toEqual([]);
});

it('reports full storage unless both the staging copy and the archive fit', async () => {
  const services = await createTestServices(RECORDS);
  const megabyte = 1024 * 1024;
  const photoPath = getPhotoPath(services.fileSystem, RECORDS.photos[0].fileName);
  writeFileSync(photoPath, Buffer.alloc(2 * megabyte));
  services.deviceInfo.getFreeStorageBytes.mockResolvedValue(8 * megabyte);

  await expect(exportArchive(services)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

it('refuses to write a data.json that an import would refuse as too large', async () => {
  const services = await createTestServices(RECORDS);
  jest.spyOn(services.fileSystem, 'getFileSize').mockResolvedValue(MAX_DATA_SIZE_BYTES + 1);

  const { hint } = await exportArchive(services).catch(getErrorMessage);

  expect(hint).toContain('Export fewer craft at a time');
});
