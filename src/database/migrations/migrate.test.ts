import { buildCraftWithDefect } from '../../../test/scenarios';
import { createTestServices, listRows } from '../../../test/testServices';
import { executeStatements } from './executeStatements';
import { migrateDatabase, MIGRATIONS } from './migrate';

const RECORDS = buildCraftWithDefect();

function runNextMigration({ database }, statements) {
  return migrateDatabase(database, [
    ...MIGRATIONS,
    transaction => executeStatements(transaction, statements),
  ]);
}

it('keeps the defects when a migration rebuilds the craft table', async () => {
  const services = await createTestServices(RECORDS);

  await runNextMigration(services, [
    'CREATE TABLE newCraft (id TEXT PRIMARY KEY NOT NULL)',
    'INSERT INTO newCraft SELECT id FROM craft',
    'DROP TABLE craft',
    'ALTER TABLE newCraft RENAME TO craft',
  ]);

  expect(await listRows(services, 'defects')).toEqual(RECORDS.defects);
});

it('rolls back a migration that leaves a row without its parent', async () => {
  const services = await createTestServices(RECORDS);

  const migration = runNextMigration(services, ['DELETE FROM craft']);

  await expect(migration).rejects.toThrow('rows without a parent: tableName=defects');
  expect(await listRows(services, 'craft')).toEqual(RECORDS.craft);
});

it('cascades deletes again after a migration', async () => {
  const services = await createTestServices(RECORDS);
  await runNextMigration(services, []);

  await services.database.deleteFrom('craft').execute();

  expect(await listRows(services, 'defects')).toEqual([]);
});
