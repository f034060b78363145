import { omit } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { readDeviceData } from '../../src/database/backup/backupRecords';
import { createRecords, deleteRecord, updateRecord } from '../../src/database/records/records';
import { runWrite } from '../../src/database/records/runWrite';
import { buildRecordSet } from '../../src/domain/records/recordSets';
import { compareStrings } from '../../src/domain/text/names';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { restoreBackup } from '../../src/services/backup/importBackup';
import { mergeBackup } from '../../src/services/backup/mergeBackup';
import { previewMerge } from '../../src/services/backup/previewImport';
import { pickBackup } from '../../src/services/backup/stageBackup';
import { startAppServices } from '../../src/services/startAppServices';
import { deleteOrphanedFiles } from '../../src/services/storage/orphanedFiles';
import { createTestServices } from '../testServices';

export function ignoreProgress() {}

/** Two devices that start with the same records. */
export function createDevicePair(records) {
  return Promise.all([createTestServices(records), createTestServices(records)]);
}

/** Runs the next launch on the same storage, with its deletion of orphaned files. */
export async function restartServices(services) {
  const restartedServices = await startAppServices(services);
  await deleteOrphanedFiles(restartedServices);
  return restartedServices;
}

export function readSharedArchive(services) {
  return readFileSync(services.shareSheet.sharedFiles.at(-1).path);
}

export async function exportArchive(services, options = {}) {
  const defaults = { craftIds: null, fileScope: 'ALL', includesChecklists: true };
  await exportBackup(services, { ...defaults, ...options }, ignoreProgress);
  return readSharedArchive(services);
}

export function queueArchive(services, content, name = 'backup.zip') {
  services.documentPicker.queueResult({ name, content });
}

export function stageArchive(services, archive, operation = 'RESTORE') {
  queueArchive(services, archive);
  return pickBackup(services, operation, ignoreProgress);
}

/** Merges `archive` and returns the preview that the user would have seen. */
export async function mergeArchive(services, archive, answers = {}) {
  const backup = await stageArchive(services, archive, 'MERGE');
  const preview = await previewMerge(services, backup, answers);
  await mergeBackup(services, backup, answers, ignoreProgress);
  return preview;
}

export async function mergeDevice({ from, into, ...answers }) {
  return mergeArchive(into, await exportArchive(from), answers);
}

export async function restoreArchive(services, archive) {
  await restoreBackup(services, await stageArchive(services, archive), ignoreProgress);
}

export function pickValueFields(row) {
  return omit(row, ['id', 'aliasIds', 'updatedAt', 'fieldUpdatedAt']);
}

/** Saves the values of a builder's `row` as a form does, and returns the new record's id. */
export async function addRecord(services, tableName, row, prefilledValues) {
  const [id] = await runWrite(services, context =>
    createRecords(context, tableName, [pickValueFields(row)], prefilledValues),
  );
  return id;
}

export function editRecord(services, tableName, id, changes) {
  return runWrite(services, context => updateRecord(context, tableName, id, changes));
}

export function removeRecord(services, tableName, id) {
  return runWrite(services, context => deleteRecord(context, tableName, id));
}

export function advanceClock({ clock }, hourCount) {
  clock.now = new Date(Date.parse(clock.now) + hourCount * 3_600_000).toISOString();
}

export function sortRecords(records) {
  return buildRecordSet(tableName =>
    records[tableName].toSorted((first, second) => compareStrings(first.id, second.id)),
  );
}

/** Returns the rows of every table, sorted by id. */
export async function readRecords({ database }) {
  return sortRecords((await readDeviceData(database)).records);
}

function listFilePaths(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

/** Maps the relative path of each photo and checklist file to its bytes, as Latin-1 text. */
export function readStoredFiles({ fileSystem: { dataDirectory } }) {
  const paths = ['photos', 'checklists'].flatMap(name => listFilePaths(join(dataDirectory, name)));
  return Object.fromEntries(
    paths.map(path => [
      relative(dataDirectory, path).replaceAll('\\', '/'),
      readFileSync(path, 'latin1'),
    ]),
  );
}

export function listTemporaryFiles({ fileSystem, temporaryDirectory }) {
  return [fileSystem.cacheDirectory, temporaryDirectory].flatMap(listFilePaths);
}

export async function readDeviceState(services) {
  const { records, deletedIds } = await readDeviceData(services.database);
  return { records: sortRecords(records), deletedIds, files: readStoredFiles(services) };
}
