import type { Kysely } from 'kysely';
import type {
  BackupState,
  DeletedId,
  ImportOperation,
  Instant,
  RecordTables,
  ScheduledReminder,
  Settings,
} from '../types/entities';

/** One part of the snapshot from before the last import. The table holds at most one snapshot. */
export interface UndoSnapshotRow {
  operation: ImportOperation;
  createdAt: Instant;
  contentJson: string;
  /** The photo and checklist files that `contentJson` refers to. */
  fileNames: string[];
}

/** The unsaved input of a defect form. It has no foreign keys, so it outlives its craft. */
interface DefectDraftRow {
  id: string;
  updatedAt: Instant;
  contentJson: string;
  /** The photo files that `contentJson` refers to. */
  fileNames: string[];
}

/** A round in progress. It has no foreign keys, and is matched to a vessel by its craft. */
interface RoundDraftRow {
  id: string;
  contentJson: string;
}

/** A deleted record, of either device, that a merge review has already asked about. */
interface ReviewedDeletionRow {
  id: string;
  reviewedAt: Instant;
}

export interface Schema extends RecordTables {
  settings: Settings;
  scheduledReminders: ScheduledReminder;
  deletedIds: DeletedId;
  reviewedDeletions: ReviewedDeletionRow;
  backupState: BackupState;
  undoSnapshots: UndoSnapshotRow;
  defectDrafts: DefectDraftRow;
  roundDrafts: RoundDraftRow;
  /** The stored files that no record named after a recovery. Only the user deletes them. */
  recoveredFiles: { fileName: string };
}

/** The database handle or an open transaction. */
export type Database = Kysely<Schema>;
