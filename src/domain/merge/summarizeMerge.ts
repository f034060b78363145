import { omit, unionBy } from 'es-toolkit';
import type { Craft, RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { getVesselKey } from '../craft/vessels';
import { listRowIds } from '../records/recordSets';
import { RECORD_TABLE_NAMES, TABLES } from '../records/tables';
import { isSameName } from '../text/names';
import { listSourceRows, type RowMatch } from './matchRows';
import type { MergeInput } from './mergeAnswers';
import type { CraftQuestions, MergedTables } from './mergedTables';
import { createRecordReader, type RecordLabel, type RecordReader } from './recordLabels';
import type { ReplacedValue } from './replacedValues';
import { summarizeRowChanges, type ChangeSummary } from './summarizeChanges';
import { summarizeDeletions, type DeletionSummary } from './summarizeDeletions';

/** Two gear items were joined although their units differ. Quantities are never converted. */
interface UnitConflict {
  itemName: string;
  keptUnit: string;
  otherUnit: string;
}

export interface MergeSummary extends ChangeSummary, DeletionSummary, CraftQuestions {
  joinedRecords: RecordLabel[];
  unitConflicts: UnitConflict[];
  /** Craft without a vessel name that are joined by name. The user must confirm the join. */
  unnamedVesselCraft: Craft[];
}

function isJoined({ row, localRows }: RowMatch<StampedRecord>): boolean {
  return localRows.some(localRow => listRowIds(localRow).length < listRowIds(row).length);
}

function listJoinedRecords(tables: MergedTables, { getLabel }: RecordReader): RecordLabel[] {
  const listJoinedRows = (tableName: RecordTableName): RowMatch<StampedRecord>[] =>
    tables[tableName].matches.filter(isJoined);
  return RECORD_TABLE_NAMES.filter(tableName => TABLES[tableName].getNaturalKey).flatMap(
    tableName => listJoinedRows(tableName).map(({ row }) => getLabel(tableName, row)),
  );
}

function listUnitConflicts({ gearItems }: MergedTables): UnitConflict[] {
  return gearItems.matches.filter(isJoined).flatMap(match => {
    const { name: itemName, unit: keptUnit } = match.row;
    const other = listSourceRows(match).find(({ unit }) => unit && !isSameName(unit, keptUnit));
    return other && keptUnit ? [{ itemName, keptUnit, otherUnit: other.unit }] : [];
  });
}

function markKeptNotes(values: ReplacedValue[], { defectUpdates }: RecordSet): ReplacedValue[] {
  const keptNotes = groupBy(
    defectUpdates.filter(({ kind, isVoided }) => kind === 'REPLACED_NOTES' && !isVoided),
    update => update.defectId,
  );
  return values.map(value =>
    value.fieldName === 'notes' &&
    keptNotes.get(value.record.id)?.some(({ text }) => text === value.oldValue)
      ? { ...value, isKeptAsUpdate: true }
      : value,
  );
}

/** Lists a renamed vessel once, and not for each of its craft. */
function combineVesselRenames(values: ReplacedValue[]): ReplacedValue[] {
  const renamesByKey = groupBy(
    values.filter(({ fieldName }) => fieldName === 'vesselName'),
    ({ key }) => key,
  );
  return values.flatMap(value => {
    const renames = renamesByKey.get(value.key)?.filter(other => other.newValue === value.newValue);
    if (!renames || renames.length === 1) {
      return [value];
    }
    return value === renames[0] ? [{ ...value, record: omit(value.record, ['craftId']) }] : [];
  });
}

/** Describes how `records`, the result of the merge, differ from this device's records. */
export async function summarizeMerge(
  input: MergeInput,
  { tables, questions }: { tables: MergedTables; questions: CraftQuestions },
  records: RecordSet,
): Promise<MergeSummary> {
  const newReader = createRecordReader(records);
  const changes = await summarizeRowChanges(tableName => tables[tableName].matches, {
    oldReader: createRecordReader(input.localData.records),
    newReader,
    timeZone: input.timeZone,
  });
  return {
    ...changes,
    ...questions,
    ...summarizeDeletions(input, tables, newReader),
    replacedValues: combineVesselRenames(markKeptNotes(changes.replacedValues, records)),
    joinedRecords: listJoinedRecords(tables, newReader),
    unitConflicts: listUnitConflicts(tables),
    unnamedVesselCraft: tables.craft.matches
      .filter(match => match.isJoinedByKey && getVesselKey(match.row) === '')
      .map(({ row }) => row),
    craftList: unionBy(records.craft, tables.craft.deletedRows, craft => craft.id),
  };
}
