import type { Kysely } from 'kysely';
import type {
  Instant,
  RecordTableName,
  RecordTables,
  ScheduledReminder,
  Settings,
} from '../types/entities';

/** The id, or an alias, of a row that the user deleted on this phone. */
export interface DeletedId {
  id: string;
  tableName: RecordTableName;
}

/** A single row that describes this phone. An import never replaces it. */
export interface BackupState {
  /** Null until the user replaces the device's own name. */
  deviceName: string | null;
  lastChangeAt: Instant | null;
  lastFullExportAt: Instant | null;
}

/** The rows from before the last merge or restore. The table holds at most one snapshot. */
export interface UndoSnapshotRow {
  operation: 'MERGE' | 'RESTORE';
  createdAt: Instant;
  contentJson: string;
  /** The photo and checklist files that `contentJson` refers to. */
  fileNames: string[];
}

/** The unsaved input of a defect form. It has no foreign keys, so it outlives its craft. */
export interface DefectDraftRow {
  id: string;
  updatedAt: Instant;
  contentJson: string;
  /** The photo files that `contentJson` refers to. */
  fileNames: string[];
}

export interface Schema extends RecordTables {
  settings: Settings;
  scheduledReminders: ScheduledReminder;
  deletedIds: DeletedId;
  backupState: BackupState;
  undoSnapshots: UndoSnapshotRow;
  defectDrafts: DefectDraftRow;
}

/** The database handle or an open transaction. */
export type Database = Kysely<Schema>;

// SQLite has neither booleans nor arrays. The driver decodes result columns with these names, so
// a query must not select them under an alias.
export const BOOLEAN_COLUMNS = [
  'disclaimerAccepted',
  'hasExpiry',
  'isCritical',
  'isEnabled',
  'isInReport',
  'isSkipped',
  'isVoided',
];
export const JSON_COLUMNS = [
  'aliasIds',
  'fieldUpdatedAt',
  'fileNames',
  'inspectionKinds',
  'markup',
];
