import {
  diffRecordSets,
  type DeviceData,
  type RecordChanges,
  type RestorableSettings,
} from '../../domain/records/recordSets';
import { FILE_TABLE_NAMES } from '../../domain/records/tables';
import type { DeletedId, ImportOperation, Instant } from '../../types/entities';
import { insertRows } from '../records/records';
import { markRecordsChanged, type WriteContext } from '../records/runWrite';
import type { Database } from '../schema';
import { getSettings, updateSettings } from '../settingsRepository';
import { writeRecordChanges } from './backupRecords';

/** The writes of an import or of its undo. */
interface DataChanges {
  recordChanges: RecordChanges;
  deletedIds: DeletedId[];
  settings: RestorableSettings;
}

/** The `contentJson` of an undo snapshot. */
interface UndoContent extends DataChanges {
  importedSettings: RestorableSettings;
}

function diffDeviceData(current: DeviceData, target: DeviceData): DataChanges {
  const { records, deletedIds, settings } = target;
  return { recordChanges: diffRecordSets(current.records, records), deletedIds, settings };
}

async function writeDataChanges(transaction: Database, changes: DataChanges): Promise<void> {
  await writeRecordChanges(transaction, changes.recordChanges);
  await transaction.deleteFrom('deletedIds').execute();
  await insertRows(transaction, 'deletedIds', changes.deletedIds);
  await updateSettings(transaction, changes.settings);
}

/**
 * Replaces `localData`, which was read in the same transaction, with `importedData`. The undo
 * snapshot needs only the rows that differ, because the next change to any record discards it.
 */
export async function writeImport(
  { transaction, now }: WriteContext,
  operation: ImportOperation,
  localData: DeviceData,
  importedData: DeviceData,
): Promise<void> {
  await writeDataChanges(transaction, diffDeviceData(localData, importedData));

  const content: UndoContent = {
    ...diffDeviceData(importedData, localData),
    importedSettings: importedData.settings,
  };
  const fileNames = FILE_TABLE_NAMES.flatMap(tableName =>
    content.recordChanges.changedRows[tableName].map(row => row.fileName),
  );
  await insertRows(transaction, 'undoSnapshots', [
    { operation, createdAt: now, fileNames, contentJson: JSON.stringify(content) },
  ]);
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

/** Reverts the last merge or restore. */
export function revertImport(database: Database, now: Instant): Promise<void> {
  // `runWrite` would discard the snapshot before it could be read.
  return database.transaction().execute(async transaction => {
    const { contentJson } = await transaction
      .selectFrom('undoSnapshots')
      .select('contentJson')
      .executeTakeFirstOrThrow();
    const { importedSettings, ...changes }: UndoContent = JSON.parse(contentJson);
    const currentSettings = await getSettings(transaction);
    const settings = revertSettings(changes.settings, importedSettings, currentSettings);

    await markRecordsChanged({ transaction, now });
    await writeDataChanges(transaction, { ...changes, settings });
  });
}
