import { importContent, readFixture, readRecords } from '../../../test/spreadsheets/imports';
import { createTestServices, limitDatabaseSize } from '../../../test/testServices';
import { undoImport } from '../backup/importBackup';

it.each(['defects.xlsx', 'gear-sheet-per-boat.xlsx'])(
  'changes nothing when %s is imported again',
  async fileName => {
    const services = await createTestServices();
    await importContent(services, readFixture(fileName));
    const expectedRecords = await readRecords(services);

    await importContent(services, readFixture(fileName));

    expect(await readRecords(services)).toEqual(expectedRecords);
  },
);

it('restores the earlier records on undo', async () => {
  const services = await createTestServices();
  const expectedRecords = await readRecords(services);
  await importContent(services, readFixture('defects.xlsx'));

  await undoImport(services);

  expect(await readRecords(services)).toEqual(expectedRecords);
});

it('stores nothing when the database fills up', async () => {
  const services = await createTestServices();
  const lines = Array.from({ length: 200 }, (_, index) => `LB1,Item ${index},1`);
  await limitDatabaseSize(services);

  await expect(importContent(services, ['Boat,Item,Qty', ...lines].join('\n'))).rejects.toThrow();

  expect((await readRecords(services)).craft).toEqual([]);
});
