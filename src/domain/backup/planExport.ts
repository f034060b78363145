import type { Instant, RecordSet, Settings } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { toFileNameSegment } from '../fileNames';
import { toLocalDateTime } from '../localTime';
import { listVesselNames } from '../vessels';
import { SCHEMA_VERSION, type DeviceData } from './backupFormat';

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
  const isSelected = (row: { craftId: string }): boolean => craftIds.has(row.craftId);
  const defects = records.defects.filter(isSelected);
  const defectIds = new Set(listIds(defects));
  const gearEntries = records.gearEntries.filter(isSelected);
  const gearItemIds = new Set(gearEntries.map(entry => entry.gearItemId));
  return {
    craft: records.craft.filter(craft => craftIds.has(craft.id)),
    departments: records.departments,
    defects,
    photos: records.photos.filter(photo => defectIds.has(photo.defectId)),
    gearItems: records.gearItems.filter(item => gearItemIds.has(item.id)),
    gearEntries,
    inspectionRecords: records.inspectionRecords.filter(isSelected),
    inspectionSchedules: records.inspectionSchedules.filter(isSelected),
    checklistDocs: records.checklistDocs,
  };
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
      deletedIds,
      settings,
    }),
    records,
    isPartial,
  };
}
