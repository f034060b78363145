import type { Instant } from '../../types/entities';
import { AppError } from '../errors';
import type { DeviceData } from '../records/recordSets';
import type { FileTableName } from '../records/tables';

// docs/backup-format.md describes the file.

export const SCHEMA_VERSION = 2;
export const DATA_FILE_NAME = 'data.json';
export const MAX_DATA_SIZE_BYTES = 100 * 1024 * 1024;
export const MAX_ENTRY_COUNT = 100_000;

/** The validated content of `data.json`, with every optional field filled in. */
export interface BackupData extends DeviceData {
  exportedAt: Instant;
  /** '' if the file has no name for its device. */
  deviceName: string;
  isPartial: boolean;
  /** Null unless the archive holds only the files that were added since this time. */
  filesSince: Instant | null;
}

/** A validated backup whose files are extracted to a temporary directory. */
export interface StagedBackup {
  /** Lacks the checklist rows whose PDF is neither in the archive nor on this device. */
  data: BackupData;
  directory: string;
  /** For each table, the path of each extracted file by the id of its row. */
  filePaths: Record<FileTableName, ReadonlyMap<string, string>>;
  archiveSizeBytes: number;
  /** Counts the photos whose file is neither in the archive nor on this device. */
  missingPhotoCount: number;
  /** Counts the files that are missing or truncated on this device and that the backup supplies. */
  recoveredFileCount: number;
  /** Counts the checklists whose PDF is neither in the archive nor on this device. */
  skippedChecklistCount: number;
}

type InvalidBackupReason =
  | 'NOT_ZIP'
  | 'DAMAGED_ARCHIVE'
  | 'ENCRYPTED'
  | 'NO_DATA'
  | 'SEVERAL_BACKUPS'
  | 'TOO_MANY_ENTRIES'
  | 'DATA_TOO_LARGE'
  | 'CORRUPT_JSON'
  | 'NEWER_VERSION'
  | 'INVALID_VALUE'
  | 'DUPLICATE_RECORD'
  | 'MISSING_PARENT';

/** `location` is a path in `data.json`, such as `defects.3.reportedAt`. */
export function createInvalidBackupError(
  reason: InvalidBackupReason,
  { location = '', cause }: { location?: string; cause?: unknown } = {},
): AppError {
  return new AppError('BACKUP_INVALID', `Invalid backup: reason=${reason}, location=${location}`, {
    reason,
    cause,
    values: { location },
  });
}
