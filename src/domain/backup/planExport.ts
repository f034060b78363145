import type { Craft, Instant, RecordSet, Settings } from '../../types/entities';
import { groupByCraftId, listIds } from '../../utils/collections';
import { getLastInspectionDate } from '../inspections/dueInspections';
import type { DeviceData } from '../records/recordSets';
import { listForeignKeys, RECORD_TABLE_NAMES } from '../records/tables';
import { getArchiveName } from './archiveName';
import { SCHEMA_VERSION, type BackupData } from './backupFormat';
import { getFilesSince, type FileScope } from './fileScope';

interface ExportContext {
  /** Null exports every craft. */
  craftIds: readonly string[] | null;
  fileScope: FileScope;
  deviceName: string;
  exportedAt: Instant;
  timeZone: string;
}

export interface ExportPlan {
  archiveName: string;
  /** The keys of `data.json` other than the tables. */
  header: Omit<BackupData, 'records'> & { schemaVersion: number; deviceId: string };
  records: RecordSet;
}

/** Returns the craft in `craftIds` with their records and gear items, and all shared tables. */
function selectCraftRecords(records: RecordSet, craftIds: ReadonlySet<string>): RecordSet {
  const selected = { ...records, craft: records.craft.filter(({ id }) => craftIds.has(id)) };
  for (const tableName of RECORD_TABLE_NAMES) {
    const ownerKeys = listForeignKeys(tableName).filter(key => key.onDelete === 'CASCADE');
    for (const { fieldName, tableName: parentTableName } of ownerKeys) {
      const parentIds = new Set(listIds(selected[parentTableName]));
      const rows = selected[tableName].filter(row => parentIds.has(Reflect.get(row, fieldName)));
      Object.assign(selected, { [tableName]: rows });
    }
  }
  const gearItemIds = new Set(selected.gearEntries.map(entry => entry.gearItemId));
  return { ...selected, gearItems: records.gearItems.filter(({ id }) => gearItemIds.has(id)) };
}

/** The specification's format has `lastInspectionAt`. An import computes it and does not read it. */
function addLastInspectionDates({ craft, inspectionRecords }: RecordSet): Craft[] {
  const recordsByCraftId = groupByCraftId(inspectionRecords);
  return craft.map(row => ({
    ...row,
    lastInspectionAt: getLastInspectionDate(recordsByCraftId.get(row.id) ?? [], 'ROUTINE'),
  }));
}

export function planExport(
  { records: allRecords, deletedIds, settings }: DeviceData & { settings: Settings },
  { craftIds, fileScope, deviceName, exportedAt, timeZone }: ExportContext,
): ExportPlan {
  const selectedIds = new Set(craftIds ?? listIds(allRecords.craft));
  const omittedCraft = allRecords.craft.filter(craft => !selectedIds.has(craft.id));
  const isPartial = omittedCraft.length > 0;
  const records = isPartial ? selectCraftRecords(allRecords, selectedIds) : allRecords;
  const filesSince = getFilesSince(fileScope, exportedAt);
  const { deviceId, defaultVessel } = settings;
  return {
    archiveName: getArchiveName({
      exportedCraft: records.craft,
      omittedCraft,
      defaultVessel,
      filesSince,
      exportedAt,
      timeZone,
    }),
    header: {
      schemaVersion: SCHEMA_VERSION,
      exportedAt,
      deviceId,
      deviceName,
      isPartial,
      filesSince,
      deletedIds,
      settings,
    },
    records: { ...records, craft: addLastInspectionDates(records) },
  };
}
