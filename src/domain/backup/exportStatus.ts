import type { BackupState, ImportOperation, Instant } from '../../types/entities';
import { countDaysBetween } from '../time/dates';
import { toLocalDate, type LocalDay } from '../time/localTime';

const MAX_EXPORT_AGE_DAYS = 14;
/** Crossing the date line puts a time one day ahead. */
const MIN_EXPORT_AGE_DAYS = -1;

export type ExportState = Pick<BackupState, 'lastChangeAt' | 'lastFullExportAt'>;

/** An export that holds every record and every file. */
export interface FullExport {
  exportedAt: Instant;
  /** The `lastChangeAt` of the exported records. */
  exportedChangeAt: Instant | null;
}

export interface ExportStatus extends ExportState {
  /** When the oldest craft was created, or null if there is none. */
  firstRecordAt: Instant | null;
}

/** A full export clears `lastChangeAt`, so the result does not depend on the clock. */
export function hasUnexportedChanges({ lastChangeAt }: ExportStatus): boolean {
  return lastChangeAt !== null;
}

/**
 * True if there are changes and the last full export, or else the first record, is too old. One
 * that is dated in the future was made under a wrong clock, so its age is unknown.
 */
export function isExportOverdue(status: ExportStatus, { today, timeZone }: LocalDay): boolean {
  const startAt = status.lastFullExportAt ?? status.firstRecordAt;
  if (startAt === null || !hasUnexportedChanges(status)) {
    return false;
  }
  const ageDays = countDaysBetween(toLocalDate(startAt, timeZone), today);
  return ageDays > MAX_EXPORT_AGE_DAYS || ageDays < MIN_EXPORT_AGE_DAYS;
}

export interface UndoableImport {
  operation: ImportOperation;
  createdAt: Instant;
}
