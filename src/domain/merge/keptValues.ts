import type { Craft, RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { getVesselKey } from '../craft/vessels';
import { buildRecordSet } from '../records/recordSets';
import { getFieldStamp, getStampKey, stampFields } from '../records/stamps';
import { getFields } from '../records/tables';
import { buildMovedBackUpdate, correctStatusUpdates } from './keptValueUpdates';
import type { MergeInput } from './mergeAnswers';
import type { MergedTables } from './mergedTables';

/** The fields of a gear entry that together give its stock by date. */
export const STOCK_FIELD_NAMES = ['quantity', 'addedStock', 'expiresAt', 'lots'];

/** Identifies the stock of a local gear entry as one value, which covers `STOCK_FIELD_NAMES`. */
export function getStockKey(entry: StampedRecord): string {
  return `gearEntries/${entry.id}/stock`;
}

/**
 * Identifies a value of a local row. Fields that share a stamp have one key, and so has the vessel
 * name of all craft of a vessel, because keeping it for only some would split the vessel.
 */
export function getValueKey(
  tableName: RecordTableName,
  row: StampedRecord,
  fieldName: string,
): string {
  return fieldName === 'vesselName'
    ? `vessels/${getVesselKey(row as Craft)}`
    : `${tableName}/${row.id}/${getStampKey(tableName, fieldName)}`;
}

/**
 * Returns the local records as if the user had just typed each kept value again. Its stamp is later
 * than the one in `tables`, the merge that would replace it, so it wins here and on other devices.
 */
export function restampKeptValues(
  { localData, keptValueKeys, now, timeZone }: MergeInput,
  tables: MergedTables,
): RecordSet {
  const keptKeys = new Set(keptValueKeys);
  const keptRowIds = new Set(keptValueKeys.map(key => key.split('/')[1]));
  const isKept = (tableName: RecordTableName, row: StampedRecord, fieldName: string): boolean =>
    keptKeys.has(getValueKey(tableName, row, fieldName)) ||
    (STOCK_FIELD_NAMES.includes(fieldName) && keptKeys.has(getStockKey(row)));

  function restampRow<Row extends StampedRecord>(tableName: RecordTableName, localRow: Row): Row {
    const mergedRow = tables[tableName].rowsById.get(localRow.id) ?? localRow;
    let row = localRow;
    for (const fieldName of Object.keys(getFields(tableName))) {
      if (isKept(tableName, localRow, fieldName)) {
        const winningStamps = stampFields(tableName, mergedRow, [fieldName], now);
        const stamp = getFieldStamp(tableName, winningStamps, fieldName);
        row = { ...row, ...stampFields(tableName, row, [fieldName], stamp) };
      }
    }
    return row;
  }

  const records = buildRecordSet(tableName =>
    localData.records[tableName].map(row =>
      tableName === 'craft' || keptRowIds.has(row.id) ? restampRow(tableName, row) : row,
    ),
  );
  const correctingUpdates = records.defects.flatMap(defect => [
    ...(isKept('defects', defect, 'status') ? correctStatusUpdates(defect, tables, timeZone) : []),
    ...(isKept('defects', defect, 'craftId')
      ? [buildMovedBackUpdate(defect, tables, timeZone)]
      : []),
  ]);
  return { ...records, defectUpdates: [...records.defectUpdates, ...correctingUpdates] };
}

/**
 * Returns `sameVesselKeys` with each vessel that the other device renamed whole and whose name the
 * user keeps, so that the craft which are new in the file get that name too.
 */
export function addKeptVesselKeys(
  { localData, incomingData, keptValueKeys, sameVesselKeys }: MergeInput,
  tables: MergedTables,
): Map<string, string> {
  const localKeys = new Set(localData.records.craft.map(getVesselKey));
  const incomingKeys = new Set(incomingData.records.craft.map(getVesselKey));
  const keptVesselKeys = tables.craft.matches
    .flatMap(({ row, localRows }) =>
      localRows
        .filter(localRow => keptValueKeys.includes(getValueKey('craft', localRow, 'vesselName')))
        .map(localRow => [getVesselKey(row), getVesselKey(localRow)] as const),
    )
    .filter(([newKey, keptKey]) => !localKeys.has(newKey) && !incomingKeys.has(keptKey));
  return new Map([...sameVesselKeys, ...keptVesselKeys]);
}
