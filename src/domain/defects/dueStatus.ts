import type { CalendarDate, Defect } from '../../types/entities';
import { countDaysBetween } from '../time/dates';

const DUE_WARN_DAYS = 7;

export interface DueStatus {
  kind: 'OVERDUE' | 'DUE' | 'LATER';
  dueAt: CalendarDate;
  /** Negative once `dueAt` has passed. */
  remainingDays: number;
}

/** Returns the status of the "Fix by" date, or null if there is none or the defect is completed. */
export function getDueStatus(
  { dueAt, completedAt }: Pick<Defect, 'dueAt' | 'completedAt'>,
  today: CalendarDate,
): DueStatus | null {
  if (dueAt === null || completedAt !== null) {
    return null;
  }
  const remainingDays = countDaysBetween(today, dueAt);
  if (remainingDays < 0) {
    return { kind: 'OVERDUE', dueAt, remainingDays };
  }
  return { kind: remainingDays <= DUE_WARN_DAYS ? 'DUE' : 'LATER', dueAt, remainingDays };
}
