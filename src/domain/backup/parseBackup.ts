import type { RecordSet } from '../../types/entities';
import { createInvalidBackupError, SCHEMA_VERSION, type BackupData } from './backupFormat';
import {
  buildRowSchema,
  documentSchema,
  parseTables,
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

function parseRecords(tables: UnparsedTables): Promise<RecordSet> {
  return parseTables(tables, tableName => {
    const rowSchema = buildRowSchema(tableName);
    return (row, index) => parseValue(rowSchema, row, [tableName, index]);
  });
}

async function parseDocument(json: unknown): Promise<BackupData> {
  const { schemaVersion } = parseValue(versionSchema, json);
  if (schemaVersion > SCHEMA_VERSION) {
    throw createInvalidBackupError('NEWER_VERSION');
  }
  const document = parseValue(documentSchema, json);
  const records = await (schemaVersion === 1 ? parseFormat1Records : parseRecords)(document);

  const { exportedAt, deviceName, isPartial, filesSince, deletedIds, settings } = document;
  await assertIntegrity({ records, deletedIds, settings });
  return { exportedAt, deviceName, isPartial, filesSince, records, deletedIds, settings };
}

/** Accepts the text of `data.json` whole, or rejects with BACKUP_INVALID and the first cause. */
export async function parseBackup(text: string): Promise<BackupData> {
  // Not awaited, so that `text` is released while the rows are parsed.
  return parseDocument(parseJson(text));
}
