import { sql } from 'kysely';
import { RECORD_FILE_NAMES } from '../records/fileReferenceQueries';
import { insertRows } from '../records/records';
import type { Database } from '../schema';

/** `deleteOrphanedFiles` skips the files `fileNames` until this list is replaced. */
export function replaceRecoveredFiles(
  database: Database,
  fileNames: readonly string[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('recoveredFiles').execute();
    const rows = [...new Set(fileNames)].map(fileName => ({ fileName }));
    await insertRows(transaction, 'recoveredFiles', rows);
  });
}

/** Omits the files that a record refers to, as it can after a later merge or restore. */
export async function listRecoveredFileNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ fileName: string }>`
    SELECT fileName FROM recoveredFiles WHERE fileName NOT IN (${RECORD_FILE_NAMES})
  `.execute(database);
  return rows.map(row => row.fileName);
}

/** Leaves a replacement database as a device in use has it: no disclaimer, no import to undo. */
export async function finishReplacement(database: Database): Promise<void> {
  await replaceRecoveredFiles(database, await listRecoveredFileNames(database));
  await database.deleteFrom('undoSnapshots').execute();
  await database.updateTable('settings').set({ disclaimerAccepted: true }).execute();
}
