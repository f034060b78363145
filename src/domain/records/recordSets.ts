import { isEqual } from 'es-toolkit';
import type {
  AliasedRecord,
  DeletedId,
  RecordSet,
  RecordTableName,
  RecordTables,
  Settings,
  StampedRecord,
} from '../../types/entities';
import { indexById, listIds } from '../../utils/collections';
import { mapTables } from './tables';

/** The writes that turn one record set into another. */
export interface RecordChanges {
  /** The rows that are new or differ. */
  changedRows: RecordSet;
  removedIds: Record<RecordTableName, string[]>;
}

export function buildRecordSet(
  getRows: <Table extends RecordTableName>(tableName: Table) => RecordTables[Table][],
): RecordSet {
  return mapTables(getRows) as RecordSet;
}

/** Returns the id of `row` and its aliases. */
export function listRowIds(row: StampedRecord | AliasedRecord): string[] {
  return 'aliasIds' in row ? [row.id, ...row.aliasIds] : [row.id];
}

export function diffRecordSets(current: RecordSet, target: RecordSet): RecordChanges {
  return {
    changedRows: buildRecordSet(tableName => {
      const currentRowsById = indexById<StampedRecord>(current[tableName]);
      return target[tableName].filter(row => !isEqual(row, currentRowsById.get(row.id)));
    }),
    removedIds: mapTables(tableName => {
      const targetIds = new Set(listIds(target[tableName]));
      return listIds(current[tableName]).filter(id => !targetIds.has(id));
    }),
  };
}

/** The settings that a restore replaces. */
export type RestorableSettings = Omit<Settings, 'deviceId' | 'disclaimerAccepted'>;

/** Everything on a device that a backup holds and an import can replace. */
export interface DeviceData {
  records: RecordSet;
  deletedIds: DeletedId[];
  settings: RestorableSettings;
}
