import { insertRows } from '../../src/database/records/records';
import type { Database } from '../../src/database/schema';
import { RECORD_TABLE_NAMES } from '../../src/domain/records/tables';
import type { RecordSet } from '../../src/types/entities';

export async function insertRecordSet(
  database: Database,
  records: Partial<RecordSet>,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    for (const tableName of RECORD_TABLE_NAMES) {
      await insertRows(transaction, tableName, records[tableName] ?? []);
    }
  });
}
