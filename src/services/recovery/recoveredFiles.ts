import { noop } from 'es-toolkit';
import {
  listRecoveredFileNames,
  replaceRecoveredFiles,
} from '../../database/recovery/recoveredFileRepository';
import { getFileDirectoryName } from '../../domain/records/tables';
import { getLocalDay } from '../../domain/time/localTime';
import type { AppServices } from '../appServices';
import { createBackupFile } from '../backup/createBackupFile';
import { getStorageDirectory } from '../storage/directories';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';
import { listStoredFiles } from './databaseFiles';

/** Opens the share sheet with one ZIP of the files that no record names after a recovery. */
export async function shareRecoveredFiles(services: AppServices): Promise<void> {
  const { clock, database, fileSystem, shareSheet } = services;
  const recoveredNames = new Set(await listRecoveredFileNames(database));
  const files = (await listStoredFiles(fileSystem))
    .filter(({ name }) => recoveredNames.has(name))
    .map(({ name, sizeBytes, tableName }) => ({
      name: `${getFileDirectoryName(tableName)}/${name}`,
      sizeBytes,
      sourcePath: `${getStorageDirectory(fileSystem, tableName)}/${name}`,
    }));
  const archiveName = `davit-recovered-files-${getLocalDay(clock).today}.zip`;
  const path = await createBackupFile(services, { archiveName, dataJson: null, files }, noop);
  await shareSheet.shareFile(path, 'application/zip');
}

export async function deleteRecoveredFiles(services: AppServices): Promise<void> {
  await replaceRecoveredFiles(services.database, []);
  await deleteOrphanedFiles(services);
}
