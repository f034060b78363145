import { rmSync } from 'node:fs';
import { buildArchive } from '../../../test/backup/archives';
import {
  advanceClock,
  editRecord,
  exportArchive,
  mergeArchive,
  restoreArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { buildChecklistDoc, buildCraft } from '../../../test/builders';
import { createTestServices, NOW } from '../../../test/testServices';
import { findUndoableImport, getExportState } from '../../database/backup/backupStateRepository';
import { getPhotoPath } from '../storage/directories';
import { undoImport } from './importBackup';

const RECORDS = buildFullRecords();
const OTHER_ARCHIVE = buildArchive({ craft: [buildCraft({ name: 'LB2' })] });
const UP_TO_DATE = { lastFullExportAt: NOW, lastChangeAt: null };
const CHANGED = { lastChangeAt: expect.any(String) };

let services;

beforeEach(async () => {
  services = await createTestServices(RECORDS);
  await editRecord(services, 'craft', RECORDS.craft[0].id, { personCapacity: 40 });
});

describe('an export', () => {
  it.each(['CANCELLED', 'UNKNOWN'])('is not recorded for the share result %s', async result => {
    services.shareSheet.result = result;

    await exportArchive(services);

    expect(await getExportState(services.database)).toEqual({ ...CHANGED, lastFullExportAt: null });
  });

  it('is not full with recent files only, even if every file is recent', async () => {
    await exportArchive(services, { fileScope: 'RECENT' });

    expect(await getExportState(services.database)).toEqual({ ...CHANGED, lastFullExportAt: null });
  });

  it('is not full without a merged checklist that is older than the last export', async () => {
    await exportArchive(services);
    const checklist = buildChecklistDoc({ displayName: 'Old', importedAt: '2026-01-01T00:00:00Z' });
    const files = { [`checklists/${checklist.fileName}`]: '%PDF' };
    await mergeArchive(services, buildArchive({ checklistDocs: [checklist] }, files));

    await exportArchive(services, { includesChecklists: false });

    expect(await getExportState(services.database)).toMatchObject(CHANGED);
  });
});

describe('a restore', () => {
  it('takes a complete backup as the last full export', async () => {
    const target = await createTestServices({ now: '2027-03-11T12:00:00.000Z' });

    await restoreArchive(target, await exportArchive(services));

    expect(await getExportState(target.database)).toEqual(UP_TO_DATE);
  });

  it('does not take a backup of recent files as a full export', async () => {
    const target = await createTestServices();

    await restoreArchive(target, await exportArchive(services, { fileScope: 'RECENT' }));

    expect(await getExportState(target.database)).toEqual({ ...CHANGED, lastFullExportAt: null });
  });

  it('does not take a backup that lacks a kept file as a full export', async () => {
    await restoreArchive(services, await exportArchive(services, { includesChecklists: false }));

    expect(await getExportState(services.database)).toEqual({ ...CHANGED, lastFullExportAt: null });
  });
});

describe('a merge', () => {
  it('is no change if it brings nothing new', async () => {
    await mergeArchive(services, await exportArchive(services));

    expect(await getExportState(services.database)).toEqual(UP_TO_DATE);
  });

  it('keeps the earlier Undo if it brings nothing new', async () => {
    await restoreArchive(services, OTHER_ARCHIVE);

    await mergeArchive(services, OTHER_ARCHIVE);

    expect(await findUndoableImport(services.database)).toMatchObject({ operation: 'RESTORE' });
  });

  it('is a change if it supplies only a missing file', async () => {
    const archive = await exportArchive(services);
    rmSync(getPhotoPath(services.fileSystem, RECORDS.photos[0].fileName));
    await exportArchive(services);

    await mergeArchive(services, archive);

    expect(await getExportState(services.database)).toMatchObject(CHANGED);
  });
});

describe('undo', () => {
  it('is up to date again after an export and a merge', async () => {
    await exportArchive(services);
    await mergeArchive(services, OTHER_ARCHIVE);

    await undoImport(services);

    expect(await getExportState(services.database)).toEqual(UP_TO_DATE);
  });

  it('drops the export that a restore recorded', async () => {
    const expectedState = await getExportState(services.database);
    await restoreArchive(
      services,
      buildArchive(
        { checklistDocs: RECORDS.checklistDocs },
        {
          [`checklists/${RECORDS.checklistDocs[0].fileName}`]: '%PDF',
        },
      ),
    );

    await undoImport(services);

    expect(await getExportState(services.database)).toEqual(expectedState);
  });

  it('is a change if the merged records were exported', async () => {
    await exportArchive(services);
    await mergeArchive(services, OTHER_ARCHIVE);
    advanceClock(services, 1);
    await exportArchive(services);

    await undoImport(services);

    expect(await getExportState(services.database)).toMatchObject(CHANGED);
  });
});
