import type { SelectQueryBuilder } from 'kysely';
import {
  applyRepeat,
  findRepeatedRecord,
  removeKinds,
  type InspectionEntry,
} from '../../domain/inspections/corrections';
import {
  getLatestValidDate,
  type InspectionLogEntry,
  type InspectionOutcome,
} from '../../domain/inspections/dueInspections';
import type { InspectionInput } from '../../domain/inspections/inspectionForm';
import { hasCommonKind, joinDistinctTexts } from '../../domain/inspections/sameDayRecords';
import type { CalendarDate } from '../../types/entities';
import { createRecords, updateRecord, type RecordFields } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database, Schema } from '../schema';
import { listCheckItems } from './checkItemRepository';

function selectLogEntries(
  database: Database,
  craftIds: readonly string[],
): SelectQueryBuilder<Schema, 'inspectionRecords', InspectionLogEntry> {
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
    .orderBy('updatedAt');
}

/** Returns the records that are not voided, in order of `inspectedAt`. */
export function listLogEntries(
  database: Database,
  craftIds: readonly string[],
): Promise<InspectionLogEntry[]> {
  return selectLogEntries(database, craftIds).execute();
}

/** Returns the records of `inspectedAt` that have one of `inspectionKinds`. */
export async function listSameDayRecords(
  database: Database,
  inspection: Pick<InspectionInput, 'craftIds' | 'inspectedAt' | 'inspectionKinds'>,
): Promise<InspectionLogEntry[]> {
  const records = await selectLogEntries(database, inspection.craftIds)
    .where('inspectedAt', '=', inspection.inspectedAt)
    .execute();
  return records.filter(record => hasCommonKind(record, inspection));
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

/** Writes `entry` and corrects those of `sameDayRecords` that belong to its craft. */
export async function writeInspection(
  context: WriteContext,
  entry: InspectionEntry,
  sameDayRecords: readonly InspectionLogEntry[],
): Promise<void> {
  const contradictedRecords = sameDayRecords.filter(
    record => record.craftId === entry.craftId && record.isSkipped !== entry.isSkipped,
  );
  for (const record of contradictedRecords) {
    const checkItems = await listCheckItems(context.transaction);
    await updateInspection(
      context,
      record.id,
      removeKinds(record, entry.inspectionKinds, checkItems),
    );
  }
  const repeatedRecord = findRepeatedRecord(sameDayRecords, entry);
  if (repeatedRecord) {
    await updateInspection(context, repeatedRecord.id, applyRepeat(repeatedRecord, entry));
  } else {
    await createRecords(context, 'inspectionRecords', [{ ...entry, isVoided: false }]);
  }
}

/** Records an inspection without checks for each of `craftIds`. A repeat appends its notes. */
export async function createInspections(
  context: WriteContext,
  input: InspectionInput,
): Promise<void> {
  const { craftIds, ...fields } = input;
  const sameDayRecords = await listSameDayRecords(context.transaction, input);
  for (const craftId of craftIds) {
    const repeatedRecord = findRepeatedRecord(sameDayRecords, { ...fields, craftId });
    const entry = {
      ...fields,
      craftId,
      notes: joinDistinctTexts([repeatedRecord?.notes ?? '', fields.notes], '\n'),
      checkResults: [],
      engineRunMinutes: repeatedRecord?.engineRunMinutes ?? null,
    };
    await writeInspection(context, entry, sameDayRecords);
  }
}

/** A record is removed by setting `isVoided`, which reaches other devices in a merge; a delete would not. */
export async function updateInspection(
  context: WriteContext,
  recordId: string,
  changes: Partial<RecordFields<'inspectionRecords'>>,
): Promise<void> {
  await updateRecord(context, 'inspectionRecords', recordId, changes);
}
