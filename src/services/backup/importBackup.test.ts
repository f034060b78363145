import { sql } from 'kysely';
import {
  createDevicePair,
  editRecord,
  exportArchive,
  mergeDevice,
  readDeviceState,
  readStoredFiles,
  removeRecord,
  restartServices,
  restoreArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { buildChecklistDoc, buildDefect, DEPARTMENT_IDS } from '../../../test/builders';
import { createTestServices, listRows } from '../../../test/testServices';
import { findUndoableImport } from '../../database/backup/backupStateRepository';
import { getSettings, updateSettings } from '../../database/settingsRepository';
import { undoImport } from './importBackup';

const SOURCE_RECORDS = buildFullRecords({ name: 'LB2', side: 'STBD' });
const LOCAL_RECORDS = buildFullRecords();
const SOURCE_SETTINGS = {
  reminderHour: 6,
  reminderMinute: 30,
  expiryWarnDays: 90,
  defaultVessel: 'MV Aurora',
};

let source;

beforeEach(async () => {
  source = await createTestServices({ ...SOURCE_RECORDS, settings: SOURCE_SETTINGS });
});

describe('restore', () => {
  it.each([
    ['an empty device', {}],
    ['a device with other records', LOCAL_RECORDS],
  ])('gives %s the same rows and byte-identical files', async (_description, localRecords) => {
    await editRecord(source, 'defects', SOURCE_RECORDS.defects[0].id, { title: 'Hook seized' });
    await removeRecord(source, 'departments', DEPARTMENT_IDS.Safety);
    const { files, ...expectedRows } = await readDeviceState(source);
    const target = await createTestServices(localRecords);

    await restoreArchive(target, await exportArchive(source));

    expect(await readDeviceState(target)).toEqual({
      ...expectedRows,
      files: expect.objectContaining(files),
    });
  });

  it('takes the settings except deviceId and the disclaimer flag', async () => {
    await updateSettings(source.database, { disclaimerAccepted: false });
    const target = await createTestServices();
    const { deviceId } = await getSettings(target.database);

    await restoreArchive(target, await exportArchive(source));

    expect(await getSettings(target.database)).toEqual({
      ...SOURCE_SETTINGS,
      deviceId,
      disclaimerAccepted: true,
    });
  });

  it('keeps this device’s checklists when the file has no PDFs', async () => {
    const checklistDocs = [buildChecklistDoc({ displayName: 'Monthly checks' })];
    const target = await createTestServices({ ...LOCAL_RECORDS, checklistDocs });

    await restoreArchive(target, await exportArchive(source, { includesChecklists: false }));

    expect(await listRows(target, 'checklistDocs')).toEqual(checklistDocs);
  });

  it('reads only data.json into JavaScript', async () => {
    const target = await createTestServices();
    const readFile = jest.spyOn(target.fileSystem, 'readFile');

    await restoreArchive(target, await exportArchive(source));

    expect(readFile.mock.calls).toEqual([[expect.stringMatching(/data\.json$/), 'utf8']]);
  });
});

it('does not rewrite an unchanged row in a merge', async () => {
  const { craft } = LOCAL_RECORDS;
  const defects = ['edited', 'unchanged'].map(id => buildDefect({ id, craftId: craft[0].id }));
  const [local, remote] = await createDevicePair({ craft, defects });
  await editRecord(remote, 'defects', 'edited', { notes: 'Greased' });
  await sql`CREATE TEMP TABLE writtenRows (id)`.execute(local.database);
  await sql`CREATE TEMP TRIGGER recordWrite BEFORE INSERT ON defects
    BEGIN INSERT INTO writtenRows VALUES (new.id); END`.execute(local.database);

  await mergeDevice({ from: remote, into: local });

  expect(await listRows(local, 'writtenRows')).toEqual([{ id: 'edited' }]);
});

describe('undo', () => {
  let target;

  beforeEach(async () => {
    target = await createTestServices(LOCAL_RECORDS);
    await removeRecord(target, 'departments', DEPARTMENT_IDS.Engine);
  });

  it('restores the earlier rows and photos after a restore and a relaunch', async () => {
    const expectedState = await readDeviceState(target);
    await restoreArchive(target, await exportArchive(source));

    await undoImport(await restartServices(target));

    expect(await readDeviceState(target)).toEqual(expectedState);
  });

  it('restores the earlier rows and files after a merge', async () => {
    const expectedState = await readDeviceState(target);
    await mergeDevice({ from: source, into: target, undeletedIds: [DEPARTMENT_IDS.Engine] });

    await undoImport(target);

    expect(await readDeviceState(target)).toEqual(expectedState);
  });

  it('restores more rows than one batch or page holds', async () => {
    const { craft } = LOCAL_RECORDS;
    const defects = Array.from({ length: 1001 }, () => buildDefect({ craftId: craft[0].id }));
    target = await createTestServices({ craft, defects });
    await restoreArchive(target, await exportArchive(source));

    await undoImport(target);

    expect(await listRows(target, 'defects')).toEqual(defects);
  });

  it('reverts the restored settings except one that was changed since', async () => {
    const earlierSettings = await getSettings(target.database);
    await restoreArchive(target, await exportArchive(source));
    await updateSettings(target.database, { expiryWarnDays: 45 });

    await undoImport(target);

    expect(await getSettings(target.database)).toEqual({ ...earlierSettings, expiryWarnDays: 45 });
  });

  it('keeps the whole reminder time when only its hour was changed since', async () => {
    await restoreArchive(target, await exportArchive(source));
    await updateSettings(target.database, { reminderHour: 7, reminderMinute: 30 });

    await undoImport(target);

    expect(await getSettings(target.database)).toMatchObject({
      reminderHour: 7,
      reminderMinute: 30,
    });
  });

  it('is no longer offered after a record changes', async () => {
    await mergeDevice({ from: source, into: target });

    await editRecord(target, 'defects', LOCAL_RECORDS.defects[0].id, { notes: 'Greased' });

    expect(await findUndoableImport(target.database)).toBeNull();
  });

  it('deletes the replaced files once it is no longer offered', async () => {
    await restoreArchive(target, await exportArchive(source));
    await editRecord(target, 'defects', SOURCE_RECORDS.defects[0].id, { notes: 'Greased' });

    await restartServices(target);

    expect(readStoredFiles(target)).toEqual(readStoredFiles(source));
  });
});
