import { sumBy } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import {
  checkRowCount,
  cleanCellText,
  createSpreadsheetError,
  isRowFilled,
  MAX_FILE_BYTES,
  type Cell,
  type Sheet,
} from '../../domain/spreadsheets/sheets';
import type { FileSystem, PickedDocument } from '../../types/platform';
import { decodeBase64 } from '../../utils/base64';
import { countWhere } from '../../utils/collections';
import type { ReadProgressListener } from './parseWorksheets';
import { readXlsx, type RawSheet } from './readXlsx';

type FileReader = Pick<FileSystem, 'readFile' | 'readFileHeader'>;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An `.xls` file and a password-protected `.xlsx` file both have this container format. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The name of the stream that holds a protected workbook, in UTF-16. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

const EXTENSION_PATTERN = /\.[a-z]{3,7}$/i;
const TEXT_EXTENSION_PATTERN = /\.(csv|tsv|txt)$/i;

/** A decoder gives U+FFFD for bytes that are not UTF-8, and UTF-16 decodes with NUL characters. */
function isUtf8Text(text: string): boolean {
  return !text.includes('\uFFFD') && !text.includes('\0');
}

async function readCsv(fileReader: FileReader, { path, name }: PickedDocument): Promise<RawSheet> {
  const text = await fileReader.readFile(path, 'utf8').catch(() => null);
  if (text === null || !isUtf8Text(text)) {
    const isOtherType = EXTENSION_PATTERN.test(name) && !TEXT_EXTENSION_PATTERN.test(name);
    throw createSpreadsheetError(isOtherType ? 'NOT_SPREADSHEET' : 'NOT_UTF8');
  }
  // Papa Parse expects one kind of line end in a file.
  const csv = text.replace(/\r\n?/g, '\n');
  // Empty lines mislead its choice of delimiter, but the row numbers need them.
  const { delimiter } = Papa.parse(csv, { preview: 1, skipEmptyLines: true }).meta;
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter });
  // After an unmatched quotation mark, the following rows would be read as one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw createSpreadsheetError('UNMATCHED_QUOTE', {
      values: { rowNumber: (quoteError.row ?? 0) + 1 },
    });
  }
  return { name: name.replace(EXTENSION_PATTERN, ''), isCsv: true, rows: data };
}

async function readRawSheets(
  fileReader: FileReader,
  file: PickedDocument,
  onProgress?: ReadProgressListener,
): Promise<RawSheet[]> {
  const header = await fileReader.readFileHeader(file.path, ZIP_SIGNATURE.length);
  const hasSignature = (signature: number[]): boolean => header.join() === signature.join();
  const readBytes = async (): Promise<Uint8Array> =>
    decodeBase64(await fileReader.readFile(file.path, 'base64'));

  if (hasSignature(ZIP_SIGNATURE)) {
    return readXlsx(await readBytes(), onProgress);
  }
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    const isLocked = strFromU8(await readBytes(), true).includes(ENCRYPTED_STREAM_NAME);
    throw createSpreadsheetError(isLocked ? 'LOCKED' : 'XLS');
  }
  return [await readCsv(fileReader, file)];
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    // A date cell is UTC. `toJSON` gives null for a number that is too large to be a date.
    return value.toJSON()?.split('T')[0] ?? String(value);
  }
  return value === null ? '' : cleanCellText(String(value));
}

/** Reads an `.xlsx` or a CSV file. Rejects with the `AppError` code SPREADSHEET_INVALID. */
export async function readSpreadsheet(
  fileReader: FileReader,
  file: PickedDocument,
  onProgress?: ReadProgressListener,
): Promise<Sheet[]> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw createSpreadsheetError('FILE_TOO_LARGE');
  }
  const rawSheets = await readRawSheets(fileReader, file, onProgress);
  const sheets = rawSheets.map(sheet => ({
    ...sheet,
    rows: sheet.rows.map(row => row.map(toCell)),
  }));
  checkRowCount(
    sumBy(sheets, ({ rows }) => countWhere(rows, isRowFilled)),
    sheets.length,
  );
  return sheets;
}
