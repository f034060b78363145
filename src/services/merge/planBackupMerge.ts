import { isEqual } from 'es-toolkit';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import { NO_ANSWERS, type MergeAnswers } from '../../domain/merge/mergeAnswers';
import { planMerge, type MergePlan } from '../../domain/merge/planMerge';
import { correctBackupStamps, correctFutureStamps } from '../../domain/records/futureStamps';
import type { DeviceData } from '../../domain/records/recordSets';
import type { Clock } from '../../types/platform';

export interface BackupAnswers extends MergeAnswers {
  /** True if the user confirmed today's date, which allows correcting the stamps that lie ahead. */
  isDateConfirmed: boolean;
}

interface CachedPlan {
  localData: DeviceData;
  answers: BackupAnswers;
  plan: Promise<MergePlan>;
}

/** The latest plan for each staged backup, so that Apply reuses the plan of the review. */
const cachedPlans = new WeakMap<StagedBackup, CachedPlan>();

async function createPlan(
  clock: Clock,
  localData: DeviceData,
  backup: StagedBackup,
  { isDateConfirmed, ...answers }: BackupAnswers,
): Promise<MergePlan> {
  const now = clock.getNow();
  const options = { ...answers, now, timeZone: clock.getTimeZone() };
  if (!isDateConfirmed) {
    return planMerge(localData, backup.data, options);
  }
  // A local stamp that stayed ahead would win against every corrected stamp of the file.
  const records = await correctFutureStamps(localData.records, now);
  return planMerge({ ...localData, records }, await correctBackupStamps(backup.data, now), options);
}

/** Plans again only if `localData` is another object or an answer differs. */
export function planBackupMerge(
  clock: Clock,
  localData: DeviceData,
  backup: StagedBackup,
  givenAnswers: Partial<BackupAnswers>,
): Promise<MergePlan> {
  const answers = { ...NO_ANSWERS, isDateConfirmed: false, ...givenAnswers };
  const cached = cachedPlans.get(backup);
  if (cached?.localData === localData && isEqual(cached.answers, answers)) {
    return cached.plan;
  }
  const plan = createPlan(clock, localData, backup, answers);
  cachedPlans.set(backup, { localData, answers, plan });
  return plan;
}
