import { chunk } from 'es-toolkit';
import { findFutureStamp } from '../../domain/records/futureStamps';
import { buildRecordSet } from '../../domain/records/recordSets';
import { RECORD_TABLE_NAMES } from '../../domain/records/tables';
import type { Instant, RecordSet } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';

const BATCH_SIZE = 500;

/** Like `findFutureStamp`, but yields to the event loop, and returns the first one that it finds. */
export async function searchFutureStamp(records: RecordSet, now: Instant): Promise<Instant | null> {
  const yieldIfDue = createYielder();
  const emptyRecords = buildRecordSet(() => []);
  for (const tableName of RECORD_TABLE_NAMES) {
    for (const rows of chunk<object>(records[tableName], BATCH_SIZE)) {
      await yieldIfDue();
      const stamp = findFutureStamp({ ...emptyRecords, [tableName]: rows }, now);
      if (stamp) {
        return stamp;
      }
    }
  }
  return null;
}
