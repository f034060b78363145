import type { Craft, RecordTableName } from '../../types/entities';
import { matchRows } from '../merge/matchRows';
import type { DeviceData } from '../records/recordSets';
import { mapTables } from '../records/tables';
import type { StagedBackup } from './backupFormat';

export interface RestoreSummary {
  localCounts: Record<RecordTableName, number>;
  incomingCounts: Record<RecordTableName, number>;
  /** The craft on this device that the file does not hold. */
  localOnlyCraft: Craft[];
  localCraft: Craft[];
  keepsLocalChecklists: boolean;
}

function countRecords({ records }: DeviceData): Record<RecordTableName, number> {
  return {
    ...mapTables(tableName => records[tableName].length),
    inspectionRecords: records.inspectionRecords.filter(record => !record.isVoided).length,
  };
}

export function planRestore(
  localData: DeviceData,
  { data: incomingData, filePaths, skippedChecklistCount }: StagedBackup,
): { result: DeviceData; summary: RestoreSummary } {
  const local = localData.records;
  const { records: incoming, deletedIds, settings } = incomingData;

  const hasEveryPdf =
    skippedChecklistCount === 0 &&
    incoming.checklistDocs.length > 0 &&
    incoming.checklistDocs.every(({ id }) => filePaths.checklistDocs.has(id));
  // On a device without craft a restore needs no typed confirmation, so it must remove nothing.
  const keepsLocalChecklists =
    local.checklistDocs.length > 0 && (!hasEveryPdf || local.craft.length === 0);
  const checklistDocs = keepsLocalChecklists
    ? matchRows('checklistDocs', local.checklistDocs, incoming.checklistDocs).map(({ row }) => row)
    : incoming.checklistDocs;

  return {
    result: { records: { ...incoming, checklistDocs }, deletedIds, settings },
    summary: {
      localCounts: countRecords(localData),
      incomingCounts: countRecords(incomingData),
      localOnlyCraft: matchRows('craft', local.craft, incoming.craft)
        .filter(match => match.incomingRows.length === 0)
        .flatMap(match => match.localRows),
      localCraft: local.craft,
      keepsLocalChecklists,
    },
  };
}
