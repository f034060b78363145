import { sumBy } from 'es-toolkit';
import { findUndoableImport, getBackupState } from '../../database/backup/backupStateRepository';
import { countRowsByCraft, listCraftPhotoFiles } from '../../database/backup/exportSizeQueries';
import { listChecklists } from '../../database/checklists/checklistRepository';
import { listCraft } from '../../database/craft/craftRepository';
import type { ExportStatus, UndoableImport } from '../../domain/backup/exportStatus';
import { getFilesSince, isFileInScope, type FileScope } from '../../domain/backup/fileScope';
import type { ChecklistDoc, Craft, Instant, Photo } from '../../types/entities';
import { groupByCraftId } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { getStoredFileSizes } from './storedFiles';

// Typical sizes inside an archive.
const COMPRESSED_ROW_BYTES = 90;
const ENTRY_HEADER_BYTES = 180;

/** The files that an export holds in each scope. */
type FileTotals = Record<FileScope, { count: number; sizeBytes: number }>;

/** What one craft adds to an export. */
interface CraftExportSize {
  craft: Craft;
  recordSizeBytes: number;
  photos: FileTotals;
}

export interface BackupOverview {
  status: ExportStatus;
  deviceName: string;
  undoableImport: UndoableImport | null;
  craftSizes: CraftExportSize[];
  checklists: FileTotals;
}

/** Returns the name that the user gave this device, or else the device's own name. */
export async function getDeviceName({ database, deviceInfo }: AppServices): Promise<string> {
  return (await getBackupState(database)).deviceName ?? deviceInfo.getDeviceName();
}

function sumFiles<Row extends Pick<Photo, 'createdAt'> | ChecklistDoc>(
  rows: readonly Row[],
  now: Instant,
  getSizeBytes: (row: Row) => number,
): FileTotals {
  function sumScope(fileScope: FileScope): FileTotals[FileScope] {
    const filesSince = getFilesSince(fileScope, now);
    const scopeRows = rows.filter(row => isFileInScope(row, filesSince));
    return {
      count: scopeRows.length,
      sizeBytes: sumBy(scopeRows, row => ENTRY_HEADER_BYTES + getSizeBytes(row)),
    };
  }
  return { ALL: sumScope('ALL'), RECENT: sumScope('RECENT') };
}

async function estimateCraftSizes({
  clock,
  database,
  fileSystem,
}: AppServices): Promise<CraftExportSize[]> {
  const fileSizes = await getStoredFileSizes(fileSystem, 'photos');
  const photosByCraftId = groupByCraftId(await listCraftPhotoFiles(database));
  const rowCounts = await countRowsByCraft(database);
  return (await listCraft(database)).map(craft => {
    const photos = photosByCraftId.get(craft.id) ?? [];
    const rowCount = 1 + photos.length + (rowCounts.get(craft.id) ?? 0);
    return {
      craft,
      recordSizeBytes: rowCount * COMPRESSED_ROW_BYTES,
      photos: sumFiles(photos, clock.getNow(), ({ fileName }) => fileSizes.get(fileName) ?? 0),
    };
  });
}

export async function getBackupOverview(services: AppServices): Promise<BackupOverview> {
  const { clock, database } = services;
  const checklists = await listChecklists(database);
  return {
    status: await getBackupState(database),
    deviceName: await getDeviceName(services),
    undoableImport: await findUndoableImport(database),
    craftSizes: await estimateCraftSizes(services),
    checklists: sumFiles(checklists, clock.getNow(), checklist => checklist.sizeBytes),
  };
}
