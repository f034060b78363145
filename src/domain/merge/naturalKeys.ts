import type { ChecklistDoc, GearEntry, InspectionSchedule } from '../../types/entities';
import { normalizeName } from '../names';

// Rows of one table that share a natural key are the same record. See also `getCraftNaturalKey`.

/** The key of a department or a gear item. */
export function getNameKey({ name }: { name: string }): string {
  return normalizeName(name);
}

export function getGearEntryKey({ gearItemId, craftId }: GearEntry): string {
  return `${gearItemId}/${craftId}`;
}

export function getScheduleKey({ craftId, kind }: InspectionSchedule): string {
  return `${craftId}/${kind}`;
}

export function getChecklistKey({ displayName, sizeBytes }: ChecklistDoc): string {
  return `${sizeBytes}/${normalizeName(displayName)}`;
}
