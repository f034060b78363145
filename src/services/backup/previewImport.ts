import { partition } from 'es-toolkit';
import { listReviewedDeletionIds } from '../../database/merge/reviewedDeletionRepository';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import type { RecordLabel } from '../../domain/merge/recordLabels';
import type { DeletionSummary } from '../../domain/merge/summarizeDeletions';
import type { MergeSummary } from '../../domain/merge/summarizeMerge';
import { findFutureStamp, getLatestValidStamp } from '../../domain/records/futureStamps';
import type { Instant } from '../../types/entities';
import type { AppServices } from '../appServices';
import { planBackupMerge, type BackupAnswers } from '../merge/planBackupMerge';
import { readLocalData } from './localData';

/** Its lists of deletions hold only those that no earlier review has asked about. */
export interface MergePreview extends MergeSummary {
  /** The records in the file that the user left out of an earlier merge. */
  earlierDeletions: RecordLabel[];
  /** An instant in the file or on this device that is over a day ahead of the clock, or null. */
  futureStamp: Instant | null;
  hasChanges: boolean;
}

function separateReviewedDeletions(
  { deletedCraft, deletedRecords, remoteDeletions }: DeletionSummary,
  reviewedIds: ReadonlySet<string>,
): Pick<MergePreview, 'deletedCraft' | 'deletedRecords' | 'remoteDeletions' | 'earlierDeletions'> {
  const [earlierCraft, newCraft] = partition(deletedCraft, ({ craft }) =>
    reviewedIds.has(craft.id),
  );
  const [earlierRecords, newRecords] = partition(deletedRecords, ({ id }) => reviewedIds.has(id));
  const craftLabels = earlierCraft.map(({ craft: { id } }): RecordLabel => ({
    tableName: 'craft',
    id,
    craftId: id,
  }));
  return {
    deletedCraft: newCraft,
    deletedRecords: newRecords,
    remoteDeletions: remoteDeletions.filter(({ id }) => !reviewedIds.has(id)),
    earlierDeletions: [...craftLabels, ...earlierRecords],
  };
}

export async function previewMerge(
  services: AppServices,
  backup: StagedBackup,
  answers: Partial<BackupAnswers>,
): Promise<MergePreview> {
  const { database, clock } = services;
  const now = clock.getNow();
  const { records, exportedAt } = backup.data;
  const localData = await readLocalData(services, backup);
  const { summary } = await planBackupMerge(clock, localData, backup, answers);
  const reviewedIds = new Set(await listReviewedDeletionIds(database));
  const localFutureStamp = await findFutureStamp(localData.records, now);
  const incomingFutureStamp =
    exportedAt > getLatestValidStamp(now) ? exportedAt : await findFutureStamp(records, now);
  return {
    ...summary,
    ...separateReviewedDeletions(summary, reviewedIds),
    futureStamp: incomingFutureStamp ?? localFutureStamp,
    hasChanges:
      summary.counts.length > 0 ||
      summary.joinedRecords.length > 0 ||
      backup.recoveredFileCount > 0 ||
      localFutureStamp !== null,
  };
}
