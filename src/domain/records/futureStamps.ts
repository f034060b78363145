import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Instant, RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import { DAY_MS } from '../time/dates';
import { EPOCH } from './stamps';
import { getFields, mapTables, RECORD_TABLE_NAMES } from './tables';
import { instantSchema } from './valueSchemas';

// A stamp from a clock that ran ahead wins every merge, and each later edit inherits it. This
// device's clock can be the wrong one, so callers correct stamps only after the user confirms `now`.

type InstantValue = Instant | Instant[] | null;

function holdsInstants(schema: z.core.$ZodType): boolean {
  const isWrapper = schema instanceof z.ZodNullable || schema instanceof z.ZodArray;
  return isWrapper ? holdsInstants(schema.unwrap()) : schema === instantSchema;
}

/** The fields that hold an instant or a list of instants. */
export const INSTANT_FIELD_NAMES = mapTables(tableName =>
  Object.entries(getFields(tableName))
    .filter(([, field]) => holdsInstants(field.schema))
    .map(([fieldName]) => fieldName),
);

function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Any later instant is a future stamp. Clocks on a ship differ by a day at the date line. */
export function getLatestValidStamp(now: Instant): Instant {
  return addMilliseconds(now, DAY_MS);
}

function listRowInstants(tableName: RecordTableName, row: StampedRecord): Instant[] {
  const instants = [row.updatedAt, ...(Object.values(row.fieldUpdatedAt) as Instant[])];
  return instants.concat(
    ...INSTANT_FIELD_NAMES[tableName].map(
      fieldName => (Reflect.get(row, fieldName) as InstantValue) ?? [],
    ),
  );
}

/** Returns the distinct instants of `records` that satisfy `predicate`, earliest first. */
async function listInstants(
  records: RecordSet,
  predicate: (instant: Instant) => boolean,
): Promise<Instant[]> {
  const yieldToEventLoop = createYielder();
  const instants = new Set<Instant>();
  for (const tableName of RECORD_TABLE_NAMES) {
    const batches = await mapBatches<StampedRecord, Instant[]>(
      records[tableName],
      rows => rows.flatMap(row => listRowInstants(tableName, row).filter(predicate)),
      yieldToEventLoop,
    );
    batches.flat().forEach(instant => instants.add(instant));
  }
  return [...instants].sort();
}

function listFutureStamps(records: RecordSet, now: Instant): Promise<Instant[]> {
  const latestValidStamp = getLatestValidStamp(now);
  return listInstants(records, instant => instant > latestValidStamp);
}

/** Returns the latest instant in `records` if it is over a day after `now`, and otherwise null. */
export async function findFutureStamp(records: RecordSet, now: Instant): Promise<Instant | null> {
  return (await listFutureStamps(records, now)).at(-1) ?? null;
}

function correctRow<Row extends StampedRecord>(
  tableName: RecordTableName,
  row: Row,
  corrections: ReadonlyMap<Instant, Instant>,
): Row {
  if (!listRowInstants(tableName, row).some(instant => corrections.has(instant))) {
    return row;
  }
  const correctInstant = (instant: Instant): Instant => corrections.get(instant) ?? instant;
  const stamps = row.fieldUpdatedAt as Record<string, Instant>;
  const fieldUpdatedAt = mapValues(stamps, correctInstant);
  const fields: Record<string, InstantValue> = {};

  for (const fieldName of INSTANT_FIELD_NAMES[tableName]) {
    const value = Reflect.get(row, fieldName) as InstantValue;
    const { stampFieldName } = getFields(tableName)[fieldName];
    fields[fieldName] = Array.isArray(value)
      ? value.map(correctInstant).sort()
      : value && correctInstant(value);
    // An edit under a correct clock inherits the future stamp, but a field such as `countedAt`
    // holds its true time. The added millisecond keeps it newer than any stamp of that time.
    const isTrueTime = typeof value === 'string' && !corrections.has(value);
    if (isTrueTime && stampFieldName && corrections.has(stamps[stampFieldName])) {
      fieldUpdatedAt[stampFieldName] = addMilliseconds(value, 1);
    }
  }
  return { ...row, ...fields, fieldUpdatedAt, updatedAt: correctInstant(row.updatedAt) };
}

/**
 * Moves the instants that are over a day after `now` to consecutive milliseconds that end at
 * `limit`, which keeps their order. Calendar dates stay, and an unaffected row keeps its identity.
 */
export async function correctFutureStamps(
  records: RecordSet,
  now: Instant,
  limit = now,
): Promise<RecordSet> {
  const latestFirst = (await listFutureStamps(records, now)).reverse();
  const corrections = new Map(
    latestFirst.map((stamp, index) => [stamp, addMilliseconds(limit, -index)]),
  );
  const yieldToEventLoop = createYielder();
  const correctedRecords = { ...records };
  for (const tableName of RECORD_TABLE_NAMES) {
    const batches = await mapBatches<StampedRecord, StampedRecord[]>(
      records[tableName],
      rows => rows.map(row => correctRow(tableName, row, corrections)),
      yieldToEventLoop,
    );
    Object.assign(correctedRecords, { [tableName]: batches.flat() });
  }
  return correctedRecords;
}

/** A file that was exported under the wrong clock dates from just after its last valid stamp. */
async function estimateExportTime(records: RecordSet, now: Instant): Promise<Instant> {
  const pastStamps = await listInstants(records, instant => instant > EPOCH && instant < now);
  const futureStamps = await listFutureStamps(records, now);
  const estimate = addMilliseconds(pastStamps.at(-1) ?? now, futureStamps.length);
  return estimate < now ? estimate : now;
}

/**
 * Corrects the stamps of a backup to no later than its export. The limit comes from the file and
 * not from `now`, so a second merge of that file cannot replace an edit made since the first.
 */
export async function correctBackupStamps<
  Backup extends { records: RecordSet; exportedAt: Instant },
>(backup: Backup, now: Instant): Promise<Backup> {
  const { records } = backup;
  const exportedAt =
    backup.exportedAt > getLatestValidStamp(now)
      ? await estimateExportTime(records, now)
      : backup.exportedAt;
  return { ...backup, exportedAt, records: await correctFutureStamps(records, now, exportedAt) };
}
