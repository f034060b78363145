import { sql } from 'kysely';
import { FILE_TABLE_NAMES, type FileTableName } from '../../domain/records/tables';
import type { Database } from '../schema';

export function listFileReferences(
  database: Database,
  tableName: FileTableName,
): Promise<{ id: string; fileName: string }[]> {
  return database.selectFrom(tableName).select(['id', 'fileName']).execute();
}

/** Selects the name of every stored file that a record refers to. */
export const RECORD_FILE_NAMES = sql.join(
  FILE_TABLE_NAMES.map(name => sql`SELECT fileName FROM ${sql.table(name)}`),
  sql` UNION ALL `,
);

/** Returns the names that a record, a draft, the undo snapshot or a recovery refers to. */
export async function listReferencedFileNames(database: Database): Promise<Set<string>> {
  // One statement reads a consistent state, even while a save moves a name between these tables.
  const { rows } = await sql<{ fileName: string }>`
    ${RECORD_FILE_NAMES}
    UNION ALL SELECT fileName FROM recoveredFiles
    UNION ALL SELECT value FROM defectDrafts, json_each(defectDrafts.fileNames)
    UNION ALL SELECT value FROM undoSnapshots, json_each(undoSnapshots.fileNames)
  `.execute(database);
  return new Set(rows.map(row => row.fileName));
}
