import { omit, sumBy } from 'es-toolkit';
import { zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { createYielder } from '../../utils/createYielder';
import { encodeXml, getElementContent, type Worksheet } from './workbookXml';

const MIN_BATCH_LENGTH = 512 * 1024;
const ROW_END_TAG = '</row>';

/** `fraction` is from 0 to 1. */
export type ReadProgressListener = (fraction: number) => void;

interface ParsedWorksheet {
  name: string;
  rows: unknown[][];
}

/** Returns the first index from `index` on at which a row starts, or else the length. */
function findRowBoundary(rowsXml: string, index: number): number {
  if (index <= 0) {
    return 0;
  }
  const tagIndex = rowsXml.indexOf(ROW_END_TAG, index);
  return tagIndex < 0 ? rowsXml.length : tagIndex + ROW_END_TAG.length;
}

/**
 * Returns the XML of the rows from `startIndex` to `endIndex` for each sheet. Both indexes count
 * the characters of all sheets in sequence.
 */
function sliceRows(sheetXmls: readonly string[], startIndex: number, endIndex: number): string[] {
  let offset = 0;
  return sheetXmls.map(xml => {
    const boundaries = [startIndex, endIndex].map(index => findRowBoundary(xml, index - offset));
    offset += xml.length;
    return xml.slice(...boundaries);
  });
}

/**
 * Returns one result for each of `worksheets`. The library blocks until it has parsed its input, so
 * a large workbook is passed to it in batches of rows, between which the screen updates.
 */
export async function parseWorksheets(
  files: Unzipped,
  worksheets: readonly Worksheet[],
  onProgress?: ReadProgressListener,
): Promise<ParsedWorksheet[]> {
  const yieldIfDue = createYielder();
  const paths = worksheets.map(({ path }) => path);
  const sharedFiles = omit(files, paths);
  const sheetXmls = worksheets.map(({ xml }) => getElementContent(xml, 'sheetData'));
  const totalLength = sumBy(sheetXmls, xml => xml.length);
  // Each batch repeats the shared strings and the styles, so its size must grow with theirs.
  const sharedLength = sumBy(Object.values(sharedFiles), bytes => bytes.length);
  const batchLength = Math.max(MIN_BATCH_LENGTH, 3 * sharedLength);
  const results = worksheets.map((): ParsedWorksheet => ({ name: '', rows: [] }));

  for (let startIndex = 0; startIndex < totalLength; startIndex += batchLength) {
    onProgress?.(startIndex / totalLength);
    await yieldIfDue();
    const batchFiles = sliceRows(sheetXmls, startIndex, startIndex + batchLength).map(
      (xml, index) => [
        paths[index],
        encodeXml(`<worksheet><sheetData>${xml}</sheetData></worksheet>`),
      ],
    );
    // The library inflates a large entry in a `Worker`, which Hermes lacks. Level 0 needs none.
    const sheets = await readXlsxFile(
      zipSync({ ...sharedFiles, ...Object.fromEntries(batchFiles) }, { level: 0 }),
    );
    for (const [index, { sheetIndex }] of worksheets.entries()) {
      const { sheet: name, data } = sheets[sheetIndex];
      const { rows } = results[index];
      // `data` has an empty row in place of each row of the earlier batches.
      results[index] = { name, rows: rows.concat(data.slice(rows.length)) };
    }
  }
  return results;
}
