import type { StagedBackup } from '../../domain/backup/backupFormat';
import { planRestore, type RestoreSummary } from '../../domain/backup/planRestore';
import { correctBackupStamps, findFutureStamp } from '../../domain/records/futureStamps';
import type { Instant } from '../../types/entities';
import type { AppServices } from '../appServices';
import type { ProgressListener } from './backupProgress';
import { restoreBackup } from './importBackup';
import { readLocalData } from './localData';

export interface RestorePreview extends RestoreSummary {
  /** The latest time in the backup if it is over a day ahead of this device's clock. */
  futureStamp: Instant | null;
}

export async function previewRestore(
  services: AppServices,
  backup: StagedBackup,
): Promise<RestorePreview> {
  const { summary } = planRestore(await readLocalData(services, backup), backup);
  const futureStamp = await findFutureStamp(backup.data.records, services.clock.getNow());
  return { ...summary, futureStamp };
}

/** `correctsStamps` is true once the user has confirmed this device's date. */
export async function restoreReviewedBackup(
  services: AppServices,
  backup: StagedBackup,
  correctsStamps: boolean,
  onProgress: ProgressListener,
): Promise<void> {
  onProgress({ step: 'COMPARING' });
  const restoredBackup = correctsStamps
    ? { ...backup, data: await correctBackupStamps(backup.data, services.clock.getNow()) }
    : backup;
  await restoreBackup(services, restoredBackup, onProgress);
}

/** Restores `backup` unless its review has a warning or a question. Returns whether it did. */
export async function restoreWithoutReview(
  services: AppServices,
  backup: StagedBackup,
  onProgress: ProgressListener,
): Promise<boolean> {
  onProgress({ step: 'COMPARING' });
  const { localCraft, futureStamp } = await previewRestore(services, backup);
  const missingFileCount = backup.missingPhotoCount + backup.skippedChecklistCount;
  if (localCraft.length > 0 || futureStamp || backup.data.isPartial || missingFileCount > 0) {
    return false;
  }
  await restoreBackup(services, backup, onProgress);
  return true;
}
