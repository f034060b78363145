import { partition, without } from 'es-toolkit';
import type { Craft, RecordTableName, RecordTables, StampedRecord } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { listReplacedNotesUpdates } from '../defects/defectNotes';
import { listRowIds } from '../records/recordSets';
import { RECORD_TABLE_NAMES } from '../records/tables';
import { flatMapInBatches } from './flatMapInBatches';
import { createDeletionFinder } from './localDeletions';
import { groupByIds, joinByNaturalKey, mergeGroup, type RowMatch } from './matchRows';
import type { MergeInput } from './mergeAnswers';
import type { CraftQuestions, MergedTable, MergedTables } from './mergedTables';
import { listNameCollisions, separateCollidingCraft } from './nameCollisions';
import { dropOldValues, getRecreationStamp } from './recreatedRecords';
import { createParentRemapper } from './remapParents';
import { joinVessels, listUnknownVessels } from './vesselJoins';

interface MergeContext {
  input: MergeInput;
  /** Holds the parents of the table that is being merged. */
  tables: MergedTables;
  yieldIfDue(): Promise<void>;
}

type Matches<Table extends RecordTableName> = RowMatch<RecordTables[Table]>[];

function isListed(row: StampedRecord, ids: ReadonlySet<string>): boolean {
  return ids.size > 0 && listRowIds(row).some(id => ids.has(id));
}

/** The updates that keep a losing Notes text merge like rows of the file. */
function listIncomingRows(
  { input, tables }: MergeContext,
  tableName: RecordTableName,
): RecordTables[RecordTableName][] {
  const rows = input.incomingData.records[tableName];
  return tableName === 'defectUpdates'
    ? [...rows, ...listReplacedNotesUpdates(tables.defects.matches)]
    : rows;
}

async function matchByIds<Table extends RecordTableName>(
  { input, tables, yieldIfDue }: MergeContext,
  tableName: Table,
  incomingRows: readonly RecordTables[Table][],
): Promise<Matches<Table>> {
  const localRows: RecordTables[Table][] = input.localData.records[tableName];
  const remapParents = createParentRemapper(tableName, localRows, tables);
  const groups = groupByIds(
    await flatMapInBatches(localRows, yieldIfDue, remapParents),
    await flatMapInBatches(incomingRows, yieldIfDue, remapParents),
  );
  return flatMapInBatches(groups, yieldIfDue, group => mergeGroup(tableName, group));
}

/** Leaves out the deleted records, and joins the others after `prepareJoins` has seen them. */
async function resolveMatches<Table extends RecordTableName>(
  { input, tables, yieldIfDue }: MergeContext,
  tableName: Table,
  idMatches: Matches<Table>,
  prepareJoins = (matches: Matches<Table>): Matches<Table> => matches,
): Promise<MergedTable<RecordTables[Table]>> {
  const finder = createDeletionFinder(tableName, idMatches, input.localData.deletedIds, tables);
  const undeletedIds = new Set(input.undeletedIds);
  const deletedIds = new Set(input.deletedIds);

  const deletedMatches = new Set(idMatches.filter(finder.isDeleted));
  const [excludedMatches, includedMatches] = partition(idMatches, match =>
    deletedMatches.has(match)
      ? !isListed(match.row, undeletedIds)
      : finder.isBeforeCutoff(match) || isListed(match.row, deletedIds),
  );
  await yieldIfDue();
  const joinedMatches = joinByNaturalKey(tableName, prepareJoins(includedMatches));
  const recreatedMatches = joinedMatches.filter(finder.isRecreated);
  const resetMatches = recreatedMatches.filter(({ row }) => !isListed(row, undeletedIds));
  const matches = joinedMatches.map(match =>
    resetMatches.includes(match) ? dropOldValues(tableName, match) : match,
  );
  await yieldIfDue();

  const rowsById = new Map<string, RecordTables[Table]>();
  matches.forEach(({ row }) => listRowIds(row).forEach(id => rowsById.set(id, row)));
  return {
    matches,
    rowsById,
    deletedRows: Array.from(deletedMatches, ({ row }) => row),
    recreatedRows: recreatedMatches.map(({ row }) => row),
    childCutoffs: new Map(
      resetMatches.map(match => [match.row.id, getRecreationStamp(tableName, match.localRows[0])]),
    ),
    excludedRows: excludedMatches.map(({ row }) => row),
  };
}

/** Craft have two more steps before the join by natural key, and each raises a question. */
async function mergeCraft(context: MergeContext): Promise<CraftQuestions> {
  const { input, tables } = context;
  const idMatches = await matchByIds(context, 'craft', input.incomingData.records.craft);
  const deletedIds = new Set(listIds(input.localData.deletedIds));
  const isDeleted = (craft: Craft): boolean => isListed(craft, deletedIds);
  let nameCollisions: CraftQuestions['nameCollisions'] = [];
  tables.craft = await resolveMatches(context, 'craft', joinVessels(idMatches, input), matches => {
    nameCollisions = listNameCollisions(matches, isDeleted);
    return separateCollidingCraft(matches, nameCollisions, input.joinedCollisionIds);
  });

  const presentMatches = idMatches.filter(
    ({ row }) => tables.craft.rowsById.has(row.id) || !isDeleted(row),
  );
  const unknownVessels = listUnknownVessels(presentMatches, input.localData.records.craft);
  return { unknownVessels, nameCollisions };
}

/** Merges parent tables first, because a join changes the ids that their children refer to. */
export async function mergeTables(
  input: MergeInput,
): Promise<{ tables: MergedTables; questions: CraftQuestions }> {
  const tables = {} as MergedTables;
  const context = { input, tables, yieldIfDue: createYielder() };
  const questions = await mergeCraft(context);
  for (const tableName of without(RECORD_TABLE_NAMES, 'craft')) {
    const idMatches = await matchByIds(context, tableName, listIncomingRows(context, tableName));
    Object.assign(tables, { [tableName]: await resolveMatches(context, tableName, idMatches) });
  }
  return { tables, questions };
}
