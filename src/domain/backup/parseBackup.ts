import type { RecordSet } from '../../types/entities';
import { buildRecordSet } from '../records/recordSets';
import { createInvalidBackupError, SCHEMA_VERSION, type BackupData } from './backupFormat';
import {
  buildRowSchema,
  documentSchema,
  parseValue,
  versionSchema,
  type UnparsedTables,
} from './backupSchemas';
import { assertIntegrity } from './integrity';
import { parseFormat1Records } from './parseFormat1';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw createInvalidBackupError('CORRUPT_JSON', { cause: error });
  }
}

function parseRecords(tables: UnparsedTables): RecordSet {
  return buildRecordSet(tableName => {
    const rowSchema = buildRowSchema(tableName);
    return tables[tableName].map((row, index) => parseValue(rowSchema, row, [tableName, index]));
  });
}

/** Accepts the text of `data.json` whole, or throws BACKUP_INVALID with the first cause. */
export function parseBackup(text: string): BackupData {
  const json = parseJson(text);
  const { schemaVersion } = parseValue(versionSchema, json);
  if (schemaVersion > SCHEMA_VERSION) {
    throw createInvalidBackupError('NEWER_VERSION');
  }
  const document = parseValue(documentSchema, json);
  const records = schemaVersion === 1 ? parseFormat1Records(document) : parseRecords(document);

  const { exportedAt, deviceName, isPartial, deletedIds, settings } = document;
  assertIntegrity({ records, deletedIds, settings });
  return { exportedAt, deviceName, isPartial, records, deletedIds, settings };
}
