import { groupBy } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { cleanCellText } from './sheets';

/** Pairs a row with a stored record that has its key and that `accepts` agrees to. */
export interface PairingRule<Row, Stored> {
  /** Undefined exempts a row or a record from the rule. */
  getKey(rowOrRecord: Row | Stored): string | undefined;
  accepts(row: Row, record: Stored): boolean;
}

/** Gives each row at most one of `records`, and each record at most one row. Earlier rules win. */
export async function pairRows<Row, Stored>(
  rows: readonly Row[],
  records: readonly Stored[],
  rules: readonly PairingRule<Row, Stored>[],
): Promise<Map<Row, Stored>> {
  const yieldIfDue = createYielder();
  const recordsByRow = new Map<Row, Stored>();
  for (const { getKey, accepts } of rules) {
    const pairedRecords = new Set(recordsByRow.values());
    const freeRecords = records.filter(record => !pairedRecords.has(record));
    const recordsByKey = groupBy(freeRecords, getKey);
    recordsByKey.delete(undefined);
    const freeRows = recordsByKey.size > 0 ? rows.filter(row => !recordsByRow.has(row)) : [];
    for (const row of freeRows) {
      const candidates = recordsByKey.get(getKey(row)) ?? [];
      const index = candidates.findIndex(record => accepts(row, record));
      if (index >= 0) {
        recordsByRow.set(row, candidates.splice(index, 1)[0]);
      }
      await yieldIfDue();
    }
  }
  return recordsByRow;
}

/** Returns `text`, or undefined if it differs from `storedText` only as a cell would alter it. */
export function getChangedText(text: string | undefined, storedText: string): string | undefined {
  return text === cleanCellText(storedText) ? undefined : text;
}
