import { upgradeFormat1, type Format1Tables } from '../../domain/backup/upgradeFormat1';
import { toUntypedDatabase, upsertRows } from '../records/records';
import type { Database } from '../schema';
import { executeStatements } from './executeStatements';

const ADDITIONS = [
  'ALTER TABLE gearEntries ADD COLUMN requiredQty INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE gearEntries ADD COLUMN countedAt TEXT',
];

const REMOVALS = [
  'ALTER TABLE craft DROP COLUMN lastInspectionAt',
  'ALTER TABLE gearEntries DROP COLUMN requiredQtyOverride',
];

export async function migrateToFormat2(transaction: Database): Promise<void> {
  const readRows = (tableName: keyof Format1Tables): Promise<unknown[]> =>
    toUntypedDatabase(transaction).selectFrom<string>(tableName).selectAll().execute();

  await executeStatements(transaction, ADDITIONS);
  const tables = upgradeFormat1({
    craft: await readRows('craft'),
    gearItems: await readRows('gearItems'),
    gearEntries: await readRows('gearEntries'),
    inspectionRecords: await readRows('inspectionRecords'),
  } as Format1Tables);
  await executeStatements(transaction, REMOVALS);
  for (const tableName of ['gearItems', 'gearEntries', 'inspectionRecords'] as const) {
    await upsertRows(transaction, tableName, tables[tableName]);
  }
}
