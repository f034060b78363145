import { isEqual, union } from 'es-toolkit';
import type {
  Craft,
  DefectUpdate,
  RecordSet,
  RecordTableName,
  StampedRecord,
} from '../../types/entities';
import { indexById } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { getFields, RECORD_TABLE_NAMES } from '../records/tables';
import { flatMapInBatches } from './flatMapInBatches';
import { createRecordReader, type RecordLabel, type RecordReader } from './recordLabels';
import { listReplacedValues, type ChangeReaders, type ReplacedValue } from './replacedValues';

/** The review shows the first few replaced values, and those of defects and gear matter most. */
const REVIEW_TABLE_NAMES = union<RecordTableName>(['defects', 'gearEntries'], RECORD_TABLE_NAMES);

/** The tables whose rows have a name of their own. The rows of the others are only counted. */
const NAMED_TABLE_NAMES: readonly RecordTableName[] = [
  'craft',
  'departments',
  'checkItems',
  'defects',
  'gearItems',
  'checklistDocs',
];

export interface TableCounts {
  tableName: RecordTableName;
  newCount: number;
  updatedCount: number;
}

/** What an import adds to a device's records and changes in them. */
export interface ChangeSummary {
  /** Holds only the tables with a new or an updated row. */
  counts: TableCounts[];
  newRecords: RecordLabel[];
  replacedValues: ReplacedValue[];
  /** Every craft that this summary refers to. */
  craftList: Craft[];
}

/** A row after an import, with the rows that it was before. A new row has none. */
interface RowChange {
  row: StampedRecord;
  localRows: readonly StampedRecord[];
}

/** A newer stamp on the same value, as after a recount, is an update. Another id or alias is not. */
function isRowUpdated(localRow: StampedRecord, row: StampedRecord): boolean {
  const ignoredFields = { id: null, aliasIds: null };
  return (
    localRow !== row &&
    (localRow.updatedAt !== row.updatedAt ||
      !isEqual({ ...localRow, ...ignoredFields }, { ...row, ...ignoredFields }))
  );
}

function sortByField(tableName: RecordTableName, values: ReplacedValue[]): ReplacedValue[] {
  return Object.keys(getFields(tableName)).flatMap(fieldName =>
    values.filter(value => value.fieldName === fieldName),
  );
}

/** An update has no name, so each known defect that gets any is named once in its place. */
function labelNewUpdates(
  listChanges: (tableName: RecordTableName) => readonly RowChange[],
  { getLabel }: RecordReader,
): RecordLabel[] {
  const updatedDefectIds = new Set(
    listChanges('defectUpdates')
      .filter(({ localRows }) => localRows.length === 0)
      .map(({ row }) => (row as DefectUpdate).defectId),
  );
  return listChanges('defects')
    .filter(({ row, localRows }) => localRows.length > 0 && updatedDefectIds.has(row.id))
    .map(({ row }) => ({ ...getLabel('defects', row), tableName: 'defectUpdates' }));
}

/** Summarises rows that are already paired. */
export async function summarizeRowChanges(
  listChanges: (tableName: RecordTableName) => readonly RowChange[],
  readers: ChangeReaders,
): Promise<Omit<ChangeSummary, 'craftList'>> {
  const yieldIfDue = createYielder();
  const counts: TableCounts[] = [];
  const newRecords: RecordLabel[][] = [];
  const replacedValues = new Map<RecordTableName, ReplacedValue[]>();

  for (const tableName of RECORD_TABLE_NAMES) {
    const changes = listChanges(tableName);
    const additions = changes.filter(({ localRows }) => localRows.length === 0);
    const updates = await flatMapInBatches(changes, yieldIfDue, change =>
      change.localRows.some(localRow => isRowUpdated(localRow, change.row)) ? [change] : [],
    );
    const values = await flatMapInBatches(updates, yieldIfDue, ({ row, localRows }) =>
      localRows.flatMap(localRow => listReplacedValues(tableName, localRow, row, readers)),
    );
    counts.push({ tableName, newCount: additions.length, updatedCount: updates.length });
    replacedValues.set(tableName, sortByField(tableName, values));
    if (NAMED_TABLE_NAMES.includes(tableName)) {
      newRecords.push(additions.map(({ row }) => readers.newReader.getLabel(tableName, row)));
    }
  }
  return {
    counts: counts.filter(({ newCount, updatedCount }) => newCount + updatedCount > 0),
    newRecords: [...newRecords.flat(), ...labelNewUpdates(listChanges, readers.newReader)],
    replacedValues: REVIEW_TABLE_NAMES.flatMap(tableName => replacedValues.get(tableName) ?? []),
  };
}

/** Describes how `newRecords` differ from `oldRecords`. Rows match by id. */
export async function summarizeChanges(
  oldRecords: RecordSet,
  newRecords: RecordSet,
  timeZone: string,
): Promise<ChangeSummary> {
  function listChanges(tableName: RecordTableName): RowChange[] {
    const oldRowsById = indexById<StampedRecord>(oldRecords[tableName]);
    return newRecords[tableName].map(row => {
      const oldRow = oldRowsById.get(row.id);
      return { row, localRows: oldRow ? [oldRow] : [] };
    });
  }
  const summary = await summarizeRowChanges(listChanges, {
    oldReader: createRecordReader(oldRecords),
    newReader: createRecordReader(newRecords),
    timeZone,
  });
  return { ...summary, craftList: newRecords.craft };
}
