import type {
  CalendarDate,
  CraftSide,
  CraftType,
  DefectStatus,
  InspectionKind,
  ScheduleKind,
} from '../../types/entities';
import {
  MAX_CRAFT_NAME_LENGTH,
  MAX_INSPECTION_INTERVAL_DAYS,
  MAX_PERSON_CAPACITY,
  MAX_SCHEDULE_INTERVAL_MONTHS,
} from '../craft/craftForm';
import { MAX_NOTES_LENGTH, MAX_WORK_ORDER_LENGTH } from '../defects/defectForm';
import { MAX_ITEM_NAME_LENGTH, MAX_UNIT_LENGTH } from '../gear/gearForms';
import { MAX_QUANTITY } from '../gear/lots';
import { MAX_ENGINE_RUN_MINUTES, MAX_INSPECTOR_NAME_LENGTH } from '../inspections/inspectionForm';
import { MAX_DEPARTMENT_NAME_LENGTH } from '../settings';
import {
  createIntegerParser,
  createKeywordParser,
  createNameParser,
  createQuantityParser,
  createTextParser,
  InvalidCell,
  parseCheckResultsCell,
  parseDateCell,
  parseFlagCell,
  parseInspectionKindsCell,
  parsePastDateCell,
  type CellParser,
  type Keywords,
  type NamedCheckResult,
} from './cellParsers';
import { CRAFT_TYPE_KEYWORDS, namesSeveralCraft, SIDE_KEYWORDS } from './craftNames';

/** The value of each column that a sheet can have. A schedule's value is its interval in months. */
export interface ColumnValues extends Record<ScheduleKind, number> {
  craft: string;
  vesselName: string;
  type: CraftType;
  side: CraftSide;
  personCapacity: number;
  inspectionIntervalDays: number;
  item: string;
  unit: string;
  requiredQty: number;
  quantity: number;
  expiresAt: CalendarDate;
  hasExpiry: boolean;
  countedAt: CalendarDate;
  title: string;
  status: DefectStatus;
  reportedAt: CalendarDate;
  dueAt: CalendarDate;
  completedAt: CalendarDate;
  department: string;
  workOrderNo: string;
  isCritical: boolean;
  notes: string;
  inspectedAt: CalendarDate;
  inspectionKinds: InspectionKind[];
  inspectorName: string;
  isSkipped: boolean;
  engineRunMinutes: number;
  checkResults: NamedCheckResult[];
}

export type ColumnName = keyof ColumnValues;

export const STATUS_KEYWORDS: Keywords<DefectStatus> = [
  [/^(completed?|closed|done|fixed|rectified|repaired|resolved|finished)$/, 'COMPLETED'],
  [/^(y|yes|✓|✔)$/, 'COMPLETED'],
  [/^(n|no)$/, 'ACTIVE'],
  [/^(active|(re)?open|new|pending|outstanding|overdue|ongoing|planned|ordered)/, 'ACTIVE'],
  [/^(in progress|on hold|on order|a?waiting|to do|not (done|started))/, 'ACTIVE'],
];

const parseQuantityCell = createQuantityParser(MAX_QUANTITY);
// `planCraft` limits the name, which the export can follow with the side and the type.
const parseCraftNameCell = createNameParser(Infinity);
const parseIntervalMonthsCell = createIntegerParser(1, MAX_SCHEDULE_INTERVAL_MONTHS);

