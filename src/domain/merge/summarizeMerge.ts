import { isEqual, sumBy } from 'es-toolkit';
import type { Craft, RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { countWhere, groupByCraftId } from '../../utils/collections';
import { getVesselKey, listVesselNames } from '../craft/vessels';
import { listRowIds } from '../records/recordSets';
import { RECORD_TABLE_NAMES } from '../records/tables';
import { isSameName, sortByName } from '../text/names';
import { listSourceRows, type RowMatch } from './matchRows';
import type { MergedTables, MergeInput } from './mergeTable';
import { createRecordReader, type RecordLabel, type RecordReader } from './recordLabels';
import { listReplacedValues, type ReplacedValue } from './replacedValues';

interface TableCounts {
  tableName: RecordTableName;
  newCount: number;
  updatedCount: number;
}

/** Two gear items were joined although their units differ. Quantities are never converted. */
interface UnitConflict {
  itemName: string;
  keptUnit: string;
  otherUnit: string;
}

interface DeletedCraft {
  craft: Craft;
  activeDefectCount: number;
}

export interface MergeSummary {
  /** Holds only the tables with a new or an updated row. */
  counts: TableCounts[];
  joinedRecords: RecordLabel[];
  replacedValues: ReplacedValue[];
  unitConflicts: UnitConflict[];
  /** Craft in the file that were deleted on this device. The user must decide on each. */
  deletedCraft: DeletedCraft[];
  /** The other records in the file that were deleted on this device. */
  deletedRecords: RecordLabel[];
  /** Craft without a vessel name that are joined by name. The user must confirm the join. */
  unnamedVesselCraft: Craft[];
  /** The vessels in the file that are unknown to a device that already has craft. */
  otherVesselNames: string[];
  /** Every craft that this summary refers to. */
  craftList: Craft[];
}

interface TableSummary {
  counts: TableCounts;
  joinedRecords: RecordLabel[];
  deletedRecords: RecordLabel[];
}

/** A newer stamp on the same value, as after a recount, is an update. Another id or alias is not. */
function isRowUpdated(localRow: StampedRecord, mergedRow: StampedRecord): boolean {
  const ignoredFields = { id: null, aliasIds: null };
  return (
    localRow !== mergedRow &&
    !isEqual({ ...localRow, ...ignoredFields }, { ...mergedRow, ...ignoredFields })
  );
}

function isJoined({ row, localRows }: RowMatch<StampedRecord>): boolean {
  return localRows.some(localRow => listRowIds(localRow).length < listRowIds(row).length);
}

function summarizeTable<Table extends RecordTableName>(
  tableName: Table,
  tables: MergedTables,
  { getLabel }: RecordReader,
): TableSummary {
  const { matches, deletedMatches } = tables[tableName];
  const updatedMatches = matches.filter(({ row, localRows }) =>
    localRows.some(localRow => isRowUpdated(localRow, row)),
  );
  const newCount = countWhere(matches, match => match.localRows.length === 0);
  return {
    counts: { tableName, newCount, updatedCount: updatedMatches.length },
    joinedRecords: matches.filter(isJoined).map(({ row }) => getLabel(tableName, row)),
    deletedRecords: deletedMatches.map(({ row }) => getLabel(tableName, row)),
  };
}

function listUnitConflicts({ gearItems }: MergedTables): UnitConflict[] {
  return gearItems.matches.filter(isJoined).flatMap(match => {
    const { name: itemName, unit: keptUnit } = match.row;
    const other = listSourceRows(match).find(({ unit }) => unit && !isSameName(unit, keptUnit));
    return other ? [{ itemName, keptUnit, otherUnit: other.unit }] : [];
  });
}

function listDeletedCraft({ incomingData }: MergeInput, tables: MergedTables): DeletedCraft[] {
  const activeDefects = incomingData.records.defects.filter(({ status }) => status === 'ACTIVE');
  const defectsByCraftId = groupByCraftId(activeDefects);
  return sortByName(tables.craft.deletedMatches.map(({ row }) => row)).map(craft => ({
    craft,
    activeDefectCount: sumBy(listRowIds(craft), id => defectsByCraftId.get(id)?.length ?? 0),
  }));
}

function listOtherVesselNames({ localData, incomingData }: MergeInput): string[] {
  const localKeys = new Set(localData.records.craft.map(getVesselKey));
  if (localKeys.size === 0) {
    return [];
  }
  return listVesselNames(
    incomingData.records.craft.filter(craft => !localKeys.has(getVesselKey(craft))),
  );
}

/** Describes how `records`, the result of the merge, differ from this device's records. */
export function summarizeMerge(
  input: MergeInput,
  tables: MergedTables,
  records: RecordSet,
): MergeSummary {
  const localReader = createRecordReader(input.localData.records);
  const mergedReader = createRecordReader(records);
  const summaries = RECORD_TABLE_NAMES.map(tableName =>
    summarizeTable(tableName, tables, mergedReader),
  );
  const deletedCraft = listDeletedCraft(input, tables);
  return {
    counts: summaries
      .map(summary => summary.counts)
      .filter(({ newCount, updatedCount }) => newCount + updatedCount > 0),
    joinedRecords: summaries.flatMap(summary => summary.joinedRecords),
    replacedValues: listReplacedValues(tables, localReader, mergedReader),
    unitConflicts: listUnitConflicts(tables),
    deletedCraft,
    deletedRecords: summaries
      .flatMap(summary => summary.deletedRecords)
      .filter(record => record.tableName !== 'craft'),
    unnamedVesselCraft: tables.craft.matches
      .filter(match => match.isJoinedByKey && getVesselKey(match.row) === '')
      .map(({ row }) => row),
    otherVesselNames: listOtherVesselNames(input),
    craftList: [...records.craft, ...deletedCraft.map(({ craft }) => craft)],
  };
}
