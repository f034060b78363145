import { sql } from 'kysely';
import { createTestServices } from '../../test/testServices';
import { SCHEMA_VERSION } from '../domain/backup/backupFormat';
import { getFields, listForeignKeys, RECORD_TABLE_NAMES, TABLES } from '../domain/records/tables';
import { MIGRATIONS } from './migrations/migrate';

async function queryRows(query) {
  const { database } = await createTestServices();
  return new Set((await query.execute(database)).rows.map(row => ({ ...row })));
}

describe.each(RECORD_TABLE_NAMES)('the table %s', tableName => {
  const { getNaturalKey, uniqueFieldNames = [] } = TABLES[tableName];

  it('has the columns of its definition', async () => {
    const metadataNames = [
      'id',
      'updatedAt',
      'fieldUpdatedAt',
      ...(getNaturalKey ? ['aliasIds'] : []),
    ];
    const expectedColumns = [
      ...metadataNames.map(name => ({ name, notnull: 1 })),
      ...Object.entries(getFields(tableName)).map(([name, { schema }]) => ({
        name,
        notnull: Number(!schema.safeParse(null).success),
      })),
    ];

    const columns = await queryRows(
      sql`SELECT name, "notnull" FROM pragma_table_info(${tableName})`,
    );

    expect(columns).toEqual(new Set(expectedColumns));
  });

  it('has the foreign keys of its definition', async () => {
    const foreignKeys = await queryRows(sql`
      SELECT "from" AS fieldName, "table" AS tableName, replace(on_delete, ' ', '_') AS onDelete
      FROM pragma_foreign_key_list(${tableName})`);

    expect(foreignKeys).toEqual(new Set(listForeignKeys(tableName)));
  });

  it('has the unique key of its definition', async () => {
    const columns = await queryRows(sql`
      SELECT info.name FROM pragma_index_list(${tableName}) AS list, pragma_index_info(list.name) AS info
      WHERE list.origin = 'u'`);

    expect(columns).toEqual(new Set(uniqueFieldNames.map(name => ({ name }))));
  });

  it('comes after its parents', () => {
    const earlierNames = RECORD_TABLE_NAMES.slice(0, RECORD_TABLE_NAMES.indexOf(tableName));

    expect(earlierNames).toEqual(
      expect.arrayContaining(listForeignKeys(tableName).map(key => key.tableName)),
    );
  });
});

it('stores a column name in one way in all tables, because the driver decodes by name', () => {
  const fields = RECORD_TABLE_NAMES.flatMap(tableName => Object.entries(getFields(tableName)));
  const storageByName = new Map(fields.map(([name, { storage }]) => [name, storage]));

  expect(fields.filter(([name, { storage }]) => storageByName.get(name) !== storage)).toEqual([]);
});

it('has a backup format for each database format, so that an older app refuses new fields', () => {
  expect(SCHEMA_VERSION).toBe(MIGRATIONS.length);
});
