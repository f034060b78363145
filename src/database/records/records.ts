import { sql, type Kysely } from 'kysely';
import { AppError } from '../../domain/errors';
import { listRowIds } from '../../domain/records/recordSets';
import { pickChangedFields, stampFields, stampNewRow } from '../../domain/records/stamps';
import { TABLES } from '../../domain/records/tables';
import type {
  AliasedRecord,
  RecordTableName,
  RecordTables,
  StampedRecord,
} from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { mapBatches } from '../../utils/mapBatches';
import type { Database, Schema } from '../schema';
import type { WriteContext } from './runWrite';

// Repositories write a user's edits through this module, which maintains the stamps and the deleted
// ids that a merge relies on. Imports are written without stamps.

/** The fields of a record, without its id and merge metadata. */
export type RecordFields<Table extends RecordTableName> = Omit<
  RecordTables[Table],
  keyof AliasedRecord
>;

type UntypedSchema = Record<string, Record<string, unknown>>;

/** Kysely cannot check columns against a generic table name; the exported signatures do that. */
export function toUntypedDatabase(database: Database): Kysely<UntypedSchema> {
  return database as unknown as Kysely<UntypedSchema>;
}

/** Rejects with RECORD_NOT_FOUND if no row has `id`. */
export async function getRecord<Table extends RecordTableName>(
  database: Database,
  tableName: Table,
  id: string,
): Promise<RecordTables[Table]> {
  const row: unknown = await toUntypedDatabase(database)
    .selectFrom<string>(tableName)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row === undefined) {
    throw new AppError('RECORD_NOT_FOUND', `Record not found: tableName=${tableName}, id=${id}`);
  }
  return row as RecordTables[Table];
}

/** Inserts any number of complete rows as they are, without stamping them. */
export async function insertRows<Table extends keyof Schema>(
  transaction: Database,
  tableName: Table,
  rows: readonly Schema[Table][],
): Promise<void> {
  await mapBatches(rows, (batch: object[]) =>
    toUntypedDatabase(transaction).insertInto<string>(tableName).values(batch).execute(),
  );
}

/** Updates existing rows in place, because `INSERT OR REPLACE` would delete their children. */
export async function upsertRows(
  transaction: Database,
  tableName: RecordTableName,
  rows: readonly StampedRecord[],
): Promise<void> {
  await mapBatches(rows, async (batch: object[]) => {
    const assignments = Object.keys(batch[0])
      .filter(column => column !== 'id')
      .map(column => [column, sql.ref(`excluded.${column}`)]);
    await toUntypedDatabase(transaction)
      .insertInto<string>(tableName)
      .values(batch)
      .onConflict(conflict => conflict.column('id').doUpdateSet(Object.fromEntries(assignments)))
      .execute();
  });
}

/** Creates records and returns their ids. `stampNewRow` describes `prefilledValues`. */
export async function createRecords<Table extends RecordTableName>(
  { transaction, now }: WriteContext,
  tableName: Table,
  fieldsList: readonly (RecordFields<Table> & { id?: string })[],
  prefilledValues: Partial<RecordFields<Table>> = {},
): Promise<string[]> {
  const rows = fieldsList.map(({ id = createId(), ...fields }) => ({
    id,
    ...fields,
    ...stampNewRow(tableName, fields, now, prefilledValues),
  }));
  // The rows lack `aliasIds`, which takes its column default in the tables that have it.
  await insertRows(transaction, tableName, rows as unknown as Schema[Table][]);
  return listIds(rows);
}

/**
 * Writes the fields of `changes` that differ from `record`, the stored row. It stamps those fields,
 * or else `stampedFieldNames`.
 */
export async function saveChanges<Table extends RecordTableName>(
  { transaction, now }: WriteContext,
  tableName: Table,
  record: RecordTables[Table],
  changes: Partial<RecordFields<Table>>,
  stampedFieldNames?: readonly (keyof RecordFields<Table> & string)[],
): Promise<void> {
  const changedFields = pickChangedFields(changes, record);
  const changedFieldNames = Object.keys(changedFields);
  if (changedFieldNames.length === 0) {
    return;
  }
  const stamps = stampFields(tableName, record, stampedFieldNames ?? changedFieldNames, now);
  await toUntypedDatabase(transaction)
    .updateTable<string>(tableName)
    .set({ ...changedFields, ...stamps })
    .where('id', '=', record.id)
    .execute();
}

/** Writes and stamps the fields of `changes` that differ from the stored row. */
export async function updateRecord<Table extends RecordTableName>(
  context: WriteContext,
  tableName: Table,
  id: string,
  changes: Partial<RecordFields<Table>>,
): Promise<void> {
  const record = await getRecord(context.transaction, tableName, id);
  await saveChanges(context, tableName, record, changes);
}

/** Deletes a record and stores its id and aliases. Child rows cascade, and their ids are not stored. */
export async function deleteRecord<Table extends RecordTableName>(
  { transaction }: WriteContext,
  tableName: Table,
  id: string,
): Promise<void> {
  const record = await getRecord(transaction, tableName, id);
  const naturalKey = TABLES[tableName].getNaturalKey?.(record) ?? null;
  await transaction
    .insertInto('deletedIds')
    .values(listRowIds(record).map(deletedId => ({ id: deletedId, tableName, naturalKey })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await toUntypedDatabase(transaction).deleteFrom<string>(tableName).where('id', '=', id).execute();
}
