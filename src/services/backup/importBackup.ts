import { sumBy } from 'es-toolkit';
import { revertImport, writeImport } from '../../database/backup/backupImportRepository';
import { readDeviceData } from '../../database/backup/backupRecords';
import { runWrite } from '../../database/records/runWrite';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import { planRestore } from '../../domain/backup/planRestore';
import type { DeviceData } from '../../domain/records/recordSets';
import type { ImportOperation, RecordSet } from '../../types/entities';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';
import { runWithFreeStorage } from '../storage/freeStorage';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';
import { copyWithProgress, type ProgressListener } from './backupProgress';
import { planFileCopies } from './planFileCopies';

interface ImportJob {
  operation: ImportOperation;
  backup: StagedBackup;
  getResult(localData: DeviceData): DeviceData | Promise<DeviceData>;
  onProgress: ProgressListener;
}

/** Copies in the files that `imported` needs, and returns it with the stored file names. */
async function storeFiles(
  { fileSystem, deviceInfo }: AppServices,
  { operation, backup, onProgress }: ImportJob,
  local: RecordSet,
  imported: RecordSet,
): Promise<RecordSet> {
  const keepsLocalFiles = operation === 'MERGE';
  const photos = await planFileCopies(fileSystem, 'photos', {
    localRows: local.photos,
    importedRows: imported.photos,
    stagedPaths: backup.filePaths.photos,
    keepsLocalFiles,
  });
  const checklists = await planFileCopies(fileSystem, 'checklistDocs', {
    localRows: local.checklistDocs,
    importedRows: imported.checklistDocs,
    stagedPaths: backup.filePaths.checklistDocs,
    keepsLocalFiles,
  });

  const copies = [...photos.copies, ...checklists.copies];
  const requiredBytes = sumBy(copies, copy => copy.sizeBytes);
  await runWithFreeStorage(deviceInfo, requiredBytes, () =>
    copyWithProgress(copies, onProgress, async ({ stagedPath, targetPath }) => {
      // The staged file stays for a retry, and an interrupted copy never has the final name.
      const temporaryPath = `${backup.directory}/${createId()}`;
      await fileSystem.copyFile(stagedPath, temporaryPath);
      await fileSystem.moveFile(temporaryPath, targetPath);
    }),
  );
  return { ...imported, photos: photos.rows, checklistDocs: checklists.rows };
}

/** Until the transaction commits, no row refers to a new file, and no old file is deleted. */
export async function runImport(services: AppServices, job: ImportJob): Promise<void> {
  job.onProgress({ step: 'COMPARING' });
  try {
    await services.storedFileMutex.runExclusive(() =>
      runWrite(services, async context => {
        const localData = await readDeviceData(context.transaction);
        const result = await job.getResult(localData);
        const records = await storeFiles(services, job, localData.records, result.records);
        job.onProgress({ step: 'SAVING' });
        await writeImport(context, job.operation, localData, { ...result, records });
      }),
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
