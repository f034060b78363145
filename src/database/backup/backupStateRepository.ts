import { sql } from 'kysely';
import type {
  ExportState,
  ExportStatus,
  FullExport,
  UndoableImport,
} from '../../domain/backup/exportStatus';
import type { BackupState } from '../../types/entities';
import type { Database } from '../schema';

export function getBackupState(database: Database): Promise<BackupState & ExportStatus> {
  return database
    .selectFrom('backupState')
    .selectAll()
    .select(sql<string | null>`(SELECT min(createdAt) FROM craft)`.as('firstRecordAt'))
    .executeTakeFirstOrThrow();
}

export function getExportState(database: Database): Promise<ExportState> {
  return database
    .selectFrom('backupState')
    .select(['lastChangeAt', 'lastFullExportAt'])
    .executeTakeFirstOrThrow();
}

export async function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  await database.updateTable('backupState').set(changes).execute();
}

/** A change that was made after the records were read stays marked. */
export async function saveFullExport(
  database: Database,
  { exportedAt, exportedChangeAt }: FullExport,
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
  const query = database.selectFrom('undoSnapshots').select(['operation', 'createdAt']).limit(1);
  return (await query.executeTakeFirst()) ?? null;
}
