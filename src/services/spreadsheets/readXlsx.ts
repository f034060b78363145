import { sumBy } from 'es-toolkit';
import { unzipSync, type Unzipped } from 'fflate';
import { AppError } from '../../domain/errors';
import { COLUMN_NAMES, type ColumnName, type SheetKind } from '../../domain/spreadsheets/columns';
import {
  checkRowCount,
  createSpreadsheetError,
  MAX_UNPACKED_BYTES,
  type Sheet,
} from '../../domain/spreadsheets/sheets';
import { listCellStyles, listStyledCells, type CellStyle } from './cellStyles';
import { findExportKind } from './exportHeaders';
import {
  createCorrectionStyleRemover,
  normalizeSharedFiles,
  normalizeWorksheet,
} from './normalizeWorkbook';
import { applyNumberFormats } from './numberFormats';
import { parseWorksheets, type ReadProgressListener } from './parseWorksheets';
import { decodeXml, listMergedRanges, listWorksheets, WORKBOOK_PATH } from './workbookXml';

const STYLES_PATH = 'xl/styles.xml';
/** Matches a cell beyond column ZZ that has content. */
const DISTANT_CELL_PATTERN = / r="[A-Z]{3}\d+"( [^>]*[^/])?>/;

/** The export always fills these columns, which a user who adds a row can leave blank. */
const ALWAYS_EXPORTED_COLUMN_NAMES: Record<SheetKind, ColumnName> = {
  CRAFT: 'inspectionIntervalDays',
  GEAR: 'hasExpiry',
  DEFECTS: 'isCritical',
  INSPECTIONS: 'isSkipped',
};

export interface RawSheet extends Omit<Sheet, 'rows'> {
  rows: unknown[][];
}

/** Checks the sizes in the archive's directory before it inflates anything. */
function unzipXmlFiles(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw createSpreadsheetError('UNPACKED_TOO_LARGE');
  }
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

function getLastRowNumber(worksheetXml: string): number {
  const valueIndex = Math.max(worksheetXml.lastIndexOf('</v>'), worksheetXml.lastIndexOf('</is>'));
  const cellXml = worksheetXml.slice(worksheetXml.lastIndexOf('<c ', valueIndex), valueIndex);
  return valueIndex < 0 ? 0 : Number(/ r="[A-Z]+(\d+)"/.exec(cellXml)?.[1] ?? 0);
}

/** The parser allocates every cell up to the last row and column, so this must run before it. */
function checkDimensions(worksheets: readonly string[]): void {
  checkRowCount(sumBy(worksheets, getLastRowNumber), worksheets.length);
  if (worksheets.some(xml => DISTANT_CELL_PATTERN.test(xml))) {
    throw createSpreadsheetError('TOO_MANY_COLUMNS');
  }
}

/**
 * The export formats the first cell of each row as text. A row typed into the template lacks that
 * format, but an inserted row inherits it.
 */
function getExportedRowNumbers(
  rows: readonly unknown[][],
  worksheetXml: string,
  styles: readonly CellStyle[],
): Set<number> {
  const kind = findExportKind(rows.at(0) ?? []);
  if (kind === undefined) {
    return new Set();
  }
  const columnIndex = COLUMN_NAMES[kind].indexOf(ALWAYS_EXPORTED_COLUMN_NAMES[kind]);
  return new Set(
    listStyledCells(worksheetXml, styles, style => style.formatCode === '@', 'A')
      .map(cell => cell.rowNumber)
      .filter(rowNumber => rows.at(rowNumber - 1)?.[columnIndex]),
  );
}

async function readWorksheets(
  files: Unzipped,
  onProgress?: ReadProgressListener,
): Promise<RawSheet[]> {
  const worksheets = listWorksheets(files);
  checkDimensions(worksheets.map(({ xml }) => xml));
  const parsedSheets = await parseWorksheets(
    normalizeSharedFiles(files),
    worksheets.map(sheet => ({ ...sheet, xml: normalizeWorksheet(sheet.xml, files) })),
    onProgress,
  );
  const styles = listCellStyles(decodeXml(files[STYLES_PATH]));
  const removeCorrectionStyles = createCorrectionStyleRemover(files);
  return worksheets.map(({ xml, isHidden }, index) => {
    const { name, rows } = parsedSheets[index];
    applyNumberFormats(rows, xml, styles);
    return {
      name,
      rows,
      isHidden,
      mergedRanges: listMergedRanges(xml),
      struckCells: listStyledCells(
        removeCorrectionStyles(xml),
        styles,
        style => style.isStruckThrough,
      ),
      literalRowNumbers: getExportedRowNumbers(rows, xml, styles),
    };
  });
}

/** `bytes` is a ZIP archive. Rejects with the `AppError` code SPREADSHEET_INVALID. */
export async function readXlsx(
  bytes: Uint8Array,
  onProgress?: ReadProgressListener,
): Promise<RawSheet[]> {
  try {
    const files = unzipXmlFiles(bytes);
    if (!(WORKBOOK_PATH in files)) {
      throw createSpreadsheetError('content.xml' in files ? 'ODS' : 'NOT_SPREADSHEET');
    }
    return await readWorksheets(files, onProgress);
  } catch (error) {
    throw error instanceof AppError ? error : createSpreadsheetError('DAMAGED', { cause: error });
  }
}
