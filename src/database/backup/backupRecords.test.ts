import { sql } from 'kysely';
import { readRecords, sortRecords } from '../../../test/backup/devices';
import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, listRows } from '../../../test/testServices';
import { diffRecordSets } from '../../domain/records/recordSets';
import { writeRecordChanges } from './backupRecords';

const RECORDS = buildCraftWithFlares([{}, {}]);
const [firstEntry, secondEntry] = RECORDS.gearEntries;

async function writeGearEntries(services, gearEntries) {
  const records = await readRecords(services);
  const { forward: changes } = await diffRecordSets(records, { ...records, gearEntries });
  await services.database
    .transaction()
    .execute(transaction => writeRecordChanges(transaction, changes));
}

it('keeps the child rows of a changed gear entry', async () => {
  const services = await createTestServices(RECORDS);
  await sql`CREATE TABLE children (entryId REFERENCES gearEntries (id) ON DELETE CASCADE)`.execute(
    services.database,
  );
  await sql`INSERT INTO children VALUES (${firstEntry.id})`.execute(services.database);

  await writeGearEntries(services, [{ ...firstEntry, quantity: 2 }, secondEntry]);

  expect(await listRows(services, 'children')).toEqual([{ entryId: firstEntry.id }]);
});

it.each([
  ['a removed row', [{ ...firstEntry, id: 'joined' }, secondEntry]],
  [
    'another changed row',
    [
      { ...firstEntry, craftId: secondEntry.craftId },
      { ...secondEntry, craftId: firstEntry.craftId },
    ],
  ],
])('lets a row take the unique key of %s', async (_description, gearEntries) => {
  const services = await createTestServices(RECORDS);

  await writeGearEntries(services, gearEntries);

  const records = await readRecords(services);
  expect(records).toEqual(sortRecords({ ...records, gearEntries }));
});
