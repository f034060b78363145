import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import { RECORD_TABLE_NAMES } from '../records/tables';
import { buildRowSchema, documentSchema, parseValue } from './backupSchemas';
import { assertIntegrity } from './integrity';
import type { ExportPlan } from './planExport';

/** One non-ASCII character would double the memory that the text takes during an import. */
function toAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the text of `data.json`. Rejects with BACKUP_INVALID if an import would refuse it. */
export async function serializeBackup({ header, records }: ExportPlan): Promise<string> {
  const yieldToEventLoop = createYielder();
  parseValue(documentSchema, { ...header, ...records });
  await assertIntegrity({ ...header, records });

  const parts = [toAsciiJson(header).slice(0, -1)];
  for (const tableName of RECORD_TABLE_NAMES) {
    const rowSchema = buildRowSchema(tableName);
    const serializeRows = (rows: object[], startIndex: number): string => {
      rows.forEach((row, index) => parseValue(rowSchema, row, [tableName, startIndex + index]));
      return (startIndex > 0 ? ',' : '') + toAsciiJson(rows).slice(1, -1);
    };
    const batches = await mapBatches(records[tableName], serializeRows, yieldToEventLoop);
    parts.push(`,"${tableName}":[`, ...batches, ']');
  }
  return [...parts, '}'].join('');
}
