import type { RecordSet, RecordTableName } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { listRowIds, type DeviceData } from '../records/recordSets';
import { listForeignKeys, RECORD_TABLE_NAMES, TABLES } from '../records/tables';
import { createInvalidBackupError } from './backupFormat';

function assertUnique(keys: readonly string[], location: string): void {
  if (new Set(keys).size < keys.length) {
    throw createInvalidBackupError('DUPLICATE_RECORD', { location });
  }
}

function assertUniqueKeys<Table extends RecordTableName>(
  records: RecordSet,
  tableName: Table,
): void {
  const { uniqueFieldNames, getNaturalKey } = TABLES[tableName];
  assertUnique(records[tableName].flatMap(listRowIds), tableName);
  if (uniqueFieldNames && getNaturalKey) {
    assertUnique(records[tableName].map(getNaturalKey), tableName);
  }
}

function assertParentsExist(records: RecordSet, tableName: RecordTableName): void {
  for (const { fieldName, tableName: parentTableName } of listForeignKeys(tableName)) {
    const parentIds = new Set([null, ...listIds(records[parentTableName])]);
    const index = records[tableName].findIndex(row => !parentIds.has(Reflect.get(row, fieldName)));
    if (index !== -1) {
      const location = `${tableName}.${index}.${fieldName}`;
      throw createInvalidBackupError('MISSING_PARENT', { location });
    }
  }
}

/** Rejects with BACKUP_INVALID unless the rows satisfy the database's unique and foreign keys. */
export async function assertIntegrity({ records, deletedIds }: DeviceData): Promise<void> {
  const yieldToEventLoop = createYielder();
  for (const tableName of RECORD_TABLE_NAMES) {
    assertUniqueKeys(records, tableName);
    await yieldToEventLoop();
    assertParentsExist(records, tableName);
    await yieldToEventLoop();
  }
  assertUnique(
    deletedIds.map(({ tableName, id }) => `${tableName}/${id}`),
    'deletedIds',
  );
}
