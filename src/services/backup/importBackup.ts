import { sumBy } from 'es-toolkit';
import { revertImport, writeImport } from '../../database/backup/backupImportRepository';
import { updateBackupState } from '../../database/backup/backupStateRepository';
import { runWrite, type WriteContext } from '../../database/records/runWrite';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import { planRestore } from '../../domain/backup/planRestore';
import type { DeviceData } from '../../domain/records/recordSets';
import type { ImportOperation, RecordSet } from '../../types/entities';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';
import { runWithFreeStorage } from '../storage/freeStorage';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';
import { processFiles, type ProgressListener } from './backupProgress';
import { readLocalData } from './localData';
import { planFileCopies } from './planFileCopies';

interface ImportJob {
  operation: ImportOperation;
  backup: StagedBackup;
  getResult(localData: DeviceData): DeviceData | Promise<DeviceData>;
  onProgress: ProgressListener;
}

interface StoredFiles {
  /** The imported records, with the names of their stored files. */
  records: RecordSet;
  hasNewFile: boolean;
  hasLocalOnlyFile: boolean;
}

/** Copies in the files that `imported` needs. */
async function storeFiles(
  { fileSystem, deviceInfo }: AppServices,
  { operation, backup, onProgress }: ImportJob,
  local: RecordSet,
  imported: RecordSet,
): Promise<StoredFiles> {
  const keepsLocalFiles = operation === 'MERGE';
  const photos = await planFileCopies(fileSystem, 'photos', {
    localRows: local.photos,
    importedRows: imported.photos,
    stagedPaths: backup.filePaths.photos,
    keepsLocalFiles,
    onProgress,
  });
  const checklists = await planFileCopies(fileSystem, 'checklistDocs', {
    localRows: local.checklistDocs,
    importedRows: imported.checklistDocs,
    stagedPaths: backup.filePaths.checklistDocs,
    keepsLocalFiles,
    onProgress,
  });

  const copies = [...photos.copies, ...checklists.copies];
  const requiredBytes = sumBy(copies, copy => copy.sizeBytes);
  await runWithFreeStorage(deviceInfo, requiredBytes, () =>
    processFiles('COPYING', copies, onProgress, async ({ stagedPath, targetPath }) => {
      // The staged file stays for a retry, and an interrupted copy never has the final name.
      const temporaryPath = `${backup.directory}/${createId()}`;
      await fileSystem.copyFile(stagedPath, temporaryPath);
      // Only an empty file can be at `targetPath`.
      await fileSystem.deletePath(targetPath);
      await fileSystem.moveFile(temporaryPath, targetPath);
    }),
  );
  return {
    records: { ...imported, photos: photos.rows, checklistDocs: checklists.rows },
    hasNewFile: copies.length > 0,
    hasLocalOnlyFile: photos.hasLocalOnlyFile || checklists.hasLocalOnlyFile,
  };
}

async function applyImport(
  services: AppServices,
  context: WriteContext,
  job: ImportJob,
): Promise<void> {
  const { operation, backup, onProgress } = job;
  const localData = await readLocalData(services, backup, context.transaction);
  const result = await job.getResult(localData);
  const { records, hasNewFile, hasLocalOnlyFile } = await storeFiles(
    services,
    job,
    localData.records,
    result.records,
  );

  onProgress({ step: 'SAVING' });
  const { exportedAt, filesSince } = backup.data;
  const isFullExport = operation === 'RESTORE' && filesSince === null && !hasLocalOnlyFile;
  await writeImport(
    context,
    operation,
    localData,
    { ...result, records },
    isFullExport ? exportedAt : null,
  );
  if (hasNewFile && !isFullExport) {
    // The last export lacks the new file, even if no row has changed.
    await updateBackupState(context.transaction, { lastChangeAt: context.now });
  }
}

/** Until the transaction commits, no row refers to a new file, and no old file is deleted. */
export async function runImport(services: AppServices, job: ImportJob): Promise<void> {
  job.onProgress({ step: 'COMPARING' });
  try {
    await services.storedFileMutex.runExclusive(() =>
      runWrite(services, context => applyImport(services, context, job)),
    );
  } finally {
    await deleteOrphanedFiles(services);
  }
}

/** `backup` must have been staged for a restore. */
export function restoreBackup(
  services: AppServices,
  backup: StagedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  return runImport(services, {
    operation: 'RESTORE',
    backup,
    getResult: localData => planRestore(localData, backup).result,
    onProgress,
  });
}

export async function undoImport(services: AppServices): Promise<void> {
  await revertImport(services.database, services.clock.getNow());
  await deleteOrphanedFiles(services);
}
