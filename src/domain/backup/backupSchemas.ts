import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { RecordSet, RecordTableName, RecordTables } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import type { FieldDefinition } from '../records/definitions';
import { EPOCH } from '../records/stamps';
import { getFields, mapTables, RECORD_TABLE_NAMES, TABLES } from '../records/tables';
import {
  addFallback,
  countSchema,
  idSchema,
  instantSchema,
  MAX_INTERVAL_DAYS,
  positiveCountSchema,
  stampsSchema,
  textSchema,
} from '../records/valueSchemas';
import { createInvalidBackupError, DATA_FILE_NAME } from './backupFormat';

function buildFieldSchema({ schema, defaultValue }: FieldDefinition): z.ZodType {
  if (defaultValue === undefined) {
    return schema;
  }
  // `default` is faster than the transform of `addFallback`.
  return defaultValue === null ? schema.default(null) : addFallback(schema, defaultValue);
}

export function buildRowSchema<Table extends RecordTableName>(
  tableName: Table,
  fields: Record<string, FieldDefinition> = getFields(tableName),
): z.ZodType<RecordTables[Table]> {
  const { getNaturalKey, refineSchema } = TABLES[tableName];
  const schema = z.object({
    id: idSchema,
    updatedAt: addFallback(instantSchema, EPOCH),
    fieldUpdatedAt: addFallback(stampsSchema, {}),
    ...(getNaturalKey && { aliasIds: addFallback(z.array(idSchema), []) }),
    ...mapValues(fields, buildFieldSchema),
  }) as z.ZodType as z.ZodType<RecordTables[Table]>;
  return refineSchema ? refineSchema(schema) : schema;
}

/** Throws BACKUP_INVALID with the location of the first invalid value. `path` locates `value`. */
export function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const location = [...path, ...result.error.issues[0].path].join('.') || DATA_FILE_NAME;
    throw createInvalidBackupError('INVALID_VALUE', { location });
  }
  return result.data;
}

export type UnparsedTables = Record<RecordTableName, unknown[]>;

type RowParser = (row: unknown, index: number) => unknown;

/** Replaces each row of `tables` in place, so that the rows are never held twice. */
export async function parseTables(
  tables: UnparsedTables,
  createRowParser: (tableName: RecordTableName) => RowParser,
): Promise<RecordSet> {
  const yieldToEventLoop = createYielder();
  for (const tableName of RECORD_TABLE_NAMES) {
    const rows = tables[tableName];
    const parseRow = createRowParser(tableName);
    await mapBatches(
      [...rows.keys()],
      indexes => indexes.forEach(index => (rows[index] = parseRow(rows[index], index))),
      yieldToEventLoop,
    );
  }
  return mapTables(tableName => tables[tableName]) as RecordSet;
}

/** A file that holds only the tables of the specification is valid. */
const REQUIRED_TABLE_NAMES: RecordTableName[] = [
  'craft',
  'departments',
  'defects',
  'photos',
  'gearItems',
  'gearEntries',
  'inspectionRecords',
  'checklistDocs',
];
/** Unlike `z.array`, it does not copy the array. */
const unparsedRowsSchema = z.custom<unknown[]>(Array.isArray);

export const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** The top level of `data.json`. Rows are parsed one by one, to stop at the first invalid row. */
export const documentSchema = z.object({
  exportedAt: instantSchema,
  deviceId: z.string(),
  deviceName: addFallback(textSchema, ''),
  isPartial: addFallback(z.boolean(), false),
  filesSince: instantSchema.nullable().default(null),
  ...mapTables(tableName =>
    REQUIRED_TABLE_NAMES.includes(tableName)
      ? unparsedRowsSchema
      : unparsedRowsSchema.nullish().transform(rows => rows ?? []),
  ),
  deletedIds: addFallback(
    z.array(
      z.object({
        id: idSchema,
        tableName: z.enum(RECORD_TABLE_NAMES),
        naturalKey: textSchema.nullable().default(null),
      }),
    ),
    [],
  ),
  settings: z.object({
    reminderHour: countSchema.max(23),
    reminderMinute: countSchema.max(59),
    expiryWarnDays: positiveCountSchema.max(MAX_INTERVAL_DAYS),
    defaultVessel: addFallback(textSchema, ''),
  }),
});
