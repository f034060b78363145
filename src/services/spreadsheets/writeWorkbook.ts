import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import {
  COLUMN_NAMES,
  isDateColumn,
  SHEET_KINDS,
  type ColumnName,
  type SheetKind,
} from '../../domain/spreadsheets/columns';
import { t } from '../../i18n/i18n';
import { listExportHeaders } from './exportHeaders';
import type { ExportRow } from './exportRows';

const DATE_FORMAT = 'd mmm yyyy';
/**
 * Keeps a cell as text when a user edits it, so that "0012345" keeps its zeros. The import also
 * recognises the rows of an export by it.
 */
const TEXT_FORMAT = '@';
const MAX_TEXT_FORMAT_LENGTH = 255;

/** In characters. Any other column is as wide as its header. */
const COLUMN_WIDTHS: Partial<Record<ColumnName, number>> = {
  craft: 16,
  vesselName: 24,
  item: 36,
  title: 48,
  notes: 60,
  inspectionKinds: 22,
  inspectorName: 22,
  checkResults: 60,
};
const MIN_COLUMN_WIDTH = 13;
const HEADER_PADDING = 3;

/** Numbers and dates also start at the left, under their header. */
const ALIGNMENT = { align: 'left', alignVertical: 'top' } as const;
/** Without a default font, the bold header gets another typeface than the rows. */
const FONT = { fontFamily: 'Calibri', fontSize: 11 };

const WRAPPED_COLUMN_NAMES: readonly ColumnName[] = ['title', 'notes'];

function buildCell(columnName: ColumnName, value: ExportRow[ColumnName]): Cell {
  if (value === null || value === undefined || value === '') {
    return null;
  }
  if (typeof value === 'number') {
    return { type: Number, value, ...ALIGNMENT };
  }
  if (isDateColumn(columnName)) {
    return { type: Date, value: new Date(value), format: DATE_FORMAT, ...ALIGNMENT };
  }
  // Excel shows a text-formatted cell of over 255 characters as "####".
  const format = value.length <= MAX_TEXT_FORMAT_LENGTH ? TEXT_FORMAT : undefined;
  return {
    type: String,
    value,
    format,
    ...ALIGNMENT,
    wrap: WRAPPED_COLUMN_NAMES.includes(columnName),
  };
}

export async function writeWorkbook(
  rowsByKind: Record<SheetKind, ExportRow[]>,
): Promise<Uint8Array> {
  const sheets = SHEET_KINDS.map(kind => {
    const columnNames = COLUMN_NAMES[kind];
    const headers = listExportHeaders(kind);
    return {
      sheet: t(`spreadsheets.kinds.${kind}`),
      stickyRowsCount: 1,
      columns: columnNames.map((columnName, index) => ({
        width:
          COLUMN_WIDTHS[columnName] ??
          Math.max(MIN_COLUMN_WIDTH, headers[index].length + HEADER_PADDING),
      })),
      data: [
        headers.map((value): Cell => ({ value, fontWeight: 'bold', bottomBorderStyle: 'thin' })),
        ...rowsByKind[kind].map(row =>
          columnNames.map(columnName => buildCell(columnName, row[columnName])),
        ),
      ],
    };
  });
  return new Uint8Array(await writeXlsxFile(sheets, FONT).toArrayBuffer());
}
