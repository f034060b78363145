import { isEqual } from 'es-toolkit';
import {
  diffRecordSets,
  type DeviceData,
  type RecordChanges,
  type RestorableSettings,
} from '../../domain/records/recordSets';
import type { ImportOperation, Instant } from '../../types/entities';
import { consumeChangeFlag } from '../records/changeFlag';
import { insertRows } from '../records/records';
import { markRecordsChanged, type WriteContext } from '../records/runWrite';
import type { Database } from '../schema';
import { getSettings, updateSettings } from '../settingsRepository';
import { writeRecordChanges } from './backupRecords';
import { getExportState, updateBackupState } from './backupStateRepository';
import { insertUndoSnapshot, readUndoSnapshot } from './undoSnapshotRepository';

async function writeDataChanges(
  transaction: Database,
  recordChanges: RecordChanges,
  { deletedIds, settings }: Omit<DeviceData, 'records'>,
): Promise<void> {
  await writeRecordChanges(transaction, recordChanges);
  await transaction.deleteFrom('deletedIds').execute();
  await insertRows(transaction, 'deletedIds', deletedIds);
  await updateSettings(transaction, settings);
}

/**
 * Replaces `localData`, the current content of the database, with `importedData`. The undo snapshot
 * needs only the rows that differ, because the next change to any record discards it. An import
 * that changes nothing keeps the earlier snapshot.
 *
 * `fullExportAt` is the time of a backup that holds all of `importedData` with its files.
 */
export async function writeImport(
  context: WriteContext,
  operation: ImportOperation,
  localData: DeviceData,
  importedData: DeviceData,
  fullExportAt: Instant | null = null,
): Promise<void> {
  const { transaction, now } = context;
  const { deletedIds, settings } = localData;
  const exportState = await getExportState(transaction);
  const { forward, backward } = await diffRecordSets(localData.records, importedData.records);
  await writeDataChanges(transaction, forward, importedData);

  // With the flag consumed, `runWrite` does not discard the new snapshot.
  const hasChanges =
    (await consumeChangeFlag(transaction)) ||
    !isEqual(deletedIds, importedData.deletedIds) ||
    !isEqual(settings, { ...settings, ...importedData.settings });
  if (hasChanges) {
    await markRecordsChanged(context);
  }
  if (fullExportAt) {
    await updateBackupState(transaction, { lastFullExportAt: fullExportAt, lastChangeAt: null });
  }
  if (hasChanges) {
    await insertUndoSnapshot(
      transaction,
      { operation, createdAt: now },
      {
        ...backward,
        deletedIds,
        settings,
        exportState,
        importedSettings: importedData.settings,
        importedExportState: await getExportState(transaction),
      },
    );
  }
}

/** Returns the `previous` settings, except those that the user has changed since the import. */
function revertSettings(
  previous: RestorableSettings,
  imported: RestorableSettings,
  current: RestorableSettings,
): RestorableSettings {
  const selectSource = (...keys: (keyof RestorableSettings)[]): RestorableSettings =>
    keys.every(key => current[key] === imported[key]) ? previous : current;
  const { reminderHour, reminderMinute } = selectSource('reminderHour', 'reminderMinute');
  const { expiryWarnDays } = selectSource('expiryWarnDays');
  const { defaultVessel } = selectSource('defaultVessel');
  return { reminderHour, reminderMinute, expiryWarnDays, defaultVessel };
}

/** Reverts the last import. */
export function revertImport(database: Database, now: Instant): Promise<void> {
  // `runWrite` would overwrite the reverted export state.
  return database.transaction().execute(async transaction => {
    const snapshot = await readUndoSnapshot(transaction);
    const currentSettings = await getSettings(transaction);
    const settings = revertSettings(snapshot.settings, snapshot.importedSettings, currentSettings);
    // An export since the import holds the imported records, not the reverted ones.
    const isExportStateUnchanged = isEqual(
      await getExportState(transaction),
      snapshot.importedExportState,
    );

    await markRecordsChanged({ transaction, now });
    await writeDataChanges(transaction, snapshot, { deletedIds: snapshot.deletedIds, settings });
    // An undone merge asks its questions again.
    await transaction
      .deleteFrom('reviewedDeletions')
      .where('reviewedAt', '>=', snapshot.createdAt)
      .execute();
    if (isExportStateUnchanged) {
      await updateBackupState(transaction, snapshot.exportState);
    }
  });
}
