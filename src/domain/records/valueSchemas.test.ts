import { buildArchive } from '../../../test/backup/archives';
import { editRecord, exportArchive, restoreArchive } from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { createTestServices, listRows } from '../../../test/testServices';
import { addMonths } from '../time/dates';
import { countSchema, dateSchema, instantSchema } from './valueSchemas';

const MAX_STAMP = '8999-12-31T23:59:59.999Z';
const MAX_INTEGER = 2 ** 31 - 1;

it.each([
  ['1000-01-01T00:00:00+12:00', '1000-01-01T00:00:00.000Z'],
  ['8999-12-31T23:00:00-12:00', MAX_STAMP],
  ['9000-01-01T00:00:00.000Z', MAX_STAMP],
  ['9999-12-31T23:00:00-12:00', MAX_STAMP],
])('clamps the instant %s to %s', (instant, expectedInstant) => {
  expect(instantSchema.parse(instant)).toBe(expectedInstant);
});

it('clamps a date so that the longest interval ends in a four-digit year', () => {
  expect(addMonths(dateSchema.parse('9999-12-31'), 1200)).toBe('9099-12-31');
});

it('clamps a count', () => {
  expect(countSchema.parse(MAX_INTEGER + 1)).toBe(MAX_INTEGER);
});

it.each([
  ['craft', { createdAt: '1000-01-01T00:00:00+12:00' }, { name: 'LB9' }],
  ['defects', { updatedAt: '8999-12-31T23:00:00-12:00' }, { title: 'Edited' }],
  ['defects', { fieldUpdatedAt: { title: MAX_STAMP } }, { title: 'Edited' }],
  ['inspectionRecords', { inspectedAt: '9999-12-31' }, { notes: 'Edited' }],
  ['departments', { sortOrder: MAX_INTEGER }, { sortOrder: MAX_INTEGER + 1, name: 'Edited' }],
  ['checkItems', { sortOrder: MAX_INTEGER }, { sortOrder: MAX_INTEGER + 1, name: 'Edited' }],
])('restores the export of %s imported with %j and edited', async (tableName, fields, changes) => {
  const records = buildFullRecords();
  const row = Object.assign(records[tableName][0], fields);
  const [source, target] = await Promise.all([createTestServices(), createTestServices()]);
  await restoreArchive(source, buildArchive(records));
  await editRecord(source, tableName, row.id, changes);

  await restoreArchive(target, await exportArchive(source));

  expect(await listRows(target, tableName)).toContainEqual(expect.objectContaining({ id: row.id }));
});
