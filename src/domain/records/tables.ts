import type { RecordTableName, RecordTables } from '../../types/entities';
import { CHECKLIST_TABLE } from '../checklists/checklistTable';
import { CRAFT_TABLE } from '../craft/craftTable';
import { DEFECT_TABLE, DEFECT_UPDATE_TABLE, DEPARTMENT_TABLE } from '../defects/defectTables';
import { GEAR_ENTRY_TABLE, GEAR_ITEM_TABLE } from '../gear/gearTables';
import {
  CHECK_ITEM_TABLE,
  INSPECTION_RECORD_TABLE,
  SCHEDULE_TABLE,
} from '../inspections/inspectionTables';
import { PHOTO_TABLE } from '../photos/photoTable';
import type { FieldDefinition, TableDefinition } from './definitions';

/** Parent tables come before the tables that refer to them. */
export const TABLES: { [Table in RecordTableName]: TableDefinition<RecordTables[Table]> } = {
  craft: CRAFT_TABLE,
  departments: DEPARTMENT_TABLE,
  checkItems: CHECK_ITEM_TABLE,
  defects: DEFECT_TABLE,
  photos: PHOTO_TABLE,
  defectUpdates: DEFECT_UPDATE_TABLE,
  gearItems: GEAR_ITEM_TABLE,
  gearEntries: GEAR_ENTRY_TABLE,
  inspectionRecords: INSPECTION_RECORD_TABLE,
  inspectionSchedules: SCHEDULE_TABLE,
  checklistDocs: CHECKLIST_TABLE,
};

export const RECORD_TABLE_NAMES = Object.keys(TABLES) as RecordTableName[];

/** The tables whose rows each name a stored file. */
export type FileTableName = 'photos' | 'checklistDocs';
export const FILE_TABLE_NAMES = RECORD_TABLE_NAMES.filter(
  tableName => TABLES[tableName].fileDirectory,
) as FileTableName[];

export function getFileDirectoryName(tableName: FileTableName): string {
  return TABLES[tableName].fileDirectory as string;
}

export function mapTables<Value>(
  getValue: (tableName: RecordTableName) => Value,
): Record<RecordTableName, Value> {
  const entries = RECORD_TABLE_NAMES.map(tableName => [tableName, getValue(tableName)]);
  return Object.fromEntries(entries);
}

/** For code that treats the fields of all tables alike. */
export function getFields(tableName: RecordTableName): Record<string, FieldDefinition> {
  return TABLES[tableName].fields;
}

export function listForeignKeys(
  tableName: RecordTableName,
): ({ fieldName: string } & NonNullable<FieldDefinition['parent']>)[] {
  return Object.entries(getFields(tableName)).flatMap(([fieldName, { parent }]) =>
    parent ? [{ fieldName, ...parent }] : [],
  );
}
