import type { ExportState, UndoableImport } from '../../domain/backup/exportStatus';
import {
  buildRecordSet,
  type DeviceData,
  type RecordChanges,
  type RestorableSettings,
} from '../../domain/records/recordSets';
import { RECORD_TABLE_NAMES } from '../../domain/records/tables';
import type { RecordTableName, StampedRecord } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import { insertRows } from '../records/records';
import type { Database } from '../schema';

// A snapshot can hold every record, so it is split over rows of `undoSnapshots`: the first has all
// but the changed rows, and each further one has a batch of those.

/** What the device held before an import, as far as the import changed it. */
export interface UndoSnapshot extends RecordChanges, Omit<DeviceData, 'records'> {
  exportState: ExportState;
  /** The values that the import left, by which Undo recognises a later change. */
  importedSettings: RestorableSettings;
  importedExportState: ExportState;
}

interface RowBatch {
  tableName: RecordTableName;
  rows: (StampedRecord & { fileName?: string })[];
}

/** `undoSnapshots` must be empty. */
export async function insertUndoSnapshot(
  transaction: Database,
  undoableImport: UndoableImport,
  { changedRows, ...header }: UndoSnapshot,
): Promise<void> {
  const insertPart = (content: object, fileNames: string[]): Promise<void> =>
    insertRows(transaction, 'undoSnapshots', [
      { ...undoableImport, fileNames, contentJson: JSON.stringify(content) },
    ]);

  await insertPart(header, []);
  for (const tableName of RECORD_TABLE_NAMES) {
    await mapBatches(changedRows[tableName], (rows: RowBatch['rows']) =>
      insertPart(
        { tableName, rows },
        rows.flatMap(row => row.fileName ?? []),
      ),
    );
  }
}

/** Rejects if there is no snapshot. */
export async function readUndoSnapshot(
  transaction: Database,
): Promise<UndoSnapshot & Pick<UndoableImport, 'createdAt'>> {
  const yieldToEventLoop = createYielder();
  const query = transaction.selectFrom('undoSnapshots').select(['createdAt', 'contentJson']);
  const header = await query.limit(1).executeTakeFirstOrThrow();
  const changedRows = buildRecordSet(() => []);
  for (let offset = 1; ; offset += 1) {
    const part = await query.limit(1).offset(offset).executeTakeFirst();
    if (!part) {
      return { ...JSON.parse(header.contentJson), changedRows, createdAt: header.createdAt };
    }
    const { tableName, rows }: RowBatch = JSON.parse(part.contentJson);
    (changedRows[tableName] as StampedRecord[]).push(...rows);
    await yieldToEventLoop();
  }
}
