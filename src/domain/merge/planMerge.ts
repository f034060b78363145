import { uniqBy } from 'es-toolkit';
import type { DeletedId, RecordTableName } from '../../types/entities';
import { buildRecordSet, listRowIds, type DeviceData } from '../records/recordSets';
import { EPOCH } from '../records/stamps';
import { RECORD_TABLE_NAMES, TABLES } from '../records/tables';
import { addKeptVesselKeys, restampKeptValues } from './keptValues';
import { NO_ANSWERS, type MergeInput } from './mergeAnswers';
import type { MergedTables } from './mergedTables';
import { mergeTables } from './mergeTable';
import { summarizeMerge, type MergeSummary } from './summarizeMerge';

/** Without `now`, an answer's edit is stamped 1 ms after the value that it replaces. */
export type MergeOptions = Partial<Omit<MergeInput, 'localData' | 'incomingData'>>;

export interface MergePlan {
  /** What the device holds after the merge. */
  result: DeviceData;
  summary: MergeSummary;
}

/** An excluded record counts as deleted here, under every id that either device has for it. */
function listExcludedIds<Table extends RecordTableName>(
  tableName: Table,
  tables: MergedTables,
): DeletedId[] {
  return tables[tableName].excludedRows.flatMap(row => {
    const naturalKey = TABLES[tableName].getNaturalKey?.(row) ?? null;
    return listRowIds(row).map(id => ({ id, tableName, naturalKey }));
  });
}

function buildResult({ localData }: MergeInput, tables: MergedTables): DeviceData {
  const deletedIds = [
    ...localData.deletedIds.filter(({ tableName, id }) => !tables[tableName].rowsById.has(id)),
    ...RECORD_TABLE_NAMES.flatMap(tableName => listExcludedIds(tableName, tables)),
  ];
  return {
    ...localData,
    records: buildRecordSet(tableName => tables[tableName].matches.map(({ row }) => row)),
    deletedIds: uniqBy(deletedIds, ({ tableName, id }) => `${tableName}/${id}`),
  };
}

/** Fills in the absent options, and applies "Keep mine" as edits to the local records. */
async function prepareInput(
  localData: DeviceData,
  incomingData: DeviceData,
  options: MergeOptions,
): Promise<MergeInput> {
  const input = { ...NO_ANSWERS, now: EPOCH, timeZone: 'UTC', ...options, localData, incomingData };
  if (input.keptValueKeys.length === 0) {
    return input;
  }
  const { tables } = await mergeTables(input);
  return {
    ...input,
    localData: { ...localData, records: restampKeptValues(input, tables) },
    sameVesselKeys: addKeptVesselKeys(input, tables),
  };
}

/**
 * Merges a backup into this device's data by the rules in docs/backup-format.md. It changes neither
 * argument, and yields to the event loop as it goes.
 */
export async function planMerge(
  localData: DeviceData,
  incomingData: DeviceData,
  options: MergeOptions = {},
): Promise<MergePlan> {
  const input = await prepareInput(localData, incomingData, options);
  const merged = await mergeTables(input);
  const result = buildResult(input, merged.tables);
  return { result, summary: await summarizeMerge(input, merged, result.records) };
}
