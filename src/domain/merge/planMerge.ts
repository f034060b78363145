import type { BackupData, DeviceData } from '../backup/backupFormat';
import { buildRecordSet } from '../backup/recordSets';
import { getCraftNaturalKey } from '../craft';
import { mergeLastInspectionDates } from './lastInspectionDates';
import { mergeTable, remapParent, type MergedTables, type MergeInput } from './mergeTable';
import { getChecklistKey, getGearEntryKey, getNameKey, getScheduleKey } from './naturalKeys';
import { preserveRequiredQuantities } from './requiredQuantities';
import { summarizeMerge, type MergeSummary } from './summarizeMerge';

interface MergePlan {
  /** What the phone holds after the merge. */
  result: DeviceData;
  summary: MergeSummary;
}

/** Merges parent tables first, because a join changes the ids that their children refer to. */
function mergeTables(input: MergeInput): MergedTables {
  const craft = mergeTable(input, 'craft', { getNaturalKey: getCraftNaturalKey });
  const departments = mergeTable(input, 'departments', { getNaturalKey: getNameKey });
  const gearItems = mergeTable(input, 'gearItems', { getNaturalKey: getNameKey });
  const defects = mergeTable(input, 'defects', {
    remapRow: defect => {
      // A defect outlives its department.
      const departmentId = departments.mergedIds.get(defect.departmentId ?? '') ?? null;
      return remapParent({ ...defect, departmentId }, 'craftId', craft);
    },
  });
  return {
    craft,
    departments,
    gearItems,
    defects,
    photos: mergeTable(input, 'photos', {
      remapRow: photo => remapParent(photo, 'defectId', defects),
    }),
    gearEntries: mergeTable(input, 'gearEntries', {
      remapRow: entry => remapParent(remapParent(entry, 'craftId', craft), 'gearItemId', gearItems),
      getNaturalKey: getGearEntryKey,
    }),
    inspectionRecords: mergeTable(input, 'inspectionRecords', {
      remapRow: record => remapParent(record, 'craftId', craft),
    }),
    inspectionSchedules: mergeTable(input, 'inspectionSchedules', {
      remapRow: schedule => remapParent(schedule, 'craftId', craft),
      getNaturalKey: getScheduleKey,
    }),
    checklistDocs: mergeTable(input, 'checklistDocs', { getNaturalKey: getChecklistKey }),
  };
}

/**
 * Merges a backup into this phone's data by the rules in docs/backup-format.md. It ignores the
 * settings and the `deletedIds` of `incomingData`. Records deleted on this phone are left out,
 * except those whose id is in `undeletedIds`.
 */
export function planMerge(
  localData: DeviceData,
  incomingData: BackupData,
  undeletedIds: readonly string[],
): MergePlan {
  const input = { localData, incomingData, undeletedIds: new Set(undeletedIds) };
  const tables = mergeTables(input);
  const records = {
    ...buildRecordSet(tableName => tables[tableName].matches.map(({ row }) => row)),
    craft: mergeLastInspectionDates(input, tables),
    gearEntries: preserveRequiredQuantities(input, tables),
  };
  const deletedIds = localData.deletedIds.filter(
    ({ tableName, id }) => !tables[tableName].mergedIds.has(id),
  );
  return {
    result: { records, deletedIds, settings: localData.settings },
    summary: summarizeMerge(input, tables, records),
  };
}