export const CELL_PARSERS: { [Name in ColumnName]: CellParser<ColumnValues[Name]> } = {
  craft: (cell, context) =>
    !context.isLiteral && namesSeveralCraft(String(cell))
      ? new InvalidCell('SEVERAL_CRAFT')
      : parseCraftNameCell(cell, context),
  vesselName: createNameParser(MAX_CRAFT_NAME_LENGTH),
  type: createKeywordParser(CRAFT_TYPE_KEYWORDS, 'NOT_CRAFT_TYPE'),
  side: createKeywordParser(SIDE_KEYWORDS, 'NOT_SIDE'),
  personCapacity: createIntegerParser(1, MAX_PERSON_CAPACITY),
  inspectionIntervalDays: createIntegerParser(1, MAX_INSPECTION_INTERVAL_DAYS),
  MONTHLY: parseIntervalMonthsCell,
  LAUNCH: parseIntervalMonthsCell,
  ANNUAL: parseIntervalMonthsCell,
  FIVE_YEARLY: parseIntervalMonthsCell,
  item: createNameParser(MAX_ITEM_NAME_LENGTH),
  unit: createNameParser(MAX_UNIT_LENGTH),
  requiredQty: parseQuantityCell,
  quantity: parseQuantityCell,
  expiresAt: parseDateCell,
  hasExpiry: parseFlagCell,
  countedAt: parsePastDateCell,
  // `planDefects` moves a text that is too long for a title into the notes.
  title: createNameParser(MAX_NOTES_LENGTH),
  status: createKeywordParser(STATUS_KEYWORDS, 'NOT_STATUS'),
  reportedAt: parsePastDateCell,
  dueAt: parseDateCell,
  completedAt: parsePastDateCell,
  department: createNameParser(MAX_DEPARTMENT_NAME_LENGTH),
  workOrderNo: createTextParser(MAX_WORK_ORDER_LENGTH),
  isCritical: parseFlagCell,
  notes: createTextParser(MAX_NOTES_LENGTH),
  inspectedAt: parsePastDateCell,
  inspectionKinds: parseInspectionKindsCell,
  inspectorName: createTextParser(MAX_INSPECTOR_NAME_LENGTH),
  isSkipped: parseFlagCell,
  engineRunMinutes: createIntegerParser(0, MAX_ENGINE_RUN_MINUTES),
  checkResults: parseCheckResultsCell,
};

export function isDateColumn(columnName: ColumnName): boolean {
  return (
    CELL_PARSERS[columnName] === parseDateCell || CELL_PARSERS[columnName] === parsePastDateCell
  );
}

export const SHEET_KINDS = ['CRAFT', 'GEAR', 'DEFECTS', 'INSPECTIONS'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** In the order of the export. */
export const COLUMN_NAMES: Record<SheetKind, readonly ColumnName[]> = {
  CRAFT: [
    'craft',
    'type',
    'side',
    'personCapacity',
    'vesselName',
    'inspectionIntervalDays',
    'MONTHLY',
    'LAUNCH',
    'ANNUAL',
    'FIVE_YEARLY',
  ],
  GEAR: ['craft', 'item', 'unit', 'requiredQty', 'quantity', 'expiresAt', 'hasExpiry', 'countedAt'],
  DEFECTS: [
    'craft',
    'title',
    'status',
    'reportedAt',
    'dueAt',
    'completedAt',
    'department',
    'workOrderNo',
    'isCritical',
    'notes',
  ],
  INSPECTIONS: [
    'craft',
    'inspectedAt',
    'inspectionKinds',
    'inspectorName',
    'isSkipped',
    'engineRunMinutes',
    'notes',
    'checkResults',
  ],
};

export const REQUIRED_COLUMN_NAMES: Record<SheetKind, readonly ColumnName[]> = {
  CRAFT: ['craft'],
  GEAR: ['craft', 'item'],
  DEFECTS: ['craft', 'title'],
  INSPECTIONS: ['craft', 'inspectedAt'],
};

/** Returns true for a column that a list can fill on the first row of each group only. */
export function isGroupColumn(kind: SheetKind, columnName: ColumnName): boolean {
  return columnName === 'vesselName' || (columnName === 'craft' && kind !== 'CRAFT');
}

/** Any sheet can tell craft of one name apart by their side and their vessel. */
export function listImportedColumnNames(kind: SheetKind): ColumnName[] {
  return [...new Set<ColumnName>([...COLUMN_NAMES[kind], 'side', 'vesselName'])];
}
