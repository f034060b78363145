import type { Instant, RecordSet, Settings } from '../../types/entities';
import { groupByCraftId, listIds } from '../../utils/collections';
import { listVesselNames } from '../craft/vessels';
import { getLastInspectionDate } from '../inspections/dueInspections';
import type { DeviceData } from '../records/recordSets';
import { listForeignKeys, RECORD_TABLE_NAMES } from '../records/tables';
import { toFileNameSegment } from '../text/fileNames';
import { toLocalDateTime } from '../time/localTime';
import { SCHEMA_VERSION } from './backupFormat';

interface ExportContext {
  /** Null exports every craft. */
  craftIds: readonly string[] | null;
  deviceName: string;
  exportedAt: Instant;
  timeZone: string;
}

export interface ExportPlan {
  archiveName: string;
  /** The text of `data.json`. */
  dataJson: string;
  records: RecordSet;
  isPartial: boolean;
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
function addLastInspectionDates({ craft, inspectionRecords }: RecordSet): object[] {
  const recordsByCraftId = groupByCraftId(inspectionRecords);
  return craft.map(row => ({
    ...row,
    lastInspectionAt: getLastInspectionDate(recordsByCraftId.get(row.id) ?? [], 'ROUTINE'),
  }));
}

export function planExport(
  { records: allRecords, deletedIds, settings }: DeviceData & { settings: Settings },
  { craftIds, deviceName, exportedAt, timeZone }: ExportContext,
): ExportPlan {
  const selectedIds = new Set(craftIds ?? listIds(allRecords.craft));
  const isPartial = allRecords.craft.some(craft => !selectedIds.has(craft.id));
  const records = isPartial ? selectCraftRecords(allRecords, selectedIds) : allRecords;

  const vesselName = listVesselNames(records.craft).join(' ') || settings.defaultVessel;
  const timestamp = toLocalDateTime(exportedAt, timeZone).replace(/[-:]/g, '').replace('T', '-');
  return {
    archiveName: `lbreport-${toFileNameSegment(vesselName)}-${timestamp}.zip`,
    dataJson: JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      exportedAt,
      deviceId: settings.deviceId,
      deviceName,
      isPartial,
      ...records,
      craft: addLastInspectionDates(records),
      deletedIds,
      settings,
    }),
    records,
    isPartial,
  };
}
