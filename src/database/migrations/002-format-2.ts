import { upgradeFormat1, type Format1Tables } from '../../domain/backup/upgradeFormat1';
import { toUntypedDatabase, upsertRows } from '../records/records';
import type { Database } from '../schema';
import { executeStatements } from './executeStatements';

const STAMPED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt TEXT NOT NULL,
  fieldUpdatedAt TEXT NOT NULL`;

const ADDITIONS = [
  'ALTER TABLE gearEntries ADD COLUMN requiredQty INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE gearEntries ADD COLUMN countedAt TEXT',
  `ALTER TABLE gearEntries ADD COLUMN countedLots TEXT NOT NULL DEFAULT '[]'`,
  'ALTER TABLE gearEntries ADD COLUMN addedStock TEXT',
  `ALTER TABLE gearEntries ADD COLUMN lots TEXT NOT NULL DEFAULT '[]'`,
  'ALTER TABLE gearItems ADD COLUMN starterKey TEXT',

  `CREATE TABLE checkItems (${STAMPED_COLUMNS},
    aliasIds TEXT NOT NULL DEFAULT '[]',
    name TEXT NOT NULL,
    inspectionKind TEXT NOT NULL,
    craftTypes TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    isEnabled INTEGER NOT NULL
  ) STRICT`,
  `ALTER TABLE inspectionRecords ADD COLUMN checkResults TEXT NOT NULL DEFAULT '[]'`,
  'ALTER TABLE inspectionRecords ADD COLUMN engineRunMinutes INTEGER',
  'CREATE TABLE roundDrafts (id TEXT PRIMARY KEY NOT NULL, contentJson TEXT NOT NULL) STRICT',

  'ALTER TABLE defects ADD COLUMN dueAt TEXT',
  'ALTER TABLE defects ADD COLUMN checkItemId TEXT REFERENCES checkItems (id) ON DELETE SET NULL',
  `ALTER TABLE defects ADD COLUMN notesAncestorStamps TEXT NOT NULL DEFAULT '[]'`,
  'CREATE INDEX defectsByCheck ON defects (checkItemId)',
  `CREATE TABLE defectUpdates (${STAMPED_COLUMNS},
    defectId TEXT NOT NULL REFERENCES defects (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    authorName TEXT NOT NULL,
    writtenAt TEXT NOT NULL,
    photoId TEXT REFERENCES photos (id) ON DELETE SET NULL,
    isVoided INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX defectUpdatesByDefect ON defectUpdates (defectId, writtenAt, createdAt)',
  'CREATE INDEX defectUpdatesByPhoto ON defectUpdates (photoId)',

  'ALTER TABLE deletedIds ADD COLUMN naturalKey TEXT',
  'CREATE TABLE reviewedDeletions (id TEXT PRIMARY KEY NOT NULL, reviewedAt TEXT NOT NULL) STRICT',
  'CREATE TABLE recoveredFiles (fileName TEXT PRIMARY KEY NOT NULL) STRICT',
  `ALTER TABLE scheduledReminders ADD COLUMN targetKey TEXT NOT NULL DEFAULT ''`,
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
  for (const tableName of [
    'checkItems',
    'gearItems',
    'gearEntries',
    'inspectionRecords',
  ] as const) {
    await upsertRows(transaction, tableName, tables[tableName]);
  }
}
