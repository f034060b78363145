import { sumBy } from 'es-toolkit';
import { findUndoableImport, getBackupState } from '../../database/backup/backupStateRepository';
import { countRowsByCraft, listCraftPhotoFiles } from '../../database/backup/exportSizeQueries';
import { listChecklists } from '../../database/checklists/checklistRepository';
import { listCraft } from '../../database/craft/craftRepository';
import type { ExportStatus, UndoableImport } from '../../domain/backup/exportStatus';
import type { Craft } from '../../types/entities';
import { groupByCraftId } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { getStoredFileSizes } from './storedFiles';

// Typical sizes inside an archive.
const COMPRESSED_ROW_BYTES = 90;
const ENTRY_HEADER_BYTES = 180;

/** What one craft adds to an export. */
interface CraftExportSize {
  craft: Craft;
  photoCount: number;
  sizeBytes: number;
}

export interface BackupOverview {
  status: ExportStatus;
  deviceName: string;
  undoableImport: UndoableImport | null;
  craftSizes: CraftExportSize[];
  checklistCount: number;
  checklistSizeBytes: number;
}

/** Returns the name that the user gave this device, or else the device's own name. */
export async function getDeviceName({ database, deviceInfo }: AppServices): Promise<string> {
  return (await getBackupState(database)).deviceName ?? deviceInfo.getDeviceName();
}

async function estimateCraftSizes({
  database,
  fileSystem,
}: AppServices): Promise<CraftExportSize[]> {
  const fileSizes = await getStoredFileSizes(fileSystem, 'photos');
  const photosByCraftId = groupByCraftId(await listCraftPhotoFiles(database));
  const rowCounts = await countRowsByCraft(database);
  return (await listCraft(database)).map(craft => {
    const photos = photosByCraftId.get(craft.id) ?? [];
    const rowCount = 1 + photos.length + (rowCounts.get(craft.id) ?? 0);
    const photoBytes = sumBy(
      photos,
      ({ fileName }) => ENTRY_HEADER_BYTES + (fileSizes.get(fileName) ?? 0),
    );
    return {
      craft,
      photoCount: photos.length,
      sizeBytes: photoBytes + rowCount * COMPRESSED_ROW_BYTES,
    };
  });
}

export async function getBackupOverview(services: AppServices): Promise<BackupOverview> {
  const { database } = services;
  const checklists = await listChecklists(database);
  return {
    status: await getBackupState(database),
    deviceName: await getDeviceName(services),
    undoableImport: await findUndoableImport(database),
    craftSizes: await estimateCraftSizes(services),
    checklistCount: checklists.length,
    checklistSizeBytes: sumBy(checklists, checklist => checklist.sizeBytes),
  };
}
