import type { CalendarDate, Craft, InspectionRecord, RecordSet } from '../../types/entities';
import { groupByCraftId } from '../../utils/collections';
import { getLastInspectionDate } from '../dueInspections';
import type { MergedTables, MergeInput } from './mergeTable';

/** Maps the id of each craft with unskipped routine records to their date: null if all are voided. */
function getRecordedDates(records: readonly InspectionRecord[]): Map<string, CalendarDate | null> {
  const routineRecords = records.filter(
    record => record.inspectionKinds.includes('ROUTINE') && !record.isSkipped,
  );
  return new Map(
    Array.from(groupByCraftId(routineRecords), ([craftId, craftRecords]) => [
      craftId,
      getLastInspectionDate(craftRecords, 'ROUTINE'),
    ]),
  );
}

/** Recomputes `lastInspectionAt`. A craft without an unskipped routine record keeps its date. */
export function deriveLastInspectionDates({ craft, inspectionRecords }: RecordSet): Craft[] {
  const recordedDates = getRecordedDates(inspectionRecords);
  return craft.map(row => {
    const lastInspectionAt = recordedDates.get(row.id);
    return lastInspectionAt === undefined ? row : { ...row, lastInspectionAt };
  });
}

/**
 * Returns the merged craft with `lastInspectionAt` recomputed from the merged records. A date that
 * either phone holds without its routine record counts like a record.
 */
export function mergeLastInspectionDates(input: MergeInput, tables: MergedTables): Craft[] {
  const localDates = getRecordedDates(input.localData.records.inspectionRecords);
  const incomingDates = getRecordedDates(input.incomingData.records.inspectionRecords);
  const mergedDates = getRecordedDates(tables.inspectionRecords.matches.map(({ row }) => row));

  return tables.craft.matches.map(({ row, localRows, incomingRows }) => {
    const unrecordedDates = [
      ...localRows.filter(craft => craft.lastInspectionAt !== localDates.get(craft.id)),
      ...incomingRows.filter(craft => craft.lastInspectionAt !== incomingDates.get(craft.id)),
    ].map(craft => craft.lastInspectionAt);
    const dates = [mergedDates.get(row.id), ...unrecordedDates].filter(Boolean);
    return { ...row, lastInspectionAt: dates.sort().at(-1) ?? null };
  });
}
