import type {
  AliasedRecord,
  DeletedId,
  RecordSet,
  RecordTableName,
  RecordTables,
  Settings,
  StampedRecord,
} from '../../types/entities';
import { indexById } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import { mapTables, RECORD_TABLE_NAMES } from './tables';

/** The writes that turn one record set into another. */
export interface RecordChanges {
  /** The rows that are new or differ. */
  changedRows: RecordSet;
  removedIds: Record<RecordTableName, string[]>;
}

export function buildRecordSet(
  getRows: <Table extends RecordTableName>(tableName: Table) => RecordTables[Table][],
): RecordSet {
  return mapTables(getRows) as RecordSet;
}

/** Returns the id of `row` and its aliases. */
export function listRowIds(row: StampedRecord | AliasedRecord): string[] {
  return 'aliasIds' in row ? [row.id, ...row.aliasIds] : [row.id];
}

/** Compares JSON values. es-toolkit's `isEqual` is several times slower without a JIT. */
function isSameJson(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') {
    return false;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isSameJson(Reflect.get(first, key), Reflect.get(second, key)))
  );
}

/**
 * Returns a function that gives a row the values of the equal row in `knownRows`, if there is one.
 * The rows then share their strings and arrays, which nearly halves the memory of the pair.
 */
export function createValueSharer(
  knownRows: readonly StampedRecord[],
): (row: StampedRecord) => StampedRecord {
  const knownRowsById = indexById(knownRows);
  return row => {
    const knownRow = knownRowsById.get(row.id);
    return isSameJson(row, knownRow) ? Object.assign(row, knownRow) : row;
  };
}

function createEmptyChanges(): RecordChanges {
  return { changedRows: buildRecordSet(() => []), removedIds: mapTables(() => []) };
}

/** Returns the writes that turn `current` into `target`, and those that turn it back. */
export async function diffRecordSets(
  current: RecordSet,
  target: RecordSet,
): Promise<{ forward: RecordChanges; backward: RecordChanges }> {
  const yieldToEventLoop = createYielder();
  const forward = createEmptyChanges();
  const backward = createEmptyChanges();

  function addChange(
    changes: RecordChanges,
    tableName: RecordTableName,
    id: string,
    row?: StampedRecord,
  ): void {
    if (row) {
      (changes.changedRows[tableName] as StampedRecord[]).push(row);
    } else {
      changes.removedIds[tableName].push(id);
    }
  }

  for (const tableName of RECORD_TABLE_NAMES) {
    const currentRows = indexById<StampedRecord>(current[tableName]);
    const targetRows = indexById<StampedRecord>(target[tableName]);
    const diffRow = (id: string): void => {
      if (!isSameJson(currentRows.get(id), targetRows.get(id))) {
        addChange(forward, tableName, id, targetRows.get(id));
        addChange(backward, tableName, id, currentRows.get(id));
      }
    };
    const ids = [...new Set([...currentRows.keys(), ...targetRows.keys()])];
    await mapBatches(ids, batch => batch.forEach(diffRow), yieldToEventLoop);
  }
  return { forward, backward };
}

/** The settings that a restore replaces. */
export type RestorableSettings = Omit<Settings, 'deviceId' | 'disclaimerAccepted'>;

/** Everything on a device that a backup holds and an import can replace. */
export interface DeviceData {
  records: RecordSet;
  deletedIds: DeletedId[];
  settings: RestorableSettings;
}
