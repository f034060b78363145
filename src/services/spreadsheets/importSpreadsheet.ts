import { writeImport } from '../../database/backup/backupImportRepository';
import { readDeviceData } from '../../database/backup/backupRecords';
import { runWrite } from '../../database/records/runWrite';
import { getVesselKey } from '../../domain/craft/vessels';
import { hasErrorCode } from '../../domain/errors';
import { summarizeChanges, type ChangeSummary } from '../../domain/merge/summarizeChanges';
import { detectTables } from '../../domain/spreadsheets/detectTables';
import type { ParsedRow, RowProgressListener } from '../../domain/spreadsheets/parseRows';
import {
  listFileVesselNames,
  planImport,
  type ImportAnswers,
  type ImportPlan,
} from '../../domain/spreadsheets/planImport';
import { createSpreadsheetError, MAX_FILE_BYTES } from '../../domain/spreadsheets/sheets';
import type { SheetTable } from '../../domain/spreadsheets/sheetTables';
import { getShownVesselName } from '../../domain/spreadsheets/shownVessel';
import { normalizeName, sortByName } from '../../domain/text/names';
import { getLocalDay } from '../../domain/time/localTime';
import type { Craft } from '../../types/entities';
import type { PickedDocument } from '../../types/platform';
import type { AppServices } from '../appServices';
import type { ReadProgressListener } from './parseWorksheets';
import { readSpreadsheet } from './readSpreadsheet';

export interface OpenedSpreadsheet {
  /** '' if the provider gives none. */
  fileName: string;
  tables: SheetTable[];
}

export interface ImportRequest {
  rows: readonly ParsedRow[];
  answers: ImportAnswers;
  shownVesselKey: string | null;
  /** Replaces the name of the shown vessel. The review asks for it on a device without craft. */
  newVesselName?: string;
}

export interface ImportPreview extends Omit<ImportPlan, 'records'> {
  summary: ChangeSummary;
  storedCraft: Craft[];
  shownVesselName: string;
  /** The only vessel that the file names, if this device has craft and none on that vessel. */
  otherVesselName: string | null;
}

/** Returns null on cancel. */
export async function pickSpreadsheet({
  documentPicker,
}: AppServices): Promise<PickedDocument | null> {
  try {
    return await documentPicker.pickDocument({
      fileType: 'spreadsheet',
      maxSizeBytes: MAX_FILE_BYTES,
    });
  } catch (error) {
    throw hasErrorCode(error, 'FILE_TOO_LARGE')
      ? createSpreadsheetError('FILE_TOO_LARGE', { cause: error })
      : error;
  }
}

/** Reads the temporary file `file` and deletes it. */
export async function openSpreadsheet(
  { fileSystem }: AppServices,
  file: PickedDocument,
  onProgress?: ReadProgressListener,
): Promise<OpenedSpreadsheet> {
  try {
    const sheets = await readSpreadsheet(fileSystem, file, onProgress);
    return { fileName: file.name, tables: detectTables(sheets) };
  } finally {
    await fileSystem.deletePath(file.path);
  }
}

export async function previewSpreadsheetImport(
  { database, clock }: AppServices,
  { rows, answers, shownVesselKey }: ImportRequest,
  onProgress?: RowProgressListener,
): Promise<ImportPreview> {
  const localData = await database.transaction().execute(readDeviceData);
  const localDay = getLocalDay(clock);
  const storedCraft = sortByName(localData.records.craft);
  const vesselName = getShownVesselName(localData, shownVesselKey);
  const now = clock.getNow();
  const { records, ...plan } = await planImport({
    records: localData.records,
    rows,
    vesselName,
    answers,
    now,
    localDay,
    onProgress,
  });

  const fileVesselNames = listFileVesselNames(rows);
  const isOtherVessel =
    fileVesselNames.length === 1 &&
    storedCraft.length > 0 &&
    !storedCraft.map(getVesselKey).includes(normalizeName(fileVesselNames[0]));
  return {
    ...plan,
    summary: await summarizeChanges(localData.records, records, localDay.timeZone),
    storedCraft,
    shownVesselName: vesselName,
    otherVesselName: isOtherVessel ? fileVesselNames[0] : null,
  };
}

/** Plans again inside one transaction, which can be undone. Returns the plan's `vesselKey`. */
export function importSpreadsheet(
  services: AppServices,
  { rows, answers, shownVesselKey, newVesselName }: ImportRequest,
  onProgress?: RowProgressListener,
): Promise<string | null> {
  return runWrite(services, async context => {
    const localData = await readDeviceData(context.transaction);
    const { records, vesselKey } = await planImport({
      records: localData.records,
      rows,
      vesselName: newVesselName ?? getShownVesselName(localData, shownVesselKey),
      answers,
      now: context.now,
      localDay: getLocalDay(services.clock),
      onProgress,
    });
    await writeImport(context, 'SPREADSHEET', localData, { ...localData, records });
    return vesselKey;
  });
}
