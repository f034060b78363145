import { buildRecordSet, type DeviceData } from '../records/recordSets';
import { NO_ANSWERS, type MergeAnswers } from './mergeAnswers';
import { mergeTables } from './mergeTable';
import { summarizeMerge, type MergeSummary } from './summarizeMerge';

interface MergePlan {
  /** What the device holds after the merge. */
  result: DeviceData;
  summary: MergeSummary;
}

/**
 * Merges a backup into this device's data by the rules in docs/backup-format.md. It ignores the
 * settings and the `deletedIds` of `incomingData`. Records deleted on this device are left out,
 * except those whose id is in `undeletedIds`.
 */
export async function planMerge(
  localData: DeviceData,
  incomingData: DeviceData,
  answers: Partial<MergeAnswers> = {},
): Promise<MergePlan> {
  const { undeletedIds } = { ...NO_ANSWERS, ...answers };
  const input = { localData, incomingData, undeletedIds: new Set(undeletedIds) };
  const tables = mergeTables(input);
  const records = buildRecordSet(tableName => tables[tableName].matches.map(({ row }) => row));
  const deletedIds = localData.deletedIds.filter(
    ({ tableName, id }) => !tables[tableName].mergedIds.has(id),
  );
  return {
    result: { records, deletedIds, settings: localData.settings },
    summary: summarizeMerge(input, tables, records),
  };
}
