import {
  COLUMN_NAMES,
  SHEET_KINDS,
  type ColumnName,
  type SheetKind,
} from '../../domain/spreadsheets/columns';
import { t } from '../../i18n/i18n';

const COLUMN_UNITS: Partial<Record<ColumnName, 'days' | 'months' | 'minutes'>> = {
  inspectionIntervalDays: 'days',
  MONTHLY: 'months',
  LAUNCH: 'months',
  ANNUAL: 'months',
  FIVE_YEARLY: 'months',
  engineRunMinutes: 'minutes',
};

function getHeader(columnName: ColumnName): string {
  const name = t(`spreadsheets.columns.${columnName}`);
  const unit = COLUMN_UNITS[columnName];
  return unit ? t(`spreadsheets.headersWithUnit.${unit}`, { name }) : name;
}

export function listExportHeaders(kind: SheetKind): string[] {
  return COLUMN_NAMES[kind].map(getHeader);
}

/** Returns the kind of sheet that the export gives `headerRow`. Further columns can follow. */
export function findExportKind(headerRow: readonly unknown[]): SheetKind | undefined {
  return SHEET_KINDS.find(kind =>
    listExportHeaders(kind).every((header, index) => header === headerRow[index]),
  );
}
