import { sumBy } from 'es-toolkit';
import { unzipSync, type Unzipped } from 'fflate';
import { AppError } from '../../domain/errors';
import {
  checkRowCount,
  createSpreadsheetError,
  MAX_UNPACKED_BYTES,
  type Sheet,
} from '../../domain/spreadsheets/sheets';
import { listCellStyles, listStyledCells, type CellStyle } from './cellStyles';
import { isExportHeaderRow } from './exportHeaders';
import { normalizeSharedFiles, normalizeWorksheet } from './normalizeWorkbook';
import { applyNumberFormats } from './numberFormats';
import { parseWorksheets, type ReadProgressListener } from './parseWorksheets';
import { decodeXml, listMergedRanges, listWorksheets, WORKBOOK_PATH } from './workbookXml';

const STYLES_PATH = 'xl/styles.xml';
/** Matches a cell beyond column ZZ that has content. */
const DISTANT_CELL_PATTERN = / r="[A-Z]{3}\d+"( [^>]*[^/])?>/;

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

/** The export formats the first cell of each row as text. A row typed into the template lacks that. */
function getExportedRowNumbers(
  rows: readonly unknown[][],
  worksheetXml: string,
  styles: readonly CellStyle[],
): Set<number> {
  const textCells = isExportHeaderRow(rows.at(0) ?? [])
    ? listStyledCells(worksheetXml, styles, style => style.formatCode === '@', 'A')
    : [];
  return new Set(textCells.map(cell => cell.rowNumber));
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
  return worksheets.map(({ xml, isHidden }, index) => {
    const { name, rows } = parsedSheets[index];
    applyNumberFormats(rows, xml, styles);
    return {
      name,
      rows,
      isHidden,
      mergedRanges: listMergedRanges(xml),
      struckCells: listStyledCells(xml, styles, style => style.isStruckThrough),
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
