import { readFileSync } from 'node:fs';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { readDeviceData } from '../../src/database/backup/backupRecords';
import { buildRecordSet } from '../../src/domain/records/recordSets';
import { detectTables } from '../../src/domain/spreadsheets/detectTables';
import { parseTables } from '../../src/domain/spreadsheets/parseRows';
import { DEFAULT_IMPORT_ANSWERS, planImport } from '../../src/domain/spreadsheets/planImport';
import { exportSpreadsheet } from '../../src/services/spreadsheets/exportSpreadsheet';
import {
  importSpreadsheet,
  openSpreadsheet,
} from '../../src/services/spreadsheets/importSpreadsheet';
import { writeTemporaryFile } from '../fakes/pickers';

export const IMPORT_DAY = '2027-03-10';
export const IMPORT_TIME = `${IMPORT_DAY}T15:00:00.000Z`;

/** Each of `lines` is a row with `|` between its cells. */
export function buildSheet(lines, name = 'Sheet1') {
  return { name, rows: lines.map(line => line.split('|')) };
}

export async function parseSheets(sheets) {
  const parsedTables = await parseTables(detectTables(sheets), IMPORT_DAY);
  return parsedTables.flatMap(table => table.rows);
}

/** `options` holds the stored rows of any table, `answers` and `vesselName`. */
export async function planSheets(sheets, { answers = {}, vesselName = '', ...records } = {}) {
  return planImport({
    records: buildRecordSet(tableName => records[tableName] ?? []),
    rows: await parseSheets(sheets),
    vesselName,
    answers: { ...DEFAULT_IMPORT_ANSWERS, ...answers },
    now: IMPORT_TIME,
    localDay: { today: IMPORT_DAY, timeZone: 'UTC' },
  });
}

export function planLines(lines, options) {
  return planSheets([buildSheet(lines)], options);
}

export function listCauses({ problems }) {
  return problems.map(({ source, cause }) => [source.rowNumber, cause]);
}

export function readFixture(fileName) {
  return readFileSync(`${__dirname}/../fixtures/spreadsheets/${fileName}`);
}

export async function buildWorkbook(rows) {
  return Buffer.from(await writeXlsxFile(rows).toArrayBuffer());
}

export function openContent(services, content, name = 'list.csv', onProgress = undefined) {
  const path = writeTemporaryFile(services.fileSystem.cacheDirectory, content);
  return openSpreadsheet(
    services,
    { path, name, sizeBytes: Buffer.byteLength(content) },
    onProgress,
  );
}

export async function readRows(services, content) {
  const { tables } = await openContent(services, content);
  return (await parseTables(tables, IMPORT_DAY)).flatMap(table => table.rows);
}

export async function importContent(services, content) {
  const rows = await readRows(services, content);
  await importSpreadsheet(services, {
    rows,
    answers: DEFAULT_IMPORT_ANSWERS,
    shownVesselKey: null,
  });
}

export async function exportContent(services, shownVesselKey = null) {
  await exportSpreadsheet(services, shownVesselKey);
  return readFileSync(services.shareSheet.sharedFiles.at(-1).path);
}

export async function readRecords(services) {
  return (await readDeviceData(services.database)).records;
}
