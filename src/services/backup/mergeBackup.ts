import { saveReviewedDeletions } from '../../database/merge/reviewedDeletionRepository';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import type { DeletionSummary } from '../../domain/merge/summarizeDeletions';
import { listIds } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { planBackupMerge, type BackupAnswers } from '../merge/planBackupMerge';
import type { ProgressListener } from './backupProgress';
import { runImport } from './importBackup';

/** Stops later reviews from asking about the deletions of `summary` again. */
export function markDeletionsReviewed(
  { database, clock }: AppServices,
  { excludedIds, remoteDeletions }: DeletionSummary,
  undeletedIds: readonly string[],
): Promise<void> {
  const reviewedIds = [...excludedIds, ...listIds(remoteDeletions)];
  return saveReviewedDeletions(database, { reviewedIds, undeletedIds }, clock.getNow());
}

export async function mergeBackup(
  services: AppServices,
  backup: StagedBackup,
  answers: Partial<BackupAnswers>,
  onProgress: ProgressListener,
): Promise<void> {
  let summary: DeletionSummary | undefined;
  await runImport(services, {
    operation: 'MERGE',
    backup,
    getResult: async localData => {
      const plan = await planBackupMerge(services.clock, localData, backup, answers);
      summary = plan.summary;
      return plan.result;
    },
    onProgress,
  });
  if (summary) {
    // The merge has committed. If this write fails, the next review only asks again.
    await markDeletionsReviewed(services, summary, answers.undeletedIds ?? []).catch(error =>
      services.logger.logError('markDeletionsReviewed', error),
    );
  }
}
