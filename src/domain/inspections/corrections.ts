import { difference, unionBy } from 'es-toolkit';
import { INSPECTION_KINDS, type CheckItem, type InspectionKind } from '../../types/entities';
import { listRowIds } from '../records/recordSets';
import type { InspectionLogEntry } from './dueInspections';

// A new entry for a craft, kind and day that already has a record corrects that record.

export type InspectionEntry = Omit<InspectionLogEntry, 'id' | 'isVoided'>;

/** Returns the record that `entry` updates in place: the one with the same `isSkipped`. */
export function findRepeatedRecord(
  sameDayRecords: readonly InspectionLogEntry[],
  entry: Pick<InspectionEntry, 'craftId' | 'isSkipped'>,
): InspectionLogEntry | undefined {
  return sameDayRecords.find(
    record => record.craftId === entry.craftId && record.isSkipped === entry.isSkipped,
  );
}

/** Returns the fields of `record` after `entry` repeats it. Its other kinds and checks stay. */
export function applyRepeat(record: InspectionLogEntry, entry: InspectionEntry): InspectionEntry {
  return {
    ...entry,
    inspectionKinds: INSPECTION_KINDS.filter(
      kind => record.inspectionKinds.includes(kind) || entry.inspectionKinds.includes(kind),
    ),
    inspectorName: entry.inspectorName || record.inspectorName,
    checkResults: unionBy(entry.checkResults, record.checkResults, result => result.checkItemId),
  };
}

/** Returns the changes that remove `kinds` from `record`. Without any kind left, it is voided. */
export function removeKinds(
  record: InspectionLogEntry,
  kinds: readonly InspectionKind[],
  checkItems: readonly CheckItem[],
): Partial<Omit<InspectionLogEntry, 'id'>> {
  const inspectionKinds = difference(record.inspectionKinds, kinds);
  if (inspectionKinds.length === 0) {
    return { isVoided: true };
  }
  const removedCheckIds = checkItems
    .filter(check => kinds.includes(check.inspectionKind))
    .flatMap(listRowIds);
  return {
    inspectionKinds,
    checkResults: record.checkResults.filter(
      result => !removedCheckIds.includes(result.checkItemId),
    ),
  };
}
