import type { BackupState, ImportOperation, Instant } from '../../types/entities';
import { countDaysBetween } from '../time/dates';
import { toLocalDate, type LocalDay } from '../time/localTime';

const MAX_EXPORT_AGE_DAYS = 14;

export interface ExportStatus extends Pick<BackupState, 'lastChangeAt' | 'lastFullExportAt'> {
  /** When the oldest craft was created, or null if there is none. */
  firstRecordAt: Instant | null;
}

/** A full export clears `lastChangeAt`, so the result does not depend on the clock. */
export function hasUnexportedChanges({ lastChangeAt }: ExportStatus): boolean {
  return lastChangeAt !== null;
}

/** True if there are changes and the last full export, or else the first record, is too old. */
export function isExportOverdue(status: ExportStatus, { today, timeZone }: LocalDay): boolean {
  const startAt = status.lastFullExportAt ?? status.firstRecordAt;
  return (
    startAt !== null &&
    hasUnexportedChanges(status) &&
    countDaysBetween(toLocalDate(startAt, timeZone), today) > MAX_EXPORT_AGE_DAYS
  );
}

export interface UndoableImport {
  operation: ImportOperation;
  createdAt: Instant;
}
