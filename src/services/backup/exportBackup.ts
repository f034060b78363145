import { readDeviceData } from '../../database/backup/backupRecords';
import { getExportState, saveFullExport } from '../../database/backup/backupStateRepository';
import type { FullExport } from '../../domain/backup/exportStatus';
import { isFileInScope, type FileScope } from '../../domain/backup/fileScope';
import { planExport, type ExportPlan } from '../../domain/backup/planExport';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { AppError } from '../../domain/errors';
import { getFileDirectoryName, type FileTableName } from '../../domain/records/tables';
import type { FileSystem } from '../../types/platform';
import type { AppServices } from '../appServices';
import { getStorageDirectory } from '../storage/directories';
import { getDeviceName } from './backupOverview';
import type { ProgressListener } from './backupProgress';
import { createBackupFile, type BackupContent, type ExportedFile } from './createBackupFile';
import { getStoredFileSizes } from './storedFiles';

export interface ExportOptions {
  /** Null exports every craft. */
  craftIds: readonly string[] | null;
  fileScope: FileScope;
  includesChecklists: boolean;
}

/** A row whose file is missing on this device is exported without it. */
async function listExportedFiles(
  fileSystem: FileSystem,
  { header, records }: ExportPlan,
  tableName: FileTableName,
): Promise<ExportedFile[]> {
  const fileNames = new Set(
    records[tableName]
      .filter(row => isFileInScope(row, header.filesSince))
      .map(row => row.fileName),
  );
  return [...(await getStoredFileSizes(fileSystem, tableName))]
    .filter(([fileName]) => fileNames.has(fileName))
    .map(([fileName, sizeBytes]) => ({
      name: `${getFileDirectoryName(tableName)}/${fileName}`,
      sizeBytes,
      sourcePath: `${getStorageDirectory(fileSystem, tableName)}/${fileName}`,
    }));
}

function throwInvalidRecord(cause: unknown): never {
  if (!(cause instanceof AppError)) {
    throw cause;
  }
  throw new AppError('EXPORT_FAILED', `Export failed validation: ${cause.message}`, {
    reason: 'INVALID_RECORD',
    values: cause.options.values,
    cause,
  });
}

/** `fullExport` is null if `options` leave out a record or a file. */
async function collectBackup(
  services: AppServices,
  { craftIds, fileScope, includesChecklists }: ExportOptions,
  onProgress: ProgressListener,
): Promise<BackupContent & { fullExport: FullExport | null }> {
  const { database, clock, fileSystem } = services;
  onProgress({ step: 'COLLECTING' });
  const exportedAt = clock.getNow();
  const { lastChangeAt } = await getExportState(database);
  const plan = planExport(await database.transaction().execute(readDeviceData), {
    craftIds,
    fileScope,
    deviceName: await getDeviceName(services),
    exportedAt,
    timeZone: clock.getTimeZone(),
  });
  const files = [
    ...(await listExportedFiles(fileSystem, plan, 'photos')),
    ...(includesChecklists ? await listExportedFiles(fileSystem, plan, 'checklistDocs') : []),
  ];
  const isFull =
    !plan.header.isPartial &&
    plan.header.filesSince === null &&
    (includesChecklists || plan.records.checklistDocs.length === 0);

  onProgress({ step: 'VALIDATING' });
  return {
    archiveName: plan.archiveName,
    dataJson: await serializeBackup(plan).catch(throwInvalidRecord),
    files,
    fullExport: isFull ? { exportedAt, exportedChangeAt: lastChangeAt } : null,
  };
}

/**
 * Builds and verifies a backup, and opens the share sheet with it. A full export is recorded once
 * it is shared. If the share sheet cannot tell, the export is returned for the user to confirm.
 */
export async function exportBackup(
  services: AppServices,
  options: ExportOptions,
  onProgress: ProgressListener,
): Promise<FullExport | null> {
  const { fullExport, ...content } = await collectBackup(services, options, onProgress);
  const archivePath = await createBackupFile(services, content, onProgress);
  onProgress({ step: 'SHARING' });
  const shareResult = await services.shareSheet.shareFile(archivePath, 'application/zip');
  if (fullExport && shareResult === 'SHARED') {
    await saveFullExport(services.database, fullExport);
  }
  return shareResult === 'UNKNOWN' ? fullExport : null;
}
