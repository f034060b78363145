import {
  getLatestValidDate,
  type InspectionLogEntry,
  type InspectionOutcome,
} from '../../domain/inspections/dueInspections';
import type { InspectionInput } from '../../domain/inspections/inspectionForm';
import type { CalendarDate } from '../../types/entities';
import { createRecords, updateRecord, type RecordFields } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

/** Returns the records that are not voided, in order of `inspectedAt`. */
export function listLogEntries(
  database: Database,
  craftIds: readonly string[],
): Promise<InspectionLogEntry[]> {
  return database
    .selectFrom('inspectionRecords')
    .select([
      'id',
      'craftId',
      'inspectedAt',
      'inspectionKinds',
      'inspectorName',
      'isSkipped',
      'isVoided',
      'notes',
      'checkResults',
      'engineRunMinutes',
    ])
    .where('craftId', 'in', craftIds)
    .where('isVoided', '=', false)
    .orderBy('inspectedAt')
    .orderBy('updatedAt')
    .execute();
}

/**
 * Returns only the latest of the records that differ in nothing but their date. Future records are
 * excluded here, because `max()` would let one hide the latest valid record.
 */
export function listLatestOutcomes(
  database: Database,
  craftIds: readonly string[],
  today: CalendarDate,
): Promise<InspectionOutcome[]> {
  const groupColumns = ['craftId', 'inspectionKinds', 'isSkipped', 'isVoided'] as const;
  return database
    .selectFrom('inspectionRecords')
    .select(groupColumns)
    .select(({ fn }) => fn.max('inspectedAt').as('inspectedAt'))
    .where('craftId', 'in', craftIds)
    .where('inspectedAt', '<=', getLatestValidDate(today))
    .groupBy(groupColumns)
    .execute();
}

/** Creates one record for each of `craftIds`. */
export async function createInspections(
  context: WriteContext,
  { craftIds, ...fields }: InspectionInput,
): Promise<void> {
  const rows = craftIds.map(craftId => ({
    ...fields,
    craftId,
    checkResults: [],
    engineRunMinutes: null,
    isVoided: false,
  }));
  await createRecords(context, 'inspectionRecords', rows);
}

/** A record is removed by setting `isVoided`, which reaches other devices in a merge; a delete would not. */
export async function updateInspection(
  context: WriteContext,
  recordId: string,
  changes: Partial<RecordFields<'inspectionRecords'>>,
): Promise<void> {
  await updateRecord(context, 'inspectionRecords', recordId, changes);
}
