import type { ChecklistDoc, Instant, Photo } from '../../types/entities';
import { DAY_MS } from '../time/dates';

/** Twice the weekly exchange, so that one missed exchange loses no photo. */
const RECENT_DAY_COUNT = 14;

/** Which photo and checklist files an export holds. It holds every record in either case. */
export const FILE_SCOPES = ['ALL', 'RECENT'] as const;
export type FileScope = (typeof FILE_SCOPES)[number];

/** Returns the start of the period whose files are exported, or null for all files. */
export function getFilesSince(fileScope: FileScope, now: Instant): Instant | null {
  return fileScope === 'RECENT'
    ? new Date(Date.parse(now) - RECENT_DAY_COUNT * DAY_MS).toISOString()
    : null;
}

export function isFileInScope(
  row: Pick<Photo, 'createdAt'> | Pick<ChecklistDoc, 'importedAt'>,
  filesSince: Instant | null,
): boolean {
  return (
    filesSince === null || ('importedAt' in row ? row.importedAt : row.createdAt) >= filesSince
  );
}
