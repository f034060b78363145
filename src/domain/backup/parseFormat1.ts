import { isEqual, omit } from 'es-toolkit';
import type { RecordSet, RecordTableName, RecordTables, StampedRecord } from '../../types/entities';
import {
  defineDate,
  defineField,
  makeOptional,
  type FieldDefinition,
  type FieldName,
} from '../records/definitions';
import { EPOCH, stampFields } from '../records/stamps';
import { getFields, TABLES } from '../records/tables';
import { countSchema } from '../records/valueSchemas';
import { buildRowSchema, parseTables, parseValue, type UnparsedTables } from './backupSchemas';
import { upgradeFormat1, type Format1Tables } from './upgradeFormat1';

type Fields = Record<string, FieldDefinition>;

/** The tables whose rows differ from format 2 by more than an optional field. */
const FORMAT_1_FIELDS: Partial<Record<RecordTableName, Fields>> = {
  craft: { ...TABLES.craft.fields, lastInspectionAt: makeOptional(defineDate(null)) },
  gearEntries: {
    ...omit(TABLES.gearEntries.fields, ['requiredQty', 'countedAt']),
    requiredQtyOverride: makeOptional(defineField(countSchema, null)),
  },
  inspectionSchedules: {
    ...TABLES.inspectionSchedules.fields,
    isEnabled: { ...TABLES.inspectionSchedules.fields.isEnabled, defaultValue: true },
  },
};

/** The specification's optional fields. In any other field, a default value states nothing. */
const CLEARABLE_FIELD_NAMES: { [Table in RecordTableName]?: FieldName<RecordTables[Table]>[] } = {
  craft: ['vesselName'],
  defects: ['notes', 'departmentId', 'workOrderNo'],
  photos: ['caption'],
  gearItems: ['unit'],
  gearEntries: ['expiresAt'],
  inspectionRecords: ['notes'],
};

/** Gives each value that a row without `fieldUpdatedAt` states the row's `updatedAt` as its stamp. */
function stampWholeRow(
  tableName: RecordTableName,
  fields: Fields,
  row: StampedRecord,
): StampedRecord {
  if (row.updatedAt === EPOCH) {
    return row;
  }
  const clearableNames: string[] = CLEARABLE_FIELD_NAMES[tableName] ?? [];
  const fieldNames = Object.keys(fields).filter(
    name =>
      clearableNames.includes(name) || !isEqual(Reflect.get(row, name), fields[name].defaultValue),
  );
  return {
    ...row,
    ...stampFields(tableName, row, fieldNames, row.updatedAt),
    updatedAt: row.updatedAt,
  };
}

/** Validates the rows of a format 1 backup and returns them in format 2. */
export async function parseFormat1Records(tables: UnparsedTables): Promise<RecordSet> {
  const records = (await parseTables(tables, tableName => {
    const fields = FORMAT_1_FIELDS[tableName] ?? getFields(tableName);
    const rowSchema = buildRowSchema(tableName, fields);
    return (unparsedRow, index) => {
      const row = parseValue(rowSchema, unparsedRow, [tableName, index]);
      const hasStamps = (unparsedRow as Partial<StampedRecord>).fieldUpdatedAt;
      return hasStamps ? row : stampWholeRow(tableName, fields, row);
    };
  })) as RecordSet & Format1Tables;
  return { ...records, ...upgradeFormat1(records) };
}
