import { getLastInspectionDate, isCountedAs } from '../domain/dueInspections';
import type { InspectionInput } from '../domain/inspectionForm';
import type { LogRecord } from '../domain/reportModel';
import { listLatestOutcomes } from './craftOverviewQueries';
import { createRecords, getRecord, updateRecord, type RecordFields } from './records';
import type { WriteContext } from './runWrite';
import type { Database } from './schema';

/** Returns the records that are not voided, in order of `inspectedAt`. */
export function listLogRecords(
  database: Database,
  craftIds: readonly string[],
): Promise<LogRecord[]> {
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
    ])
    .where('craftId', 'in', craftIds)
    .where('isVoided', '=', false)
    .orderBy('inspectedAt')
    .orderBy('updatedAt')
    .execute();
}

/**
 * `lastInspectionAt` is derived, so it is written without a stamp. Only a routine record triggers
 * this, because an imported craft can have the date without any record.
 */
async function updateLastInspectionDate(transaction: Database, craftId: string): Promise<void> {
  const lastInspectionAt = getLastInspectionDate(
    await listLatestOutcomes(transaction, [craftId]),
    'ROUTINE',
  );
  await transaction
    .updateTable('craft')
    .set({ lastInspectionAt })
    .where('id', '=', craftId)
    .execute();
}

/** Creates one record for each of `craftIds`. */
export async function createInspections(
  context: WriteContext,
  { craftIds, ...fields }: InspectionInput,
): Promise<void> {
  const rows = craftIds.map(craftId => ({ ...fields, craftId, isVoided: false }));
  await createRecords(context, 'inspectionRecords', rows, { isVoided: false });
  for (const { craftId } of rows.filter(row => isCountedAs(row, 'ROUTINE'))) {
    await updateLastInspectionDate(context.transaction, craftId);
  }
}

/** A record is removed by setting `isVoided`, which reaches other phones in a merge; a delete would not. */
export async function updateInspection(
  context: WriteContext,
  recordId: string,
  changes: Partial<RecordFields<'inspectionRecords'>>,
): Promise<void> {
  const record = await getRecord(context.transaction, 'inspectionRecords', recordId);
  await updateRecord(context, 'inspectionRecords', recordId, changes);
  if (isCountedAs(record, 'ROUTINE') || isCountedAs({ ...record, ...changes }, 'ROUTINE')) {
    await updateLastInspectionDate(context.transaction, record.craftId);
  }
}
