import { sql } from 'kysely';
import type { ExportStatus, UndoableImport } from '../../domain/backup/exportStatus';
import type { BackupState, Instant } from '../../types/entities';
import type { Database } from '../schema';

export function getBackupState(database: Database): Promise<BackupState & ExportStatus> {
  return database
    .selectFrom('backupState')
    .selectAll()
    .select(sql<string | null>`(SELECT min(createdAt) FROM craft)`.as('firstRecordAt'))
    .executeTakeFirstOrThrow();
}

export async function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  await database.updateTable('backupState').set(changes).execute();
}

/** `exportedChangeAt` is the `lastChangeAt` of the exported records. A later change stays marked. */
export async function saveFullExport(
  database: Database,
  exportedAt: Instant,
  exportedChangeAt: Instant | null,
): Promise<void> {
  await database
    .updateTable('backupState')
    .set({
      lastFullExportAt: exportedAt,
      lastChangeAt: sql`nullif(lastChangeAt, ${exportedChangeAt})`,
    })
    .execute();
}

export async function findUndoableImport(database: Database): Promise<UndoableImport | null> {
  const query = database.selectFrom('undoSnapshots').select(['operation', 'createdAt']);
  return (await query.executeTakeFirst()) ?? null;
}
