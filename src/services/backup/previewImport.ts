import { readDeviceData } from '../../database/backup/backupRecords';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import { planRestore, type RestoreSummary } from '../../domain/backup/planRestore';
import { planMerge } from '../../domain/merge/planMerge';
import type { MergeSummary } from '../../domain/merge/summarizeMerge';
import { DAY_MS } from '../../domain/time/dates';
import type { AppServices } from '../appServices';

export interface MergePreview extends MergeSummary {
  /** True if the backup is dated more than a day ahead of this device's clock. */
  isDatedAhead: boolean;
  hasChanges: boolean;
}

export async function previewMerge(
  { database, clock }: AppServices,
  backup: StagedBackup,
  undeletedIds: readonly string[],
): Promise<MergePreview> {
  const { summary } = await planMerge(await readDeviceData(database), backup.data, {
    undeletedIds,
  });
  return {
    ...summary,
    isDatedAhead: Date.parse(backup.data.exportedAt) - Date.parse(clock.getNow()) > DAY_MS,
    hasChanges:
      summary.counts.length > 0 ||
      summary.joinedRecords.length > 0 ||
      backup.recoveredFileCount > 0,
  };
}

export async function previewRestore(
  { database }: AppServices,
  backup: StagedBackup,
): Promise<RestoreSummary> {
  return planRestore(await readDeviceData(database), backup).summary;
}
