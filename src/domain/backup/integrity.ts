import { RECORD_TABLE_NAMES, type RecordSet, type RecordTableName } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { getGearEntryKey, getScheduleKey } from '../merge/naturalKeys';
import { createInvalidBackupError, type DeviceData } from './backupFormat';
import { listRowIds } from './recordSets';

/** The table that each foreign key field refers to. */
const PARENT_TABLE_NAMES: Record<string, RecordTableName> = {
  craftId: 'craft',
  departmentId: 'departments',
  defectId: 'defects',
  gearItemId: 'gearItems',
};

function assertUnique(keys: readonly string[], location: string): void {
  if (new Set(keys).size < keys.length) {
    throw createInvalidBackupError('DUPLICATE_RECORD', { location });
  }
}

function assertParentsExist(records: RecordSet): void {
  for (const [fieldName, parentTableName] of Object.entries(PARENT_TABLE_NAMES)) {
    const parentIds = new Set(listIds(records[parentTableName]));
    for (const tableName of RECORD_TABLE_NAMES) {
      const index = records[tableName].findIndex(row => {
        const parentId: unknown = Reflect.get(row, fieldName);
        return typeof parentId === 'string' && !parentIds.has(parentId);
      });
      if (index !== -1) {
        const location = `${tableName}.${index}.${fieldName}`;
        throw createInvalidBackupError('MISSING_PARENT', { location });
      }
    }
  }
}

/** Throws BACKUP_INVALID unless the rows satisfy the database's unique and foreign keys. */
export function assertIntegrity({ records, deletedIds }: DeviceData): void {
  for (const tableName of RECORD_TABLE_NAMES) {
    assertUnique(records[tableName].flatMap(listRowIds), tableName);
  }
  assertUnique(records.gearEntries.map(getGearEntryKey), 'gearEntries');
  assertUnique(records.inspectionSchedules.map(getScheduleKey), 'inspectionSchedules');
  assertUnique(
    deletedIds.map(({ tableName, id }) => `${tableName}/${id}`),
    'deletedIds',
  );
  assertParentsExist(records);
}
