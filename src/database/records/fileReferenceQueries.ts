import { sql } from 'kysely';
import { FILE_TABLE_NAMES, type FileTableName } from '../../domain/records/tables';
import type { Database } from '../schema';

export function listFileReferences(
  database: Database,
  tableName: FileTableName,
): Promise<{ id: string; fileName: string }[]> {
  return database.selectFrom(tableName).select(['id', 'fileName']).execute();
}

/** Returns the name of every stored file that a record, a draft or the undo snapshot refers to. */
export async function listReferencedFileNames(database: Database): Promise<Set<string>> {
  const recordQueries = FILE_TABLE_NAMES.map(name => sql`SELECT fileName FROM ${sql.table(name)}`);
  // One statement reads a consistent state, even while a save moves a name between these tables.
  const { rows } = await sql<{ fileName: string }>`
    ${sql.join(recordQueries, sql` UNION ALL `)}
    UNION ALL SELECT value FROM defectDrafts, json_each(defectDrafts.fileNames)
    UNION ALL SELECT value FROM undoSnapshots, json_each(undoSnapshots.fileNames)
  `.execute(database);
  return new Set(rows.map(row => row.fileName));
}
