import { sumBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../../domain/errors';
import {
  checkRowCount,
  createSpreadsheetError,
  MAX_UNPACKED_BYTES,
  type Sheet,
} from '../../domain/spreadsheets/sheets';

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** Matches a cell beyond column ZZ that has content. */
const DISTANT_CELL_PATTERN = / r="[A-Z]{3}\d+"( [^>]*[^/])?>/;
const ERROR_CELL_PATTERN = /(<c [^>]*?) t="e"/g;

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

/** Returns `files` with the worksheets checked and ready for the parser. */
function prepareWorksheets(files: Unzipped): Unzipped {
  const paths = Object.keys(files).filter(path => WORKSHEET_PATH_PATTERN.test(path));
  // Latin-1 maps each byte to one character, so the UTF-8 text survives unchanged.
  const worksheets = paths.map(path => strFromU8(files[path], true));
  checkDimensions(worksheets);

  const preparedFiles = { ...files };
  for (const [index, xml] of worksheets.entries()) {
    // The parser reads an error such as #REF! as a blank cell. As text, it gets reported.
    if (xml.includes(' t="e"')) {
      preparedFiles[paths[index]] = strToU8(xml.replace(ERROR_CELL_PATTERN, '$1 t="str"'), true);
    }
  }
  return preparedFiles;
}

/** `bytes` is a ZIP archive. Rejects with the `AppError` code SPREADSHEET_INVALID. */
export async function readXlsx(bytes: Uint8Array): Promise<RawSheet[]> {
  try {
    const files = unzipXmlFiles(bytes);
    if (!('xl/workbook.xml' in files)) {
      throw createSpreadsheetError('content.xml' in files ? 'ODS' : 'NOT_SPREADSHEET');
    }
    // The library inflates a large entry in a `Worker`, which Hermes lacks. Level 0 needs none.
    const sheets = await readXlsxFile(zipSync(prepareWorksheets(files), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw error instanceof AppError ? error : createSpreadsheetError('DAMAGED', { cause: error });
  }
}
