import type { z } from 'zod';
import type { StampedRecord } from '../../types/entities';
import { deriveLastInspectionDates } from '../merge/lastInspectionDates';
import { listValueFieldNames } from '../merge/mergeRows';
import { EPOCH, stampFields } from '../stamps';
import {
  createInvalidBackupError,
  DATA_FILE_NAME,
  SCHEMA_VERSION,
  type BackupData,
} from './backupFormat';
import { documentSchema, ROW_SCHEMAS, versionSchema } from './backupSchemas';
import { assertIntegrity } from './integrity';
import { buildRecordSet } from './recordSets';

/** A file can omit these fields, so their fallback values must not replace typed values. */
const EXTENSION_FIELD_NAMES = ['personCapacity', 'isCritical', 'hasExpiry', 'requiredQtyOverride'];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw createInvalidBackupError('CORRUPT_JSON', { cause: error });
  }
}

function parseValue<Value>(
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

/** Gives the fields of a row without `fieldUpdatedAt` the row's `updatedAt` as their stamp. */
function stampWholeRow<Row extends StampedRecord>(row: Row): Row {
  if (row.updatedAt === EPOCH) {
    return row;
  }
  const fieldNames = listValueFieldNames(row).filter(
    fieldName => !EXTENSION_FIELD_NAMES.includes(fieldName) || row[fieldName],
  );
  return { ...row, fieldUpdatedAt: stampFields(row, fieldNames, row.updatedAt).fieldUpdatedAt };
}

/** Accepts the text of `data.json` whole, or throws BACKUP_INVALID with the first cause. */
export function parseBackup(text: string): BackupData {
  const json = parseJson(text);
  if (parseValue(versionSchema, json).schemaVersion > SCHEMA_VERSION) {
    throw createInvalidBackupError('NEWER_VERSION');
  }
  const document = parseValue(documentSchema, json);

  const unstampedIds = new Set<string>();
  const records = buildRecordSet(tableName =>
    document[tableName].map((unparsedRow, index) => {
      const row = parseValue(ROW_SCHEMAS[tableName], unparsedRow, [tableName, index]);
      if ((unparsedRow as Partial<StampedRecord>).fieldUpdatedAt) {
        return row;
      }
      unstampedIds.add(row.id);
      return stampWholeRow(row);
    }),
  );

  const { exportedAt, deviceName, isPartial, deletedIds, settings } = document;
  assertIntegrity({ records, deletedIds, settings });
  return {
    exportedAt,
    deviceName,
    isPartial,
    records: { ...records, craft: deriveLastInspectionDates(records) },
    deletedIds,
    settings,
    unstampedIds,
  };
}
